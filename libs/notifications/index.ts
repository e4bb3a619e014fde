export * from './plan-input';
export * from './sync-notifications';
export * from './test-alert';
