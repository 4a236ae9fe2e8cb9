export * from './fold';
export * from './measure';
export * from './sentences';
export * from './stems';
export * from './termMatcher';
export * from './tokenize';
