import type { market as english } from '../en/market';

export const market: typeof english = {
  fees: 'Gebühren',
  scanner: {
    instruction: 'Barcode in den Rahmen halten',
    torchOn: 'Licht einschalten',
    torchOff: 'Licht ausschalten',
    cameraDeniedTitle: 'Kamerazugriff ist aus',
    cameraDenied:
      'Der Scanner braucht die Kamera, um Barcodes zu lesen. Erlauben Sie den Zugriff in den Einstellungen oder geben Sie die Nummer unten ein.',
    cameraFailed:
      'Die Kamera konnte nicht starten. Schließen Sie andere Apps, die sie nutzen, oder geben Sie die Nummer unten ein.',
    manualEntry: 'Nummer eingeben',
    manualEntryHint: 'Die 8, 12 oder 13 Ziffern unter den Strichen',
    lookUp: 'Suchen',
    number: 'Nummer',
    valid: 'Gültiger Code',
    invalid: 'Ungültiger Code',
    wrongCheckDigit:
      'Die Prüfziffer passt nicht zu den übrigen Ziffern. Scannen Sie erneut oder prüfen Sie die Nummer.',
    wrongLength: 'Eine EAN oder UPC besteht nur aus 8, 12 oder 13 Ziffern.',
    listed_one: 'Auf {{domain}} gelistet',
    listed_other: '{{count}} Listings auf {{domain}}',
    notListedTitle: 'Nicht gelistet',
    notListed:
      'Auf {{domain}} hat kein Produkt diesen Code. Wählen Sie einen anderen Marktplatz oder prüfen Sie, ob sich ein Listing lohnt.',
    rank: 'Nr. {{rank, number}} in {{department}}',
    scanAnother: 'Nächsten Code scannen',
    searchInBrowser: 'Auf {{domain}} suchen',
    linkSeller: 'Verknüpfen Sie Ihr Verkäuferkonto, um passende Listings mit ASIN hier zu sehen.',
  },
  form: {
    introduction: 'Sehen Sie Nachfrage, übliche Preise und Gebühren, bevor Sie Ware einkaufen.',
    source: 'Ausgangspunkt',
    fromPhoto: 'Per Foto',
    fromText: 'Per Text',
    text: 'Produkt',
    placeholder: 'Zum Beispiel: isolierte Edelstahl-Trinkflasche, 750 ml',
    marketplaces: 'Marktplätze zum Vergleichen',
    submit: 'Markt prüfen',
    required: {
      photo: 'Fügen Sie zuerst ein Foto des Produkts hinzu.',
      text: 'Beschreiben Sie das Produkt in wenigen Worten.',
      marketplace: 'Wählen Sie mindestens einen Marktplatz.',
    },
  },
  progress: 'Markt wird geprüft…',
  stages: {
    identifying: 'Produkt erkennen',
    searching: 'Vergleichbare Produkte suchen',
    pricing: 'Preise abrufen',
  },
  notRecognizedTitle: 'Welches Produkt ist es?',
  changeProduct: 'Foto oder Text ändern',
  searchedAsTyped:
    'Die KI war nicht verfügbar. Wir haben Ihre Wörter daher ohne Übersetzung gesucht.',
  aiEstimateOnly:
    'Nachfrage und Preise sind KI-Schätzungen, keine Amazon-Daten. Die Gebühren stammen aus unseren Tabellen.',
  linkSeller:
    'Verknüpfen Sie Ihr Verkäuferkonto für echte Verkaufsränge, Preise und vergleichbare Produkte.',
  overview: 'Preis und Nachfrage je Marktplatz',
  priceAndFees: '{{price}} · Gebühren {{fees}}',
  statuses: { failed: 'Amazon hat nicht geantwortet', noMatches: 'Keine vergleichbaren Produkte' },
  noMatches:
    'Auf {{domain}} gibt es nichts zu „{{searchTerm}}“. Das kann eine Marktlücke sein. Versuchen Sie es sonst mit einer allgemeineren Beschreibung.',
  searchTerm: 'Suchbegriff: {{searchTerm}}',
  demand: {
    levels: { low: 'Geringe Nachfrage', medium: 'Mittlere Nachfrage', high: 'Hohe Nachfrage' },
    shortLevels: { low: 'Gering', medium: 'Mittel', high: 'Hoch' },
    basis:
      'Der mittlere Verkaufsrang von {{productCount}} vergleichbaren Produkten ist {{medianRank, number}} in {{department}}.',
    scale:
      'Unsere Faustregel hier: hoch bis Rang {{maxHighRank, number}}, mittel bis {{maxMediumRank, number}}. Amazon veröffentlicht keine Stückzahlen.',
    aiBasis: 'Von der KI geschätzt, ohne Verkaufsränge.',
    unknown:
      'Zu wenige vergleichbare Produkte haben einen Verkaufsrang, um die Nachfrage einzustufen.',
  },
  prices: {
    title: 'Preisspanne',
    low: 'Günstig',
    typical: 'Üblich',
    high: 'Gehoben',
    basis_one: 'Aus nur {{count}} vergleichbaren Angebot, mit MwSt. und Versand.',
    basis_other:
      'Die mittlere Hälfte von {{count}} vergleichbaren Angeboten, mit MwSt. und Versand.',
    aiBasis: 'Von der KI geschätzt, mit MwSt.',
    noneTitle: 'Keine Preise',
    none: 'Amazon hat keine Preise zu diesen Produkten geliefert. Öffnen Sie einige davon oder prüfen Sie in einer Minute erneut.',
  },
  netProceeds: 'Bleibt für Kosten und Gewinn',
  feeBasis:
    'FBA-Schätzung für {{category}}, {{dimensions}} cm, {{weightG, number}} g, zu den Tarifen am Tag dieser Prüfung.',
  noFees:
    'Für eine Gebührenschätzung fehlt uns hier ein Tarif oder die Paketgröße. Der Rechner fragt das Fehlende ab.',
  openFees: 'Meinen Gewinn berechnen',
  comparables: 'Vergleichbare Produkte',
  rank: 'Nr. {{rank, number}}',
  copy: {
    prices: 'Üblicher Preis: {{typical}} ({{low}} bis {{high}})',
    fees: 'Geschätzte Amazon-Gebühren mit FBA: {{fees}}',
  },
  errors: {
    marketProductNotRecognized:
      'Wir konnten kein Produkt erkennen. Verwenden Sie ein deutlicheres Foto oder benennen Sie es in wenigen Worten.',
  },
};
