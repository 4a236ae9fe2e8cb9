import { describe, expect, it } from 'vitest';
import { auditListing, auditResultSchema, getScoreChange, RULE_IDS } from '.';
import { CLAIM_RULE_IDS } from '../claims';

const BULLETS = [
  'Insulated: keeps drinks cold for 24 hours',
  'Leak-proof: the lid seals with one turn',
  'Steel body: no taste of plastic',
  'Wide neck: takes ice cubes',
  'In the box: bottle, lid and brush',
];
const DESCRIPTION = 'A double wall keeps the outside dry and the drink at its temperature. '.repeat(
  4,
);
const LISTING = {
  marketplace: 'UK',
  brand: 'Norvik',
  title: 'Norvik Steel Water Bottle, Insulated',
  highlights: 'Leak-proof lid, wide neck',
  bullets: BULLETS,
  description: DESCRIPTION,
  searchTerms: 'flask gym hiking',
  imageCount: 7,
  rating: 4.6,
  reviewCount: 120,
};
const IMAGE = { widthPx: 2000, heightPx: 2000, hasWhiteBackground: true, fillRatio: 0.9 };
const SAFETY = { hasManufacturer: true, hasResponsiblePerson: true, hasSafetyInformation: true };

function withBullet(bullet) {
  return { bullets: [...BULLETS.slice(0, 4), bullet] };
}

function createTerm(term, listingCount) {
  return { term, listingCount, competitorCount: 10 };
}

function findRuleIds(changes, context) {
  return auditListing({ ...LISTING, ...changes }, context).findings.map(({ ruleId }) => ruleId);
}

const RULE_CASES = [
  ['titleMissing', { title: ' ' }],
  ['titleTooLong', { title: `Norvik ${'a'.repeat(69)}`, highlights: undefined }],
  ['titleTooShort', { title: 'Norvik Bottle' }],
  ['titleBannedCharacters', { title: 'Norvik Steel Water Bottle, Insulated!' }],
  ['titleDecoration', { title: 'Norvik Steel Water Bottle ** Insulated' }],
  ['titleRepeatedWords', { title: 'Norvik Bottle, Steel Bottle, Water Bottle' }],
  ['titleBrandMissing', { title: 'Steel Water Bottle, Insulated' }],
  ['titleBrandNotFirst', { title: 'Steel Water Bottle by Norvik' }],
  ['titleMainTermMissing', {}, { competitorTerms: [createTerm('flask', 9)] }],
  ['titleSpelledNumber', { title: 'Norvik Water Bottle, Pack of Two' }],
  ['titleSpacing', { title: 'Norvik Steel Water Bottle,Insulated' }],
  [
    'titleParentVariant',
    { title: 'Norvik Steel Water Bottle, Green' },
    { isVariationParent: true },
  ],
  ['highlightsEmpty', { highlights: '' }],
  ['highlightsTooLong', { highlights: 'a'.repeat(126) }],
  ['highlightsRepeatTitle', { highlights: 'Steel bottles, wide neck' }],
  ['highlightsSeparators', { highlights: 'Leak-proof lid | wide neck' }],
  ['bulletsMissing', { bullets: [] }],
  ['bulletsTooFew', { bullets: [...BULLETS.slice(0, 2), ''] }],
  ['bulletsBelowFive', { bullets: BULLETS.slice(0, 3) }],
  ['bulletsTotalTooLong', { bullets: BULLETS.map((bullet) => bullet.padEnd(201, 'a')) }],
  ['bulletTooLong', withBullet('Care: '.padEnd(256, 'a'))],
  ['bulletTooShort', withBullet('Light')],
  ['bulletBannedCharacters', withBullet('Lid: the TwistLock™ thread')],
  ['bulletBannedPhrase', withBullet('Lid: has an antibacterial seal')],
  ['bulletMaterialPhrase', withBullet('Sleeve: made from bamboo')],
  ['bulletAsin', withBullet('Spare lid: see B0ABCDE123')],
  ['bulletPlaceholder', withBullet('Care advice: TBD')],
  ['bulletDuplicate', withBullet(BULLETS[0])],
  [
    'bulletNoHeader',
    withBullet(
      'The bottle fits the cup holder of most cars and the side pocket of most school bags without tipping over',
    ),
  ],
  ['bulletLowerCaseStart', withBullet('care: rinse by hand')],
  ['bulletFinalPunctuation', withBullet('Care: rinse by hand.')],
  ['descriptionMissing', { description: '' }],
  ['descriptionTooShort', { description: 'A bottle.' }],
  ['descriptionTooLong', { description: 'a'.repeat(2001) }],
  ['descriptionRepeats', { description: [LISTING.title, ...BULLETS].join('\n') }],
  ['html', { description: `<b>Cold</b><br>${DESCRIPTION}` }],
  ['emoji', withBullet('✅ Care: rinse by hand')],
  ['styledCharacters', withBullet('【Care】Rinse by hand')],
  ['allCaps', withBullet('EASY CARE: rinse by hand')],
  [
    'wrongLanguage',
    { description: 'Die Flasche ist aus Stahl und hält Getränke mit Eis lange kalt. '.repeat(4) },
  ],
  ['contactDetails', withBullet('Help: care@norvik.example')],
  ['externalLink', withBullet('Manual: www.norvik.example/manual')],
  ['priceMention', withBullet('Spare lid: only 4.99 GBP')],
  ['availabilityMention', withBullet('Spare lid: back in stock')],
  ['testimonial', withBullet('Loved: 10,000 happy customers')],
  ['reviewRequest', withBullet('Please leave us a review')],
  ['missingTerms', {}, { competitorTerms: [createTerm('bottle', 10), createTerm('metal', 5)] }],
  ['searchTermsEmpty', { searchTerms: '' }],
  ['searchTermsTooLong', { searchTerms: 'ü'.repeat(125) }],
  ['searchTermsBrand', { searchTerms: 'flask contigo' }],
  ['searchTermsProhibited', { searchTerms: 'cheapest flask' }],
  ['searchTermsRedundant', { searchTerms: 'flask steel flask' }],
  ['searchTermsFormat', { searchTerms: 'Flask, gym' }],
  ['imagesMissing', { imageCount: 0 }],
  ['imagesTooFew', { imageCount: 6 }],
  ['mainImageTooSmall', {}, { mainImage: { widthPx: 499, heightPx: 300 } }],
  ['mainImageNoZoom', {}, { mainImage: { widthPx: 300, heightPx: 999 } }],
  ['mainImageTooLarge', {}, { mainImage: { ...IMAGE, widthPx: 10_001 } }],
  ['mainImageBackground', {}, { mainImage: { ...IMAGE, hasWhiteBackground: false } }],
  ['mainImageFill', {}, { mainImage: { ...IMAGE, fillRatio: 0.84 } }],
  ['reviewsNone', { reviewCount: 0, rating: 0 }],
  ['reviewsTooFew', { reviewCount: 14 }],
  ['ratingLow', { rating: 3.4 }],
  ['ratingBelowDeals', { rating: 3.9 }],
  [
    'reviewComplaints',
    {},
    { reviewTopics: [{ label: 'Leaks', sentiment: 'negative', mentionRatio: 0.12 }] },
  ],
  [
    'gpsrManufacturer',
    { marketplace: 'IE' },
    { productSafety: { ...SAFETY, hasManufacturer: false } },
  ],
  [
    'gpsrResponsiblePerson',
    { marketplace: 'IE' },
    { productSafety: { ...SAFETY, hasResponsiblePerson: false } },
  ],
  [
    'gpsrSafetyInformation',
    { marketplace: 'IE' },
    { productSafety: { ...SAFETY, hasSafetyInformation: false } },
  ],
];

describe('rules', () => {
  it.each(RULE_CASES)('reports %s on its own', (ruleId, changes, context = {}) => {
    expect(findRuleIds(changes, context)).toEqual([ruleId]);
  });

  it('reports Item Highlights beside an over-long title', () => {
    expect(findRuleIds({ title: `Norvik ${'a'.repeat(69)}` })).toEqual([
      'titleTooLong',
      'highlightsNeedShortTitle',
    ]);
  });

  it('has a case for every other rule', () => {
    const testedRuleIds = [...RULE_CASES.map(([ruleId]) => ruleId), ...CLAIM_RULE_IDS];

    expect(RULE_IDS.filter((ruleId) => !testedRuleIds.includes(ruleId))).toEqual([
      'highlightsNeedShortTitle',
    ]);
  });

  it.each([
    ['a title of exactly 75 characters', { title: `Norvik ${'é'.repeat(68)}` }],
    ['249 bytes of search terms', { searchTerms: 'a'.repeat(249) }],
    ['symbols in measurements and a pipe', { title: 'Norvik Mat #12 | 30*40 cm, <2 kg, 5~8 mm' }],
    [
      'acronyms and a brand in capitals',
      { brand: 'NORVIK HOME', title: 'NORVIK HOME USB LED HDMI Lamp, XXL' },
    ],
    [
      'a long book title',
      { category: 'ABIS_BOOK', title: 'Why? '.repeat(30), highlights: undefined },
    ],
    [
      'a brand shortened to its initials',
      { brand: 'NVK Outdoor', title: 'NVK Steel Water Bottle, Insulated' },
    ],
    ['a placeholder brand', { brand: 'Generic' }],
    ['a line break in the description', { description: `${DESCRIPTION}<br>Rinse by hand.` }],
    [
      'a sofa in a room',
      { category: 'SOFA' },
      { mainImage: { ...IMAGE, hasWhiteBackground: false } },
    ],
    ['missing GPSR data in the UK', {}, { productSafety: { ...SAFETY, hasManufacturer: false } }],
    [
      'missing GPSR data on food',
      { marketplace: 'IE', category: 'GROCERY' },
      { productSafety: { ...SAFETY, hasManufacturer: false } },
    ],
  ])('accepts %s', (_name, changes, context = {}) => {
    expect(findRuleIds(changes, context)).toEqual([]);
  });

  it.each([
    ['FR', 'Lot de 2 Tapis de Salle de Bain, Cœur'],
    ['DE', 'Fußmatte für Flur, für Bad und für Küche'],
    ['IT', 'Set di 2 tappeti di cotone di Como'],
  ])('accepts repeated prepositions and national letters on %s', (marketplace, title) => {
    expect(auditListing({ marketplace, title }).findings).toEqual([]);
  });

  it.each([
    ['Treats acne.', 0.85],
    ['Treats acne. Treats acne.', 0.85],
    ['Treats acne. Relieves pain.', 0.72],
    ['Treats acne. Relieves pain. Cures gout. Stops coughs. Eases cramps. Heals wounds.', 0.44],
  ])('leaves a description with "%s" a ratio of %s', (claims, expectedRatio) => {
    const { categoryRatios } = auditListing({ ...LISTING, description: DESCRIPTION + claims });

    expect(categoryRatios.description).toBeCloseTo(expectedRatio);
  });

  it('quotes a header in capitals without the start of its sentence', () => {
    const { findings } = auditListing({
      ...LISTING,
      ...withBullet('EASY CARE: A rinse is enough'),
    });

    expect(findings).toMatchObject([{ ruleId: 'allCaps', quotes: [{ text: 'EASY CARE' }] }]);
  });

  it('makes one finding of the repeats of a rule in a field, and quotes each', () => {
    const { findings } = auditListing({
      ...LISTING,
      bullets: ['Lid: a best seller', ...BULLETS.slice(2), 'Box: free shipping'],
    });

    expect(findings).toEqual([
      {
        id: 'bullets-promotionalClaim',
        ruleId: 'promotionalClaim',
        category: 'bullets',
        field: 'bullets',
        severity: 'high',
        points: 5,
        parameters: { count: 2 },
        quotes: [
          { text: 'best seller', startIndex: 7, endIndex: 18, bulletIndex: 0 },
          { text: 'free shipping', startIndex: 5, endIndex: 18, bulletIndex: 4 },
        ],
      },
    ]);
  });

  it('runs only the language-independent rules on other marketplaces', () => {
    const result = auditListing({
      marketplace: 'IT',
      title: 'Borraccia termica bestseller, 750 ml!',
    });

    expect(result).toMatchObject({
      hasWordingRules: false,
      findings: [{ ruleId: 'titleBannedCharacters' }],
    });
  });
});

describe('score', () => {
  it('gives a faultless listing the full weight of each category', () => {
    expect(auditListing(LISTING, { mainImage: IMAGE })).toMatchObject({
      score: 100,
      categoryScores: {
        title: 20,
        images: 20,
        bullets: 15,
        description: 10,
        searchTerms: 20,
        reviews: 15,
      },
    });
  });

  it('scores an empty field as zero', () => {
    expect(auditListing({ ...LISTING, description: '', bullets: [] }).score).toBe(75);
  });

  it('leaves unknown fields out and rescales over the rest', () => {
    const result = auditListing({ marketplace: 'UK', title: LISTING.title, imageCount: 2 });

    expect(result.categoryScores).toEqual({ title: 20, images: 10 });
    expect(result.score).toBe(75);
  });

  it('lists the most valuable finding first, with the points that it recovers', () => {
    const { findings } = auditListing({ ...LISTING, imageCount: 5, description: '' });

    expect(findings.map(({ ruleId, points }) => [ruleId, points])).toEqual([
      ['descriptionMissing', 10],
      ['imagesTooFew', 4],
    ]);
  });

  it('compares two scores only over the categories that both assessed', () => {
    expect(getScoreChange({ title: 0.5, images: 1 }, { title: 1, images: 1, reviews: 0 })).toBe(25);
  });

  it('stays small and valid at the largest input', () => {
    const text = '✅ BEST SELLER eco-friendly <b>cures acne</b>! '.repeat(430);
    const result = auditListing({
      ...LISTING,
      title: text,
      highlights: text,
      description: text,
      searchTerms: text,
      bullets: [text, text, text],
    });

    expect(JSON.stringify(auditResultSchema.parse(result)).length).toBeLessThan(100_000);
  });
});
