import type { TemplateContent } from '@junk-journal/records';
import { FlatList, StyleSheet, View } from 'react-native';
import { JournalCover } from '@/components/journals/JournalCover';
import type { TemplateEntry } from '@/stores/templates';
import { space } from '@/theme';
import { FilledPage } from './FilledPage';
import { TemplatePicture } from './TemplatePicture';
import { useLargeWidth } from './use-large-width';

interface TemplatePagesProps {
  entry: TemplateEntry;
  content: TemplateContent | undefined;
  date: string;
}

/** Small enough for the next page to show at the edge. */
const LEAFING_SHARE = 0.8;

/** A page, large, or a journal's cover and pages in a row. */
export function TemplatePages({ entry, content, date }: TemplatePagesProps) {
  const largeWidth = useLargeWidth();
  const label = `Preview of ${entry.title}`;
  if (!content?.cover) {
    return (
      <View role="img" aria-label={label} style={styles.single}>
        <TemplatePicture entry={entry} page={content?.pages[0]} date={date} width={largeWidth} />
      </View>
    );
  }
  const width = Math.round(largeWidth * LEAFING_SHARE);
  return (
    <FlatList
      horizontal
      role="img"
      aria-label={label}
      tabIndex={0}
      data={content.pages}
      initialNumToRender={2}
      windowSize={3}
      snapToInterval={width + space.md}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.pages}
      ListHeaderComponent={<JournalCover journal={{ ...content.cover, title: entry.title }} width={width} />}
      renderItem={({ item }) => (
        <View style={styles.page}>
          <FilledPage page={item} date={date} width={width} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  single: { alignItems: 'center', paddingVertical: space.xs },
  row: { flexGrow: 0 },
  pages: { padding: space.lg },
  page: { marginLeft: space.md },
});
