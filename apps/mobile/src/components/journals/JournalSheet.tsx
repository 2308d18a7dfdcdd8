import { zodResolver } from '@hookform/resolvers/zod';
import type { Journal } from '@junk-journal/records';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Confirm, FormField, Sheet } from '@/components/ui';
import { createJournal, editJournal } from '@/stores/journal-actions';
import { useShelvedJournals } from '@/stores/journal-pages';
import { space } from '@/theme';
import { CoverFields } from './CoverFields';
import { detailsOf, formValuesOf, journalFormSchema, type JournalFormValues } from './journal-form';
import { JournalCover } from './JournalCover';

interface JournalSheetProps {
  /** Without one, the sheet makes a new journal. */
  journal?: Journal;
  focusTitle?: boolean;
  onClose: () => void;
}

const PREVIEW_WIDTH = 96;

export function JournalSheet({ journal, focusTitle, onClose }: JournalSheetProps) {
  const { control, handleSubmit, formState } = useForm<JournalFormValues>({
    resolver: zodResolver(journalFormSchema),
    defaultValues: formValuesOf(journal, useShelvedJournals().length),
  });
  const preview = useWatch({ control, compute: detailsOf });
  const { isDirty } = formState;
  const [asking, setAsking] = useState(false);

  const save = handleSubmit((values) => {
    if (journal) editJournal(journal, detailsOf(values));
    if (journal || createJournal(detailsOf(values))) onClose();
  });

  return (
    <>
      <Sheet
        title={journal ? 'Edit journal' : 'New journal'}
        onClose={() => (isDirty ? setAsking(true) : onClose())}
        footer={<Button label="Save" onPress={() => void save()} />}
      >
        <View style={styles.top}>
          <JournalCover journal={preview} width={PREVIEW_WIDTH} />
          <View style={styles.title}>
            <FormField
              control={control}
              name="title"
              label="Title"
              placeholder="Summer scraps"
              autoFocus={focusTitle}
              selectTextOnFocus={focusTitle}
              returnKeyType="done"
              onSubmitEditing={focusTitle ? () => void save() : undefined}
            />
          </View>
        </View>
        <CoverFields control={control} />
      </Sheet>
      <Confirm
        visible={asking}
        destructive
        title={journal ? 'Discard these changes?' : 'Discard this journal?'}
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  title: { flex: 1 },
});
