export * from './alerts.js';
export * from './enums.js';
export * from './groups.js';
export * from './relations.js';
export * from './relatives.js';
export * from './sms-logs.js';
export * from './users.js';
