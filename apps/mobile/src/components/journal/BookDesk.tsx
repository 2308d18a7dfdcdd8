import type { Page } from '@junk-journal/records';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { openPage } from '@/lib/navigation';
import { useMeasuredSize } from '@/lib/use-measured-size';
import { hasJustSwiped } from '@/lib/use-swiping';
import { clearSpotlight } from '@/stores/journal-place';
import { bookLayoutFor, type BookLayout, type BookProps, type BookView, type OpenBook } from './book-layout';
import { FlipBook } from './FlipBook';
import { PageCaptions } from './PageCaptions';
import { SlidingSpreads } from './SlidingSpreads';
import { useTurning } from './use-turning';

interface BookDeskProps extends OpenBook {
  onAdd: () => void;
}

const TRAVEL: Record<BookView, (layout: BookLayout) => number> = {
  spreads: ({ spreadStep }) => spreadStep,
  'close-up': ({ pageWidth }) => pageWidth,
  flip: ({ pageWidth }) => pageWidth * 1.8,
};

/** The surface that the book lies on. A swipe anywhere on it turns the pages. */
export function BookDesk({ onAdd, ...open }: BookDeskProps) {
  const { journal, pages, view, stops } = open;
  const [desk, onLayout] = useMeasuredSize();
  const layout = desk && bookLayoutFor(desk, view);
  const { position, swipe } = useTurning(stops, layout ? TRAVEL[view](layout) : 1);

  function press(page: Page | undefined) {
    if (hasJustSwiped()) return;
    if (!page) return onAdd();
    clearSpotlight();
    openPage(page.id);
  }

  const spread = view === 'close-up' ? Math.floor(stops.stop / 2) : stops.stop;
  const book: BookProps | undefined = layout && { journal, pages, layout, spread, position, onPress: press };

  return (
    <GestureDetector gesture={swipe}>
      <View testID="book-desk" style={styles.desk} onLayout={onLayout}>
        {book && desk && (
          <>
            <View style={{ width: 2 * book.layout.board.width, height: book.layout.board.height }}>
              {view === 'flip' ? (
                <FlipBook
                  {...book}
                  room={desk.height}
                  onOpenCover={() => hasJustSwiped() || stops.onTurn(0)}
                />
              ) : (
                <SlidingSpreads {...book} closeUp={view === 'close-up'} />
              )}
            </View>
            <PageCaptions {...open} pageWidth={book.layout.pageWidth} />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
