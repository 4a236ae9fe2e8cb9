import type { tools as english } from '../en/tools';
import { common } from './common';

export const tools: typeof english = {
  names: {
    ...common.jobs.kinds,
    scanner: 'Scanner',
    fees: 'Gebühren und Gewinn',
    ppc: 'PPC',
    deal: 'Angebotsaktion',
    coupon: 'Coupon',
    reorder: 'Nachbestellung',
    keywords: 'Keyword-Tool',
  },
  descriptions: {
    reviewAnalysis: 'Was Käufer loben und bemängeln',
    buyerReply: 'Regelkonform und in ihrer Sprache',
    returnReducer: 'Warum Artikel zurückkommen',
    fees: 'FBA und Eigenversand im Vergleich',
    ppc: 'Break-even-ACOS und Höchstgebot',
    deal: 'Wie viel Mehrabsatz nötig ist',
    coupon: 'Was ein Coupon wirklich kostet',
    reorder: 'Wann und wie viel Sie bestellen',
    keywords: '249 Bytes füllen, auch offline',
    indexCheck: 'Welche Begriffe Ihr Produkt finden',
    shoppingAiCheck: 'Beantworten, was Kunden fragen',
    textCheck: 'Verbotene Aussagen und Rechtsrisiken',
    categoryCheck: 'Dort stehen, wo Käufer suchen',
  },
  groups: {
    buyers: 'Rezensionen und Käufer',
    calculators: 'Rechner · auch offline',
    text: 'Suche und Listing-Text',
  },
  results: {
    title: 'Letzte Ergebnisse',
    showAll: 'Alle Ergebnisse anzeigen',
    running: 'Läuft',
    failed: 'Fehler',
    new: 'Neu',
    emptyTitle: 'Noch keine Ergebnisse',
    empty:
      'Marktchecks, Analysen, Antworten und Fotos erscheinen hier, sobald Sie ein Werkzeug nutzen.',
    chooseTool: 'Werkzeug auswählen',
  },
  keywords: {
    fields: { text: 'Keywords', title: 'Produkttitel (optional)', brand: 'Ihre Marke (optional)' },
    placeholder: 'Keywords eingeben oder einfügen, die wichtigsten zuerst',
    empty:
      'Kommas, Zeilenumbrüche und Wiederholungen stören nicht. Sie erhalten eine saubere Zeile für das Suchbegriffe-Feld in Seller Central, ohne die Wörter aus Ihrem Titel.',
    byteCounter: '{{byteCount}} / {{limit}} Bytes',
    typedBytes_one: '{{count}} Byte eingegeben',
    typedBytes_other: '{{count, number}} Bytes eingegeben',
    freeBytes_one: '{{count}} frei',
    freeBytes_other: '{{count}} frei',
    trimmed: 'Gekürzt',
    trimWarning_one:
      '{{count}} Wort passte nicht in {{limit}} Bytes und wurde weggelassen. Stellen Sie die wichtigsten Wörter an den Anfang.',
    trimWarning_other:
      '{{count, number}} Wörter passten nicht in {{limit}} Bytes und wurden weggelassen. Stellen Sie die wichtigsten Wörter an den Anfang.',
    prohibitedOptions: 'Marke und unzulässige Wörter',
    removeProhibited: 'Unzulässige Wörter entfernen',
    resultTitle: 'Suchbegriffe',
    nothingLeft: 'Es bleibt kein Wort übrig. Ergänzen Sie Wörter, die nicht im Titel stehen.',
    prohibitedTitle: 'Bei Amazon unzulässig',
    removedTitle: 'Das haben wir entfernt',
    moreWords: 'und {{wordCount, number}} mehr',
    removalReasons: {
      duplicate: 'Doppelt: einmal genügt',
      inTitle: 'Steht schon im Titel',
      stopWord: 'Füllwörter, die die Suche ignoriert',
      plural: 'Singular oder Plural ist schon enthalten',
      prohibited: 'Bei Amazon unzulässig',
      overLimit: 'Kein Platz mehr',
    },
    prohibitionReasons: {
      brand: 'Markennamen',
      asin: 'ASINs',
      temporary: 'Zeitlich begrenzte Aussagen',
      subjective: 'Subjektive Aussagen',
      profanity: 'Anstößige Wörter',
    },
  },
};
