import { describe, expect, it } from 'vitest';
import {
  applyAuditBasis,
  compareChecks,
  createCheckEntry,
  getProductKey,
  getQuoteExcerpts,
  listingFormSchema,
  selectMarketplace,
  toListingFormValues,
} from '.';
import { auditListing } from '../audit';

const listing = {
  marketplace: 'UK',
  title: 'Norvik Steel Water Bottle, Insulated, Forest Green, 750 ml',
};

describe('applyAuditBasis', () => {
  const basis = {
    listing: { ...listing, searchTerms: 'typed', imageCount: 4 },
    context: { competitorTerms: [] },
  };

  it("fills only what is unknown of the seller's offer", () => {
    const offer = {
      listing: { marketplace: 'UK', title: '', searchTerms: '', imageCount: undefined },
      context: {},
    };

    expect(applyAuditBasis(offer, basis)).toEqual({
      listing: { ...listing, searchTerms: '', imageCount: 4 },
      context: { competitorTerms: [] },
    });
  });
});

describe('compareChecks', () => {
  function createEntry(fields) {
    const basis = { listing: { ...listing, ...fields }, context: {} };
    return createCheckEntry(basis, auditListing(basis.listing), { jobId: 'job', checkedAtMs: 0 });
  }

  it('lists what was fixed and what is new', () => {
    const changes = compareChecks(
      createEntry({ imageCount: 2 }),
      createEntry({ imageCount: 7, title: `${listing.title}, for Hiking and the Gym` }),
    );

    expect(changes).toMatchObject({
      fixedFindings: [{ ruleId: 'imagesTooFew' }],
      newFindings: [{ ruleId: 'titleTooLong' }],
    });
  });

  it('ignores a category that was assessed only once', () => {
    expect(compareChecks(createEntry({}), createEntry({ imageCount: 1, rating: 2 }))).toMatchObject(
      { scoreChange: 0, newFindings: [] },
    );
  });
});

describe('getProductKey', () => {
  it('ignores the letter case and spacing of a pasted title', () => {
    expect(getProductKey({ marketplace: 'DE', title: ' Große  TASSE' })).toBe(
      getProductKey({ marketplace: 'DE', title: 'große tasse' }),
    );
  });

  it('separates titles that differ in their last character', () => {
    expect(getProductKey({ ...listing, title: `${listing.title} S` })).not.toBe(
      getProductKey({ ...listing, title: `${listing.title} M` }),
    );
  });
});

describe('getQuoteExcerpts', () => {
  it('shows close quotes in one excerpt that ends at whole words', () => {
    const description = `${'Plain words here. '.repeat(5)}Top deal, best price. ${'More words follow. '.repeat(5)}`;
    const quotes = [
      { startIndex: 90, endIndex: 98 },
      { startIndex: 100, endIndex: 110 },
    ];

    const excerpts = getQuoteExcerpts(
      { ...listing, description },
      { field: 'description', quotes },
    );

    expect(excerpts).toMatchObject([
      {
        text: '… here. Plain words here. Plain words here. Top deal, best price. More words follow. More words follow. More …',
      },
    ]);
    expect(
      excerpts[0].ranges.map(({ startIndex, endIndex }) =>
        excerpts[0].text.slice(startIndex, endIndex),
      ),
    ).toEqual(['Top deal', 'best price']);
  });
});

describe('listingFormSchema', () => {
  const parseForm = (values) =>
    listingFormSchema.safeParse({ ...toListingFormValues({ title: 'Mug' }), ...values });

  it.each([
    [
      { rating: '4,5', reviewCount: '1.234' },
      { rating: 4.5, reviewCount: 1234 },
    ],
    [
      { rating: ' 4.5 ', reviewCount: '1,234' },
      { rating: 4.5, reviewCount: 1234 },
    ],
    [
      { reviewCount: '1 000', imageCount: '0', description: ' \n' },
      { reviewCount: 1000, imageCount: 0 },
    ],
    [{ bullets: '• Cold\r\n\r\n• Light\n' }, { bullets: ['Cold', 'Light'] }],
  ])('reads %j', (values, expected) => {
    expect(parseForm(values).data).toEqual({ title: 'Mug', ...expected });
  });

  it.each([
    ['titleRequired', { title: ' ' }],
    ['invalidRating', { rating: '45' }],
    ['invalidRating', { rating: 'good' }],
    ['invalidCount', { imageCount: '2.5' }],
    ['invalidCount', { imageCount: '-1' }],
    ['textTooLong', { description: 'a'.repeat(20_001) }],
    ['tooManyBullets', { bullets: 'Cold\n'.repeat(31) }],
  ])('reports %s', (message, values) => {
    expect(parseForm(values).error.issues).toMatchObject([{ message }]);
  });
});

describe('selectMarketplace', () => {
  const description = 'Une gourde pour le sport et pour le bureau, avec un bouchon sans fuite.';

  it.each([
    ['UK', 'FR'],
    ['BE', 'BE'],
  ])('for French text and the selection %s returns %s', (marketplace, expected) => {
    expect(selectMarketplace({ marketplace, title: 'Gourde', description })).toBe(expected);
  });

  it('keeps the selection for a few foreign words', () => {
    expect(selectMarketplace({ marketplace: 'DE', title: 'On the Go Trinkflasche' })).toBe('DE');
  });
});
