import { getUserCollection } from '@shelfgrade/backend/src/account/userStore';
import { runSellerSync, seedSeller } from '../../dev/seed/seedSeller';
import {
  getSpokenText,
  openAssistant,
  sendQuestion,
  sendUtterance,
  startVoiceConversation,
  wakeAssistant,
} from '../support/assistant';
import { expect, getVisibleText, listStandInRequests, setFaults, test } from '../support/fixtures';

const ONE_OFFER = { marketplaces: ['UK'], offerCount: 1 };

async function listPatchModes(sellerId) {
  return (await listStandInRequests())
    .filter(({ method, url }) => method === 'PATCH' && url.includes(sellerId))
    .map(({ url }) => new URL(url).searchParams.get('mode') ?? 'WRITE');
}

test('holding the orb, not tapping it, shows and speaks the briefing while the AI endpoint is down', async ({
  page,
  user,
}) => {
  await seedSeller(user, ONE_OFFER);
  await setFaults([{ service: 'ai', mode: 'error' }]);
  await openAssistant(page, user);

  await page.getByRole('button', { name: 'Wake the assistant' }).click();
  await expect(page.getByText('Press and hold to wake')).toBeVisible();
  await wakeAssistant(page);

  await expect(page.getByText('AI assistant, not a person')).toBeVisible();
  await expect
    .poll(() => getSpokenText(page))
    .toMatch(/^en: Daily sales in the UK .*£.* Start here: Improve a listing/);
  await page.getByRole('button', { name: /Improve a listing that scores/ }).click();
  await expect(page).toHaveURL(/\/checks\//);
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('acceptance 8: without the permission a title change reads "Allow in Settings" and writes nothing', async ({
    page,
    user,
  }) => {
    const { sellerId } = await seedSeller(user, ONE_OFFER);
    const requestUrls = [];
    page.on('request', (request) => requestUrls.push(request.url()));
    await openAssistant(page, user);

    await sendQuestion(page, 'Suggest a better title');
    await page.getByRole('button', { name: 'Allow in Settings' }).click();

    await expect(
      page.getByRole('switch', { name: 'Allow changes to my listings' }),
    ).not.toBeChecked();
    expect(requestUrls.filter((url) => url.includes('applyProposal'))).toEqual([]);
    expect(await listPatchModes(sellerId)).toEqual([]);
  });

  test('Apply patches once, shows Submitted and then Live, and can be reverted', async ({
    page,
    user,
  }) => {
    const { sellerId } = await seedSeller(user, ONE_OFFER);
    await openAssistant(page, user);
    await sendQuestion(page, 'Suggest a better title');
    await page.getByRole('button', { name: 'Allow in Settings' }).click();
    await page.getByRole('switch', { name: 'Allow changes to my listings' }).click();
    await expect
      .poll(async () => (await user.api.getAccount()).settings.assistantWriteAllowed)
      .toBe(true);
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await page.getByRole('button', { name: 'Apply', exact: true }).dblclick();

    await expect(getVisibleText(page, 'Submitted', { exact: true })).toBeVisible();
    expect(await listPatchModes(sellerId)).toEqual(['VALIDATION_PREVIEW', 'WRITE']);

    await runSellerSync(user);
    await page.getByRole('button', { name: 'View change' }).click();
    await expect(getVisibleText(page, 'Live', { exact: true })).toBeVisible();

    await page.getByRole('button', { name: 'Revert' }).click();
    await expect(getVisibleText(page, 'Revert submitted')).toBeVisible();
  });

  test('acceptance 10: flagging a reply as wrong stores a report and shows "Reported"', async ({
    page,
    user,
  }) => {
    await openAssistant(page, user);
    await page.getByRole('button', { name: 'Where do I start?' }).click();

    await page.getByRole('button', { name: 'Report this result' }).click();
    await page.getByRole('button', { name: 'Wrong' }).click();

    await expect(page.getByText('Reported', { exact: true })).toBeVisible();
    const [reply] = (await user.api.listChatMessages({})).messages;
    const reports = await getUserCollection(user.context, 'reports').get();
    expect(reports.docs.map((report) => report.data())).toMatchObject([
      { targetType: 'message', targetId: reply.id, reason: 'wrong' },
    ]);
    expect(reply.isReported).toBe(true);
  });

  test('a voice turn is transcribed, answered and spoken, and listening resumes', async ({
    page,
    user,
  }) => {
    await openAssistant(page, user);
    await startVoiceConversation(page);

    await sendUtterance(page, 'What should I do first?');

    await expect(page.getByText('Start by checking one of your listings.')).toBeVisible();
    await expect(page.getByText('What should I do first?')).toBeVisible();
    await expect
      .poll(() => getSpokenText(page))
      .toBe('en: Start by checking one of your listings.');
    await expect(page.getByText('Listening…')).toBeVisible();
  });
});
