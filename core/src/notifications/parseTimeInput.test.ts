import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseTimeInput } from './parseTimeInput';

it.each([
  ['7', '07:00'],
  ['07', '07:00'],
  ['7:00', '07:00'],
  ['07.00', '07:00'],
  ['7,15', '07:15'],
  ['730', '07:30'],
  ['0730', '07:30'],
  ['7 30', '07:30'],
  ['22', '22:00'],
  ['22h', '22:00'],
  ['22H30', '22:30'],
  ['22 h 30', '22:30'],
  ['22 heures', '22:00'],
  ['22 Uhr', '22:00'],
  ['22.30 Uhr', '22:30'],
  ['22 Uhr 30', '22:30'],
  ['10 pm', '22:00'],
  ['10:30PM', '22:30'],
  ['7 a.m.', '07:00'],
  ['12am', '00:00'],
  ['12 pm', '12:00'],
  ['0', '00:00'],
  ['24:00', '00:00'],
  ['22:00:00', '22:00'],
  [' 22 : 00\u00a0', '22:00'],
  ['２２：００', '22:00'],
])('reads %j as %s', (text, expected) => {
  expect(parseTimeInput(text)).toBe(expected);
});

it.each(['', 'seven', '25', '24:01', '7:60', '7:5', '7,5', '13 pm', '0 am', '-7', '22-7', '12345'])(
  'rejects %j',
  (text) => {
    expect(parseTimeInput(text)).toBeUndefined();
  },
);

it('returns a valid time or undefined for any text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'01234569:., hapm'), maxLength: 8 });

  fc.assert(
    fc.property(text, (value) => {
      expect(parseTimeInput(value) ?? '00:00').toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
    }),
    { seed: 1, numRuns: 5_000 },
  );
});
