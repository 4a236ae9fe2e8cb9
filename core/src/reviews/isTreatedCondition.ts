import type { Language } from '../marketplaces';
import type { SafetyReport } from '../safety';
import { createWordSet, foldText, getWords } from '../text';
import { parseTexts } from './parseClauses';
import { createPhraseMatcher, splitPhrases } from './phraseMatcher';
import { createQuote } from './quotes';

/** A longer phrase tells of an event ("cut my finger") and does not name a condition. */
const MAX_CONDITION_WORD_COUNT = 2;
const PURPOSE_WORDS = createWordSet('for against für gegen bei pour contre');

function createPhraseTest(phrases: string): (text: string) => boolean {
  const matchPhrases = createPhraseMatcher(
    splitPhrases(phrases).map((phrase) => [phrase, true] as const),
  );
  return (text) => matchPhrases(getWords(foldText(text))).length > 0;
}

const mentionsRelief = createPhraseTest(`
  heal/heals/healed/healing, sooth*, relief/reliev*, cure/cures/cured, calms/calmed, cleared/clears up, hydrat*, moisturi*,
  heilt/heilen/geheilt/verheil*/abgeheilt, linder*/gelindert, beruhig*, hilft/geholfen, nachgelassen, verschwund*/verschwind*,
  apais*, soulag*, cicatris*, guéri*, calme/calmé, disparu*`);

const mentionsCause = createPhraseTest(`
  gave/gives/left me/him/her/my/our, caused/causes a/an/me/my/some, it/this caused/causes, broke/came out in, got/developed a/an, ended up, had to, reaction,
  davon, bekam/bekommen, verursacht*, ausgelöst, musste, reaktion,
  provoqu*, causé, déclench*, a donné, ai dû/eu`);

/**
 * True when `report` names a condition that the product of a favourable review treats, as in "great
 * for burns". Fire, choking and a sentence with a "but" or a cause are never such a condition.
 */
export function isTreatedCondition(
  text: string,
  report: SafetyReport,
  language: Language = 'en',
): boolean {
  if (report.hazard === 'fire' || report.hazard === 'choking') {
    return false;
  }
  const quote = createQuote(text, report);
  const clause = parseTexts([quote.text], language)[0]?.clauses.find(({ tokens }) =>
    tokens.some(({ endIndex }) => endIndex > quote.startIndex),
  );
  if (!clause || clause.isContrast || clause.isQualified || mentionsCause(quote.text)) {
    return false;
  }
  const isConditionName =
    getWords(text.slice(report.startIndex, report.endIndex)).length <= MAX_CONDITION_WORD_COUNT;
  const isPurpose = clause.tokens.some(
    ({ folded, startIndex }) => startIndex < quote.startIndex && PURPOSE_WORDS.has(folded),
  );
  // Buyers of a remedy describe their symptoms over several sentences.
  return (
    isConditionName &&
    (isPurpose || mentionsRelief(report.hazard === 'allergy' ? text : quote.text))
  );
}
