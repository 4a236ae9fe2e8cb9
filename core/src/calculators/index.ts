export * from './ppc';
export * from './reorder';
