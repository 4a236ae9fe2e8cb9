import { findColumns, type ColumnIndexes } from './findColumns';
import { findDateOrder, parseDate } from './parseDate';
import { cleanText, parseRating, parseVariant } from './parseFields';
import { STAR_LINE_PATTERN } from './pagePatterns';
import { createReviewImport, type Review, type ReviewImport, type SkipReason } from './review';

const MAX_TITLE_ROW_COUNT = 30;
const SAMPLE_ROW_COUNT = 20;
const MISSING_VALUE_PATTERN = /^(?:#?n\/a|NA|NaN|null|undefined|[-–—])$/i;
const HTML_LINE_BREAK_PATTERN = /<br ?\/?>|<\/(?:p|div)>/gi;
const HTML_TAG_PATTERN = /<\/?(?:a|b|i|u|p|em|strong|span|div)(?: [\w-]{1,30}=[^<>]{1,500})?>/gi;
const HTML_ENTITIES: Partial<Record<string, string>> = {
  '&amp;': '&',
  '&quot;': '"',
  '&#34;': '"',
  '&#39;': "'",
  '&apos;': "'",
  '&lt;': '<',
  '&gt;': '>',
  '&nbsp;': ' ',
};

export interface ReviewTable {
  headerRow: string[];
  dataRows: string[][];
  columns: ColumnIndexes;
  /** The number of review fields that `headerRow` names. */
  fieldCount: number;
}

/** Returns a cell as plain text: scrapers leave HTML tags and entities in it. */
function readCell(row: string[], columnIndex: number | undefined): string {
  const cell = row[columnIndex ?? -1] ?? '';
  const text = cleanText(
    cell
      .replace(HTML_LINE_BREAK_PATTERN, '\n')
      .replace(HTML_TAG_PATTERN, '')
      .replace(/&#?\w{2,4};/g, (entity) => HTML_ENTITIES[entity] ?? entity),
  );
  return MISSING_VALUE_PATTERN.test(text) ? '' : text;
}

function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** Exports that were joined into one file repeat the header. */
function isRepeatedHeader(row: string[], headerRow: string[]): boolean {
  return headerRow.every((header, index) => header.trim() === (row[index] ?? '').trim());
}

/** Returns the table under the row that names the most fields, provided that one is the text. */
export function findReviewTable(allRows: string[][]): ReviewTable | undefined {
  const rows = allRows.filter(hasContent);
  const [header] = rows
    .slice(0, MAX_TITLE_ROW_COUNT + 1)
    .map((headerRow, rowIndex) => {
      const sampleRows = rows.slice(rowIndex + 1, rowIndex + 1 + SAMPLE_ROW_COUNT);
      const columns = findColumns(headerRow, (columnIndex) => {
        const cells = sampleRows.map((row) => readCell(row, columnIndex)).filter(Boolean);
        return (
          cells.filter((cell) => typeof parseRating(cell) === 'number').length > cells.length / 2
        );
      });
      const fieldCount = Object.values(columns).filter(
        (columnIndex) => columnIndex !== undefined,
      ).length;
      return { headerRow, rowIndex, columns, fieldCount };
    })
    .filter(({ columns }) => columns.text !== undefined)
    .sort((first, second) => second.fieldCount - first.fieldCount);
  return header && { ...header, dataRows: rows.slice(header.rowIndex + 1) };
}

/** Turns the rows of any export format into reviews. */
export function mapReviewRows(tables: ReviewTable[]): ReviewImport {
  const entries: (Review | SkipReason)[] = [];
  let unreadableDateCount = 0;
  for (const { headerRow, dataRows, columns } of tables) {
    const dateOrder = findDateOrder(dataRows.map((row) => readCell(row, columns.date)));
    for (const row of dataRows.filter((cells) => !isRepeatedHeader(cells, headerRow))) {
      const rating = parseRating(readCell(row, columns.rating));
      if (hasContent(row.slice(headerRow.length))) {
        entries.push('extraCells');
      } else if (rating === 'invalid') {
        entries.push('invalidRating');
      } else {
        const dateText = readCell(row, columns.date);
        const date = parseDate(dateText, dateOrder);
        unreadableDateCount += Number(dateText !== '' && !date);
        entries.push({
          text: readCell(row, columns.text),
          title:
            readCell(row, columns.title).replace(/\n+/g, ' ').replace(STAR_LINE_PATTERN, '$2') ||
            undefined,
          rating,
          date,
          variant: parseVariant(readCell(row, columns.variant)),
        });
      }
    }
  }
  return createReviewImport(entries, unreadableDateCount);
}
