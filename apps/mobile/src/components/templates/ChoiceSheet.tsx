import { periodOf } from '@junk-journal/rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Notice, Sheet } from '@/components/ui';
import { messageOf } from '@/lib/message-of';
import { openPaywall } from '@/lib/navigation';
import { toggleFavourite, useIsFavourite } from '@/stores/favourites';
import { useTemplateContent } from '@/stores/template-content';
import type { TemplateChoice } from '@/stores/template-use';
import { rememberUse, type TemplateEntry } from '@/stores/templates';
import { DateChooser } from './DateChooser';
import { OwnTemplateMenu } from './OwnTemplateMenu';
import { TemplatePicture } from './TemplatePicture';
import { useLargeWidth } from './use-large-width';
import { useIsLocked } from './use-lock';

export interface ChoiceTerms {
  date: string;
  /** The date is the page's own, and cannot be chosen. */
  fixedDate?: boolean;
  onChoose: (choice: TemplateChoice) => void;
}

interface ChoiceSheetProps extends ChoiceTerms {
  entry: TemplateEntry;
  onClose: () => void;
}

/** One page template, large, with the dates that it will have. */
export function ChoiceSheet({ entry, fixedDate, onChoose, onClose, ...first }: ChoiceSheetProps) {
  const [date, setDate] = useState(first.date);
  const width = useLargeWidth();
  const isLocked = useIsLocked(entry);
  const isSaved = useIsFavourite(entry.id);
  const { data, error, refetch, isFetching } = useTemplateContent(entry, !isLocked);
  const page = data?.pages[0];
  const period = page && periodOf(page.elements);

  function choose() {
    if (!page) return void refetch();
    rememberUse(entry.id);
    onChoose({ entry, page, date });
  }

  return (
    <Sheet
      title={entry.title}
      onClose={onClose}
      actions={
        entry.own ? (
          <OwnTemplateMenu template={entry.own} onLeave={onClose} />
        ) : (
          <IconButton
            icon={isSaved ? 'heart' : 'heart-outline'}
            colour={isSaved ? 'accent' : 'secondaryText'}
            label={isSaved ? 'Saved' : 'Save'}
            onPress={() => toggleFavourite('template', entry.id)}
          />
        )
      }
      footer={
        <>
          {error && <Notice tone="error" message={messageOf(error)} />}
          {period && !fixedDate && <DateChooser date={date} period={period} onChange={setDate} />}
          {isLocked ? (
            <Button icon="lock-closed" label="Unlock with Premium" onPress={() => openPaywall('template')} />
          ) : (
            <Button label={error ? 'Try again' : 'Use this template'} busy={isFetching} onPress={choose} />
          )}
        </>
      }
    >
      <View role="img" aria-label={`Preview of ${entry.title}`} style={styles.stage}>
        <TemplatePicture entry={entry} page={page} date={date} width={width} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ stage: { alignItems: 'center' } });
