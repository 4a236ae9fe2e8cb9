import { academyProcedures } from '../academy/procedures';
import { accountProcedures } from '../account/procedures';
import { alertProcedures } from '../alerts/procedures';
import { assistantProcedures } from '../assistant/procedures';
import { checkProcedures } from '../checks/procedures';
import { jobProcedures } from '../jobs/procedures';
import { marketProcedures } from '../market/procedures';
import { notificationProcedures } from '../notifications/procedures';
import { photoProcedures } from '../photos/procedures';
import { proposalProcedures } from '../proposals/procedures';
import { replyProcedures } from '../replies/procedures';
import { reportProcedures } from '../reports/procedures';
import { reviewProcedures } from '../reviews/procedures';
import { sellerProcedures } from '../seller/procedures';
import { unitCostProcedures } from '../unit-costs/procedures';
import { watchdogProcedures } from '../watchdog/procedures';
import { createRouter } from './trpc';

export const appRouter = createRouter({
  ...academyProcedures,
  ...accountProcedures,
  ...alertProcedures,
  ...assistantProcedures,
  ...checkProcedures,
  ...jobProcedures,
  ...marketProcedures,
  ...notificationProcedures,
  ...photoProcedures,
  ...proposalProcedures,
  ...replyProcedures,
  ...reportProcedures,
  ...reviewProcedures,
  ...sellerProcedures,
  ...unitCostProcedures,
  ...watchdogProcedures,
});

export type AppRouter = typeof appRouter;
