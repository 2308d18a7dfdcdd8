import { makeSurfacesPremultiplied, type SkiaApi } from '@junk-journal/canvas';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import startCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitFile from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { blobOf } from './pixels.web';
import { readBundledFile } from './bundled-file';
import { startCodecs } from './codecs.web';

/** Skia's package root needs CanvasKit as it is imported, so in a browser nothing may import its values. */
export async function loadSkia(): Promise<SkiaApi> {
  // Fetched here, since a download that fails inside CanvasKit throws where it cannot be caught.
  const [bytes] = await Promise.all([readBundledFile(canvasKitFile), startCodecs()]);
  const address = URL.createObjectURL(blobOf(bytes, 'application/wasm'));
  const kit = await startCanvasKit({ locateFile: () => address }).finally(() => URL.revokeObjectURL(address));
  makeSurfacesPremultiplied(kit);
  return JsiSkApi(kit);
}
