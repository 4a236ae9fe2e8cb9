import type { Tasks } from '../adapters/taskQueue';
import type { Dependencies } from '../dependencies';
import { WATCHDOG_TASK_NAME, watchdogPayloadSchema } from './enqueueRun';
import { runWatchdog } from './runWatchdog';

export function runWatchdogTask(dependencies: Dependencies, payload: unknown): Promise<void> {
  const { uid, scheduledAtMs } = watchdogPayloadSchema.parse(payload);
  return runWatchdog({ ...dependencies, uid }, { scheduledAtMs });
}

export const WATCHDOG_TASKS: Tasks = { [WATCHDOG_TASK_NAME]: runWatchdogTask };
