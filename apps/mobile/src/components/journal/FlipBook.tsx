import { Pressable, StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { JournalCover } from '@/components/journals/JournalCover';
import { outOfReach } from '@/lib/out-of-reach';
import { around, CAPTION_HEIGHT, type BookProps } from './book-layout';
import { BookBoard } from './BookBoard';
import { BookPage } from './BookPage';
import { LeafFace } from './LeafFace';

interface FlipBookProps extends BookProps {
  /** The height that the closed book may grow into. */
  room: number;
  onOpenCover: () => void;
}

const COVER = -1;
const CLOSED_SCALE = 1.45;

/**
 * Leaf n lies between spreads n and n + 1: its front is the right page of the one, and its back the left page of the
 * other. The cover is leaf -1, with the first page pasted inside it.
 */
export function FlipBook({ room, onOpenCover, ...book }: FlipBookProps) {
  const { journal, pages, layout, spread, position } = book;
  const { width, height } = layout.board;
  const leaves = around(spread, 2, 0, Math.floor(pages.length / 2));
  const closedScale = clamp((room - 2 * CAPTION_HEIGHT) / height, 1, CLOSED_SCALE);
  const face = { layout, position, spread, last: Math.floor(pages.length / 2) };

  const placed = useAnimatedStyle(() => {
    const closed = clamp(-position.get(), 0, 1);
    return { transform: [{ scale: 1 + (closedScale - 1) * closed }, { translateX: (-width / 2) * closed }] };
  });

  // Each half is a pile, mounted from the bottom up.
  return (
    <Animated.View style={[StyleSheet.absoluteFill, placed]}>
      <BookBoard cover={journal} layout={layout} half="right" />
      {[...leaves].reverse().map((leaf) => (
        <LeafFace key={leaf} {...face} leaf={leaf} half="right">
          <BookPage {...book} index={2 * leaf + 1} />
        </LeafFace>
      ))}
      <LeafFace {...face} leaf={COVER} half="right">
        <Pressable
          role="button"
          aria-label={`Open ${journal.title}`}
          {...outOfReach(spread !== COVER)}
          onPress={onOpenCover}
        >
          <JournalCover journal={journal} width={width} height={height} />
        </Pressable>
      </LeafFace>
      <LeafFace {...face} leaf={COVER} half="left">
        <BookBoard cover={journal} layout={layout} half="left" />
        <BookPage {...book} index={0} />
      </LeafFace>
      {leaves.map((leaf) => (
        <LeafFace key={leaf} {...face} leaf={leaf} half="left">
          <BookPage {...book} index={2 * leaf + 2} />
        </LeafFace>
      ))}
    </Animated.View>
  );
}
