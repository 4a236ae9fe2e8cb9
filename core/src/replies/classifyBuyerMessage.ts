import type { Language } from '../marketplaces';
import { definePhraseMatchers } from '../phrases';
import { isSafetyIncident } from '../safety';
import { GERMAN_INTENT_PATTERNS } from './intents/de';
import { ENGLISH_INTENT_PATTERNS } from './intents/en';
import { FRENCH_INTENT_PATTERNS } from './intents/fr';
import type { IntentPatterns, ScoredIntent } from './intents/intentPatterns';
import type { BuyerIntent } from './schemas';

/** A cause outranks the remedy that the buyer asks for: "it is broken, refund me" is about damage. */
const STATEMENT_SCORES: [ScoredIntent, number][] = [
  ['other', 2.5],
  ['cancellation', 12],
  ['invoice', 11],
  ['damagedOrDefective', 9],
  ['wrongOrMissingItem', 9],
  ['deliveryStatus', 6.5],
  ['returnOrRefund', 6],
  ['productQuestion', 4],
];
/** Hints and further statements add less and less, up to this limit: 1, 1.6, 2, 2.3 and so on. */
const MAX_SUPPORT_SCORE = 4;
// Both are below one hint, so they decide only ties and messages without a known topic.
const QUESTION_SCORE = 0.5;
const COMPLAINT_SCORE = 0.3;
/** "Not broken" withdraws a complaint, whereas "no refund" and "no invoice" are the complaint. */
const NEGATABLE_INTENTS: ScoredIntent[] = ['damagedOrDefective', 'wrongOrMissingItem'];

const getMatcher = definePhraseMatchers({
  en: ENGLISH_INTENT_PATTERNS,
  de: GERMAN_INTENT_PATTERNS,
  fr: FRENCH_INTENT_PATTERNS,
});

/** Returns what a buyer's message is mainly about. A safety incident outranks everything else. */
export function classifyBuyerMessage(text: string, language: Language): BuyerIntent {
  if (isSafetyIncident(text, language)) {
    return 'safetyIncident';
  }
  const matcher = getMatcher(language);
  const sentences = matcher
    .parseSentences(text)
    .map((sentence) => matcher.maskPhrases(sentence, 'irrelevant'));
  const baseScores: Partial<Record<ScoredIntent, number>> = {
    productQuestion: sentences.some((sentence) => sentence.isQuestion) ? QUESTION_SCORE : 0,
    damagedOrDefective: sentences.some(
      (sentence) => matcher.findPhrases(sentence, 'complaint').length > 0,
    )
      ? COMPLAINT_SCORE
      : 0,
  };

  const scores = STATEMENT_SCORES.map(([intent, statementScore]) => {
    const countPhrases = (name: keyof IntentPatterns): number =>
      sentences
        .flatMap((sentence) => matcher.findPhrases(sentence, name))
        .filter((match) => !(match.isNegated && NEGATABLE_INTENTS.includes(intent))).length;
    const statementCount = countPhrases(intent);
    const supportCount = Math.max(statementCount - 1, 0) + countPhrases(`${intent}Hints`);
    const score =
      (statementCount > 0 ? statementScore : 0) +
      (MAX_SUPPORT_SCORE * supportCount) / (supportCount + MAX_SUPPORT_SCORE - 1);
    return {
      intent,
      score: score + (baseScores[intent] ?? 0),
    };
  });
  return scores.reduce((best, candidate) => (candidate.score > best.score ? candidate : best))
    .intent;
}
