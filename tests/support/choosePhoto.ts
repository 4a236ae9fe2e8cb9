import { drawSamplePhoto } from '../../dev/seed/samplePhoto';

/** Picks `buffer`, by default the sample photo, in the visible PhotoField. */
export async function choosePhoto(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Gallery', exact: true }).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: buffer ?? (await drawSamplePhoto()),
  });
}
