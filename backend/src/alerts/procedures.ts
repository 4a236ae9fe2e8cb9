import { alertTypeSchema } from '@shelfgrade/core/account';
import { alertStateSchema } from '@shelfgrade/core/alerts';
import { documentIdSchema } from '@shelfgrade/core/ids';
import { z } from 'zod';
import { recordAcademyAction } from '../academy/recordAcademyAction';
import { procedure } from '../api/trpc';
import {
  alertCursorSchema,
  getAlertCollection,
  getAlertPage,
  parseAlert,
  setAlertState,
} from './alertStore';

const alertIdSchema = z.strictObject({ alertId: documentIdSchema });
const alertVersionSchema = alertIdSchema.extend({ version: z.int().min(1) });

export const alertProcedures = {
  listAlerts: procedure
    .input(
      z.strictObject({
        state: alertStateSchema,
        type: alertTypeSchema.optional(),
        cursor: alertCursorSchema.nullish(),
        // react-query's infinite queries add this field.
        direction: z.literal('forward').optional(),
      }),
    )
    .query(({ ctx, input }) => getAlertPage(ctx, input)),

  getAlert: procedure
    .input(alertIdSchema)
    .query(async ({ ctx, input }) =>
      parseAlert(await getAlertCollection(ctx).doc(input.alertId).get()),
    ),

  dismissAlert: procedure.input(alertVersionSchema).mutation(async ({ ctx, input }) => {
    const alert = await setAlertState(ctx, { ...input, state: 'dismissed' });
    if (alert.type !== 'jobDone') {
      await recordAcademyAction(ctx, { type: 'alertHandled', key: `${alert.id}-${alert.version}` });
    }
    return alert;
  }),

  restoreAlert: procedure
    .input(alertVersionSchema)
    .mutation(({ ctx, input }) => setAlertState(ctx, { ...input, state: 'open' })),
};
