import { findSpans, type TextSpan } from '../text';

export const ORDER_ID_PATTERN =
  /(?<!\d)(\d{3}|[DS]\d{2}) ?[-‐‑–—]? ?(\d{7}) ?[-‐‑–—]? ?(\d{7})(?!\d)/g;

const TOP_LEVEL_DOMAIN =
  '(?:com|net|org|info|biz|shop|store|online|io|eu|uk|co|de|fr|it|es|nl|se|pl|be|ie|at|ch|me|ly|to|gl)';
const SPELLED_DOT = String.raw`(?: ?[([](?:dot|punkt|point|\.)[)\]] ?| (?:dot|punkt|point) )`;
const LOCAL_PART = String.raw`(?<![\p{L}\d._%+-])[\p{L}\d._%+-]{1,64}`;
const DOMAIN_LABEL = String.raw`[\p{L}\d-]{1,63}`;
const EMAIL_PATTERN = new RegExp(
  [
    String.raw`${LOCAL_PART}(?:@| @ | ?[([](?:at|ät|@|arobase)[)\]] ?| arobase )${DOMAIN_LABEL}(?:(?:\.|${SPELLED_DOT})${DOMAIN_LABEL}){1,4}`,
    String.raw`${LOCAL_PART} at ${DOMAIN_LABEL}(?:${SPELLED_DOT}${TOP_LEVEL_DOMAIN}\b){1,2}`,
    String.raw`${LOCAL_PART} at (?:gmail|hotmail|outlook|yahoo|icloud|gmx|web|orange)(?:\.${TOP_LEVEL_DOMAIN}\b){1,2}`,
  ].join('|'),
  'giu',
);
/** Case-sensitive, so that a missing space after a full stop ("sorry.It") is not a domain. */
const LINK_PATTERN = new RegExp(
  [
    String.raw`(?<![\p{L}\d.-])(?:[\p{Lu}\d-]{3,63}\.)(?:CO\.)?${TOP_LEVEL_DOMAIN.toUpperCase()}\b(?:/\S*[^\s.,;:!?)"'])?`,
    // A social network's handle.
    String.raw`(?<!\S)@\p{L}[\p{L}\d_]{2,30}`,
    String.raw`(?:[Hh]ttps?://|HTTPS?://|\b[Ww]{3}\.)\S*[^\s.,;:!?)"']`,
    String.raw`(?<![\p{L}\d.-])(?:${DOMAIN_LABEL}\.){1,4}(?:${TOP_LEVEL_DOMAIN}|COM)(?![\p{L}\d'’-])(?:/\S*[^\s.,;:!?)"'])?`,
    String.raw`(?<![\p{L}\d-])${DOMAIN_LABEL}(?: dot (?:com|co dot uk|net)| [Pp]unkt (?:com|de)| point (?:com|fr))\b`,
  ].join('|'),
  'gu',
);

const DIGIT_SEQUENCE_PATTERN =
  /(?<![\p{L}\d])\(?(?:\+ ?)?\d(?:[ \u00a0\u202f()./‑–-]{0,3}\d){5,}(?![\p{L}\d])/gu;
const DATE_PATTERN = /(?<![\d.])\d{1,2}([./-])\d{1,2}\1(?:20\d\d|\d\d)(?!\1?\d)|\d{1,2}:\d\d/g;
const LABEL_CONTEXT_LENGTH = 40;
const PHONE_LABEL_PATTERN =
  /(?:\bt[eé]l|phone(?!\])|\bcall|\bring|\btext|mobil|handy|\bruf|anruf|erreich|appel|joign|joindre|portable|whatsapp|\bfax|hotline|cellulare|chiama|ll[aá]ma|m[oó]vil)[^\d[]*$/i;
const REFERENCE_LABEL_PATTERN =
  /\b(?:tracking|parcel|consignment|order|invoice|ref|serial|model|batch|ean|upc|barcode|vat|sendung|paket|bestell|rechnung|artikel|serien|charge|vorgang|retour|return|suivi|colis|commande|facture|r[eé]f[eé]rence|s[eé]rie|lot|dossier)[\p{L}-]*(?:(?<=nr|ref)\.)?(?: (?:number|no|nr|id|code|is|lautet|ist|est|le|n°|numéro)\.?){0,3}[ :#]*$/iu;

function hideMatches(text: string, pattern: RegExp): string {
  return text.replace(pattern, (match) => '_'.repeat(match.length));
}

function isPhoneNumber(candidate: string, precedingText: string): boolean {
  const digitCount = candidate.replace(/\D/g, '').length;
  if (candidate.includes('+')) {
    return digitCount >= 8;
  }
  if (REFERENCE_LABEL_PATTERN.test(precedingText)) {
    return false;
  }
  if (PHONE_LABEL_PATTERN.test(precedingText)) {
    return digitCount >= 7;
  }
  if (/^\(?00[1-9]/.test(candidate)) {
    return digitCount >= 11 && digitCount <= 16;
  }
  // Italian, Spanish and Polish mobile numbers have no leading zero.
  if (/^[3-8]\d\d(?:[ -]\d{2,4}){2,3}$/.test(candidate)) {
    return digitCount === 9 || digitCount === 10;
  }
  // A longer run without separators is a parcel number.
  return (
    /^\(?0[1-9]/.test(candidate) && digitCount >= 9 && (digitCount <= 12 || /\D/.test(candidate))
  );
}

export function findPhoneNumbers(text: string): TextSpan[] {
  return findSpans(
    hideMatches(hideMatches(text, ORDER_ID_PATTERN), DATE_PATTERN),
    DIGIT_SEQUENCE_PATTERN,
  ).filter(({ text: candidate, startIndex }) =>
    isPhoneNumber(
      candidate,
      text.slice(Math.max(startIndex - LABEL_CONTEXT_LENGTH, 0), startIndex),
    ),
  );
}

export function findEmailAddresses(text: string): TextSpan[] {
  return findSpans(text, EMAIL_PATTERN);
}

export function findLinks(text: string): TextSpan[] {
  return findSpans(hideMatches(text, EMAIL_PATTERN), LINK_PATTERN);
}
