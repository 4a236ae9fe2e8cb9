export * from './alert';
export * from './alertState';
export * from './conditions';
export * from './trackedTerm';
