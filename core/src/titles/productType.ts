import type { Language } from '../marketplaces';
import { getFunctionWordClass, getStem, getWords } from '../text';
import { findBrandMentions } from './brand';
import { getNounClass } from './nouns';
import { findQuantities } from './quantities';

export interface TitleContext {
  language: Language | undefined;
  brand?: string;
  category?: string;
}

export interface ProductTypePosition {
  phraseIndex: number;
  /** The index of the noun among the phrase's space-separated words; undefined if none is known. */
  wordIndex?: number;
}

/** The product type is named within this many words, the brand and quantities aside. */
const MAX_LEADING_WORD_COUNT = 5;
const MAX_SEARCHED_PHRASE_COUNT = 4;
const MAX_SEARCHED_WORD_COUNT = 30;

/** Returns the space-separated words of `phrase`, with '' for each word of the brand or a quantity. */
export function getDescriptiveWords(phrase: string, brand: string | undefined): string[] {
  const ranges = [...findBrandMentions(phrase, brand).slice(0, 1), ...findQuantities(phrase)];
  let wordEndIndex = -1;
  return phrase.split(' ', MAX_SEARCHED_WORD_COUNT).map((word) => {
    const wordStartIndex = wordEndIndex + 1;
    wordEndIndex = wordStartIndex + word.length;
    return ranges.some(
      ({ startIndex, endIndex }) => startIndex < wordEndIndex && endIndex > wordStartIndex,
    )
      ? ''
      : word;
  });
}

/** Returns the words before the first preposition: what follows it is not the product itself. */
export function getHeadWords(words: string[], language: Language | undefined): string[] {
  const prepositionIndex = words.findIndex(
    (word, index) =>
      getFunctionWordClass(word, language) === 'preposition' &&
      // These also join the words of a name: "2 in 1", "Slip On", "Rose de Damas".
      (!/^(?:in|on|to|of|en|de|du)$/i.test(word) ||
        getNounClass(words[index - 1] ?? '', language) !== undefined),
  );
  return prepositionIndex < 0 ? words : words.slice(0, prepositionIndex);
}

function findNounIndex(
  words: string[],
  isConfirmed: (word: string) => boolean,
  language: Language | undefined,
): number | undefined {
  const nounClasses = words.map((word) => getNounClass(word, language));
  const certainIndex = words.findIndex(
    (word, index) =>
      nounClasses[index] === 'product' ||
      (language === 'en' && nounClasses[index] && isConfirmed(word)),
  );
  // An English noun follows its modifiers.
  const ambiguousIndex =
    language === 'en' ? nounClasses.lastIndexOf('ambiguous') : nounClasses.indexOf('ambiguous');
  const index = certainIndex >= 0 ? certainIndex : ambiguousIndex;
  if (index < 0) {
    return undefined;
  }
  // "Bottle Brush" is a brush, but three nouns in a row are two names: "Container Oil Pot".
  const modifiesNext =
    language === 'en' &&
    nounClasses[index + 1] &&
    (nounClasses[index] === 'ambiguous' || !nounClasses[index + 2]);
  return modifiesNext ? index + 1 : index;
}

/** Returns where the `phrases` of a title name the kind of product. */
export function findProductType(phrases: string[], context: TitleContext): ProductTypePosition {
  const { language, brand, category = '' } = context;
  const stems = getWords([...phrases, category.split('>').at(-1)].join(' ')).map((word) =>
    getStem(word, language),
  );
  const isRepeated = (word: string): boolean =>
    stems.indexOf(getStem(word, language)) !== stems.lastIndexOf(getStem(word, language));
  let firstDescriptiveIndex: number | undefined;
  let leadingWordCount = 0;
  for (const [phraseIndex, phrase] of phrases.slice(0, MAX_SEARCHED_PHRASE_COUNT).entries()) {
    const words = getDescriptiveWords(phrase, brand);
    const wordIndex = findNounIndex(getHeadWords(words, language), isRepeated, language);
    if (wordIndex !== undefined) {
      return { phraseIndex, wordIndex };
    }
    leadingWordCount += words.filter((word) => /\p{L}{2}/u.test(word)).length;
    if (leadingWordCount > 0) {
      firstDescriptiveIndex ??= phraseIndex;
    }
    if (leadingWordCount > MAX_LEADING_WORD_COUNT) {
      break;
    }
  }
  return { phraseIndex: firstDescriptiveIndex ?? 0 };
}
