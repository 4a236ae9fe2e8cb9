import { listingEditSchema } from '@shelfgrade/core/proposals';
import { z } from 'zod';
import { NO_OFFERS_ANSWER, type Answer, type Script } from './script';

const offersSchema = z.object({
  offers: z.array(
    z.object({
      sku: z.string(),
      marketplace: z.string(),
      productName: z.string(),
      brokenRules: z.array(z.string()).default([]),
    }),
  ),
});
const listingSchema = z.object({ automaticFix: listingEditSchema.default({}) });
const scoresSchema = z.object({ scoreBefore: z.number(), scoreAfter: z.number() });

const NO_TITLE_ANSWER: Answer = {
  en: "I can't suggest a better title right now.",
  de: 'Ich kann gerade keinen besseren Titel vorschlagen.',
  fr: 'Je ne peux pas proposer de meilleur titre pour le moment.',
};

/** Proposes the audit's mechanical fix of the title that has the most to gain. */
export const proposeTitle: Script = ({ results }) => {
  if (!results.list_offers) {
    return { toolName: 'list_offers', input: { order: 'mostToImprove' } };
  }
  const { offers } = offersSchema.parse(results.list_offers);
  const offer = offers.find(({ brokenRules }) => brokenRules.includes('titleTooLong')) ?? offers[0];
  if (!offer) {
    return { sentences: [NO_OFFERS_ANSWER] };
  }
  const { sku, marketplace, productName } = offer;
  if (!results.get_listing) {
    return { toolName: 'get_listing', input: { sku, marketplace } };
  }
  const { title, highlights } = listingSchema.parse(results.get_listing).automaticFix;
  if (title && !results.propose_listing_change) {
    return {
      toolName: 'propose_listing_change',
      input: { sku, marketplace, edit: { title, highlights } },
    };
  }
  if (!scoresSchema.safeParse(results.propose_listing_change).success) {
    return { sentences: [NO_TITLE_ANSWER] };
  }
  const sentence = {
    en: `The title of ${productName} breaks Amazon's rules. Here is one that follows them.`,
    de: `Der Titel von ${productName} verstößt gegen Amazons Regeln. Dieser hält sie ein.`,
    fr: `Le titre de ${productName} enfreint les règles d’Amazon. En voici un qui les respecte.`,
  };
  return { sentences: [sentence] };
};
