export * from './auditListing';
export * from './fixClaims';
export * from './fixListing';
export * from './limits';
export * from './rules';
export * from './schemas';
export { CATEGORY_WEIGHTS, getScoreChange } from './score';
export * from './validateGeneratedListing';
