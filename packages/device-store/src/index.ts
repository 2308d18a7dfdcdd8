export type { QueuedChange } from './change-queue';
export { DeviceStore, type DeviceStoreParts, type Snapshot } from './device-store';
export { memoryShelf, memoryStorage } from './memory';
export type { FileShelf, KeyValueStorage, Write } from './storage';
export { holderOf, liveRecords, type Tables, type View } from './view';
