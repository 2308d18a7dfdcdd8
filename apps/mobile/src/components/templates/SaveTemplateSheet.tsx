import type { Page, PageElement } from '@junk-journal/records';
import { elementsForTemplate, isOwnPhoto, isWriting, type Keeping } from '@junk-journal/rules';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chips, FormField, notifyError, Segments, Sheet, Text } from '@/components/ui';
import { newId } from '@/lib/ids';
import { useElements } from '@/stores/account';
import { replaceTemplate, saveTemplate } from '@/stores/own-templates';
import { useOwnTemplates } from '@/stores/templates';
import { useToday } from '@/stores/today';
import { space } from '@/theme';
import { FilledPage } from './FilledPage';
import { useTitleForm } from './use-title-form';

interface SaveTemplateSheetProps {
  page: Page;
  onClose: () => void;
}

const PARTS = [
  { part: 'photos', label: 'Photos', emptied: 'Make slots', isAmong: isOwnPhoto },
  { part: 'texts', label: 'Texts', emptied: 'Make prompts', isAmong: isWriting },
] as const;

const NOT_YET_READ: readonly PageElement[] = [];

/** Saves a page as a new template, or over one of the user's own. */
export function SaveTemplateSheet({ page: { id, background }, onClose }: SaveTemplateSheetProps) {
  const today = useToday();
  const loaded = useElements(id);
  const elements = loaded ?? NOT_YET_READ;
  const own = useOwnTemplates();
  const [keeping, setKeeping] = useState<Keeping>({ photos: false, texts: true });
  const [replacedId, setReplacedId] = useState<string | null>(null);
  const { control, handleSubmit, setValue, formState } = useTitleForm('');
  const replaced = own.find((entry) => entry.id === replacedId)?.own;
  const result = useMemo(
    () => ({ background, elements: elementsForTemplate(elements, id, keeping, newId) }),
    [background, elements, id, keeping],
  );

  const save = handleSubmit(async ({ title }) => {
    const source = { background, elements, keeping };
    if (replaced) await replaceTemplate(replaced, title, source);
    else saveTemplate(title, source);
    onClose();
  });

  function chooseReplaced(chosenId: string | null) {
    setReplacedId(chosenId);
    setValue('title', own.find((entry) => entry.id === chosenId)?.title ?? '');
  }

  return (
    <Sheet
      title="Save as template"
      onClose={onClose}
      footer={
        <Button
          label={replaced ? 'Replace template' : 'Save template'}
          disabled={!loaded}
          busy={formState.isSubmitting}
          onPress={() => void save().catch(notifyError)}
        />
      }
    >
      <FormField control={control} name="title" label="Title" />
      <View style={styles.summary}>
        <FilledPage page={result} date={today} width={120} />
        <Text variant="small" colour="secondaryText" style={styles.words}>
          Only you will see it. Ticks are cleared, and date fields follow the day that you use it for.
        </Text>
      </View>
      {PARTS.filter(({ isAmong }) => elements.some(isAmong)).map(({ part, label, emptied }) => (
        <Segments
          key={part}
          label={label}
          options={[
            { value: true, label: `Keep ${part}` },
            { value: false, label: emptied },
          ]}
          value={keeping[part]}
          onChange={(kept) => setKeeping({ ...keeping, [part]: kept })}
        />
      ))}
      {own.length > 0 && (
        <View style={styles.edgeToEdge}>
          <Chips
            label="New or replacing"
            options={[
              { value: null, label: 'New template' },
              ...own.map((entry) => ({ value: entry.id, label: `Replace “${entry.title}”` })),
            ]}
            value={replacedId}
            onChange={chooseReplaced}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
  edgeToEdge: { marginHorizontal: -space.lg },
});
