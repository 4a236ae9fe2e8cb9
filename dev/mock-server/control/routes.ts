import { getUserReference, runUserTransaction } from '@shelfgrade/backend/src/account/userStore';
import { authenticateRequest } from '@shelfgrade/backend/src/api/authenticate';
import { planIdSchema } from '@shelfgrade/core/account';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { z } from 'zod';
import { faultSchema } from '../faults';
import type { StandInState } from '../state';
import { renderControlPage } from './page';

export function createControlRoutes(state: StandInState): Hono {
  return (
    new Hono()
      .get('/control', async (context) => context.html(await renderControlPage(state)))
      .get('/control/ready', (context) => context.body(null, state.isStackReady ? 200 : 503))
      .get('/control/requests', (context) => context.json(state.requests))
      .put('/control/faults', async (context) => {
        state.faults.splice(0, Infinity, ...z.array(faultSchema).parse(await context.req.json()));
        return context.body(null, 204);
      })
      // The fake Billing's store: it sets the plan on the server, as a store's webhook would.
      .use('/control/plan', cors())
      .put('/control/plan', async (context) => {
        const user = await authenticateRequest(
          state.getDependencies(),
          context.req.header('authorization'),
        );
        const update = z.strictObject({ planId: planIdSchema }).parse(await context.req.json());
        await runUserTransaction(user, (transaction) => {
          transaction.update(getUserReference(user), update);
        });
        return context.body(null, 204);
      })
  );
}
