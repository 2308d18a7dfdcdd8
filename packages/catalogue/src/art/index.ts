export { BUILT_IN_ASSETS, isBuiltInAsset } from './assets';
export { drawAsset, THUMB_SIDE, type AssetSize } from './draw-asset';
