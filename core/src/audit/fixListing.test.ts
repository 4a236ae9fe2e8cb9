import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyAutomaticFixes, auditListing, fixClaims, fixListing, getFindingFix } from '.';
import { MARKETPLACES } from '../marketplaces';

describe('title split', () => {
  it.each([
    [
      'UK',
      'Norvik Stainless Steel Water Bottle - Double-Wall Vacuum Insulation, Keeps Drinks Cold for 24 Hours, Wide Neck (Forest Green, 750 ml)',
      'Norvik Stainless Steel Water Bottle, Wide Neck, Forest Green, 750 ml',
      'Double-Wall Vacuum Insulation, Keeps Drinks Cold for 24 Hours',
    ],
    [
      'UK',
      'Cotton Tea Towels with Hanging Loop for Kitchen, Bar and Restaurant, Highly Absorbent Waffle Weave, Pack of 6 by Norvik',
      'Norvik Cotton Tea Towels with Hanging Loop, Pack of 6',
      'For Kitchen, Bar and Restaurant, Highly Absorbent Waffle Weave',
    ],
    [
      'UK',
      "Norvik Women's Lightweight Breathable Casual Floral Print Long Sleeve Summer Maxi Dress, XL",
      "Norvik Women's Lightweight Breathable Casual Summer Maxi Dress, XL",
      'Floral Print Long Sleeve',
    ],
    [
      'DE',
      'Norvik | Handcreme (75 ml) | für trockene, rissige Hände | frei von Farb- und Duftstoffen | zieht schnell ein',
      'Norvik Handcreme für trockene, rissige Hände, zieht schnell ein, 75 ml',
      'Frei von Farb- und Duftstoffen',
    ],
    [
      'FR',
      'Norvik - Planche à Découper en Bambou avec Rigole à Jus et Poignée Intégrée pour la Cuisine - Réversible - 40 x 30 cm',
      'Norvik Planche à Découper en Bambou avec Rigole à Jus, 40 x 30 cm',
      'Avec Poignée Intégrée pour la Cuisine, Réversible',
    ],
  ])('on %s, splits "%s"', (marketplace, title, expectedTitle, expectedHighlights) => {
    expect(applyAutomaticFixes({ marketplace, brand: 'Norvik', title })).toMatchObject({
      title: expectedTitle,
      highlights: expectedHighlights,
    });
  });

  it.each([
    [
      "Norvik Mighty Monster Machines Little Boys' Toddler Crew Neck Short Sleeve T-Shirt, Red",
      'T-Shirt',
    ],
    [
      'Norvik Precision Sensor (APS) Digital Caliper, Large Display, Hardened Steel, Battery Included',
      'Caliper',
    ],
    [
      'Norvik Shower Gel - Gentle Wash for the Whole Family Every Single Day - Pump Bottle 1 l',
      '1 l',
    ],
  ])('keeps what "%s" sells', (title, expectedPart) => {
    expect(applyAutomaticFixes({ marketplace: 'UK', brand: 'Norvik', title }).title).toContain(
      expectedPart,
    );
  });

  it.each([
    [
      'UK',
      'Norvik Silky Brushed Microfibre Geometric Pattern Reversible Winter Comforter Set, Full/Queen',
      'Comforter Set, Full/Queen',
    ],
    [
      'UK',
      "Norvik Women's Crinkled Woven Lace Trim Button Front Summer Tunic/Black/Medium",
      'Tunic, Black, Medium',
    ],
    [
      'UK',
      'Norvik High Waisted Leggings for Women, Brushed Fabric for Workout Yoga and Running M',
      ', M',
    ],
    [
      'UK',
      'Norvik(TM) Cotton Tea Towels with Hanging Loop, Highly Absorbent Waffle Weave for the Kitchen',
      'Norvik Cotton Tea Towels',
    ],
    [
      'UK',
      'Norvik Pyjama Set, Brushed Cotton Loose Top with Matching Drawstring Bottoms and Pockets',
      'Norvik Pyjama Set, Brushed Cotton Loose Top',
    ],
    [
      'DE',
      'Norvik Little Explorers Unisex Newborn Neutral Ribbed Short-Sleeved Bodysuit for Babies with Bib',
      'Bodysuit',
    ],
  ])('on %s, shortens "%s" to a title with "%s"', (marketplace, title, expectedPart) => {
    expect(applyAutomaticFixes({ marketplace, brand: 'Norvik', title }).title).toContain(
      expectedPart,
    );
  });

  it.each([
    [
      'DE',
      'Norvik Ringelblumen und Kamille Duschgel Sensitiv',
      'Beruhigendes, sanftes Waschen ohne Austrocknen der Haut',
    ],
    [
      'FR',
      'Norvik Huile de Jojoba Pressée à Froid',
      'Pour la peau, les cheveux, la barbe, les ongles, le massage',
    ],
  ])('on %s, after "%s" keeps "%s" whole', (marketplace, title, highlights) => {
    expect(
      applyAutomaticFixes({ marketplace, brand: 'Norvik', title: `${title} - ${highlights}` }),
    ).toMatchObject({ title, highlights });
  });

  it('reads a capital I between French phrases as a separator', () => {
    const title =
      'Norvik Gourde Inox isotherme à double paroi 750 ml I Garde les boissons froides pendant toute la journée I Bouchon à vis avec joint en silicone';

    expect(applyAutomaticFixes({ marketplace: 'FR', title })).toMatchObject({
      title: 'Norvik Gourde Inox isotherme à double paroi 750 ml',
      highlights:
        'Garde les boissons froides pendant toute la journée, Bouchon à vis avec joint en silicone',
    });
  });

  it('keeps a Roman numeral I with its noun', () => {
    const title =
      'Norvik Kompressionsstrümpfe Klasse I für Damen I Nahtlos gestrickt aus weicher Baumwolle für lange Reisen';

    expect(applyAutomaticFixes({ marketplace: 'DE', title }).title).toBe(
      'Norvik Kompressionsstrümpfe Klasse I für Damen',
    );
  });

  it('keeps existing Item Highlights and lists what did not fit', () => {
    const highlights = `Wide neck, ${'a'.repeat(110)}`;
    const title =
      'Norvik Stainless Steel Water Bottle, Double-Wall Vacuum Insulation Keeps Drinks Cold';

    expect(fixListing({ marketplace: 'UK', title, highlights })).toEqual({
      listing: { marketplace: 'UK', title: 'Norvik Stainless Steel Water Bottle', highlights },
      changedFields: ['title'],
      omittedPhrases: ['Double-Wall Vacuum Insulation Keeps Drinks Cold'],
    });
  });

  it('cleans a title of promotions, capitals and symbols', () => {
    const { title } = applyAutomaticFixes({
      marketplace: 'UK',
      brand: 'Norvik',
      title: 'BEST SELLER!!! Norvik LED DESK LAMP WITH USB PORT ⭐ Free Shipping',
    });

    expect(title).toBe('Norvik LED Desk Lamp with USB Port');
  });
});

describe('bullet fixes', () => {
  it.each([
    ['UK', '✅ 𝗘𝗔𝗦𝗬 𝗖𝗔𝗥𝗘: rinse the BPA-free lid.', 'Easy care: rinse the BPA-free lid'],
    ['UK', '【Size】Holds ~750 ml with TwistLock™', 'Size: Holds approx. 750 ml with TwistLock'],
    ['UK', 'An eco-friendly steel body', 'A steel body'],
    ['UK', 'Sturdy: eco-friendly 18/8 steel', 'Sturdy: 18/8 steel'],
    ['UK', 'The body is light and 100% eco-friendly', 'The body is light'],
    [
      'UK',
      'The lid seals tightly. If you are not happy, we offer a full refund.',
      'The lid seals tightly',
    ],
    ['UK', 'Cold all day, with free shipping', 'Cold all day'],
    ['UK', 'Seals well. Try it for 30 days with our money back guarantee', 'Seals well'],
    ['UK', 'Closes with a Velcro strap', 'Closes with a hook-and-loop strap'],
    [
      'DE',
      'EINFACHE REINIGUNG MIT WARMEM WASSER: nachhaltige und robuste Hülle aus PU-Leder',
      'Einfache Reinigung mit warmem Wasser: robuste Hülle aus Kunstleder',
    ],
    ['FR', 'Une recharge écologique de 1 l', 'Une recharge de 1 l'],
  ])('on %s, fixes "%s"', (marketplace, bullet, expected) => {
    expect(applyAutomaticFixes({ marketplace, title: '', bullets: [bullet] }).bullets).toEqual([
      expected,
    ]);
  });

  it.each([
    ['medical wording', 'Relieves back pain'],
    ['biocide wording', 'Soft, antibacterial, washable'],
    [
      'a sentence that also states a fact',
      'Hand-carved in Wales and sent with a free gift for you',
    ],
    ['wording that its sentence needs', 'We chose cork because it is sustainable'],
  ])('leaves %s to the seller', (_name, bullet) => {
    expect(
      applyAutomaticFixes({ marketplace: 'UK', title: '', bullets: [bullet] }).bullets,
    ).toEqual([bullet]);
  });
});

it('turns HTML into text with line breaks', () => {
  const { description } = applyAutomaticFixes({
    marketplace: 'DE',
    title: '',
    description: '<p><b>Gr&ouml;&szlig;e</b> M</p><ul><li>Holz &amp; Stahl</li></ul>',
  });

  expect(description).toBe('Größe M<br>Holz & Stahl');
});

it('leaves no empty line where a claim stood alone', () => {
  const text = '🌿 Eco-friendly bottle\n\nBest seller\n\nHolds 750 ml';

  expect(fixClaims(text, { language: 'en', marketplace: 'UK' })).toBe('🌿 Bottle\n\nHolds 750 ml');
});

it('cleans backend search terms', () => {
  const { searchTerms } = applyAutomaticFixes({
    marketplace: 'UK',
    brand: 'Norvik',
    title: 'Norvik Steel Water Bottle',
    searchTerms: 'Best Flask, norvik, flasks, water, gym',
  });

  expect(searchTerms).toBe('flask gym');
});

describe('getFindingFix', () => {
  const listing = {
    marketplace: 'UK',
    title: 'Norvik Steel Water Bottle 🌿',
    bullets: ['🌿 Cures acne.'],
  };

  it('fixes only the rule and field of the finding', () => {
    expect(getFindingFix(listing, { ruleId: 'emoji', field: 'bullets' }).listing).toEqual({
      ...listing,
      bullets: ['Cures acne.'],
    });
  });

  it('gains the points of an over-long title, whose fix also cleans it', () => {
    const longListing = {
      marketplace: 'UK',
      title:
        'Norvik Steel Water Bottle 750 ml, Insulated, Cold for 24 Hours, Wide Neck, Best Seller',
    };
    const { score, findings } = auditListing(longListing);

    expect([score, findings[0].ruleId, findings[0].points]).toEqual([39, 'titleTooLong', 61]);
    expect(auditListing(getFindingFix(longListing, findings[0]).listing).score).toBe(100);
  });

  it('has no fix for a medical claim', () => {
    expect(getFindingFix(listing, { ruleId: 'medicalClaim', field: 'bullets' })).toBeUndefined();
  });
});

describe('properties', () => {
  const fragment = fc.constantFrom(
    ...'Norvik|Steel Bottle|Flasche|gourde|for|und|de|750 ml|2er Pack|Blue|XL|BEST SELLER|eco-friendly|Geld-zurück-Garantie|écologique|cures acne|Velcro|N/A|www.a.example|<b>|&amp;|✅|𝗕𝗼𝗹𝗱|【|】|(|)|,|-|:|.|!|~|™|\n'.split(
      '|',
    ),
  );
  const text = fc.oneof(
    {
      weight: 3,
      arbitrary: fc
        .array(
          fc.oneof(
            { weight: 8, arbitrary: fragment },
            fc.string({ unit: 'grapheme', maxLength: 3 }),
          ),
          { maxLength: 30, size: 'max' },
        )
        .map((parts) => parts.join(' ')),
    },
    fc.string({ unit: 'binary', size: 'medium' }),
  );
  const listings = fc.record(
    {
      marketplace: fc.constantFrom(...MARKETPLACES),
      title: text,
      brand: fragment,
      highlights: text,
      bullets: fc.array(text, { maxLength: 6 }),
      description: text,
      searchTerms: text,
      imageCount: fc.nat(12),
      rating: fc.double({ min: 0, max: 5, noNaN: true }),
      reviewCount: fc.nat(40),
    },
    { requiredKeys: ['marketplace', 'title'] },
  );
  const options = { seed: 3, numRuns: 150 };
  const TIMEOUT_MS = 60_000;

  it(
    'keeps the score a whole number from 0 to 100',
    () => {
      fc.assert(
        fc.property(listings, (listing) => {
          expect(auditListing(listing).score).toSatisfy(
            (score) => Number.isInteger(score) && score >= 0 && score <= 100,
          );
        }),
        options,
      );
    },
    TIMEOUT_MS,
  );

  it(
    'never lowers the score by fixing',
    () => {
      fc.assert(
        fc.property(listings, (listing) => {
          expect(auditListing(applyAutomaticFixes(listing)).score).toBeGreaterThanOrEqual(
            auditListing(listing).score,
          );
        }),
        options,
      );
    },
    TIMEOUT_MS,
  );

  it(
    'changes nothing in a second pass',
    () => {
      fc.assert(
        fc.property(listings.map(applyAutomaticFixes), (listing) => {
          expect(applyAutomaticFixes(listing)).toEqual(listing);
        }),
        options,
      );
    },
    TIMEOUT_MS,
  );
});
