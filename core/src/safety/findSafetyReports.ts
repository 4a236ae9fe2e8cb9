import { LANGUAGES, type Language } from '../marketplaces';
import { definePhraseMatchers, guessLanguage, type Sentence } from '../phrases';
import type { TextRange } from '../text';
import { HAZARDS, type Hazard, type SafetyPatterns } from './hazards';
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

/**
 * Finds the phrases of a review or message that report harm or danger, in text order. Praise of a
 * remedy names symptoms too, so one counts only if its sentence blames the product or `isComplaint`.
 */
export function findSafetyReports(
  text: string,
  language: Language = guessLanguage(text, LANGUAGES),
  { isComplaint = false } = {},
): SafetyReport[] {
  const matcher = getMatcher(language);
  const findRanges = (sentence: Sentence, name: keyof SafetyPatterns): TextRange[] =>
    matcher
      .findPhrases(sentence, name)
      .flatMap(({ isNegated, ...range }) => (isNegated ? [] : range));

  return matcher
    .parseSentences(text)
    .map((sentence) => matcher.maskPhrases(sentence, 'harmless'))
    .flatMap((sentence): SafetyReport[] => {
      const reports = HAZARDS.flatMap((hazard) =>
        findRanges(sentence, hazard).map((range) => ({ hazard, ...range })),
      );
      const symptoms = findRanges(sentence, 'symptom');
      if (symptoms.length > 0 && (isComplaint || findRanges(sentence, 'attribution').length > 0)) {
        return [
          ...reports,
          ...symptoms.map((range): SafetyReport => ({ hazard: 'allergy', ...range })),
        ];
      }
      return reports;
    })
    .sort((first, second) => first.startIndex - second.startIndex);
}
