export * from './issues';
export * from './link';
export * from './offers';
export * from './products';
export * from './sales';
