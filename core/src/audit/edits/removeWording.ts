import type { Language } from '../../marketplaces';
import {
  createWordSet,
  foldText,
  getFunctionWordClass,
  getWords,
  isStopWord,
  splitSentences,
  type TextRange,
  type TextSpan,
} from '../../text';
import { findQuantities } from '../../titles';
import type { FieldScope, FieldText } from '../checks/ruleCheck';
import { capitalize } from './letterCase';
import { replaceSpans } from './replaceSpans';

const CLAUSE_BREAK = /[,;:|()[\]【】!?]|\.(?!\d)| [-–—]+ |<br ?\/?>/;
const CONJUNCTION = '(?:and|und|et|&)';
const INTENSIFIERS =
  '100 ?%|very|fully|completely|totally|truly|more|sehr|besonders|vollständig|komplett|absolut|très|plus|entièrement|totalement';
const TRAILING_INTENSIFIER = new RegExp(`(?<=^| )(?:${INTENSIFIERS}) $`, 'i');
const TRAILING_CONJUNCTION = new RegExp(` ?(?<=^| )${CONJUNCTION} $`, 'i');
const LEADING_CONJUNCTION = new RegExp(`^(?: ${CONJUNCTION}|,) `, 'i');
const COPULAS = createWordSet('is are be ist sind est sont');
/** A longer sentence says more than the banned wording, so the seller has to rewrite it. */
const MAX_REMOVED_SENTENCE_LENGTH = 200;

/** Medical and biocide wording may be authorised, so no fix deletes it. */
export function isProtectedClaim({ claimType }: { claimType: string }): boolean {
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
  const nextWord = /^ (\p{L}+)/u.exec(after)?.[1] ?? '';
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
    Math.max(quote.startIndex - MAX_REMOVED_SENTENCE_LENGTH, 0),
    quote.startIndex,
  );
  const startIndex = quote.startIndex - (TRAILING_INTENSIFIER.exec(textBefore)?.[0].length ?? 0);
  const { endIndex } = quote;
  const before = textBefore.replace(TRAILING_INTENSIFIER, '').split(CLAUSE_BREAK).at(-1) ?? '';
  const textAfter = sentence.slice(endIndex, endIndex + MAX_REMOVED_SENTENCE_LENGTH);
  const [after = ''] = textAfter.split(CLAUSE_BREAK);
  const startsClause = getWords(before).length === 0;
  const endsClause = getWords(after).length === 0;

  if (startsClause && endsClause) {
    return {
      startIndex,
      endIndex:
        endIndex + (startIndex === 0 ? (/^[\s,;:.!–—-]*/.exec(textAfter)?.[0].length ?? 0) : 0),
    };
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

/** Deletes `ranges`, and repairs the capital letter or the English article before the next word. */
function deleteRanges(text: string, ranges: TextRange[], language: Language | undefined): string {
  const edits = ranges.map(({ startIndex, endIndex }) => {
    const before = text.slice(Math.max(startIndex - 4, 0), startIndex);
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
      /^$|[.!?:] $/.test(before) &&
      /\p{Lu}/u.test(text.charAt(startIndex)) &&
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

function removeQuotes(
  { text, claims }: FieldText,
  quotes: TextRange[],
  { field, language }: FieldScope,
  canRemoveSentence: (sentence: TextSpan) => boolean,
): string {
  const sentences = splitSentences(text);
  const protectedClaims = claims.filter(isProtectedClaim);
  const ranges = quotes.flatMap((quote) => {
    const sentence = sentences.find(({ endIndex }) => endIndex > quote.startIndex);
    if (!sentence) {
      return [];
    }
    const offset = sentence.startIndex;
    const range = findRemovableRange(
      sentence.text,
      { startIndex: quote.startIndex - offset, endIndex: quote.endIndex - offset },
      language,
    );
    if (range) {
      return { startIndex: range.startIndex + offset, endIndex: range.endIndex + offset };
    }
    if (field === 'title' || field === 'highlights') {
      return quote;
    }
    return canRemoveSentence(sentence) ? sentence : [];
  });
  return deleteRanges(
    text,
    ranges.filter(
      (range) =>
        !protectedClaims.some(
          ({ startIndex, endIndex }) => startIndex < range.endIndex && endIndex > range.startIndex,
        ),
    ),
    language,
  );
}

/** Removes each quote that its sentence can do without, and leaves the others to the seller. */
export function removeWording(
  fieldText: FieldText,
  quotes: TextRange[],
  scope: FieldScope,
): string {
  return removeQuotes(fieldText, quotes, scope, () => false);
}

/** Like `removeWording`, but also removes a whole sentence that states no measurement of the product. */
export function removeStatement(
  fieldText: FieldText,
  quotes: TextRange[],
  scope: FieldScope,
): string {
  return removeQuotes(
    fieldText,
    quotes,
    scope,
    ({ text }) =>
      text.length <= MAX_REMOVED_SENTENCE_LENGTH &&
      !text.includes('<') &&
      findQuantities(text).length === 0,
  );
}
