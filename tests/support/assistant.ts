import { expect, setPreviewValue, signIn } from './fixtures';

export async function openAssistant(page, user) {
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Assistant' }).click();
}

export async function wakeAssistant(page) {
  await page.getByRole('button', { name: 'Wake the assistant' }).hover();
  await page.mouse.down();

  await expect(page.getByText('Press and hold to wake')).toBeHidden();
  await page.mouse.up();
}

export async function sendQuestion(page, text) {
  await page.getByRole('textbox', { name: 'Ask about your numbers' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function startVoiceConversation(page) {
  await setPreviewValue(page, 'microphone', 'scripted');
  await page.getByRole('button', { name: 'Start a voice conversation' }).click();
  await expect(page.getByText('Listening…')).toBeVisible();
}

export function sendUtterance(page, text) {
  return page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('preview:utterance', { detail })),
    text,
  );
}

/** Returns the language and text of the latest speech, as "en: text". */
export function getSpokenText(page) {
  return page.evaluate(() => localStorage.getItem('preview.spokenText') ?? '');
}
