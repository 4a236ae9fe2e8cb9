import type { Language } from '@shelfgrade/core/marketplaces';
import { NICHES } from './niches';
import type { NicheId, SampleProduct, SampleText } from './types';

const BRANDS = [
  'Alvenna',
  'Brimlow',
  'Corvato',
  'Dunmere',
  'Elvarro',
  'Fjordal',
  'Grenvik',
  'Holtby',
  'Isarna',
  'Juvello',
  'Kestrin',
];
const PRODUCT_COLORS = ['#263238', '#1565C0', '#78909C', '#C62828'];
const COLOR_NAMES: Record<Language, string[]> = {
  en: ['Black', 'Blue', 'Grey', 'Red'],
  de: ['Schwarz', 'Blau', 'Grau', 'Rot'],
  fr: ['Noir', 'Bleu', 'Gris', 'Rouge'],
};
const NICHES_WITH_COLORS: NicheId[] = ['bottle', 'lamp', 'mat'];

function getCyclicItem(items: string[], index: number): string {
  return items[index % items.length] ?? '';
}

function createText(nicheId: NicheId, language: Language, index: number): SampleText {
  const { vocabulary, sizes } = NICHES[nicheId];
  const { productNames, features, benefits } = vocabulary[language];
  const titleParts = [
    [BRANDS, productNames, sizes].map((items) => getCyclicItem(items, index)).join(' '),
    getCyclicItem(features, index),
    getCyclicItem(features, index + 2),
    ...(NICHES_WITH_COLORS.includes(nicheId) ? [getCyclicItem(COLOR_NAMES[language], index)] : []),
  ];
  return {
    title: titleParts.join(', '),
    bullets: [0, 1, 2].map((offset) => getCyclicItem(benefits, index + offset)),
  };
}

/** Returns the same competing listings on every call, combined from the niche's vocabulary. */
export function createCompetitors(nicheId: NicheId): SampleProduct[] {
  const niche = NICHES[nicheId];
  return Array.from({ length: niche.competitorCount }, (_, index) => ({
    asin: `B0C${nicheId.slice(0, 3).toUpperCase()}${String(index + 1).padStart(4, '0')}`,
    nicheId,
    brand: getCyclicItem(BRANDS, index),
    texts: {
      en: createText(nicheId, 'en', index),
      de: createText(nicheId, 'de', index),
      fr: createText(nicheId, 'fr', index),
    },
    priceEur: (Math.round(niche.typicalPriceEur * (0.7 + ((index * 7) % 13) / 20)) * 100 - 1) / 100,
    salesRank: Math.round(niche.typicalSalesRank * (0.2 + index / 10)),
    imageCount: 5 + (index % 4),
    image: {
      sidePx: 1_600,
      productColor: getCyclicItem(PRODUCT_COLORS, index),
      backgroundColor: '#FFFFFF',
      fillRatio: 0.9,
    },
  }));
}
