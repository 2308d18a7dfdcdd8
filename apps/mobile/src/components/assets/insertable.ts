import { scaleSize, type Size } from '@junk-journal/canvas';
import {
  PAGE_SIZE,
  type Asset,
  type ElementContent,
  type PageElement,
  type Scrap,
  type ShapePayload,
} from '@junk-journal/records';
import { freshElement } from '@junk-journal/rules';
import { newId } from '@/lib/ids';
import { deviceStore } from '@/stores/account';

/** Whatever a tile stands for. */
export type Insertable = { id: string; name: string } & (
  { type: 'asset'; asset: Asset } | { type: 'shape'; shape: ShapePayload } | { type: 'scrap'; scrap: Scrap }
);

const UNNAMED: Record<Scrap['kind'], string> = { picture: 'Picture', shape: 'Shape', component: 'Component' };
/** In page units. */
const LONGEST_INSERTED_SIDE = 760;

const assetTiles = new WeakMap<Asset, Insertable>();

export function insertableAsset(asset: Asset): Insertable {
  const tile = assetTiles.get(asset) ?? { type: 'asset', id: asset.id, name: asset.name, asset };
  assetTiles.set(asset, tile);
  return tile;
}

export const insertableScrap = (scrap: Scrap): Insertable => ({
  type: 'scrap',
  id: scrap.id,
  name: scrap.name || UNNAMED[scrap.kind],
  scrap,
});

const insertedSize = (size: Size): Size =>
  scaleSize(size, Math.min(1, LONGEST_INSERTED_SIDE / Math.max(size.width, size.height)));

const assetContent = (asset: Asset): ElementContent => ({
  kind: asset.type === 'image' ? 'image' : 'sticker',
  payload: { assetId: asset.id, ...insertedSize(asset) },
});

/** An image cropped to cover the page. */
export function backdropContent({ id, width, height }: Asset): ElementContent {
  const scale = Math.max(PAGE_SIZE.width / width, PAGE_SIZE.height / height);
  const shown = {
    width: Math.min(1, PAGE_SIZE.width / scale / width),
    height: Math.min(1, PAGE_SIZE.height / scale / height),
  };
  const crop = { x: (1 - shown.width) / 2, y: (1 - shown.height) / 2, ...shown };
  return { kind: 'image', payload: { assetId: id, ...PAGE_SIZE, crop } };
}

/** Elements to be copied onto a page, laid out around its centre. */
export async function elementsOf(item: Insertable): Promise<readonly PageElement[]> {
  if (item.type === 'scrap') {
    const elements = await deviceStore().readElements(item.id);
    if (elements.length === 0)
      throw new Error(`“${item.name}” has not finished syncing. Try again in a moment.`);
    return elements;
  }
  const content: ElementContent =
    item.type === 'asset' ? assetContent(item.asset) : { kind: 'shape', payload: item.shape };
  return [freshElement(content, { id: newId(), pageId: newId() })];
}
