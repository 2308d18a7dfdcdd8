export * from './categories';
export * from './credits';
export * from './search';
export * from './starter';
export * from './templates';
