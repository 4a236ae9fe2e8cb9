import { AppError } from '@shelfgrade/core/errors';
import { findReviewTable } from '@shelfgrade/core/review-import';

const MAX_NESTING_DEPTH = 6;
const MAX_COLUMN_COUNT = 200;

type JsonRecord = Record<string, unknown>;

function isRecord(value: unknown): value is JsonRecord {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Parses one JSON document, or JSON Lines when each line is an object. */
function parseJson(text: string): unknown {
  const lines = text
    .split(/[\r\n]/)
    .map((line) => line.trim())
    .filter(Boolean);
  const isJsonLines = lines.every((line) => line.startsWith('{') && line.endsWith('}'));
  try {
    return JSON.parse(isJsonLines ? `[${lines.join(',')}]` : text);
  } catch (error) {
    throw new AppError('reviewFileDamaged', { format: 'JSON' }, { cause: error });
  }
}

/** Returns the objects at each path of `values`, so that the reviews of all pages form one list. */
function listRecordGroups(values: unknown[], depth: number): JsonRecord[][] {
  const records = values.flat(2).filter(isRecord);
  if (records.length === 0 || depth > MAX_NESTING_DEPTH) {
    return [];
  }
  const nestedGroups = listKeys(records).flatMap((key) =>
    listRecordGroups(
      records.map((record) => record[key]),
      depth + 1,
    ),
  );
  return [records, ...nestedGroups];
}

function listKeys(records: JsonRecord[]): string[] {
  return [...new Set(records.flatMap(Object.keys))].slice(0, MAX_COLUMN_COUNT);
}

/** Formats a scalar, a list, or a wrapper such as `{ "value": 4 }` or `{ "raw": "…", "utc": "…" }`. */
function formatCell(value: unknown): string {
  const scalars = [value]
    .flat()
    .map((item) =>
      isRecord(item) ? (item.value ?? item.ratingValue ?? Object.values(item)[0]) : item,
    );
  return scalars
    .filter((scalar) => typeof scalar === 'string' || typeof scalar === 'number')
    .join(', ');
}

function convertToRows(records: JsonRecord[]): string[][] {
  const keys = listKeys(records);
  return [keys, ...records.map((record) => keys.map((key) => formatCell(record[key])))];
}

/** Returns the objects of a JSON export that look most like reviews, as rows under a header row. */
export function readJsonRows(text: string): string[][] {
  const document = parseJson(text);
  if (Array.isArray(document) && document.length === 0) {
    throw new AppError('reviewFileEmpty');
  }
  const [best] = listRecordGroups([document], 0)
    .map(convertToRows)
    .map((rows) => ({ rows, fieldCount: findReviewTable(rows)?.fieldCount ?? 0 }))
    .sort(
      (first, second) =>
        second.fieldCount - first.fieldCount || second.rows.length - first.rows.length,
    );
  return best?.rows ?? [];
}
