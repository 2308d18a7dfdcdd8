import { scaleSize, scatter } from '@junk-journal/canvas';
import type { ElementContent } from '@junk-journal/records';
import type { KeptPhoto } from './pick-photos';

/** A photo as an element's content, at a size that leaves room for others. */
export function photoContent({ imageKey, ...size }: KeptPhoto, longSide = scatter(0, 1).side) {
  const box = scaleSize(size, longSide / Math.max(size.width, size.height));
  return { kind: 'image', payload: { imageKey, ...box } } satisfies ElementContent;
}
