import { DAY_MS } from '../time';

const MAX_DATE_TEXT_LENGTH = 120;
const MIN_YEAR = 1995;
const MAX_YEAR = 2099;
/** Spreadsheets count days from 1899-12-30. */
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

/** How month names start in English, German, French, Italian, Spanish and Dutch. */
const MONTH_PATTERNS = [
  /^(?:j[aä]n|gen|ene)/,
  /^f[eé][bv]/,
  /^(?:m[aä]r|maa|maer|mr[zt])/,
  /^a[pvb]r/,
  /^(?:ma[yig]|mei)/,
  /^(?:jun|juin|giu)/,
  /^(?:jul|juil|lug)/,
  /^(?:aug|ao[uû]|ago)/,
  /^se[pt]/,
  /^o[ckt]t/,
  /^nov/,
  /^d[eéi][cz]/,
];

const YEAR_FIRST_PATTERN = /\b(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?!\d)/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)(?!\d)/;
const YEAR_LAST_PATTERN = /\b(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d\d)\b/;
const DAY_MONTH_NAME_PATTERN =
  /\b(\d{1,2})(?:er|st|nd|rd|th)?[-./ ]*(?:de |of )?(\p{L}{3,})[-.,/ ]*(?:de )?(\d{4}|\d\d)\b/u;
const MONTH_NAME_DAY_PATTERN = /(\p{L}{3,})\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})\b/u;

type DateOrder = 'dayFirst' | 'monthFirst';

function formatDate(year: number, month: number, day: number): string | undefined {
  const fullYear = year < 100 ? 2000 + year : year;
  const date = new Date(Date.UTC(fullYear, month - 1, day));
  const isValid = fullYear >= MIN_YEAR && fullYear <= MAX_YEAR && date.getUTCMonth() === month - 1;
  return isValid ? date.toISOString().slice(0, 10) : undefined;
}

function parseMonthName(name = ''): number {
  return MONTH_PATTERNS.findIndex((pattern) => pattern.test(name.toLowerCase())) + 1;
}

/** Parses a spreadsheet's day number, or Unix time in seconds or milliseconds. */
function parseDateNumber(value: number): string | undefined {
  const unixTimeMs = value < 1e11 ? value * 1000 : value;
  const date = new Date(value < 1e5 ? SPREADSHEET_EPOCH_MS + value * DAY_MS : unixTimeMs);
  return formatDate(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
}

/** Returns the order that the dates such as 13/04/2026 among `texts` prove, unless they conflict. */
export function findDateOrder(texts: string[]): DateOrder | undefined {
  const matches = texts.map((text) => YEAR_LAST_PATTERN.exec(text));
  const isDayFirst = matches.some((match) => Number(match?.[1]) > 12);
  const isMonthFirst = matches.some((match) => Number(match?.[3]) > 12);
  if (isDayFirst === isMonthFirst) {
    return undefined;
  }
  return isDayFirst ? 'dayFirst' : 'monthFirst';
}

/**
 * Returns the date in `text` as YYYY-MM-DD. Returns undefined when there is none, and for an
 * ambiguous one such as 03/04/2026 without `columnOrder`.
 */
export function parseDate(text: string, columnOrder?: DateOrder): string | undefined {
  if (text.length > MAX_DATE_TEXT_LENGTH) {
    return undefined;
  }
  const yearFirst = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirst) {
    return formatDate(Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3]));
  }
  if (/^\d+(?:[.,]\d+)?$/.test(text)) {
    return parseDateNumber(parseInt(text, 10));
  }
  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast) {
    const [, first, separator, second, year] = yearLast;
    const defaultOrder =
      separator === '.' || Number(first) === Number(second) ? 'dayFirst' : undefined;
    const order = findDateOrder([text]) ?? columnOrder ?? defaultOrder;
    const [day, month] = order === 'dayFirst' ? [first, second] : [second, first];
    return order && formatDate(Number(year), Number(month), Number(day));
  }
  const monthFirst = MONTH_NAME_DAY_PATTERN.exec(text);
  if (monthFirst) {
    return formatDate(Number(monthFirst[3]), parseMonthName(monthFirst[1]), Number(monthFirst[2]));
  }
  const [, day, monthName, year] = DAY_MONTH_NAME_PATTERN.exec(text) ?? [];
  return formatDate(Number(year), parseMonthName(monthName), Number(day));
}
