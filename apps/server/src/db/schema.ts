export * from './tables/accounts';
export * from './tables/sync';
