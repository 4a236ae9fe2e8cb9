import { applyAuditBasis, fillUnknownFields, type AuditBasis } from '@shelfgrade/core/checks';
import { SEARCH_PAGE_SIZE } from '@shelfgrade/core/limits';
import type { Language, Marketplace } from '@shelfgrade/core/marketplaces';
import { getMainSearchTerm } from '@shelfgrade/core/search-terms';
import { compareIssues, type Offer, type OfferIssue } from '@shelfgrade/core/seller';
import { runUserTransaction } from '../account/userStore';
import { searchCatalogItems } from '../adapters/amazon/catalog';
import type { CatalogItem } from '../adapters/amazon/catalogItem';
import { getFbaInventory, type FbaInventory } from '../adapters/amazon/inventory';
import { listAllListings } from '../adapters/amazon/listings';
import type { OwnListing } from '../adapters/amazon/ownListing';
import { splitIntoBatches } from '../adapters/amazon/splitIntoBatches';
import { readAuditBases } from '../checks/auditBases';
import type { SellerContext } from './access';
import { ignoreAmazonOutage } from './ignoreAmazonOutage';
import { createOfferAudit, mergeOfferAudits } from './offerAudits';
import { getOfferListReference, parseOfferList, writeOfferList } from './offerStore';
import { selectMainListing, toSubmission } from './ownListing';

/** Keeps the offers of a marketplace within one document. */
const MAX_TITLE_LENGTH = 200;

/** Accepts the undefined ASIN of a listing without a summary, and has no value for it. */
type ByAsin<Value> = ReadonlyMap<string | undefined, Value>;

async function readCatalogItems(
  { amazon, access }: SellerContext,
  marketplace: Marketplace,
  listings: OwnListing[],
): Promise<ByAsin<CatalogItem>> {
  const asins = new Set(listings.flatMap(({ asin }) => asin ?? []));
  const itemsByAsin = new Map<string, CatalogItem>();
  for (const identifiers of splitIntoBatches([...asins], SEARCH_PAGE_SIZE)) {
    const { items } = await searchCatalogItems(amazon, access, {
      marketplace,
      identifiers,
      identifiersType: 'ASIN',
    });
    items.forEach((item) => itemsByAsin.set(item.asin, item));
  }
  return itemsByAsin;
}

function describeListing(
  listing: OwnListing,
  item: CatalogItem | undefined,
): Pick<Offer, 'sku' | 'marketplace' | 'asin' | 'title' | 'thumbnailUrl'> {
  const { sku, marketplace, asin } = listing;
  return {
    sku,
    marketplace,
    asin,
    title: (listing.title || item?.listing.title || sku).slice(0, MAX_TITLE_LENGTH),
    thumbnailUrl: item?.thumbnailUrl ?? listing.thumbnailUrl,
  };
}

function createOffer(
  listing: OwnListing,
  item: CatalogItem | undefined,
  inventory: FbaInventory | undefined,
): Offer {
  return {
    ...describeListing(listing, item),
    isInCatalog: item !== undefined,
    brand: item?.listing.brand,
    productType: listing.productType,
    price: listing.price,
    // Amazon can omit the availability of an FBA offer, whose quantity it manages itself.
    fulfilmentChannel: listing.fulfilmentChannel ?? (inventory ? 'fba' : 'merchant'),
    stockCount: inventory?.fulfillableQuantity ?? listing.merchantQuantity,
    inboundCount: inventory?.inboundQuantity,
    packageDimensionsCm: item?.packageDimensionsCm,
    packageWeightG: item?.packageWeightG,
  };
}

/** Audits what a check would: the submission, then the catalogue, then what the last check stored. */
function auditProduct(
  listing: OwnListing,
  item: CatalogItem | undefined,
  storedBasis: AuditBasis | undefined,
): Pick<Offer, 'audit' | 'mainSearchTerm'> {
  const catalogBasis = item && {
    listing: fillUnknownFields(item.listing, storedBasis?.listing ?? {}),
    context: storedBasis?.context ?? {},
  };
  const basis = applyAuditBasis(toSubmission(listing), catalogBasis ?? storedBasis);
  return {
    audit: createOfferAudit(basis, { isProvisional: !storedBasis }),
    mainSearchTerm: getMainSearchTerm(basis.listing) || undefined,
  };
}

function listOpenIssues(listing: OwnListing, item: CatalogItem | undefined): OfferIssue[] {
  return (listing.issues ?? [])
    .filter(({ severity, suppression }) => severity !== 'info' || suppression)
    .map((issue) => ({
      ...issue,
      ...describeListing(listing, item),
    }));
}

/** A check that finished after the sync began has read newer data, so its audit stays. */
function mergeStoredAudits(
  offers: Offer[],
  storedOffers: readonly Offer[],
  syncedAtMs: number,
): Offer[] {
  const storedAudits = new Map(storedOffers.map(({ asin, audit }) => [asin, audit]));
  return offers.map((offer) => {
    const storedAudit = storedAudits.get(offer.asin);
    const isStoredNewer = (storedAudit?.checkedAtMs ?? 0) > syncedAtMs;
    return {
      ...offer,
      audit: isStoredNewer
        ? storedAudit
        : offer.audit && mergeOfferAudits(storedAudit, offer.audit, syncedAtMs),
    };
  });
}

/** Stores the audited offers and open issues of `marketplace`, and returns the offers' listings. */
export async function syncOffers(
  context: SellerContext,
  marketplace: Marketplace,
  language: Language,
): Promise<OwnListing[]> {
  const { amazon, access } = context;
  const syncedAtMs = context.getNowMs();
  const { items: allListings, isComplete } = await listAllListings(amazon, access, {
    marketplace,
    language,
  });
  const listings = allListings.filter(({ isVariationParent }) => !isVariationParent);
  const skus = listings
    .filter((listing) => listing.fulfilmentChannel !== 'merchant')
    .map(({ sku }) => sku);
  const [items, inventoryBySku] = await Promise.all([
    readCatalogItems(context, marketplace, listings),
    ignoreAmazonOutage(getFbaInventory(amazon, access, { marketplace, skus })),
  ]);
  const bases: ByAsin<AuditBasis> = await readAuditBases(
    context,
    listings.flatMap(({ asin, title = '' }) =>
      asin ? { asin, listing: { marketplace, title } } : [],
    ),
  );
  const offers = listings.map((listing) => {
    const item = items.get(listing.asin);
    const offer = createOffer(listing, item, inventoryBySku?.get(listing.sku));
    const mainListing = listing.asin && selectMainListing(listings, listing.asin);
    return mainListing
      ? { ...offer, ...auditProduct(mainListing, item, bases.get(listing.asin)) }
      : offer;
  });
  const issues = allListings
    .flatMap((listing) => listOpenIssues(listing, items.get(listing.asin)))
    .sort(compareIssues);

  await runUserTransaction(context, async (transaction) => {
    const storedOffers = parseOfferList(
      await transaction.get(getOfferListReference(context, marketplace)),
    );
    writeOfferList(context, transaction, {
      summary: {
        marketplace,
        syncedAtMs,
        offerCount: offers.length,
        hasMoreOffers: !isComplete,
        issueCount: issues.length,
      },
      offers: mergeStoredAudits(offers, storedOffers, syncedAtMs),
      issues,
    });
  });
  return listings;
}
