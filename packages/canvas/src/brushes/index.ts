export type { BrushRecipe, Coat, InkStyle } from './brush';
export * from './ink-trail';
export * from './recipes';
export * from './live-ink';
