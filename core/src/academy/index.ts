export * from './curriculum';
export * from './progress';
export * from './rewards';
