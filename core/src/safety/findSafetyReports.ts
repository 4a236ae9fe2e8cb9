import { LANGUAGES, type Language } from '../marketplaces';
import { guessLanguage } from '../phrases';
import type { TextRange } from '../text';
import { HAZARDS, type Hazard } from './hazards';
import { parseSafetySentences } from './safetyMatcher';

export interface SafetyReport extends TextRange {
  hazard: Hazard;
}

/**
 * Finds the phrases of a review or message that name harm or danger, in text order. Praise of a
 * remedy names symptoms too, so one counts only if its sentence blames the product or `isComplaint`.
 */
export function findSafetyReports(
  text: string,
  language: Language = guessLanguage(text, LANGUAGES),
  { isComplaint = false } = {},
): SafetyReport[] {
  return parseSafetySentences(text, language)
    .flatMap(({ findRanges }): SafetyReport[] => {
      const reports = HAZARDS.flatMap((hazard) =>
        findRanges(hazard).map((range) => ({ hazard, ...range })),
      );
      const symptoms = findRanges('symptom').map((range): SafetyReport => ({
        hazard: 'allergy',
        ...range,
      }));
      const isBlamed = symptoms.length > 0 && (isComplaint || findRanges('attribution').length > 0);
      return isBlamed ? [...reports, ...symptoms] : reports;
    })
    .sort((first, second) => first.startIndex - second.startIndex);
}
