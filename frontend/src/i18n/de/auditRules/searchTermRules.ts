import type { searchTermRules as english } from '../../en/auditRules/searchTermRules';

export const searchTermRules: typeof english = {
  missingTerms: {
    label: 'Fehlende Suchbegriffe',
    headline_one: '{{count}} gängiger Suchbegriff fehlt',
    headline_other: '{{count}} gängige Suchbegriffe fehlen',
    reason: 'Ähnliche Listings nutzen Wörter, die bei Ihnen fehlen: {{words}}.',
    fix: 'Ergänzen Sie die zutreffenden in den Stichpunkten oder Backend-Suchbegriffen.',
  },
  searchTermsEmpty: {
    label: 'Keine Backend-Suchbegriffe',
    headline: 'Die Backend-Suchbegriffe sind leer',
    reason:
      'Mit diesen {{limit}} Bytes finden Kunden Sie auch über Wörter, die nicht auf der Seite stehen.',
    fix: 'Tragen Sie Synonyme und andere Produktnamen ein, getrennt durch Leerzeichen.',
  },
  searchTermsTooLong: {
    label: 'Suchbegriffe zu lang',
    headline_one: 'Die Suchbegriffe sind {{count}} Byte zu lang',
    headline_other: 'Die Suchbegriffe sind {{count}} Bytes zu lang',
    reason: 'Über {{limit}} Bytes indexiert Amazon keinen einzigen. Umlaute und ß zählen doppelt.',
    fix: 'Streichen Sie zuerst Dopplungen und Titelwörter, dann die schwächsten Begriffe.',
  },
  searchTermsBrand: {
    label: 'Marke oder ASIN als Suchbegriff',
    headline: '„{{quote}}“ ist als Suchbegriff nicht erlaubt',
    reason:
      'Amazon verbietet hier ASINs und Marken, auch Ihre eigene, und kann das Angebot aus der Suche nehmen.',
    fix: 'Entfernen Sie den Begriff.',
  },
  searchTermsProhibited: {
    label: 'Verbotener Suchbegriff',
    headline: '„{{quote}}“ ist ein verbotener Suchbegriff',
    reason: 'Amazon verbietet hier Zeitbezüge (neu), Wertungen (beste) und anstößige Wörter.',
    fix: 'Entfernen Sie den Begriff.',
  },
  searchTermsRedundant: {
    label: 'Überflüssige Suchbegriffe',
    headline_one: '{{count}} Suchbegriff verschwendet Bytes',
    headline_other: '{{count}} Suchbegriffe verschwenden Bytes',
    reason: 'Dopplungen, Pluralformen, Füll- und Titelwörter bringen nichts: {{words}}.',
    fix: 'Ersetzen Sie sie durch Synonyme.',
  },
  searchTermsFormat: {
    label: 'Format der Suchbegriffe',
    headline: 'Die Suchbegriffe enthalten Großbuchstaben oder Satzzeichen',
    reason: 'Amazon wünscht kleingeschriebene Wörter, getrennt durch Leerzeichen.',
    fix: 'Schreiben Sie klein und trennen Sie mit einem Leerzeichen.',
  },
};
