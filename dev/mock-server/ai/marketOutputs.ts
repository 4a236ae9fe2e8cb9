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
const MAX_DESCRIPTION_LENGTH = 80;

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

/** Returns the sample product that `text` names best; the first one when it names none. */
function findClosestProduct(text: string): SampleProduct | undefined {
  return SAMPLE_PRODUCTS.toSorted(
    (first, second) => countNameMatches(second, text) - countNameMatches(first, text),
  )[0];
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
    const description = text.slice(0, MAX_DESCRIPTION_LENGTH);
    const hasPhoto = jpegImages.length > 0;
    const product = findClosestProduct(description);
    if (!product || !(hasPhoto || /\p{L}/u.test(description))) {
      return { product: null };
    }
    // A product outside the sample catalogue keeps its description, so its search finds nothing.
    const isSample = hasPhoto || countNameMatches(product, description) > 0;
    const niche = NICHES[product.nicheId];
    const [lengthCm, widthCm, heightCm] = niche.packageDimensionsCm;
    const markets = marketplaces.map(({ marketplace }) => {
      const typicalPrice = getSamplePrice(product, marketplace);
      return {
        marketplace,
        searchTerm: isSample ? getSearchTerm(product, marketplace)?.toLowerCase() : description,
        demand: 'medium',
        lowPrice: Math.floor(typicalPrice * 0.8),
        typicalPrice,
        highPrice: Math.ceil(typicalPrice * 1.2),
      };
    });
    return {
      product: {
        name: isSample ? niche.vocabulary[language].productNames[0] : description,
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
