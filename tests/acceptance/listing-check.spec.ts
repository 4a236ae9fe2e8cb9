import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { expect, getVisibleText, signIn, test } from '../support/fixtures';

const CATEGORY_NAMES = [
  'Title',
  'Images',
  'Bullet points',
  'Description',
  'Search terms',
  'Reviews',
];

async function signUp(page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Create an account' }).click();
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(`${randomUUID()}@shelfgrade.test`);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();
}

function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

test('acceptance 1: a fresh account pastes a link and gets a score with six categories', async ({
  page,
}) => {
  await signUp(page);
  await page.getByRole('tab', { name: 'Check' }).click();
  await page.evaluate(() =>
    navigator.clipboard.writeText(
      'Look at this https://www.amazon.de/Norvik-Flasche/dp/B0ABCDE123/ref=sr_1_1?psc=1',
    ),
  );

  await page.getByRole('button', { name: 'Paste', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'Germany' })).toBeChecked();
  await page.getByRole('button', { name: 'Check listing' }).click();

  await expect(getVisibleText(page, 'Checking the listing…')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Score (\d{1,2}|100) out of 100$/ })).toBeVisible();
  await expect(getVisibleText(page, 'B0ABCDE123 · amazon.de')).toBeVisible();
  for (const name of CATEGORY_NAMES) {
    await expect(
      page.getByRole('button', { name: new RegExp(`^${name} .*\\d+/\\d+$`) }),
    ).toBeVisible();
  }

  await page.getByRole('button', { name: 'Copy all missing search terms' }).click();
  await expect.poll(() => readClipboard(page)).toContain('wasserflasche');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /DE · B0ABCDE123 · Today/ })).toBeVisible();
});

test('acceptance 2: "12345" shows "No product ID found" and creates no job', async ({ page }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await signUp(page);
  await page.getByRole('tab', { name: 'Check' }).click();

  await page.getByRole('textbox', { name: 'ASIN or product link' }).fill('12345');
  await page.getByRole('button', { name: 'Check listing' }).click();

  await expect(page.getByRole('alert')).toHaveText('No product ID found');
  await expect(getVisibleText(page, 'No checks yet')).toBeVisible();
  expect(requestUrls.filter((url) => url.includes('createJob'))).toEqual([]);
});

test('pasted text is scored, and a typed-in rating joins the score', async ({ page, user }) => {
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Check' }).click();
  await page.getByRole('button', { name: 'Paste listing text instead' }).click();

  await page
    .getByRole('textbox', { name: 'Listing text' })
    .fill(
      [
        'Titel: Norvik Picknickdecke 200 x 150 cm, wasserdicht, faltbar mit Tragegriff, für Strand und Park',
        'Stichpunkte:',
        '- Trocken: die Unterseite ist beschichtet und hält Nässe ab',
        '- Kompakt: die Decke passt gefaltet auch in eine kleine Tasche',
      ].join('\n'),
    );
  await page.getByRole('button', { name: 'Check this text' }).click();

  await expect(getVisibleText(page, 'Pasted text · amazon.de')).toBeVisible();
  await expect(getVisibleText(page, 'Title is 16 characters too long').first()).toBeVisible();

  await page.getByRole('button', { name: 'Reviews Not assessed' }).click();
  await page.getByRole('textbox', { name: 'Star rating' }).fill('4,7');
  await page.getByRole('textbox', { name: 'Number of ratings' }).fill('1.250');
  await page.getByRole('button', { name: 'Update score' }).click();

  await expect(page.getByRole('button', { name: 'Reviews All good 15/15' })).toBeVisible();
  await expect(getVisibleText(page, '4.7 out of 5 · 1,250 ratings')).toBeVisible();
});
