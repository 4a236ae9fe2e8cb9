import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { combineImports, parseReviewText, reviewImportSchema } from '.';

const ENGLISH_PAGE = `Customer reviews
4.0 out of 5 stars
4 out of 5
1,204 global ratings
Top reviews from United Kingdom
Jane Miller
2.0 out of 5 stars Wet bag
Reviewed in the United Kingdom on 3 March 2026
Colour Name: GreenSize Name: 750 mlVerified Purchase
Click to play video
The lid leaks.

I sent it back.
Customer imageCustomer image
12 people found this helpful
Helpful
Report

Tom
5.0 out of 5 stars Great
Reviewed in the United States on April 9, 2026
Vine Customer Review of Free Product( What's this? )
Keeps ice all day.
Helpful
Report
See more reviews`;

const ENGLISH_REVIEWS = [
  {
    rating: 2,
    title: 'Wet bag',
    date: '2026-03-03',
    variant: 'Green, 750 ml',
    text: 'The lid leaks.\nI sent it back.',
  },
  { rating: 5, title: 'Great', date: '2026-04-09', text: 'Keeps ice all day.' },
];

describe('a pasted page', () => {
  it.each([
    ['as copied', ENGLISH_PAGE],
    ['with CRLF', ENGLISH_PAGE.replaceAll('\n', '\r\n')],
    ['with empty lines and indentation', ENGLISH_PAGE.replaceAll('\n', '\n\n  ')],
    ['with non-breaking spaces', ENGLISH_PAGE.replaceAll(' ', '\u00A0')],
    [
      'with titles on their own lines',
      ENGLISH_PAGE.replace(/\.0 out of 5 stars /g, ' out of 5 stars\n'),
    ],
    ['with badges on their own lines', ENGLISH_PAGE.replace('Verified', '\nVerified')],
    ['with joined buttons', ENGLISH_PAGE.replaceAll('Helpful\nReport', 'Helpful | Report')],
  ])('gives stars, title, date, variant and text %s', (_, text) => {
    expect(parseReviewText(text).reviews).toEqual(ENGLISH_REVIEWS);
  });

  it.each([
    [
      'German',
      'Uwe\n1,0 von 5 Sternen Titel\nBewertet in Deutschland am 1. August 2026\nFarbe: XGröße: LVerifizierter Kauf\nText\nEine Person fand diese Informationen hilfreich\nHilfreich\nMelden',
    ],
    [
      'French',
      'Zoé\n1,0 sur 5 étoiles Titel\nAvis laissé en France le 1er août 2026\nCouleur : XTaille : LAchat vérifié\nText\n3 personnes ont trouvé cela utile\nUtile\nSignaler',
    ],
    [
      'mobile',
      'Al\n1.0 out of 5 stars Verified Purchase\nTitel\nReviewed in Germany on 1 August 2026\nColour: XSize: L\nText\nHelpful\nShare\nReport',
    ],
  ])('reads the %s layout', (_, text) => {
    expect(parseReviewText(text).reviews).toEqual([
      { rating: 1, title: 'Titel', date: '2026-08-01', variant: 'X, L', text: 'Text' },
    ]);
  });

  it('reads a page whose stars were not copied', () => {
    const { reviews } = parseReviewText(ENGLISH_PAGE.replace(/\d\.0 out of 5 stars ?/g, ''));

    expect(reviews).toEqual(ENGLISH_REVIEWS.map((review) => ({ ...review, rating: undefined })));
  });

  it("drops the next reviewer's name when no button separates the reviews", () => {
    const { reviews } = parseReviewText(
      '5.0 out of 5 stars A\n2 May 2026\nGood.\nAnna K.\n4.0 out of 5 stars B\n3 May 2026\nFine.',
    );

    expect(reviews.map(({ text }) => text)).toEqual(['Good.', 'Fine.']);
  });

  it.each(['Helpful', '5 out of 5 stars from me', 'Size: too small for my bike.'])(
    'keeps the review text "%s"',
    (text) => {
      const { reviews } = parseReviewText(
        `5.0 out of 5 stars A\nReviewed in France on 2 May 2026\n${text}\nHelpful\nReport`,
      );

      expect(reviews).toEqual([{ rating: 5, title: 'A', date: '2026-05-02', text }]);
    },
  );

  it('counts a review whose start was not selected as skipped', () => {
    expect(
      parseReviewText(ENGLISH_PAGE.slice(ENGLISH_PAGE.indexOf('I sent'))).skippedCounts,
    ).toEqual({ incomplete: 1 });
  });
});

describe('plain text', () => {
  it('gives one review per paragraph', () => {
    expect(parseReviewText('Too small.\nSent back.\n\n\nLovely.').reviews).toEqual([
      { text: 'Too small.\nSent back.' },
      { text: 'Lovely.' },
    ]);
  });

  it('gives one review per line when there is no empty line', () => {
    expect(parseReviewText('1. Too small\n2. Lovely').reviews).toEqual([
      { text: 'Too small' },
      { text: 'Lovely' },
    ]);
  });

  it.each([
    '★★☆☆☆ Leaks',
    '2/5 Leaks',
    '2 stars - Leaks',
    '2 Sterne: Leaks',
    '2 out of 5 stars Leaks',
  ])('reads the rating of "%s"', (text) => {
    expect(parseReviewText(text).reviews).toEqual([{ rating: 2, text: 'Leaks' }]);
  });
});

it('reads cells that were copied from a spreadsheet', () => {
  expect(
    parseReviewText('Name\tStars\tReview\nUwe\t2\t"Too ""big"".\nSent back."').reviews,
  ).toEqual([{ rating: 2, text: 'Too "big". Sent back.' }]);
});

describe('combineImports', () => {
  it('counts a page that was pasted twice once', () => {
    const page = parseReviewText(ENGLISH_PAGE);

    expect(combineImports([page, page])).toMatchObject({
      reviews: ENGLISH_REVIEWS,
      duplicateCount: 2,
    });
  });

  it('keeps equal short reviews of one import that have no date', () => {
    expect(combineImports([parseReviewText('Great\nGreat')]).reviews).toHaveLength(2);
  });

  it('completes a review from its copy', () => {
    const text = 'The lid leaks as soon as the bottle lies on its side in a bag.';

    expect(combineImports([parseReviewText(text), parseReviewText(`1/5 ${text}`)]).reviews).toEqual(
      [{ text, rating: 1 }],
    );
  });
});

it('returns valid reviews for any mixture of page lines and arbitrary text', () => {
  const line = fc.oneof(
    fc.constantFrom(...ENGLISH_PAGE.split('\n')),
    fc.string({ unit: 'binary' }),
  );

  fc.assert(
    fc.property(
      fc.array(line, { maxLength: 40 }),
      (lines) => reviewImportSchema.safeParse(parseReviewText(lines.join('\n'))).success,
    ),
    { seed: 5, numRuns: 500 },
  );
});

it.each(['Helpful ', '1 ', '1,', 'Avis Vine ', 'Colour: ', 'a'])(
  'skips a review of 100,000 repetitions of "%s" as too long',
  (fragment) => {
    const text = `5.0 out of 5 stars A\n2 May 2026\nx\n${fragment.repeat(100_000)}!`;

    expect(parseReviewText(text).skippedCounts).toEqual({ tooLong: 1 });
  },
);
