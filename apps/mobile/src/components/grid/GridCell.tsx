import type { Page } from '@junk-journal/records';
import { yearOf } from '@junk-journal/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { MarkedThumbnail } from '@/components/journal/MarkedThumbnail';
import { usePageMarks } from '@/components/journal/use-page-marks';
import { Text, Touchable } from '@/components/ui';
import { formatDate } from '@/lib/locale';
import { ownLayer } from '@/lib/own-layer';
import { useToday } from '@/stores/today';
import { duration, radius, shadow, space } from '@/theme';
import { withoutDragging, type CellAction } from './cell-actions';
import {
  LARGEST_CAPTION_SCALE,
  slotDuringDrag,
  slotOrigin,
  type GridLayout,
  type Lifted,
} from './grid-layout';
import { SelectionTick } from './SelectionTick';

interface GridCellProps {
  page: Page;
  index: number;
  layout: GridLayout;
  /** Undefined unless pages are being selected. */
  selected: boolean | undefined;
  carried: boolean;
  lifted: Lifted | undefined;
  /** The slot that the lifted pages hover over. */
  target: SharedValue<number>;
  onAction: (pageId: string, action: CellAction) => void;
}

const SLIDE = { duration: duration.calm - 40 };
const ROOM_FOR_NUMBER_AND_DATE = 96;

function captionOf({ date }: Page, index: number, width: number, today: string): string {
  if (!date) return String(index + 1);
  const day = formatDate(date, 'day-month');
  if (width < ROOM_FOR_NUMBER_AND_DATE) return day;
  return yearOf(date) === yearOf(today) ? `${index + 1} · ${day}` : formatDate(date, 'short-date');
}

export const GridCell = memo(function GridCell(props: GridCellProps) {
  const { page, index, layout, selected, carried, lifted, target, onAction } = props;
  const { pageWidth } = layout;
  const marks = usePageMarks(page, index);
  const today = useToday();
  const slot = useDerivedValue(() => (lifted ? slotDuringDrag(index, lifted, target.get()) : index));
  const placed = useAnimatedStyle(() => {
    const { x, y } = slotOrigin(layout, slot.get());
    return { transform: [{ translateX: withTiming(x, SLIDE) }, { translateY: withTiming(y, SLIDE) }] };
  });

  return (
    <Animated.View style={[styles.cell, { width: pageWidth }, placed]}>
      <Touchable
        testID="grid-page"
        nativeID={`page-${page.id}`}
        aria-label={marks.name}
        {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
        {...withoutDragging((action) => onAction(page.id, action))}
        onPress={() => onAction(page.id, 'press')}
      >
        <View style={[styles.content, carried && styles.carried]}>
          <View>
            <MarkedThumbnail page={page} marks={marks} width={pageWidth} style={styles.page} />
            {selected !== undefined && <SelectionTick selected={selected} />}
          </View>
          <Text
            variant="caption"
            colour="secondaryText"
            centred
            tabular
            numberOfLines={1}
            maxFontSizeMultiplier={LARGEST_CAPTION_SCALE}
          >
            {captionOf(page, index, pageWidth, today)}
          </Text>
        </View>
      </Touchable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  cell: { ...ownLayer, position: 'absolute', top: 0, left: 0 },
  // A browser ties a touch to the very element that it began on, so that must be one that stays mounted.
  content: { gap: space.xs, pointerEvents: 'none' },
  carried: { opacity: 0.3 },
  page: { borderRadius: radius.page, boxShadow: shadow.paper },
});
