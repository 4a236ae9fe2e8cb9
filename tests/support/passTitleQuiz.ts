export async function passTitleQuiz(page) {
  await page.getByRole('radio', { name: '75 characters' }).click();
  await page.getByRole('button', { name: 'Next question' }).click();
  await page.getByRole('radio', { name: 'Into Item Highlights' }).click();
  await page.getByRole('button', { name: 'Next question' }).click();
  await page.getByRole('radio', { name: 'Twice' }).click();
  await page.getByRole('button', { name: 'Finish lesson' }).click();
}
