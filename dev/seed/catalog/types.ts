import type { Language } from '@shelfgrade/core/marketplaces';

export type NicheId = 'bottle' | 'board' | 'lamp' | 'mat' | 'cream';

export interface SampleText {
  title: string;
  highlights?: string;
  bullets: string[];
  description?: string;
  /** Backend search terms, which Amazon returns only to the listing's own seller. */
  searchTerms?: string;
}

export interface SampleProduct {
  asin: string;
  nicheId: NicheId;
  brand: string;
  /** By language code. The product is listed on the marketplaces whose language it has. */
  texts: Partial<Record<string, SampleText>>;
  priceEur: number;
  salesRank: number;
  imageCount: number;
  image: { sidePx: number; productColor: string; backgroundColor: string; fillRatio: number };
  barcode?: string;
  /** Set on a variation parent. */
  childAsins?: string[];
  /** Set on a product whose seller chose the category of another niche. */
  listedNicheId?: NicheId;
}

export interface NicheVocabulary {
  browsePath: string[];
  productNames: string[];
  features: string[];
  benefits: string[];
}

export interface Niche {
  productType: string;
  browseNodeId: string;
  typicalPriceEur: number;
  typicalSalesRank: number;
  competitorCount: number;
  sizes: string[];
  packageDimensionsCm: [number, number, number];
  packageWeightG: number;
  vocabulary: Record<Language, NicheVocabulary>;
}
