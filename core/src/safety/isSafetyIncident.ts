import type { Language } from '../marketplaces';
import { HAZARDS } from './hazards';
import { parseSafetySentences, type SafetyPhrase } from './safetyMatcher';

const EXPLICIT_PHRASES: SafetyPhrase[] = [...HAZARDS, 'symptom'];

/** Each combination is met when the message has one phrase of each of its lists. */
const INCIDENT_COMBINATIONS: SafetyPhrase[][][] = [
  [['illness', 'unsafeCondition', 'affectedPerson']],
  [
    ['bodyPart'],
    ['distress', 'harmfulAgent', 'failure', 'exposure', 'entrapment', 'fall', 'nearMiss'],
  ],
  [['harmfulAgent'], ['dependant', 'victim', 'nearMiss']],
  [['failure'], ['victim', 'fall', 'nearMiss', 'safeguard']],
  [['failure'], ['loadBearing'], ['inUse']],
  [['fall'], ['loadBearing', 'nearMiss']],
  [['safeguard', 'nearMiss'], ['malfunction']],
  [['dependant'], ['entrapment', 'nearMiss', 'fall', 'mouth', 'smallPart']],
  [['dependant'], ['distress'], ['exposure']],
  [['dependant'], ['eating'], ['failure']],
  [['foreignObject'], ['eating']],
  [['electricalPart'], ['heatDamage', 'discharge']],
  [['discharge'], ['powerLoss', 'heatDamage']],
  [['fuel'], ['escape']],
  [['glass'], ['scattering']],
  [['conductor'], ['uncovered']],
  [['alarm'], ['activation']],
  [['machine'], ['uncontrolled']],
  [['hotSubstance'], ['bodyPart', 'dependant', 'victim', 'nearMiss', 'failure']],
];

/** True when a buyer's message names or describes an incident. It prefers a false alarm to a miss. */
export function isSafetyIncident(message: string, language: Language): boolean {
  const sentences = parseSafetySentences(message, language);
  if (
    sentences.some(({ findRanges }) => EXPLICIT_PHRASES.some((name) => findRanges(name).length > 0))
  ) {
    return true;
  }
  // "Does the plug get hot?" reports nothing, whereas "Is it normal that it gets hot?" does.
  const factualSentences = sentences.filter(
    ({ isQuestion, findRanges }) => !isQuestion || findRanges('experience').length > 0,
  );
  const hasPhrase = (name: SafetyPhrase): boolean =>
    factualSentences.some(({ findRanges }) => findRanges(name).length > 0);
  return INCIDENT_COMBINATIONS.some((combination) =>
    combination.every((names) => names.some(hasPhrase)),
  );
}
