import type { Language } from '../marketplaces';
import {
  ASPECT_NAMES,
  OTHER_CAUSE_ID,
  type AspectId,
  type HazardSummary,
  type ReturnCause,
} from '../review-results';
import { collapseWhitespace } from '../text';
import { groupItems } from './groupItems';
import { parseTexts, type AspectPhrase, type ParsedText } from './parseClauses';
import { createQuote, MAX_QUOTE_COUNT } from './quotes';
import { findSafetyMentions, summarizeHazards } from './safetyMentions';

const MAX_CAUSE_COUNT = 10;
/** Matches NOT_AS_DESCRIBED, but not the blank [ORDER_ID] that masking leaves. */
const REASON_CODE_PATTERN = /(?<![[\w])[A-Z]{2,20}(?:_[A-Z]{1,20})+/g;
const HEADER_PATTERN =
  /^(?:(?:return )?reasons?|(?:rückgabe|rücksende|retouren)?gr[uü]nde?|motifs?(?: d[eu] retour)?)(?::?$|[\t;])|^return.date\b/i;
/** "3x too small" or "too small x3", but not the dimensions in "30 x 40 is too small". */
const COUNT_PATTERN =
  /^(\d{1,4})(?:[x×] | ?[x×] ?(?=\p{L}))|(?<=\p{L}) [x×] ?(\d{1,4})$|(?<=^[^\t;]{1,200})[\t;] ?(\d{1,4})$/u;

/** A pasted reason that fits no aspect is unclassified until the model groups it with others. */
export interface CauseCandidate extends Omit<ReturnCause, 'id'> {
  isUnclassified?: boolean;
}

function findMainPhrase({ clauses }: ParsedText): AspectPhrase | undefined {
  const phrases = clauses.flatMap(({ aspectPhrases }) => aspectPhrases);
  return phrases.find(({ sentiment }) => sentiment < 0) ?? phrases[0];
}

/** Returns the aspect that the English name of one of Amazon's topics stands for. */
export function findAspect(topicName: string): AspectId | undefined {
  return parseTexts([topicName], 'en').map(findMainPhrase)[0]?.aspectId;
}

function parseReasonLine(line: string): { text: string; returnCount: number } {
  const reason = line.trim().replace(/^(?:[-•*]|\d{1,4}[.)]) /, '');
  const count = COUNT_PATTERN.exec(reason)?.slice(1).find(Boolean);
  return {
    text: collapseWhitespace(reason.replace(COUNT_PATTERN, '')).replace(
      REASON_CODE_PATTERN,
      (code) => code.toLowerCase().replaceAll('_', ' '),
    ),
    returnCount: Number(count ?? 1),
  };
}

/** Reads one return reason a line: a buyer's comment, or one of Amazon's codes such as NOT_AS_DESCRIBED. */
export function parseReturnReasons(
  reasonsText: string,
  language: Language,
): { causes: CauseCandidate[]; safetyReports: HazardSummary[] } {
  const reasons = reasonsText
    .split(/[\r\n]/)
    .filter((line) => /\p{L}/u.test(line) && !HEADER_PATTERN.test(line.trim()))
    .map(parseReasonLine)
    .filter(({ returnCount }) => returnCount > 0);
  const parsedTexts = parseTexts(
    reasons.map(({ text }) => text),
    language,
  );
  const languages = parsedTexts.map(({ lexicon }) => lexicon.language);
  return {
    causes: parsedTexts.map((parsedText, index) => {
      const phrase = findMainPhrase(parsedText);
      const quote = createQuote(parsedText.text, phrase ?? { startIndex: 0, endIndex: 0 });
      return {
        label: phrase ? ASPECT_NAMES[phrase.aspectId][language] : quote.text,
        aspectId: phrase?.aspectId,
        returnCount: reasons[index]?.returnCount,
        quotes: [quote],
        isUnclassified: !phrase,
      };
    }),
    safetyReports: summarizeHazards(reasons, findSafetyMentions(reasons, { languages })),
  };
}

export function countReturns(causes: CauseCandidate[]): number | undefined {
  return causes.reduce((sum, { returnCount = 0 }) => sum + returnCount, 0) || undefined;
}

/** Each return has one cause, so those add up. Topics can overlap, so the largest figure stands. */
export function mergeCauses(causes: CauseCandidate[]): CauseCandidate {
  const mainCause = causes.find(({ isUnclassified }) => !isUnclassified) ?? causes[0];
  const quotesByText = new Map(
    causes.flatMap(({ quotes }) => quotes.map((quote) => [quote.text, quote] as const)),
  );
  return {
    label: mainCause?.label ?? '',
    aspectId: mainCause?.aspectId,
    name: causes.find(({ name }) => name)?.name,
    returnCount: countReturns(causes),
    reviewCount: Math.max(...causes.map(({ reviewCount = 0 }) => reviewCount)) || undefined,
    categoryPercent:
      Math.max(...causes.map(({ categoryPercent = 0 }) => categoryPercent)) || undefined,
    quotes: [...quotesByText.values()].slice(0, MAX_QUOTE_COUNT),
    isUnclassified: mainCause?.isUnclassified && countReturns(causes) === 1,
  };
}

/** The seller's own returns weigh most, then their reviews, then the category's returns. */
function compareCauses(first: CauseCandidate, second: CauseCandidate): number {
  return (
    (second.returnCount ?? 0) - (first.returnCount ?? 0) ||
    (second.reviewCount ?? 0) - (first.reviewCount ?? 0) ||
    (second.categoryPercent ?? 0) - (first.categoryPercent ?? 0)
  );
}

/** Merges the candidates of all sources that share an aspect or a label. Unclassified ones come last. */
export function combineCauses(candidates: CauseCandidate[]): CauseCandidate[] {
  return [
    ...groupItems(candidates, ({ aspectId, label }) => aspectId ?? label.toLowerCase()).values(),
  ]
    .map(mergeCauses)
    .sort(
      (first, second) =>
        Number(first.isUnclassified === true) - Number(second.isUnclassified === true) ||
        compareCauses(first, second),
    );
}

/** Returns the main causes, followed by one that holds every remaining pasted reason. */
export function rankCauses(candidates: CauseCandidate[]): ReturnCause[] {
  const mainCauses = candidates
    .filter(({ isUnclassified }) => !isUnclassified)
    .sort(compareCauses)
    .slice(0, MAX_CAUSE_COUNT);
  const { returnCount, quotes } = mergeCauses(
    candidates.filter((cause) => cause.returnCount && !mainCauses.includes(cause)),
  );
  const causes = mainCauses.map(({ isUnclassified, ...cause }, index): ReturnCause => ({
    ...cause,
    id: `cause-${index + 1}`,
  }));
  return returnCount ? [...causes, { id: OTHER_CAUSE_ID, label: '', returnCount, quotes }] : causes;
}
