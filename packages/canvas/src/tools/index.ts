export * from './contacts';
export * from './gesture';
export * from './grip';
export * from './handles';
export * from './select-tool';
export * from './snapping';
export * from './trace-tool';
export * from './view';
