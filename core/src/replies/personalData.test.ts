import fc from 'fast-check';
import { expect, it } from 'vitest';
import { fillBlanks, listBlanks, maskPersonalData, maskReplyRequest, restoreOrderIds } from '.';

it.each([
  ['Order #302-4471936-2218745.', 'Order #[ORDER_ID].'],
  ['Order 302 4471936 2218745 or 30244719362218745', 'Order [ORDER_ID] or [ORDER_ID]'],
  ['Write to jörg.m+1@example.co.uk, please', 'Write to [EMAIL], please'],
  ['anna (at) example (dot) de', '[EMAIL]'],
  ['Tel. +49 (0)30 1234-5678', 'Tel. [PHONE]'],
  ['Tel.01712345678', 'Tel.[PHONE]'],
  ['06.12.34.56.78 ou 06 12 34 56 78', '[PHONE] ou [PHONE]'],
  ['(020) 7946 0958', '[PHONE]'],
  ['Il mio numero è 347 123 4567', 'Il mio numero è [PHONE]'],
  ['Llámame al 612345678', 'Llámame al [PHONE]'],
  ['Where is my order. 07700 900123', 'Where is my order. [PHONE]'],
])('masks "%s"', (text, expectedText) => {
  expect(maskPersonalData(text).maskedText).toBe(expectedText);
});

it.each([
  'Ordered on 01.02.2027 at 10:30 for 1.299,00 €',
  'Tracking number 00340434161094042557',
  '120 x 60 x 75 cm',
  'EAN 4006381333931',
])('leaves "%s" unmasked', (text) => {
  expect(maskPersonalData(text).maskedText).toBe(text);
});

it('restores each of several order IDs', () => {
  const { orderIds } = maskPersonalData('302-4471936-2218745 and 028–1111111–2222222');

  expect(restoreOrderIds('[ORDER_ID_2], [ORDER_ID], [date]', orderIds)).toBe(
    '028-1111111-2222222, 302-4471936-2218745, [date]',
  );
});

it("numbers the note's order IDs after those of the message", () => {
  const { maskedRequest } = maskReplyRequest({
    message: '302-4471936-2218745',
    note: 'Resent as 028-1111111-2222222',
  });

  expect(maskedRequest).toEqual({ message: '[ORDER_ID]', note: 'Resent as [ORDER_ID_2]' });
});

it('changes nothing when it masks a second time', () => {
  const words = fc.constantFrom(
    '302-4471936-2218745',
    'a@b.de',
    '0171 2345678',
    'call',
    'order',
    '1234567',
    '.',
    'text',
  );
  fc.assert(
    fc.property(fc.array(words), (parts) => {
      const { maskedText } = maskPersonalData(parts.join(' '));
      expect(maskPersonalData(maskedText).maskedText).toBe(maskedText);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it.each(['a', 'a.', 'a@', '(', 'a-', ' '])('leaves 20,000 repeats of "%s" unmasked', (unit) => {
  expect(maskPersonalData(unit.repeat(20_000)).maskedText).toBe(unit.repeat(20_000));
});

it('lists a repeated blank once', () => {
  expect(listBlanks('[date] or [amount] by [date]')).toEqual(['[date]', '[amount]']);
});

it('fills blanks literally and keeps those without a value', () => {
  expect(fillBlanks('[amount] by [date]', { '[amount]': '$& 5', '[date]': ' ' })).toBe(
    '$& 5 by [date]',
  );
});
