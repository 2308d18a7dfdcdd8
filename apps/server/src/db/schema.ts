export * from './tables/accounts';
export * from './tables/assets';
export * from './tables/sync';
