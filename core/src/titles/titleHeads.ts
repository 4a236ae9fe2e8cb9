import { findBrandMentions } from './brand';
import { isAudience, isDanglingWord, listCuts, type Cut } from './cuts';
import { findProductType, getDescriptiveWords, type TitleContext } from './productType';
import { removeDetail } from './variants';

/** The start of a shortened title, with its brand and product type. */
export interface TitleHead {
  text: string;
  /** What is left of the title, in order. */
  remainingPhrases: string[];
}

/** Without a known noun, the product type is taken to be within this many words after the brand. */
const MIN_UNKNOWN_TYPE_WORD_COUNT = 2;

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
      if (!splitsPair || (startIndex === brandWordCount && suffixWordCount === 1)) {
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

/** Returns the possible heads for a title made of `phrases`, from the best to the last resort. */
export function listTitleHeads(phrases: string[], context: TitleContext): TitleHead[] {
  const { phraseIndex, wordIndex } = findProductType(phrases, context);
  const typePhrase = phrases[phraseIndex] ?? '';
  const words = typePhrase.split(' ');
  const leadingPhrases = phrases.slice(0, phraseIndex);
  const [brandMention] = findBrandMentions(phrases.join(', '), context.brand);

  function createHead(leadingCount: number, typeText: string, leftovers: string[]): TitleHead {
    const text = joinHeadPhrases([...leadingPhrases.slice(0, leadingCount), typeText], context);
    const lacksBrand = brandMention && findBrandMentions(text, context.brand).length === 0;
    const remainingPhrases = [
      ...leadingPhrases.slice(leadingCount),
      ...leftovers,
      ...phrases.slice(phraseIndex + 1),
    ].filter(Boolean);
    return lacksBrand
      ? {
          text: `${brandMention.text} ${text}`,
          remainingPhrases: remainingPhrases.flatMap((phrase) =>
            removeDetail(phrase, brandMention.text, context.language),
          ),
        }
      : { text, remainingPhrases };
  }

  const minWordCount =
    wordIndex === undefined
      ? getDescriptiveWords(typePhrase, context.brand).findIndex(Boolean) +
        MIN_UNKNOWN_TYPE_WORD_COUNT
      : wordIndex + 1;
  const cuts = listCuts(typePhrase, context.language, minWordCount);
  const listCutHeads = (leadingCount: number, quality: Cut['quality']): TitleHead[] =>
    cuts
      .filter((cut) => cut.quality === quality)
      .map(({ head, tail }) => createHead(leadingCount, head, [tail]));
  const contractions =
    wordIndex === undefined ? [] : listContractions(words.slice(0, minWordCount), context);
  // The first phrase is the brand or product line, so it is the last to go.
  const leadingCounts = [...new Set([phraseIndex, Math.min(phraseIndex, 1)])];

  return [
    ...leadingCounts.flatMap((count) => [
      createHead(count, typePhrase, []),
      ...listCutHeads(count, 'clean'),
    ]),
    ...leadingCounts.flatMap((count) => [
      ...listCutHeads(count, 'fair'),
      ...listCutHeads(count, 'rough'),
    ]),
    ...contractions.map(({ kept, dropped }) =>
      createHead(Math.min(phraseIndex, 1), kept, [dropped, words.slice(minWordCount).join(' ')]),
    ),
    createHead(0, typePhrase, []),
    ...listCutHeads(0, 'clean'),
    ...listCuts(typePhrase, context.language).map(({ head, tail }) => createHead(0, head, [tail])),
  ];
}
