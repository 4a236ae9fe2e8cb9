import type { checks as english } from '../en/checks';

export const checks: typeof english = {
  product: {
    label: 'ASIN oder Produktlink',
    notFound: 'Keine Produkt-ID gefunden',
    clear: 'Leeren',
    emptyClipboard: 'Es gibt keinen Text zum Einfügen. Kopieren Sie ihn zuerst.',
    noAsin: 'Amazon hat diesem Angebot noch keine ASIN zugewiesen.',
  },
  form: {
    scan: 'Barcode scannen',
    submit: 'Listing prüfen',
    pasteInstead: 'Stattdessen Listing-Text einfügen',
  },
  history: {
    title: 'Letzte Prüfungen',
    emptyTitle: 'Noch keine Prüfungen',
    emptyMessage:
      'Kopieren Sie auf Amazon den Link eines Produkts und fügen Sie ihn oben ein. Sie erhalten eine Punktzahl bis 100 und zu jedem Befund eine Lösung.',
    remove: 'Aus dem Verlauf entfernen',
    removeMessage:
      'Alle Prüfungen dieses Produkts und Ihr Entwurf dazu werden gelöscht. Das Listing auf Amazon bleibt unverändert.',
  },
  paste: {
    title: 'Listing einfügen',
    mode: 'Art der Eingabe',
    modes: {
      text: 'Ganzer Text',
      fields: 'Feld für Feld',
    },
    textLabel: 'Listing-Text',
    placeholder:
      'Titel in der ersten Zeile\n\n• Erster Stichpunkt\n• Zweiter Stichpunkt\n\nDanach die Beschreibung',
    textHint:
      'Fügen Sie Ihren Entwurf oder alles ein, was Sie von der Produktseite kopiert haben. Wir ordnen es den Feldern zu.',
    fieldsHint: 'Nur der Titel ist Pflicht. Was Sie leer lassen, wird nicht bewertet.',
    fromClipboard: 'Aus Zwischenablage einfügen',
    found: 'So haben wir es gelesen',
    notFound: 'Nicht im Text',
    bulletCount_one: '{{count}} Stichpunkt',
    bulletCount_other: '{{count}} Stichpunkte',
    correct: 'Felder korrigieren oder ergänzen',
    submit: 'Diesen Text prüfen',
    clear: 'Alles leeren',
    marketplaceSelected: 'Marktplatz passend zum Text gewählt: {{name}}',
    cleared: 'Text geleert',
  },
  inputs: {
    title: {
      label: 'Titel',
      hint: 'So, wie Kunden ihn sehen',
    },
    brand: {
      label: 'Marke',
      hint: 'Sie bleibt erhalten, wenn wir den Titel kürzen',
    },
    highlights: {
      label: 'Artikel-Highlights',
      hint: 'Die kurze Zeile unter dem Titel',
    },
    bullets: {
      label: 'Stichpunkte',
      hint: 'Einer pro Zeile',
    },
    description: {
      label: 'Beschreibung',
      hint: 'Der Text unter „Produktbeschreibung“',
    },
    searchTerms: {
      label: 'Suchbegriffe',
      hint: '„Allgemeine Schlüsselwörter“ in Seller Central',
    },
    imageCount: {
      label: 'Anzahl der Bilder',
      hint: 'Mit Hauptbild, ohne Videos',
    },
    rating: {
      label: 'Sternebewertung',
      hint: 'Von 1 bis 5, zum Beispiel 4,3',
    },
    reviewCount: {
      label: 'Anzahl der Bewertungen',
      hint: 'Die Zahl neben den Sternen',
    },
  },
  inputErrors: {
    titleRequired: 'Geben Sie mindestens den Titel ein.',
    textTooLong: 'Ein Feld darf höchstens {{textLimit, number}} Zeichen haben.',
    tooManyBullets: 'Wir können höchstens {{bulletLimit}} Stichpunkte prüfen.',
    invalidRating: 'Geben Sie eine Bewertung von 1 bis 5 ein, zum Beispiel 4,3.',
    invalidCount: 'Geben Sie eine ganze Zahl ein, zum Beispiel 7.',
  },
  result: {
    progress: 'Listing wird geprüft …',
    pastedText: 'Eingefügter Text',
    grades: {
      good: 'Gut aufgestellt',
      fair: 'Ausbaufähig',
      poor: 'Dringend verbessern',
    },
    basis: 'Aus {{assessedCount}} von 6 Bereichen',
    checkedAt: 'Geprüft: {{age}}',
    recheck: 'Erneut prüfen',
    startHere: 'Damit anfangen',
    allAreas: 'Alle sechs Bereiche im Detail',
    fix: 'Listing verbessern',
    edit: 'Listing bearbeiten',
    share: 'Bericht teilen',
    openOnAmazon: 'Auf Amazon öffnen',
    noFindings: 'In den bewerteten Bereichen gibt es nichts zu verbessern.',
    noWordingRules:
      'Unsere Formulierungsregeln gelten für Deutsch, Englisch und Französisch. Auf diesem Marktplatz haben wir Längen, Zeichen und Anzahlen geprüft, aber keine Werbeaussagen.',
    failedParts:
      'Amazon hat diesmal nicht alles geliefert ({{parts}}). Prüfen Sie in ein paar Minuten erneut, um ein vollständiges Ergebnis zu erhalten.',
    parts: {
      competitorTerms: 'ähnliche Listings',
      mainImage: 'Hauptbild',
      reviewTopics: 'Themen der Rezensionen',
    },
    method:
      'Titel, Bilder und Suchbegriffe zählen je 20 Punkte, Stichpunkte und Rezensionen 15, die Beschreibung 10. Ein nicht bewerteter Bereich entfällt, und die übrigen werden auf 100 hochgerechnet.',
    reportFooter: 'Am {{date}} mit Shelfgrade geprüft.',
    notFoundTitle: 'Produkt nicht gefunden',
    changeProduct: 'Produkt oder Marktplatz ändern',
    noAccessTitle: 'Text einfügen oder Konto verknüpfen',
    noAccessMessage:
      'Amazon liefert Listings nur an verknüpfte Verkäuferkonten. Eingefügten Text prüfen wir auch ohne.',
    linkBenefit:
      'Verknüpfen Sie Ihr Verkäuferkonto, um jedes Listing per ASIN zu prüfen, samt Bildern und fehlenden Suchbegriffen.',
  },
  variations: {
    title: 'Variante wählen',
    message:
      'Diese ASIN fasst mehrere Varianten zusammen. Jede hat ihren eigenen Titel und eigene Bilder und erhält daher eine eigene Punktzahl.',
    more: '{{shownCount}} von {{variationCount}} Varianten. Für eine andere geben Sie deren ASIN ein.',
  },
  category: {
    notAssessed: 'Nicht bewertet',
    allGood: 'Alles gut',
    noFindings: 'Hier gibt es nichts zu verbessern.',
    findingCount_one: '{{count}} Befund',
    findingCount_other: '{{count}} Befunde',
    termCount_one: '{{count}} Begriff fehlt',
    termCount_other: '{{count}} fehlen',
  },
  finding: {
    points_one: '+{{count}} Punkt',
    points_other: '+{{count}} Punkte',
    showAll: 'Ganzen Text anzeigen',
    removes: 'Ganz löschen: {{labels}}',
    details: 'Details',
    omitted: 'Hat nicht gepasst. Bei Bedarf woanders verwenden:',
  },
  terms: {
    title: 'Fehlende Suchbegriffe',
    copyAll: 'Alle fehlenden Suchbegriffe kopieren',
    showAll: 'Alle {{termCount}} anzeigen',
    addHint:
      'Ähnliche Listings nutzen diese Begriffe. Tippen Sie auf die, die auf Ihr Produkt zutreffen.',
    add: '{{term}} hinzufügen. {{reason}}',
    doesNotFit: 'Das wären mehr als {{limit}} Bytes. Entfernen Sie zuerst einen anderen Begriff.',
  },
  images: {
    count_one: '{{count}} Bild',
    count_other: '{{count}} Bilder',
    size: '{{widthPx, number}} × {{heightPx, number}} px',
    white: 'Reinweißer Hintergrund',
    notWhite: 'Hintergrund nicht weiß',
    fill: 'Produkt füllt {{percent}}',
  },
  reviews: {
    rating: '{{rating}} von 5',
    count_one: '{{count, number}} Bewertung',
    count_other: '{{count, number}} Bewertungen',
    negative: 'Kritik laut Amazon (auf Englisch)',
    positive: 'Lob laut Amazon (auf Englisch)',
    analyze: 'Rezensionsanalyse öffnen',
  },
  additions: {
    withheld: {
      other:
        'Amazon hat dieses Feld nicht geliefert, es kostet Sie also keine Punkte. Tragen Sie es für ein genaueres Ergebnis ein.',
      searchTerms:
        'Die Backend-Suchbegriffe kann nur der Verkäufer des Listings lesen. Ist es Ihres, fügen Sie sie für ein genaueres Ergebnis ein.',
      reviews:
        'Amazon gibt die Sternebewertung nicht an Apps weiter. Übernehmen Sie sie für ein genaueres Ergebnis von der Produktseite.',
    },
    notPasted: 'Das stand nicht in Ihrem Text und kostet Sie daher keine Punkte.',
    typedIn: 'Die Punktzahl berücksichtigt hier Ihre Angaben.',
    add: {
      images: 'Anzahl der Bilder eintragen',
      bullets: 'Stichpunkte eintragen',
      description: 'Beschreibung eintragen',
      searchTerms: 'Suchbegriffe eintragen',
      reviews: 'Bewertung eintragen',
    },
    explanation: 'Wir prüfen das Listing mit Ihren Angaben erneut. Auf Amazon ändert sich nichts.',
    submit: 'Punktzahl aktualisieren',
  },
  changes: {
    title: 'Punktzahl im Verlauf',
    since: 'Seit {{date}}',
    none: 'Nichts wurde behoben, und nichts ist neu.',
    fixed: 'Behoben',
    new: 'Neu',
    method: 'Verglichen werden nur Bereiche, die beide Male bewertet wurden.',
    before: 'Vorher',
    after: 'Nachher',
    added: 'Hinzugefügt',
    removed: 'Entfernt',
  },
  fields: {
    bullet: 'Stichpunkt {{number}}',
    characterCount: '{{length, number}} / {{limit, number}}',
    byteCount: '{{length, number}} / {{limit, number}} Bytes',
    copyAll: 'Alles kopieren',
  },
  editor: {
    title: 'Listing verbessern',
    resume: 'Entwurf fortsetzen',
    draftScore: 'Ihr Entwurf',
    upFrom: 'Gestiegen von {{score}}',
    downFrom: 'Gesunken von {{score}}',
    scoreHint: 'Die Punktzahl folgt Ihrer Eingabe.',
    remaining_one: '{{count}} offen',
    remaining_other: '{{count}} offen',
    readyFixes_one: '{{count}} Korrektur liegt bereit.',
    readyFixes_other: '{{count}} Korrekturen liegen bereit.',
    fixAll: 'Alle beheben',
    acceptAll: 'Änderungen übernehmen',
    accept: 'Beheben',
    acceptFinding: 'Beheben: {{headline}}',
    accepted: 'Behoben: {{label}}',
    undoFix: 'Korrektur rückgängig machen: {{label}}',
    undoLast: 'Letzte Änderung rückgängig machen',
    addBullet: 'Stichpunkt hinzufügen',
    removeBullet: 'Stichpunkt {{number}} entfernen',
    withheld: 'Amazon hat dieses Feld nicht geliefert. Das Listing kann hier bereits Text haben.',
    beyondText: 'Außerhalb des Texts zu beheben',
    save: 'Im Verlauf speichern',
    draftNote:
      'Ihr Entwurf ist auf diesem Telefon gespeichert. Das Bearbeiten ändert nichts auf Amazon.',
    reset: 'Originaltext wiederherstellen',
    noDraftTitle: 'Kein Entwurf auf diesem Telefon',
    noDraftMessage: 'Prüfen Sie ein Listing und wählen Sie dann „Listing verbessern“.',
  },
  rewrite: {
    start: 'KI-Fassung',
    progress: 'Listing wird neu geschrieben …',
    explanation: 'Aus den Angaben Ihres Listings geschrieben und nach denselben Regeln geprüft.',
    accept: 'Übernehmen',
  },
  errors: {
    shortLinkUnresolved:
      'Hinter diesem Kurzlink wurde keine Produkt-ID gefunden. Öffnen Sie ihn und kopieren Sie die ASIN oder die vollständige Adresse.',
  },
};
