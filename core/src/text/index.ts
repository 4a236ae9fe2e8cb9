export * from './fold';
export * from './functionWords';
export * from './measure';
export * from './phrasePatterns';
export * from './sentences';
export * from './stems';
export * from './termMatcher';
export * from './tokenize';
