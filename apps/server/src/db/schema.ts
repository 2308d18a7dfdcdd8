export * from './tables/accounts';
export * from './tables/assets';
export * from './tables/attempts';
export * from './tables/community';
export * from './tables/reset-codes';
export * from './tables/subscriptions';
export * from './tables/sync';
export * from './tables/templates';
