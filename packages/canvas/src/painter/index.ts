export * from './alpha-mask';
export * from './colour';
export * from './fonts';
export * from './paint-options';
export { textInset, WIDEST_HUGGING_TEXT } from './paint-text';
export * from './painter';
export * from './skia-values';
export { TEXT_LINE_HEIGHT } from './typesetter';
export * from './surface';
