export type * from './audio';
export type * from './device';
export type * from './notifier';
export type * from './sensors';
export type * from './services';
export type * from './storage';
export * from './services-context';
