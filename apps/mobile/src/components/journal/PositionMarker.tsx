import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui';
import { rememberPlace } from '@/stores/journal-place';
import { readingColumn, space, TOUCH_TARGET } from '@/theme';
import type { OpenBook } from './book-layout';

function positionInWords({ pages, stops, shown, shownFrom }: OpenBook): string {
  if (stops.stop < 0) return 'Cover';
  if (shown.length === 0) return pages.length === 0 ? 'No pages yet' : 'The end';
  const numbers = shown.map((_, at) => shownFrom + at + 1);
  return `${numbers.join('–')} of ${pages.length}`;
}

export function PositionMarker(book: OpenBook) {
  const { journal, pages, view, stops, onTask } = book;
  const { stop, first, last, onTurn } = stops;
  const position = positionInWords(book);
  return (
    <View style={styles.row}>
      <View style={styles.corner} />
      <View style={styles.middle}>
        <IconButton
          icon="chevron-back"
          label="Turn back"
          disabled={stop <= first}
          onPress={() => onTurn(stop - 1)}
        />
        <Button
          compact
          variant="plain"
          testID="position-marker"
          label={position}
          aria-label={`${position}. Go to page`}
          disabled={pages.length === 0}
          style={styles.position}
          onPress={() => onTask({ kind: 'go-to' })}
        />
        <IconButton
          icon="chevron-forward"
          label="Turn forward"
          disabled={stop >= last}
          onPress={() => onTurn(stop + 1)}
        />
      </View>
      <View style={styles.corner}>
        {view !== 'flip' && (
          <IconButton
            icon="expand-outline"
            label="Close-up"
            colour="secondaryText"
            active={view === 'close-up'}
            onPress={() => rememberPlace(journal.id, { closeUp: view !== 'close-up' })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...readingColumn,
    flexDirection: 'row',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  corner: { width: TOUCH_TARGET },
  middle: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  position: { minWidth: 112, flexShrink: 1, paddingHorizontal: 0 },
});
