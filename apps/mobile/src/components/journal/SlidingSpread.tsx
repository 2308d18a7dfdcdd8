import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { BookProps } from './book-layout';
import { BookBoard } from './BookBoard';
import { BookPage } from './BookPage';

interface SlidingSpreadProps extends BookProps {
  at: number;
  /** Each page is a stop, rather than each spread. */
  closeUp: boolean;
}

export function SlidingSpread({ at, closeUp, ...book }: SlidingSpreadProps) {
  const { journal, layout, position } = book;
  const { spreadStep, pageWidth } = layout;

  const slid = useAnimatedStyle(() => {
    const centreOf = (stop: number) => {
      if (!closeUp) return stop * spreadStep;
      const spread = Math.floor(stop / 2);
      return spread * spreadStep + (stop - 2 * spread - 0.5) * pageWidth;
    };
    const behind = Math.floor(position.get());
    const inView = centreOf(behind) + (centreOf(behind + 1) - centreOf(behind)) * (position.get() - behind);
    return { transform: [{ translateX: at * spreadStep - inView }] };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, slid]}>
      <BookBoard cover={journal} layout={layout} half="left" />
      <BookBoard cover={journal} layout={layout} half="right" />
      <BookPage {...book} index={2 * at} />
      <BookPage {...book} index={2 * at + 1} />
    </Animated.View>
  );
}
