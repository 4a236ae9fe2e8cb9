import type { TextRange } from '../../text';

/** Removes the spaces, separators and brackets that an edit left with nothing to separate. */
function tidyPunctuation(text: string): string {
  return text
    .replace(/[ \t]+/g, ' ')
    .replace(/ ?[([【] ?[)\]】]/g, '')
    .replace(/(?: ?[,;|]| [-–—])(?= ?(?:[,;:|.!?)]|[-–—] ))/g, '')
    .replace(/(?<=[:|(]| [-–—]) ?,/g, '')
    .replace(/ (?=[,.](?:\s|$)|\))|(?<=\() /g, '')
    .replace(/^(?:[\s,;:|]|[-–—.!](?= |$))+/, '')
    .replace(/(?:[\s,;:|]| [-–—]){1,12}$/, '');
}

/** Replaces the `spans` of `text`, which are in order, and tidies the punctuation. */
export function replaceSpans<Span extends TextRange>(
  text: string,
  spans: Span[],
  getReplacement: (span: Span) => string,
): string {
  let result = '';
  let index = 0;
  for (const span of spans) {
    result += text.slice(index, span.startIndex) + getReplacement(span);
    index = Math.max(index, span.endIndex);
  }
  result += text.slice(index);
  return result === text ? text : tidyPunctuation(result);
}

export function removeSpans(text: string, spans: TextRange[]): string {
  return replaceSpans(text, spans, () => '');
}
