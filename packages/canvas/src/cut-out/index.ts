export { DEFAULT_TOLERANCE, MAX_TOLERANCE, suggestedTolerance } from './lift';
export { isOpaque, type Patch } from './patch';
export * from './recipe';
export { countStickers, splitSheet } from './split';
