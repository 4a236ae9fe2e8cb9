import type { AlertType } from '@shelfgrade/core/account';
import { SEARCH_PAGE_SIZE } from '@shelfgrade/core/limits';
import type { Language } from '@shelfgrade/core/marketplaces';

interface PushText {
  title: string;
  body: string;
}

interface PushTexts {
  alertTitles: Record<AlertType, string>;
  jobDoneTitle: string;
  jobFailedTitle: string;
  linkLost: PushText;
  outage: PushText;
  formatSalesAtStake: (productName: string, sales: string) => string;
  formatRankDrop: (productName: string, term: string) => string;
  /** `alertCount` is always plural. */
  formatSummaryTitle: (alertCount: number) => string;
  formatWatchStarted: (offerCount: number, alertCount: number) => PushText;
}

/** The system draws a push while the app is closed, so the server translates it. */
export const PUSH_TEXTS: Record<Language, PushTexts> = {
  en: {
    alertTitles: {
      suppressed: 'Offer suppressed',
      outOfStock: 'Top seller out of stock',
      buyBoxLost: 'Buy Box lost',
      rankDrop: 'Dropped off page 1',
      jobDone: 'Task finished',
    },
    jobDoneTitle: 'Your result is ready',
    jobFailedTitle: "A task didn't finish",
    linkLost: {
      title: 'Watching has stopped',
      body: 'The link to your seller account has ended. Link it again to keep getting alerts.',
    },
    outage: {
      title: "We can't check your offers",
      body: "Amazon hasn't answered for over an hour, so alerts may be late. We keep trying.",
    },
    formatSalesAtStake: (productName, sales) =>
      `${productName} usually sells about ${sales} a day.`,
    formatRankDrop: (productName, term) =>
      `${productName} left the first ${SEARCH_PAGE_SIZE} catalogue results for “${term}”.`,
    formatSummaryTitle: (alertCount) => `${alertCount} new alerts`,
    formatWatchStarted: (offerCount, alertCount) => ({
      title: offerCount > 1 ? `Now watching ${offerCount} offers` : 'Now watching your offers',
      body:
        ['We found no problems.', '1 alert is waiting for you.'][alertCount] ??
        `${alertCount} alerts are waiting for you.`,
    }),
  },
  de: {
    alertTitles: {
      suppressed: 'Angebot ausgeblendet',
      outOfStock: 'Topseller ausverkauft',
      buyBoxLost: 'Buy Box verloren',
      rankDrop: 'Nicht mehr auf Seite 1',
      jobDone: 'Aufgabe beendet',
    },
    jobDoneTitle: 'Ihr Ergebnis ist fertig',
    jobFailedTitle: 'Eine Aufgabe ist fehlgeschlagen',
    linkLost: {
      title: 'Überwachung gestoppt',
      body: 'Die Verknüpfung mit Ihrem Verkäuferkonto ist beendet. Verknüpfen Sie es erneut, um weiter Meldungen zu erhalten.',
    },
    outage: {
      title: 'Wir können Ihre Angebote nicht prüfen',
      body: 'Amazon antwortet seit über einer Stunde nicht. Meldungen können sich verspäten. Wir versuchen es weiter.',
    },
    formatSalesAtStake: (productName, sales) =>
      `${productName} bringt sonst etwa ${sales} Umsatz am Tag.`,
    formatRankDrop: (productName, term) =>
      `${productName} ist für „${term}“ nicht mehr unter den ersten ${SEARCH_PAGE_SIZE} Katalogtreffern.`,
    formatSummaryTitle: (alertCount) => `${alertCount} neue Meldungen`,
    formatWatchStarted: (offerCount, alertCount) => ({
      title:
        offerCount > 1
          ? `${offerCount} Angebote werden jetzt überwacht`
          : 'Ihre Angebote werden jetzt überwacht',
      body:
        ['Wir haben keine Probleme gefunden.', '1 Meldung wartet auf Sie.'][alertCount] ??
        `${alertCount} Meldungen warten auf Sie.`,
    }),
  },
  fr: {
    alertTitles: {
      suppressed: 'Offre masquée',
      outOfStock: 'Meilleure vente en rupture',
      buyBoxLost: 'Buy Box perdue',
      rankDrop: 'Sortie de la page 1',
      jobDone: 'Tâche terminée',
    },
    jobDoneTitle: 'Votre résultat est prêt',
    jobFailedTitle: 'Une tâche a échoué',
    linkLost: {
      title: 'Surveillance arrêtée',
      body: 'Le lien avec votre compte vendeur a pris fin. Associez-le de nouveau pour continuer à recevoir des alertes.',
    },
    outage: {
      title: 'Impossible de vérifier vos offres',
      body: 'Amazon ne répond plus depuis plus d’une heure. Les alertes peuvent être retardées. Nous continuons d’essayer.',
    },
    formatSalesAtStake: (productName, sales) =>
      `${productName} génère d’habitude environ ${sales} de ventes par jour.`,
    formatRankDrop: (productName, term) =>
      `${productName} ne figure plus dans les ${SEARCH_PAGE_SIZE} premiers résultats du catalogue pour « ${term} ».`,
    formatSummaryTitle: (alertCount) => `${alertCount} nouvelles alertes`,
    formatWatchStarted: (offerCount, alertCount) => ({
      title:
        offerCount > 1
          ? `${offerCount} offres sont désormais surveillées`
          : 'Vos offres sont désormais surveillées',
      body:
        ['Nous n’avons trouvé aucun problème.', '1 alerte vous attend.'][alertCount] ??
        `${alertCount} alertes vous attendent.`,
    }),
  },
};
