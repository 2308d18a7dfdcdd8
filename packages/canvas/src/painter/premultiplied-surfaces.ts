import type { CanvasKit } from 'canvaskit-wasm';

/**
 * CanvasKit's own surfaces hold straight alpha, which keeps Skia off all its fast paths: text paints
 * eight times slower. This makes them premultiplied, as they are on phones.
 */
export function makeSurfacesPremultiplied(kit: CanvasKit): void {
  kit.MakeSurface = (width, height) => {
    const pixels = kit.Malloc(Uint8Array, width * height * 4);
    const format = { colorType: kit.ColorType.RGBA_8888, alphaType: kit.AlphaType.Premul };
    const info = { width, height, ...format, colorSpace: kit.ColorSpace.SRGB };
    const surface = kit.MakeRasterDirectSurface(info, pixels, width * 4);
    if (!surface) throw new Error('There is not enough memory to paint the page');
    surface.dispose = () => {
      surface.delete();
      kit.Free(pixels);
    };
    return surface;
  };
}
