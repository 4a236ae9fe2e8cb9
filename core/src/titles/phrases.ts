import type { Language } from '../marketplaces';
import { collapseWhitespace, getFunctionWordClass, type FunctionWordClass } from '../text';
import { isColourPhrase } from './colours';
import { needsNoun } from './cuts';
import { findQuantities, isNamedSize } from './quantities';

const SEPARATORS = [
  /,(?!\d)|(?<!\d),/,
  /[，、;|｜¦•·●()（）[\]{}【】—]|[:：](?!\d)|[!?](?= )/,
  // A dash between years is a range, and "Farb- und Duftstoffe" is one phrase.
  /(?<!\d)–|–(?!\d)|-{2,}|(?!(?<=\d{4}) - \d{4}) -+ ?|(?<! )- (?!und |oder |& |u\. )/,
  // Many German sellers type a pipe as a capital I. A slash before a short part lists alternatives.
  / I | \/ (?=[^\s\d/]+ [^\s\d/]+ [^\s/])/,
  /(?<=[^\s.]{5}|")\. /,
];
const SEPARATOR = new RegExp(`(${SEPARATORS.map(({ source }) => source).join('|')})`);
const COMPATIBILITY_WORD = /\b(?:fits|compatible|kompatibel|passend)\b/i;
const MAX_LIST_ITEM_WORD_COUNT = 2;
const MAX_LIST_ITEM_COUNT = 10;

function findWordClassIndex(
  phrase: string,
  wordClass: FunctionWordClass,
  language: Language | undefined,
): number {
  return phrase.split(' ').findIndex((word) => getFunctionWordClass(word, language) === wordClass);
}

/** Returns how many of `items` continue an enumeration: "for Face", then "Body" and "Hair & Nails". */
function countListItems(items: string[], language: Language | undefined): number {
  let singleWordCount = 0;
  for (const [index, item] of items.entries()) {
    const isVariant =
      isColourPhrase(item) ||
      findQuantities(item).length > 0 ||
      (isNamedSize(item) && index >= items.length - 2);
    if (isVariant || findWordClassIndex(item, 'preposition', language) === 0) {
      break;
    }
    const conjunctionIndex = findWordClassIndex(item, 'conjunction', language);
    if (conjunctionIndex >= 0 && conjunctionIndex <= MAX_LIST_ITEM_WORD_COUNT) {
      return index + 1;
    }
    if (item.split(' ').length > MAX_LIST_ITEM_WORD_COUNT) {
      break;
    }
    if (!item.includes(' ') && singleWordCount === index) {
      singleWordCount += 1;
    }
  }
  return singleWordCount > 1 ? singleWordCount : 0;
}

/** Returns how many of the comma-separated `nextItems` are part of `phrase`. */
function countContinuations(
  phrase: string,
  nextItems: string[],
  language: Language | undefined,
): number {
  if (COMPATIBILITY_WORD.test(phrase)) {
    const otherIndex = nextItems.findIndex(
      (item) =>
        isColourPhrase(item) ||
        findQuantities(item).length > 0 ||
        (item.split(' ').length > MAX_LIST_ITEM_WORD_COUNT && !/\d/.test(item)),
    );
    return otherIndex < 0 ? nextItems.length : otherIndex;
  }
  if (findWordClassIndex(phrase, 'preposition', language) < 0) {
    return phrase.endsWith('-') ? countListItems(nextItems, language) : 0;
  }
  const adjectiveCount =
    nextItems.length > 0 && needsNoun(phrase.slice(phrase.lastIndexOf(' ') + 1), language) ? 1 : 0;
  return adjectiveCount + countListItems(nextItems.slice(adjectiveCount), language);
}

function joinEnumerations(
  items: string[],
  isFirstGroup: boolean,
  language: Language | undefined,
): string[] {
  // Between two dashes, "Cleans, Nourishes, Protects" is one thought.
  const isWordList =
    !isFirstGroup &&
    items.length > 2 &&
    !items[0]?.includes(' ') &&
    countListItems(items, language) === items.length;
  if (isWordList) {
    return [items.join(', ')];
  }
  const phrases: string[] = [];
  for (let index = 0; index < items.length;) {
    const itemCount =
      1 +
      countContinuations(
        items[index] ?? '',
        items.slice(index + 1, index + MAX_LIST_ITEM_COUNT),
        language,
      );
    phrases.push(items.slice(index, index + itemCount).join(', '));
    index += itemCount;
  }
  return phrases;
}

/** Splits a title at its punctuation and brackets. An enumeration stays one phrase. */
export function splitPhrases(title: string, language: Language | undefined): string[] {
  const commaGroups: string[][] = [[]];
  for (const [index, part] of collapseWhitespace(title).split(SEPARATOR).entries()) {
    const isSeparator = index % 2 === 1;
    if (isSeparator && part !== ',') {
      commaGroups.push([]);
    } else if (!isSeparator && /[\p{L}\p{N}]/u.test(part)) {
      commaGroups.at(-1)?.push(
        part
          .trim()
          .replace(/^-(?!\d)|(?<=\p{L}{4})\.$/gu, '')
          .trim(),
      );
    }
  }
  return commaGroups.flatMap((items, index) => joinEnumerations(items, index === 0, language));
}
