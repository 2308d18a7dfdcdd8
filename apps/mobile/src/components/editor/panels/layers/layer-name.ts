import { PAGE_SIZE, type Asset, type PageElement } from '@junk-journal/records';
import { shapeName } from '@/components/assets/shape-presets';
import { BRUSH_LABELS } from '../inspectors/brushes';

export function layerName(element: PageElement, assets: ReadonlyMap<string, Asset>): string {
  switch (element.kind) {
    case 'text':
      return element.payload.text.trim() || (element.payload.prompt ?? 'Text');
    case 'shape':
      return shapeName(element.payload.shapeType);
    case 'stroke':
      return `${BRUSH_LABELS[element.payload.brush]} drawing`;
    case 'sticker':
      return assets.get(element.payload.assetId ?? '')?.name ?? 'Sticker';
    case 'image':
      if (element.payload.imageKey) return 'Photo';
      return element.payload.assetId
        ? (assets.get(element.payload.assetId)?.name ?? 'Picture')
        : 'Empty photo slot';
  }
}

/** Where an element lies, for someone who cannot see the page. */
export function placeInWords({ x, y, scale, rotation }: PageElement): string {
  const percent = (share: number) => `${Math.round(share * 100)}%`;
  return `${percent(x / PAGE_SIZE.width)} across, ${percent(y / PAGE_SIZE.height)} down, size ${percent(scale)}, turned ${Math.round(rotation)}°`;
}
