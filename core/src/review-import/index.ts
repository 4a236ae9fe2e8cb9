export * from './combineImports';
export * from './mapReviewRows';
export * from './parseReviewText';
export * from './review';
