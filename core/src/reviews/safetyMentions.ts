import type { Language } from '../marketplaces';
import { getFullText, type Review } from '../review-import';
import type { HazardSummary } from '../review-results';
import { findSafetyReports, type Hazard } from '../safety';
import type { TextRange } from '../text';
import { countReviews, type ReviewRange, type TopicExtraction } from './extractTopics';
import { groupItems } from './groupItems';
import { parseTexts } from './parseClauses';
import { createQuote, selectQuotes } from './quotes';

interface SafetyMention extends ReviewRange {
  hazard: Hazard;
}

/** Five-star reviews name the wounds that a product heals. They report harm with a "but". */
function isPraise(review: Review, range: TextRange, language: Language = 'en'): boolean {
  if (review.rating !== 5) {
    return false;
  }
  const [sentence] = parseTexts([createQuote(getFullText(review), range).text], language);
  return !sentence?.clauses.some(({ isContrast }) => isContrast);
}

/** Finds reports of harm. With `topics`, a skin reaction in a negative review is one as well. */
export function findSafetyMentions(
  reviews: Review[],
  { languages = [], tones = [], topics = [] }: Partial<TopicExtraction> = {},
): SafetyMention[] {
  const reports = reviews.flatMap((review, reviewIndex) =>
    findSafetyReports(getFullText(review), languages[reviewIndex])
      .filter((report) => !isPraise(review, report, languages[reviewIndex]))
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
