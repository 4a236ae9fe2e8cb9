export interface TextRange {
  startIndex: number;
  endIndex: number;
}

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
  /\p{L}[\p{L}\p{M}\u00ad\u200b]*(?:['’‘`´][\p{L}\p{M}]+)*|\d+(?:[.,]\d+)*|(?<=\d ?)\*|[%€£$★☆⭐🌟]/gu;
const ABBREVIATION_PATTERN = /^(?:\p{L}|nr|ca|bzw|ggf|inkl|evtl|mr|mrs|ms|dr|mme|approx)$/iu;
const SENTENCE_END_PATTERN = /^[^\p{L}\p{N}\n.!?…]{0,8}[.!?…]+["”»)]?/u;

function isSentenceBreak(previousToken: string, gap: string, nextToken: string): boolean {
  if (/[!?…]|\n[ \t\r]*\n/.test(gap)) {
    return true;
  }
  if (gap.includes('.')) {
    return !ABBREVIATION_PATTERN.test(previousToken);
  }
  // A line that starts in lower case continues a hard-wrapped sentence.
  return gap.includes('\n') && !/^\p{Ll}/u.test(nextToken);
}

export function splitSentences(
  text: string,
  normalizeToken: (token: string) => string,
): Sentence[] {
  const sentences: Omit<Sentence, 'isQuestion'>[] = [];
  let previousToken = '';
  for (const { 0: token, index: startIndex } of text.matchAll(TOKEN_PATTERN)) {
    const endIndex = startIndex + token.length;
    let sentence = sentences[sentences.length - 1];
    const gap = text.slice(sentence?.endIndex, startIndex);
    if (sentence && (gap === ' ' || !isSentenceBreak(previousToken, gap, token))) {
      sentence.normalizedText += /[,;:()–—]| - /.test(gap) ? ',' : ' ';
    } else {
      sentence = { startIndex, endIndex, normalizedText: '', words: [] };
      sentences.push(sentence);
    }
    sentence.words.push({ startIndex, endIndex, offset: sentence.normalizedText.length });
    sentence.normalizedText += normalizeToken(token.slice(0, MAX_WORD_LENGTH));
    sentence.endIndex = endIndex;
    previousToken = token;
  }
  return sentences.map((sentence) => {
    const ending = SENTENCE_END_PATTERN.exec(text.slice(sentence.endIndex))?.[0] ?? '';
    return {
      ...sentence,
      endIndex: sentence.endIndex + ending.length,
      isQuestion: ending.includes('?'),
    };
  });
}
