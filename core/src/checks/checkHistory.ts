import { z } from 'zod';
import { categoryRatiosSchema, findingSchema, getScoreChange, type AuditResult } from '../audit';
import type { Listing } from '../listing';
import { asinSchema, marketplaceSchema } from '../marketplaces';
import { collapseWhitespace } from '../text';
import type { AuditBasis } from './auditBasis';

const HASH_MULTIPLIER = 257;
/** The largest prime below 2^44, so that each step of the hash stays a safe integer. */
const HASH_MODULUS = 2 ** 44 - 17;

const findingSummarySchema = findingSchema.pick({
  id: true,
  ruleId: true,
  category: true,
  field: true,
});
type FindingSummary = z.infer<typeof findingSummarySchema>;

/** One check of a product, reduced to what later checks are compared with. */
export const checkEntrySchema = z.object({
  jobId: z.string(),
  checkedAtMs: z.number(),
  score: z.int(),
  categoryRatios: categoryRatiosSchema,
  findings: z.array(findingSummarySchema),
  unknownFields: z.array(z.string()),
});
export type CheckEntry = z.infer<typeof checkEntrySchema>;

export const checkChangesSchema = z.object({
  previousCheckedAtMs: z.number(),
  /** Over the categories that were assessed both times. */
  scoreChange: z.int(),
  fixedFindings: z.array(findingSummarySchema),
  newFindings: z.array(findingSummarySchema),
});
type CheckChanges = z.infer<typeof checkChangesSchema>;

/** A row of the history: a product with its latest check. */
export const checkedProductSchema = z.object({
  productKey: z.string(),
  jobId: z.string(),
  marketplace: marketplaceSchema,
  /** Undefined for pasted text. */
  asin: asinSchema.optional(),
  title: z.string(),
  score: z.int(),
  scoreChange: z.int(),
  /** The most valuable first. */
  topFindings: z.array(findingSchema.pick({ ruleId: true, field: true, points: true })),
  checkedAtMs: z.number(),
});
export type CheckedProduct = z.infer<typeof checkedProductSchema>;

/** The length of "Start here". */
export const TOP_FINDING_COUNT = 3;

/** Identifies a product across checks and drafts: by its ASIN, or by the title of pasted text. */
export function getProductKey(
  { marketplace, title }: Pick<Listing, 'marketplace' | 'title'>,
  asin?: string,
): string {
  if (asin) {
    return `${marketplace}-${asin}`;
  }
  const titleHash = [...collapseWhitespace(title).toLowerCase()].reduce(
    (hash, character) => (hash * HASH_MULTIPLIER + (character.codePointAt(0) ?? 0)) % HASH_MODULUS,
    0,
  );
  return `${marketplace}-text-${titleHash.toString(36)}`;
}

export function createCheckEntry(
  { listing, context }: AuditBasis,
  result: AuditResult,
  check: Pick<CheckEntry, 'jobId' | 'checkedAtMs'>,
): CheckEntry {
  const { bullets, description, searchTerms, rating } = listing;
  const unknownFields = Object.entries({
    bullets,
    description,
    searchTerms,
    reviews: rating,
    productSafety: context.productSafety,
  }).flatMap(([field, value]) => (value === undefined ? [field] : []));
  return checkEntrySchema.parse({ ...result, ...check, unknownFields });
}

/** A finding that appears or disappears only because data did is neither new nor fixed. */
export function compareChecks(previous: CheckEntry, current: CheckEntry): CheckChanges {
  const isComparable = ({ category, field }: FindingSummary): boolean =>
    previous.categoryRatios[category] !== undefined &&
    current.categoryRatios[category] !== undefined &&
    previous.unknownFields.includes(field) === current.unknownFields.includes(field);
  const subtractFindings = (first: CheckEntry, second: CheckEntry): FindingSummary[] =>
    first.findings.filter(
      (finding) => isComparable(finding) && !second.findings.some(({ id }) => id === finding.id),
    );
  return {
    previousCheckedAtMs: previous.checkedAtMs,
    scoreChange: getScoreChange(previous.categoryRatios, current.categoryRatios),
    fixedFindings: subtractFindings(previous, current),
    newFindings: subtractFindings(current, previous),
  };
}
