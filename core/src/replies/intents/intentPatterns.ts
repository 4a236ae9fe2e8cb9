import type { PhrasePatterns } from '../../phrases';
import type { BuyerIntent } from '../schemas';

export type ScoredIntent = Exclude<BuyerIntent, 'safetyIncident'>;

/**
 * An intent's own list holds phrases that state it, its terms are the vocabulary of its subject, and
 * its hints are words that other subjects share.
 * `complaint` matches the way in which any fault is told ("suddenly", "every time").
 * `description` matches the start of a sentence about a thing ("the lid…", "it…").
 * `inquiry` matches the start of a question about what a product does ("does it…").
 * `irrelevant` matches what the buyer declines ("I don't want a refund") or mentions in passing.
 */
export type IntentPatterns = PhrasePatterns<
  | ScoredIntent
  | `${ScoredIntent}${'Terms' | 'Hints'}`
  | 'complaint'
  | 'description'
  | 'inquiry'
  | 'irrelevant'
>;
