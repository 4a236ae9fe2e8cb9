import { MARKETPLACE_DETAILS, MARKETPLACES, type Marketplace } from '@shelfgrade/core/marketplaces';
import { z } from 'zod';
import type { AmazonAccess, AmazonClient, AmazonOperation } from './amazonClient';
import { requestRequiredBody } from './sellerAccess';

const GET_MARKETPLACE_PARTICIPATIONS: AmazonOperation = {
  name: 'getMarketplaceParticipations',
  method: 'GET',
  requestsPerSecond: 0.016,
  burst: 15,
};

const responseSchema = z.object({
  payload: z.array(
    z.object({
      marketplace: z.object({ id: z.string() }),
      participation: z.object({ isParticipating: z.boolean() }),
      storeName: z.string().optional(),
    }),
  ),
});

/** Returns the supported marketplaces on which the seller sells. Amazon also lists non-retail IDs. */
export async function getMarketplaceParticipations(
  amazon: AmazonClient,
  access: AmazonAccess,
): Promise<{ marketplace: Marketplace; storeName?: string }[]> {
  const { payload } = await requestRequiredBody(amazon, access, {
    operation: GET_MARKETPLACE_PARTICIPATIONS,
    path: '/sellers/v1/marketplaceParticipations',
    responseSchema,
  });
  return MARKETPLACES.flatMap((marketplace) => {
    const entry = payload.find(
      (candidate) => candidate.marketplace.id === MARKETPLACE_DETAILS[marketplace].id,
    );
    return entry?.participation.isParticipating
      ? [{ marketplace, storeName: entry.storeName }]
      : [];
  });
}
