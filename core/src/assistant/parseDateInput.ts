import { z } from 'zod';
import { LANGUAGES } from '../marketplaces';
import { foldText } from '../text';

const MAX_INPUT_LENGTH = 40;
const MIN_MONTH_NAME_LENGTH = 3;
const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1);

/** Returns the month whose English, German or French name starts with `prefix`, if only one does. */
function findMonthNumber(prefix: string): number | undefined {
  const formats = LANGUAGES.map((language) => new Intl.DateTimeFormat(language, { month: 'long' }));
  const matches = MONTH_NUMBERS.filter((monthNumber) =>
    formats.some((format) =>
      foldText(format.format(new Date(2000, monthNumber - 1, 15))).startsWith(prefix),
    ),
  );
  return prefix.length >= MIN_MONTH_NAME_LENGTH && matches.length === 1 ? matches[0] : undefined;
}

function getYearMonthDay(first: string, second: string, third: string): [string, string, string] {
  if (/^\d{4}$/.test(first)) {
    return [first, second, third];
  }
  // All three of the app's locales write the day before a numeric month.
  return /^\d/.test(first) ? [third, second, first] : [third, first, second];
}

/** Parses "31/03/2027", "31.3.27", "2027-03-31" or "31 March 2027" to 'YYYY-MM-DD'. */
export function parseDateInput(text: string): string | undefined {
  if (text.length > MAX_INPUT_LENGTH) {
    return undefined;
  }
  const [first, second, third, ...rest] =
    foldText(text)
      .replace(/(\d)(?:st|nd|rd|th|er)\b/, '$1')
      .match(/\d+|\p{L}+/gu) ?? [];
  if (!first || !second || !third || rest.length > 0) {
    return undefined;
  }
  const [year, month, day] = getYearMonthDay(first, second, third);
  const monthDigits = /^\d/.test(month) ? month : String(findMonthNumber(month) ?? '');
  const date = `${year.length === 2 ? `20${year}` : year}-${monthDigits.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.iso.date().safeParse(date).data;
}
