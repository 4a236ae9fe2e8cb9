import {
  BRIEFING_PERIOD_MS,
  coversYesterday,
  listBriefingChanges,
  listBriefingSteps,
  type Briefing,
} from '@shelfgrade/core/assistant';
import type { UserContext } from '../dependencies';
import { listGoals } from './goalStore';
import { countAlerts, readAlerts, readChecks, readOffers, readSales } from './sellerData';

const MAX_ALERT_COUNT = 50;
const MAX_CHECK_COUNT = 20;

/** Uses stored data only, so it works while Amazon or the AI endpoint is down. */
export async function getBriefing(context: UserContext): Promise<Briefing> {
  const nowMs = context.getNowMs();
  const [salesData, offerData, alertData, checkData, newAlertCount] = await Promise.all([
    readSales(context),
    readOffers(context),
    readAlerts(context, MAX_ALERT_COUNT),
    readChecks(context, MAX_CHECK_COUNT),
    countAlerts(context, nowMs - BRIEFING_PERIOD_MS),
  ]);
  const { sales, linkStatus } = salesData;
  const goals = await listGoals(context, sales);
  const input = {
    nowMs,
    linkStatus,
    sales,
    goals,
    newAlertCount,
    offers: offerData.offers,
    alerts: alertData.alerts,
    checks: checkData.checks,
  };
  const salesSource = {
    ...salesData.source,
    isMissing: !sales.some((entry) => coversYesterday(entry, nowMs)),
  };
  return {
    changes: listBriefingChanges(input),
    steps: listBriefingSteps(input),
    sources:
      linkStatus === undefined
        ? [checkData.source]
        : [salesSource, alertData.source, offerData.source],
  };
}
