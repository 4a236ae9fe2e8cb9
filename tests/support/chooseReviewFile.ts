/** Answers the import screen's file picker with `file`, a path or a Playwright file payload. */
export async function chooseReviewFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles(file);
}
