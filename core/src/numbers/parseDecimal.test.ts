import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseDecimal } from './parseDecimal';

it.each([
  ['24.99', 'en', 24.99],
  ['24,99', 'en', 24.99],
  ['24.99', 'de', 24.99],
  ['1.234,50', 'en', 1234.5],
  ['1,234.50', 'de', 1234.5],
  ['1 234,5', 'fr', 1234.5],
  ['1,234', 'de', 1.234],
  ['0,125', 'en', 0.125],
  ['1.000.000', 'de', 1_000_000],
  ['€ 6', 'en', 6],
  ['19 %', 'de', 19],
  [',5', 'fr', 0.5],
  ['24,', 'de', 24],
  ['−3', 'en', -3],
])('parses %s in %s as %d', (text, language, value) => {
  expect(parseDecimal(text, language)).toEqual({ kind: 'number', value });
});

it.each([
  ['1,234', 'en'],
  ['1.234', 'de'],
])('reports %s in %s as ambiguous', (text, language) => {
  expect(parseDecimal(text, language)).toEqual({ kind: 'ambiguous' });
});

it.each(['abc', '1e5', '1,2,3', '.', '-', 'Infinity', '0x10'])('reports %s as invalid', (text) => {
  expect(parseDecimal(text, 'en')).toEqual({ kind: 'invalid' });
});

it('reports white space as empty', () => {
  expect(parseDecimal('  ', 'en')).toEqual({ kind: 'empty' });
});

it('never returns a number that is not finite', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[-0-9., e]{0,60}$/), (text) => {
      expect(Number.isFinite(parseDecimal(text, 'de').value ?? 0)).toBe(true);
    }),
    { seed: 1, numRuns: 1_000 },
  );
});
