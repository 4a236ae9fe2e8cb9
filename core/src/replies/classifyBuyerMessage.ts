import type { Language } from '../marketplaces';
import { definePhraseMatchers, type Sentence } from '../phrases';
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
/** The number of hints that one term is worth. */
const TERM_WEIGHT = 2.5;
// A buyer who asks about an unknown subject mostly means the product, and one who describes a thing
// mostly reports its fault. Each score is below one hint.
const QUESTION_SCORE = 0.7;
const COMPLAINT_SCORE = 0.3;
const DESCRIPTION_SCORE = 0.3;
/** "Not broken" and "does it leak?" report nothing, whereas "no invoice" is the complaint. */
const FAULT_INTENTS: ScoredIntent[] = ['damagedOrDefective', 'wrongOrMissingItem'];

const getMatcher = definePhraseMatchers({
  en: ENGLISH_INTENT_PATTERNS,
  de: GERMAN_INTENT_PATTERNS,
  fr: FRENCH_INTENT_PATTERNS,
});

function scoreVocabulary(
  sentences: Sentence[],
  intent: ScoredIntent,
  statementScore: number,
  language: Language,
): number {
  const { findPhrases, hasPhrase } = getMatcher(language);
  const isFault = FAULT_INTENTS.includes(intent);
  const relevantSentences = sentences.filter(
    (sentence) => !(isFault && sentence.isQuestion && hasPhrase(sentence, 'inquiry')),
  );
  const countPhrases = (name: keyof IntentPatterns): number =>
    relevantSentences
      .flatMap((sentence) => findPhrases(sentence, name))
      .filter((match) => !(isFault && match.isNegated)).length;

  const statementCount = countPhrases(intent);
  const supportCount =
    Math.max(statementCount - 1, 0) +
    TERM_WEIGHT * countPhrases(`${intent}Terms`) +
    countPhrases(`${intent}Hints`);
  return (
    (statementCount > 0 ? statementScore : 0) +
    (MAX_SUPPORT_SCORE * supportCount) / (supportCount + MAX_SUPPORT_SCORE - 1)
  );
}

function scoreSentenceForms(
  sentences: Sentence[],
  language: Language,
): Partial<Record<ScoredIntent, number>> {
  const { hasPhrase } = getMatcher(language);
  const hasForm = (name: keyof IntentPatterns): boolean =>
    sentences.some((sentence) => hasPhrase(sentence, name));
  return {
    productQuestion: sentences.some((sentence) => sentence.isQuestion) ? QUESTION_SCORE : 0,
    damagedOrDefective:
      (hasForm('complaint') ? COMPLAINT_SCORE : 0) +
      (hasForm('description') ? DESCRIPTION_SCORE : 0),
  };
}

/** Returns what a buyer's message is mainly about. A safety incident outranks everything else. */
export function classifyBuyerMessage(text: string, language: Language): BuyerIntent {
  if (isSafetyIncident(text, language)) {
    return 'safetyIncident';
  }
  const matcher = getMatcher(language);
  const sentences = matcher
    .parseSentences(text)
    .map((sentence) => matcher.maskPhrases(sentence, 'irrelevant'));
  const formScores = scoreSentenceForms(sentences, language);
  const scores = STATEMENT_SCORES.map(([intent, statementScore]) => ({
    intent,
    score: scoreVocabulary(sentences, intent, statementScore, language) + (formScores[intent] ?? 0),
  }));
  return scores.reduce((best, candidate) => (candidate.score > best.score ? candidate : best))
    .intent;
}
