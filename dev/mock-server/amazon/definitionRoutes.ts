import { findMarketplaceById, MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { Hono } from 'hono';
import { findSampleText, SAMPLE_PRODUCTS } from '../../seed/catalog';
import { NICHES } from '../../seed/catalog/niches';
import { respondWithError } from '../faults';

/** Recommends the product type of the sample product whose title is `itemName`. */
export function createDefinitionRoutes(): Hono {
  return new Hono().get('/amazon/api/definitions/2020-09-01/productTypes', (context) => {
    const { marketplaceIds = '', itemName, keywords } = context.req.query();
    const marketplace = findMarketplaceById(marketplaceIds);
    if (!marketplace || (itemName && keywords)) {
      return respondWithError(
        context,
        400,
        'InvalidInput',
        'Send marketplaceIds, and not both itemName and keywords.',
      );
    }
    const { language = 'en' } = MARKETPLACE_DETAILS[marketplace];
    const products = SAMPLE_PRODUCTS.filter(
      (product) => !itemName || findSampleText(product, marketplace)?.title === itemName,
    );
    const niches = new Set(products.map(({ nicheId }) => NICHES[nicheId]));
    return context.json({
      productTypes: [...niches].map(({ productType, vocabulary }) => ({
        name: productType,
        displayName: vocabulary[language].browsePath.at(-1),
        marketplaceIds: [marketplaceIds],
      })),
      productTypeVersion: 'LATEST',
    });
  });
}
