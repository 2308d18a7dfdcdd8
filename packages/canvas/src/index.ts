export * from './brushes';
export * from './editing';
export * from './geometry';
export * from './painter';
