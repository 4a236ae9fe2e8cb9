import type { Language } from '@shelfgrade/core/marketplaces';
import { z } from 'zod';
import { formatMoney, getCountryName, NO_OFFERS_ANSWER, type Answer, type Script } from './script';

const briefingSchema = z.object({
  changes: z.array(z.unknown()),
  steps: z.array(
    z.object({
      kind: z.string(),
      productName: z.string().optional(),
      score: z.number().optional(),
    }),
  ),
});
const salesChangeSchema = z.object({
  marketplace: z.string(),
  currency: z.string(),
  revenue: z.number(),
  previousRevenue: z.number(),
});
const salesSchema = z.object({
  byMarketplace: z.array(
    z.object({
      marketplace: z.string(),
      currency: z.string(),
      revenue: z.number(),
      unitCount: z.number(),
      previousPeriod: z.object({ revenue: z.number() }),
    }),
  ),
});
const alertsSchema = z.object({
  totalCount: z.number(),
  alerts: z.array(z.object({ productName: z.string() })),
});
const profitsSchema = z.object({
  offers: z.array(
    z.object({
      productName: z.string(),
      currency: z.string(),
      profit: z.number().optional(),
      marginPercent: z.number().optional(),
      missingInput: z.string().optional(),
    }),
  ),
});

function describeSalesChange(change: unknown, language: Language): Answer[] {
  const { data } = salesChangeSchema.safeParse(change);
  if (!data) {
    return [];
  }
  const country = getCountryName(data.marketplace, language);
  const [current, previous] = [data.revenue, data.previousRevenue].map((amount) =>
    formatMoney(amount, data.currency, language),
  );
  return [
    {
      en: `${country}: ${current} yesterday, after ${previous} the day before.`,
      de: `${country}: gestern ${current}, nach ${previous} am Vortag.`,
      fr: `${country} : ${current} hier, contre ${previous} la veille.`,
    },
  ];
}

function describeStep({
  kind,
  productName,
  score,
}: z.infer<typeof briefingSchema>['steps'][number]): Answer {
  if (kind === 'alert') {
    return {
      en: `Start with the alert for ${productName}, which has the most sales at stake.`,
      de: `Beginnen Sie mit der Warnung zu ${productName}, dort steht der meiste Umsatz auf dem Spiel.`,
      fr: `Commencez par l’alerte sur ${productName}, qui menace le plus de ventes.`,
    };
  }
  if (kind === 'improveListing') {
    return {
      en: `Start with ${productName}. It scores ${score} and has the most to gain.`,
      de: `Beginnen Sie mit ${productName}. Das Listing hat ${score} Punkte und am meisten zu gewinnen.`,
      fr: `Commencez par ${productName}. La fiche obtient ${score} et a le plus à gagner.`,
    };
  }
  return {
    en: 'Start by checking one of your listings.',
    de: 'Prüfen Sie zuerst eines Ihrer Listings.',
    fr: 'Commencez par vérifier l’une de vos fiches.',
  };
}

export const answerWithBriefing: Script = ({ results, language }) => {
  if (!results.get_briefing) {
    return { toolName: 'get_briefing', input: {} };
  }
  const { changes, steps } = briefingSchema.parse(results.get_briefing);
  return {
    sentences: [
      ...changes.flatMap((change) => describeSalesChange(change, language)),
      ...steps.slice(0, 1).map(describeStep),
    ],
  };
};

export const answerWithSales: Script = ({ results, language }) => {
  if (!results.get_sales) {
    return { toolName: 'get_sales', input: { dayCount: 7 } };
  }
  const sentences = salesSchema
    .parse(results.get_sales)
    .byMarketplace.map(({ marketplace, currency, revenue, unitCount, previousPeriod }) => {
      const country = getCountryName(marketplace, language);
      const [current, previous] = [revenue, previousPeriod.revenue].map((amount) =>
        formatMoney(amount, currency, language),
      );
      return {
        en: `${country}: ${current} from ${unitCount} units, after ${previous} the week before.`,
        de: `${country}: ${current} mit ${unitCount} Einheiten, nach ${previous} in der Vorwoche.`,
        fr: `${country} : ${current} pour ${unitCount} unités, contre ${previous} la semaine précédente.`,
      };
    });
  return { sentences: sentences.length > 0 ? sentences : [NO_OFFERS_ANSWER] };
};

export const answerWithAlerts: Script = ({ results }) => {
  if (!results.list_alerts) {
    return { toolName: 'list_alerts', input: {} };
  }
  const {
    totalCount,
    alerts: [alert],
  } = alertsSchema.parse(results.list_alerts);
  const countSentence = {
    en: `Open alerts: ${totalCount}.`,
    de: `Offene Warnungen: ${totalCount}.`,
    fr: `Alertes ouvertes : ${totalCount}.`,
  };
  return {
    sentences: alert ? [countSentence, describeStep({ kind: 'alert', ...alert })] : [countSentence],
  };
};

export const answerWithProfit: Script = ({ results, language }) => {
  if (!results.get_profit_per_unit) {
    return { toolName: 'get_profit_per_unit', input: {} };
  }
  const { offers } = profitsSchema.parse(results.get_profit_per_unit);
  const profitSentences = offers.flatMap(({ productName, currency, profit, marginPercent }) => {
    if (profit === undefined) {
      return [];
    }
    const amount = formatMoney(profit, currency, language, 2);
    return {
      en: `${productName} earns ${amount} a unit, a margin of ${marginPercent}%.`,
      de: `${productName} bringt ${amount} pro Stück, eine Marge von ${marginPercent} %.`,
      fr: `${productName} rapporte ${amount} par unité, soit ${marginPercent} % de marge.`,
    };
  });
  const costSentences = offers
    .filter(({ missingInput }) => missingInput === 'unitCost')
    .map(({ productName }) => ({
      en: `I have no unit cost for ${productName}. You can add it in full screen.`,
      de: `Für ${productName} fehlen mir die Stückkosten. Sie können sie im Vollbild angeben.`,
      fr: `Il me manque le coût unitaire de ${productName}. Vous pouvez l’indiquer en plein écran.`,
    }));
  const sentences = [...profitSentences.slice(0, 2), ...costSentences.slice(0, 1)];
  return { sentences: sentences.length > 0 ? sentences : [NO_OFFERS_ANSWER] };
};
