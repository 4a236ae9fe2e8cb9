import type { AuditBasis } from '@shelfgrade/core/checks';
import type { Marketplace } from '@shelfgrade/core/marketplaces';
import type { ListingIssue } from '@shelfgrade/core/seller';
import { getUser } from '../account/userStore';
import { getAttributeTexts } from '../adapters/amazon/attributes';
import { searchListingsItems } from '../adapters/amazon/listings';
import type { OwnListing } from '../adapters/amazon/ownListing';
import type { UserContext } from '../dependencies';
import { findSellerContext } from './access';

/** What a seller submitted for one SKU. A field that they did not submit is undefined. */
interface Submission extends AuditBasis {
  sku: string;
}

export function toSubmission({
  sku,
  marketplace,
  title,
  productType,
  attributes,
}: OwnListing): Submission {
  const getTexts = (name: string): string[] => getAttributeTexts(attributes, name, marketplace);
  const hasAttribute = (name: string): boolean => {
    const values = attributes[name];
    return Array.isArray(values) && values.length > 0;
  };
  const [submittedTitle] = getTexts('item_name');
  const bullets = getTexts('bullet_point');
  const searchTerms = getTexts('generic_keyword').join(' ');
  return {
    sku,
    listing: {
      marketplace,
      title: submittedTitle ?? title ?? '',
      brand: getTexts('brand')[0],
      category: productType,
      highlights: getTexts('title_differentiation')[0],
      bullets: bullets.length > 0 ? bullets : undefined,
      description: getTexts('product_description')[0],
      // A reseller submits no text, so another seller's search terms may exist.
      searchTerms: searchTerms || submittedTitle !== undefined ? searchTerms : undefined,
    },
    context: {
      productSafety: {
        hasManufacturer: hasAttribute('gpsr_manufacturer_reference'),
        hasResponsiblePerson: hasAttribute('dsa_responsible_party_address'),
        hasSafetyInformation:
          hasAttribute('gpsr_safety_attestation') || hasAttribute('compliance_media'),
      },
    },
  };
}

/** Of several SKUs of one ASIN, the one with the most attributes holds the product's text. */
export function selectMainListing(
  listings: readonly OwnListing[],
  asin: string,
): OwnListing | undefined {
  const countAttributes = ({ attributes }: OwnListing): number => Object.keys(attributes).length;
  return listings
    .filter((listing) => listing.asin === asin)
    .sort((first, second) => countAttributes(second) - countAttributes(first))[0];
}

/** Reads the user's own listing from Amazon. Returns undefined without a link or an offer for `asin`. */
export async function findOwnListing(
  context: UserContext,
  { asin, marketplace }: { asin: string; marketplace: Marketplace },
): Promise<(Submission & { issues: ListingIssue[] }) | undefined> {
  const seller = await findSellerContext(context);
  if (!seller?.marketplaces.includes(marketplace)) {
    return undefined;
  }
  const { settings } = await getUser(context);
  const { items } = await searchListingsItems(seller.amazon, seller.access, {
    marketplace,
    asins: [asin],
    language: settings.locale,
  });
  const listing = selectMainListing(items, asin);
  return listing && { ...toSubmission(listing), issues: listing.issues ?? [] };
}
