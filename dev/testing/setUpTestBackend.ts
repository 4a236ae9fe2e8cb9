import { afterAll, beforeEach } from 'vitest';
import { startTestBackend, type TestBackend } from './testBackend';

/** Starts a backend for one test file. Each test starts on real time, with no faults or logged requests. */
export async function setUpTestBackend(): Promise<TestBackend> {
  const backend = await startTestBackend();
  beforeEach(() => {
    backend.standIn.faults.length = 0;
    backend.standIn.requests.length = 0;
    backend.setNowMs(undefined);
  });
  afterAll(backend.stop);
  return backend;
}
