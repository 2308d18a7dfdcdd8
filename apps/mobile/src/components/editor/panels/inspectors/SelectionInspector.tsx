import type { PageElement, PicturePayload } from '@junk-journal/records';
import { useState } from 'react';
import { SelectionLibraryActions } from '@/components/assets/SelectionLibraryActions';
import { CropSheet } from '@/components/photos/CropSheet';
import { replacePhoto } from '@/components/photos/add-photos';
import { PhotoSourceMenu } from '@/components/photos/PhotoSourceMenu';
import { ToolButton } from '@/components/pickers/ToolButton';
import {
  deleteSelection,
  finishText,
  opacityEdits,
  perform,
  preview,
  useEditor,
  useSelectedElements,
} from '@/stores/editor';
import { IdleHint } from './IdleHint';
import { inkProperties } from './ink-properties';
import { Inspector, type Property } from './Inspector';
import { photoProperties, type PhotoSheet } from './photo-properties';
import { opacityProperty } from './properties';
import { restyle } from './restyle';
import { SelectionActions } from './SelectionActions';
import { shapeProperties } from './shape-properties';
import { textProperties } from './text-properties';

export function SelectionInspector() {
  const selected = useSelectedElements();
  const ground = useEditor((editor) => editor.ground);
  const isTyping = useEditor(({ editingTextId }) => editingTextId !== null);
  const [sheet, setSheet] = useState<PhotoSheet>();
  const [first] = selected;
  if (!first) return <IdleHint />;

  const isAlone = selected.length === 1;
  const isLocked = selected.some(({ locked }) => locked);
  const close = () => setSheet(undefined);

  function ownProperties(element: PageElement): (Property | false)[] {
    switch (element.kind) {
      case 'text':
        return textProperties(element, { ground, canEdit: isAlone && !isTyping });
      case 'shape':
        return shapeProperties(element.payload);
      case 'stroke':
        return inkProperties(element.payload);
      case 'image':
        return photoProperties(element, { isAlone, openSheet: setSheet });
      case 'sticker':
        return [];
    }
  }

  // The key starts the controls afresh for each selection.
  const key = selected.map(({ id }) => id).join();
  const own = selected.every(({ kind }) => kind === first.kind) ? ownProperties(first) : [];
  if (isTyping) {
    const finish = <ToolButton label="Finish" icon="checkmark" colour="primaryStrong" onPress={finishText} />;
    return <Inspector key={`typing ${key}`} label="Text style" properties={own} pinned={finish} />;
  }

  const opacity = opacityProperty(first.opacity, {
    onChange: (share) => perform(opacityEdits(share)),
    onPreview: (share) => preview(opacityEdits(share)),
  });
  return (
    <>
      <Inspector
        key={key}
        label="Selection"
        properties={isLocked ? [] : [...own, opacity]}
        extras={<SelectionLibraryActions />}
        base={<SelectionActions selected={selected} />}
        pinned={
          !isLocked && (
            <ToolButton
              label="Delete"
              icon="trash-outline"
              colour="error"
              onPress={() => deleteSelection()}
            />
          )
        }
      />
      {first.kind === 'image' && sheet === 'crop' && (
        <CropSheet picture={first.payload} onDone={restyle('image', croppedAs).onChange} onClose={close} />
      )}
      {first.kind === 'image' && sheet === 'replace' && (
        <PhotoSourceMenu
          title="Choose a photo"
          onChoose={(source) => replacePhoto(first, source)}
          onClose={close}
        />
      )}
    </>
  );
}

const croppedAs = ({ crop, width, height }: PicturePayload) => ({ crop, width, height });
