export * from './events';
export * from './illustration-ids';
export * from './learning';
export * from './texts';
export * from './types';
export * from './licences';
