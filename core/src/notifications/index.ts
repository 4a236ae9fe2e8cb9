export * from './parseTimeInput';
export * from './pushTarget';
export * from './quietHours';
