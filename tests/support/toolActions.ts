import { expect } from '@playwright/test';

/** Fills each text field that a key of `textsByLabel` names. */
export async function fillFields(page, textsByLabel) {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export async function scanBarcode(page, code) {
  await expect(page.getByLabel('Camera stand-in')).toBeVisible();
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent('preview:barcode', { detail })),
    code,
  );
}

/** 300 bytes with duplicates; still over 249 bytes without them. */
export const LONG_KEYWORD_TEXT =
  'thermosflasche, wasserflasche, Thermosflasche, isolierkanne, kohlensäure, spülmaschinenfest, ' +
  'fahrradflasche, wasserflasche, büro, wandern, auslaufsicher, doppelwandig, sportflasche, ' +
  'kindergarten, feldflasche, trinkbehälter, fitnessstudio, schraubverschluss, pulverbeschichtet, campingausrüstung,';
