import { findSpans, type TextSpan } from '../../text';
import { replaceSpans } from './replaceSpans';

const HTML =
  /<\/?(?:a|b|big|blockquote|center|div|em|font|h[1-6r]|i|iframe|img|li|ol|p|script|small|span|strong|style|su[bp]|table|tbody|t[dhr]|u|ul)(?:\s[^<>]{0,500})?\/?>|&(?:amp;)*(?:[a-z]{2,6}|#\d{2,5});/gi;
const BLOCK_TAG = /^<\/?(?:blockquote|div|h[1-6r]|li|ol|p|table|tr|ul)\b/i;
const NAMED_ENTITIES = new Map(
  Object.entries({
    amp: '&',
    nbsp: ' ',
    quot: '"',
    apos: "'",
    ndash: '–',
    mdash: '—',
    lsquo: '‘',
    rsquo: '’',
    ldquo: '“',
    rdquo: '”',
    bdquo: '„',
    laquo: '«',
    raquo: '»',
    szlig: 'ß',
    oelig: 'œ',
    deg: '°',
    times: '×',
    bull: '•',
    middot: '·',
    hellip: '...',
    reg: '®',
    trade: '™',
  }),
);
const ACCENT_MARKS = new Map(
  Object.entries({
    grave: '\u0300',
    acute: '\u0301',
    circ: '\u0302',
    tilde: '\u0303',
    uml: '\u0308',
    cedil: '\u0327',
  }),
);

function decodeEntity(entity: string): string {
  // Text that was escaped twice has "&amp;uuml;".
  const name = entity.slice(1, -1).replaceAll('amp;', '');
  if (name.startsWith('#')) {
    return String.fromCodePoint(Number(name.slice(1)));
  }
  const accentMark = ACCENT_MARKS.get(name.slice(1));
  return accentMark
    ? (name.charAt(0) + accentMark).normalize('NFC')
    : (NAMED_ENTITIES.get(name) ?? entity);
}

/** Returns the tags, except line breaks, and the entities of `text`. */
export function findHtml(text: string): TextSpan[] {
  return findSpans(text, HTML).filter(
    (span) => span.text.startsWith('<') || decodeEntity(span.text) !== span.text,
  );
}

export function removeHtml(text: string, lineBreak: string): string {
  const plainText = replaceSpans(text, findHtml(text), ({ text: code }) => {
    if (code.startsWith('&')) {
      return decodeEntity(code);
    }
    const cellBreak = /^<\/t[dh]/i.test(code) ? ' ' : '';
    return BLOCK_TAG.test(code) ? lineBreak : cellBreak;
  });
  return plainText.replace(/(?: ?<br> ?){2,}/g, '<br>').replace(/^<br>|<br>$/g, '');
}
