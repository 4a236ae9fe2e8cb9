import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { askAssistant } from '../../../dev/seed/seedAssistant';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import {
  MAX_TRANSACTION_BYTES,
  measureLargestTransaction,
} from '../../../tests/support/measureLargestTransaction';
import { getUserReference } from '../account/userStore';
import { storeTurn } from './messageStore';

const backend = await setUpTestBackend();
const GOAL = { text: 'Launch three products', metric: 'manual', targetValue: 3, manualValue: 1 };

async function storeTurns({ context }, turnCount) {
  for (let number = 1; number <= turnCount; number += 1) {
    await storeTurn(
      context,
      { requestId: randomUUID(), text: `Question ${number}` },
      {
        text: `Reply ${number}`,
        sources: [],
        replyDraft: { text: 'We are sorry.', buyerText: 'The lid leaks.' },
      },
    );
  }
}

describe('the thread', () => {
  it('stores and counts a repeated requestId once', async () => {
    const { api } = await backend.createUser();
    const request = { requestId: randomUUID(), text: 'My goals', language: 'en' };

    const turn = await api.sendChatMessage(request);

    expect(await api.sendChatMessage(request)).toEqual(turn);
    expect((await api.listChatMessages({})).messages).toHaveLength(2);
    expect((await api.getEntitlements()).aiRequestCount).toBe(1);
  });

  it.each(['throttle', 'error', 'malformed'])(
    'stores nothing after the fault "%s"',
    async (mode) => {
      const user = await backend.createUser();
      backend.standIn.faults.push({ service: 'ai', mode });

      await expect(askAssistant(user, 'My goals')).rejects.toThrow('aiUnavailable');

      expect((await user.api.listChatMessages({})).messages).toEqual([]);
    },
  );

  it('accepts a question of 20,000 characters and refuses a longer one', async () => {
    const user = await backend.createUser();

    expect((await askAssistant(user, 'a'.repeat(20_000), 'fr')).text).toBe(
      'Commencez par vérifier l’une de vos fiches.',
    );
    await expect(askAssistant(user, 'a'.repeat(20_001))).rejects.toThrow('too_big');
  });

  it("masks a buyer's details and keeps amounts, dates and barcodes", async () => {
    const { api } = await backend.createUser();

    const { question } = await api.sendChatMessage({
      requestId: randomUUID(),
      language: 'en',
      text: 'anna@example.com, +49 170 1234567, 302-1234567-1234567, 1 000 000 €, 01.03.2027, EAN 4006381333931',
    });

    expect(question.text).toBe(
      '[EMAIL], [PHONE], [ORDER_ID], 1 000 000 €, 01.03.2027, EAN 4006381333931',
    );
  });

  it('is paged from the newest message', async () => {
    const user = await backend.createUser();
    await storeTurns(user, 11);

    const firstPage = await user.api.listChatMessages({});
    const secondPage = await user.api.listChatMessages({ cursor: firstPage.nextCursor });

    expect(firstPage.messages[0].text).toBe('Reply 11');
    expect(secondPage).toMatchObject({
      messages: [{ text: 'Reply 1' }, { text: 'Question 1' }],
      nextCursor: null,
    });
  });

  it('lets a turn with a reply draft expire after 30 days', async () => {
    const user = await backend.createUser();
    backend.setNowMs(Date.parse('2027-01-01T00:00Z'));

    await askAssistant(user, 'Reply to this: The lid arrived broken.');

    const { docs } = await getUserReference(user.context).collection('messages').get();
    expect(docs.map((message) => message.get('expiresAt').toDate())).toEqual(
      Array(2).fill(new Date('2027-01-31T00:00Z')),
    );
  });

  it('is cleared of the longest messages in transactions that Firestore accepts', async () => {
    const { api, context } = await backend.createUser();
    const messages = getUserReference(context).collection('messages');
    await Promise.all(
      Array.from({ length: 180 }, () => messages.add({ text: '€'.repeat(20_000) })),
    );

    const byteCount = await measureLargestTransaction(context.firestore, () => api.clearChat());

    expect(byteCount).toBeLessThan(MAX_TRANSACTION_BYTES);
    expect((await messages.get()).size).toBe(0);
  });

  it('is cleared with its drafts, and the goals stay', async () => {
    const user = await backend.createUser();
    await storeTurns(user, 2);
    await user.api.saveGoal({ goalId: 'goal', goal: GOAL });

    await user.api.clearChat();

    expect((await user.api.listChatMessages({})).messages).toEqual([]);
    expect(await user.api.listRecentReplyDrafts()).toEqual([]);
    expect((await askAssistant(user, 'My goals')).text).toBe(
      'Your goals: Launch three products (33%).',
    );
  });
});

describe('goals', () => {
  it('are only suggested when stated in the chat', async () => {
    const user = await backend.createUser();

    const reply = await askAssistant(user, 'My goal is 900 units');

    expect(reply.suggestedGoal).toEqual({
      text: 'My goal is 900 units',
      metric: 'units',
      targetValue: 900,
    });
    expect(await user.api.listGoals()).toEqual([]);
  });

  it('lose a field that an edit omits', async () => {
    const { api } = await backend.createUser();
    await api.saveGoal({ goalId: 'goal', goal: { ...GOAL, dueDate: '2027-03-31' } });

    await api.saveGoal({ goalId: 'goal', goal: GOAL });

    expect(await api.listGoals()).toEqual([{ ...GOAL, id: 'goal', currentValue: 1 }]);
  });

  it('are limited to 20 until one is deleted', async () => {
    const { api } = await backend.createUser();
    for (let index = 0; index < 20; index += 1) {
      await api.saveGoal({ goalId: `goal-${index}`, goal: GOAL });
    }

    await expect(api.saveGoal({ goalId: 'extra', goal: GOAL })).rejects.toThrow('tooManyGoals');
    await api.deleteGoal({ goalId: 'goal-0' });
    await api.saveGoal({ goalId: 'extra', goal: GOAL });

    expect((await api.listGoals()).at(-1).id).toBe('extra');
  });
});

describe('transcribeSpeech', () => {
  function createRequest(byteCount) {
    return { audioBase64: Buffer.alloc(byteCount).toString('base64'), language: 'en' };
  }

  it('transcribes the largest recording and stores only its usage', async () => {
    const { api, context } = await backend.createUser();

    expect(await api.transcribeSpeech(createRequest(480_000))).toEqual({
      text: 'What changed since yesterday?',
    });
    expect((await getUserReference(context).listCollections()).map(({ id }) => id)).toEqual([
      'usage',
    ]);
  });

  it('refuses a larger recording', async () => {
    const { api } = await backend.createUser();

    await expect(api.transcribeSpeech(createRequest(480_001))).rejects.toThrow('recordingTooLong');
  });
});

it("keeps a user's messages, drafts and goals from every other user", async () => {
  const [owner, { api }] = [await backend.createUser(), await backend.createUser()];
  await storeTurns(owner, 1);
  await owner.api.saveGoal({ goalId: 'goal', goal: GOAL });

  await api.deleteGoal({ goalId: 'goal' });
  await api.clearChat();

  expect([
    (await api.listChatMessages({})).messages,
    await api.listRecentReplyDrafts(),
    await api.listGoals(),
  ]).toEqual([[], [], []]);
  expect(await owner.api.listGoals()).toHaveLength(1);
  expect(await owner.api.listRecentReplyDrafts()).toHaveLength(1);
});
