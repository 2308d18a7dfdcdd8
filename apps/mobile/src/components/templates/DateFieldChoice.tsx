import { DATE_FIELD_FORMATS, PAGE_SIZE, type DateField, type ElementOf } from '@junk-journal/records';
import { addDays, fieldText } from '@junk-journal/rules';
import { Chips, notifyError } from '@/components/ui';
import { finishText, perform, restyling, useEditorPage } from '@/stores/editor';
import { datingFor } from '@/stores/template-content';
import { useToday } from '@/stores/today';

interface DateFieldChoiceProps {
  text: ElementOf<'text'>;
}

type Format = DateField['format'];

/** A character's width in the widest of the fonts, as a share of the text's size. */
const CHARACTER_WIDTH = 0.66;
/** Steps of 13 days meet every weekday and every month within a year. */
const SAMPLE_STEPS = Array.from({ length: 29 }, (_, step) => step * 13);

const fieldOf = (format: Format): DateField => ({ format, from: 'date', offset: 0 });

/** Turns a text into a date field, which a template made of this page fills in afresh. */
export function DateFieldChoice({ text }: DateFieldChoiceProps) {
  const today = useToday();
  const date = useEditorPage()?.date ?? today;
  const wordsOf = (format: Format, day = date) => fieldText(fieldOf(format), datingFor(day));

  async function choose(format: Format) {
    // The server cannot measure text, so the box is as wide as the longest date needs.
    const longest = Math.max(...SAMPLE_STEPS.map((days) => wordsOf(format, addDays(date, days)).length));
    const width = Math.min(
      0.9 * PAGE_SIZE.width,
      Math.ceil((longest + 1) * CHARACTER_WIDTH * text.payload.size),
    );
    perform([
      await restyling(text, { dateField: fieldOf(format), text: wordsOf(format), hugsText: false, width }),
    ]);
    finishText();
  }

  return (
    <Chips
      label="Date field"
      options={DATE_FIELD_FORMATS.map((format) => ({ value: format, label: wordsOf(format) }))}
      value={text.payload.dateField?.format}
      onChange={(format) => format && void choose(format).catch(notifyError)}
    />
  );
}
