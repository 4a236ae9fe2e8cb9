import {
  getAmountSortKey,
  MARKETPLACE_DETAILS,
  marketplaceSchema,
  type Marketplace,
} from '@shelfgrade/core/marketplaces';
import {
  marketplaceSalesSchema,
  rankSkuSales,
  skuAmountsSchema,
  type MarketplaceSales,
  type SkuSales,
} from '@shelfgrade/core/seller';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { runUserTransaction } from '../account/userStore';
import type { UserContext } from '../dependencies';
import type { SellerContext } from './access';
import { getSyncedCollection } from './linkStore';
import { compressJson, decompressJson } from './storedBytes';

const skuSalesStateSchema = z.object({
  /** The last complete result. */
  latest: z.object({ rows: z.array(skuAmountsSchema), readAtMs: z.number() }).optional(),
  pendingReport: z.object({ id: z.string(), createdAtMs: z.number() }).optional(),
  /** The SKUs read one by one so far, while no report arrives. */
  partialRows: z.array(skuAmountsSchema).optional(),
});
export type SkuSalesState = z.infer<typeof skuSalesStateSchema>;

export async function listMarketplaceSales(context: UserContext): Promise<MarketplaceSales[]> {
  const { docs } = await getSyncedCollection(context, 'dailySales').get();
  return docs.map((snapshot) => marketplaceSalesSchema.parse(snapshot.data()));
}

export function storeMarketplaceSales(
  context: SellerContext,
  sales: MarketplaceSales,
): Promise<void> {
  return runUserTransaction(context, (transaction) => {
    transaction.set(getSyncedCollection(context, 'dailySales').doc(sales.marketplace), sales);
  });
}

function parseSkuSalesState(snapshot: DocumentSnapshot): SkuSalesState {
  return snapshot.exists ? skuSalesStateSchema.parse(decompressJson(snapshot.get('content'))) : {};
}

export async function readSkuSalesState(
  context: UserContext,
  marketplace: Marketplace,
): Promise<SkuSalesState> {
  return parseSkuSalesState(await getSyncedCollection(context, 'skuSales').doc(marketplace).get());
}

export function storeSkuSalesState(
  context: SellerContext,
  marketplace: Marketplace,
  state: SkuSalesState,
): Promise<void> {
  return runUserTransaction(context, (transaction) => {
    transaction.set(getSyncedCollection(context, 'skuSales').doc(marketplace), {
      content: compressJson(state),
    });
  });
}

/** Returns 30-day sales by marketplace. A marketplace whose sales by SKU are unknown is absent. */
export async function readSkuSalesByMarketplace(
  context: UserContext,
): Promise<Map<Marketplace, SkuSales[]>> {
  const { docs } = await getSyncedCollection(context, 'skuSales').get();
  return new Map(
    docs.flatMap((snapshot) => {
      const marketplace = marketplaceSchema.parse(snapshot.id);
      const { latest } = parseSkuSalesState(snapshot);
      return latest ? [[marketplace, rankSkuSales(marketplace, latest.rows)]] : [];
    }),
  );
}

/** Returns the 30-day sales of every SKU that sold, highest revenue first. */
export async function listSkuSales(context: UserContext): Promise<SkuSales[]> {
  const getSortKey = ({ revenue, marketplace }: SkuSales): number =>
    getAmountSortKey(revenue, MARKETPLACE_DETAILS[marketplace].currency);
  const salesByMarketplace = await readSkuSalesByMarketplace(context);
  return [...salesByMarketplace.values()]
    .flat()
    .sort((first, second) => getSortKey(second) - getSortKey(first));
}
