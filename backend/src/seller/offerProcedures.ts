import { RULE_IDS } from '@shelfgrade/core/audit';
import { asinSchema, marketplaceSchema } from '@shelfgrade/core/marketplaces';
import {
  compareIssues,
  countProductsByRule,
  filterProductsByRule,
  findNextOfferToFix,
  groupOffersByProduct,
  MAX_OFFER_SEARCH_LENGTH,
  searchProducts,
} from '@shelfgrade/core/seller';
import { z } from 'zod';
import { procedure } from '../api/trpc';
import { getSellerContext } from './access';
import { listStoredIssues, listStoredOffers } from './offerStore';

const PAGE_SIZE = 30;

const pageInputSchema = z.strictObject({
  marketplace: marketplaceSchema.optional(),
  /** The index of the page's first item. */
  cursor: z.int().min(0).nullish(),
  /** Added by tRPC's infinite queries. */
  direction: z.enum(['forward', 'backward']).optional(),
});

/** Synced data is hidden while the link is expired or revoked. */
const linkedProcedure = procedure.use(async ({ ctx, next }) =>
  next({ ctx: await getSellerContext(ctx) }),
);

function getPage<Item>(
  items: Item[],
  cursor: number | null | undefined,
): { items: Item[]; totalCount: number; nextCursor: number | null } {
  const startIndex = cursor ?? 0;
  const endIndex = startIndex + PAGE_SIZE;
  return {
    items: items.slice(startIndex, endIndex),
    totalCount: items.length,
    nextCursor: endIndex < items.length ? endIndex : null,
  };
}

export const offerProcedures = {
  listSellerProducts: linkedProcedure
    .input(
      pageInputSchema.extend({
        searchText: z.string().max(MAX_OFFER_SEARCH_LENGTH).default(''),
        ruleId: z.enum(RULE_IDS).optional(),
      }),
    )
    .query(async ({ ctx, input: { marketplace, searchText, ruleId, cursor } }) => {
      const products = searchProducts(
        groupOffersByProduct(await listStoredOffers(ctx, marketplace)),
        searchText,
      );
      return {
        ...getPage(ruleId ? filterProductsByRule(products, ruleId) : products, cursor),
        ruleCounts: countProductsByRule(products),
      };
    }),

  listSellerIssues: linkedProcedure.input(pageInputSchema).query(async ({ ctx, input }) => {
    const issues = await listStoredIssues(ctx, input.marketplace);
    return getPage(issues.sort(compareIssues), input.cursor);
  }),

  getNextOfferToFix: linkedProcedure
    .input(z.strictObject({ asin: asinSchema, marketplace: marketplaceSchema }))
    .query(
      async ({ ctx, input }) => findNextOfferToFix(await listStoredOffers(ctx), input) ?? null,
    ),
};
