import { seedAlerts } from '../../dev/seed/seedAlerts';
import { askAssistant, seedAssistant } from '../../dev/seed/seedAssistant';
import { seedReplies } from '../../dev/seed/seedReplies';
import { seedReviews } from '../../dev/seed/seedReviews';
import { runSellerSync, seedSeller } from '../../dev/seed/seedSeller';
import { seedUnitCosts } from '../../dev/seed/seedUnitCosts';
import {
  openAssistant,
  sendQuestion,
  startVoiceConversation,
  wakeAssistant,
} from '../support/assistant';
import { captureScreen } from '../support/captureScreen';
import {
  expect,
  getVisibleText,
  openRoute,
  setFaults,
  setPreviewValue,
  test,
} from '../support/fixtures';

async function seedAssistantData(user) {
  for (const seedData of [
    seedSeller,
    seedReviews,
    seedReplies,
    seedUnitCosts,
    seedAssistant,
    seedAlerts,
  ]) {
    await seedData(user);
  }
}

async function captureWithText(page, text, screenName, options) {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, `assistant-${screenName}`, options);
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function selectSection(page, name) {
  return page.getByRole('radio', { name }).click();
}

test('the assistant of a linked seller', async ({ page, user }) => {
  await seedAssistantData(user);
  await openAssistant(page, user);
  await captureWithText(page, 'Press and hold to wake', 'asleep');

  await wakeAssistant(page);
  await captureWithText(page, 'Where to start', 'briefing');

  await pressButton(page, 'Profit per unit');
  await expect(page.getByText('a margin of')).toBeVisible();
  await startVoiceConversation(page);
  await captureScreen(page, 'assistant-listening');
  await pressButton(page, 'End the voice conversation');

  await sendQuestion(page, 'My goal is 2,500 units a month');
  await captureWithText(page, 'Save goal', 'suggested-goal');
  await pressButton(page, 'Save goal');

  await sendQuestion(page, 'Draft a reply to a critical review');
  await captureWithText(page, 'Passed the policy check', 'reply-draft');

  await sendQuestion(page, 'Suggest a better title');
  await captureWithText(page, 'Allow in Settings', 'proposal');
  await pressButton(page, 'Allow in Settings');
  await page.getByRole('switch', { name: 'Allow changes to my listings' }).click();
  await captureScreen(page, 'assistant-settings');
  await pressButton(page, /^Back$/);
  await pressButton(page, /^Apply$/);
  await captureWithText(page, 'Submitted', 'proposal-submitted');
  await runSellerSync(user);
  await pressButton(page, 'View change');
  await captureWithText(page, 'Your listing has the new text', 'proposal-live');

  await openRoute(page, '/assistant-overview');
  await captureWithText(page, 'Add unit cost', 'charts', { height: 1400 });
  await pressButton(page, 'Add unit cost');
  await captureWithText(page, 'without VAT', 'unit-cost');
  await pressButton(page, 'Close');
  await selectSection(page, 'Reply drafts');
  await captureWithText(page, 'Draft a reply', 'drafts');
  await selectSection(page, 'Changes');
  await captureWithText(page, 'Live', 'changes');
  await selectSection(page, 'Goals');
  await captureWithText(page, 'Grow in Germany', 'goals');
  await pressButton(page, 'Edit goal');
  await captureWithText(page, 'Measured by', 'goal-form');
});

test('the start of a long thread', async ({ page, user }) => {
  await askAssistant(user, 'Where do I start today?');
  for (let index = 0; index < 11; index += 1) {
    await askAssistant(user, 'How were sales this week?');
  }
  await openAssistant(page, user);
  await wakeAssistant(page);
  await captureWithText(page, 'Where to start', 'long-thread');

  await page.getByText('Where to start', { exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(page.getByText('Where do I start today?')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
  await captureScreen(page, 'assistant-long-thread-start');
});

test('the charging orb', async ({ page, user }) => {
  await page.clock.install();
  await page.emulateMedia({ colorScheme: 'dark' });
  await openAssistant(page, user);
  await page.getByRole('button', { name: 'Wake the assistant' }).hover();
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.mouse.down();
  await page.clock.runFor(750);
  await page.screenshot({ path: 'output/screenshots/assistant-charging.dark.png' });
});

test('the empty, failed and offline states of the assistant', async ({ page, user }) => {
  await openAssistant(page, user);
  await wakeAssistant(page);
  await captureWithText(page, 'Where to start', 'unlinked');

  await setPreviewValue(page, 'microphone', 'denied');
  await pressButton(page, 'Start a voice conversation');
  await captureWithText(page, 'needs the microphone', 'microphone-denied');

  await setFaults([{ service: 'ai', mode: 'error' }]);
  await sendQuestion(page, 'How were sales this week?');
  await captureWithText(page, "The AI isn't answering", 'failed');

  await page.context().setOffline(true);
  await pressButton(page, /^Send$/);
  await captureWithText(page, 'This needs a connection', 'offline');
  await pressButton(page, 'Open full screen');
  await selectSection(page, 'Goals');
  await captureWithText(page, 'No connection', 'goals-offline');
  await page.context().setOffline(false);

  await captureWithText(page, 'No goals yet', 'goals-empty');
  await pressButton(page, 'Add a goal');
  await selectSection(page, 'My own count');
  await page.getByRole('textbox', { name: 'Due date' }).fill('31/02/2027');
  await pressButton(page, 'Save goal');
  await captureWithText(page, 'Say what you want', 'goal-form-invalid');
  await pressButton(page, 'Close');
  await selectSection(page, 'Changes');
  await captureWithText(page, 'No changes yet', 'changes-empty');
  await selectSection(page, 'Reply drafts');
  await captureWithText(page, 'No reply drafts yet', 'drafts-empty');
  await selectSection(page, 'Charts');
  await captureWithText(page, 'Link your seller account', 'charts-unlinked');
});
