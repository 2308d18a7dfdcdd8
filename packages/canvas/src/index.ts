export * from './brushes';
export * from './geometry';
export * from './painter';
