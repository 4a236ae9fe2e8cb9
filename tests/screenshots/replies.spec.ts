import { SAMPLE_BUYER_MESSAGES } from '../../dev/seed/buyerMessages';
import { seedReplies } from '../../dev/seed/seedReplies';
import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, openRoute, setFaults, signIn, test } from '../support/fixtures';

test('reply screens', async ({ page, context, user }) => {
  const clickButton = (name) => page.getByRole('button', { name, exact: true }).last().click();
  const message = page.getByRole('textbox', { name: 'Buyer’s message' });
  const reply = page.getByRole('textbox', { name: 'Your reply' });
  await signIn(page, user);
  await openRoute(page, '/replies/templates');
  await expect(getVisibleText(page, 'No templates yet')).toBeVisible();
  await captureScreen(page, 'reply-templates-empty');

  await seedReplies(user);
  await openRoute(page, '/replies');
  await expect(getVisibleText(page, /Keeps drinks cold/).first()).toBeVisible();
  await captureScreen(page, 'reply-empty');
  await message.fill(SAMPLE_BUYER_MESSAGES.at(-1).texts.de);
  await captureScreen(page, 'reply-form');

  await clickButton('Draft reply');
  await reply.fill(
    (await reply.inputValue()).replace('Ersatz.', 'Ersatz. Über 5 Sterne freuen wir uns.'),
  );
  await captureScreen(page, 'reply-draft', { height: 1250 });
  await clickButton('Copy reply');
  await captureScreen(page, 'reply-copy');
  await clickButton('Close');
  await page.getByRole('button', { name: 'Discard my edits' }).click();
  await clickButton('Show in English');
  await getVisibleText(page, /arrived today with a dent/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reply-translation');
  await clickButton('Save template');
  await captureScreen(page, 'reply-save-template');
  await clickButton('Save');
  await expect(getVisibleText(page, 'Template saved')).toBeVisible();

  await clickButton('Back');
  await setFaults([{ service: 'ai', mode: 'error' }]);
  await message.fill('Le chargeur a pris feu cette nuit.');
  await clickButton('Draft reply');
  await expect(reply).toBeVisible();
  await captureScreen(page, 'reply-safety-fallback', { height: 1400 });

  await clickButton('Back');
  await page.getByRole('button', { name: 'Templates and signature' }).click();
  await captureScreen(page, 'reply-templates');
  await clickButton('Back');
  await context.setOffline(true);
  await message.fill('The lid leaks.');
  await clickButton('Draft reply');
  await captureScreen(page, 'reply-offline');
  await clickButton('Use template');
  await captureScreen(page, 'reply-choose-template');
  await page.getByRole('button', { name: 'New lid' }).click();
  await captureScreen(page, 'reply-from-template');
});
