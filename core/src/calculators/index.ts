export * from './ppc';
export * from './reorder';
export * from './stockPool';
