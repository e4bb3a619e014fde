export * from './alignment';
export * from './bearing';
