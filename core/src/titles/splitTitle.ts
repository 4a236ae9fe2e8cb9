import type { Language } from '../marketplaces';
import { countCharacters, getContentStems, getFunctionWordClass } from '../text';
import { listCuts } from './cuts';
import { splitPhrases } from './phrases';
import type { TitleContext } from './productType';
import { findQuantities } from './quantities';
import { findRepeatedWords } from './repeatedWords';
import { listTitleHeads, type TitleHead } from './titleHeads';
import { findVariantDetails, removeDetail } from './variants';

export interface TitleSplitOptions extends TitleContext {
  maxTitleLength: number;
  maxHighlightsLength: number;
  /** Existing Item Highlights, which are kept as they are. */
  highlights: string;
  /** Marks the phrases that are the first to get a place in Item Highlights. */
  isEssential: (phrase: string) => boolean;
}

export interface TitleSplit {
  title: string;
  highlights: string;
  omittedPhrases: string[];
}

const PHRASE_SEPARATOR = ', ';
/** These end a complete phrase: "zieht schnell ein", "slip on", "1 l". */
const PARTICLE_OR_UNIT = /^(?:ein|vor|an|ab|auf|on|in|l|d)$/;
/** The colour is dropped from the title before the head has to shrink below this length. */
const MIN_HEAD_LENGTH_WITH_COLOUR = 45;

function joinPhrases(phrases: string[]): string {
  return phrases.filter(Boolean).join(PHRASE_SEPARATOR);
}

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
function chooseHead(
  phrases: string[],
  options: TitleSplitOptions,
): { head: TitleHead; details: string[] } | undefined {
  const { maxTitleLength, language } = options;
  const heads = listTitleHeads(phrases, options).filter(
    ({ text }) => countCharacters(text) <= maxTitleLength,
  );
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

/** Adds the phrases that fit after the head without repeating a word, and returns the others. */
function fillTitle(
  head: TitleHead,
  details: string[],
  { language, maxTitleLength }: TitleSplitOptions,
): { title: string; otherPhrases: string[] } {
  let text = head.text;
  let otherPhrases: string[] = [];
  for (const phrase of head.remainingPhrases.filter((candidate) => !details.includes(candidate))) {
    const titleStems = getContentStems(text, language);
    const extendedText = appendPhrase(text, phrase, language);
    // A single word leans on the phrase before it, so it cannot be picked out on its own.
    const isOutOfContext = otherPhrases.length > 0 && !phrase.includes(' ');
    const belongsInTitle =
      !isOutOfContext &&
      countCharacters(composeTitle(extendedText, details)) <= maxTitleLength &&
      !getContentStems(phrase, language).some((stem) => titleStems.includes(stem));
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

function fillHighlights(
  title: string,
  phrases: string[],
  options: TitleSplitOptions,
): Omit<TitleSplit, 'title'> {
  const { language, highlights, maxHighlightsLength, isEssential } = options;
  const usedStems = new Set(getContentStems(`${title} ${highlights}`, language));
  const addsWords = (phrase: string): boolean =>
    getContentStems(phrase, language).some((stem) => !usedStems.has(stem));
  const entries = phrases.map((phrase) => ({
    kept: '',
    omitted: phrase,
    isEssential: isEssential(phrase),
  }));
  let freeLength =
    maxHighlightsLength - (highlights ? countCharacters(highlights) + PHRASE_SEPARATOR.length : 0);

  for (const entry of [...entries].sort(
    (first, second) => Number(second.isEssential) - Number(first.isEssential),
  )) {
    const cuts = [
      { head: entry.omitted, tail: '' },
      ...listCuts(entry.omitted, language, 2).filter(({ quality }) => quality !== 'rough'),
    ];
    const cut = cuts.find(({ head }) => countCharacters(head) <= freeLength);
    if (cut && addsWords(cut.head)) {
      entry.kept = cut.head;
      entry.omitted = cut.tail;
      freeLength -= countCharacters(cut.head) + PHRASE_SEPARATOR.length;
      getContentStems(cut.head, language).forEach((stem) => usedStems.add(stem));
    }
  }
  return {
    highlights: joinPhrases([highlights, ...entries.map(({ kept }) => kept)]).replace(
      /^\p{Ll}(?!\p{Lu})/u,
      (letter) => (highlights ? letter : letter.toUpperCase().charAt(0)),
    ),
    omittedPhrases: entries.map(({ omitted }) => omitted).filter(addsWords),
  };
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
  const filled = fillTitle(choice.head, choice.details, options);
  return { title: filled.title, ...fillHighlights(filled.title, filled.otherPhrases, options) };
}
