import { randomUUID } from 'node:crypto';
import type { Dependencies } from '@shelfgrade/backend/src/dependencies';
import { SELLER_TASKS } from '@shelfgrade/backend/src/seller/tasks';
import { WATCHDOG_TASKS } from '@shelfgrade/backend/src/watchdog/tasks';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { createDevDependencies } from '../functions/src/devDependencies';
import { PROJECT_ID, type StackUrls } from './addresses';

const TASKS = { ...SELLER_TASKS, ...WATCHDOG_TASKS };

/**
 * Returns backend dependencies for code outside the Functions emulator: the seed, the control page
 * and tests. `enqueueTask` runs the task and resolves when it has finished.
 */
export function createInProcessDependencies(
  urls: StackUrls,
  firestoreProjectId: string = PROJECT_ID,
): Dependencies {
  const dependencies: Dependencies = {
    ...createDevDependencies(initializeApp({ projectId: firestoreProjectId }, randomUUID()), urls),
    auth: getAuth(initializeApp({ projectId: PROJECT_ID }, randomUUID())),
    taskQueue: {
      enqueueTask: async (functionName, payload) => {
        const runTask = TASKS[functionName];
        if (!runTask) {
          throw new Error(`no task function is named ${functionName}`);
        }
        await runTask(dependencies, payload);
      },
    },
  };
  return dependencies;
}
