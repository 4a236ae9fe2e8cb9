import { countCharacters, getFunctionWordClass } from '../text';
import { findBrandMentions } from './brand';
import { isAudience, isDanglingWord, listCuts, type Cut } from './cuts';
import { joinPhrases } from './phrases';
import {
  findProductType,
  getDescriptiveWords,
  getHeadWords,
  type TitleContext,
} from './productType';
import { removeDetail } from './variants';

/** The start of a shortened title, with its brand and product type. */
export interface TitleHead {
  text: string;
  /** What is left of the title, in order. */
  remainingPhrases: string[];
}

interface PhraseVersion {
  kept: string;
  leftovers: string[];
}

const MAX_UNKNOWN_TYPE_WORD_COUNT = 8;
/** Words that need the word before them: "Button Down", "Crew Neck". */
const TRAILING_WORD =
  /^(?:down|up|neck|sleeves?|waist(?:ed)?|shaped|print|free|proof|resistant|duty|weight)$/i;
/** A worse cut is preferred only when it keeps this many more characters. */
const CUT_COSTS: Record<Cut['quality'], number> = { clean: 0, fair: 14, rough: 75 };
const SINGLE_WORD_TAIL_COST = 20;

function joinHeadPhrases(phrases: string[], { brand }: TitleContext): string {
  const [first = '', ...others] = phrases;
  const isOnlyBrand =
    getDescriptiveWords(first, brand).every((word) => word === '') || !first.includes(' ');
  return isOnlyBrand ? `${first} ${others.join(', ')}`.trim() : phrases.join(', ');
}

/** Returns ever shorter versions of `words`, which end with the noun, without words from the middle. */
function listContractions(
  words: string[],
  { brand, language }: TitleContext,
): { kept: string; dropped: string }[] {
  const brandEndIndex = findBrandMentions(words.join(' '), brand)[0]?.endIndex ?? 0;
  const brandWordCount = words.join(' ').slice(0, brandEndIndex).split(' ').length;
  const contractions: { kept: string; dropped: string }[] = [];
  for (const suffixWordCount of [3, 2, 1]) {
    const endIndex = words.length - suffixWordCount;
    for (let startIndex = endIndex - 1; startIndex >= brandWordCount; startIndex -= 1) {
      const middle = words.slice(startIndex, endIndex);
      const splitsPair = [words[startIndex - 1], words[endIndex - 1]].some(
        (word = '') => isDanglingWord(word, language) || /^(?:[\d.,]+|\p{L})$/u.test(word),
      );
      const continuesPrevious =
        getFunctionWordClass(middle[0] ?? '', language) === 'conjunction' ||
        TRAILING_WORD.test(middle[0] ?? '');
      if (
        !(splitsPair || continuesPrevious) ||
        (startIndex === brandWordCount && suffixWordCount === 1)
      ) {
        contractions.push({
          kept: [
            ...words.slice(0, startIndex),
            ...middle.filter(isAudience).slice(0, 1),
            ...words.slice(endIndex),
          ].join(' '),
          dropped: middle.join(' '),
        });
      }
    }
  }
  return contractions;
}

/** Returns `phrase` and its shorter versions of at least `minWordCount` words, the best first. */
function listVersions(
  phrase: string,
  minWordCount: number,
  { language }: TitleContext,
): PhraseVersion[] {
  const getMerit = ({ head, tail, quality }: Cut): number =>
    head.length -
    CUT_COSTS[quality] -
    (quality === 'rough' && !tail.includes(' ') ? SINGLE_WORD_TAIL_COST : 0);
  const cuts = listCuts(phrase, language, Math.max(minWordCount, 1)).sort(
    (first, second) => getMerit(second) - getMerit(first),
  );
  return [
    { kept: phrase, leftovers: [] },
    ...cuts.map(({ head, tail }) => ({ kept: head, leftovers: [tail] })),
  ];
}

/** Returns the versions of `phrase` that keep the noun at `wordIndex`. */
function listTypeVersions(
  phrase: string,
  wordIndex: number | undefined,
  context: TitleContext,
): PhraseVersion[] {
  const words = phrase.split(' ');
  if (wordIndex === undefined) {
    // Any word before the first preposition may be the product type.
    return listVersions(
      phrase,
      Math.min(getHeadWords(words, context.language).length, MAX_UNKNOWN_TYPE_WORD_COUNT),
      context,
    );
  }
  // "Set" belongs to the name: "Comforter Set".
  const nameEndIndex =
    wordIndex +
    (/^(?:set|kit)s?(?! of)(?: |$)/i.test(words.slice(wordIndex + 1).join(' ')) ? 2 : 1);
  const noun = words.slice(wordIndex, nameEndIndex).join(' ');
  const tail = words.slice(nameEndIndex).join(' ');
  const nameIndex = context.language === 'fr' ? wordIndex : Math.max(wordIndex - 1, 0);
  return [
    ...listVersions(phrase, nameEndIndex, context),
    ...listContractions([...words.slice(0, wordIndex), noun], context).map(({ kept, dropped }) => ({
      kept,
      leftovers: [dropped, tail],
    })),
    {
      kept: words.slice(nameIndex, nameEndIndex).join(' '),
      leftovers: [words.slice(0, nameIndex).join(' '), tail],
    },
  ];
}

/** Returns the possible heads for a title made of `phrases`, from the best to the last resort. */
export function listTitleHeads(
  phrases: string[],
  maxLength: number,
  context: TitleContext,
): TitleHead[] {
  const { phraseIndex, wordIndex } = findProductType(phrases, context);
  const [firstPhrase = ''] = phrases;
  const typeVersions = listTypeVersions(phrases[phraseIndex] ?? '', wordIndex, context);
  const middlePhrases = phrases.slice(1, phraseIndex);
  // The first phrase is the brand or product line, so it is shortened but never dropped.
  const leads = [
    { kept: phrases.slice(0, phraseIndex), leftovers: [] },
    ...(phraseIndex > 0 ? listTypeVersions(firstPhrase, undefined, context) : []).map(
      ({ kept, leftovers }) => ({ kept: [kept], leftovers: [...leftovers, ...middlePhrases] }),
    ),
  ];
  const heads = [
    ...leads.flatMap((lead) =>
      typeVersions.map(({ kept, leftovers }) => ({
        text: joinHeadPhrases([...lead.kept, kept], context),
        remainingPhrases: [...lead.leftovers, ...leftovers, ...phrases.slice(phraseIndex + 1)],
      })),
    ),
    ...listVersions(firstPhrase, 1, context).map(({ kept, leftovers }) => ({
      text: kept,
      remainingPhrases: [...leftovers, ...phrases.slice(1)],
    })),
  ];
  const brand = findBrandMentions(joinPhrases(phrases), context.brand)[0]?.text;
  return heads
    .filter(({ text }) => countCharacters(text) <= maxLength)
    .map(({ text, remainingPhrases }) =>
      brand && findBrandMentions(text, brand).length === 0
        ? {
            text: `${brand} ${text}`,
            remainingPhrases: remainingPhrases.flatMap((phrase) =>
              removeDetail(phrase, brand, context.language),
            ),
          }
        : { text, remainingPhrases },
    );
}
