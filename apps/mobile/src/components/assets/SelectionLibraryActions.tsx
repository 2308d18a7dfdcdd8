import type { Asset, PageElement, PicturePayload } from '@junk-journal/records';
import { useState } from 'react';
import { LabelsDialog } from '@/components/favourites/LabelsDialog';
import { ToolButton } from '@/components/pickers/ToolButton';
import { STARTER_CATALOGUE, useCatalogue } from '@/stores/catalogue';
import { useSelectedElements } from '@/stores/editor';
import { toggleFavourite, useIsFavourite } from '@/stores/favourites';
import { keepComponent, scrapIdOf, toggleScrap, useIsScrap } from '@/stores/scraps';
import { shapeName } from './shape-presets';

const NO_LABELS = { name: '', tags: [] };

/** For a sticker that the catalogue no longer lists, or that this device has not heard of yet. */
function assetAsShown(id: string, kind: PageElement['kind'], { width, height, crop }: PicturePayload): Asset {
  return {
    id,
    type: kind === 'image' ? 'image' : 'sticker',
    name: kind === 'image' ? 'Image' : 'Sticker',
    category: '',
    tags: [],
    fileKey: '',
    width: Math.ceil(width / (crop?.width || 1)),
    height: Math.ceil(height / (crop?.height || 1)),
    isPremium: false,
    milestone: null,
    createdAt: new Date().toISOString(),
  };
}

/** Two buttons for the editor's selection bar: the heart of one picture or shape, and saving a component. */
export function SelectionLibraryActions() {
  const selected = useSelectedElements();
  const [saving, setSaving] = useState<readonly PageElement[]>();
  const only = selected.length === 1 ? selected[0] : undefined;
  const scrapId = only && scrapIdOf(only);
  const picture = only?.kind === 'sticker' || only?.kind === 'image' ? only : undefined;
  const assetId = scrapId ? undefined : picture?.payload.assetId;
  // Reading the whole catalogue could hold up the gesture that follows a selection.
  const { catalogue } = useCatalogue(assetId !== undefined && !STARTER_CATALOGUE.byId.has(assetId));
  const isFavourite = useIsFavourite(assetId ?? '');
  const isHearted = useIsScrap(scrapId) || isFavourite;

  function toggle(): void {
    if (picture && assetId) {
      toggleFavourite(
        'asset',
        assetId,
        catalogue.byId.get(assetId) ?? assetAsShown(assetId, picture.kind, picture.payload),
      );
    } else if (only) toggleScrap(only, only.kind === 'shape' ? shapeName(only.payload.shapeType) : '');
  }

  return (
    <>
      {(scrapId ?? assetId) && (
        <ToolButton
          role="switch"
          aria-checked={isHearted}
          label="Favourite"
          icon={isHearted ? 'heart' : 'heart-outline'}
          colour={isHearted ? 'accent' : 'text'}
          onPress={toggle}
        />
      )}
      <ToolButton
        icon="bookmark-outline"
        label="Keep"
        aria-label="Keep as component"
        disabled={selected.length === 0}
        onPress={() => setSaving(selected)}
      />
      {saving && (
        <LabelsDialog
          title="Keep as component"
          labels={NO_LABELS}
          placeholder="Component"
          onSave={(labels) => keepComponent(saving, labels)}
          onClose={() => setSaving(undefined)}
        />
      )}
    </>
  );
}
