import { randomUUID } from 'node:crypto';
import { AppError } from '@shelfgrade/core/errors';
import { afterEach, expect, it, vi } from 'vitest';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { getJobHandler } from './jobHandlers';
import { getJobCollection } from './jobStore';
import { runJob } from './runJob';

const backend = await setUpTestBackend();
const NOON_MS = Date.parse('2027-01-07T12:00Z');
const INPUT = { source: 'text', listing: { marketplace: 'UK', title: 'Steel bottle' } };

afterEach(() => vi.restoreAllMocks());

async function queueJob(runHandler = async () => ({ output: 'result' })) {
  backend.setNowMs(NOON_MS);
  const { api, context } = await backend.createUser();
  const handler = vi.spyOn(getJobHandler('listingCheck'), 'run').mockImplementation(runHandler);
  const { id: jobId } = await api.createJob({
    requestId: randomUUID(),
    kind: 'listingCheck',
    input: INPUT,
  });
  return { api, context, jobId, handler };
}

it("stores the handler's output", async () => {
  const { api, context, jobId } = await queueJob();

  await runJob(context, jobId);

  expect(await api.getJob({ jobId })).toMatchObject({ job: { status: 'done' }, output: 'result' });
});

it('runs a job once when its trigger is delivered twice', async () => {
  const { context, jobId, handler } = await queueJob();

  await Promise.all([runJob(context, jobId), runJob(context, jobId)]);

  expect(handler).toHaveBeenCalledOnce();
});

it.each([
  [new AppError('amazonUnavailable'), 'amazonUnavailable'],
  [new TypeError('internal detail'), 'unexpected'],
])('fails a job whose handler throws %s with the code %s', async (error, code) => {
  const { api, context, jobId } = await queueJob(() => Promise.reject(error));

  await runJob(context, jobId);

  expect((await api.getJob({ jobId })).job.failure).toEqual({ code });
});

it('fails a job after five minutes when its worker died', async () => {
  const { api, context, jobId } = await queueJob();
  await getJobCollection(context).doc(jobId).update({ status: 'running' });

  backend.setNowMs(NOON_MS + 300_001);

  expect((await api.getJob({ jobId })).job).toMatchObject({
    status: 'failed',
    failure: { code: 'jobTimedOut' },
  });
});

it('discards a result that arrives after the timeout', async () => {
  const { api, context, jobId } = await queueJob(async () => {
    backend.setNowMs(NOON_MS + 300_001);
    return { output: 'late' };
  });

  await runJob(context, jobId);

  expect(await api.getJob({ jobId })).toMatchObject({ job: { status: 'failed' }, output: null });
});

it('retries a failed job with its stored input', async () => {
  const { api, context, jobId, handler } = await queueJob();
  backend.setNowMs(NOON_MS + 300_001);

  const retriedJob = await api.retryJob({ jobId, requestId: randomUUID() });
  await runJob(context, retriedJob.id);

  expect(handler.mock.calls[0][1]).toEqual(INPUT);
});

it('refuses to retry a job that has not failed', async () => {
  const { api, jobId } = await queueJob();

  await expect(api.retryJob({ jobId, requestId: randomUUID() })).rejects.toThrow('invalidInput');
});
