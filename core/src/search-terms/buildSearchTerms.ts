import { MARKETPLACE_DETAILS, type Language, type Marketplace } from '../marketplaces';
import { countUtf8Bytes, getWords, isStopWord } from '../text';
import { findProhibitedWords, type ProhibitedWord } from './prohibitedWords';

/** Amazon indexes nothing of a longer field (help page G23501). */
export const MAX_SEARCH_TERM_BYTES = 249;

export interface SearchTermInput {
  text: string;
  title?: string;
  /** Flagged as prohibited. */
  brand?: string;
  /** With a marketplace, its language's filler words and regular plurals are removed too. */
  marketplace?: Marketplace;
  /** By default, prohibited words are flagged and kept. */
  shouldRemoveProhibited?: boolean;
}

export type RemovalReason =
  'duplicate' | 'inTitle' | 'stopWord' | 'plural' | 'prohibited' | 'overLimit';

export interface SearchTermResult {
  searchTerms: string;
  byteCount: number;
  isTrimmed: boolean;
  /** Each word once per reason, in the order of the input. */
  removedWords: { word: string; reason: RemovalReason }[];
  /** The prohibited words that remain; their ranges refer to `searchTerms`. */
  prohibitedWords: ProhibitedWord[];
}

/** Keeps "usb-c", "men's", "1,5l" and "18/8" whole. */
const KEYWORD = /[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}]|[-'’&](?=[\p{L}\p{N}])|[.,/](?<=\d.)(?=\d))*/gu;
const PLURAL_SUFFIXES: Record<Language, string[]> = {
  en: ['s'],
  de: ['n', 'en', 's'],
  fr: ['s', 'x'],
};
const MIN_SINGULAR_LENGTH = 3;

function normalizeKeywords(text: string): string {
  return text
    .replace(/\u200B/g, ' ')
    .replace(/[\p{Cf}™℠]/gu, '')
    .normalize('NFKC')
    .toLowerCase()
    .normalize('NFC');
}

function getKeywords(text: string): string[] {
  return normalizeKeywords(text).match(KEYWORD) ?? [];
}

function hasOtherNumber(words: Set<string>, word: string, language: Language): boolean {
  return PLURAL_SUFFIXES[language].some((suffix) => {
    const singular = word.endsWith(suffix) ? word.slice(0, -suffix.length) : '';
    return (
      (word.length >= MIN_SINGULAR_LENGTH && words.has(word + suffix)) ||
      (singular.length >= MIN_SINGULAR_LENGTH && words.has(singular))
    );
  });
}

/** Turns `text` into a backend search-term field of at most MAX_SEARCH_TERM_BYTES. */
export function buildSearchTerms({
  text,
  title = '',
  brand,
  marketplace,
  shouldRemoveProhibited,
}: SearchTermInput): SearchTermResult {
  const language = marketplace && MARKETPLACE_DETAILS[marketplace].language;
  const keywords = getKeywords(text);
  const titleWords = new Set([...getKeywords(title), ...getWords(normalizeKeywords(title))]);
  const prohibitedRanges = shouldRemoveProhibited
    ? findProhibitedWords(keywords.join(' '), brand)
    : [];
  const seenWords = new Set<string>();
  const keptWords = new Set<string>();
  const removedWords = new Map<string, SearchTermResult['removedWords'][number]>();
  let byteCount = 0;
  let wordIndex = 0;

  const getByteCountWith = (word: string): number =>
    byteCount + (keptWords.size > 0 ? 1 : 0) + countUtf8Bytes(word);

  function findRemovalReason(word: string): RemovalReason | undefined {
    if (titleWords.has(word)) {
      return 'inTitle';
    }
    if (seenWords.has(word)) {
      return 'duplicate';
    }
    if (
      prohibitedRanges.some(
        ({ startIndex, endIndex }) => startIndex < wordIndex + word.length && endIndex > wordIndex,
      )
    ) {
      return 'prohibited';
    }
    if (isStopWord(word, language)) {
      return 'stopWord';
    }
    if (
      language &&
      [keptWords, titleWords].some((words) => hasOtherNumber(words, word, language))
    ) {
      return 'plural';
    }
    return getByteCountWith(word) > MAX_SEARCH_TERM_BYTES ? 'overLimit' : undefined;
  }

  for (const word of keywords) {
    const reason = findRemovalReason(word);
    if (reason) {
      removedWords.set(`${reason} ${word}`, { word, reason });
    } else {
      byteCount = getByteCountWith(word);
      keptWords.add(word);
    }
    seenWords.add(word);
    wordIndex += word.length + 1;
  }

  const searchTerms = [...keptWords].join(' ');
  return {
    searchTerms,
    byteCount,
    isTrimmed: [...removedWords.values()].some(({ reason }) => reason === 'overLimit'),
    removedWords: [...removedWords.values()],
    prohibitedWords: findProhibitedWords(searchTerms, brand),
  };
}
