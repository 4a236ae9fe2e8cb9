import type { Language } from '../marketplaces';
import { getFullText, type Review } from '../review-import';
import type { AspectId } from '../review-results';
import type { TextRange } from '../text';
import { findAspectTopics } from './findAspectTopics';
import { findNouns } from './findNouns';
import { parseTexts, type Clause } from './parseClauses';

/** A range of `getFullText(reviews[reviewIndex])`. */
export interface ReviewRange extends TextRange {
  reviewIndex: number;
}

/** One phrase about a topic. */
export interface Mention extends ReviewRange, Pick<Clause, 'isContrast' | 'isQualified'> {
  /** Set for a phrase from the lexicon, also after its topic is merged with others. */
  aspectId?: AspectId;
  /** The sentiment of the words around the phrase; 0 when they show none. */
  sentiment: number;
  /** False for a noun that its clause is not about, such as "flies" in "great for flies". */
  isClauseTopic: boolean;
  /** True for a noun whose clause is also counted under an aspect, as in "the zip broke". */
  sharesClauseWithAspect: boolean;
}

export interface Topic {
  label: string;
  aspectId?: AspectId;
  /** True for the word by which buyers call the product itself. */
  isProductName: boolean;
  mentions: Mention[];
}

export type ReviewTone = 'negative' | 'mixed' | 'positive';

export interface TopicExtraction {
  /** Most mentioned first. */
  topics: Topic[];
  /** The tone of each review: from its stars or, without them, from its words. */
  tones: ReviewTone[];
  /** The language of each review, where it is one of the app's. */
  languages: (Language | undefined)[];
  userLanguage: Language;
}

export function countReviews(mentions: ReviewRange[]): number {
  return new Set(mentions.map(({ reviewIndex }) => reviewIndex)).size;
}

function getTone(sentiment: number): ReviewTone {
  if (sentiment === 0) {
    return 'mixed';
  }
  return sentiment < 0 ? 'negative' : 'positive';
}

export function extractTopics(reviews: Review[], language: Language): TopicExtraction {
  const parsedTexts = parseTexts(reviews.map(getFullText), language);
  const nouns = findNouns(parsedTexts);

  const nounTopics = nouns.map(({ label, isProductName, uses }): Topic => ({
    label,
    isProductName,
    mentions: uses.map(({ textIndex, startIndex, endIndex, clause, isClauseTopic }) => ({
      reviewIndex: textIndex,
      startIndex,
      endIndex,
      sentiment: clause.sentiment,
      isClauseTopic,
      sharesClauseWithAspect: clause.aspectPhrases.length > 0,
      isContrast: clause.isContrast,
      isQualified: clause.isQualified,
    })),
  }));

  const aspectTopics = findAspectTopics(
    parsedTexts,
    nouns.flatMap(({ uses }) => uses),
    language,
  );

  return {
    topics: [...nounTopics, ...aspectTopics]
      .map((topic) => ({ topic, reviewCount: countReviews(topic.mentions) }))
      .sort(
        (first, second) =>
          second.reviewCount - first.reviewCount ||
          second.topic.mentions.length - first.topic.mentions.length,
      )
      .map(({ topic }) => topic),
    userLanguage: language,
    languages: parsedTexts.map(({ lexicon }) => lexicon.language),
    tones: parsedTexts.map(({ clauses }, index) => {
      const rating = reviews[index]?.rating;
      return getTone(
        rating
          ? Math.round(rating) - 3
          : clauses.reduce((sum, { sentiment }) => sum + sentiment, 0),
      );
    }),
  };
}
