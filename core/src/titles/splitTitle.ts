import type { Language } from '../marketplaces';
import { countCharacters, getContentStems, getFunctionWordClass } from '../text';
import { listCuts } from './cuts';
import { fillHighlights, type HighlightOptions } from './fillHighlights';
import { joinPhrases, splitPhrases } from './phrases';
import type { TitleContext } from './productType';
import { findQuantities } from './quantities';
import { findRepeatedWords } from './repeatedWords';
import { listTitleHeads, type TitleHead } from './titleHeads';
import { findVariantDetails, removeDetail } from './variants';

export interface TitleSplitOptions extends TitleContext, HighlightOptions {
  maxTitleLength: number;
}

export interface TitleSplit {
  title: string;
  highlights: string;
  omittedPhrases: string[];
}

interface HeadChoice {
  head: TitleHead;
  /** The colour, size and count that follow the head. */
  details: string[];
}

/** These end a complete phrase: "zieht schnell ein", "slip on", "1 l". */
const PARTICLE_OR_UNIT = /^(?:ein|vor|an|ab|auf|on|in|l|d)$/;
/** The colour is dropped from the title before the head has to shrink below this length. */
const MIN_HEAD_LENGTH_WITH_COLOUR = 45;

function getMissingDetails(text: string, details: string[]): string[] {
  return details.filter(
    (detail) =>
      !` ${text} `.replaceAll(', ', ' ').includes(` ${detail} `) &&
      !findQuantities(text).some((quantity) => quantity.text === detail),
  );
}

function composeTitle(text: string, details: string[]): string {
  return joinPhrases([text, ...getMissingDetails(text, details)]);
}

/** Returns the best head that fits with as many of the size, count and colour as possible. */
function chooseHead(phrases: string[], options: TitleSplitOptions): HeadChoice | undefined {
  const { maxTitleLength, language } = options;
  const heads = listTitleHeads(phrases, maxTitleLength, options);
  const { sizes, colour } = findVariantDetails(phrases);
  const hasRoomForColour =
    colour &&
    MIN_HEAD_LENGTH_WITH_COLOUR + joinPhrases([colour, ...sizes]).length <= maxTitleLength;
  const detailSets = [
    ...(hasRoomForColour ? [[colour, ...sizes]] : []),
    sizes,
    sizes.slice(0, 2),
    sizes.slice(0, 1),
    [],
  ];
  for (const details of detailSets) {
    const fittingHeads = heads.filter(
      ({ text }) => countCharacters(composeTitle(text, details)) <= maxTitleLength,
    );
    const head =
      fittingHeads.find(({ text }) => findRepeatedWords(text, language).length === 0) ??
      fittingHeads[0];
    if (head) {
      return { head, details };
    }
  }
  return undefined;
}

/** "Almond Oil" and "for Face and Body" read as one phrase; other phrases get a comma. */
function appendPhrase(text: string, phrase: string, language: Language | undefined): string {
  const isPreposition = (word: string): boolean =>
    getFunctionWordClass(word, language) === 'preposition';
  const [firstWord = ''] = phrase.split(' ');
  const continuesText =
    isPreposition(firstWord) &&
    !text.includes(',') &&
    !text.split(' ').some(isPreposition) &&
    findQuantities(text).length === 0;
  return continuesText
    ? `${text} ${firstWord.toLowerCase()}${phrase.slice(firstWord.length)}`
    : joinPhrases([text, phrase]);
}

function countRepeatedStems(text: string, phrase: string, language: Language | undefined): number {
  const stems = new Set(getContentStems(text, language));
  return getContentStems(phrase, language).filter((stem) => stems.has(stem)).length;
}

/**
 * Adds the phrases that fit after the head, each repeating at most `maxRepeatCount` of its words,
 * and returns the others.
 */
function fillTitle(
  { head, details }: HeadChoice,
  maxRepeatCount: number,
  { language, maxTitleLength }: TitleSplitOptions,
): { title: string; otherPhrases: string[] } {
  let text = head.text;
  let otherPhrases: string[] = [];
  for (const phrase of head.remainingPhrases.filter(
    (candidate) => candidate !== '' && !details.includes(candidate),
  )) {
    const extendedText = appendPhrase(text, phrase, language);
    // A single word or the next item of a list leans on the phrase before it.
    const skippedPhrase = otherPhrases.at(-1);
    const isOutOfContext =
      skippedPhrase !== undefined &&
      (!phrase.includes(' ') ||
        countRepeatedStems(skippedPhrase, phrase, language) > maxRepeatCount);
    const belongsInTitle =
      !isOutOfContext &&
      countCharacters(composeTitle(extendedText, details)) <= maxTitleLength &&
      countRepeatedStems(text, phrase, language) <= maxRepeatCount &&
      findRepeatedWords(extendedText, language).length === 0;
    if (belongsInTitle) {
      text = extendedText;
    } else {
      otherPhrases.push(phrase);
    }
  }
  for (const detail of getMissingDetails(text, details)) {
    otherPhrases = otherPhrases.flatMap((phrase) => removeDetail(phrase, detail, language));
  }
  return { title: composeTitle(text, details), otherPhrases };
}

function isBare(title: string, { maxTitleLength }: TitleSplitOptions): boolean {
  return countCharacters(title) < maxTitleLength / 2;
}

/** Fills the title with the start of the phrase after the head, where a clean cut allows it. */
function splitNextPhrase(
  { head, details }: HeadChoice,
  options: TitleSplitOptions,
): TitleSplit | undefined {
  const [nextPhrase = '', ...laterPhrases] = head.remainingPhrases;
  for (const cut of listCuts(nextPhrase, options.language, 2)) {
    const { title, otherPhrases } = fillTitle(
      { head: { ...head, remainingPhrases: [cut.head] }, details },
      1,
      options,
    );
    if (cut.quality === 'clean' && otherPhrases.length === 0 && !isBare(title, options)) {
      const phrases = details.reduce(
        (parts, detail) => parts.flatMap((part) => removeDetail(part, detail, options.language)),
        [cut.tail, ...laterPhrases],
      );
      return { title, ...fillHighlights(title, phrases, options) };
    }
  }
  return undefined;
}

/** Removes a leading conjunction, and the words left hanging where a title was cut off. */
function trimPhrase(phrase: string, language: Language | undefined): string {
  const words = phrase.split(' ');
  while (
    words.length > 1 &&
    /^\P{Lu}/u.test(words.at(-1) ?? '') &&
    getFunctionWordClass(words.at(-1) ?? '', language) &&
    !PARTICLE_OR_UNIT.test(words.at(-1) ?? '')
  ) {
    words.pop();
  }
  return words
    .slice(
      words.length > 1 && getFunctionWordClass(words[0] ?? '', language) === 'conjunction' ? 1 : 0,
    )
    .join(' ');
}

/**
 * Splits `title` at phrase boundaries into a shorter title, which keeps the brand, product type,
 * size and count, and Item Highlights. Returns undefined when no part of it makes a title.
 */
export function splitTitle(title: string, options: TitleSplitOptions): TitleSplit | undefined {
  const phrases = splitPhrases(title, options.language).map((phrase) =>
    trimPhrase(phrase, options.language),
  );
  const choice = phrases.length > 0 ? chooseHead(phrases, options) : undefined;
  if (!choice) {
    return undefined;
  }
  const distributePhrases = (maxRepeatCount: number): TitleSplit => {
    const filled = fillTitle(choice, maxRepeatCount, options);
    return { title: filled.title, ...fillHighlights(filled.title, filled.otherPhrases, options) };
  };
  // A word is repeated in the title only where that saves a phrase or fills a bare title.
  const split = distributePhrases(0);
  const fullerSplit = distributePhrases(1);
  if (isBare(fullerSplit.title, options)) {
    return splitNextPhrase(choice, options) ?? fullerSplit;
  }
  return isBare(split.title, options) ||
    fullerSplit.omittedPhrases.length < split.omittedPhrases.length
    ? fullerSplit
    : split;
}
