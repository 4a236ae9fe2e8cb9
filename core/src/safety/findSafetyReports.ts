import { LANGUAGES, type Language } from '../marketplaces';
import { definePhraseMatchers, guessLanguage, type TextRange } from '../phrases';
import { HAZARDS, type Hazard } from './hazards';
import { GERMAN_SAFETY_PATTERNS } from './patterns/de';
import { ENGLISH_SAFETY_PATTERNS } from './patterns/en';
import { FRENCH_SAFETY_PATTERNS } from './patterns/fr';

export interface SafetyReport extends TextRange {
  hazard: Hazard;
}

const getMatcher = definePhraseMatchers({
  en: ENGLISH_SAFETY_PATTERNS,
  de: GERMAN_SAFETY_PATTERNS,
  fr: FRENCH_SAFETY_PATTERNS,
});

/** Finds the phrases of a review or message that report harm or danger, in text order. */
export function findSafetyReports(
  text: string,
  language: Language = guessLanguage(text, LANGUAGES),
): SafetyReport[] {
  const matcher = getMatcher(language);
  return matcher
    .splitSentences(text)
    .map((sentence) => matcher.maskPhrases(sentence, 'harmless'))
    .flatMap((sentence) =>
      HAZARDS.flatMap((hazard) =>
        matcher
          .findPhrases(sentence, hazard)
          .filter((match) => !match.isNegated)
          .map(({ startIndex, endIndex }) => ({ hazard, startIndex, endIndex })),
      ),
    )
    .sort((first, second) => first.startIndex - second.startIndex);
}
