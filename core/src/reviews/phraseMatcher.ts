import { foldText } from '../text';

/** Phrases are indexed by this many letters, so a trailing `*` needs as many before it. */
const INDEX_KEY_LENGTH = 3;
const MAX_CACHED_WORD_COUNT = 20_000;

export interface PhraseMatch<Value> {
  value: Value;
  firstWordIndex: number;
  lastWordIndex: number;
}

/** Returns the longest, non-overlapping matches among folded words. */
export type PhraseMatcher<Value> = (foldedWords: string[]) => PhraseMatch<Value>[];

type WordMatcher = (foldedWord: string) => boolean;

interface Phrase<Value> {
  value: Value;
  wordMatchers: WordMatcher[];
}

/** Compares strings, so that a first analysis need not compile a regular expression per word. */
function createWordMatcher(pattern: string): WordMatcher {
  const alternatives = pattern.split('/').map((alternative) => {
    const [prefix = '', suffix] = alternative.split('*');
    return { prefix, suffix };
  });
  return (word) =>
    alternatives.some(({ prefix, suffix }) =>
      suffix === undefined ? word === prefix : word.startsWith(prefix) && word.endsWith(suffix),
    );
}

export function splitPhrases(commaSeparatedPhrases: string): string[] {
  return commaSeparatedPhrases
    .split(',')
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}

/** In a phrase such as "stop* work*" or "too big/small", a word's one `*` is any letters and `/` separates alternatives. */
export function createPhraseMatcher<Value>(
  entries: (readonly [phrase: string, value: Value])[],
): PhraseMatcher<Value> {
  const phrasesByKey = new Map<string, Phrase<Value>[]>();
  for (const [phrase, value] of entries) {
    const words = foldText(phrase).split(/\s+/);
    const wordMatchers = words.map(createWordMatcher);
    const keys = words[0]
      ?.split('/')
      .map((word) => (word.startsWith('*') ? '*' : word.slice(0, INDEX_KEY_LENGTH)));
    for (const key of new Set(keys)) {
      const phrases = [...(phrasesByKey.get(key) ?? []), { value, wordMatchers }];
      phrasesByKey.set(
        key,
        phrases.sort((first, second) => second.wordMatchers.length - first.wordMatchers.length),
      );
    }
  }
  const suffixPhrases = phrasesByKey.get('*') ?? [];
  const phrasesByWord = new Map<string, Phrase<Value>[]>();

  /** Returns the phrases that start with `word`, longest first. */
  function listPhrases(word: string): Phrase<Value>[] {
    let phrases = phrasesByWord.get(word);
    if (!phrases) {
      if (phrasesByWord.size >= MAX_CACHED_WORD_COUNT) {
        phrasesByWord.clear();
      }
      phrases = [
        ...(phrasesByKey.get(word.slice(0, INDEX_KEY_LENGTH)) ?? []),
        ...suffixPhrases,
      ].filter(({ wordMatchers }) => wordMatchers[0]?.(word));
      phrasesByWord.set(word, phrases);
    }
    return phrases;
  }

  return (words) => {
    const matches: PhraseMatch<Value>[] = [];
    let wordIndex = 0;
    const isMatch = ({ wordMatchers }: Phrase<Value>): boolean =>
      wordMatchers.every((matchWord, offset) => matchWord(words[wordIndex + offset] ?? ''));
    while (wordIndex < words.length) {
      const phrase = listPhrases(words[wordIndex] ?? '').find(isMatch);
      const wordCount = phrase?.wordMatchers.length ?? 1;
      if (phrase) {
        matches.push({
          value: phrase.value,
          firstWordIndex: wordIndex,
          lastWordIndex: wordIndex + wordCount - 1,
        });
      }
      wordIndex += wordCount;
    }
    return matches;
  };
}
