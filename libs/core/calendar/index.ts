export * from './events';
export * from './month-grid';
export * from './seasons';
