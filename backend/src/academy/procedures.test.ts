import { expect, it } from 'vitest';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';
import { recordAcademyAction } from './recordAcademyAction';

const backend = await setUpTestBackend();
const PASSED_LESSON = { lessonId: 'title', answers: { first: 'b', second: 'c', third: 'a' } };

it('awards a passed lesson and its badge', async () => {
  const { api } = await backend.createUser();

  expect(await api.completeLesson(PASSED_LESSON)).toMatchObject({
    points: 40,
    completedLessonIds: ['title'],
    badgeIds: ['firstLesson'],
  });
});

it('awards a repeated lesson once', async () => {
  const { api } = await backend.createUser();
  await api.completeLesson(PASSED_LESSON);

  expect((await api.completeLesson(PASSED_LESSON)).points).toBe(40);
});

it('refuses a lesson with a wrong answer', async () => {
  const { api } = await backend.createUser();

  await expect(
    api.completeLesson({ lessonId: 'title', answers: { first: 'a', second: 'c', third: 'a' } }),
  ).rejects.toThrow('invalidInput');
});

it('refuses points sent by the client', async () => {
  const { api } = await backend.createUser();

  await expect(api.completeLesson({ ...PASSED_LESSON, points: 900 })).rejects.toMatchObject({
    code: 'BAD_REQUEST',
  });
});

it('awards an action whose key contains a slash', async () => {
  const { api, context } = await backend.createUser();

  await recordAcademyAction(context, { type: 'alertHandled', key: 'SKU/1' });

  expect((await api.getAcademyProgress()).actionCounts).toEqual({ alertHandled: 1 });
});

it('keeps an award that arrived after the celebrated ones', async () => {
  const { api, context } = await backend.createUser();
  await api.completeLesson(PASSED_LESSON);
  await recordAcademyAction(context, { type: 'alertHandled', key: 'a' });

  await api.markAwardsCelebrated({ awardIds: ['firstLesson'] });

  expect((await api.getAcademyProgress()).pendingAwards).toEqual([
    { kind: 'badge', id: 'firstAlert' },
  ]);
});

it("does not show another user's progress", async () => {
  const [userA, userB] = await Promise.all([backend.createUser(), backend.createUser()]);
  await userA.api.completeLesson(PASSED_LESSON);

  expect((await userB.api.getAcademyProgress()).points).toBe(0);
});
