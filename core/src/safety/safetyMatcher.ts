import type { Language } from '../marketplaces';
import { definePhraseMatchers, type Sentence } from '../phrases';
import type { TextRange } from '../text';
import type { Circumstance } from './circumstances/circumstancePatterns';
import { GERMAN_CIRCUMSTANCE_PATTERNS } from './circumstances/de';
import { ENGLISH_CIRCUMSTANCE_PATTERNS } from './circumstances/en';
import { FRENCH_CIRCUMSTANCE_PATTERNS } from './circumstances/fr';
import type { SafetyPatterns } from './hazards';
import { GERMAN_SAFETY_PATTERNS } from './patterns/de';
import { ENGLISH_SAFETY_PATTERNS } from './patterns/en';
import { FRENCH_SAFETY_PATTERNS } from './patterns/fr';

export type SafetyPhrase = keyof SafetyPatterns | Circumstance;

const getMatcher = definePhraseMatchers<SafetyPhrase>({
  en: { ...ENGLISH_SAFETY_PATTERNS, ...ENGLISH_CIRCUMSTANCE_PATTERNS },
  de: { ...GERMAN_SAFETY_PATTERNS, ...GERMAN_CIRCUMSTANCE_PATTERNS },
  fr: { ...FRENCH_SAFETY_PATTERNS, ...FRENCH_CIRCUMSTANCE_PATTERNS },
});

export interface SafetySentence extends Pick<Sentence, 'isQuestion'> {
  /** Returns the matches of `name` that are neither harmless nor negated. */
  findRanges: (name: SafetyPhrase) => TextRange[];
}

export function parseSafetySentences(text: string, language: Language): SafetySentence[] {
  const matcher = getMatcher(language);
  return matcher
    .parseSentences(text)
    .map((sentence) => matcher.maskPhrases(sentence, 'harmless'))
    .map((sentence) => ({
      isQuestion: sentence.isQuestion,
      findRanges: (name) =>
        matcher
          .findPhrases(sentence, name)
          .flatMap(({ isNegated, ...range }) => (isNegated ? [] : range)),
    }));
}
