import type { AuditContext, MainImageMeasurements } from '@shelfgrade/core/audit';
import type { ContextPart } from '@shelfgrade/core/checks';
import { MAX_PHOTO_PIXEL_COUNT } from '@shelfgrade/core/limits';
import type { Listing } from '@shelfgrade/core/listing';
import { getCompetitorTerms, getMainSearchTerm } from '@shelfgrade/core/search-terms';
import { foldText } from '@shelfgrade/core/text';
import * as logger from 'firebase-functions/logger';
import type { AmazonAccess } from '../adapters/amazon/amazonClient';
import { searchCatalogItems } from '../adapters/amazon/catalog';
import type { CatalogImage, CatalogItem } from '../adapters/amazon/catalogItem';
import { getItemReviewTopics } from '../adapters/amazon/customerFeedback';
import type { Dependencies } from '../dependencies';
import { measureMainImage } from './measureMainImage';

const IMAGE_TIMEOUT_MS = 10_000;
/** With fewer, a shared word says nothing about what shoppers search for. */
const MIN_COMPETITOR_COUNT = 3;

interface ContextRequest {
  listing: Listing;
  /** Undefined for pasted text. */
  item?: CatalogItem;
  /** Supplies each part that Amazon fails to send, so that an outage does not move the score. */
  previousContext?: AuditContext;
}

export interface ContextResult {
  context: AuditContext;
  failedParts: ContextPart[];
}

async function fetchCompetitorTerms(
  { amazon }: Dependencies,
  access: AmazonAccess,
  { listing, item }: ContextRequest,
): Promise<AuditContext['competitorTerms']> {
  const keywords = getMainSearchTerm(listing);
  if (keywords === '') {
    return undefined;
  }
  const { items } = await searchCatalogItems(amazon, access, {
    marketplace: listing.marketplace,
    keywords,
    includedData: ['summaries', 'attributes', 'productTypes'],
  });
  // The brand's other sizes and colours repeat its own wording.
  const isOwnBrand = ({ brand }: Listing): boolean =>
    brand !== undefined && foldText(brand) === foldText(listing.brand ?? '');
  const competitors = items
    .filter((other) => other.asin !== item?.asin && !isOwnBrand(other.listing))
    .map((other) => other.listing);
  return competitors.length >= MIN_COMPETITOR_COUNT
    ? getCompetitorTerms(listing, competitors)
    : undefined;
}

/** Returns undefined for an image that is not on Amazon's hosts or is too large to decode. */
async function fetchImageMeasurements(
  { configuration, fetchAmazonUrl }: Dependencies,
  image: CatalogImage,
): Promise<MainImageMeasurements | undefined> {
  const url = new URL(image.link);
  if (
    !configuration.amazonImageOrigins.includes(url.origin) ||
    image.width * image.height > MAX_PHOTO_PIXEL_COUNT
  ) {
    return undefined;
  }
  const response = await fetchAmazonUrl(url, {
    redirect: 'error',
    signal: AbortSignal.timeout(IMAGE_TIMEOUT_MS),
  });
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (!response.ok) {
    throw new Error(`image ${url.href} returned status ${response.status}`);
  }
  return measureMainImage(bytes);
}

async function fetchReviewTopics(
  { amazon }: Dependencies,
  access: AmazonAccess,
  { asin, listing }: CatalogItem,
): Promise<AuditContext['reviewTopics']> {
  const topics = await getItemReviewTopics(amazon, access, {
    asin,
    marketplace: listing.marketplace,
  });
  return (
    topics &&
    (['positive', 'negative'] as const).flatMap((sentiment) =>
      topics[`${sentiment}Topics`].flatMap(({ name, mentionPercent }) =>
        mentionPercent === undefined
          ? []
          : [{ label: name, sentiment, mentionRatio: mentionPercent / 100 }],
      ),
    )
  );
}

/** Reads competitors, the main image and review topics at once. A failed part fails no check. */
export async function buildAuditContext(
  dependencies: Dependencies,
  access: AmazonAccess,
  request: ContextRequest,
): Promise<ContextResult> {
  const { item, previousContext = {} } = request;
  const image = item?.mainImage;
  const failedParts: ContextPart[] = [];

  async function readPart<Part extends ContextPart>(
    part: Part,
    response: Promise<AuditContext[Part]> | undefined,
  ): Promise<AuditContext[Part]> {
    try {
      return await response;
    } catch (error) {
      logger.warn(`audit context part ${part} failed: ${String(error)}`);
      failedParts.push(part);
      return previousContext[part];
    }
  }

  const [competitorTerms, mainImage, reviewTopics] = await Promise.all([
    readPart('competitorTerms', fetchCompetitorTerms(dependencies, access, request)),
    readPart('mainImage', image && fetchImageMeasurements(dependencies, image)),
    readPart('reviewTopics', item && fetchReviewTopics(dependencies, access, item)),
  ]);
  return {
    context: {
      competitorTerms,
      mainImage: mainImage ?? (image && { widthPx: image.width, heightPx: image.height }),
      reviewTopics,
      isVariationParent: item?.isVariationParent,
    },
    failedParts: failedParts.sort(),
  };
}
