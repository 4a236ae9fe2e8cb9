import { HOUR_MS, MINUTE_MS } from '@shelfgrade/core/time';

const INTERVALS_MS = {
  sendDueNotifications: MINUTE_MS,
  scheduleWatchdogRuns: 10 * MINUTE_MS,
  scheduleSellerSyncs: HOUR_MS,
  finishAccountDeletions: HOUR_MS,
};

/** Invokes the scheduled functions at their intervals, which the emulator never does. */
export function startScheduler(functionsUrl: string): void {
  for (const [functionName, intervalMs] of Object.entries(INTERVALS_MS)) {
    setInterval(() => void invokeFunction(functionsUrl, functionName), intervalMs).unref();
  }
}

async function invokeFunction(functionsUrl: string, functionName: string): Promise<void> {
  try {
    const response = await fetch(`${functionsUrl}/${functionName}-0`, { method: 'POST' });
    if (!response.ok) {
      console.error(`${functionName} returned status ${response.status}`);
    }
  } catch (error) {
    console.error(`${functionName} could not be invoked: ${String(error)}`);
  }
}
