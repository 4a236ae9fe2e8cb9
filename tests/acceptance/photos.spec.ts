import { readFile } from 'node:fs/promises';
import { measureMainImage } from '@shelfgrade/backend/src/checks/measureMainImage';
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

test('the image studio turns a photo into a saved main image', async ({ page, user }) => {
  await signIn(page, user);
  await openRoute(page, '/image-studio');

  await test.step('a denied camera is explained', async () => {
    await setPreviewValue(page, 'cameraPermission', 'denied');
    await page.getByRole('button', { name: 'Camera' }).click();
    await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  await test.step('a file that is not an image is refused', async () => {
    await choosePhoto(page, Buffer.from('not an image'));
    await expect(getVisibleText(page, 'That file is damaged or isn’t a photo')).toBeVisible();
  });

  await choosePhoto(page);
  await page.getByRole('button', { name: 'Make main image' }).click();
  await expect(page.getByRole('radio', { name: 'After' })).toBeChecked();
  await expect(getVisibleText(page, 'Passed')).toHaveCount(3);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save to gallery' }).click();

  expect(await measureMainImage(await readFile(await (await download).path()))).toEqual({
    widthPx: 1600,
    heightPx: 1600,
    hasWhiteBackground: true,
    fillRatio: expect.closeTo(0.9, 1),
  });
});

test('one photo becomes a listing, and check 12: a denied gallery is explained', async ({
  page,
  user,
}) => {
  await signIn(page, user);
  await openRoute(page, '/photo-listing');
  await page.getByRole('radio', { name: 'Germany' }).click();
  await choosePhoto(page);
  await page.getByRole('textbox', { name: 'Brand' }).fill('Quellwerk');

  await test.step('a failed job is retried without a new photo', async () => {
    await setFaults([{ service: 'ai', mode: 'malformed' }]);
    await page.getByRole('button', { name: 'Write listing' }).click();
    await expect(getVisibleText(page, 'Cutting out the product')).toBeVisible();
    await expect(getVisibleText(page, /The AI isn.t answering/)).toBeVisible();
    await setFaults([]);
    await page.getByRole('button', { name: 'Try again' }).click();
  });

  await page.getByRole('button', { name: 'Copy Title' }).click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Quellwerk Trinkflasche mit Schraubdeckel, Blau',
  );
  await expect(getVisibleText(page, 'AI-made, review before publishing')).toBeVisible();
  await expect(getVisibleText(page, 'Material · Size · Care')).toBeVisible();

  await test.step('check 12', async () => {
    await setPreviewValue(page, 'galleryPermission', 'denied');
    await page.getByRole('button', { name: 'Save to gallery' }).click();
    await expect(
      getVisibleText(page, 'needs permission to add images to your gallery'),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  await setPreviewValue(page, 'galleryPermission', 'granted');
  await page.getByRole('button', { name: 'Save all 3 images' }).click();
  await expect(getVisibleText(page, '3 images saved to your gallery')).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /Quellwerk Trinkflasche/ }).click();
  await page.getByRole('button', { name: 'Open in editor' }).click();
  await expect(page.getByRole('textbox', { name: 'Title', exact: true })).toHaveValue(
    'Quellwerk Trinkflasche mit Schraubdeckel, Blau',
  );
});
