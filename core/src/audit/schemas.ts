import { z } from 'zod';
import { severitySchema } from '../rules';
import { competitorTermSchema } from '../search-terms';
import { RULE_IDS } from './rules';

export const AUDIT_CATEGORIES = [
  'title',
  'images',
  'bullets',
  'description',
  'searchTerms',
  'reviews',
] as const;
const auditCategorySchema = z.enum(AUDIT_CATEGORIES);
export type AuditCategory = z.infer<typeof auditCategorySchema>;

export const TEXT_FIELDS = [
  'title',
  'highlights',
  'bullets',
  'description',
  'searchTerms',
] as const;
export type TextField = (typeof TEXT_FIELDS)[number];

export const AUDIT_FIELDS = [...TEXT_FIELDS, 'images', 'reviews', 'productSafety'] as const;
const auditFieldSchema = z.enum(AUDIT_FIELDS);
export type AuditField = z.infer<typeof auditFieldSchema>;

export const mainImageMeasurementsSchema = z.object({
  widthPx: z.number(),
  heightPx: z.number(),
  /** Undefined, like `fillRatio`, when the pixels could not be read. */
  hasWhiteBackground: z.boolean().optional(),
  /** The longer side of the product's bounding box, as a share of the image's side. */
  fillRatio: z.number().optional(),
});
export type MainImageMeasurements = z.infer<typeof mainImageMeasurementsSchema>;

/** What an audit knows besides the listing. An undefined part is unknown. */
export const auditContextSchema = z.object({
  /** From `getCompetitorTerms`. */
  competitorTerms: z.array(competitorTermSchema).optional(),
  mainImage: mainImageMeasurementsSchema.optional(),
  /** Amazon's review topics. `mentionRatio` is the share of reviews that mention one, 0 to 1. */
  reviewTopics: z
    .array(
      z.object({
        label: z.string(),
        sentiment: z.enum(['positive', 'negative']),
        mentionRatio: z.number(),
      }),
    )
    .optional(),
  /** The GPSR attributes, which Amazon returns only for the seller's own listing. */
  productSafety: z
    .object({
      /** `gpsr_manufacturer_reference` */
      hasManufacturer: z.boolean(),
      /** `dsa_responsible_party_address` */
      hasResponsiblePerson: z.boolean(),
      /** `gpsr_safety_attestation` or `compliance_media` */
      hasSafetyInformation: z.boolean(),
    })
    .optional(),
  isVariationParent: z.boolean().optional(),
});
export type AuditContext = z.infer<typeof auditContextSchema>;

const quoteSchema = z.object({
  text: z.string(),
  /** The range in the field's text, or in the bullet at `bulletIndex`. */
  startIndex: z.int(),
  endIndex: z.int(),
  bulletIndex: z.int().optional(),
  /** Safer wording for `text`. */
  replacement: z.string().optional(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const findingSchema = z.object({
  /** `${field}-${ruleId}`: unique in a result, and the same in every check of a listing. */
  id: z.string(),
  ruleId: z.enum(RULE_IDS),
  category: auditCategorySchema,
  field: auditFieldSchema,
  severity: severitySchema,
  /** How far the score rises with this finding's fix. 0 is less than one point. */
  points: z.int(),
  parameters: z.record(z.string(), z.union([z.string(), z.number()])),
  /** The first places where the rule is broken; empty for a rule about the whole field. */
  quotes: z.array(quoteSchema),
});
export type Finding = z.infer<typeof findingSchema>;

/** 0 to 1 for each category. A category without an entry is not assessed. */
export const categoryRatiosSchema = z.partialRecord(auditCategorySchema, z.number());
export type CategoryRatios = z.infer<typeof categoryRatiosSchema>;

export const auditResultSchema = z.object({
  score: z.int(),
  categoryRatios: categoryRatiosSchema,
  /** Whole points out of CATEGORY_WEIGHTS. A category without an entry is not assessed. */
  categoryScores: z.partialRecord(auditCategorySchema, z.int()),
  /** The most valuable first. */
  findings: z.array(findingSchema),
  missingTerms: z.array(competitorTermSchema),
  /** False on marketplaces where only the language-independent rules run. */
  hasWordingRules: z.boolean(),
});
export type AuditResult = z.infer<typeof auditResultSchema>;
