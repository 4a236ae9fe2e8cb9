import { z } from 'zod';
import { alertTypeSchema } from '../account';
import { jobSchema } from '../jobs';
import { marketplaceSchema } from '../marketplaces';
import { listingIssueSchema } from '../seller';

export const watchAlertTypeSchema = alertTypeSchema.exclude(['jobDone']);
export type WatchAlertType = z.infer<typeof watchAlertTypeSchema>;

export const alertStateSchema = z.enum(['open', 'dismissed']);
export type AlertState = z.infer<typeof alertStateSchema>;

const evidenceSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('suppressed'),
    /** True when the offer is only hidden from search and can still be bought. */
    isSearchOnly: z.boolean(),
    issues: z.array(listingIssueSchema),
  }),
  z.object({ type: z.literal('outOfStock'), inboundUnitCount: z.number() }),
  z.object({
    type: z.literal('buyBoxLost'),
    hasWinner: z.boolean(),
    /** Both prices include shipping. */
    ownPrice: z.number().optional(),
    winnerPrice: z.number().optional(),
  }),
  z.object({ type: z.literal('rankDrop'), lastPosition: z.number() }),
]);
export type Evidence = z.infer<typeof evidenceSchema>;

/** The 30-day mean, in the marketplace's currency. */
const dailySalesSchema = z.object({ revenue: z.number(), unitCount: z.number() });
export type DailySales = z.infer<typeof dailySalesSchema>;

const conditionDetailsSchema = z.object({
  title: z.string().optional(),
  thumbnailUrl: z.string().optional(),
  /** The seller's SKUs that show the condition. */
  skus: z.array(z.string()),
  evidence: evidenceSchema,
  dailySales: dailySalesSchema.optional(),
});
export type ConditionDetails = z.infer<typeof conditionDetailsSchema>;

/** What is wrong with one product on one marketplace. */
const conditionSchema = conditionDetailsSchema.extend({
  marketplace: marketplaceSchema,
  asin: z.string().optional(),
  resolvedAtMs: z.number().optional(),
  /** True when it ended because the offer was deleted or the term is no longer tracked. */
  isRemoved: z.boolean().optional(),
});
export type Condition = z.infer<typeof conditionSchema>;

const alertEventSchema = z.object({
  kind: z.enum(['raised', 'resolved', 'removed', 'dismissed', 'restored']),
  atMs: z.number(),
  marketplaces: z.array(marketplaceSchema),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;

const alertBaseSchema = z.object({
  id: z.string(),
  state: alertStateSchema,
  /** Increases each time the alert is raised. Dismiss and restore name the version they apply to. */
  version: z.number(),
  /** When the current version was raised. */
  createdAtMs: z.number(),
  /** When the condition was last observed. */
  updatedAtMs: z.number(),
  dismissedAtMs: z.number().optional(),
  /** Oldest first. */
  timeline: z.array(alertEventSchema),
});

export const watchAlertSchema = alertBaseSchema.extend({
  type: watchAlertTypeSchema,
  term: z.string().optional(),
  conditions: z.array(conditionSchema).min(1),
});
export type WatchAlert = z.infer<typeof watchAlertSchema>;

const jobAlertSchema = alertBaseSchema.extend({
  type: z.literal('jobDone'),
  job: jobSchema.pick({ id: true, kind: true, status: true, subject: true }),
});
export type JobAlert = z.infer<typeof jobAlertSchema>;

export const alertSchema = z.discriminatedUnion('type', [watchAlertSchema, jobAlertSchema]);
export type Alert = z.infer<typeof alertSchema>;
