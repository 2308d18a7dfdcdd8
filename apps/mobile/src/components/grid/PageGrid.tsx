import type { Page } from '@junk-journal/records';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { takeBackKey } from '@/lib/back-key';
import { useSteadyCallback } from '@/lib/use-steady-callback';
import { AddPageTile } from './AddPageTile';
import { CarriedStack } from './CarriedStack';
import type { CellAction } from './cell-actions';
import { contentHeight, type GridLayout } from './grid-layout';
import { GridCell } from './GridCell';
import { useCarry } from './use-carry';
import { useDragGesture } from './use-drag-gesture';
import { useGridScroll } from './use-grid-scroll';
import { usePaintingAtRest } from './use-painting-at-rest';

interface PageGridProps {
  journalId: string;
  pages: readonly Page[];
  /** The page that the journal lies open at. */
  index: number;
  layout: GridLayout;
  /** Undefined unless pages are being selected. */
  selectedIds: ReadonlySet<string> | undefined;
  onAction: (pageId: string, action: CellAction) => void;
  onHeld: (pageIds: ReadonlySet<string>) => void;
  onAdd: () => void;
}

const range = (from: number, to: number) =>
  Array.from({ length: Math.max(0, to - from) }, (_, at) => from + at);

export function PageGrid({ index, layout, onAction, onAdd, ...setting }: PageGridProps) {
  const { selectedIds } = setting;
  const { carry, landing, onLift, onLetGo } = useCarry(setting);
  const pages = carry?.pages ?? setting.pages;
  const pageCount = pages.length;
  const isCarrying = carry !== undefined;
  const scroll = useGridScroll(layout, pageCount, index);
  const { scroller, onScroll, firstSlot, endSlot } = scroll;
  const unit = selectedIds ? 1 : layout.group;
  const { gesture, target, stackX, stackY, cancel } = useDragGesture({
    layout,
    scroll,
    pageCount,
    unit,
    isCarrying,
    onLift,
    onLetGo,
  });

  usePaintingAtRest(isCarrying, () => [stackX.get(), stackY.get(), scroll.offset.get()].join());
  const cancelDrag = useEffectEvent(cancel);
  useEffect(() => (isCarrying ? takeBackKey(() => cancelDrag()) : undefined), [isCarrying]);
  // A browser ends a mouse's drag with a click on the page that it began on.
  const act = useSteadyCallback(
    (pageId: string, action: CellAction) => isCarrying || onAction(pageId, action),
  );

  // Only these two numbers go to the UI thread, not the pages.
  const lifted = useMemo(() => carry && { from: carry.from, span: carry.span }, [carry]);
  // The lifted cells stay mounted however far the grid scrolls: they mark the gap, and one of them has the touch.
  const mounted = new Set([
    ...range(firstSlot, Math.min(endSlot, pageCount)),
    ...(lifted ? range(lifted.from, lifted.from + lifted.span) : []),
  ]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="page-grid" style={styles.viewport}>
        <Animated.ScrollView ref={scroller} testID="page-grid-scroller" onScroll={onScroll}>
          <View style={{ height: contentHeight(layout, pageCount) }}>
            {[...mounted]
              .sort((a, b) => a - b)
              .map((at) => {
                const page = pages[at];
                return (
                  page && (
                    <GridCell
                      key={page.id}
                      page={page}
                      index={at}
                      layout={layout}
                      selected={selectedIds?.has(page.id)}
                      carried={carry?.pageIds.has(page.id) ?? false}
                      lifted={lifted}
                      target={target}
                      onAction={act}
                    />
                  )
                );
              })}
            {!selectedIds && <AddPageTile layout={layout} slot={pageCount} onPress={onAdd} />}
          </View>
        </Animated.ScrollView>
        {carry && (
          <CarriedStack carry={carry} pageWidth={layout.pageWidth} x={stackX} y={stackY} landing={landing} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
