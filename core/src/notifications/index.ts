export * from './jobKindNames';
export * from './parseTimeInput';
export * from './preferences';
export * from './pushTarget';
export * from './quietHours';
