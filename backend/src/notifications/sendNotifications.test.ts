import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@shelfgrade/core/time';
import { beforeEach, describe, expect, it } from 'vitest';
import { seedSeller } from '../../../dev/seed/seedSeller';
import { revokeSellerGrant } from '../../../dev/seed/sellerControls';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { createWatchedSeller } from '../../../dev/testing/watchedSeller';
import { runUserTransaction } from '../account/userStore';
import { raiseJobAlert } from '../alerts/jobAlerts';
import { getJobCollection } from '../jobs/jobStore';
import { leaseNotifications } from './leaseNotifications';
import { listPushTokens } from './pushTokens';
import { sendDueNotifications } from './sendNotifications';

const EVENING_MS = Date.parse('2027-01-07T23:00+01:00');
const MINUTES_UNTIL_QUIET_END = 480;
const backend = await setUpTestBackend();
const { push, faults } = backend.standIn;

beforeEach(() => backend.setNowMs(EVENING_MS));

async function registerDevice({ api }) {
  const token = `ExponentPushToken[${randomUUID()}]`;
  await api.registerPushToken({ token });
  return token;
}

async function createRecipient(settings = {}) {
  const user = await backend.createUser();
  await user.api.updateSettings(settings);
  return { ...user, token: await registerDevice(user) };
}

async function finishJob({ context }, kind = 'listingCheck') {
  const job = {
    id: randomUUID(),
    kind,
    status: 'done',
    subject: 'Bottle',
    createdAtMs: EVENING_MS,
    isSeen: false,
    isReported: false,
  };
  await runUserTransaction(context, (transaction, user) => {
    transaction.create(getJobCollection(context).doc(job.id), job);
    raiseJobAlert(context, transaction, user, job);
  });
  return job.id;
}

function sendAfterMinutes(minuteCount) {
  backend.setNowMs(EVENING_MS + minuteCount * MINUTE_MS);
  return sendDueNotifications(backend.dependencies);
}

function listTitles(token) {
  return push.messages.filter(({ to }) => to === token).map(({ title }) => title);
}

it.each([
  ['en', 'Your result is ready'],
  ['de', 'Ihr Ergebnis ist fertig'],
  ['fr', 'Votre résultat est prêt'],
])('writes a push that opens the job in the language %s', async (locale, title) => {
  const user = await createRecipient({ locale });
  const jobId = await finishJob(user);

  await sendAfterMinutes(1);

  expect(push.messages.filter(({ to }) => to === user.token)).toMatchObject([
    { title, channelId: 'jobDone', data: { screen: 'job', jobId, jobKind: 'listingCheck' } },
  ]);
});

it("leaves a buyer's message out of the push", async () => {
  const user = await createRecipient();
  await finishJob(user, 'buyerReply');

  await sendAfterMinutes(1);

  expect(push.messages.find(({ to }) => to === user.token).body).toBe('Reply to a buyer');
});

describe('held notifications', () => {
  it('go out at quietEnd, a burst as one summary', async () => {
    const user = await createRecipient({ quietHoursEnabled: true });
    for (const minuteCount of [1, 200, MINUTES_UNTIL_QUIET_END - 1]) {
      await finishJob(user);
      await sendAfterMinutes(minuteCount);
    }
    expect(listTitles(user.token)).toEqual([]);

    await sendAfterMinutes(MINUTES_UNTIL_QUIET_END);

    expect(listTitles(user.token)).toEqual(['3 new alerts']);
  });

  it('go out when quiet hours are turned off', async () => {
    const user = await createRecipient({ quietHoursEnabled: true });
    await finishJob(user);
    await sendAfterMinutes(1);

    await user.api.updateSettings({ quietHoursEnabled: false });
    await sendAfterMinutes(2);

    expect(listTitles(user.token)).toHaveLength(1);
  });

  it.each([
    ['type is turned off', (api) => api.updateSettings({ notifyPrefs: { jobDone: false } })],
    [
      'alert is dismissed',
      (api, jobId) => api.dismissAlert({ alertId: `job-${jobId}`, version: 1 }),
    ],
    ['result is seen', (api, jobId) => api.markJobSeen({ jobId })],
  ])('are dropped when their %s', async (_name, applyChange) => {
    const user = await createRecipient({ quietHoursEnabled: true });
    const jobId = await finishJob(user);
    await sendAfterMinutes(1);

    await applyChange(user.api, jobId);
    await sendAfterMinutes(MINUTES_UNTIL_QUIET_END);

    expect(listTitles(user.token)).toEqual([]);
  });

  it('are dropped when the condition cleared or the link was renewed', async () => {
    const seller = await createWatchedSeller(backend);
    await seller.api.updateSettings({ quietHoursEnabled: true });
    for (const isActive of [true, false]) {
      await seller.setCondition('suppressed', 'NV-BOTTLE-750', { isActive });
      await seller.runOnce();
    }
    await revokeSellerGrant(seller);
    await seller.runOnce();
    await seedSeller(seller);

    await sendAfterMinutes(MINUTES_UNTIL_QUIET_END);

    expect(seller.listPushes()).toEqual([]);
  });
});

describe('delivery', () => {
  it('retries after Expo fails', async () => {
    const user = await createRecipient();
    await finishJob(user);
    faults.push({ service: 'push', mode: 'error' });
    await sendAfterMinutes(1);
    faults.length = 0;

    await sendAfterMinutes(2);
    await sendAfterMinutes(60);

    expect(listTitles(user.token)).toHaveLength(1);
  });

  it('retries only the device that missed the push', async () => {
    const user = await createRecipient();
    const secondToken = await registerDevice(user);
    await finishJob(user);
    push.ticketErrorsByToken.set(secondToken, 'MessageRateExceeded');
    await sendAfterMinutes(1);
    push.ticketErrorsByToken.clear();

    await sendAfterMinutes(2);

    expect([listTitles(user.token).length, listTitles(secondToken).length]).toEqual([1, 1]);
  });

  it('retries after a failed receipt', async () => {
    const user = await createRecipient();
    await finishJob(user);
    push.receiptErrorsByToken.set(user.token, 'MessageRateExceeded');
    await sendAfterMinutes(1);

    await sendAfterMinutes(16);
    push.receiptErrorsByToken.clear();
    await sendAfterMinutes(17);

    expect(listTitles(user.token)).toHaveLength(2);
  });

  it('waits for the lease of a sender that died', async () => {
    const user = await createRecipient();
    await finishJob(user);
    backend.setNowMs(EVENING_MS + MINUTE_MS);
    await leaseNotifications(user.context);

    await sendAfterMinutes(2);
    expect(listTitles(user.token)).toHaveLength(0);
    await sendAfterMinutes(3);

    expect(listTitles(user.token)).toHaveLength(1);
  });
});

describe('tokens', () => {
  it.each(['ticketErrorsByToken', 'receiptErrorsByToken'])(
    'are removed when dead according to %s',
    async (errorSource) => {
      const user = await createRecipient();
      push[errorSource].set(user.token, 'DeviceNotRegistered');
      await finishJob(user);

      await sendAfterMinutes(1);
      await sendAfterMinutes(16);

      expect(await listPushTokens(user.context)).toEqual([]);
    },
  );

  it('move to the user who registers them last', async () => {
    const [userA, userB] = await Promise.all([createRecipient(), backend.createUser()]);

    await userB.api.registerPushToken({ token: userA.token });

    expect([await listPushTokens(userA.context), await listPushTokens(userB.context)]).toEqual([
      [],
      [userA.token],
    ]);
  });

  it('are unregistered by their owner alone', async () => {
    const [userA, userB] = await Promise.all([createRecipient(), backend.createUser()]);

    await userB.api.unregisterPushToken({ token: userA.token });
    expect(await listPushTokens(userA.context)).toEqual([userA.token]);
    await userA.api.unregisterPushToken({ token: userA.token });

    expect(await listPushTokens(userA.context)).toEqual([]);
  });

  it('are not used after their session was revoked', async () => {
    const { context } = await createRecipient();
    const auth = {
      getUser: async () => ({
        tokensValidAfterTime: new Date(Date.now() + MINUTE_MS).toUTCString(),
      }),
    };

    expect(await listPushTokens({ ...context, auth })).toEqual([]);
  });

  it('are limited to the ten registered last', async () => {
    const user = await createRecipient();
    backend.setNowMs(EVENING_MS + MINUTE_MS);
    const newTokens = [];
    while (newTokens.length < 10) {
      newTokens.push(await registerDevice(user));
    }

    expect((await listPushTokens(user.context)).sort()).toEqual(newTokens.sort());
  });

  it("must have Expo's format", async () => {
    const { api } = await backend.createUser();

    await expect(api.registerPushToken({ token: 'device-1' })).rejects.toMatchObject({
      code: 'BAD_REQUEST',
    });
  });
});
