export { BUILT_IN_ASSETS, isBuiltInAsset } from './assets';
export { drawAsset, THUMB_SIDE } from './draw-asset';
