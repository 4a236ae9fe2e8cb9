import type { App } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';
import type { Dependencies } from '../dependencies';
import { REGION } from '../functionEnvironment';

/** The bodies of task functions, by deployed name. Each parses its own payload. */
export type Tasks = Record<string, (dependencies: Dependencies, payload: unknown) => Promise<void>>;

export interface TaskQueue {
  /** Schedules one call of the task function `functionName`. */
  enqueueTask: (functionName: string, payload: Record<string, unknown>) => Promise<void>;
}

export function createTaskQueue(app: App): TaskQueue {
  return {
    enqueueTask: (functionName, payload) =>
      getFunctions(app).taskQueue(`locations/${REGION}/functions/${functionName}`).enqueue(payload),
  };
}
