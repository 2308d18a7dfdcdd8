export * from './arrange';
export * from './frame';
export * from './history';
export * from './motion';
export * from './text-box';
