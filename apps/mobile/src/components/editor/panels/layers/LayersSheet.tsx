import { DEFAULT_PAPER } from '@junk-journal/rules';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { EmptyState, IconButton, Overlay } from '@/components/ui';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { useCatalogue } from '@/stores/catalogue';
import {
  setSelectingSeveral,
  stackElementAt,
  useEditor,
  useEditorPage,
  usePageElements,
} from '@/stores/editor';
import { layerName } from './layer-name';
import { LayerMoves } from './LayerMoves';
import { LAYER_ROW_HEIGHT, LayerRow } from './LayerRow';

interface LayersSheetProps {
  onClose: () => void;
}

const ROWS_IN_VIEW = 4;

/** Every element, top first. It leaves the upper half of the page in view. */
export function LayersSheet({ onClose }: LayersSheetProps) {
  const elements = usePageElements();
  const paper = (useEditorPage()?.background ?? DEFAULT_PAPER).colour;
  const selectingSeveral = useEditor((editor) => editor.selectingSeveral);
  const { catalogue } = useCatalogue();
  const layers = useMemo(() => [...elements].reverse(), [elements]);
  const [firstRow] = useState(() => {
    const selectedRow = layers.findIndex(({ id }) => useEditor.getState().selectedIds.includes(id));
    return selectedRow < ROWS_IN_VIEW ? undefined : Math.min(selectedRow - 1, layers.length - ROWS_IN_VIEW);
  });

  function restack({ from, to }: { from: number; to: number }): void {
    const layer = layers[from];
    if (layer) stackElementAt(layer.id, layers.length - 1 - to);
  }

  const severalSwitch = (
    <IconButton
      icon="checkmark-done-outline"
      label="Select several"
      active={selectingSeveral}
      onPress={() => setSelectingSeveral(!selectingSeveral)}
    />
  );
  return (
    <Overlay place="bottom" clear onDismiss={onClose}>
      <View style={styles.half}>
        <SheetPanel tall title="Layers" actions={layers.length > 1 && severalSwitch} onClose={onClose}>
          {layers.length === 0 ? (
            <EmptyState
              icon="layers-outline"
              title="Nothing here yet"
              message="All that you add to the page is listed here."
            />
          ) : (
            <>
              <ReorderableList
                data={layers}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => (
                  <LayerRow element={item} name={layerName(item, catalogue.byId)} paper={paper} />
                )}
                getItemLayout={(_, index) => ({
                  index,
                  length: LAYER_ROW_HEIGHT,
                  offset: index * LAYER_ROW_HEIGHT,
                })}
                initialScrollIndex={firstRow}
                windowSize={7}
                onReorder={restack}
              />
              <LayerMoves />
            </>
          )}
        </SheetPanel>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  half: { width: '100%', height: '58%', minHeight: 360, alignItems: 'center', pointerEvents: 'box-none' },
});
