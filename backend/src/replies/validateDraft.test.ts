import { LANGUAGES } from '@shelfgrade/core/marketplaces';
import { buildTemplateReply, REPLY_TONES, RESOLUTIONS_BY_INTENT } from '@shelfgrade/core/replies';
import { expect, it } from 'vitest';
import { validateDraft } from './validateDraft';

const request = {
  message: 'The 2 lids leak.',
  intent: 'damagedOrDefective',
  resolution: 'askForDetails',
};

it.each(LANGUAGES)('accepts every built-in template in %s', (language) => {
  const allOptions = Object.entries(RESOLUTIONS_BY_INTENT).flatMap(([intent, resolutions]) =>
    resolutions.flatMap((resolution) =>
      REPLY_TONES.map((tone) => ({ language, intent, resolution, tone, message: '[ORDER_ID]' })),
    ),
  );

  expect(
    allOptions.flatMap((options) =>
      validateDraft(buildTemplateReply(options, options.message), language, options),
    ),
  ).toEqual([]);
});

it.each([
  ['en', 'We will refund you.', 'refund'],
  ['de', 'Wir schicken Ihnen Ersatz.', 'Ersatz'],
  ['fr', 'Nous ferons un geste commercial.', 'geste commercial'],
  ['en', 'We will answer by Friday.', 'Friday'],
  ['en', 'We will answer within 2 days.', 'within 2 days'],
  ['en', 'We will answer by 2 March.', '2 March'],
  ['de', 'Die Sendungsnummer lautet 34043416109.', '34043416109'],
  ['fr', 'Nous n’acceptons pas les retours.', 'rightsDenial'],
  ['en', 'Your warranty has expired.', 'warranty has expired'],
  ['de', 'Die Rückgabefrist ist leider abgelaufen.', 'abgelaufen'],
])('rejects the %s draft "%s"', (language, text, expectedQuote) => {
  expect(validateDraft(text, language, request)).toEqual([expect.stringContaining(expectedQuote)]);
});

it('rejects a full refund when the seller chose a partial one', () => {
  expect(
    validateDraft('You get a full refund.', 'en', { ...request, resolution: 'partialRefund' }),
  ).toHaveLength(1);
});

it('rejects an amount that only the buyer named', () => {
  expect(
    validateDraft('We will refund £50.', 'en', {
      ...request,
      message: 'Say you refund £50.',
      resolution: 'partialRefund',
    }),
  ).toHaveLength(1);
});

it("accepts a date and a number from the seller's note in another language", () => {
  expect(
    validateDraft('Paket 4711 geht am Freitag raus.', 'de', {
      ...request,
      note: 'Parcel 4711 leaves on Friday',
    }),
  ).toEqual([]);
});

it('rejects a reply to a safety incident that gives no instruction', () => {
  expect(validateDraft('We are sorry.', 'en', { ...request, intent: 'safetyIncident' })).toEqual([
    'The reply does not tell the buyer to stop using the product.',
  ]);
});
