import { PAGE_BOX, paintedBounds } from '@junk-journal/canvas';
import type { Background, PageElement } from '@junk-journal/records';
import { PixelRatio } from 'react-native';
import type { Errand } from '@/lib/arrivals';
import { flattenToBytes } from '@/lib/flatten';
import { addressOfPicture, type Encoding } from '@/lib/raster';

export interface PreviewContent {
  /** With paper, a preview shows the whole page. Without, it shows just the elements, on a clear ground. */
  background?: Background;
  elements: readonly PageElement[];
}

export interface PaintedPreview {
  bytes: Uint8Array;
  encoding: Encoding;
  errands: Errand[];
}

export interface Preview {
  uri: string;
  errands: Errand[];
  release?: () => void;
}

/** The widths in pixels that previews are painted at, so that views of similar sizes share one. */
export const PREVIEW_WIDTHS = [180, 360, 780, 1170] as const;

export const previewWidthFor = (points: number): number =>
  PREVIEW_WIDTHS.find((width) => width >= points * PixelRatio.get() * 0.9) ?? Math.max(...PREVIEW_WIDTHS);

export async function paintPreview(
  { background, elements }: PreviewContent,
  width: number,
  signal: AbortSignal,
): Promise<PaintedPreview> {
  const region = background || elements.length === 0 ? PAGE_BOX : paintedBounds(elements);
  const pixelScale = width / (background ? region.width : Math.max(region.width, region.height));
  const encoding = background ? 'jpeg' : 'png';
  const request = { background, elements, region, pixelScale, guides: true, signal };
  return { ...(await flattenToBytes(request, encoding)), encoding };
}

export const previewOf = ({ bytes, encoding, errands }: PaintedPreview): Preview => ({
  ...addressOfPicture(bytes, encoding),
  errands,
});
