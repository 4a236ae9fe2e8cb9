export * from './claimRules';
export * from './findClaims';
export * from './schemas';
