import { collapseWhitespace, foldText } from '@shelfgrade/core/text';
import { parse } from 'csv-parse/sync';
import { CSV_OPTIONS, DELIMITERS } from './readDelimitedTable';

const MIN_REPORT_COLUMN_COUNT = 2;
const HEADER_PATTERNS = {
  reason:
    /^(?:(?:return.)?reason|(?:ruckgabe|rucksende|retouren)?grund|grund der \w+|(?:motif|raison)(?: d[eu] retour)?)$/,
  comment: /comment|kommentar/,
  quantity: /^(?:(?:return.)?quantity|count|units|\w*menge|anzahl|quantite(?: retournee)?|nombre)$/,
};
/** The layout of the FBA customer returns report, for rows that were copied without its header. */
const FBA_REPORT = { columnCount: 13, columns: { quantity: 6, reason: 9, comment: 12 } };

type Columns = Record<keyof typeof HEADER_PATTERNS, number>;

function findColumns(row: string[]): Columns {
  const findColumn = (pattern: RegExp): number =>
    row.findIndex((cell) => pattern.test(foldText(cell.trim())));
  return {
    reason: findColumn(HEADER_PATTERNS.reason),
    comment: findColumn(HEADER_PATTERNS.comment),
    quantity: findColumn(HEADER_PATTERNS.quantity),
  };
}

function formatReasons(rows: string[][], columns: Columns): string {
  return rows
    .map((row) => {
      // The comment comes first because it is more specific than the code.
      const reason = [row[columns.comment], row[columns.reason]]
        .filter((cell) => cell?.trim())
        .join(' – ');
      return (
        reason && `${parseInt(row[columns.quantity] ?? '', 10) || 1}x ${collapseWhitespace(reason)}`
      );
    })
    .join('\n');
}

/**
 * Reduces the rows of a Seller Central returns report to one reason a line, since its product names
 * and dispositions would be read as reasons. Returns any other text unchanged.
 */
export function extractReturnReasons(text: string): string {
  for (const delimiter of DELIMITERS) {
    const rows = parse(text, {
      ...CSV_OPTIONS,
      delimiter,
      quote: delimiter === '\t' ? false : '"',
      skip_records_with_error: true,
    });
    const headerIndex = rows.findIndex(
      (row) => row.length >= MIN_REPORT_COLUMN_COUNT && findColumns(row).reason >= 0,
    );
    const headerRow = rows[headerIndex];
    if (headerRow) {
      return formatReasons(rows.slice(headerIndex + 1), findColumns(headerRow)).trim() || text;
    }
    if (delimiter === '\t' && rows[0]?.length === FBA_REPORT.columnCount) {
      return formatReasons(rows, FBA_REPORT.columns).trim() || text;
    }
  }
  return text;
}
