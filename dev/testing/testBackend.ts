import { randomUUID } from 'node:crypto';
import type { Dependencies } from '@shelfgrade/backend/src/dependencies';
import { startStandInServer } from '../mock-server/server';
import type { StandInState } from '../mock-server/state';
import { createDevUser, type DevUser } from '../seed/devUser';
import { getStackUrls, LOOPBACK_HOST } from '../stack/addresses';
import { createInProcessDependencies } from '../stack/inProcessDependencies';

export interface TestBackend {
  dependencies: Dependencies;
  standIn: StandInState;
  /** Signs up a new user whose calls use `overrides` in place of the default dependencies. */
  createUser: (overrides?: Partial<Dependencies>) => Promise<DevUser>;
  /** Fixes the backend's clock; undefined returns it to real time. */
  setNowMs: (nowMs: number | undefined) => void;
  stop: () => Promise<void>;
}

/** Starts a backend in this process with its own stand-in server and an empty database. */
export async function startTestBackend(): Promise<TestBackend> {
  let fixedNowMs: number | undefined;
  const server = await startStandInServer({
    bindHost: LOOPBACK_HOST,
    publicHost: LOOPBACK_HOST,
    port: 0,
    getDependencies: () => dependencies,
  });
  const dependencies: Dependencies = createInProcessDependencies(
    { ...getStackUrls(), standIn: server.state.url },
    `demo-${randomUUID().slice(0, 8)}`,
  );
  dependencies.getNowMs = () => fixedNowMs ?? Date.now();

  return {
    dependencies,
    standIn: server.state,
    createUser: (overrides) => createDevUser({ ...dependencies, ...overrides }, server.state.url),
    setNowMs: (nowMs) => {
      fixedNowMs = nowMs;
    },
    stop: async () => {
      server.stop();
      await dependencies.firestore.terminate();
    },
  };
}
