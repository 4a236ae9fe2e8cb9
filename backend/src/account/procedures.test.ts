import { expect, it } from 'vitest';
import { setUpTestBackend } from '../../../dev/testing/setUpTestBackend';

const backend = await setUpTestBackend();

it('stores language, theme and time zone on the account', async () => {
  const { api } = await backend.createUser();

  await api.updateSettings({ locale: 'fr', theme: 'dark', timeZone: 'Europe/Paris' });

  expect((await api.getAccount()).settings).toMatchObject({
    locale: 'fr',
    theme: 'dark',
    timeZone: 'Europe/Paris',
  });
});

it('keeps other notification types when one is changed', async () => {
  const { api } = await backend.createUser();
  await api.updateSettings({ notifyPrefs: { jobDone: false } });

  const { settings } = await api.updateSettings({ notifyPrefs: { rankDrop: false } });

  expect(settings.notifyPrefs).toEqual({ jobDone: false, rankDrop: false });
});

it('refuses an unknown time zone', async () => {
  const { api } = await backend.createUser();

  await expect(api.updateSettings({ timeZone: 'Europe/Atlantis' })).rejects.toMatchObject({
    code: 'BAD_REQUEST',
  });
});

it.each([{ planId: 'pro' }, { role: 'admin' }, { uid: 'other' }, { points: 900 }])(
  'refuses the settings update %o',
  async (update) => {
    const { api } = await backend.createUser();

    await expect(api.updateSettings(update)).rejects.toMatchObject({ code: 'BAD_REQUEST' });
  },
);

it("does not change another user's settings", async () => {
  const [userA, userB] = await Promise.all([backend.createUser(), backend.createUser()]);

  await userB.api.updateSettings({ locale: 'de' });

  expect((await userA.api.getAccount()).settings.locale).toBe('en');
});
