export * from './plans';
export * from './settings';
