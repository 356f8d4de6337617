export * from './auth/index.js';
export * from './circles/index.js';
export * from './invites/index.js';
export * from './requests/index.js';
