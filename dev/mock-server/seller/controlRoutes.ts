import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { revokeGrants } from '../amazon/grants';
import type { StandInState } from '../state';
import { conditionSchema, setCondition } from './conditions';
import { expireGrants } from './expireGrants';
import { getStandInSeller, sellerOptionsSchema } from './state';

const SELLER_PATH = '/control/sellers/:sellerId';

export function createSellerControlRoutes(state: StandInState): Hono {
  return (
    new Hono()
      .post(`${SELLER_PATH}/options`, async (context) => {
        Object.assign(
          getStandInSeller(state.sellers, context.req.param('sellerId')),
          sellerOptionsSchema.parse(await context.req.json()),
        );
        return context.body(null, 204);
      })
      .post(`${SELLER_PATH}/conditions`, async (context) => {
        setCondition(
          state,
          context.req.param('sellerId'),
          conditionSchema.parse(await context.req.json()),
        );
        return context.body(null, 204);
      })
      .post(`${SELLER_PATH}/revocation`, (context) => {
        revokeGrants(state.grants, context.req.param('sellerId'));
        return context.body(null, 204);
      })
      .post(`${SELLER_PATH}/expiry`, async (context) => {
        await expireGrants(state, context.req.param('sellerId'));
        return context.body(null, 204);
      })
      // "Re-authorise" in Manage Your Apps, which opens the application's login URI.
      .get(`${SELLER_PATH}/renewal`, (context) => {
        const { consentCallbackUrl, amazonApplicationId } = state.getDependencies().configuration;
        const query = new URLSearchParams({
          amazon_callback_uri: `${state.url}/apps/authorize/confirm/${amazonApplicationId}`,
          amazon_state: randomUUID(),
          selling_partner_id: context.req.param('sellerId'),
        });
        return context.redirect(`${consentCallbackUrl}?${query}`);
      })
  );
}
