import type { Language } from '../marketplaces';
import type { Review } from '../review-import';
import { MIN_RELIABLE_REVIEW_COUNT } from '../review-results';
import { countReviews, extractTopics, type Topic, type TopicExtraction } from './extractTopics';
import { selectQuotes } from './quotes';

/** Enough for the model to find each synonym and translation of the topics that are shown. */
const MAX_TOPIC_COUNT = 60;
const MIN_MENTION_COUNT = 2;

interface QuotedTopic extends Topic {
  /** The number of reviews that mention the topic. */
  mentionCount: number;
  quotes: string[];
}

interface TopicAnalysis extends TopicExtraction {
  topics: QuotedTopic[];
}

/** Finds what `reviews` talk about, most mentioned first. Common aspects are named in `language`. */
export function analyzeReviews(reviews: Review[], language: Language): TopicAnalysis {
  const { topics, ...extraction } = extractTopics(reviews, language);
  const isSmallSample = reviews.length < MIN_RELIABLE_REVIEW_COUNT;
  return {
    ...extraction,
    topics: topics
      .filter(
        ({ aspectId, mentions }) =>
          (aspectId && isSmallSample) || mentions.length >= MIN_MENTION_COUNT,
      )
      .slice(0, MAX_TOPIC_COUNT)
      .map((topic) => ({
        ...topic,
        mentionCount: countReviews(topic.mentions),
        quotes: selectQuotes(reviews, topic.mentions, ({ sentiment }) =>
          Number(sentiment !== 0),
        ).map(({ text }) => text),
      })),
  };
}
