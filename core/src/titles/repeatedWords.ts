import type { Language } from '../marketplaces';
import { foldText, getFunctionWordClass, tokenize, type TextSpan } from '../text';

/** Amazon allows a word twice in a title, since 2025-01-21. */
const MAX_WORD_OCCURRENCES = 2;

/** Returns each occurrence of a word after its second. Articles, prepositions and conjunctions are exempt. */
export function findRepeatedWords(title: string, language: Language | undefined): TextSpan[] {
  const counts = new Map<string, number>();
  return tokenize(title).filter(({ text }) => {
    const word = foldText(text);
    const count = (counts.get(word) ?? 0) + 1;
    counts.set(word, count);
    return (
      count > MAX_WORD_OCCURRENCES &&
      !/^(?:.|[cm]m|\d.*)$/.test(word) &&
      !getFunctionWordClass(word, language)
    );
  });
}
