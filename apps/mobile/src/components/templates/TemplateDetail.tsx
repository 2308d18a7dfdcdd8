import type { Template } from '@junk-journal/records';
import { periodOf } from '@junk-journal/rules';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Notice, Text } from '@/components/ui';
import { counted } from '@/lib/counted';
import { messageOf } from '@/lib/message-of';
import { toggleFavourite, useIsFavourite } from '@/stores/favourites';
import { useTemplateContent } from '@/stores/template-content';
import { rememberPublished, type TemplateEntry } from '@/stores/templates';
import { useToday } from '@/stores/today';
import { readingColumn, space } from '@/theme';
import { DateChooser } from './DateChooser';
import { ImportButton } from './ImportButton';
import { TemplatePages } from './TemplatePages';
import { useLikeToggle } from './use-collection';
import { useIsLocked } from './use-lock';

interface TemplateDetailProps {
  entry: TemplateEntry;
  /** As the server has it, once it has answered. */
  listed: Template | undefined;
  failure: Error | null;
}

export function TemplateDetail({ entry, listed, failure }: TemplateDetailProps) {
  const [date, setDate] = useState(useToday());
  const isSaved = useIsFavourite(entry.id);
  const like = useLikeToggle();
  const { data: content } = useTemplateContent(entry, !useIsLocked(entry));
  const period = content && periodOf(content.pages.flatMap(({ elements }) => elements));
  const pageCount = listed?.pageCount ?? content?.pages.length;
  const sort =
    entry.kind === 'journal' && pageCount ? `Journal of ${counted(pageCount, 'page')}` : entry.category;

  function toggleSaved() {
    if (listed) rememberPublished(listed);
    toggleFavourite('template', entry.id);
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.preview}>
        <TemplatePages entry={entry} content={content} date={date} />
        <Text variant="small" colour="secondaryText" centred>
          {sort} · {entry.isPremium ? 'Premium' : 'Free'}
        </Text>
      </ScrollView>
      <View style={styles.controls}>
        {failure && <Notice tone="note" message={messageOf(failure)} />}
        {period && <DateChooser date={date} period={period} onChange={setDate} />}
        <View style={styles.row}>
          {listed && (
            <Button
              variant={listed.liked ? 'tinted' : 'neutral'}
              icon={listed.liked ? 'thumbs-up' : 'thumbs-up-outline'}
              label={counted(listed.likeCount, 'like')}
              aria-label={`${listed.liked ? 'Unlike' : 'Like'}, ${counted(listed.likeCount, 'like')}`}
              disabled={like.isPending}
              style={styles.half}
              onPress={() => like.mutate(listed)}
            />
          )}
          <Button
            variant={isSaved ? 'tinted' : 'neutral'}
            icon={isSaved ? 'heart' : 'heart-outline'}
            label={isSaved ? 'Saved' : 'Save'}
            style={styles.half}
            onPress={toggleSaved}
          />
        </View>
        <ImportButton entry={entry} date={date} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
  controls: {
    ...readingColumn,
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.xs,
  },
  row: { flexDirection: 'row', gap: space.sm },
  half: { flex: 1 },
});
