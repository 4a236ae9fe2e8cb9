import type { Language } from '@shelfgrade/core/marketplaces';

export interface ScriptInput {
  question: string;
  language: Language;
  /** The latest result of each tool that this turn has called. */
  results: Partial<Record<string, unknown>>;
}

/** The answer in each of the app's languages. */
export type Answer = Record<Language, string>;
export type ScriptStep = { toolName: string; input: object } | { sentences: Answer[] };

/** Returns the model's next step for one kind of question. */
export type Script = (input: ScriptInput) => ScriptStep;

export const NO_OFFERS_ANSWER: Answer = {
  en: "I can't see any offers or sales yet. Link your seller account on Home and ask again.",
  de: 'Ich sehe noch keine Angebote oder Umsätze. Verknüpfen Sie Ihr Verkäuferkonto auf der Startseite und fragen Sie erneut.',
  fr: 'Je ne vois encore ni offres ni ventes. Associez votre compte vendeur depuis l’accueil, puis redemandez.',
};

export function formatMoney(
  amount: number,
  currency: string,
  language: Language,
  fractionDigits = 0,
): string {
  return amount.toLocaleString(language, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}

export function getCountryName(marketplace: string, language: Language): string | undefined {
  return new Intl.DisplayNames(language, { type: 'region' }).of(marketplace);
}
