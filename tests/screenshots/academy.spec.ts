import { captureScreen } from '../support/captureScreen';
import { expect, getVisibleText, openRoute, signIn, test } from '../support/fixtures';
import { passTitleQuiz } from '../support/passTitleQuiz';

test('academy screens', async ({ page, user }) => {
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Academy' }).click();
  await page.getByRole('button', { name: 'A title in 75 characters' }).click();
  await captureScreen(page, 'lesson');

  await page.getByRole('button', { name: 'Take the quiz' }).click();
  await page.getByRole('radio', { name: '200 characters' }).click();
  await captureScreen(page, 'lesson-quiz');

  await passTitleQuiz(page);
  await expect(getVisibleText(page, 'New badge: First lesson')).toBeVisible();
  await captureScreen(page, 'lesson-award');

  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'lesson-complete');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'academy');

  await openRoute(page, '/badges');
  await captureScreen(page, 'badges');
});
