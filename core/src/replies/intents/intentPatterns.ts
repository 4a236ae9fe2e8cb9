import type { PhrasePatterns } from '../../phrases';
import type { BuyerIntent } from '../schemas';

export type ScoredIntent = Exclude<BuyerIntent, 'safetyIncident'>;

/**
 * An intent's own list holds phrases that state it, and its hints are words that merely suggest it.
 * `complaint` matches the way in which any fault is told ("suddenly", "every time").
 * `irrelevant` matches what the buyer declines ("I don't want a refund") or mentions in passing.
 */
export type IntentPatterns = PhrasePatterns<
  ScoredIntent | `${ScoredIntent}Hints` | 'complaint' | 'irrelevant'
>;
