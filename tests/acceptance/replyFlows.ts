import { expect, getVisibleText, openRoute, setFaults, signIn, test } from '../support/fixtures';

const GERMAN_MESSAGE =
  'Hallo, die Flasche aus Bestellung 302-4471936-2218745 kam heute mit einer Delle an und der Deckel ist undicht. Was nun?';

function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

export function defineReplyTests() {
  test("a pasted message gets a checked reply in the buyer's language", async ({ page, user }) => {
    await user.api.saveReplySignature({ signature: 'Mara Lindt' });
    await signIn(page, user);
    const requestBodies = [];
    page.on('request', (request) => requestBodies.push(request.postData()));
    await openRoute(page, '/replies');
    await page.evaluate((text) => navigator.clipboard.writeText(text), GERMAN_MESSAGE);
    await page.getByRole('button', { name: 'Paste message' }).click();
    await expect(page.getByRole('button', { name: 'Topic: Damaged or faulty' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Language: German' })).toBeVisible();

    await page.getByRole('button', { name: 'Draft reply' }).click();
    const reply = page.getByRole('textbox', { name: 'Your reply' });
    await expect(reply).toHaveValue(/302-4471936-2218745[^]*\[Versanddatum\][^]*Mara Lindt$/);
    await expect(getVisibleText(page, 'AI-made, review before publishing')).toBeVisible();
    await page.getByRole('button', { name: 'Show in English' }).click();
    await expect(getVisibleText(page, 'arrived today with a dent')).toBeVisible();

    await reply.fill(`${await reply.inputValue()}\nÜber 5 Sterne freuen wir uns.`);
    await page.getByRole('button', { name: 'Remove “Über 5 Sterne freuen wir uns.”' }).click();
    await page.getByRole('button', { name: 'Copy reply' }).click();
    await expect(page.getByRole('button', { name: 'Copy anyway' })).toBeVisible();
    await page.getByRole('textbox', { name: '[Versanddatum]' }).fill('Montag');
    await page.getByRole('dialog').getByRole('button', { name: 'Copy reply' }).click();

    await expect
      .poll(() => readClipboard(page))
      .toMatch(/geht am Montag in den Versand[^]*Mara Lindt$/);
    expect(requestBodies.join()).not.toContain('4471936');
  });

  test('templates answer a buyer when the AI fails and when offline', async ({
    page,
    context,
    user,
  }) => {
    await signIn(page, user);
    await openRoute(page, '/replies');
    const message = page.getByRole('textbox', { name: 'Buyer’s message' });
    const reply = page.getByRole('textbox', { name: 'Your reply' });

    await setFaults([{ service: 'ai', mode: 'malformed' }]);
    await message.fill('Le chargeur a pris feu cette nuit.');
    await page.getByRole('button', { name: 'Draft reply' }).click();
    await expect(
      getVisibleText(page, 'The AI isn’t answering, so here is a template.'),
    ).toBeVisible();
    await expect(getVisibleText(page, 'Safety incident: what to do next')).toBeVisible();
    await expect(reply).toHaveValue(/Cessez dès maintenant d’utiliser le produit/);

    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await context.setOffline(true);
    await message.fill('Could I have a VAT invoice?');
    await page.getByRole('button', { name: 'Draft reply' }).click();
    await expect(getVisibleText(page, 'This needs a connection')).toBeVisible();
    await page.getByRole('button', { name: 'Use template' }).click();
    await page.getByRole('button', { name: 'Copy reply' }).click();

    await expect.poll(() => readClipboard(page)).toContain('You will find your invoice attached');
    expect((await user.api.listJobs({ kinds: ['buyerReply'] })).jobs).toHaveLength(1);
  });
}
