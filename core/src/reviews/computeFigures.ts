import type { Review } from '../review-import';
import { SAFETY_TOPIC_ID, type HighlightedReview, type ReviewFigures } from '../review-results';
import type { ReviewRange, Topic, TopicExtraction } from './extractTopics';
import { groupItems } from './groupItems';
import { rankTopics } from './rankTopics';
import { findSafetyMentions, summarizeHazards } from './safetyMentions';
import { countStars, getAverageRating, summarizeMonths, summarizeVariants } from './statistics';

/** Bounds the stored size of a review that repeats a word. */
const MAX_HIGHLIGHTS_PER_TOPIC = 3;

function highlightReviews(
  reviews: Review[],
  mentionsByTopicId: [string, ReviewRange[]][],
): HighlightedReview[] {
  const highlightedReviews = reviews.map((review): HighlightedReview => ({
    ...review,
    highlights: [],
  }));
  for (const [topicId, mentions] of mentionsByTopicId) {
    for (const [reviewIndex, ranges] of groupItems(mentions, (mention) => mention.reviewIndex)) {
      highlightedReviews[reviewIndex]?.highlights.push(
        ...ranges
          .slice(0, MAX_HIGHLIGHTS_PER_TOPIC)
          .map(({ startIndex, endIndex }) => ({ topicId, startIndex, endIndex })),
      );
    }
  }
  return highlightedReviews;
}

/** Joins synonyms and translations of one topic. A review that uses several of them counts once. */
export function mergeTopics(topics: [Topic, ...Topic[]]): Topic {
  return {
    label: topics[0].label,
    aspectId: topics.find(({ aspectId }) => aspectId)?.aspectId,
    isProductName: topics.every(({ isProductName }) => isProductName),
    mentions: topics.flatMap(({ mentions }) => mentions),
  };
}

/** Computes every figure of an analysis, and returns its reviews with highlights, newest first. */
export function computeFigures(
  reviews: Review[],
  extraction: TopicExtraction,
): { figures: ReviewFigures; highlightedReviews: HighlightedReview[] } {
  const complaints = rankTopics('complaint', reviews, extraction);
  const praise = rankTopics('praise', reviews, extraction);
  const safetyMentions = findSafetyMentions(reviews, extraction);
  const highlightedReviews = highlightReviews(reviews, [
    [SAFETY_TOPIC_ID, safetyMentions],
    ...[...complaints, ...praise].map(({ topic, mentions }): [string, ReviewRange[]] => [
      topic.id,
      mentions,
    ]),
  ]).sort((first, second) => (second.date ?? '').localeCompare(first.date ?? ''));
  const complaintIds = complaints.map(({ topic }) => topic.id);
  return {
    highlightedReviews,
    figures: {
      reviewCount: reviews.length,
      averageRating: getAverageRating(reviews),
      starCounts: countStars(reviews),
      months: summarizeMonths(highlightedReviews, complaintIds),
      variants: summarizeVariants(highlightedReviews, complaintIds),
      safetyReports: summarizeHazards(reviews, safetyMentions),
      complaints: complaints.map(({ topic }) => topic),
      praise: praise.map(({ topic }) => topic),
    },
  };
}
