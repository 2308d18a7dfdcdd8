import { startTransition, useEffect, useLayoutEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView } from 'react-native';
import { holdPreviews } from '@/components/page-view';

export interface Rows {
  columns: number;
  rowHeight: number;
  rowCount: number;
  headerHeight: number;
  viewportHeight: number;
}

export interface Scrolling {
  /** Names the search and filter behind the items; a new name scrolls back to the top. */
  listing: string;
  startIndex?: number;
  onScrolled?: (firstIndex: number) => void;
}

const SPARE_ROWS = 3;
/** A new listing mounts only what is in view until then: that loads first, and the next keystroke may replace it. */
const SETTLE_MS = 600;
/** Rows that pass sooner than this after one another are a fling, during which no thumbnail is painted. */
const REST_MS = 150;

/** Gives a function that keeps thumbnails from being painted until its calls have stopped. */
function useHoldOnPreviews(): () => void {
  const hold = useRef<{ release: () => void; timer: ReturnType<typeof setTimeout> }>(undefined);
  useEffect(() => () => hold.current?.release(), []);
  return () => {
    clearTimeout(hold.current?.timer);
    const release = hold.current?.release ?? holdPreviews();
    const timer = setTimeout(() => {
      hold.current = undefined;
      release();
    }, REST_MS);
    hold.current = { release, timer };
  };
}

/** The rows near enough to be mounted. React hears of scrolling once a row, and renders between frames. */
export function useRowsInView(rows: Rows, { listing, startIndex = 0, onScrolled }: Scrolling) {
  const { columns, rowHeight, rowCount, headerHeight, viewportHeight } = rows;
  const scroller = useRef<ScrollView>(null);
  const [top, setTop] = useState({ listing, index: startIndex, isSettled: false });
  if (top.listing !== listing) setTop({ listing, index: 0, isSettled: false });
  useEffect(() => {
    const settle = () => startTransition(() => setTop((last) => ({ ...last, isSettled: true })));
    const timer = setTimeout(settle, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [listing]);
  const holdWhileMoving = useHoldOnPreviews();

  const offset = useRef(0);
  const reportedIndex = useRef<number>(undefined);
  useLayoutEffect(() => {
    // Scrolling makes a browser lay the page out at once, even when it is at the top already.
    if (offset.current !== 0) scroller.current?.scrollTo({ y: 0, animated: false });
    offset.current = 0;
    reportedIndex.current = undefined;
  }, [listing]);

  const rowAt = (y: number) => Math.max(0, Math.floor((y - headerHeight) / rowHeight));

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { y } = nativeEvent.contentOffset;
    // A browser takes a covered screen out of the layout, where it reads as scrolled to the top.
    if (y === offset.current || nativeEvent.layoutMeasurement.height === 0) return;
    offset.current = y;
    const index = rowAt(y) * columns;
    if (index === reportedIndex.current) return;
    reportedIndex.current = index;
    holdWhileMoving();
    onScrolled?.(index);
    startTransition(() => setTop({ listing, index, isSettled: true }));
  }

  const rowsInView = Math.ceil(viewportHeight / rowHeight);
  const wantedRow = Math.floor(top.index / columns);
  const topRow = Math.min(wantedRow, Math.max(0, rowCount - rowsInView + 1));
  const spare = top.isSettled ? SPARE_ROWS : 0;

  // On opening, on being uncovered and when the screen turns, the first tile in view stays the first.
  const placedFor = useRef(0);
  function onContentSizeChange(width: number): void {
    if (width === placedFor.current) return;
    placedFor.current = width;
    const y = rowAt(offset.current) === wantedRow ? offset.current : headerHeight + wantedRow * rowHeight;
    if (width > 0) scroller.current?.scrollTo({ y, animated: false });
  }

  return {
    scrollProps: { ref: scroller, onScroll, onContentSizeChange, scrollEventThrottle: 16 },
    firstRow: Math.max(0, topRow - spare),
    endRow: topRow + rowsInView + spare,
  };
}
