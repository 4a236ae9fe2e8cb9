export * from './amazonTopics';
export * from './analysis';
export * from './aspects';
export * from './returnReducer';
export * from './topic';
