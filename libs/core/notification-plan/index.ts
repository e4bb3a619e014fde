export * from './build-notification-plan';
export * from './types';
export * from './prayer-alerts';
