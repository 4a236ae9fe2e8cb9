import { getFullText, SKIP_REASONS, type Review, type ReviewImport } from './review';

/** Two buyers may well both write "Very good", but not the same text of this length. */
const MIN_DISTINCTIVE_LENGTH = 40;

export interface CombinedImport extends ReviewImport {
  duplicateCount: number;
  skippedCount: number;
}

function compactText(text: string): string {
  return text.toLowerCase().replace(/\s/g, '');
}

/** Returns the entries of `reviews` by a key that is equal for copies of one review. */
function indexReviews(reviews: Review[]): [string, Review][] {
  const occurrenceCounts = new Map<string, number>();
  return reviews.map((review) => {
    const text = compactText(review.text);
    if (text.length >= MIN_DISTINCTIVE_LENGTH) {
      return [text, review];
    }
    const key = `${compactText(getFullText(review))} ${review.rating}`;
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    // Without a date, equal short reviews of one import are taken to be from different buyers.
    return [`${key} ${review.date ?? occurrenceIndex}`, review];
  });
}

/** Adds up several pastes and files. Copies of a review count once and complete each other. */
export function combineImports(imports: ReviewImport[]): CombinedImport {
  const entries = imports.flatMap(({ reviews }) => indexReviews(reviews));
  const reviewsByKey = new Map<string, Review>();
  for (const [key, review] of entries) {
    const first = reviewsByKey.get(key) ?? review;
    reviewsByKey.set(key, {
      text: first.text,
      title: first.title ?? review.title,
      rating: first.rating ?? review.rating,
      date: first.date ?? review.date,
      variant: first.variant ?? review.variant,
    });
  }
  const sumCounts = (getCount: (reviewImport: ReviewImport) => number | undefined): number =>
    imports.reduce((sum, reviewImport) => sum + (getCount(reviewImport) ?? 0), 0);
  const skippedEntries = SKIP_REASONS.map(
    (reason) => [reason, sumCounts(({ skippedCounts }) => skippedCounts[reason])] as const,
  );
  return {
    reviews: [...reviewsByKey.values()],
    duplicateCount: entries.length - reviewsByKey.size,
    skippedCounts: Object.fromEntries(skippedEntries.filter(([, count]) => count > 0)),
    skippedCount: skippedEntries.reduce((sum, [, count]) => sum + count, 0),
    unreadableDateCount: sumCounts(({ unreadableDateCount }) => unreadableDateCount),
  };
}
