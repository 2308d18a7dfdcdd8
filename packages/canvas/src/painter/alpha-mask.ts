import type { PicturePayload } from '@junk-journal/records';
import { scaleSize, type Point, type Size } from '../geometry/box';
import { UNMOVED } from '../geometry/matrix';
import { imagePointAt } from '../geometry/picture-frame';
import type { DecodedPicture } from './decoded-picture';
import { SK, type SkiaApi } from './skia-values';
import { makeSurface } from './surface';

const LONG_SIDE = 128;

const longSideOf = ({ width, height }: Size) => Math.max(width, height);

/** A small copy of where a picture is clear, which outlives the decoded picture. */
export class AlphaMask {
  private readonly size: Size;
  private readonly alphas: Uint8Array;

  constructor(skia: SkiaApi, image: DecodedPicture) {
    const whole = { x: 0, y: 0, width: image.width, height: image.height };
    const surface = makeSurface(skia, scaleSize(whole, Math.min(1, LONG_SIDE / longSideOf(image))));
    const size = { width: surface.width(), height: surface.height() };
    const canvas = surface.getCanvas();
    image.draw(canvas, whole, { x: 0, y: 0, ...size }, UNMOVED);
    const pixels = canvas.readPixels(0, 0, { ...size, colorType: SK.rgba, alphaType: SK.premultiplied });
    surface.dispose();
    this.size = size;
    this.alphas = new Uint8Array(size.width * size.height).map((_, index) => pixels?.[index * 4 + 3] ?? 255);
  }

  isCoarserThan(image: DecodedPicture): boolean {
    return longSideOf(this.size) < Math.min(LONG_SIDE, longSideOf(image));
  }

  hasSolidCorners(): boolean {
    const { width } = this.size;
    return [0, width - 1, -width, -1].every((index) => (this.alphas.at(index) ?? 0) > 250);
  }

  /** From 0 to 1, at a point in the element's own coordinates. An edge's white paper is solid. */
  alphaAt(picture: PicturePayload, point: Point): number {
    const { width, height, edge = 'plain' } = picture;
    if (Math.abs(point.x) > width / 2 || Math.abs(point.y) > height / 2) return 0;
    if (edge !== 'plain' && edge !== 'circle') return 1;
    if (edge === 'circle' && Math.hypot(point.x, point.y) > Math.min(width, height) / 2) return 0;
    const pixel = imagePointAt(picture, this.size, point);
    if (!pixel) return 0;
    const column = Math.min(this.size.width - 1, Math.floor(pixel.x));
    const row = Math.min(this.size.height - 1, Math.floor(pixel.y));
    return (this.alphas[row * this.size.width + column] ?? 0) / 255;
  }
}

const masks = new WeakMap<DecodedPicture, AlphaMask>();

export function alphaMaskOf(skia: SkiaApi, picture: DecodedPicture): AlphaMask {
  const mask = masks.get(picture) ?? new AlphaMask(skia, picture);
  masks.set(picture, mask);
  return mask;
}
