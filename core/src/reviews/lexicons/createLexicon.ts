import type { Language } from '../../marketplaces';
import { ASPECT_IDS, type AspectId } from '../../review-results';
import { createWordSet } from '../../text';
import { createPhraseMatcher, splitPhrases, type PhraseMatcher } from '../phraseMatcher';

const WORD_CLASSES = [
  'functionWord',
  'filler',
  'genericNoun',
  'subjectPronoun',
  'preposition',
  'nounIntroducer',
  'personalPossessive',
  'possessiveOrNoun',
  'compoundLink',
  'demonstrative',
  'copula',
  'negator',
  'trailingNegator',
  'subordinator',
  'conjunction',
  'contrast',
] as const;

/**
 * - `filler`: an adjective, adverb or verb that is never part of a topic.
 * - `genericNoun`: a topic only as part of a compound, as "life" is in "battery life".
 * - `preposition`: introduces a circumstance, as in "in the kitchen".
 * - `nounIntroducer`: an article, a possessive or another word that a noun follows.
 * - `personalPossessive`: introduces what belongs to the buyer, as in "my skin".
 * - `possessiveOrNoun`: "son" in "son prix" and "le son". The parser resolves it.
 * - `compoundLink`: a preposition that also joins two nouns, as in "durée de vie".
 * - `subordinator`: precedes a subject without ending the clause, as "if" does.
 * - `trailingNegator`: a negator that may follow its verb, as in "wirkt nicht".
 */
export type WordClass = (typeof WORD_CLASSES)[number];

export interface Opinion {
  aspectId?: AspectId;
  /** 1 is favourable, -1 unfavourable, and 0 only names the aspect. */
  sentiment: number;
}

interface LexiconSource {
  language?: Language;
  /** White-space-separated words. A word in several classes takes the last in WORD_CLASSES. */
  words: Partial<Record<WordClass, string>>;
  /** Words of `aspects` that lose that meaning beside another noun. */
  attributeNouns?: string;
  /** Words of `aspects` that also approve of a product as a whole, as in "works great". */
  verdictWords?: string;
  /** Comma-separated phrases, in the syntax of `createPhraseMatcher`. */
  positive: string;
  negative: string;
  /** Likewise; a leading + or - gives a phrase its sentiment. */
  aspects: Partial<Record<AspectId, string>>;
}

export interface Lexicon {
  language?: Language;
  wordClasses: Map<string, WordClass>;
  attributeNouns: ReadonlySet<string>;
  verdictWords: ReadonlySet<string>;
  matchOpinions: PhraseMatcher<Opinion>;
}

export function createLexicon({
  language,
  words,
  attributeNouns = '',
  verdictWords = '',
  positive,
  negative,
  aspects,
}: LexiconSource): Lexicon {
  const aspectEntries = ASPECT_IDS.flatMap((aspectId) =>
    splitPhrases(aspects[aspectId] ?? '').map((phrase) => {
      const sentiment = Number(phrase.startsWith('+')) - Number(phrase.startsWith('-'));
      return [phrase.replace(/^[+-]/, ''), { aspectId, sentiment }] as const;
    }),
  );
  return {
    language,
    wordClasses: new Map(
      WORD_CLASSES.flatMap((wordClass) =>
        [...createWordSet(words[wordClass] ?? '')].map((word) => [word, wordClass] as const),
      ),
    ),
    attributeNouns: createWordSet(attributeNouns),
    verdictWords: createWordSet(verdictWords),
    matchOpinions: createPhraseMatcher<Opinion>([
      ...aspectEntries,
      ...splitPhrases(positive).map((phrase) => [phrase, { sentiment: 1 }] as const),
      ...splitPhrases(negative).map((phrase) => [phrase, { sentiment: -1 }] as const),
    ]),
  };
}
