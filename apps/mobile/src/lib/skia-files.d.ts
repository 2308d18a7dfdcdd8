declare module '*.ttf' {
  const file: number;
  export default file;
}

declare module '*.wasm' {
  const file: number;
  export default file;
}

declare module '@shopify/react-native-skia/lib/module/skia/web' {
  import type { SkiaApi } from '@junk-journal/canvas';
  import type { CanvasKit } from 'canvaskit-wasm';

  export function JsiSkApi(kit: CanvasKit): SkiaApi;
}
