import type { PageElement } from '@junk-journal/records';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { ContentPreview } from '@/components/page-view';
import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { haptics } from '@/lib/haptics';
import { lockSelection, select, toggleSelected, useEditor } from '@/stores/editor';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { LAYER_MOVES } from './layer-moves';

interface LayerRowProps {
  element: PageElement;
  name: string;
  paper: string;
}

export const LAYER_ROW_HEIGHT = 56;
const ACTIONS = LAYER_MOVES.map(({ label }) => ({ name: label, label }));

export const LayerRow = memo(function LayerRow({ element, name, paper }: LayerRowProps) {
  const styles = useStyles();
  const { id, locked } = element;
  const isSelected = useEditor(({ selectedIds }) => selectedIds.includes(id));
  const drag = useReorderableDrag();
  // Wherever it lies, it looks the same here, so moving it paints nothing anew.
  const upright = useMemo(
    () => [{ ...element, x: 0, y: 0, z: 0, scale: 1, rotation: 0, locked: false }],
    [element],
  );

  // It only watches the finger land: the list's own gesture does the dragging.
  const grab = Gesture.Manual()
    .runOnJS(true)
    .onTouchesDown(() => {
      haptics.lift();
      drag();
    });

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        testID="layer-row"
        role="checkbox"
        aria-checked={isSelected}
        accessibilityActions={ACTIONS}
        style={styles.layer}
        onAccessibilityAction={({ nativeEvent }) =>
          LAYER_MOVES.find(({ label }) => label === nativeEvent.actionName)?.act([id])
        }
        onPress={() =>
          useEditor.getState().selectingSeveral || isSelected ? toggleSelected(id) : select([id])
        }
      >
        <ContentPreview
          elements={upright}
          width={TOUCH_TARGET}
          style={[styles.preview, { backgroundColor: paper }]}
        />
        <Text numberOfLines={1} maxFontSizeMultiplier={2} style={styles.name}>
          {name}
        </Text>
      </Touchable>
      <IconButton
        icon={locked ? 'lock-closed' : 'lock-open-outline'}
        label={locked ? 'Unlock' : 'Lock'}
        colour={locked ? 'primaryStrong' : 'secondaryText'}
        onPress={() => lockSelection(!locked, [id])}
      />
      <GestureDetector gesture={grab}>
        <View collapsable={false} testID="layer-handle" style={styles.handle}>
          <Icon name="reorder-two-outline" colour="secondaryText" />
        </View>
      </GestureDetector>
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    height: LAYER_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: palette.card,
  },
  selected: { backgroundColor: palette.primaryTint },
  layer: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
  },
  preview: { borderRadius: radius.input },
  name: { flex: 1 },
  handle: { width: 56, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
}));
