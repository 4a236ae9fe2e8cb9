import { randomUUID } from 'node:crypto';
import { afterEach, expect, it, vi } from 'vitest';
import { seedSeller } from '../../../dev/seed/seedSeller';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { runJob } from '../jobs/runJob';
import { runWatchdog } from '../watchdog/runWatchdog';
import { finishAccountDeletions } from './deleteAccount';
import { getOrCreateUser, getUserReference } from './userStore';

const backend = await setUpTestBackend();
const CHECK_INPUT = { source: 'amazon', product: { asin: 'B0ABCDE123', marketplace: 'DE' } };

afterEach(() => vi.restoreAllMocks());

async function listRemainingPaths({ context }) {
  const reference = getUserReference(context);
  const [snapshot, collections] = await Promise.all([reference.get(), reference.listCollections()]);
  return [...(snapshot.exists ? [reference] : []), ...collections].map(({ path }) => path);
}

function queueCheck({ api }) {
  return api.createJob({ requestId: randomUUID(), kind: 'listingCheck', input: CHECK_INPUT });
}

/** Returns the user's context, with an Amazon client that deletes the account at its first call. */
function createDeletingContext({ api, context }) {
  let deletion;
  const callOperation = async (access, request) => {
    await (deletion ??= api.deleteAccount());
    return context.amazon.callOperation(access, request);
  };
  return { ...context, amazon: { ...context.amazon, callOperation } };
}

async function interruptDeletion() {
  const user = await backend.createUser();
  await queueCheck(user);
  vi.spyOn(backend.dependencies.auth, 'deleteUser').mockRejectedValueOnce(new Error('interrupted'));
  await expect(user.api.deleteAccount()).rejects.toThrow('interrupted');
  return user;
}

it('refuses a sign-in older than five minutes', async () => {
  const { api } = await backend.createUser();
  backend.setNowMs(Date.now() + 301_000);

  await expect(api.deleteAccount()).rejects.toThrow('recentSignInRequired');
});

it("keeps another user's records", async () => {
  const [userA, userB] = await Promise.all([backend.createUser(), backend.createUser()]);
  const { id: jobId } = await queueCheck(userB);

  await userA.api.deleteAccount();

  expect((await userB.api.getJob({ jobId })).job.status).toBe('queued');
});

it('refuses requests once a deletion has begun', async () => {
  const { api } = await interruptDeletion();

  await expect(api.getAccount()).rejects.toThrow('signedOut');
});

it('finishes an interrupted deletion on schedule', async () => {
  const user = await interruptDeletion();

  await finishAccountDeletions(backend.dependencies);

  expect(await listRemainingPaths(user)).toEqual([]);
});

it('does not let a running job recreate data', async () => {
  const user = await backend.createUser();
  const { id: jobId } = await queueCheck(user);

  await runJob(createDeletingContext(user), jobId);

  expect(await listRemainingPaths(user)).toEqual([]);
});

it('does not let a running watchdog recreate data', async () => {
  const user = await backend.createUser();
  await seedSeller(user);

  await runWatchdog(createDeletingContext(user));

  expect(await listRemainingPaths(user)).toEqual([]);
});

it('does not let a request that was verified earlier recreate the user', async () => {
  const { api, context, email } = await backend.createUser();
  await api.deleteAccount();

  await expect(getOrCreateUser(context, email)).rejects.toThrow('signedOut');
});
