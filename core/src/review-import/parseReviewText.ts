import {
  BADGE_PATTERN,
  DATE_PREFIX_PATTERN,
  FOOTER_PATTERN,
  HELPFUL_BUTTON_PATTERN,
  MEDIA_PATTERN,
  PRODUCT_SUMMARY_PATTERN,
  STAR_LINE_PATTERN,
} from './pagePatterns';
import { findReviewTable, mapReviewRows, type ReviewTable } from './mapReviewRows';
import { parseDate } from './parseDate';
import { cleanText, parseRating, parseVariant, startsWithVariantKey } from './parseFields';
import {
  createReviewImport,
  MAX_VARIANT_LENGTH,
  type Review,
  type ReviewImport,
  type SkipReason,
} from './review';

/** A title and a badge can lie between the star line and the date line. */
const MAX_DATE_LINE_OFFSET = 3;
const MAX_BARE_DATE_LENGTH = 20;
const MAX_NAME_LENGTH = 50;
/** Spreadsheets quote a copied cell that has a line break. */
const QUOTED_CELL_PATTERN = /(?<=^|\t)"((?:[^"\t]|""){1,20000})"(?=\t|$)/gm;
const TYPED_RATING_PATTERN =
  /^((?:[★☆⭐]\uFE0F?){1,5}|[1-5](?:[.,]\d)? ?\/ ?5(?![\d/])|[1-5] ?(?:★|(?:stars?|Sterne?|étoiles?)(?= ?[-–:.\n])))[-–:.,\s]*/iu;

/** The lines from a review's stars, or its title where stars were not copied, to its date. */
interface ReviewHeader extends Omit<Review, 'text'> {
  startIndex: number;
  endIndex: number;
}

function parseLabelledDate(line: string): string | undefined {
  return DATE_PREFIX_PATTERN.test(line) ? parseDate(line) : undefined;
}

function parseDateLine(line: string): string | undefined {
  return line.length <= MAX_BARE_DATE_LENGTH && /\D/.test(line)
    ? parseDate(line)
    : parseLabelledDate(line);
}

function removeBadge(line: string): string {
  return line.replace(BADGE_PATTERN, '').trim();
}

function parseRatedHeader(lines: string[], startIndex: number): ReviewHeader | undefined {
  const [, ratingText = '', remainder = ''] = STAR_LINE_PATTERN.exec(lines[startIndex] ?? '') ?? [];
  const rating = parseRating(ratingText);
  // A fraction is the average rating of a product.
  if (typeof rating !== 'number' || !Number.isInteger(rating)) {
    return undefined;
  }
  const nextLines = lines.slice(startIndex + 1, startIndex + 1 + MAX_DATE_LINE_OFFSET);
  const boundaryOffset = nextLines.findIndex(
    (line) => STAR_LINE_PATTERN.test(line) || parseDateLine(line),
  );
  const date = parseDateLine(nextLines[boundaryOffset] ?? '');
  if (date) {
    const title = [remainder, ...nextLines.slice(0, boundaryOffset)].map(removeBadge).find(Boolean);
    return { startIndex, endIndex: startIndex + boundaryOffset + 2, rating, title, date };
  }
  // Without a date, only Amazon's "5.0" tells a header from a buyer's "5 out of 5 stars from me".
  const isHeader =
    ratingText.length > 1 && !PRODUCT_SUMMARY_PATTERN.test(remainder || (nextLines[0] ?? ''));
  return isHeader
    ? { startIndex, endIndex: startIndex + 1, rating, title: removeBadge(remainder) || undefined }
    : undefined;
}

/** Some browsers do not copy the hidden text of the stars. The title then precedes the date. */
function parseUnratedHeader(lines: string[], dateIndex: number): ReviewHeader | undefined {
  const date = parseLabelledDate(lines[dateIndex] ?? '');
  return date
    ? {
        startIndex: Math.max(dateIndex - 1, 0),
        endIndex: dateIndex + 1,
        title: lines[dateIndex - 1],
        date,
      }
    : undefined;
}

function findHeaders(lines: string[]): ReviewHeader[] {
  const headers: ReviewHeader[] = [];
  let lineIndex = 0;
  while (lineIndex < lines.length) {
    const header = parseRatedHeader(lines, lineIndex) ?? parseUnratedHeader(lines, lineIndex);
    if (header) {
      headers.push(header);
    }
    lineIndex = header?.endIndex ?? lineIndex + 1;
  }
  return headers;
}

/** Returns the number of variant and badge lines at the start of `lines`. */
function countVariantLines(lines: string[]): number {
  const [firstLine = ''] = lines;
  const badgeIndex = lines.slice(0, 3).findIndex((line) => BADGE_PATTERN.test(line));
  const hasBadgeLine =
    badgeIndex >= 0 &&
    lines.slice(0, badgeIndex + 1).every((line) => line.includes(':') || removeBadge(line) === '');
  if (hasBadgeLine) {
    return badgeIndex + 1;
  }
  const isVariant =
    firstLine.length <= MAX_VARIANT_LENGTH &&
    startsWithVariantKey(firstLine) &&
    !/[.!?]$/.test(firstLine);
  return isVariant ? 1 : 0;
}

function isReviewerName(line: string): boolean {
  return (
    line.length <= MAX_NAME_LENGTH &&
    line.split(' ').length <= 4 &&
    !/(?:\p{Ll}{3}\.|[!?])$/u.test(line)
  );
}

/** Returns the text among `lines`, without the footer and the name that starts the next review. */
function extractText(lines: string[], mayEndWithName: boolean): string {
  // A review may consist of the very word that labels the button below it.
  const hasButtonLabelAsText = lines.filter((line) => HELPFUL_BUTTON_PATTERN.test(line)).length > 1;
  const footerIndex = lines.findIndex(
    (line, index) => FOOTER_PATTERN.test(line) && !(index === 0 && hasButtonLabelAsText),
  );
  if (footerIndex >= 0) {
    return lines.slice(0, footerIndex).join('\n');
  }
  const endsWithName = mayEndWithName && isReviewerName(lines[lines.length - 1] ?? '');
  return (endsWithName ? lines.slice(0, -1) : lines).join('\n');
}

function parsePage(lines: string[], headers: ReviewHeader[]): (Review | SkipReason)[] {
  const hasNames = headers[0]?.startIndex !== 0;
  const reviews = headers.map(({ endIndex, rating, title, date }, headerIndex) => {
    const nextHeader = headers[headerIndex + 1];
    const bodyLines = lines.slice(endIndex, nextHeader?.startIndex);
    const variantLineCount = countVariantLines(bodyLines);
    const textLines = bodyLines.slice(variantLineCount);
    return {
      rating,
      title,
      date,
      variant: parseVariant(bodyLines.slice(0, variantLineCount).map(removeBadge).join(' ')),
      text: extractText(textLines, nextHeader !== undefined && (hasNames || textLines.length > 1)),
    };
  });
  const startsInsideReview = lines
    .slice(0, headers[0]?.startIndex)
    .some((line) => HELPFUL_BUTTON_PATTERN.test(line));
  return startsInsideReview ? ['incomplete', ...reviews] : reviews;
}

function parseParagraph(paragraph: string): Review {
  const text = paragraph.replace(/^(?:[-•]|\d{1,4}[.)]) /, '');
  const [firstLine = '', ...otherLines] = text.split('\n');
  const starLine = STAR_LINE_PATTERN.exec(firstLine);
  const rating = parseRating((starLine ?? TYPED_RATING_PATTERN.exec(text))?.[1] ?? '');
  if (typeof rating !== 'number') {
    return { text };
  }
  return {
    rating,
    text: starLine
      ? [starLine[2], ...otherLines].join('\n').trim()
      : text.replace(TYPED_RATING_PATTERN, ''),
  };
}

/** Reads one review per paragraph or, when `lines` has no empty line, one per line. */
function parseParagraphs(lines: string[]): Review[] {
  const text = lines
    .filter((line) => !FOOTER_PATTERN.test(line))
    .map((line) => line.replace(/^(?:[-_=]{3,}|```\w*)$/, ''))
    .join('\n')
    .trim();
  return text
    .split(text.includes('\n\n') ? /\n{2,}/ : '\n')
    .filter(Boolean)
    .map(parseParagraph);
}

/** Returns the table of cells that were copied from a spreadsheet with their header. */
function findCopiedTable(text: string): ReviewTable | undefined {
  const table = text.includes('\t')
    ? findReviewTable(
        text
          .replace(QUOTED_CELL_PATTERN, (_, cell: string) =>
            cell.replace(/\s+/g, ' ').replaceAll('""', '"'),
          )
          .split(/[\r\n]/)
          .map((line) => line.split('\t')),
      )
    : undefined;
  return table && table.fieldCount > 1 ? table : undefined;
}

/** True for a page or table, which may hold reviewers' names, and false for plain paragraphs. */
export function isReviewPage(text: string): boolean {
  return (
    findCopiedTable(text) !== undefined ||
    findHeaders(cleanText(text).split('\n').filter(Boolean)).length > 0
  );
}

/** Reads reviews that were copied from an Amazon page or a spreadsheet, or typed as plain paragraphs. */
export function parseReviewText(text: string): ReviewImport {
  const table = findCopiedTable(text);
  if (table) {
    return mapReviewRows([table]);
  }
  const allLines = cleanText(text)
    .split('\n')
    .filter((line) => !MEDIA_PATTERN.test(line));
  const lines = allLines.filter(Boolean);
  const headers = findHeaders(lines);
  return createReviewImport(
    headers.length > 0 ? parsePage(lines, headers) : parseParagraphs(allLines),
  );
}
