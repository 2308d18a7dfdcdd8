export * from './brushes';
export * from './cut-out';
export * from './editing';
export * from './geometry';
export * from './painter';
export * from './tools';
