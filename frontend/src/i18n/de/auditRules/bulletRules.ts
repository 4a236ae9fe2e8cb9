import type { bulletRules as english } from '../../en/auditRules/bulletRules';

export const bulletRules: typeof english = {
  bulletsMissing: {
    label: 'Keine Stichpunkte',
    headline: 'Es gibt keine Stichpunkte',
    reason: 'Amazon verlangt mindestens drei, und Kunden lesen sie zuerst.',
    fix: 'Schreiben Sie fünf: Hauptnutzen, Material, Größe, Anwendung und Lieferumfang.',
  },
  bulletsTooFew: {
    label: 'Zu wenige Stichpunkte',
    headline_one: 'Nur {{count}} Stichpunkt',
    headline_other: 'Nur {{count}} Stichpunkte',
    reason: 'Amazon verlangt mindestens drei.',
    fix: 'Ergänzen Sie Material, Größe, Anwendung und Lieferumfang.',
  },
  bulletsBelowFive: {
    label: 'Ungenutzte Stichpunkte',
    headline: '{{count}} von 5 Stichpunkten genutzt',
    reason: 'Jeder weitere Stichpunkt kann eine Frage beantworten und Suchbegriffe aufnehmen.',
    fix: 'Ergänzen Sie Pflege, Kompatibilität oder Lieferumfang.',
  },
  bulletsTotalTooLong: {
    label: 'Stichpunkte insgesamt zu lang',
    headline_one: 'Die Stichpunkte sind zusammen {{count}} Zeichen zu lang',
    headline_other: 'Die Stichpunkte sind zusammen {{count}} Zeichen zu lang',
    reason:
      'Amazon empfiehlt insgesamt unter {{limit}} Zeichen. Auf dem Handy wird der Rest eingeklappt.',
    fix: 'Behalten Sie die Fakten und verschieben Sie den Rest in die Beschreibung.',
  },
  bulletTooLong: {
    label: 'Lange Stichpunkte',
    headline_one: '{{count}} Stichpunkt hat über {{limit}} Zeichen',
    headline_other: '{{count}} Stichpunkte haben über {{limit}} Zeichen',
    reason: 'Kunden überfliegen nur, und manche Produkttypen lassen längere Stichpunkte nicht zu.',
    fix: 'Nennen Sie je Stichpunkt einen Nutzen und den Fakt, der ihn belegt.',
  },
  bulletTooShort: {
    label: 'Sehr kurze Stichpunkte',
    headline: '„{{quote}}“ sagt zu wenig',
    reason: 'Ein, zwei Wörter beantworten keine Frage.',
    fix: 'Erklären Sie, was das Merkmal dem Käufer bringt.',
  },
  bulletBannedCharacters: {
    label: 'Verbotene Sonderzeichen',
    headline: '„{{quote}}“ ist in Stichpunkten verboten',
    reason: 'Stichpunkte mit ™ ® € … † ‡ ¢ £ ¥ © ± ~ kann Amazon entfernen oder umschreiben.',
    fix: 'Entfernen Sie das Zeichen oder schreiben Sie es aus.',
  },
  bulletBannedPhrase: {
    label: 'Verbotene Formulierung',
    headline: '„{{quote}}“ ist in Stichpunkten verboten',
    reason:
      'Amazon verbietet hier „umweltfreundlich“, „antibakteriell“ und „antimikrobiell“, auch wenn es stimmt.',
    fix: 'Nennen Sie stattdessen das Material oder den Wirkstoff.',
  },
  bulletMaterialPhrase: {
    label: 'Bambus- oder Soja-Aussage',
    headline: '„{{quote}}“ ist in Stichpunkten verboten',
    reason: 'Amazon verbietet „made from“ und „contains“ in Verbindung mit Bambus oder Soja.',
    fix: 'Nennen Sie bei Stoffen die Faser, etwa Viskose, sonst das genaue Material.',
  },
  bulletAsin: {
    label: 'ASIN im Stichpunkt',
    headline: '„{{quote}}“ ist eine ASIN',
    reason: 'Amazon verbietet ASINs in Stichpunkten.',
    fix: 'Entfernen Sie sie. Verknüpfen Sie Produkte über Varianten oder A+ Inhalte.',
  },
  bulletPlaceholder: {
    label: 'Platzhaltertext',
    headline: '„{{quote}}“ ist ein Platzhalter',
    reason: 'Amazon verbietet Fülltexte wie „N/A“ und „TBD“.',
    fix: 'Ersetzen Sie ihn durch eine Angabe zum Produkt.',
  },
  bulletDuplicate: {
    label: 'Doppelter Stichpunkt',
    headline_one: '{{count}} Stichpunkt ist doppelt',
    headline_other: '{{count}} Stichpunkte sind doppelt',
    reason: 'Amazon verlangt, dass jeder Stichpunkt etwas Neues sagt.',
    fix: 'Ersetzen Sie die Kopie durch ein anderes Merkmal.',
  },
  bulletNoHeader: {
    label: 'Stichpunkte ohne Überschrift',
    headline_one: '{{count}} langer Stichpunkt hat keine Überschrift',
    headline_other: '{{count}} lange Stichpunkte haben keine Überschrift',
    reason: 'Kunden überfliegen nur die ersten Wörter.',
    fix: 'Beginnen Sie mit zwei, drei Wörtern und einem Doppelpunkt: „Dichter Deckel: schließt mit einer Drehung“.',
  },
  bulletLowerCaseStart: {
    label: 'Kleinbuchstabe am Anfang',
    headline_one: '{{count}} Stichpunkt beginnt klein',
    headline_other: '{{count}} Stichpunkte beginnen klein',
    reason: 'Nach Amazons Stilvorgabe beginnt jeder Stichpunkt mit einem Großbuchstaben.',
    fix: 'Schreiben Sie den ersten Buchstaben groß.',
  },
  bulletFinalPunctuation: {
    label: 'Satzzeichen am Ende',
    headline_one: '{{count}} Stichpunkt endet mit einem Satzzeichen',
    headline_other: '{{count}} Stichpunkte enden mit einem Satzzeichen',
    reason: 'Nach Amazons Stilvorgabe entfällt der Schlusspunkt.',
    fix: 'Entfernen Sie das letzte Satzzeichen.',
  },
};
