import { z } from 'zod';
import { watchAlertTypeSchema, type ConditionDetails } from '../alerts';
import { marketplaceSchema } from '../marketplaces';

/** One condition that the watchdog looks for. `sku` is set only where the offer has no ASIN. */
const watchTargetSchema = z.object({
  type: watchAlertTypeSchema,
  marketplace: marketplaceSchema,
  asin: z.string().optional(),
  sku: z.string().optional(),
  term: z.string().optional(),
});
type WatchTarget = z.infer<typeof watchTargetSchema>;

/** What the watchdog remembers about a target between runs. */
export const observationSchema = z.object({
  target: watchTargetSchema,
  /** `held` and `suspected` apply to the Buy Box alone. Any other healthy target has no observation. */
  status: z.enum(['held', 'suspected', 'active']),
  /** The SKUs that showed an active condition. */
  skus: z.array(z.string()).optional(),
});
export type Observation = z.infer<typeof observationSchema>;

/**
 * What one run found out about a target. A target whose read failed has no reading.
 * `inapplicable`: the offer is not on sale, so it can neither hold nor lose the Buy Box.
 * `removed`: the offer or tracked term no longer exists.
 */
export type Reading =
  | { target: WatchTarget; status: 'present'; details: ConditionDetails }
  | { target: WatchTarget; status: 'absent' | 'inapplicable' | 'removed' };

export function getTargetKey({ type, marketplace, asin, sku, term }: WatchTarget): string {
  return JSON.stringify([type, marketplace, asin, sku, term]);
}

/** Targets with the same key share one alert: one per type and term, ASIN or else SKU. */
export function getAlertKey({ type, asin, sku, term }: WatchTarget): string {
  return JSON.stringify(term === undefined ? [type, asin, sku] : [type, term]);
}
