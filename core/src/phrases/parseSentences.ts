import { splitSentences, type TextRange, type TextSpan } from '../text';

interface Word extends TextRange {
  /** Where the word starts in `Sentence.normalizedText`. */
  offset: number;
}

export interface Sentence extends TextRange {
  /** Normalised words, separated by "," between clauses and otherwise by a space. */
  normalizedText: string;
  words: Word[];
  isQuestion: boolean;
}

/** Bounds the backtracking of wildcards. */
const MAX_WORD_LENGTH = 40;
const TOKEN_PATTERN =
  /\p{L}[\p{L}\p{M}\p{Cf}]*(?:['’‘`´][\p{L}\p{M}]+)*|\d+(?:[.,]\d+)*|\*(?<=\d ?\*)|[%€£$★☆⭐🌟]/gu;
const CLAUSE_BREAK_PATTERN = /[,;:()–—.!?]| - /;
/** Lower case continues a sentence after a hard line wrap or a German ordinal ("am 2. bestellt"). */
const FALSE_SENTENCE_END_PATTERN = /\n(?<=[^\s,] ?\r?\n)(?=\p{Ll})|\.(?<=\d\.)(?= \p{Ll})/gu;

function parseSentence(
  { text, ...range }: TextSpan,
  normalizeToken: (token: string) => string,
): Sentence {
  const words: Word[] = [];
  let normalizedText = '';
  let gapIndex = 0;
  for (const { 0: token, index } of text.matchAll(TOKEN_PATTERN)) {
    if (words.length > 0) {
      normalizedText += CLAUSE_BREAK_PATTERN.test(text.slice(gapIndex, index)) ? ',' : ' ';
    }
    gapIndex = index + token.length;
    words.push({
      startIndex: range.startIndex + index,
      endIndex: range.startIndex + gapIndex,
      offset: normalizedText.length,
    });
    normalizedText += normalizeToken(token.slice(0, MAX_WORD_LENGTH));
  }
  // In V8, a slice of a two-byte string stays two-byte, for which each expression compiles again.
  const oneByteText = normalizedText.split('').join('');
  return { ...range, normalizedText: oneByteText, words, isQuestion: text.includes('?') };
}

export function parseSentences(
  text: string,
  normalizeToken: (token: string) => string,
): Sentence[] {
  return splitSentences(text.replace(FALSE_SENTENCE_END_PATTERN, ' ')).map((span) =>
    parseSentence(span, normalizeToken),
  );
}

function findWordAt(words: Word[], offset: number): Word | undefined {
  let [lowIndex, highIndex] = [0, words.length - 1];
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((words[middleIndex]?.offset ?? 0) <= offset) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return words[lowIndex];
}

/** Maps a range of `sentence.normalizedText` to the range of its words in the source text. */
export function getSourceRange(
  sentence: Sentence,
  startOffset: number,
  endOffset: number,
): TextRange {
  return {
    startIndex: (findWordAt(sentence.words, startOffset) ?? sentence).startIndex,
    endIndex: (findWordAt(sentence.words, endOffset - 1) ?? sentence).endIndex,
  };
}
