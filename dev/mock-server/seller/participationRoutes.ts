import { MARKETPLACE_DETAILS, MARKETPLACES, type Marketplace } from '@shelfgrade/core/marketplaces';
import { Hono } from 'hono';
import type { AuthorizedEnvironment } from '../amazon/grants';
import type { StandInState } from '../state';
import { getStandInSeller } from './state';

/** Amazon lists this non-retail marketplace under the country code of a retail one. */
const NON_AMAZON_MARKETPLACE = { id: 'A1ZFFQZ3HTUKT9', name: 'Non-Amazon' };

function createParticipation(
  marketplace: Marketplace,
  isParticipating: boolean,
  overrides?: object,
): object {
  const { id, domain, currency, languageTag } = MARKETPLACE_DETAILS[marketplace];
  return {
    marketplace: {
      id,
      name: domain,
      countryCode: languageTag.slice(-2),
      defaultCurrencyCode: currency,
      defaultLanguageCode: languageTag,
      domainName: `www.${domain}`,
      ...overrides,
    },
    participation: { isParticipating, hasSuspendedListings: false },
    storeName: 'Norvik Home',
  };
}

export function createParticipationRoutes(state: StandInState): Hono<AuthorizedEnvironment> {
  return new Hono<AuthorizedEnvironment>().get(
    '/amazon/api/sellers/v1/marketplaceParticipations',
    (context) => {
      const { marketplaces } = getStandInSeller(state.sellers, context.var.sellerId);
      return context.json({
        payload: [
          createParticipation('FR', true, NON_AMAZON_MARKETPLACE),
          ...MARKETPLACES.map((marketplace) =>
            createParticipation(marketplace, marketplaces.includes(marketplace)),
          ),
        ],
      });
    },
  );
}
