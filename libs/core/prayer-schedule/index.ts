export * from './adhan-window';
export * from './day-times';
export * from './schedule-status';
