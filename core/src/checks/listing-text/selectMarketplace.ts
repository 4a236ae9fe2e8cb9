import { getListingText } from '../../audit';
import { getFieldLanguage } from '../../audit/fieldLanguage';
import type { Listing } from '../../listing';
import { MARKETPLACE_DETAILS, MARKETPLACES, type Marketplace } from '../../marketplaces';
import { foldText } from '../../text';

/** Returns the listing's own marketplace, unless its text is clearly in the language of another. */
export function selectMarketplace(listing: Listing): Marketplace {
  if (!MARKETPLACE_DETAILS[listing.marketplace].language) {
    return listing.marketplace;
  }
  const text = foldText(getListingText(listing));
  return (
    [listing.marketplace, ...MARKETPLACES].find(
      (marketplace) => !getFieldLanguage(text, marketplace).isInWrongLanguage,
    ) ?? listing.marketplace
  );
}
