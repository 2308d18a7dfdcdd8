export * from './palettes';
export * from './tokens';
export * from './use-palette';
export * from './bookbinding';
