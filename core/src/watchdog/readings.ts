import type { Evidence } from '../alerts';
import type { ListingIssue } from '../seller';
import type { Reading } from './observation';
import type { OfferSnapshot, ProductSnapshot } from './snapshots';

/** These limits keep an alert on ten marketplaces far below Firestore's document size. */
const MAX_EVIDENCE_ISSUE_COUNT = 5;
const MAX_ISSUE_MESSAGE_LENGTH = 1_000;

interface BuyBoxSnapshot {
  isWinner: boolean;
  hasWinner: boolean;
  ownPrice?: number;
  winnerPrice?: number;
}

/** Classifies by Amazon's enforcement action, never by message text. Returns undefined when unknown. */
export function getSuppressionReading(product: ProductSnapshot): Reading | undefined {
  const suppressedOffers = product.offers.filter(
    (offer) => listSuppressingIssues(offer).length > 0,
  );
  if (suppressedOffers.length > 0) {
    const issues = suppressedOffers.flatMap(listSuppressingIssues);
    const distinctIssues = [...new Map(issues.map((issue) => [issue.message, issue])).values()];
    return createPresentReading(product, suppressedOffers, {
      type: 'suppressed',
      isSearchOnly: issues.every(({ suppression }) => suppression === 'searchSuppressed'),
      issues: distinctIssues
        .slice(0, MAX_EVIDENCE_ISSUE_COUNT)
        .map((issue) => ({ ...issue, message: issue.message.slice(0, MAX_ISSUE_MESSAGE_LENGTH) })),
    });
  }
  if (!product.isComplete || product.offers.some(({ issues }) => !issues)) {
    return undefined;
  }
  return {
    target: { ...product.id, type: 'suppressed' },
    status: isDeleted(product) ? 'removed' : 'absent',
  };
}

/** A product is out of stock when every one of its SKUs is known to be empty. Returns undefined when unknown. */
export function getStockReading(product: ProductSnapshot): Reading | undefined {
  const { offers } = product;
  if (isDeleted(product) || offers.some(({ stockCount = 0 }) => stockCount > 0)) {
    return {
      target: { ...product.id, type: 'outOfStock' },
      status: isDeleted(product) ? 'removed' : 'absent',
    };
  }
  if (!product.isComplete || offers.some(({ stockCount }) => stockCount === undefined)) {
    return undefined;
  }
  const inboundUnitCount = offers.reduce((sum, { inboundCount = 0 }) => sum + inboundCount, 0);
  return createPresentReading(product, offers, { type: 'outOfStock', inboundUnitCount });
}

/**
 * Returns the SKU through which the product's Buy Box is read, or undefined when none is on sale.
 * A suspected loss makes a product a priority, so a loss is only ever confirmed with known stock.
 */
export function findBuyBoxOffer({
  id,
  offers,
  isPriority,
}: ProductSnapshot): OfferSnapshot | undefined {
  const isOnSale = ({ isBuyable, stockCount }: OfferSnapshot): boolean =>
    isBuyable && (stockCount === undefined ? !isPriority : stockCount > 0);
  return id.asin ? offers.find(isOnSale) : undefined;
}

/** `buyBox` is undefined when it was not read. Returns undefined when unknown. */
export function getBuyBoxReading(
  product: ProductSnapshot,
  buyBox: BuyBoxSnapshot | undefined,
): Reading | undefined {
  const target = { ...product.id, type: 'buyBoxLost' } as const;
  const offer = findBuyBoxOffer(product);
  if (offer && buyBox) {
    const { isWinner, hasWinner, ownPrice, winnerPrice } = buyBox;
    // Without a winner or the seller's own offer, the response is no evidence of a loss.
    if (!hasWinner && ownPrice === undefined) {
      return { target, status: 'inapplicable' };
    }
    return isWinner
      ? { target, status: 'absent' }
      : createPresentReading(product, [offer], {
          type: 'buyBoxLost',
          hasWinner,
          ownPrice,
          winnerPrice,
        });
  }
  if (
    product.isComplete &&
    product.offers.every(({ isBuyable, stockCount }) => !isBuyable || stockCount === 0)
  ) {
    return { target, status: isDeleted(product) ? 'removed' : 'inapplicable' };
  }
  return undefined;
}

function isDeleted({ isComplete, offers }: ProductSnapshot): boolean {
  return isComplete && offers.length === 0;
}

function listSuppressingIssues({ issues = [] }: OfferSnapshot): ListingIssue[] {
  return issues.filter(({ suppression }) => suppression !== undefined);
}

function createPresentReading(
  product: ProductSnapshot,
  offers: OfferSnapshot[],
  evidence: Evidence,
): Reading {
  const namedOffer = product.offers.find(({ title }) => title);
  return {
    target: { ...product.id, type: evidence.type },
    status: 'present',
    details: {
      title: namedOffer?.title,
      thumbnailUrl: namedOffer?.thumbnailUrl,
      skus: offers.map(({ sku }) => sku),
      evidence,
      dailySales: product.dailySales,
    },
  };
}
