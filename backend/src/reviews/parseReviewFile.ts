import { AppError } from '@shelfgrade/core/errors';
import { MAX_REVIEW_FILE_BYTES } from '@shelfgrade/core/limits';
import {
  findReviewCountError,
  findReviewTable,
  mapReviewRows,
  parseReviewText,
  type ReviewImport,
  type ReviewTable,
} from '@shelfgrade/core/review-import';
import { readDelimitedTable } from './readDelimitedTable';
import { readJsonRows } from './readJsonRows';
import { readWorkbookSheets } from './readWorkbookSheets';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const UNSUPPORTED_EXTENSION_PATTERN =
  /\.(?:xlsb?|ods|numbers|pdf|docx?|rtf|html?|xml|zip|png|jpe?g|heic)$/i;
const JSON_START_PATTERN = /^\s*(?:\{|\[\s*[[{"\]])/;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new AppError('reviewFileNotUtf8', undefined, { cause: error });
  }
}

/** A workbook may have several sheets of reviews. Beside those with stars, other sheets are notes. */
function mapTables(candidates: (ReviewTable | undefined)[]): ReviewImport {
  const tables = candidates.filter((table) => table !== undefined);
  if (tables.length === 0) {
    throw new AppError('reviewFileWithoutTextColumn');
  }
  const ratedTables = tables.filter(({ columns }) => columns.rating !== undefined);
  return mapReviewRows(ratedTables.length > 0 ? ratedTables : tables);
}

async function readReviews(bytes: Uint8Array, fileName: string): Promise<ReviewImport> {
  if (ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length)) || /\.xlsx$/i.test(fileName)) {
    return mapTables((await readWorkbookSheets(bytes)).map(findReviewTable));
  }
  const text = decodeText(bytes);
  if (text.trim() === '') {
    throw new AppError('reviewFileEmpty');
  }
  if (/\.(?:jsonl?|ndjson)$/i.test(fileName) || JSON_START_PATTERN.test(text)) {
    return mapTables([findReviewTable(readJsonRows(text))]);
  }
  const isPlainTextFile = /\.txt$/i.test(fileName);
  const table = readDelimitedTable(text, { minFieldCount: isPlainTextFile ? 2 : 1 });
  return !table && isPlainTextFile ? parseReviewText(text) : mapTables([table]);
}

/**
 * Reads a CSV, TSV, XLSX or JSON export, or a page saved as text. Throws an AppError that names
 * the cause when the file is unreadable or has no entries.
 */
export async function parseReviewFile(bytes: Uint8Array, fileName: string): Promise<ReviewImport> {
  if (bytes.length > MAX_REVIEW_FILE_BYTES) {
    throw new AppError('reviewFileTooLarge');
  }
  if (UNSUPPORTED_EXTENSION_PATTERN.test(fileName)) {
    throw new AppError('reviewFileUnsupported');
  }
  const reviewImport = await readReviews(bytes, fileName);
  if (reviewImport.reviews.length + Object.keys(reviewImport.skippedCounts).length === 0) {
    throw new AppError('reviewFileEmpty');
  }
  const countError = findReviewCountError(reviewImport.reviews);
  if (countError) {
    throw countError;
  }
  return reviewImport;
}
