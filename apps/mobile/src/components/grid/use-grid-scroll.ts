import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import type Animated from 'react-native-reanimated';
import { clamp, useAnimatedRef, useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSpotlight } from '@/stores/journal-place';
import { contentHeight, slotOrigin, type GridLayout } from './grid-layout';

const SPARE_ROWS = 2;

/** Scrolling, and the slots that are near enough to be mounted. React hears of it once a row, not once a frame. */
export function useGridScroll(layout: GridLayout, pageCount: number, openAt: number) {
  const { columns, rowHeight, viewportHeight } = layout;
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const offset = useSharedValue(0);
  const reportedSlot = useSharedValue(-1);
  const rowsInView = Math.ceil(viewportHeight / rowHeight);
  const [topSlot, setTopSlot] = useState(Math.max(0, openAt - Math.floor((rowsInView - 1) / 2) * columns));
  const furthest = Math.max(0, contentHeight(layout, pageCount) - viewportHeight);

  const onScroll = useAnimatedScrollHandler(({ contentOffset: { y }, layoutMeasurement }) => {
    // A browser takes a covered screen out of the layout, where it reads as scrolled to the top.
    if (layoutMeasurement.height === 0) return;
    offset.set(y);
    const slot = Math.max(0, Math.floor(y / rowHeight)) * columns;
    if (slot === reportedSlot.get()) return;
    reportedSlot.set(slot);
    scheduleOnRN(setTopSlot, slot);
  });

  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) scroller.current?.scrollTo({ y: offset.get(), animated: false });
  }, [isFocused, scroller, offset]);

  const keepTopRow = useEffectEvent(() => {
    scroller.current?.scrollTo({
      y: Math.min(furthest, Math.floor(topSlot / columns) * rowHeight),
      animated: false,
    });
  });
  useEffect(() => keepTopRow(), [columns, rowHeight]);

  const spotlit = useSpotlight(({ pageIds }) => pageIds);
  const reveal = useEffectEvent(() => {
    const { y } = slotOrigin(layout, openAt);
    if (y >= offset.get() && y + rowHeight <= offset.get() + viewportHeight) return;
    const centred = clamp(y - (viewportHeight - rowHeight) / 2, 0, furthest);
    scroller.current?.scrollTo({
      y: centred,
      animated: Math.abs(centred - offset.get()) < 2 * viewportHeight,
    });
  });
  useEffect(() => {
    if (spotlit.size === 0) return;
    // A phone scrolls only as far as the content that it has laid out.
    const frame = requestAnimationFrame(() => reveal());
    return () => cancelAnimationFrame(frame);
  }, [spotlit]);

  const topRow = Math.min(Math.floor(topSlot / columns), Math.floor(furthest / rowHeight));
  return {
    scroller,
    offset,
    furthest,
    onScroll,
    firstSlot: Math.max(0, topRow - SPARE_ROWS) * columns,
    endSlot: (topRow + rowsInView + 1 + SPARE_ROWS) * columns,
  };
}

export type GridScroll = ReturnType<typeof useGridScroll>;
