import { LANGUAGES, type Language } from '../marketplaces';
import { definePhraseMatchers, guessLanguage, type Sentence } from '../phrases';
import type { TextRange } from '../text';
import type { Circumstance } from './circumstances/circumstancePatterns';
import { GERMAN_CIRCUMSTANCE_PATTERNS } from './circumstances/de';
import { ENGLISH_CIRCUMSTANCE_PATTERNS } from './circumstances/en';
import { FRENCH_CIRCUMSTANCE_PATTERNS } from './circumstances/fr';
import { HAZARDS, type Hazard, type SafetyPatterns } from './hazards';
import { GERMAN_SAFETY_PATTERNS } from './patterns/de';
import { ENGLISH_SAFETY_PATTERNS } from './patterns/en';
import { FRENCH_SAFETY_PATTERNS } from './patterns/fr';

export interface SafetyReport extends TextRange {
  hazard: Hazard;
}

type PhraseName = keyof SafetyPatterns | Circumstance;

/** A rule applies when all of its phrases occur. The matches of the first are reported. */
type SafetyRule = [Hazard, PhraseName, ...PhraseName[]];

/** Applied to each sentence of any text. Praise of a remedy names symptoms too, hence `attribution`. */
const EXPLICIT_RULES: SafetyRule[] = [
  ...HAZARDS.map((hazard): SafetyRule => [hazard, hazard]),
  ['allergy', 'symptom', 'attribution'],
];

/** Applied to a complaint as a whole. They prefer a false alarm to a missed incident. */
const CIRCUMSTANTIAL_RULES: SafetyRule[] = [
  ['allergy', 'symptom'],
  ['allergy', 'illness', 'exposure'],
  ['injury', 'distress', 'bodyPart'],
  ['injury', 'harmfulAgent', 'bodyPart'],
  ['injury', 'harmfulAgent', 'dependant'],
  ['injury', 'illness', 'harmfulAgent'],
  ['injury', 'illness', 'failure'],
  ['injury', 'bodyPart', 'failure'],
  ['allergy', 'bodyPart', 'exposure'],
  ['injury', 'entrapment', 'bodyPart'],
  ['injury', 'entrapment', 'dependant'],
  ['injury', 'fall', 'failure'],
  ['injury', 'failure', 'loadBearing', 'inUse'],
  ['injury', 'foreignObject', 'eating'],
  ['fire', 'heatDamage', 'electricalPart'],
  ['fire', 'discharge', 'electricalPart'],
  ['fire', 'discharge', 'powerLoss'],
  ['choking', 'mouth', 'dependant'],
  ['choking', 'smallPart', 'dependant', 'eating'],
];

const getMatcher = definePhraseMatchers<PhraseName>({
  en: { ...ENGLISH_SAFETY_PATTERNS, ...ENGLISH_CIRCUMSTANCE_PATTERNS },
  de: { ...GERMAN_SAFETY_PATTERNS, ...GERMAN_CIRCUMSTANCE_PATTERNS },
  fr: { ...FRENCH_SAFETY_PATTERNS, ...FRENCH_CIRCUMSTANCE_PATTERNS },
});

/**
 * Finds the phrases of a review or message that report harm or danger, in text order. With
 * `isComplaint`, a text without an explicit report is also searched for an indirect one.
 */
export function findSafetyReports(
  text: string,
  language: Language = guessLanguage(text, LANGUAGES),
  { isComplaint = false } = {},
): SafetyReport[] {
  const matcher = getMatcher(language);

  function applyRules(rules: SafetyRule[], scope: Sentence[]): SafetyReport[] {
    const findRanges = (name: PhraseName): TextRange[] =>
      scope
        .flatMap((sentence) => matcher.findPhrases(sentence, name))
        .flatMap(({ isNegated, ...range }) => (isNegated ? [] : range));
    return rules.flatMap(([hazard, reportedName, ...requiredNames]) => {
      const ranges = findRanges(reportedName);
      const isMet = ranges.length > 0 && requiredNames.every((name) => findRanges(name).length > 0);
      return isMet ? ranges.map((range) => ({ hazard, ...range })) : [];
    });
  }

  const sentences = matcher
    .parseSentences(text)
    .map((sentence) => matcher.maskPhrases(sentence, 'harmless'));
  const explicitReports = sentences.flatMap((sentence) => applyRules(EXPLICIT_RULES, [sentence]));
  const reports =
    isComplaint && explicitReports.length === 0
      ? applyRules(CIRCUMSTANTIAL_RULES, sentences)
      : explicitReports;
  return reports.sort((first, second) => first.startIndex - second.startIndex);
}
