import type { textTools as english } from '../en/textTools';

export const textTools: typeof english = {
  quotation: '„{{text}}“',
  source: {
    label: 'Was geprüft wird',
    amazon: 'Live-Listing',
    text: 'Eigener Text',
    textLabel: 'Ihr Text',
    textRequired: 'Geben Sie den Text ein oder fügen Sie ihn ein.',
    clear: 'Leeren',
    cleared: 'Text geleert',
  },
  failures: {
    productNotFound: 'Produkt nicht gefunden',
    shortLinkUnresolved: 'Der Link führt zu keinem Produkt',
    textLanguageUnsupported: 'Sprache nicht abgedeckt',
    sellerLinkRequired: 'Kein Zugriff auf Amazon',
    pasteInstead:
      'Verknüpfen Sie Ihr Verkäuferkonto, um ein Live-Listing zu lesen, oder fügen Sie dessen Text ein.',
    changeInput: 'Zurück zur Eingabe',
    linkBenefit: 'Prüfen Sie jedes Live-Listing per ASIN oder Link.',
  },
  indexCheck: {
    headline: 'Welche Begriffe finden Ihr Produkt?',
    introduction: 'Sehen Sie seine Position je Begriff und welche Wörter im Listing fehlen.',
    terms: 'Suchbegriffe',
    termsHint: 'Einer pro Zeile oder durch Kommas getrennt.',
    placeholder: 'trinkflasche\nisolierflasche edelstahl',
    termsRequired: 'Geben Sie mindestens einen Suchbegriff ein.',
    tooManyTerms: 'Sie können bis zu {{limit}} Begriffe auf einmal prüfen.',
    termTooLong:
      'Ein Begriff darf {{limit}} Zeichen haben. Schreiben Sie jeden in eine eigene Zeile.',
    submit: 'Begriffe prüfen',
    progress: 'Jeder Begriff wird gesucht …',
    summary_one: 'Bei {{foundCount}} von {{count}} Begriff gefunden',
    summary_other: 'Bei {{foundCount}} von {{count}} Begriffen gefunden',
    positions: 'Positionen',
    statuses: {
      firstPage: 'Seite 1',
      laterPage: 'Seite 2',
      notFound: 'Nicht gefunden',
      unchecked: 'Nicht geprüft',
    },
    missingWords: 'Fehlt im Listing: {{words}}',
    acrossFields: 'Die Wörter stehen in verschiedenen Feldern',
    notFoundNote:
      '„Nicht gefunden“ heißt: nicht unter den ersten {{limit}} Ergebnissen. Das Produkt kann trotzdem indexiert sein.',
    backendUnknown: 'Backend-Suchbegriffe sind nur bei eigenen Angeboten lesbar.',
    wordsToAdd: 'Fehlende Wörter',
    wordsToAddHint: 'Ergänzen Sie die zutreffenden in den Backend-Suchbegriffen.',
    noAccess: 'Für Positionen ist ein verknüpftes Verkäuferkonto nötig.',
    manualCheck:
      'Öffnen Sie einen ungeprüften Begriff bei Amazon. Erscheint Ihr Produkt, ist es indexiert.',
    searchOnAmazon: 'Bei Amazon nach {{term}} suchen',
    linkBenefit: 'Beobachten Sie diese Begriffe und erfahren Sie, wenn einer von Seite 1 fällt.',
  },
  shoppingAiCheck: {
    headline: 'Findet Amazons Shopping-KI Antworten?',
    introduction:
      'Sie antwortet Kunden anhand Ihres Listings. Sehen Sie, welche Fragen offen bleiben.',
    placeholder: 'Titel, Stichpunkte und Beschreibung',
    submit: 'Antworten prüfen',
    progress: 'Kundenfragen werden geprüft …',
    summary: '{{answeredCount}} von {{questionCount}} Fragen beantwortet',
    statuses: {
      answered: 'Beantwortet',
      partial: 'Teilweise',
      missing: 'Fehlt',
    },
    openTitle: 'Noch offen',
    answeredTitle: 'Schon beantwortet',
    sentenceToAdd: 'Ausfüllen und ergänzen',
    allSentences: 'alle Sätze',
    note: 'Jedes Zitat wurde mit dem Listing abgeglichen. Es sind wahrscheinliche Fragen, die echten gibt Amazon nicht heraus.',
  },
  textCheck: {
    headline: 'Sind Ihre Aussagen erlaubt?',
    introduction:
      'Finden Sie verbotene Aussagen und Abmahnrisiken auf Deutsch, Englisch oder Französisch.',
    placeholder: 'Titel, Stichpunkte, A+ Text oder Verpackungstext',
    submit: 'Text prüfen',
    progress: 'Der Text wird geprüft …',
    summary_one: '{{count}} riskante Formulierung',
    summary_other: '{{count}} riskante Formulierungen',
    scope: '{{language}} · Regeln für {{domain}}',
    cleanTitle: 'Nichts Riskantes gefunden',
    cleanMessage:
      'Geprüft wurden Werbeaussagen, Garantien, Marken sowie Heil-, Biozid- und Umweltaussagen.',
    version: 'Textfassung',
    versions: {
      original: 'Ihr Text',
      safer: 'Sicherere Fassung',
    },
    remaining_one: '{{count}} Formulierung steht noch darin. Darüber müssen Sie entscheiden.',
    remaining_other: '{{count}} Formulierungen stehen noch darin. Darüber müssen Sie entscheiden.',
    claimsTitle: 'Was zu ändern ist',
    note: 'Die Prüfung kennt gängige Formulierungen und kann manche übersehen. Sie ist keine Rechtsberatung.',
  },
  categoryCheck: {
    headline: 'Steht es dort, wo Käufer suchen?',
    introduction:
      'Vergleichen Sie die Kategorie eines Produkts mit Amazons Empfehlung und dem Wettbewerb.',
    submit: 'Kategorie prüfen',
    progress: 'Kategorien werden verglichen …',
    verdicts: {
      matches: {
        tag: 'Passt',
        title: 'Richtig eingeordnet',
        message: 'Es steht beim Wettbewerb und hat den Produkttyp, den Amazon empfiehlt.',
      },
      differs: {
        tag: 'Weicht ab',
        title: 'Wohl falsch eingeordnet',
        message: 'Wer stöbert oder filtert, sieht es womöglich nie.',
      },
      unknown: {
        tag: 'Nicht verglichen',
        title: 'Kein klares Ergebnis',
        message: 'Wir haben keinen Fehler gefunden, doch für einen vollen Vergleich fehlten Daten.',
      },
    },
    incomplete: 'Amazon hat eine Anfrage nicht beantwortet. Prüfen Sie in einigen Minuten erneut.',
    browseTitle: 'Kategorie',
    browseExplanation: 'Bestimmt, wo Kunden es beim Stöbern finden.',
    typeTitle: 'Produkttyp',
    typeExplanation: 'Bestimmt, welche Attribute und Filter es erhält.',
    current: 'Aktuell',
    notShown: 'Von Amazon nicht angegeben',
    leadingCategory: 'Am häufigsten beim Wettbewerb',
    recommendedType: 'Amazon empfiehlt',
    competitorsTitle: 'Wo der Wettbewerb steht',
    competitorsBasis_one: '{{count}} Listing zu „{{searchTerm}}“',
    competitorsBasis_other: '{{count}} Listings zu „{{searchTerm}}“',
    yours: 'Ihre',
    stepsTitle: 'So ändern Sie es',
    steps:
      'Bearbeiten Sie das Listing in Seller Central und ändern Sie Produkttyp oder Kategorie. Ist das Feld gesperrt, senden Sie den kopierten Wert an den Verkäuferservice. Die Verkaufsgebühr kann sich ändern.',
  },
  errors: {
    textLanguageUnsupported:
      'Die Textprüfung deckt Deutsch, Englisch und Französisch ab. Dieser Text ist wohl in einer anderen Sprache oder zu kurz.',
  },
};
