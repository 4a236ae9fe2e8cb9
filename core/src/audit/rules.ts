import { CLAIM_RULES } from '../claims';
import type { RuleBasis, RuleDetails, RuleSourceId, Severity } from '../rules';

function defineRule(severity: Severity, basis: RuleBasis, sourceId: RuleSourceId): RuleDetails {
  return { severity, basis, sourceId };
}

export const RULES = {
  titleMissing: defineRule('high', 'policy', 'amazonTitles'),
  titleTooLong: defineRule('high', 'policy', 'amazonTitles'),
  titleTooShort: defineRule('medium', 'advice', 'amazonTitles'),
  titleBannedCharacters: defineRule('medium', 'policy', 'amazonTitles'),
  titleDecoration: defineRule('medium', 'policy', 'amazonTitles'),
  titleRepeatedWords: defineRule('medium', 'policy', 'amazonTitles'),
  titleBrandMissing: defineRule('low', 'advice', 'amazonTitles'),
  titleBrandNotFirst: defineRule('low', 'advice', 'amazonTitles'),
  titleMainTermMissing: defineRule('medium', 'advice', 'similarListings'),
  titleSpelledNumber: defineRule('low', 'advice', 'amazonTitles'),
  titleSpacing: defineRule('low', 'advice', 'sellerPractice'),
  titleParentVariant: defineRule('low', 'advice', 'amazonTitles'),

  highlightsEmpty: defineRule('low', 'advice', 'amazonTitles'),
  highlightsTooLong: defineRule('high', 'policy', 'amazonTitles'),
  highlightsNeedShortTitle: defineRule('high', 'policy', 'amazonTitles'),
  highlightsRepeatTitle: defineRule('medium', 'policy', 'amazonTitles'),
  highlightsSeparators: defineRule('low', 'policy', 'amazonTitles'),

  bulletsMissing: defineRule('high', 'policy', 'amazonBullets'),
  bulletsTooFew: defineRule('high', 'policy', 'amazonBullets'),
  bulletsBelowFive: defineRule('low', 'advice', 'amazonBullets'),
  bulletsTotalTooLong: defineRule('low', 'advice', 'amazonBullets'),
  bulletTooLong: defineRule('low', 'advice', 'sellerPractice'),
  bulletTooShort: defineRule('low', 'advice', 'sellerPractice'),
  bulletBannedCharacters: defineRule('medium', 'policy', 'amazonBullets'),
  bulletBannedPhrase: defineRule('high', 'policy', 'amazonBullets'),
  bulletMaterialPhrase: defineRule('medium', 'policy', 'amazonBullets'),
  bulletAsin: defineRule('medium', 'policy', 'amazonBullets'),
  bulletPlaceholder: defineRule('medium', 'policy', 'amazonBullets'),
  bulletDuplicate: defineRule('medium', 'policy', 'amazonBullets'),
  bulletNoHeader: defineRule('low', 'advice', 'amazonBullets'),
  bulletLowerCaseStart: defineRule('low', 'advice', 'amazonBullets'),
  bulletFinalPunctuation: defineRule('low', 'advice', 'amazonBullets'),

  descriptionMissing: defineRule('medium', 'advice', 'sellerPractice'),
  descriptionTooShort: defineRule('medium', 'advice', 'sellerPractice'),
  descriptionTooLong: defineRule('medium', 'advice', 'sellerPractice'),
  descriptionRepeats: defineRule('medium', 'advice', 'sellerPractice'),

  html: defineRule('medium', 'policy', 'amazonDetailPage'),
  emoji: defineRule('medium', 'policy', 'amazonDetailPage'),
  styledCharacters: defineRule('low', 'advice', 'sellerPractice'),
  allCaps: defineRule('medium', 'policy', 'amazonDetailPage'),
  wrongLanguage: defineRule('high', 'policy', 'amazonDetailPage'),
  contactDetails: defineRule('high', 'policy', 'amazonDetailPage'),
  externalLink: defineRule('high', 'policy', 'amazonDetailPage'),
  priceMention: defineRule('medium', 'policy', 'amazonDetailPage'),
  availabilityMention: defineRule('medium', 'policy', 'amazonDetailPage'),
  testimonial: defineRule('medium', 'policy', 'amazonDetailPage'),
  reviewRequest: defineRule('high', 'policy', 'amazonDetailPage'),

  missingTerms: defineRule('medium', 'advice', 'similarListings'),
  searchTermsEmpty: defineRule('medium', 'advice', 'amazonSearchTerms'),
  searchTermsTooLong: defineRule('high', 'policy', 'amazonSearchTerms'),
  searchTermsBrand: defineRule('high', 'policy', 'amazonSearchTerms'),
  searchTermsProhibited: defineRule('medium', 'policy', 'amazonSearchTerms'),
  searchTermsRedundant: defineRule('low', 'advice', 'amazonSearchTerms'),
  searchTermsFormat: defineRule('low', 'advice', 'amazonSearchTerms'),

  imagesMissing: defineRule('high', 'policy', 'amazonImages'),
  imagesTooFew: defineRule('medium', 'advice', 'amazonImages'),
  mainImageTooSmall: defineRule('high', 'policy', 'amazonImages'),
  mainImageNoZoom: defineRule('medium', 'advice', 'amazonImages'),
  mainImageTooLarge: defineRule('medium', 'policy', 'amazonImages'),
  mainImageBackground: defineRule('high', 'policy', 'amazonImages'),
  mainImageFill: defineRule('medium', 'policy', 'amazonImages'),

  reviewsNone: defineRule('medium', 'advice', 'sellerPractice'),
  reviewsTooFew: defineRule('medium', 'advice', 'sellerPractice'),
  ratingLow: defineRule('high', 'advice', 'sellerPractice'),
  ratingBelowDeals: defineRule('medium', 'policy', 'amazonDeals'),
  reviewComplaints: defineRule('medium', 'advice', 'amazonReviewTopics'),

  gpsrManufacturer: defineRule('high', 'law', 'productSafety'),
  gpsrResponsiblePerson: defineRule('medium', 'law', 'productSafety'),
  gpsrSafetyInformation: defineRule('medium', 'law', 'productSafety'),

  ...CLAIM_RULES,
};
export type RuleId = keyof typeof RULES;

export const RULE_IDS = Object.keys(RULES).filter((key): key is RuleId => key in RULES);
