declare module '*.ttf' {
  const file: number;
  export default file;
}

declare module '*.wasm' {
  const file: number;
  export default file;
}

declare module '@shopify/react-native-skia/lib/module/skia/Skia.web' {
  export { Skia } from '@shopify/react-native-skia';
}
