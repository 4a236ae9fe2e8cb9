import { marketplaceSchema, type Marketplace } from '@shelfgrade/core/marketplaces';
import {
  offerIssueSchema,
  offerSchema,
  type Offer,
  type OfferIssue,
  type SkuSales,
} from '@shelfgrade/core/seller';
import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { UserContext } from '../dependencies';
import { getSyncedCollection } from './linkStore';
import { readSkuSalesByMarketplace } from './salesStore';
import { compressJson, decompressJson } from './storedBytes';

const MAX_CONTENT_BYTES = 1_000_000;

const offersSchema = z.array(offerSchema);
const issuesSchema = z.array(offerIssueSchema);
const offerSummarySchema = z.object({
  marketplace: marketplaceSchema,
  offerCount: z.number(),
  /** True when the seller has more offers than Amazon's paging reaches. */
  hasMoreOffers: z.boolean(),
  issueCount: z.number(),
  syncedAtMs: z.number(),
});
export type OfferSummary = z.infer<typeof offerSummarySchema>;

/** By document version. Searching and paging read one version often, and parsing is most of their time. */
const parsedOfferLists = new LRUCache<string, readonly Offer[], DocumentSnapshot>({
  max: 50,
  memoMethod: (_key, _staleOffers, { context: snapshot }) =>
    offersSchema.parse(decompressJson(snapshot.get('content'))),
});

export function getOfferListReference(
  context: UserContext,
  marketplace: Marketplace,
): DocumentReference {
  return getSyncedCollection(context, 'offerLists').doc(marketplace);
}

export function parseOfferList(snapshot: DocumentSnapshot): readonly Offer[] {
  const { ref, updateTime } = snapshot;
  return updateTime
    ? parsedOfferLists.memo(`${ref.path} ${updateTime.valueOf()}`, { context: snapshot })
    : [];
}

/** Drops issues from the end, where the least urgent are, until the rest fit in a document. */
function compressIssues(issues: OfferIssue[]): Buffer {
  const content = compressJson(issues);
  return content.length <= MAX_CONTENT_BYTES
    ? content
    : compressIssues(issues.slice(0, Math.floor(issues.length / 2)));
}

export function writeOfferList(
  context: UserContext,
  transaction: Transaction,
  { summary, offers, issues }: { summary: OfferSummary; offers: Offer[]; issues: OfferIssue[] },
): void {
  transaction.set(getOfferListReference(context, summary.marketplace), {
    summary,
    content: compressJson(offers),
  });
  transaction.set(getSyncedCollection(context, 'issueLists').doc(summary.marketplace), {
    content: compressIssues(issues),
  });
}

export async function listOfferSummaries(context: UserContext): Promise<OfferSummary[]> {
  const { docs } = await getSyncedCollection(context, 'offerLists').select('summary').get();
  return docs.map((snapshot) => offerSummarySchema.parse(snapshot.get('summary')));
}

function addSales(offers: readonly Offer[], skuSales: SkuSales[] | undefined): readonly Offer[] {
  if (!skuSales) {
    return offers;
  }
  const salesBySku = new Map(skuSales.map((sales) => [sales.sku, sales]));
  return offers.map((offer) => {
    const { revenue = 0, unitCount = 0, isTopSeller = false } = salesBySku.get(offer.sku) ?? {};
    return { ...offer, sales: { revenue, unitCount, isTopSeller } };
  });
}

async function readLists(
  context: UserContext,
  collectionId: 'offerLists' | 'issueLists',
  marketplace: Marketplace | undefined,
): Promise<DocumentSnapshot[]> {
  const collection = getSyncedCollection(context, collectionId);
  return marketplace ? [await collection.doc(marketplace).get()] : (await collection.get()).docs;
}

/** Returns the offers of the last sync, of one marketplace or all. Variation parents are not offers. */
export async function listStoredOffers(
  context: UserContext,
  marketplace?: Marketplace,
): Promise<Offer[]> {
  const [snapshots, salesByMarketplace] = await Promise.all([
    readLists(context, 'offerLists', marketplace),
    readSkuSalesByMarketplace(context),
  ]);
  return snapshots.flatMap((snapshot) =>
    addSales(
      parseOfferList(snapshot),
      salesByMarketplace.get(marketplaceSchema.parse(snapshot.id)),
    ),
  );
}

export async function listStoredIssues(
  context: UserContext,
  marketplace?: Marketplace,
): Promise<OfferIssue[]> {
  const snapshots = await readLists(context, 'issueLists', marketplace);
  return snapshots.flatMap((snapshot) =>
    snapshot.exists ? issuesSchema.parse(decompressJson(snapshot.get('content'))) : [],
  );
}
