export * from './ContentPreview';
export * from './FlatLayer';
export * from './PageThumbnail';
export * from './Paper';
export { holdPreviews } from './preview-queue';
export type { ThumbnailHolder } from './thumbnails';
export * from './use-painter';
