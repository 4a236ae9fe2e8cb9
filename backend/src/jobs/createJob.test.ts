import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { getUserCollection } from '../account/userStore';
import { getUsageReference } from '../api/quotas';
import { TEXT_TRIGGER_COLLECTION } from './jobStore';

const backend = await setUpTestBackend();
const NOON_MS = Date.parse('2027-01-07T12:00Z');

function createRequest(listingFields = {}) {
  return {
    requestId: randomUUID(),
    kind: 'listingCheck',
    input: {
      source: 'text',
      listing: { marketplace: 'UK', title: 'Steel bottle', ...listingFields },
    },
  };
}

async function createJobs(api, count) {
  for (let index = 0; index < count; index += 1) {
    await api.createJob(createRequest());
  }
}

it('creates one job for a request that is sent twice at once', async () => {
  const { api } = await backend.createUser();
  const request = createRequest();

  await Promise.all([api.createJob(request), api.createJob(request)]);

  expect((await api.listJobs({ kinds: ['listingCheck'] })).jobs).toHaveLength(1);
});

it('refuses a sixth running job', async () => {
  const { api } = await backend.createUser();
  await createJobs(api, 5);

  await expect(api.createJob(createRequest())).rejects.toThrow('tooManyRunningJobs {"limit":5}');
});

it('does not count timed-out jobs as running', async () => {
  const { api } = await backend.createUser();
  backend.setNowMs(NOON_MS);
  await createJobs(api, 5);
  backend.setNowMs(NOON_MS + 300_001);

  expect((await api.createJob(createRequest())).status).toBe('queued');
});

it('accepts the 500th job of a day and refuses the next', async () => {
  const { api, context } = await backend.createUser();
  backend.setNowMs(NOON_MS);
  await getUsageReference(context, 'jobs').set({ date: '2027-01-07', count: 499 });
  await createJobs(api, 1);

  await expect(api.createJob(createRequest())).rejects.toThrow(
    'dailyJobLimitReached {"limit":500}',
  );
});

it('resets the daily limit on the next day', async () => {
  const { api, context } = await backend.createUser();
  backend.setNowMs(NOON_MS);
  await getUsageReference(context, 'jobs').set({ date: '2027-01-06', count: 500 });

  expect((await api.createJob(createRequest())).status).toBe('queued');
});

it('names the limit of a field with 20,001 characters', async () => {
  const { api } = await backend.createUser();

  await expect(api.createJob(createRequest({ description: 'a'.repeat(20_001) }))).rejects.toThrow(
    'textTooLong {"limit":20000}',
  );
});

it('refuses an input that does not fit a document', async () => {
  const { api } = await backend.createUser();

  await expect(
    api.createJob(createRequest({ bullets: Array(30).fill('€'.repeat(20_000)) })),
  ).rejects.toThrow('inputTooLarge');
});

it('keeps the input out of the document that triggers the worker', async () => {
  const { api, context } = await backend.createUser();

  await api.createJob(createRequest());

  const { docs } = await getUserCollection(context, TEXT_TRIGGER_COLLECTION).get();
  expect(docs.map((snapshot) => Object.keys(snapshot.data()))).toEqual([['expiresAt']]);
});

it('pages through jobs that were created in the same millisecond', async () => {
  const { api } = await backend.createUser();
  backend.setNowMs(NOON_MS);
  await createJobs(api, 3);

  const firstPage = await api.listJobs({ kinds: ['listingCheck'], pageSize: 2 });
  const secondPage = await api.listJobs({
    kinds: ['listingCheck'],
    pageSize: 2,
    cursor: firstPage.nextCursor,
  });

  expect(new Set([...firstPage.jobs, ...secondPage.jobs].map(({ id }) => id)).size).toBe(3);
});

it.each([
  ['getJob', (jobId) => ({ jobId })],
  ['markJobSeen', (jobId) => ({ jobId })],
  ['retryJob', (jobId) => ({ jobId, requestId: randomUUID() })],
])("%s does not find another user's job", async (procedureName, createInput) => {
  const [userA, userB] = await Promise.all([backend.createUser(), backend.createUser()]);
  const { id } = await userA.api.createJob(createRequest());

  await expect(userB.api[procedureName](createInput(id))).rejects.toThrow('notFound');
});

it('refuses a job ID that is a path', async () => {
  const { api } = await backend.createUser();

  await expect(api.getJob({ jobId: 'a/b/c' })).rejects.toMatchObject({ code: 'BAD_REQUEST' });
});
