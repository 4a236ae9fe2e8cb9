import { AppError } from '@shelfgrade/core/errors';
import { findReviewTable } from '@shelfgrade/core/review-import';

const MAX_NESTING_DEPTH = 6;
const MAX_COLUMN_COUNT = 200;
const REVIEW_LIST_KEY_PATTERN = /(?:reviews?|rezensionen|bewertungen|avis)$/i;

type JsonRecord = Record<string, unknown>;

function isRecord(value: unknown): value is JsonRecord {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function listValues(value: unknown): unknown[] {
  return typeof value === 'object' && value !== null ? Object.values(value) : [];
}

/** Parses one JSON document, or JSON Lines when each line is an object. */
function parseJson(text: string): unknown {
  const lines = text
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter(Boolean);
  const isJsonLines =
    lines.length > 1 && lines.every((line) => line.startsWith('{') && line.endsWith('}'));
  try {
    return JSON.parse(isJsonLines ? `[${lines.join(',')}]` : text);
  } catch (error) {
    throw new AppError('reviewFileDamaged', { format: 'JSON' }, { cause: error });
  }
}

function listKeys(records: JsonRecord[]): string[] {
  return [...new Set(records.flatMap(Object.keys))].slice(0, MAX_COLUMN_COUNT);
}

/** Returns the objects at each path of `values`, so that the reviews of all pages form one list. */
function listRecordGroups(values: unknown[], depth: number): JsonRecord[][] {
  const records = values.flat(2).filter(isRecord);
  if (records.length === 0 || depth > MAX_NESTING_DEPTH) {
    return [];
  }
  const keys = listKeys(records);
  // Keys that all have a digit are review IDs or ASINs, not field names.
  if (keys.every((key) => /\d/.test(key))) {
    return listRecordGroups(records.flatMap(listValues), depth + 1);
  }
  const nestedGroups = keys.flatMap((key) =>
    listRecordGroups(
      records.map((record) => record[key]),
      depth + 1,
    ),
  );
  // A product has a title, a description and a rating, as its reviews do.
  const isProduct = keys.some(
    (key) =>
      REVIEW_LIST_KEY_PATTERN.test(key) && records.some((record) => Array.isArray(record[key])),
  );
  return isProduct ? nestedGroups : [records, ...nestedGroups];
}

/** Formats a scalar, a list, or a wrapper such as `{ "value": 4 }` or `{ "Size": "L" }`. */
function formatCell(value: unknown): string {
  const scalars = [value]
    .flat()
    .map((item) =>
      isRecord(item) ? (item.value ?? item.ratingValue ?? listValues(item)[0]) : item,
    );
  return scalars
    .filter((scalar) => typeof scalar === 'string' || typeof scalar === 'number')
    .join(', ');
}

/** Adds the fields of nested objects, so that `{ review: { text } }` has the column "review text". */
function flattenRecord(record: JsonRecord): JsonRecord {
  const nestedEntries = Object.entries(record).flatMap(([key, value]) =>
    isRecord(value)
      ? Object.entries(value).map(([nestedKey, nestedValue]) => [
          `${key} ${nestedKey}`,
          nestedValue,
        ])
      : [],
  );
  return { ...record, ...Object.fromEntries(nestedEntries) };
}

function convertRecords(nestedRecords: JsonRecord[]): string[][] {
  const records = nestedRecords.map(flattenRecord);
  const keys = listKeys(records);
  return [keys, ...records.map((record) => keys.map((key) => formatCell(record[key])))];
}

function isColumn(value: unknown): boolean {
  return (
    typeof value === 'object' &&
    value !== null &&
    Object.entries(value).every(([index, cell]) => /^\d+$/.test(index) && !isRecord(cell))
  );
}

/** Converts `{ text: { 0: …, 1: … } }`, the default of pandas. */
function convertColumns(document: JsonRecord): string[][] {
  const keys = listKeys([document]).filter((key) => isColumn(document[key]));
  const columns = keys.map((key) => listValues(document[key]));
  const rowCount = Math.max(0, ...columns.map(({ length }) => length));
  return [
    keys,
    ...Array.from({ length: rowCount }, (_, rowIndex) =>
      columns.map((column) => formatCell(column[rowIndex])),
    ),
  ];
}

/** Converts a list of rows, or of review texts. */
function convertList(items: unknown[]): string[][] {
  if (items.length === 0) {
    throw new AppError('reviewFileEmpty');
  }
  return items.every((item) => typeof item === 'string')
    ? [['text'], ...items.map((text) => [text])]
    : items.filter(Array.isArray).map((row) => row.map(formatCell));
}

/** Returns the part of a JSON export that looks most like reviews, as rows under a header row. */
export function readJsonRows(text: string): string[][] {
  const document = parseJson(text);
  const [best] = [
    ...listRecordGroups([document], 0).map(convertRecords),
    isRecord(document) ? convertColumns(document) : convertList(listValues(document)),
  ]
    .map((rows) => ({ rows, fieldCount: findReviewTable(rows)?.fieldCount ?? 0 }))
    .sort(
      (first, second) =>
        second.fieldCount - first.fieldCount || second.rows.length - first.rows.length,
    );
  return best?.rows ?? [];
}
