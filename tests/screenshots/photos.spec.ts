import { drawSamplePhoto } from '../../dev/seed/samplePhoto';
import { captureScreen } from '../support/captureScreen';
import { choosePhoto } from '../support/choosePhoto';
import {
  expect,
  getVisibleText,
  openRoute,
  setFaults,
  setPreviewValue,
  signIn,
  test,
} from '../support/fixtures';

test('photo screens', async ({ page, context, user }) => {
  const clickButton = (name) => page.getByRole('button', { name, exact: true }).click();
  await signIn(page, user);
  await openRoute(page, '/image-studio');
  await captureScreen(page, 'studio-empty');
  await choosePhoto(page, await drawSamplePhoto({ sidePx: 400 }));
  await clickButton('Make main image');
  await expect(getVisibleText(page, 'We need another photo')).toBeVisible();
  await captureScreen(page, 'studio-failed');

  await clickButton('New photo');
  await choosePhoto(page, await drawSamplePhoto({ fillRatio: 0.5 }));
  await setPreviewValue(page, 'cameraPermission', 'denied');
  await clickButton('Camera');
  await context.setOffline(true);
  await clickButton('Make main image');
  await captureScreen(page, 'studio-offline');
  await context.setOffline(false);
  await clickButton('Make main image');
  await expect(page.getByRole('img', { name: 'After' })).toBeVisible();
  await captureScreen(page, 'studio-result', { height: 1100 });

  await openRoute(page, '/photo-listing');
  await choosePhoto(page);
  await page.getByRole('textbox', { name: 'Brand' }).fill('Quellwerk');
  await captureScreen(page, 'photo-listing-form', { height: 1100 });
  await setFaults([{ service: 'ai', mode: 'slow' }]);
  await clickButton('Write listing');
  await expect(getVisibleText(page, 'Making your listing…')).toBeVisible();
  await captureScreen(page, 'photo-listing-progress');
  await expect(page.getByRole('img', { name: 'Main image' })).toBeVisible();
  await page.getByRole('radio', { name: 'Benefits' }).click();
  await captureScreen(page, 'photo-listing-result', { height: 1100 });
  await getVisibleText(page, 'We keep these images').scrollIntoViewIfNeeded();
  await captureScreen(page, 'photo-listing-text', { height: 1100 });
  await setPreviewValue(page, 'galleryPermission', 'denied');
  await clickButton('Save to gallery');
  await captureScreen(page, 'photo-listing-denied');
  await clickButton('Add facts');
  await captureScreen(page, 'photo-listing-facts');
});
