import { useFocusEffect } from 'expo-router';
import { useEffect, useState } from 'react';
import { AssetBrowser } from '@/components/assets/AssetBrowser';
import { addPhotoFiles, addPhotos } from '@/components/photos/add-photos';
import { PhotoSourceMenu } from '@/components/photos/PhotoSourceMenu';
import { watchHandedFiles } from '@/lib/photos';
import { useAssetBrowser } from '@/stores/asset-browser';
import { finishText, select, setTool, startText, useEditor, type EditorState } from '@/stores/editor';
import { DrawInspector } from './inspectors/DrawInspector';
import { PaperInspector } from './inspectors/PaperInspector';
import { SelectionInspector } from './inspectors/SelectionInspector';
import { LayersSheet } from './layers/LayersSheet';
import { Toolbar, type ToolName } from './Toolbar';
import { Tray } from './Tray';

type DockSheet = 'stickers' | 'shapes' | 'images' | 'photos' | 'layers';

const isAtWork = ({ tool, selectedIds, selectingSeveral }: EditorState) =>
  tool !== 'select' || selectedIds.length > 0 || selectingSeveral;

const takeHandedFiles = () => watchHandedFiles(addPhotoFiles);

/** The toolbar, and above it the tray for the selection or the tool in hand. */
export function EditorDock() {
  const isDrawing = useEditor(({ tool }) => tool !== 'select');
  const isTyping = useEditor(({ editingTextId }) => editingTextId !== null);
  const [isPapering, setPapering] = useState(false);
  const [sheet, setSheet] = useState<DockSheet>();
  const close = () => setSheet(undefined);

  useEffect(() => useEditor.subscribe((editor) => isAtWork(editor) && setPapering(false)), []);
  useFocusEffect(takeHandedFiles);

  function open(next: DockSheet): void {
    finishText();
    setSheet(next);
  }

  function browseImages({ fillPage }: { fillPage: boolean }): void {
    useAssetBrowser.setState({ imagesFillPage: fillPage });
    setSheet('images');
  }

  function togglePaper(): void {
    select([]);
    setTool('select');
    setPapering(!isPapering);
  }

  const actions: Record<ToolName, () => void> = {
    Text: () => startText(),
    Sticker: () => open('stickers'),
    Shape: () => open('shapes'),
    Image: () => open('photos'),
    Draw: () => setTool(isDrawing ? 'select' : 'draw'),
    Background: togglePaper,
    Layers: () => open('layers'),
  };

  return (
    <>
      <Toolbar
        active={{ Text: isTyping, Draw: isDrawing, Background: isPapering }}
        onPress={(tool) => actions[tool]()}
      />
      <Tray isTyping={isTyping}>
        {isDrawing ? (
          <DrawInspector />
        ) : isPapering ? (
          <PaperInspector onChoosePicture={() => browseImages({ fillPage: true })} />
        ) : (
          <SelectionInspector />
        )}
      </Tray>
      {sheet === 'layers' && <LayersSheet onClose={close} />}
      {sheet === 'photos' && (
        <PhotoSourceMenu
          title="Add an image"
          more={{
            label: 'Browse papers and pictures',
            icon: 'albums-outline',
            onPress: () => browseImages({ fillPage: false }),
          }}
          onChoose={addPhotos}
          onClose={close}
        />
      )}
      {(sheet === 'stickers' || sheet === 'shapes' || sheet === 'images') && (
        <AssetBrowser visible initialTab={sheet} onClose={close} />
      )}
    </>
  );
}
