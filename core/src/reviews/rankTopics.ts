import type { Review } from '../review-import';
import { MIN_RELIABLE_REVIEW_COUNT, type RankedTopic } from '../review-results';
import {
  countReviews,
  type Mention,
  type ReviewTone,
  type Topic,
  type TopicExtraction,
} from './extractTopics';
import { selectQuotes } from './quotes';
import { getAverageRating } from './statistics';

const MAX_RANKED_TOPIC_COUNT = 8;
const MIN_REVIEW_RATIO = 0.01;
/** By how much a noun must be more common in reviews of one tone to be tied to that tone. */
const MIN_TONE_RATIO_EXCESS = 0.15;
/** A noun that fewer of its clauses are about is what the product is used on or with. */
const MIN_CLAUSE_TOPIC_RATIO = 0.4;
const MIN_CLAUSE_TOPIC_RATIO_WITH_TONE = 0.25;

type TopicKind = 'complaint' | 'praise';

const SENTIMENT_SIGNS: Record<TopicKind, number> = { complaint: -1, praise: 1 };
const TONE_SIGNS: Record<ReviewTone, number> = { negative: -1, mixed: 0, positive: 1 };

interface RankedTopicMentions {
  topic: RankedTopic;
  mentions: Mention[];
}

/** Returns -1 for a complaint, 1 for praise, and 0 when the mention's words and its review disagree. */
function judgeMention(
  { sentiment, isContrast }: Mention,
  toneSign: number,
  isRated: boolean,
): number {
  const sign = Math.sign(sentiment);
  if (sign === 0) {
    // What follows "but" is one step less favourable than its review.
    return Math.max(toneSign - Number(isContrast), -1);
  }
  // Five stars with "my rash is gone" is no complaint, but with "but the lid is stiff" it is one.
  const isOverruled = isRated && sign === -toneSign && !(sign < 0 && isContrast);
  return isOverruled ? 0 : sign;
}

function hasOwnOpinion({ sentiment, isClauseTopic, sharesClauseWithAspect }: Mention): boolean {
  return sentiment !== 0 && isClauseTopic && !sharesClauseWithAspect;
}

function selectMentions(
  topic: Topic,
  sign: number,
  reviews: Review[],
  toneSigns: number[],
): Mention[] {
  const getToneRatio = (signs: (number | undefined)[]): number =>
    signs.filter((toneSign) => toneSign === sign).length / signs.length;
  // A noun that every review uses, such as a name of the product, counts only where it is judged.
  const isTiedToTone =
    topic.aspectId !== undefined ||
    getToneRatio(topic.mentions.map(({ reviewIndex }) => toneSigns[reviewIndex])) >=
      Math.min(getToneRatio(toneSigns) + MIN_TONE_RATIO_EXCESS, 1);
  const minRatio = isTiedToTone ? MIN_CLAUSE_TOPIC_RATIO_WITH_TONE : MIN_CLAUSE_TOPIC_RATIO;
  const isUse =
    topic.mentions.filter(({ isClauseTopic }) => isClauseTopic).length <
    topic.mentions.length * minRatio;
  if (isUse && !topic.aspectId) {
    return [];
  }
  return topic.mentions.filter(
    (mention) =>
      (isTiedToTone || hasOwnOpinion(mention)) &&
      judgeMention(
        mention,
        toneSigns[mention.reviewIndex] ?? 0,
        reviews[mention.reviewIndex]?.rating !== undefined,
      ) === sign,
  );
}

/** The best quote is readable to the user, states an opinion without a "but", and matches its stars. */
function getQuotePriority(
  { sentiment, isContrast, isQualified }: Mention,
  sign: number,
  isInUserLanguage: boolean,
  rating = 3,
): number {
  const isOneSided = !isQualified && (sign < 0 || !isContrast);
  return (
    5 * Number(isInUserLanguage) +
    4 * Number(sentiment !== 0) +
    2 * Number(isOneSided) +
    sign * (rating - 3)
  );
}

function getRatingEffect(reviews: Review[], mentions: Mention[]): number | undefined {
  const reviewIndexes = new Set(mentions.map(({ reviewIndex }) => reviewIndex));
  const average = getAverageRating(reviews);
  const averageWithout = getAverageRating(reviews.filter((_, index) => !reviewIndexes.has(index)));
  const hasRatedReview = mentions.some(
    ({ reviewIndex }) => reviews[reviewIndex]?.rating !== undefined,
  );
  return average && averageWithout && hasRatedReview ? average - averageWithout : undefined;
}

/** Returns the most frequent complaints or praise among `topics`, by effect on the average rating. */
export function rankTopics(
  kind: TopicKind,
  reviews: Review[],
  { topics, tones, languages, userLanguage }: TopicExtraction,
): RankedTopicMentions[] {
  const sign = SENTIMENT_SIGNS[kind];
  const toneSigns = tones.map((tone) => TONE_SIGNS[tone]);
  const minReviewCount = Math.max(reviews.length * MIN_REVIEW_RATIO, 2);
  const isSmallSample = reviews.length < MIN_RELIABLE_REVIEW_COUNT;
  return topics
    .filter(({ isProductName, aspectId }) => !isProductName && aspectId !== 'changedMind')
    .map((topic) => {
      const mentions = selectMentions(topic, sign, reviews, toneSigns);
      return {
        ...topic,
        mentions,
        reviewCount: countReviews(mentions),
        ratingEffect: getRatingEffect(reviews, mentions),
      };
    })
    .filter(
      ({ reviewCount, aspectId }) =>
        reviewCount >= (isSmallSample && aspectId ? 1 : minReviewCount),
    )
    .sort((first, second) => second.reviewCount - first.reviewCount)
    .slice(0, MAX_RANKED_TOPIC_COUNT)
    .sort(
      (first, second) =>
        sign * ((second.ratingEffect ?? 0) - (first.ratingEffect ?? 0)) ||
        second.reviewCount - first.reviewCount,
    )
    .map(({ label, aspectId, mentions, reviewCount, ratingEffect }, index) => ({
      mentions,
      topic: {
        id: `${kind}-${index + 1}`,
        label,
        aspectId,
        reviewCount,
        ratingEffect,
        quotes: selectQuotes(reviews, mentions, (mention) =>
          getQuotePriority(
            mention,
            sign,
            languages[mention.reviewIndex] === userLanguage,
            reviews[mention.reviewIndex]?.rating,
          ),
        ),
      },
    }));
}
