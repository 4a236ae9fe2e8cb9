import { findSpans, getWords, tokenize, type TextSpan } from '../../text';
import { getNounClass } from '../../titles';
import { findHtml, removeHtml } from '../edits/html';
import { isAcronym, toOrdinaryCase } from '../edits/letterCase';
import { replaceSpans } from '../edits/replaceSpans';
import { createSpanCheck, VISIBLE_FIELDS, type FieldScope, type RuleCheck } from './ruleCheck';

const EMOJI =
  /(?:[\u231A-\u23FF\u25A0-\u27BF\u2B00-\u2BFF\u{1F000}-\u{1FAFF}]\u200D?|\uFE0F|\u20E3)+/gu;
/** Mathematical and full-width letters, and Chinese brackets around a header. */
const STYLED_CHARACTERS =
  /[\u{1D400}-\u{1D7FF}\uFF01-\uFF5E]+(?: [\u{1D400}-\u{1D7FF}]+)*|[【〖『][^【〖『】〗』]{0,120}[】〗』](?: ?[:：–-]+)?/gu;
const MIN_CAPITALS_WORD_LENGTH = 4;

function toPlainCharacters({ text }: TextSpan, { field }: FieldScope): string {
  const header = /^[【〖『](.*)[】〗』]/su
    .exec(text)?.[1]
    ?.trim()
    .replace(/[:：]$/, '');
  if (header === undefined) {
    return text.normalize('NFKC').replace(/[,:;]$/, '$& ');
  }
  return field === 'description' || field === 'bullets' ? ` ${header}: ` : `, ${header}, `;
}

/** Removes a last number or capital that starts the next sentence: "HEADER: A bottle". */
function trimRun(tokens: TextSpan[], text: string): TextSpan[] {
  const [previous, last] = tokens.slice(-2);
  return last && /[:.–-] (?:\p{L}|[\d.,]+)$/u.test(text.slice(previous?.endIndex, last.endIndex))
    ? tokens.slice(0, -1)
    : tokens;
}

/** Returns each run of upper-case words that is more than an acronym, a brand or a product line. */
function findCapitals(text: string, { listing, field, language }: FieldScope): TextSpan[] {
  if (!/[A-ZÀ-Þ]{4}/.test(text)) {
    return [];
  }
  const brandWords = getWords((listing.brand ?? '').toUpperCase());
  const textHasLowerCase = text !== text.toUpperCase();
  const titleHasLowerCase = listing.title !== listing.title.toUpperCase();
  const runs: TextSpan[][] = [[]];
  for (const token of tokenize(text)) {
    if (
      token.text.replaceAll('ß', 'SS') === token.text.toUpperCase() &&
      !brandWords.includes(token.text)
    ) {
      runs.at(-1)?.push(token);
    } else if (runs.at(-1)?.length) {
      runs.push([]);
    }
  }
  return runs.flatMap((tokens) => {
    const run = trimRun(tokens, text);
    const startIndex = run[0]?.startIndex ?? 0;
    const endIndex = run.at(-1)?.endIndex ?? 0;
    const words = run.filter(
      (word) => word.text.length > 1 && !/\d/.test(word.text) && !isAcronym(word.text),
    );
    const longWords = words.filter((word) => word.text.length >= MIN_CAPITALS_WORD_LENGTH);
    const isHeader =
      field === 'bullets' &&
      startIndex < 5 &&
      /^ ?[:：】\]–-]/.test(text.slice(endIndex, endIndex + 2));
    // A title's product line is often two such words, which the other fields then repeat.
    const isName =
      longWords.length <= 2 &&
      !words.some((word) => getNounClass(word.text, language)) &&
      (field === 'highlights'
        ? textHasLowerCase
        : listing.title.includes(text.slice(startIndex, endIndex))) &&
      titleHasLowerCase;
    return longWords.length > 0 && (words.length > 1 || isHeader) && !isName
      ? { text: text.slice(startIndex, endIndex), startIndex, endIndex }
      : [];
  });
}

function fixCapitals(text: string, scope: FieldScope): string {
  return replaceSpans(text, findCapitals(text, scope), (run) =>
    toOrdinaryCase(run.text, {
      language: scope.language,
      isTitle: scope.field === 'title',
      startsSentence: !/[\p{L}\d],? ?$/u.test(
        text.slice(Math.max(run.startIndex - 3, 0), run.startIndex),
      ),
    }).replace(/(?<=[.!?:] )\p{Ll}/gu, (letter) => letter.toUpperCase()),
  );
}

export const CHARACTER_CHECKS: RuleCheck[] = [
  createSpanCheck({
    ruleId: 'html',
    fields: VISIBLE_FIELDS,
    findQuotes: ({ text }) => findHtml(text),
    fixText: ({ text }, _quotes, { field }) =>
      removeHtml(text, field === 'description' ? '<br>' : ' '),
  }),
  createSpanCheck({
    ruleId: 'emoji',
    fields: ['title', 'highlights', 'bullets'],
    findQuotes: ({ text }) => findSpans(text, EMOJI),
    fixText: ({ text }, quotes, { field }) =>
      replaceSpans(text, quotes, () => (field === 'bullets' ? ' ' : ', ')),
  }),
  createSpanCheck({
    ruleId: 'styledCharacters',
    fields: VISIBLE_FIELDS,
    findQuotes: ({ text }) => findSpans(text, STYLED_CHARACTERS),
    fixText: ({ text }, quotes, scope) =>
      fixCapitals(
        replaceSpans(text, quotes, (quote) => toPlainCharacters(quote, scope)),
        scope,
      ),
  }),
  createSpanCheck({
    ruleId: 'allCaps',
    fields: ['title', 'highlights', 'bullets'],
    findQuotes: ({ text }, scope) => findCapitals(text, scope),
    fixText: ({ text }, _quotes, scope) => fixCapitals(text, scope),
  }),
];
