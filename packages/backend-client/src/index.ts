export * from './assets';
export * from './backend';
export * from './backend-failure';
export * from './request';
