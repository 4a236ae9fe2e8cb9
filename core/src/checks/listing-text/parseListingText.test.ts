import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseListingText } from './parseListingText';

const title = 'Norvik Steel Water Bottle 750 ml';
const bullets = ['Cold: for 24 hours', 'Features: a sealed lid', '✅ Light at 340 g'];
const description = 'A bottle for long days.';
const draft = { title, bullets, description };

describe('a draft', () => {
  it.each([
    ['markers', `${title}\n• ${bullets.join('\n• ')}\n${description}`],
    [
      'numbers and empty lines',
      `\n\n${title}\n\n${bullets.map((bullet, index) => `${index + 1}. ${bullet}`).join('\n\n')}\n\n${description}\n`,
    ],
    ['paragraphs', `${title}\r\n\r\n${bullets.join('\r\n')}\r\n\r\n${description}`],
    [
      'English labels',
      `TITLE: ${title}\nBullet points:\n${bullets.join('\n')}\nDescription: ${description}`,
    ],
    [
      'German labels',
      `Titel\n${title}\n\nAufzählungspunkte\n- ${bullets.join('\n- ')}\n\nProduktbeschreibung\n${description}`,
    ],
    [
      'French labels',
      `Titre\u00a0: ${title}\n${bullets.map((bullet, index) => `Puce ${index + 1} : ${bullet}`).join('\n')}\nDescription : ${description}`,
    ],
    [
      'Markdown under a heading',
      `# Spring draft\n\n**Title (32 characters):** ${title}\n\n## Bullet Points\n* ${bullets.join('\n* ')}\n\n**Description**\n${description}`,
    ],
    [
      'spreadsheet rows',
      `item_name\t${title}\n${bullets.map((bullet, index) => `bullet_point${index + 1}\t${bullet}`).join('\n')}\nproduct_description\t${description}`,
    ],
    [
      'the title last',
      `Description: ${description}\nBullets:\n${bullets.join('\n')}\nTitle: ${title}`,
    ],
  ])('with %s gives the same fields', (_format, text) => {
    expect(parseListingText(text)).toEqual(draft);
  });

  it('leaves everything but a lone title unknown', () => {
    expect(parseListingText(title)).toEqual({ title });
  });

  it('reads one paragraph after the title as the description', () => {
    expect(parseListingText(`${title}\n${description}`)).toEqual({ title, description });
  });

  it('reads the lines after five unmarked bullet points as the description', () => {
    expect(parseListingText(`${title}\nA\nB\nC\nD\nE\n${description}`)).toEqual({
      title,
      bullets: ['A', 'B', 'C', 'D', 'E'],
      description,
    });
  });

  it('keeps six unmarked bullet points that an empty line sets apart', () => {
    expect(parseListingText(`${title}\n\nA\nB\nC\nD\nE\nF`).bullets).toHaveLength(6);
  });

  it('starts the description at a line that is far longer than those above it', () => {
    const longText = description.repeat(12);

    expect(parseListingText(`${title}\nCold\nLight\n${longText}`)).toEqual({
      title,
      bullets: ['Cold', 'Light'],
      description: longText,
    });
  });

  it('keeps a second list as the description', () => {
    expect(parseListingText(`${title}\n• Cold\n• Light\n\n- Steel\n- 340 g`).description).toBe(
      '- Steel\n- 340 g',
    );
  });

  it('keeps a bullet point that names the brand', () => {
    expect(parseListingText(`${title}\nBullets:\nBrand: Norvik\nSize: 750 ml`).bullets).toEqual([
      'Brand: Norvik',
      'Size: 750 ml',
    ]);
  });

  it('joins a bullet point that wraps onto a second line', () => {
    expect(parseListingText(`${title}\nBullets:\n- Cold for\n24 hours\n- Light`).bullets).toEqual([
      'Cold for 24 hours',
      'Light',
    ]);
  });

  it('reads brand, highlights and search terms', () => {
    expect(
      parseListingText(
        `Marke: Norvik\nTitel: ${title}\nHighlights: kalt, leicht\nSuchbegriffe: flasche\nsport`,
      ),
    ).toEqual({ title, brand: 'Norvik', highlights: 'kalt, leicht', searchTerms: 'flasche sport' });
  });

  it('keeps headings inside the description', () => {
    const text = 'Solid.\nFeatures:\nLight\nBrand: Norvik\nTechnical details\n340 g';

    expect(parseListingText(`${title}\n- Cold\nDescription:\n${text}`)).toEqual({
      title,
      bullets: ['Cold'],
      description: text,
    });
  });
});

describe('a copied product page', () => {
  const page = { ...draft, brand: 'Norvik', rating: 4.5, reviewCount: 1234 };

  it.each([
    [
      'amazon.co.uk',
      [
        'Skip to',
        'About this item',
        'Hello, sign in',
        'Sports & Outdoors›Water Bottles',
        'Click to see full view',
        title,
        'Visit the Norvik Store',
        '4.5 4.5 out of 5 stars    1,234 ratings | Search this page',
        '£21.99',
        'Brand\tNorvik',
        'Features\tInsulated',
        'About this item',
        ...bullets,
        '› See more product details',
        'Frequently bought together',
        'Another bottle',
        'Product description',
        description,
        'Product information',
        'ASIN B0ABCDE123',
      ],
    ],
    [
      'amazon.de',
      [
        title,
        'Marke: Norvik',
        '4,5',
        '4,5 von 5 Sternen',
        '(1.234)',
        '24,99 €',
        'Info zu diesem Artikel',
        '',
        ...bullets,
        'Ein Problem mit diesem Produkt melden',
        'Produktbeschreibungen',
        description,
        'Kundenrezensionen',
        '5,0 von 5 Sternen Super',
      ],
    ],
    [
      'amazon.fr on a phone',
      [
        'Livraison à Paris 75001',
        'Visiter la boutique Norvik',
        '4,5 sur 5\u00a0étoiles 1\u202f234 évaluations',
        title,
        '24,99 €',
        'À propos de cet article',
        ...bullets,
        'Description du produit',
        description,
        'Détails sur le produit',
        'Poids : 340 g',
      ],
    ],
  ])('of %s gives the listing without the rest of the page', (_store, lines) => {
    expect(parseListingText(lines.join('\n'))).toEqual(page);
  });
});

it('finds a title in any text that has a visible first line', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), (lines) => {
      expect(parseListingText([title, ...lines].join('\n')).title).toBe(title);
    }),
    { seed: 1 },
  );
});
