import { documentIdSchema } from '@shelfgrade/core/ids';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';

export const WATCHDOG_TASK_NAME = 'runWatchdog';

export const watchdogPayloadSchema = z.strictObject({
  uid: documentIdSchema,
  scheduledAtMs: z.number().optional(),
});

export function enqueueWatchdogRun(
  { taskQueue }: Dependencies,
  payload: z.infer<typeof watchdogPayloadSchema>,
): Promise<void> {
  return taskQueue.enqueueTask(WATCHDOG_TASK_NAME, payload);
}
