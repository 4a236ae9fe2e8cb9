import { beforeEach, expect, it } from 'vitest';
import { setUpTestBackend } from '../../../../dev/testing/setUpTestBackend';
import { createPushClient } from './pushClient';

const { standIn, dependencies } = await setUpTestBackend();

beforeEach(() => {
  standIn.push.messages.length = 0;
});

function createMessages(...names) {
  return names.map((name) => ({
    to: `ExponentPushToken[${name}]`,
    title: 'Title',
    body: 'Body',
    data: {},
  }));
}

async function sendForStatuses(messages, push = dependencies.push) {
  return (await push.sendMessages(messages)).map(({ status }) => status);
}

it('sends 201 recipients in three requests', async () => {
  await sendForStatuses(createMessages(...Array(201).keys()));

  expect([standIn.requests.length, standIn.push.messages.length]).toEqual([3, 201]);
});

it('regroups tokens of two projects and keeps each result at its index', async () => {
  standIn.push.projectsByToken.set('ExponentPushToken[foreign]', '@other/project');
  standIn.push.ticketErrorsByToken.set('ExponentPushToken[dead]', 'DeviceNotRegistered');

  expect(await sendForStatuses(createMessages('own', 'foreign', 'dead'))).toEqual([
    'ok',
    'ok',
    'deadToken',
  ]);
});

it('backs off after status 429', async () => {
  standIn.faults.push({ service: 'push', mode: 'throttle', requestCount: 2 });

  expect(await sendForStatuses(createMessages('own'))).toEqual(['ok']);
});

it.each(['error', 'throttle', 'malformed', 'stall'])(
  'reports a failure for the fault %s',
  async (mode) => {
    standIn.faults.push({ service: 'push', mode });

    expect(
      await sendForStatuses(
        createMessages('own'),
        createPushClient({ timeoutMs: 200, retryDelayMs: 1 }),
      ),
    ).toEqual(['failed']);
  },
);
