import { watchAlertTypeSchema } from '@shelfgrade/core/alerts';
import { hasErrorCode } from '@shelfgrade/core/errors';
import { createWatchList } from '@shelfgrade/core/watchdog';
import { queryAlerts } from '../alerts/alertStore';
import type { UserContext } from '../dependencies';
import { queueWatchEvent, type WatchEvent } from '../notifications/outbox';
import { findSellerContext } from '../seller/access';
import { listSkuSales } from '../seller/salesStore';
import { getObservationCollection, parseObservations } from './observationStore';
import { readOffers, type OfferResults } from './readOffers';
import { applyTermSearches, searchDueTerms } from './readTerms';
import { batchReadings, storeReadings } from './storeReadings';
import { getTermListReference, parseTermList } from './termStore';
import { runLeasedTransaction, startRun, type WatchRun } from './watchRun';
import { getWatchStateReference, hasOutage, type WatchState } from './watchState';

interface RunOptions {
  /** Makes a second delivery of the same scheduled task do nothing. */
  scheduledAtMs?: number;
  /** Also searches the terms that were searched recently. */
  isEveryTermDue?: boolean;
}

/** Checks one seller's offers and tracked terms, and updates their alerts. */
export async function runWatchdog(context: UserContext, options: RunOptions = {}): Promise<void> {
  try {
    const seller = await findSellerContext(context);
    const run = seller && (await startRun(seller, options.scheduledAtMs));
    if (run) {
      await executeRun(run, options.isEveryTermDue ?? false);
    }
  } catch (error) {
    // These mean that the account or its link ended during the run.
    if (!hasErrorCode(error, 'signedOut', 'sellerLinkRequired', 'sellerLinkExpired')) {
      throw error;
    }
  }
}

async function executeRun(run: WatchRun, isEveryTermDue: boolean): Promise<void> {
  const [skuSales, observations] = await Promise.all([
    listSkuSales(run),
    getObservationCollection(run).get().then(parseObservations),
  ]);
  const watchList = createWatchList(skuSales, observations);
  const [offerResults, termSearches] = await Promise.all([
    readOffers(run, watchList, observations),
    searchDueTerms(run, isEveryTermDue),
  ]);

  // The first run reports everything that it finds in one summary.
  const shouldNotify = run.state.checkedAtMs !== undefined;
  const { alertBatches, otherReadings } = await batchReadings(
    run,
    observations,
    offerResults.readings,
  );
  for (const readings of alertBatches) {
    await runLeasedTransaction(run, (transaction, user) =>
      storeReadings(run, transaction, { readings, user, shouldNotify }),
    );
  }

  const state = getFinalState(run, offerResults);
  const event = await findWatchEvent(run, state, offerResults.offerCount);
  await runLeasedTransaction(run, async (transaction, user) => {
    // The list is read again because the seller may have removed a term during the run.
    const termList =
      termSearches.length > 0
        ? parseTermList(await transaction.get(getTermListReference(run)))
        : undefined;
    const { terms, readings } = applyTermSearches(termList?.terms ?? [], termSearches, watchList);
    await storeReadings(run, transaction, {
      readings: [...otherReadings, ...readings],
      user,
      shouldNotify,
    });
    if (termList) {
      transaction.set(getTermListReference(run), { ...termList, terms });
    }
    if (event) {
      queueWatchEvent(run, transaction, user, event);
    }
    transaction.set(getWatchStateReference(run), state);
  });
}

function getFinalState(run: WatchRun, { cursor, hasSuccessfulRead }: OfferResults): WatchState {
  const nowMs = run.getNowMs();
  const state = { ...run.state, cursor, lease: undefined, lastRunAtMs: run.startedAtMs };
  return hasSuccessfulRead
    ? { ...state, checkedAtMs: nowMs, isPartial: run.failedReadCount > 0, isOutageNotified: false }
    : { ...state, isOutageNotified: hasOutage(state, nowMs) };
}

async function findWatchEvent(
  run: WatchRun,
  finalState: WatchState,
  offerCount: number,
): Promise<WatchEvent | undefined> {
  if (run.state.checkedAtMs === undefined && finalState.checkedAtMs !== undefined) {
    const openAlerts = await queryAlerts(run, 'open')
      .where('type', 'in', watchAlertTypeSchema.options)
      .count()
      .get();
    return { kind: 'started', offerCount, alertCount: openAlerts.data().count };
  }
  return finalState.isOutageNotified && !run.state.isOutageNotified
    ? { kind: 'outage' }
    : undefined;
}
