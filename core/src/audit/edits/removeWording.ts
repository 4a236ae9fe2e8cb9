import type { Claim } from '../../claims';
import type { Language } from '../../marketplaces';
import {
  createWordSet,
  foldText,
  getFunctionWordClass,
  getWords,
  isStopWord,
  splitSentences,
  type TextRange,
} from '../../text';
import type { FieldScope, FieldText } from '../checks/ruleCheck';
import type { Quote } from '../schemas';
import { capitalize } from './letterCase';
import { removeSpans, replaceSpans } from './replaceSpans';
import { isServiceWord } from './serviceWords';

const CLAUSE_BREAK = /[,;:|()[\]【】!?]|\.(?!\d)| [-–—]+ |<br ?\/?>/;
const CONJUNCTION = '(?:and|und|et|&)';
const INTENSIFIERS =
  '100 ?%|very|fully|completely|totally|truly|more|sehr|besonders|vollständig|komplett|absolut|très|plus|entièrement|totalement';
const TRAILING_INTENSIFIER = new RegExp(`(?<=^| )(?:${INTENSIFIERS}) $`, 'i');
const TRAILING_CONJUNCTION = new RegExp(` ?(?<=^| )${CONJUNCTION} $`, 'i');
const LEADING_CONJUNCTION = new RegExp(`^(?: ${CONJUNCTION}|,) `, 'i');
const COPULAS = createWordSet('is are be ist sind est sont');
const ACCOMPANIMENT = /^ ?(?:with|plus|mit|inklusive|avec)(?: an?| our| unserer| notre)? $/i;
const RELATIVE_CLAUSE = /^, (?:which|that|der|die|das|qui|que|dont) /i;
const MAX_CLAUSE_LENGTH = 200;

/** Medical and biocide wording may be authorised, so no fix deletes it. */
export function isProtectedClaim({ claimType }: Pick<Claim, 'claimType'>): boolean {
  return claimType === 'medical' || claimType === 'biocide';
}

/** Tells whether `wording` describes the noun beside it, so that the sentence stands without it. */
function isAttribute(
  wording: string,
  before: string,
  after: string,
  language: Language | undefined,
): boolean {
  const previousWord = getWords(before).at(-1) ?? '';
  const nextWord = /^ ([\p{L}\d]+)/u.exec(after)?.[1] ?? '';
  if (language === 'fr') {
    return (
      /^(?:[eé]co|bio|respectueu)\S*(?<!ment|ité|tion)(?: |$)/i.test(wording) &&
      previousWord !== '' &&
      !isStopWord(previousWord, language) &&
      !/^(?:manière|façon)$/i.test(previousWord)
    );
  }
  const isAdjective =
    language === 'de'
      ? /(?:ig|lich|isch|bar|end|al|[fns]t)e[mnrs]?$/i.test(wording)
      : /(?:friendly|able|ical|conscious|neutral|selling|rated|winning|sourced)$/i.test(wording);
  return (
    isAdjective &&
    nextWord !== '' &&
    !isStopWord(nextWord, language) &&
    !getFunctionWordClass(nextWord, language) &&
    !/^(?:way|choice|option|alternative|weise|wahl)$/i.test(nextWord)
  );
}

/** Returns the range of `sentence` to delete so that it reads well without `quote`. */
function findRemovableRange(
  sentence: string,
  quote: TextRange,
  language: Language | undefined,
): TextRange | undefined {
  const textBefore = sentence.slice(
    Math.max(quote.startIndex - MAX_CLAUSE_LENGTH, 0),
    quote.startIndex,
  );
  const startIndex = quote.startIndex - (TRAILING_INTENSIFIER.exec(textBefore)?.[0].length ?? 0);
  const { endIndex } = quote;
  const before = textBefore.replace(TRAILING_INTENSIFIER, '').split(CLAUSE_BREAK).at(-1) ?? '';
  const textAfter = sentence.slice(endIndex, endIndex + MAX_CLAUSE_LENGTH);
  const [after = ''] = textAfter.split(CLAUSE_BREAK);
  const startsClause = getWords(before).length === 0;
  const endsClause = getWords(after).length === 0;

  if (RELATIVE_CLAUSE.test(textAfter)) {
    return undefined;
  }
  if (startsClause && endsClause) {
    return {
      startIndex,
      endIndex:
        endIndex + (startIndex === 0 ? (/^[\s,;:.!–—-]*/.exec(textAfter)?.[0].length ?? 0) : 0),
    };
  }
  if (endsClause && ACCOMPANIMENT.test(before)) {
    return { startIndex: startIndex - before.length, endIndex };
  }
  const previousConjunction = TRAILING_CONJUNCTION.exec(before)?.[0];
  if (previousConjunction && endsClause) {
    return { startIndex: startIndex - previousConjunction.length, endIndex };
  }
  const nextConjunction = LEADING_CONJUNCTION.exec(textAfter)?.[0];
  if (nextConjunction && (startsClause || COPULAS.has(foldText(getWords(before).at(-1) ?? '')))) {
    return { startIndex, endIndex: endIndex + nextConjunction.length };
  }
  const attributeEnd = language === 'fr' ? '' : (nextConjunction?.trimEnd() ?? '');
  if (
    isAttribute(
      sentence.slice(quote.startIndex, endIndex),
      before,
      textAfter.slice(attributeEnd.length),
      language,
    )
  ) {
    return language === 'fr'
      ? {
          startIndex: startIndex - 1,
          endIndex: endIndex + (/^ et(?= )/i.exec(textAfter)?.[0].length ?? 0),
        }
      : {
          startIndex: startIndex - (previousConjunction?.trimStart().length ?? 0),
          endIndex: endIndex + attributeEnd.length + 1,
        };
  }
  return undefined;
}

/** Deletes `ranges` and emptied lines, and repairs the next word's capital or English article. */
function deleteRanges(text: string, ranges: TextRange[], language: Language | undefined): string {
  const edits = ranges.map(({ startIndex, endIndex }) => {
    const before = text.slice(Math.max(startIndex - 4, 0), startIndex);
    const lineBreaks = /^$|\n$/.test(before)
      ? /^[\r\n]+/.exec(text.slice(endIndex))?.[0]
      : undefined;
    if (lineBreaks) {
      return { startIndex, endIndex: endIndex + lineBreaks.length, replacement: '' };
    }
    const nextCharacter = text.charAt(endIndex);
    const article = language === 'en' ? /(?<=^| )an? $/i.exec(before)?.[0] : undefined;
    if (article) {
      return {
        startIndex: startIndex - article.length,
        endIndex,
        replacement: `${article.charAt(0)}${/[aeio]/i.test(nextCharacter) ? 'n' : ''} `,
      };
    }
    const needsCapital =
      /(?:^|\n)[^\p{L}\d]*$|[.!?:] $/u.test(before) &&
      /\P{Ll}/u.test(text.charAt(startIndex)) &&
      /\p{Ll}/u.test(nextCharacter);
    return needsCapital && !ranges.some((range) => range.startIndex === endIndex)
      ? { startIndex, endIndex: endIndex + 1, replacement: capitalize(nextCharacter) }
      : { startIndex, endIndex, replacement: '' };
  });
  return replaceSpans(
    text,
    edits.sort((first, second) => first.startIndex - second.startIndex),
    (edit) => edit.replacement,
  );
}

/** Tells whether `sentence` is only sales talk, so that no fact about the product goes with it. */
function isSalesTalk(
  sentence: string,
  quotes: TextRange[],
  language: Language | undefined,
): boolean {
  return getWords(removeSpans(sentence, quotes)).every(
    (word) => isStopWord(word, language) || isServiceWord(word, language) || /^\d+$/.test(word),
  );
}

function findRemovableRanges(
  sentence: string,
  quotes: TextRange[],
  { field, language }: Pick<FieldScope, 'field' | 'language'>,
): TextRange[] {
  if (field === 'title' || field === 'highlights') {
    return quotes.map((quote) => findRemovableRange(sentence, quote, language) ?? quote);
  }
  if (quotes.length > 0 && isSalesTalk(sentence, quotes, language)) {
    return [{ startIndex: 0, endIndex: sentence.length }];
  }
  return quotes.flatMap((quote) => findRemovableRange(sentence, quote, language) ?? []);
}

function shiftRange({ startIndex, endIndex }: TextRange, offset: number): TextRange {
  return { startIndex: startIndex + offset, endIndex: endIndex + offset };
}

/** Removes each quote that its sentence can do without, and leaves the others to the seller. */
export function removeWording(
  { text, claims }: Pick<FieldText, 'text' | 'claims'>,
  quotes: Quote[],
  scope: Pick<FieldScope, 'field' | 'language'>,
): string {
  const protectedClaims = claims.filter(isProtectedClaim);
  const ranges = splitSentences(text).flatMap((sentence) => {
    const sentenceQuotes = quotes
      .filter(
        ({ startIndex }) => startIndex >= sentence.startIndex && startIndex < sentence.endIndex,
      )
      .map((quote) => shiftRange(quote, -sentence.startIndex));
    return findRemovableRanges(sentence.text, sentenceQuotes, scope).map((range) =>
      shiftRange(range, sentence.startIndex),
    );
  });
  return deleteRanges(
    text,
    ranges.filter(
      (range) =>
        !protectedClaims.some(
          ({ startIndex, endIndex }) => startIndex < range.endIndex && endIndex > range.startIndex,
        ),
    ),
    scope.language,
  );
}
