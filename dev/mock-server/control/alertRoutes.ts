import { sendDueNotifications } from '@shelfgrade/backend/src/notifications/sendNotifications';
import { runSyncTask } from '@shelfgrade/backend/src/seller/tasks';
import { Hono } from 'hono';
import { z } from 'zod';
import { runWatchdogNow } from '../../seed/runWatchdogNow';
import { revokeGrants } from '../amazon/grants';
import { faultModeSchema, serviceNameSchema } from '../faults';
import { conditionSchema, setCondition } from '../seller/conditions';
import { expireGrants } from '../seller/expireGrants';
import type { StandInState } from '../state';

const sellerFields = { uid: z.string(), sellerId: z.string() };

/** What a button of the control page submits, as JSON. */
const controlCommandSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('setCondition'), ...sellerFields, condition: conditionSchema }),
  z.object({ kind: z.enum(['runWatchdog', 'expireGrant', 'revokeGrant']), ...sellerFields }),
  z.object({
    kind: z.literal('setFault'),
    service: serviceNameSchema,
    mode: faultModeSchema.optional(),
  }),
  z.object({ kind: z.literal('sendNotifications') }),
]);
export type ControlCommand = z.infer<typeof controlCommandSchema>;

async function applyCommand(state: StandInState, command: ControlCommand): Promise<void> {
  switch (command.kind) {
    case 'setCondition':
      return setCondition(state, command.sellerId, command.condition);
    case 'expireGrant':
      return expireGrants(state, command.sellerId);
    case 'revokeGrant':
      return revokeGrants(state.grants, command.sellerId);
    case 'sendNotifications':
      return sendDueNotifications(state.getDependencies());
    case 'setFault': {
      const { service, mode } = command;
      const otherFaults = state.faults.filter((fault) => fault.service !== service);
      state.faults.splice(0, Infinity, ...otherFaults, ...(mode ? [{ service, mode }] : []));
    }
  }
}

export function createAlertControlRoutes(state: StandInState): Hono {
  return new Hono().post('/control', async (context) => {
    const form = await context.req.parseBody();
    const command = controlCommandSchema.parse(JSON.parse(String(form.command)));
    await applyCommand(state, command);
    if ('uid' in command) {
      const dependencies = state.getDependencies();
      await runSyncTask(dependencies, { uid: command.uid });
      await runWatchdogNow({ ...dependencies, uid: command.uid });
    }
    return context.redirect('/control', 303);
  });
}
