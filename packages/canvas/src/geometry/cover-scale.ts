import type { Size } from './box';

/** How far an image can shrink and still cover `size`. It is never enlarged. */
export const coverScale = (image: Size, size: Size): number =>
  Math.min(1, Math.max(size.width / image.width, size.height / image.height));
