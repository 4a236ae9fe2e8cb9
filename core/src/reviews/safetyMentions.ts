import { getFullText, type Review } from '../review-import';
import type { HazardSummary } from '../review-results';
import { findSafetyReports, type Hazard } from '../safety';
import { countReviews, type ReviewRange, type TopicExtraction } from './extractTopics';
import { groupItems } from './groupItems';
import { isTreatedCondition } from './isTreatedCondition';
import { selectQuotes } from './quotes';

interface SafetyMention extends ReviewRange {
  hazard: Hazard;
}

/** Finds reports of harm. With `topics`, a skin reaction in a negative review is one as well. */
export function findSafetyMentions(
  reviews: Review[],
  { languages = [], tones = [], topics = [] }: Partial<TopicExtraction> = {},
): SafetyMention[] {
  const reports = reviews.flatMap((review, reviewIndex) =>
    findSafetyReports(getFullText(review), languages[reviewIndex])
      .filter(
        (report) =>
          review.rating !== 5 ||
          !isTreatedCondition(getFullText(review), report, languages[reviewIndex]),
      )
      .map((report) => ({ ...report, reviewIndex })),
  );
  const skinReactions = topics
    .flatMap(({ mentions }) => mentions)
    .filter(
      ({ aspectId, sentiment, reviewIndex }) =>
        aspectId === 'skinReaction' && sentiment < 0 && tones[reviewIndex] === 'negative',
    )
    .map((mention): SafetyMention => ({ ...mention, hazard: 'allergy' }));
  return [...reports, ...skinReactions];
}

export function summarizeHazards(reviews: Review[], mentions: SafetyMention[]): HazardSummary[] {
  return [...groupItems(mentions, ({ hazard }) => hazard)]
    .map(([hazard, hazardMentions]) => ({
      hazard,
      reportCount: countReviews(hazardMentions),
      quotes: selectQuotes(
        reviews,
        hazardMentions,
        ({ reviewIndex }) => -(reviews[reviewIndex]?.rating ?? 0),
      ),
    }))
    .sort((first, second) => second.reportCount - first.reportCount);
}
