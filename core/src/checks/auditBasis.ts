import { z } from 'zod';
import { auditContextSchema } from '../audit';
import { listingSchema } from '../listing';

/** Everything that a score depends on. Equal bases give equal scores on every screen. */
export const auditBasisSchema = z.object({ listing: listingSchema, context: auditContextSchema });
export type AuditBasis = z.infer<typeof auditBasisSchema>;

/** What Amazon may withhold and the seller can type in. */
export const listingAdditionsSchema = listingSchema.pick({
  description: true,
  searchTerms: true,
  rating: true,
  reviewCount: true,
});
export type ListingAdditions = z.infer<typeof listingAdditionsSchema>;

/** Changes what the seller typed in for earlier checks of a product. Other fields keep their value. */
export const additionsUpdateSchema = z.strictObject({
  additions: listingAdditionsSchema.optional(),
  clearedFields: z.array(listingAdditionsSchema.keyof()).optional(),
});
export type AdditionsUpdate = z.infer<typeof additionsUpdateSchema>;

export function updateAdditions(
  previous: ListingAdditions,
  { additions, clearedFields = [] }: AdditionsUpdate,
): ListingAdditions {
  return {
    ...previous,
    ...Object.fromEntries(clearedFields.map((field) => [field, undefined])),
    ...additions,
  };
}

/** Returns `values` with each undefined property taken from `fallback`. */
export function fillUnknownFields<Values extends object>(
  values: Values,
  fallback: Partial<NoInfer<Values>>,
): Values {
  const knownEntries = Object.entries(values).filter(([, value]) => value !== undefined);
  return { ...values, ...fallback, ...Object.fromEntries(knownEntries) };
}

/** Completes what the seller submitted for an offer with the stored basis of its product. */
export function applyAuditBasis(offer: AuditBasis, basis: AuditBasis | undefined): AuditBasis {
  return {
    listing: {
      ...fillUnknownFields(offer.listing, basis?.listing ?? {}),
      title: offer.listing.title || (basis?.listing.title ?? ''),
    },
    context: fillUnknownFields(offer.context, basis?.context ?? {}),
  };
}
