import { AppError } from '@shelfgrade/core/errors';
import { findReviewTable, type ReviewTable } from '@shelfgrade/core/review-import';
import { CsvError, parse, type Options } from 'csv-parse/sync';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_RECORD_COUNT = 60;
/** No text contains it, so it reads each line as one cell. */
const NO_DELIMITER = '\0';

const CSV_OPTIONS: Options = {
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

/** Stray quotes are tolerated within a line. Across lines they would silently join several rows. */
function parseRows(text: string, delimiter: string): string[][] {
  const rows = parse(text, { ...CSV_OPTIONS, delimiter });
  const mayJoinRows = rows.flat().some((cell) => cell.startsWith('"') && /[\r\n]/.test(cell));
  return mayJoinRows ? parse(text, { ...CSV_OPTIONS, delimiter, relax_quotes: false }) : rows;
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
