import { getFeeCategoryId } from '@shelfgrade/core/fees';
import {
  LANGUAGES,
  languageSchema,
  MARKETPLACE_DETAILS,
  marketplaceSchema,
  type Marketplace,
} from '@shelfgrade/core/marketplaces';
import { foldText, getWords } from '@shelfgrade/core/text';
import { z } from 'zod';
import {
  findSampleText,
  getSamplePrice,
  NICHES,
  SAMPLE_PRODUCTS,
  type SampleProduct,
} from '../../seed/catalog';
import type { AiOutputs } from './aiOutputs';

const MIN_KEYWORD_LENGTH = 4;

const requestDataSchema = z.object({
  text: z.string(),
  language: languageSchema,
  marketplaces: z.array(z.object({ marketplace: marketplaceSchema })),
});

function countNameMatches({ nicheId }: SampleProduct, text: string): number {
  const names = foldText(
    LANGUAGES.flatMap((language) => NICHES[nicheId].vocabulary[language].productNames).join(' '),
  );
  return getWords(foldText(text)).filter(
    (word) => word.length >= MIN_KEYWORD_LENGTH && names.includes(word),
  ).length;
}

/** Returns the sample product that `text` names best. Any photo shows the first sample product. */
function findNamedProduct(text: string, hasPhoto: boolean): SampleProduct | undefined {
  const [product] = SAMPLE_PRODUCTS.toSorted(
    (first, second) => countNameMatches(second, text) - countNameMatches(first, text),
  );
  return product && (hasPhoto || countNameMatches(product, text) > 0) ? product : undefined;
}

function getSearchTerm(product: SampleProduct, marketplace: Marketplace): string | undefined {
  const { language } = MARKETPLACE_DETAILS[marketplace];
  // Niches have no vocabulary in the other languages; there the words after the brand serve.
  const titleTerm = language
    ? undefined
    : findSampleText(product, marketplace)?.title.split(' ').slice(1, 4).join(' ');
  return titleTerm ?? NICHES[product.nicheId].vocabulary[language ?? 'en'].productNames[0];
}

export const marketOutputs: AiOutputs = {
  market_product: (data, jpegImages) => {
    const { text, language, marketplaces } = requestDataSchema.parse(data);
    const product = findNamedProduct(text.slice(0, 200), jpegImages.length > 0);
    if (!product) {
      return { product: null };
    }
    const niche = NICHES[product.nicheId];
    const [lengthCm, widthCm, heightCm] = niche.packageDimensionsCm;
    const markets = marketplaces.map(({ marketplace }) => {
      const typicalPrice = getSamplePrice(product, marketplace);
      return {
        marketplace,
        searchTerm: getSearchTerm(product, marketplace)?.toLowerCase(),
        demand: 'medium',
        lowPrice: Math.floor(typicalPrice * 0.8),
        typicalPrice,
        highPrice: Math.ceil(typicalPrice * 1.2),
      };
    });
    return {
      product: {
        name: niche.vocabulary[language].productNames[0],
        categoryId: getFeeCategoryId(niche.productType),
        lengthCm,
        widthCm,
        heightCm,
        weightG: niche.packageWeightG,
        markets,
      },
    };
  },
};
