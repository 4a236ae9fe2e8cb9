import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildSearchTerms, findMissingTerms, getMainSearchTerm, selectMissingTerms } from '.';

describe('buildSearchTerms', () => {
  it('removes duplicates and title words, and says why', () => {
    const result = buildSearchTerms({ text: 'Flask, gym;\n FLASK  bottle', title: 'Steel Bottle' });

    expect(result).toEqual({
      searchTerms: 'flask gym',
      byteCount: 9,
      isTrimmed: false,
      prohibitedWords: [],
      removedWords: [
        { word: 'flask', reason: 'duplicate' },
        { word: 'bottle', reason: 'inTitle' },
      ],
    });
  });

  it('treats composed and decomposed umlauts as one word of two-byte letters', () => {
    expect(buildSearchTerms({ text: 'küche ku\u0308che' })).toMatchObject({
      searchTerms: 'küche',
      byteCount: 6,
    });
  });

  it('keeps measurements and hyphenated words whole', () => {
    expect(buildSearchTerms({ text: '1,5l,usb-c,18/8' }).searchTerms).toBe('1,5l usb-c 18/8');
  });

  it("removes the filler words and plurals of the marketplace's language", () => {
    expect(
      buildSearchTerms({ text: 'flasche für flaschen sport', marketplace: 'DE' }).searchTerms,
    ).toBe('flasche sport');
  });

  it('keeps exactly 249 bytes', () => {
    expect(buildSearchTerms({ text: `${'a'.repeat(246)} bc` })).toMatchObject({
      byteCount: 249,
      isTrimmed: false,
    });
  });

  it('skips a whole word that passes the limit and still adds a shorter one', () => {
    const result = buildSearchTerms({ text: `${'a'.repeat(245)} flask gym` });

    expect(result).toMatchObject({
      byteCount: 249,
      isTrimmed: true,
      removedWords: [{ word: 'flask', reason: 'overLimit' }],
    });
  });

  it('flags prohibited words and keeps them', () => {
    const result = buildSearchTerms({
      text: 'cheap norvik nike B0ABCDE123 latest new york',
      brand: 'Norvik',
    });

    expect(result.prohibitedWords.map(({ text, reason }) => `${text} ${reason}`)).toEqual([
      'cheap subjective',
      'norvik brand',
      'nike brand',
      'b0abcde123 asin',
      'latest temporary',
    ]);
  });

  it('removes prohibited words on request', () => {
    expect(
      buildSearchTerms({ text: 'gourde pas cher sport', shouldRemoveProhibited: true }).searchTerms,
    ).toBe('gourde sport');
  });

  it('never exceeds 249 bytes and counts them exactly', () => {
    fc.assert(
      fc.property(fc.array(fc.string({ unit: 'binary' }), { size: 'medium' }), (words) => {
        const { searchTerms, byteCount } = buildSearchTerms({ text: words.join(' ') });

        expect(Buffer.byteLength(searchTerms)).toBe(byteCount);
        expect(byteCount).toBeLessThanOrEqual(249);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('findMissingTerms', () => {
  function findTerms(marketplace, title, competitors) {
    return findMissingTerms(
      { marketplace, title },
      competitors.map(([brand, text]) => ({ marketplace, brand, title: `${brand} ${text}` })),
    );
  }

  it('ranks the terms and counts the listings that use each', () => {
    const terms = findTerms('UK', 'Norvik Water Bottles', [
      ['Alpa', 'Water Bottle, Flask, Leakproof'],
      ['Berg', 'Bottle, Flasks'],
      ['Cora', 'Flask, Leakproof'],
    ]);

    expect(terms).toEqual([
      { term: 'flask', listingCount: 3, competitorCount: 3 },
      { term: 'leakproof', listingCount: 2, competitorCount: 3 },
    ]);
  });

  it('suggests no brand, product line, claim, size or colour', () => {
    const terms = findTerms('UK', 'Norvik Bottle', [
      ['Alpa', 'Trekmaster Bottle, Eco-Friendly, Antibacterial, 500 ml, Blue, XL'],
      ['Berg', 'Bottle for Alpa and Nike, Eco-Friendly, Antibacterial, 500 ml, Blue, XL'],
    ]);

    expect(terms).toEqual([]);
  });

  it('keeps a fixed pair of words together', () => {
    const terms = findTerms('UK', 'Norvik Bottle', [
      ['Alpa', 'Bottle, Stainless Steel'],
      ['Berg', 'Bottle in Stainless Steel'],
    ]);

    expect(terms.map(({ term }) => term)).toEqual(['stainless steel']);
  });

  it('suggests no half of a phrase', () => {
    const terms = findTerms('UK', 'Norvik Bottle', [
      ['Alpa', 'Bottle, Double Wall'],
      ['Berg', 'Bottle with Double Wall'],
    ]);

    expect(terms.map(({ term }) => term)).toEqual(['double wall']);
  });

  it.each([
    ['UK', 'Biscuits', 'Gluten Free', 'gluten free'],
    ['UK', 'Mat', 'Non Slip', 'non slip'],
    ['UK', 'Shirt', 'Long Sleeve', 'long sleeve'],
    ['DE', 'Seife', 'ohne Palmöl', 'ohne palmöl'],
    ['DE', 'Seife', 'rückfettende', 'rückfettend'],
    ['FR', 'Savon', 'sans parfum', 'sans parfum'],
    ['FR', 'Savon', 'beurre de karité', 'beurre de karité'],
  ])('on %s, suggests for %s the wording "%s" as "%s"', (marketplace, product, text, expected) => {
    const terms = findTerms(marketplace, `Norvik ${product}`, [
      ['Alpa', `${product}, ${text}`],
      ['Berg', `${product}, ${text}`],
    ]);

    expect(terms.map(({ term }) => term)).toEqual([expected]);
  });

  it.each([
    ['a model number', 'UK', 'Puzzle', 'KX4500'],
    ['an age', 'UK', 'Puzzle', 'for 3 Year Olds'],
    ['a verb', 'FR', 'Savon', 'nettoie et protège'],
  ])('does not suggest %s', (_name, marketplace, product, text) => {
    expect(
      findTerms(marketplace, `Norvik ${product}`, [
        ['Alpa', `${product}, ${text}`],
        ['Berg', `${product}, ${text}`],
      ]),
    ).toEqual([]);
  });

  it.each([
    ['UK', 'Bamboo Chopping Board', ['chopping board', 'bamboo']],
    ['DE', 'Yogamatte Gymnastikmatte', ['yogamatte', 'gymnastikmatte']],
    ['FR', 'Lampe de Bureau LED', ['lampe de bureau', 'led']],
  ])('on %s, divides "%s" into whole terms', (marketplace, title, expectedTerms) => {
    const terms = findTerms(marketplace, 'Norvik', [
      ['Alpa', title],
      ['Berg', title],
    ]);

    expect(terms.map(({ term }) => term)).toEqual(expectedTerms);
  });

  it('does not suggest the brand of a component that several competitors name', () => {
    const competitors = ['Alpa', 'Berg'].map((brand) => ({
      marketplace: 'UK',
      brand,
      title: `${brand} Boots, Tervano`,
      bullets: ['The sole by Tervano grips'],
    }));

    expect(findMissingTerms({ marketplace: 'UK', title: 'Norvik Boots' }, competitors)).toEqual([]);
  });

  it("ranks a synonym from a competitor's description above another word of its title", () => {
    const terms = findMissingTerms({ marketplace: 'UK', title: 'Norvik Backpack' }, [
      {
        marketplace: 'UK',
        brand: 'Alpa',
        title: 'Alpa Backpack, Padded',
        description: '<p>A rucksack.</p>',
      },
    ]);

    expect(terms.map(({ term }) => term)).toEqual(['rucksack', 'padded']);
  });

  it('omits a phrase whose only missing word is already suggested', () => {
    const competitorTerms = ['cable', 'charger cable', 'braided cable'].map((term) => ({
      term,
      listingCount: 2,
      competitorCount: 2,
    }));

    const terms = selectMissingTerms(
      { marketplace: 'UK', title: 'Norvik Charger' },
      competitorTerms,
    );

    expect(terms.map(({ term }) => term)).toEqual(['cable', 'braided cable']);
  });

  it('finds a term inside a German compound', () => {
    const terms = findTerms('DE', 'Norvik Edelstahlflasche', [
      ['Alpa', 'Flasche, Edelstahl, auslaufsicher'],
      ['Berg', 'Flaschen aus Edelstahl, auslaufsicher'],
    ]);

    expect(terms.map(({ term }) => term)).toEqual(['auslaufsicher']);
  });
});

describe('getMainSearchTerm', () => {
  it.each([
    ['UK', 'BEST SELLER!!! Norvik Premium Steel Water Bottle 750ml for Gym Bag', 'water bottle'],
    ['UK', 'Norvik Bottle Brush, 2 Pack', 'bottle brush'],
    ['DE', 'Norvik – Edelstahl Trinkflasche 750 ml mit Bürste', 'trinkflasche'],
    ['FR', 'Norvik Lot de 2 Planches à découper en bambou', 'planches à découper'],
    ['IT', 'Norvik Borraccia termica in acciaio 750 ml', 'borraccia termica'],
    ['UK', '', ''],
  ])('on %s, searches for "%s" as "%s"', (marketplace, title, expected) => {
    expect(getMainSearchTerm({ marketplace, title, brand: 'Norvik' })).toBe(expected);
  });
});
