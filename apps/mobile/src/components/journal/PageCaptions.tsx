import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { pageLabel } from '@/stores/journal-pages';
import { space, TOUCH_TARGET } from '@/theme';
import { CAPTION_HEIGHT, type OpenBook } from './book-layout';

interface PageCaptionsProps extends OpenBook {
  pageWidth: number;
}

/** Each page's name, under it, which opens its menu. */
export function PageCaptions({ view, shown, shownFrom, pageWidth, onTask }: PageCaptionsProps) {
  return (
    <View style={[styles.row, { width: view === 'close-up' ? pageWidth : 2 * pageWidth }]}>
      {shown.map((page, at) => (
        <Touchable
          key={page.id}
          aria-label={`Options for ${pageLabel(page, shownFrom + at)}`}
          style={[styles.caption, { width: pageWidth }]}
          onPress={() => onTask({ kind: 'options', pageIds: [page.id] })}
        >
          <Text variant="small" colour="secondaryText" numberOfLines={1} style={styles.name}>
            {pageLabel(page, shownFrom + at, 'short-date')}
          </Text>
          <Icon name="ellipsis-horizontal-circle" size={20} colour="secondaryText" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: CAPTION_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  caption: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  name: { flexShrink: 1 },
});
