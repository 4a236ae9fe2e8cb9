import { getAttributeTexts } from '@shelfgrade/backend/src/adapters/amazon/attributes';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { NICHES } from '../../seed/catalog';
import { createTextAttributes, getImageUrl } from '../amazon/catalogItem';
import { getStockCount, hasCondition } from './conditions';
import { createIssue, type IssueId } from './issues';
import type { StandInOffer } from './offers';
import type { StandInSeller } from './state';

const CREATED_DATE = '2025-03-03T09:00:00Z';

export function getListingKey({ marketplace, sku }: StandInOffer): string {
  return `${marketplace} ${sku}`;
}

function createAttributes(seller: StandInSeller, offer: StandInOffer): Record<string, object[]> {
  const { id, languageTag } = MARKETPLACE_DETAILS[offer.marketplace];
  const createText = (value: string): object[] => [
    { value, language_tag: languageTag, marketplace_id: id },
  ];
  const { searchTerms } = offer.text;
  const hasSafetyAttributes = !offer.lacksSafetyAttributes && offer.marketplace !== 'UK';
  return {
    ...createTextAttributes(offer.text, offer.marketplace),
    brand: createText(offer.product.brand),
    ...(searchTerms ? { generic_keyword: createText(searchTerms) } : {}),
    ...(hasSafetyAttributes && {
      gpsr_manufacturer_reference: [
        { gpsr_manufacturer_email_address: 'safety@norvik.example', marketplace_id: id },
      ],
      dsa_responsible_party_address: [{ value: 'safety@norvik.example', marketplace_id: id }],
      gpsr_safety_attestation: [{ value: true, marketplace_id: id }],
    }),
    ...seller.patchedAttributes.get(getListingKey(offer)),
  };
}

function listIssueIds(seller: StandInSeller, offer: StandInOffer): IssueId[] {
  if (hasCondition(seller, 'noSummary', offer)) {
    return ['missingProduct'];
  }
  const issueIds = offer.issueIds?.[offer.marketplace] ?? [];
  return hasCondition(seller, 'suppressed', offer) ? ['missingMainImage', ...issueIds] : issueIds;
}

/** Returns a Listings Items API item with the data sets that `query.includedData` names. */
export function createListingItem(
  standInUrl: string,
  seller: StandInSeller,
  offer: StandInOffer,
  query: Partial<Record<string, string>>,
): object {
  const { id: marketplaceId, currency, languageTag } = MARKETPLACE_DETAILS[offer.marketplace];
  const { includedData = 'summaries', issueLocale = languageTag } = query;
  const { product, childSkus } = offer;
  const attributes = createAttributes(seller, offer);
  const stockCount = getStockCount(seller, offer);
  const summary = {
    marketplaceId,
    asin: offer.asin,
    productType: NICHES[product.listedNicheId ?? product.nicheId].productType,
    conditionType: 'new_new',
    status: [
      ...(stockCount > 0 ? ['BUYABLE'] : []),
      ...(hasCondition(seller, 'suppressed', offer) ? [] : ['DISCOVERABLE']),
    ],
    itemName: getAttributeTexts(attributes, 'item_name', offer.marketplace)[0],
    createdDate: CREATED_DATE,
    lastUpdatedDate: CREATED_DATE,
    mainImage: {
      link: getImageUrl(standInUrl, product.asin, 'MAIN', 500),
      width: 500,
      height: 500,
    },
  };
  const availability = offer.isFba
    ? { fulfillmentChannelCode: 'AMAZON_EU' }
    : { fulfillmentChannelCode: 'DEFAULT', quantity: stockCount };
  const dataSets = {
    summaries: hasCondition(seller, 'noSummary', offer) ? [] : [summary],
    attributes,
    issues: listIssueIds(seller, offer).map((issueId) => createIssue(issueId, issueLocale)),
    offers: childSkus
      ? []
      : [
          {
            marketplaceId,
            offerType: 'B2C',
            price: { currencyCode: currency, amount: offer.price.toFixed(2) },
          },
        ],
    fulfillmentAvailability: childSkus ? [] : [availability],
    relationships: [
      { marketplaceId, relationships: childSkus ? [{ type: 'VARIATION', childSkus }] : [] },
    ],
  };
  const includedNames = includedData.split(',');
  return {
    sku: offer.sku,
    ...Object.fromEntries(
      Object.entries(dataSets).filter(([name]) => includedNames.includes(name)),
    ),
  };
}
