import { describe, expect, it } from 'vitest';
import { findNumbersNotInSource, validateGeneratedListing } from '.';

const BULLETS = ['Steel body', 'Wide neck', 'Sealed lid'];
const LISTING = { marketplace: 'UK', title: 'Norvik Water Bottle, 750 ml', bullets: BULLETS };

describe('findNumbersNotInSource', () => {
  it.each([
    ['1,5 l', '1.50 L', []],
    ['1.000 ml', '1000ml', []],
    ['10 000 mAh', '10,000 mAh', []],
    ['Pack of 2', 'two bottles', []],
    ['Cold for 24 hours, 75 ml', '750 ml, 2 lids, 4 straws', ['24', '75']],
  ])('compares "%s" with "%s"', (text, sourceText, expected) => {
    expect(findNumbersNotInSource(text, sourceText)).toEqual(expected);
  });
});

describe('validateGeneratedListing', () => {
  it('accepts a listing that only misses advice', () => {
    expect(validateGeneratedListing({ ...LISTING, imageCount: 0 }, '750ml')).toEqual([]);
  });

  it('names a broken rule and an invented number', () => {
    expect(
      validateGeneratedListing({ ...LISTING, bullets: [...BULLETS, 'A best seller'] }, 'A bottle'),
    ).toEqual([
      'The field bullets breaks the rule promotionalClaim: ["best seller"].',
      'The number 750 is not in the source.',
    ]);
  });

  it('accepts medical wording only when the source has it', () => {
    const listing = { ...LISTING, bullets: [...BULLETS, 'Relieves pain'] };

    expect(validateGeneratedListing(listing, '750 ml, relieves pain')).toEqual([]);
    expect(validateGeneratedListing(listing, '750 ml')).toHaveLength(1);
  });
});
