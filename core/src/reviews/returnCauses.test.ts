import { expect, it } from 'vitest';
import { combineCauses, parseReturnReasons, rankCauses } from '.';

function listCauses(reasonsText, otherCandidates = []) {
  return rankCauses(
    combineCauses([...parseReturnReasons(reasonsText, 'en').causes, ...otherCandidates]),
  );
}

it.each([
  ['DEFECTIVE', 'durability'],
  ['NOT_AS_DESCRIBED', 'description'],
  ['APPAREL_TOO_SMALL', 'size'],
  ['UNWANTED_ITEM', 'changedMind'],
  ['ORDERED_WRONG_ITEM', 'changedMind'],
  ['DAMAGED_BY_CARRIER', 'damage'],
  ['MISSING_PARTS', 'missingParts'],
  ['NOT_COMPATIBLE', 'compatibility'],
  ['QUALITY_UNACCEPTABLE', 'quality'],
  ['FOUND_BETTER_PRICE', 'price'],
  ['MISSED_ESTIMATED_DELIVERY', 'delivery'],
  ['Damaged', 'damage'],
  ['Entspricht nicht der Beschreibung', 'description'],
  ['Commandé par erreur', 'changedMind'],
])('classifies the reason "%s" as %s', (reason, aspectId) => {
  expect(listCauses(reason)).toMatchObject([{ aspectId, returnCount: 1 }]);
});

it('adds up counts across languages, below a header and between empty lines', () => {
  expect(
    listCauses(
      'Return reasons:\r\n\r\n3x too small\r\n- zu groß x2\r\ntrop petit\t4\r\n30 x 40 is too big',
    ),
  ).toMatchObject([{ aspectId: 'size', returnCount: 10 }]);
});

it('makes a repeated unknown reason a cause and collects single ones', () => {
  expect(listCauses('Cat ignores it\ncat ignores it\nWrong plug')).toMatchObject([
    { label: 'Cat ignores it', returnCount: 2 },
    { id: 'other', returnCount: 1 },
  ]);
});

it("joins sources by aspect and ranks the seller's own returns first", () => {
  const categoryCauses = [
    { label: 'Size', aspectId: 'size', categoryPercent: 40, quotes: [] },
    { label: 'Leaks', aspectId: 'leaks', categoryPercent: 5, quotes: [] },
  ];

  expect(listCauses('It leaks', categoryCauses)).toMatchObject([
    { aspectId: 'leaks', returnCount: 1, categoryPercent: 5 },
    { aspectId: 'size' },
  ]);
});
