import { fixClaims } from '@shelfgrade/core/audit';
import { findClaims } from '@shelfgrade/core/claims';
import { AppError } from '@shelfgrade/core/errors';
import {
  languageSchema,
  MARKETPLACE_DETAILS,
  type Language,
  type Marketplace,
} from '@shelfgrade/core/marketplaces';
import { textCheckContract } from '@shelfgrade/core/text-tools';
import { defineJobHandler } from '../jobs/defineJobHandler';
import { detectLanguage } from '../reviews/detectLanguage';
import { getSourceSubject, readSourceText } from './sources';

/** Detection mistakes a few product words for another language. */
const MIN_DETECTABLE_LENGTH = 40;

/** Throws for a language without word lists, in which finding nothing would prove nothing. */
async function getTextLanguage(text: string, marketplace: Marketplace): Promise<Language> {
  const detectedLanguage =
    text.length >= MIN_DETECTABLE_LENGTH ? await detectLanguage(text) : undefined;
  const language = languageSchema.safeParse(
    detectedLanguage ?? MARKETPLACE_DETAILS[marketplace].language,
  ).data;
  if (!language) {
    throw new AppError('textLanguageUnsupported');
  }
  return language;
}

export const textCheckHandler = defineJobHandler(textCheckContract, {
  getSubject: getSourceSubject,
  run: async (context, source) => {
    const { text, marketplace, product, brand } = await readSourceText(context, source);
    const language = await getTextLanguage(text, marketplace);
    const options = { language, marketplace, brand, productText: product?.title };
    const saferText = fixClaims(text, options);
    return {
      subject: product?.title,
      output: {
        product,
        marketplace,
        language,
        text,
        claims: findClaims(text, options),
        saferText,
        remainingClaimCount: findClaims(saferText, options).length,
      },
    };
  },
});
