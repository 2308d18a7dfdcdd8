import { addDays, datesOfWeek, weekdayOf } from '@junk-journal/rules';
import { useState } from 'react';
import { Confirm, notifyError, Segments, Sheet, Text } from '@/components/ui';
import { formatDate, weekStart } from '@/lib/locale';
import { restartDay, setDailyTemplate, untouchedDayPage } from '@/stores/daily-template';
import type { TemplateEntry } from '@/stores/templates';
import { useToday } from '@/stores/today';
import { DayTemplateRow } from './DayTemplateRow';
import { TemplatePicker } from './TemplatePicker';

interface DailyTemplateSheetProps {
  /** From Sunday. */
  week: readonly (TemplateEntry | undefined)[];
  varies: boolean;
  onClose: () => void;
}

const MODES = [
  { value: false, label: 'Every day' },
  { value: true, label: 'By weekday' },
];

export function DailyTemplateSheet({ week, varies, onClose }: DailyTemplateSheetProps) {
  const today = useToday();
  const [byWeekday, setByWeekday] = useState(varies);
  /** The next date of the weekday that is being chosen for. */
  const [picking, setPicking] = useState<string>();
  const [isOffering, setOffering] = useState(false);
  const weekdays = datesOfWeek(today, weekStart).map((date) => (date < today ? addDays(date, 7) : date));

  function choose(date: string, id: string | null) {
    const dates = byWeekday ? [date] : weekdays;
    setDailyTemplate(dates.map(weekdayOf), id);
    setPicking(undefined);
    const page = dates.includes(today) && untouchedDayPage(today);
    if (page && (id || page.elementCount > 0)) setOffering(true);
  }

  function restartToday() {
    setOffering(false);
    restartDay(today).catch(notifyError);
    if (!byWeekday) onClose();
  }

  return (
    <>
      <Sheet title="Daily template" onClose={onClose}>
        <Text variant="small" colour="secondaryText">
          Each new daily page starts from this, with its own date filled in.
        </Text>
        <Segments label="Which days" options={MODES} value={byWeekday} onChange={setByWeekday} />
        {(byWeekday ? weekdays : [today]).map((date) => (
          <DayTemplateRow
            key={date}
            label={byWeekday ? formatDate(date, 'weekday') : 'All days'}
            entry={byWeekday || !varies ? week[weekdayOf(date)] : 'varies'}
            date={date}
            onPress={() => setPicking(date)}
            onClear={() => choose(date, null)}
          />
        ))}
      </Sheet>
      {picking && (
        <TemplatePicker
          title={byWeekday ? formatDate(picking, 'weekday') : 'Every day'}
          firstShelf="Daily logs"
          date={picking}
          fixedDate
          onChoose={({ entry }) => choose(picking, entry.id)}
          onClose={() => setPicking(undefined)}
        />
      )}
      <Confirm
        visible={isOffering}
        title="Today’s page too?"
        message="You have not written on it yet, so it can start this way as well."
        confirmLabel="Change today"
        cancelLabel="Not today"
        onConfirm={restartToday}
        onCancel={() => setOffering(false)}
      />
    </>
  );
}
