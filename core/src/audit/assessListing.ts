import { findClaims } from '../claims';
import type { Listing } from '../listing';
import type { Severity } from '../rules';
import { selectMissingTerms, type CompetitorTerm } from '../search-terms';
import { foldText } from '../text';
import { RULE_CHECKS } from './checks';
import type { FieldScope, RuleCheck, Violation } from './checks/ruleCheck';
import { getFieldLanguage } from './fieldLanguage';
import { isFoodOrMedicine, isMediaProduct } from './productKinds';
import { RULES, type RuleId } from './rules';
import {
  AUDIT_CATEGORIES,
  AUDIT_FIELDS,
  type AuditCategory,
  type AuditContext,
  type AuditField,
  type CategoryRatios,
} from './schemas';

const SEVERITY_PENALTIES: Record<Severity, number> = { high: 0.35, medium: 0.15, low: 0.05 };
/** Item Highlights share the title's category, where they count for less. */
const HIGHLIGHTS_PENALTY_FACTOR = 0.3;
const MAX_PRODUCT_TEXT_LENGTH = 300;
/** The title of a book, record or film is the work's own, so only these rules apply to it. */
const MEDIA_TITLE_RULE_IDS: RuleId[] = ['titleMissing', 'html', 'emoji'];

export interface RuleViolation extends Violation {
  check: RuleCheck;
  scope: FieldScope;
  category: AuditCategory;
  severity: Severity;
  penalty: number;
}

export interface Assessment {
  violations: RuleViolation[];
  assessedCategories: AuditCategory[];
  missingTerms: CompetitorTerm[];
}

function getCategory(field: AuditField): AuditCategory {
  if (field === 'highlights') {
    return 'title';
  }
  return field === 'productSafety' ? 'description' : field;
}

function isKnown(field: AuditField, listing: Listing, context: AuditContext): boolean {
  switch (field) {
    case 'searchTerms':
      return listing.searchTerms !== undefined || Boolean(context.competitorTerms?.length);
    case 'images':
      return listing.imageCount !== undefined || context.mainImage !== undefined;
    case 'reviews':
      return (
        listing.rating !== undefined ||
        listing.reviewCount !== undefined ||
        Boolean(context.reviewTopics?.length)
      );
    case 'productSafety':
      return (
        context.productSafety !== undefined &&
        listing.marketplace !== 'UK' &&
        !isFoodOrMedicine(listing)
      );
    case 'bullets':
      // Amazon's pages for media have no bullet points.
      return (
        listing.bullets !== undefined && (listing.bullets.length > 0 || !isMediaProduct(listing))
      );
    default:
      return listing[field] !== undefined;
  }
}

function readField(
  field: AuditField,
  listing: Listing,
): Pick<FieldScope, 'texts' | 'language' | 'isInWrongLanguage'> {
  const { marketplace, brand, title, category = '' } = listing;
  const value =
    field === 'images' || field === 'reviews' || field === 'productSafety'
      ? []
      : (listing[field] ?? []);
  const texts = [value].flat().map((text) => ({ text, foldedText: foldText(text) }));
  const { language, isInWrongLanguage } = getFieldLanguage(
    texts.map(({ foldedText }) => foldedText).join('\n'),
    marketplace,
  );
  const productText = [title, category]
    .map((text) => text.slice(0, MAX_PRODUCT_TEXT_LENGTH))
    .join('\n');
  // A book about a disease makes no claim to treat it.
  const claimLanguage = field === 'searchTerms' || isMediaProduct(listing) ? undefined : language;
  return {
    language,
    isInWrongLanguage,
    texts: texts.map(({ text, foldedText }) => ({
      text,
      foldedText,
      claims: claimLanguage
        ? findClaims(text, { language: claimLanguage, marketplace, brand, productText })
        : [],
    })),
  };
}

function checkField(scope: FieldScope): RuleViolation[] {
  const { field, listing } = scope;
  const isMediaTitle = field === 'title' && isMediaProduct(listing);
  const checks = RULE_CHECKS.filter(
    ({ fields, ruleId }) =>
      fields.includes(field) && (!isMediaTitle || MEDIA_TITLE_RULE_IDS.includes(ruleId)),
  );
  return checks.flatMap((check) => {
    const violation = check.findViolation(scope);
    if (!violation) {
      return [];
    }
    const severity = violation.severity ?? RULES[check.ruleId].severity;
    const { penalty: singlePenalty = SEVERITY_PENALTIES[severity], penaltyCount = 1 } = violation;
    const penalty =
      (1 - (1 - singlePenalty) ** penaltyCount) *
      (field === 'highlights' ? HIGHLIGHTS_PENALTY_FACTOR : 1);
    return { ...violation, check, scope, category: getCategory(field), severity, penalty };
  });
}

/** Runs every rule on those of `fields` that are known. An unknown field breaks no rule. */
export function assessListing(
  listing: Listing,
  context: AuditContext,
  fields: readonly AuditField[] = AUDIT_FIELDS,
): Assessment {
  const missingTerms = selectMissingTerms(listing, context.competitorTerms ?? []);
  const knownFields = fields.filter((field) => isKnown(field, listing, context));
  return {
    violations: knownFields.flatMap((field) =>
      checkField({ listing, context, missingTerms, field, ...readField(field, listing) }),
    ),
    assessedCategories: AUDIT_CATEGORIES.filter((category) => knownFields.includes(category)),
    missingTerms,
  };
}

/** Each violation takes its share of what the others leave, so every fix raises the score. */
export function getCategoryRatios({ violations, assessedCategories }: Assessment): CategoryRatios {
  const ratios: CategoryRatios = {};
  for (const category of assessedCategories) {
    ratios[category] = violations.reduce(
      (ratio, violation) =>
        violation.category === category ? ratio * (1 - violation.penalty) : ratio,
      1,
    );
  }
  return ratios;
}
