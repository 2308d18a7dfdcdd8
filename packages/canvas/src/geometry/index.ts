export * from './box';
export * from './element-box';
export * from './grid';
export * from './matrix';
export * from './paper';
export * from './picture-frame';
export * from './shapes';
export * from './picture-fit';
export { chance } from './noise';
