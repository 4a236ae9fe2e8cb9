export * from './auditListing';
export * from './fixClaims';
export {
  applyAutomaticFixes,
  fixListing,
  getChangedFields,
  getFindingFix,
  hasMechanicalFix,
  type ListingFix,
} from './fixListing';
export * from './limits';
export * from './rules';
export * from './schemas';
export { CATEGORY_WEIGHTS, getScoreChange } from './score';
export * from './validateGeneratedListing';
