import type { contentRules as english } from '../../en/auditRules/contentRules';

export const contentRules: typeof english = {
  descriptionMissing: {
    label: 'Keine Beschreibung',
    headline: 'Die Beschreibung ist leer',
    reason:
      'Die Suche und Amazons Shopping-KI lesen sie, auch wenn A+ Inhalte sie auf der Seite ersetzen.',
    fix: 'Schreiben Sie einige kurze Absätze zu Anwendung, Material, Maßen und Pflege.',
  },
  descriptionTooShort: {
    label: 'Kurze Beschreibung',
    headline_one: 'Die Beschreibung hat nur {{count}} Zeichen',
    headline_other: 'Die Beschreibung hat nur {{count}} Zeichen',
    reason: 'Unter {{limit}} Zeichen bleiben die meisten Fragen offen.',
    fix: 'Ergänzen Sie Zielgruppe, Anwendung, Maße und Pflege.',
  },
  descriptionTooLong: {
    label: 'Lange Beschreibung',
    headline_one: 'Die Beschreibung ist {{count}} Zeichen zu lang',
    headline_other: 'Die Beschreibung ist {{count}} Zeichen zu lang',
    reason: 'Die meisten Produkttypen akzeptieren {{limit}}.',
    fix: 'Streichen Sie, was schon in den Stichpunkten steht.',
  },
  descriptionRepeats: {
    label: 'Beschreibung ist eine Kopie',
    headline: 'Die Beschreibung wiederholt Titel oder Stichpunkte',
    reason: 'Eine Kopie beantwortet keine neue Frage und bringt keinen neuen Suchbegriff.',
    fix: 'Nutzen Sie sie für Anleitung, Maße, Pflege und Lieferumfang.',
  },
  html: {
    label: 'HTML-Code',
    headline: '„{{quote}}“ ist HTML-Code',
    reason: 'Amazon erlaubt kein HTML, außer Zeilenumbrüchen in der Beschreibung.',
    fix: 'Entfernen Sie den Code und behalten Sie den Text.',
  },
  emoji: {
    label: 'Emojis',
    headline: 'Emojis und Symbole sind nicht erlaubt',
    reason: 'Amazon kann solche Texte entfernen oder umschreiben.',
    fix: 'Entfernen Sie sie.',
  },
  styledCharacters: {
    label: 'Zierschrift',
    headline: 'Zierschrift oder Zierklammern',
    reason: 'Suche und Screenreader erkennen sie womöglich nicht als normalen Text.',
    fix: 'Nutzen Sie normale Buchstaben und nach einer Überschrift einen Doppelpunkt.',
  },
  allCaps: {
    label: 'Großbuchstaben',
    headline: 'Wörter stehen in Großbuchstaben',
    reason:
      'Amazon verbietet durchgehende Großschreibung, auch in Überschriften. Abkürzungen und Ihre Marke sind erlaubt.',
    fix: 'Verwenden Sie normale Groß- und Kleinschreibung.',
  },
  wrongLanguage: {
    label: 'Falsche Sprache',
    headline: 'Der Text ist nicht in der Sprache des Marktplatzes',
    reason: 'Amazon verlangt die Landessprache, und Kunden suchen in ihr.',
    fix: 'Übersetzen Sie ihn mit den Wörtern, nach denen Kunden dort suchen.',
  },
  contactDetails: {
    label: 'Kontaktdaten',
    headline: 'Kontaktdaten sind nicht erlaubt',
    reason: 'Amazon verbietet Telefonnummern und E-Mail-Adressen auf der Produktseite.',
    fix: 'Entfernen Sie sie. Käufer erreichen Sie über Amazons Nachrichten.',
  },
  externalLink: {
    label: 'Webadresse',
    headline: '„{{quote}}“ ist eine Webadresse',
    reason: 'Amazon verbietet Links auf der Produktseite.',
    fix: 'Entfernen Sie die Adresse.',
  },
  priceMention: {
    label: 'Preis im Text',
    headline: '„{{quote}}“ ist eine Preisangabe',
    reason: 'Preise ändern sich, daher verbietet Amazon sie im Listing-Text.',
    fix: 'Entfernen Sie den Betrag.',
  },
  availabilityMention: {
    label: 'Bestand oder Lieferzeit',
    headline: '„{{quote}}“ betrifft Bestand oder Lieferung',
    reason: 'Amazon zeigt die Verfügbarkeit selbst an und verbietet sie im Listing-Text.',
    fix: 'Entfernen Sie die Angabe.',
  },
  testimonial: {
    label: 'Kundenstimme',
    headline: '„{{quote}}“ beruft sich auf Kunden',
    reason: 'Amazon verbietet Kundenstimmen und Bewertungen im Listing-Text.',
    fix: 'Nennen Sie stattdessen das Merkmal, das Kunden loben.',
  },
  reviewRequest: {
    label: 'Bitte um Bewertung',
    headline: '„{{quote}}“ bittet um eine Bewertung',
    reason: 'Amazon verbietet Bewertungsbitten im Listing.',
    fix: 'Entfernen Sie sie und nutzen Sie „Bewertung anfordern“ in Seller Central.',
  },
};
