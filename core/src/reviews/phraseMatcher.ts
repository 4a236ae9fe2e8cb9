import { foldText } from '../text';

/** Phrases are indexed by this many letters, so a trailing `*` needs as many before it. */
const INDEX_KEY_LENGTH = 3;

export interface PhraseMatch<Value> {
  value: Value;
  firstWordIndex: number;
  lastWordIndex: number;
}

/** Returns the longest, non-overlapping matches among folded words. */
export type PhraseMatcher<Value> = (foldedWords: string[]) => PhraseMatch<Value>[];

interface Phrase<Value> {
  value: Value;
  wordPatterns: RegExp[];
}

export function splitPhrases(commaSeparatedPhrases: string): string[] {
  return commaSeparatedPhrases
    .split(',')
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}

/** In a phrase such as "stop* work*" or "too big/small", `*` is any letters and `/` separates alternatives. */
export function createPhraseMatcher<Value>(
  entries: (readonly [phrase: string, value: Value])[],
): PhraseMatcher<Value> {
  const phrasesByKey = new Map<string, Phrase<Value>[]>();
  for (const [phrase, value] of entries) {
    const words = foldText(phrase).split(/\s+/);
    const wordPatterns = words.map(
      (word) => new RegExp(`^(?:${word.replaceAll('/', '|').replaceAll('*', '.*')})$`),
    );
    const keys = words[0]
      ?.split('/')
      .map((word) => (word.startsWith('*') ? '*' : word.slice(0, INDEX_KEY_LENGTH)));
    for (const key of new Set(keys)) {
      const phrases = [...(phrasesByKey.get(key) ?? []), { value, wordPatterns }];
      phrasesByKey.set(
        key,
        phrases.sort((first, second) => second.wordPatterns.length - first.wordPatterns.length),
      );
    }
  }
  const suffixPhrases = phrasesByKey.get('*');

  return (words) => {
    const matches: PhraseMatch<Value>[] = [];
    let wordIndex = 0;
    const isMatch = ({ wordPatterns }: Phrase<Value>): boolean =>
      wordPatterns.every((pattern, offset) => pattern.test(words[wordIndex + offset] ?? '\n'));
    while (wordIndex < words.length) {
      const key = words[wordIndex]?.slice(0, INDEX_KEY_LENGTH) ?? '';
      const phrase = phrasesByKey.get(key)?.find(isMatch) ?? suffixPhrases?.find(isMatch);
      const wordCount = phrase?.wordPatterns.length ?? 1;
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
