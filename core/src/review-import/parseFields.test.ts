import { expect, it } from 'vitest';
import { parseDate } from './parseDate';
import { parseRating } from './parseFields';

it.each([
  '4',
  '4,0',
  '4.0 out of 5 stars',
  '4,0 von 5 Sternen',
  '4/5',
  '4 étoiles',
  'Rated 4',
  '★★★★☆',
  'FOUR',
  '４',
  '4.00E+00',
])('reads the rating "%s" as 4', (text) => {
  expect(parseRating(text)).toBe(4);
});

it.each(['7', '-4', '4/10', '80%'])('rejects the rating "%s"', (text) => {
  expect(parseRating(text)).toBe('invalid');
});

it.each(['', 'n/a', '0'])('reads "%s" as no rating', (text) => {
  expect(parseRating(text)).toBeUndefined();
});

it.each([
  '2026-03-14',
  '2026-03-14T23:10:00Z',
  '2026/3/14',
  '20260314',
  '14.03.2026',
  '14.3.26',
  '14/03/2026',
  '3/14/2026',
  '14-Mar-26',
  'March 14, 2026',
  '14th March 2026',
  'Bewertet in Deutschland am 14. März 2026',
  '14 mars 2026',
  '14 de marzo de 2026',
  '46095',
  '1773489600',
  '1773489600000',
])('reads the date "%s"', (text) => {
  expect(parseDate(text)).toBe('2026-03-14');
});

it.each(['03/04/2026', '2026-02-30', '12', 'last week'])('reads no date from "%s"', (text) => {
  expect(parseDate(text)).toBeUndefined();
});
