export { CLAIM_RULES } from './claimRules';
export * from './findClaims';
export { KNOWN_BRANDS } from './lexicon/brands';
export * from './schemas';
