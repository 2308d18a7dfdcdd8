import type { Journal, Page } from '@junk-journal/records';
import { View } from 'react-native';
import { useToastsAtTop } from '@/components/ui';
import { useMeasuredSize } from '@/lib/use-measured-size';
import { END_OF_BOOK, FRONT_COVER, rememberPlace } from '@/stores/journal-place';
import { themedStyles } from '@/theme';
import { BookDesk } from './BookDesk';
import type { BookView } from './book-layout';
import type { StartTask } from './page-task';
import { PositionMarker } from './PositionMarker';
import { SpreadStrip } from './SpreadStrip';

interface BookModeProps {
  journal: Journal;
  pages: readonly Page[];
  index: number;
  view: BookView;
  closed: boolean;
  onTask: StartTask;
  onAdd: () => void;
}

/** Below this height, the book needs the room more than the strip does. */
const ROOM_FOR_STRIP = 460;

/** The journal as a book: sliding spreads, or leaves that turn. */
export function BookMode({ journal, pages, index, view, closed, onTask, onAdd }: BookModeProps) {
  const styles = useStyles();
  const [size, onLayout] = useMeasuredSize();
  useToastsAtTop();
  const pagesPerStop = view === 'close-up' ? 1 : 2;
  const stop = closed ? -1 : Math.floor(index / pagesPerStop);
  const openAt = (pageIndex: number) =>
    rememberPlace(journal.id, {
      pageId: pageIndex < 0 ? FRONT_COVER : (pages[pageIndex]?.id ?? END_OF_BOOK),
    });
  const stops = {
    stop,
    first: view === 'flip' ? -1 : 0,
    last: Math.floor(pages.length / pagesPerStop),
    onTurn: (next: number) => openAt(next * pagesPerStop),
  };
  const shownFrom = Math.max(0, stop * pagesPerStop);
  const shown = closed ? [] : pages.slice(shownFrom, shownFrom + pagesPerStop);
  const book = { journal, pages, view, stops, shown, shownFrom, onTask };

  return (
    <View style={styles.mode} onLayout={onLayout}>
      {/* Measured before the strip has taken its room, the book would show too large for a frame. */}
      {size && <BookDesk key={view} {...book} onAdd={onAdd} />}
      <View style={styles.controls}>
        <PositionMarker {...book} />
        {size && size.height > ROOM_FOR_STRIP && pages.length > 0 && (
          <SpreadStrip
            pages={pages}
            spread={closed ? -1 : Math.floor(index / 2)}
            width={size.width}
            onChoose={(spread) => openAt(spread * 2)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  mode: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.sunken },
  controls: { backgroundColor: palette.screen },
}));
