import { z } from 'zod';
import type { JobContract } from '../jobs';
import { productReferenceSchema } from '../product-id';
import { productSummarySchema } from './sources';

/** From the root to the leaf. */
const browsePathSchema = z.array(z.object({ id: z.string(), name: z.string() }));
export type BrowsePath = z.infer<typeof browsePathSchema>;

const categoryShareSchema = z.object({
  browsePath: browsePathSchema,
  listingCount: z.int(),
  isCurrent: z.boolean(),
});
export type CategoryShare = z.infer<typeof categoryShareSchema>;

const inputSchema = z.strictObject({ product: productReferenceSchema });

const outputSchema = z.object({
  product: productSummarySchema,
  browsePath: browsePathSchema,
  productType: z.string().optional(),
  /** Amazon's recommendations for the title, best first. Undefined when Amazon did not answer. */
  recommendedProductTypes: z
    .array(z.object({ name: z.string(), displayName: z.string() }))
    .optional(),
  searchTerm: z.string(),
  /** Where the results for `searchTerm` sit, the most used first. Undefined when Amazon did not answer. */
  competitorCategories: z.array(categoryShareSchema).optional(),
});
export type CategoryCheckOutput = z.infer<typeof outputSchema>;

export const categoryCheckContract: JobContract<
  z.infer<typeof inputSchema>,
  CategoryCheckOutput
> = { kind: 'categoryCheck', inputSchema, outputSchema };

export type CategoryVerdict = 'matches' | 'differs' | 'unknown';

const MIN_LEADING_LISTING_COUNT = 3;
/** A category is an accepted choice when it has this share of the leading category's listings. */
const MIN_ACCEPTED_RATIO = 0.5;

export function countByCategory(
  competitorPaths: BrowsePath[],
  currentPath: BrowsePath,
): CategoryShare[] {
  const shares = new Map<string, CategoryShare>();
  for (const browsePath of competitorPaths) {
    const id = browsePath.at(-1)?.id;
    if (id !== undefined) {
      shares.set(id, {
        browsePath,
        listingCount: (shares.get(id)?.listingCount ?? 0) + 1,
        isCurrent: id === currentPath.at(-1)?.id,
      });
    }
  }
  return [...shares.values()].sort((first, second) => second.listingCount - first.listingCount);
}

export function getBrowseVerdict({
  competitorCategories = [],
}: CategoryCheckOutput): CategoryVerdict {
  const leadingCount = competitorCategories[0]?.listingCount ?? 0;
  const currentCount = competitorCategories.find(({ isCurrent }) => isCurrent)?.listingCount ?? 0;
  if (leadingCount < MIN_LEADING_LISTING_COUNT) {
    return 'unknown';
  }
  return currentCount >= MIN_ACCEPTED_RATIO * leadingCount ? 'matches' : 'differs';
}

export function getProductTypeVerdict({
  productType,
  recommendedProductTypes = [],
}: CategoryCheckOutput): CategoryVerdict {
  if (productType === undefined || recommendedProductTypes.length === 0) {
    return 'unknown';
  }
  return recommendedProductTypes.some(({ name }) => name === productType) ? 'matches' : 'differs';
}

/** One difference is a reason to act, and a match needs both comparisons. */
export function getOverallVerdict(output: CategoryCheckOutput): CategoryVerdict {
  const verdicts = [getBrowseVerdict(output), getProductTypeVerdict(output)];
  if (verdicts.includes('differs')) {
    return 'differs';
  }
  return verdicts.includes('unknown') ? 'unknown' : 'matches';
}
