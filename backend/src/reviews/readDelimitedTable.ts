import { AppError } from '@shelfgrade/core/errors';
import { findReviewTable, type ReviewTable } from '@shelfgrade/core/review-import';
import { CsvError, parse, type Options } from 'csv-parse/sync';

export const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_RECORD_COUNT = 60;
/** No text contains it, so it reads each line as one cell. */
const NO_DELIMITER = '\0';

export const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
};

/** Returns the delimiter under which a header row names the most review fields. */
function findDelimiter(text: string, minFieldCount: number): string | undefined {
  const [best] = DELIMITERS.flatMap((delimiter) => {
    const table = findReviewTable(
      parse(text, {
        ...CSV_OPTIONS,
        delimiter,
        to: SAMPLE_RECORD_COUNT,
        skip_records_with_error: true,
      }),
    );
    return table && table.fieldCount >= minFieldCount ? { delimiter, ...table } : [];
  }).sort(
    (first, second) =>
      second.fieldCount - first.fieldCount || second.headerRow.length - first.headerRow.length,
  );
  return best?.headerRow.length === 1 ? NO_DELIMITER : best?.delimiter;
}

/** Stray quotes are tolerated within a cell. Beyond it they would silently join cells or rows. */
function parseRows(text: string, delimiter: string): string[][] {
  const options = { ...CSV_OPTIONS, delimiter };
  try {
    return parse(text, { ...options, relax_quotes: false });
  } catch (error) {
    // Many TSV exports never quote, so that every quote in them is text.
    const unquotedRows = parse(text, { ...options, quote: false });
    if (delimiter === '\t' && new Set(unquotedRows.map(({ length }) => length)).size === 1) {
      return unquotedRows;
    }
    const rows = parse(text, options);
    if (rows.flat().some((cell) => cell.startsWith('"') && /[\r\n]/.test(cell))) {
      throw error;
    }
    return rows;
  }
}

/** Returns undefined unless a row of `text` names the text column and `minFieldCount` fields in all. */
export function readDelimitedTable(
  text: string,
  { minFieldCount }: { minFieldCount: number },
): ReviewTable | undefined {
  const delimiter = findDelimiter(text, minFieldCount);
  try {
    return delimiter === undefined ? undefined : findReviewTable(parseRows(text, delimiter));
  } catch (error) {
    if (error instanceof CsvError) {
      throw new AppError(
        'reviewFileUnclosedQuote',
        { rowNumber: Number(error.records) + 1 },
        { cause: error },
      );
    }
    throw error;
  }
}
