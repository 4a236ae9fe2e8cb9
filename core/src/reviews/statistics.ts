import type { Review } from '../review-import';
import type { HighlightedReview, ReviewGroup } from '../review-results';
import { findMode, groupItems } from './groupItems';

const MAX_MONTH_COUNT = 24;
const MAX_VARIANT_COUNT = 20;

/** Returns undefined when none of `reviews` has stars. */
export function getAverageRating(reviews: Review[]): number | undefined {
  const ratedReviews = reviews.filter(({ rating }) => rating !== undefined);
  const ratingSum = ratedReviews.reduce((sum, { rating = 0 }) => sum + rating, 0);
  return ratedReviews.length > 0 ? ratingSum / ratedReviews.length : undefined;
}

export function countStars(reviews: Review[]): number[] {
  return [1, 2, 3, 4, 5].map(
    (stars) => reviews.filter(({ rating = 0 }) => Math.round(rating) === stars).length,
  );
}

function summarizeGroups(
  groups: Map<string, HighlightedReview[]>,
  complaintIds: string[],
): ReviewGroup[] {
  return [...groups].map(([key, reviews]) => ({
    key,
    reviewCount: reviews.length,
    averageRating: getAverageRating(reviews),
    topComplaintId: findMode(
      reviews.flatMap(({ highlights }) =>
        complaintIds.filter((id) => highlights.some(({ topicId }) => topicId === id)),
      ),
    ),
  }));
}

/** Returns the latest months that have reviews, oldest first. */
export function summarizeMonths(
  reviews: HighlightedReview[],
  complaintIds: string[],
): ReviewGroup[] {
  return summarizeGroups(
    groupItems(reviews, ({ date }) => date?.slice(0, 7)),
    complaintIds,
  )
    .sort((first, second) => first.key.localeCompare(second.key))
    .slice(-MAX_MONTH_COUNT);
}

/** Returns the most reviewed variants, lowest rating first. */
export function summarizeVariants(
  reviews: HighlightedReview[],
  complaintIds: string[],
): ReviewGroup[] {
  return summarizeGroups(
    groupItems(reviews, ({ variant }) => variant),
    complaintIds,
  )
    .sort((first, second) => second.reviewCount - first.reviewCount)
    .slice(0, MAX_VARIANT_COUNT)
    .sort((first, second) => (first.averageRating ?? 5) - (second.averageRating ?? 5));
}
