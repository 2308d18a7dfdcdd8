import { makeSurfacesPremultiplied, type SkiaApi } from '@junk-journal/canvas';
import canvasKitFile from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

/** Skia's package needs CanvasKit as it is imported, so in a browser nothing else may import its values. */
export async function loadSkia(): Promise<SkiaApi> {
  const { default: startCanvasKit } = await import('canvaskit-wasm/bin/full/canvaskit');
  const CanvasKit = await startCanvasKit({ locateFile: () => Asset.fromModule(canvasKitFile).uri });
  makeSurfacesPremultiplied(CanvasKit);
  Object.assign(globalThis, { CanvasKit });
  return (await import('@shopify/react-native-skia/lib/module/skia/Skia.web')).Skia;
}
