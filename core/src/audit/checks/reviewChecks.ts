import type { FieldScope, RuleCheck, Violation } from './ruleCheck';

const FIELDS = ['reviews'] as const;
const MIN_REVIEW_COUNT = 15;
const MIN_RATING = 3.5;
const MIN_DEAL_RATING = 4;
const PENALTY_PER_MISSING_REVIEW = 0.04;
const BELOW_DEAL_RATING_PENALTY = 0.25;
const PENALTY_PER_MISSING_STAR = 0.25;
/** A complaint counts once this share of the reviews makes it. */
const MIN_COMPLAINT_RATIO = 0.05;
const MAX_COMPLAINT_PENALTY = 0.5;
const MAX_NAMED_TOPIC_COUNT = 3;

/** Returns undefined for a product that nobody has rated: stars start at 1. */
function getRating({ listing: { rating, reviewCount } }: FieldScope): number | undefined {
  return rating && reviewCount !== 0 ? rating : undefined;
}

function findComplaints({ context: { reviewTopics = [] } }: FieldScope): Violation | false {
  const complaints = reviewTopics
    .filter(
      ({ sentiment, mentionRatio }) =>
        sentiment === 'negative' && mentionRatio >= MIN_COMPLAINT_RATIO,
    )
    .sort((first, second) => second.mentionRatio - first.mentionRatio)
    .slice(0, MAX_NAMED_TOPIC_COUNT);
  return (
    complaints.length > 0 && {
      parameters: {
        topics: complaints.map(({ label }) => label).join(', '),
        percent: Math.round(100 * (complaints[0]?.mentionRatio ?? 0)),
      },
      penalty: Math.min(
        complaints.reduce((sum, { mentionRatio }) => sum + mentionRatio, 0),
        MAX_COMPLAINT_PENALTY,
      ),
    }
  );
}

export const REVIEW_CHECKS: RuleCheck[] = [
  {
    ruleId: 'reviewsNone',
    fields: FIELDS,
    findViolation: ({ listing }) => (listing.reviewCount ?? listing.rating) === 0 && { penalty: 1 },
  },
  {
    ruleId: 'reviewsTooFew',
    fields: FIELDS,
    findViolation: ({ listing: { reviewCount: count = 0 } }) =>
      count > 0 &&
      count < MIN_REVIEW_COUNT && {
        parameters: { count, limit: MIN_REVIEW_COUNT },
        penalty: PENALTY_PER_MISSING_REVIEW * (MIN_REVIEW_COUNT - count),
      },
  },
  {
    ruleId: 'ratingLow',
    fields: FIELDS,
    findViolation: (scope) => {
      const rating = getRating(scope);
      return (
        rating !== undefined &&
        rating < MIN_RATING && {
          parameters: { rating, limit: MIN_RATING },
          penalty: Math.min(
            BELOW_DEAL_RATING_PENALTY + PENALTY_PER_MISSING_STAR * (MIN_DEAL_RATING - rating),
            1,
          ),
        }
      );
    },
  },
  {
    ruleId: 'ratingBelowDeals',
    fields: FIELDS,
    findViolation: (scope) => {
      const rating = getRating(scope);
      return (
        rating !== undefined &&
        rating >= MIN_RATING &&
        rating < MIN_DEAL_RATING && {
          parameters: { rating, limit: MIN_DEAL_RATING },
          penalty: BELOW_DEAL_RATING_PENALTY,
        }
      );
    },
  },
  { ruleId: 'reviewComplaints', fields: FIELDS, findViolation: findComplaints },
];
