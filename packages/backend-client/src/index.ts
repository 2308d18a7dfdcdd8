export * from './account';
export * from './assets';
export * from './backend';
export * from './backend-failure';
export * from './community';
export * from './curation';
export * from './request';
export * from './templates';
