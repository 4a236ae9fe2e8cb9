import { expect, it } from 'vitest';
import { findSafetyReports } from '.';

it.each([
  ['Nice colour, but I cut my finger on the rim.', 'injury', 'cut my finger'],
  ['Ich habe davon Ausschlag bekommen.', 'allergy', 'Ausschlag'],
  ['Es hat auf der Haut gebrannt.', 'allergy', 'gebrannt'],
  ['Das Netzteil hat gebrannt.', 'fire', 'gebrannt'],
  ['Le chargeur a pris feu.', 'fire', 'pris feu'],
  ['My son choked on it.', 'choking', 'choked'],
])('reports "%s" as %s', (text, hazard, expectedQuote) => {
  const [report] = findSafetyReports(text);

  expect([report.hazard, text.slice(report.startIndex, report.endIndex)]).toEqual([
    hazard,
    expectedQuote,
  ]);
});

it.each([
  'It works with my Fire TV and has never overheated.',
  'No rash, itching or redness.',
  'Die Creme hilft gut gegen Juckreiz.',
  'Verletzt wurde niemand.',
  'Aucune réaction allergique pour moi.',
])('reports nothing in "%s"', (text) => {
  expect(findSafetyReports(text, undefined, { isComplaint: true })).toEqual([]);
});

it.each([
  [false, 0],
  [true, 1],
])(
  'with isComplaint %s, finds %i reports in a symptom without a cause',
  (isComplaint, expectedCount) => {
    expect(findSafetyReports('I have a rash.', 'en', { isComplaint })).toHaveLength(expectedCount);
  },
);
