import type { Language } from '../marketplaces';
import {
  collapseWhitespace,
  findSpans,
  getFunctionWordClass,
  getWords,
  splitSentences,
  type FunctionWordClass,
  type TextSpan,
} from '../text';
import { isColourPhrase, isColourWord } from './colours';
import { needsNoun } from './cuts';
import { findQuantities, isNamedSize } from './quantities';

const SEPARATORS = [
  /,(?!\d)|(?<!\d),/,
  /[，、;|｜¦•·●()（）[\]{}【】—]|[:：](?!\d)|[!?](?= )/,
  // A dash between years is a range, and "Farb- und Duftstoffe" is one phrase.
  /(?:(?<!\d)–|–(?!\d))(?! und )|-{2,}|(?!(?<=\d{4}) - \d{4}) -+ ?|(?<! )- (?!und |oder |& |u\. )/,
  // Slashes can set off the colour and size: "Tunic/Black/Medium".
  /\/(?=(?:[\w ]{3,20}\/)?(?:X{0,3}-?(?:Small|Large)|Medium)$)(?<!Small\/|Medium\/|Large\/)/,
  // A slash before a short part lists alternatives.
  / \/ (?=[^\s\d/]+ [^\s\d/]+ [^\s/])/,
];
const SEPARATOR = new RegExp(SEPARATORS.map(({ source }) => source).join('|'), 'g');
const SHORT_BRACKETS = /(?<=[\p{L}\d] )\([^\s(),]{1,20}(?: [^\s(),]{1,20})?\)/gu;
const TRADEMARK_SIGN = /\(TM\)|(?<=\w)\(R\)/g;
const COMPATIBILITY_WORD = /\b(?:fits|compatible|kompatibel|passend)\b/i;
const MAX_LIST_ITEM_WORD_COUNT = 2;
const MAX_LIST_ITEM_COUNT = 10;

function getLastWord(phrase: string): string {
  return phrase.slice(phrase.lastIndexOf(' ') + 1);
}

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
    const isSingleWord = !item.includes(' ') || findWordClassIndex(item, 'article', language) === 0;
    if (isSingleWord && singleWordCount === index) {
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
  // "Trockene, rissige Haut" is one phrase.
  const awaitsNoun = language === 'de' && needsNoun(getLastWord(phrase), language);
  if (!awaitsNoun && findWordClassIndex(phrase, 'preposition', language) < 0) {
    return phrase.endsWith('-') ? countListItems(nextItems, language) : 0;
  }
  const nounItemIndex = [phrase, ...nextItems].findIndex(
    (item) => !needsNoun(getLastWord(item), language),
  );
  const adjectiveCount = Math.max(nounItemIndex, 0);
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

/** Returns the brackets that stay with the words they explain. Those of a variation's details do not. */
function findRemarks(sentence: string): TextSpan[] {
  return findSpans(sentence, SHORT_BRACKETS).filter(({ text, endIndex }) => {
    const words = getWords(text);
    const isMidPhrase = /^ \p{L}{2}/u.test(sentence.slice(endIndex, endIndex + 3));
    return (
      isMidPhrase || !(/\d/.test(text) || words.some(isColourWord) || isNamedSize(words.join(' ')))
    );
  });
}

/** Returns the comma-separated items between each two stronger separators. */
function splitCommaGroups(sentence: string): string[][] {
  const remarks = findRemarks(sentence);
  const separators = findSpans(sentence, SEPARATOR).filter(
    ({ startIndex }) =>
      !remarks.some((remark) => startIndex >= remark.startIndex && startIndex < remark.endIndex),
  );
  const groups: string[][] = [];
  for (let index = 0; index <= separators.length; index += 1) {
    const item = sentence.slice(separators[index - 1]?.endIndex, separators[index]?.startIndex);
    if (separators[index - 1]?.text !== ',') {
      groups.push([]);
    }
    if (/[\p{L}\p{N}]/u.test(item)) {
      groups.at(-1)?.push(item.replace(/^ ?-(?!\d)|(?<=[^\s.]{3})\. ?$/g, '').trim());
    }
  }
  return groups;
}

export function joinPhrases(phrases: string[]): string {
  return phrases.filter(Boolean).join(', ');
}

/** A pipe typed as a capital I, which is no word in German or French. It can be a Roman numeral. */
const LETTER_PIPE = /(?<![KkCc]lasse|[Tt]ype?|Band|Teil|[Tt]ome) I /g;

/** Splits a title at its punctuation and brackets. An enumeration stays one phrase. */
export function splitPhrases(title: string, language: Language | undefined): string[] {
  const pipedTitle =
    language === 'de' || language === 'fr' ? title.replace(LETTER_PIPE, ' | ') : title;
  const commaGroups = splitSentences(
    collapseWhitespace(pipedTitle.replace(TRADEMARK_SIGN, ' ')),
  ).flatMap(({ text }) => splitCommaGroups(text));
  return commaGroups.flatMap((items, index) => joinEnumerations(items, index === 0, language));
}
