export * from './entities';
export * from './erase';
export * from './migrations';
export * from './repositories';
export * from './settings';
export * from './storage';
