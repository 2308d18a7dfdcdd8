import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { space, usePalette } from '@/theme';

interface ScrollRowProps {
  /** How far along the row, from 0 to 1, the part lies that should start in view. */
  startAt?: number;
  children: ReactNode;
}

/** Buttons that share the width. Where there is too little of it they scroll, and the row's end says so. */
export function ScrollRow({ startAt = 0, children }: ScrollRowProps) {
  const { card } = usePalette();
  const scroller = useRef<ScrollView>(null);
  const measures = useRef({ window: 0, content: 0, offset: 0 });
  const [hasMore, setHasMore] = useState(false);

  function measure(change: Partial<typeof measures.current>): void {
    const wasKnown = measures.current.window > 0 && measures.current.content > 0;
    const { window, content, offset } = Object.assign(measures.current, change);
    if (window === 0 || content === 0) return;
    if (!wasKnown && startAt > 0)
      scroller.current?.scrollTo({ x: startAt * content - window / 2, animated: false });
    setHasMore(content - window - offset > space.sm);
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={50}
        contentContainerStyle={styles.row}
        onLayout={({ nativeEvent }) => measure({ window: nativeEvent.layout.width })}
        onContentSizeChange={(content) => measure({ content })}
        onScroll={({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.x })}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <LinearGradient colors={[`${card}00`, card]} start={[0, 0]} end={[0.6, 0]} style={styles.more}>
          <Icon name="chevron-forward" size={14} colour="secondaryText" />
        </LinearGradient>
      )}
    </View>
  );
}

/** The `startAt` that shows one of a row's choices. */
export const shareAlong = <Value,>(choices: readonly Value[], chosen: Value): number =>
  (choices.indexOf(chosen) + 0.5) / choices.length;

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  row: { flexGrow: 1, alignItems: 'center' },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: 28,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
