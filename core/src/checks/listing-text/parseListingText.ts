import { MAX_BULLET_LENGTH, RECOMMENDED_BULLET_COUNT } from '../../audit';
import type { Listing } from '../../listing';
import { findPageHeader } from './pageHeader';
import { hasTitleLabel, splitSections } from './sections';

/** More or longer lines than these are a description. */
const MAX_UNMARKED_BULLET_COUNT = 10;
const MAX_UNMARKED_BULLET_LENGTH = 700;
/** A document's own heading, date and author may precede the title label. */
const MAX_PREAMBLE_LINE_COUNT = 10;
/** Emojis and check marks are no markers: they are part of the text, and the audit reports them. */
const LIST_MARKER_PATTERN = /^(?:[•◦·‣]\s*|(?:[-–*]|\d{1,2}[.)])\s+)/;

export type ListingText = Omit<Listing, 'marketplace'>;

function joinLines(lines: string[] | undefined, separator: string): string | undefined {
  return lines?.filter(Boolean).map(removeListMarker).join(separator);
}

function removeListMarker(line: string): string {
  return line.replace(LIST_MARKER_PATTERN, '');
}

function isMarked(line: string): boolean {
  return LIST_MARKER_PATTERN.test(line);
}

/** Where no layout separates the two, the description is what follows five lines, or a far longer one. */
function countLeadingBullets(textLines: string[]): number {
  const lengths = textLines.slice(0, RECOMMENDED_BULLET_COUNT).map(({ length }) => length);
  const descriptionIndex = lengths.findIndex(
    (length, index) =>
      length > MAX_UNMARKED_BULLET_LENGTH ||
      (index === textLines.length - 1 &&
        length > Math.max(MAX_BULLET_LENGTH, 2 * Math.max(...lengths.slice(0, index)))),
  );
  return descriptionIndex < 0 ? lengths.length : descriptionIndex;
}

/** Returns the index of the first line after the bullet points in text that has no labels. */
function findBulletsEndIndex(lines: string[]): number {
  const textIndexes = lines.flatMap((line, index) => (line ? [index] : []));
  const startIndex = textIndexes[0] ?? 0;
  const findEndIndex = (isEnd: (line: string) => boolean): number => {
    const endIndex = lines.findIndex((line, index) => index >= startIndex && isEnd(line));
    return endIndex < 0 ? lines.length : endIndex;
  };
  const paragraphEndIndex = findEndIndex((line) => line === '');
  const paragraphLineCount = paragraphEndIndex - startIndex;
  if (isMarked(lines[startIndex] ?? '')) {
    return findEndIndex((line) => (line === '' ? paragraphLineCount > 1 : !isMarked(line)));
  }
  if (textIndexes.length < 2) {
    return 0;
  }
  const isSetApart = startIndex > 0 || paragraphLineCount < textIndexes.length;
  if (isSetApart && paragraphLineCount > 1 && paragraphLineCount <= MAX_UNMARKED_BULLET_COUNT) {
    return paragraphEndIndex;
  }
  return textIndexes[countLeadingBullets(lines.filter(Boolean))] ?? lines.length;
}

/** In a list with markers, a line without one continues the bullet point above it. */
export function parseBullets(lines: string[]): string[] {
  const textLines = lines.filter(Boolean);
  const hasMarkers = isMarked(textLines[0] ?? '');
  const bullets: string[] = [];
  for (const line of textLines) {
    bullets.push(
      hasMarkers && !isMarked(line) ? `${bullets.pop()} ${line}` : removeListMarker(line),
    );
  }
  return bullets;
}

function parseSections(lines: string[], isPage: boolean): ListingText {
  const sections = splitSections(lines, isPage);
  const unlabelled = sections.unlabelled ?? [];
  const bodyIndex = sections.title ? 0 : unlabelled.findIndex(Boolean) + 1;
  const body = unlabelled.slice(bodyIndex);
  const bulletsEndIndex = sections.description ? body.length : findBulletsEndIndex(body);
  const bullets = parseBullets(sections.bullets ?? body.slice(0, bulletsEndIndex));
  const description = (sections.description ?? body.slice(sections.bullets ? 0 : bulletsEndIndex))
    .join('\n')
    .trim();
  return {
    title: joinLines(sections.title ?? unlabelled.slice(0, bodyIndex), ' ') ?? '',
    brand: joinLines(sections.brand, ' '),
    highlights: joinLines(sections.highlights, ', '),
    bullets: bullets.length > 0 ? bullets : undefined,
    description: description || undefined,
    searchTerms: joinLines(sections.searchTerms, ' '),
  };
}

/**
 * Splits a whole listing into its fields: a copied Amazon page, a draft with English, German or
 * French labels, or a title followed by bullet points and a description. Absent fields are unknown.
 */
export function parseListingText(text: string): ListingText {
  const lines = text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[\u00a0\u202f]/g, ' ')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map((line) => line.trim());
  const textLines = lines.filter(Boolean);
  const header = hasTitleLabel(textLines.slice(0, MAX_PREAMBLE_LINE_COUNT))
    ? undefined
    : findPageHeader(textLines);
  return header
    ? { ...parseSections(textLines.slice(header.endIndex), true), ...header.fields }
    : parseSections(lines, false);
}
