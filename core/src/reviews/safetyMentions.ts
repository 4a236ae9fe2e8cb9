import { getFullText, type Review } from '../review-import';
import type { HazardSummary } from '../review-results';
import { findSafetyReports, type Hazard } from '../safety';
import { countReviews, type ReviewRange, type TopicExtraction } from './extractTopics';
import { groupItems } from './groupItems';
import { selectQuotes } from './quotes';

interface SafetyMention extends ReviewRange {
  hazard: Hazard;
}

/** Without `tones`, each of `reviews` is taken as a complaint, in which a bare symptom counts. */
export function findSafetyMentions(
  reviews: Review[],
  { languages, tones }: Partial<TopicExtraction> = {},
): SafetyMention[] {
  return reviews.flatMap((review, reviewIndex) =>
    findSafetyReports(getFullText(review), languages?.[reviewIndex], {
      isComplaint: !tones || tones[reviewIndex] === 'negative',
    }).map((report) => ({ ...report, reviewIndex })),
  );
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
