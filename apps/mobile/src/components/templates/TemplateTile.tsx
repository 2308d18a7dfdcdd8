import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/assets/Badge';
import { pageHeightFor } from '@/components/journals/cover-geometry';
import { JournalCover } from '@/components/journals/JournalCover';
import { Icon, Text, Touchable } from '@/components/ui';
import { useIsFavourite } from '@/stores/favourites';
import { useTemplateContent } from '@/stores/template-content';
import type { TemplateEntry } from '@/stores/templates';
import { space, typeScale } from '@/theme';
import { TemplatePicture } from './TemplatePicture';
import { useIsLocked } from './use-lock';

export interface TemplateTileProps {
  entry: TemplateEntry & { likeCount?: number };
  date: string;
  width: number;
  onPress: (entry: TemplateEntry) => void;
}

/** Of a tile, the share that a journal's cover and its first page each take. */
const BOOK_SHARE = 0.74;
const CAPTION_GAP = 6;
const CAPTION_LINES = 2;

/** With room for the longest caption. */
export const tileHeightFor = (width: number, fontScale: number): number =>
  pageHeightFor(width) + CAPTION_GAP + CAPTION_LINES * typeScale.label.lineHeight * fontScale;

export function TemplateTile({ entry, date, width, onPress }: TemplateTileProps) {
  const { title, kind, likeCount = 0 } = entry;
  const isLocked = useIsLocked(entry);
  const isSaved = useIsFavourite(entry.id);
  const { data: content } = useTemplateContent(entry, entry.own !== undefined || (isSaved && !isLocked));
  const cover = content?.cover ?? (entry.cover?.coverType === 'image' ? null : entry.cover);
  const pageWidth = cover ? Math.round(width * BOOK_SHARE) : width;
  const label = [title, kind === 'journal' && 'journal', isLocked && 'Premium'].filter(Boolean).join(', ');
  return (
    <Touchable
      testID="template-tile"
      aria-label={label}
      style={[styles.tile, { width }]}
      onPress={() => onPress(entry)}
    >
      <View style={[styles.pictures, { height: pageHeightFor(width) }]}>
        <TemplatePicture entry={entry} page={content?.pages[0]} date={date} width={pageWidth} />
        {cover && (
          <View style={styles.cover}>
            <JournalCover journal={{ ...cover, title }} width={pageWidth} />
          </View>
        )}
        <View style={styles.badges}>
          {isSaved && <Badge kind="hearted" />}
          {isLocked && <Badge kind="premium" />}
        </View>
      </View>
      <View style={styles.caption}>
        <Text variant="label" numberOfLines={CAPTION_LINES} style={styles.title}>
          {title}
        </Text>
        {likeCount > 0 && (
          <View style={styles.likes}>
            <Icon name="thumbs-up-outline" size={14} colour="secondaryText" />
            <Text variant="small" colour="secondaryText" tabular>
              {likeCount}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: CAPTION_GAP },
  pictures: { alignItems: 'flex-end' },
  cover: { position: 'absolute', left: 0, bottom: 0 },
  badges: { position: 'absolute', right: space.xs, bottom: space.xs, flexDirection: 'row', gap: space.xs },
  caption: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  title: { flex: 1 },
  likes: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
