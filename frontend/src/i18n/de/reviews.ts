import type { reviews as english } from '../en/reviews';

export const reviews: typeof english = {
  reviewCount_one: '{{count, number}} Rezension',
  reviewCount_other: '{{count, number}} Rezensionen',
  starCount_one: '{{count}} Stern',
  starCount_other: '{{count}} Sterne',
  starsOutOfFive: '{{rating}} von 5 Sternen',
  quote: '„{{text}}“',
  draftReply: 'Antwort entwerfen',
  editListing: 'Listing bearbeiten',
  missingData: 'Noch nichts zu analysieren',
  linkForProduct:
    'Verknüpfen Sie Ihr Verkäuferkonto, um das Listing sowie Amazons Rezensions- und Retourenthemen zu laden.',
  import: {
    title: 'Rezensionen hinzufügen',
    paste: {
      title: 'Text einfügen',
      description: 'Rezensionen von einer Amazon-Seite oder als Absätze',
      label: 'Rezensionen',
      placeholder:
        'Markieren Sie alles auf einer Rezensionsseite, kopieren Sie es und fügen Sie es hier ein.',
      hint: 'Sie können mehrmals einfügen. Trennen Sie bei reinem Text die Rezensionen durch eine Leerzeile.',
      fromClipboard: 'Kopiertes einfügen',
      addMore: 'Weitere hinzufügen',
    },
    file: {
      title: 'Datei importieren',
      description: 'Ein Export als CSV, TSV, XLSX oder JSON',
      hint: 'Nutzen Sie einen CSV-, TSV-, XLSX- oder JSON-Export bis 5 MB aus einem beliebigen Tool. Er braucht eine Spalte mit dem Rezensionstext. Sterne, Titel, Datum und Variante werden gelesen, soweit vorhanden.',
      choose: 'Datei auswählen',
    },
    added_one: '{{count, number}} Rezension hinzugefügt',
    added_other: '{{count, number}} Rezensionen hinzugefügt',
    removed: 'Rezensionen entfernt',
    remove: '{{name}} entfernen',
    pasteName: 'Eingefügter Text {{number}}',
    found: 'Gefunden',
    duplicates: 'Doppelt',
    skipped: 'Übersprungen',
    notes: {
      duplicates_one: '{{count, number}} wiederholt eine andere Rezension, die einmal zählt.',
      duplicates_other: '{{count, number}} wiederholen andere Rezensionen, die einmal zählen.',
      noText_one: '{{count, number}} übersprungen: Sie hat keinen Text.',
      noText_other: '{{count, number}} übersprungen: Sie haben keinen Text.',
      tooLong: '{{count, number}} übersprungen: länger als 20.000 Zeichen.',
      invalidRating:
        '{{count, number}} übersprungen: Die Bewertung liegt nicht zwischen 1 und 5 Sternen.',
      extraCells:
        '{{count, number}} übersprungen: mehr Zellen als Spalten. Setzen Sie Text, der das Trennzeichen enthält, in Anführungszeichen.',
      incomplete: '{{count, number}} übersprungen: Der Text beginnt mitten in einer Rezension.',
      unrated_one: '{{count, number}} hat keine Sterne und wird nach dem Wortlaut beurteilt.',
      unrated_other: '{{count, number}} haben keine Sterne und werden nach dem Wortlaut beurteilt.',
      unreadableDates_one:
        '{{count, number}} Datum ist unklar (ist 03/04 März oder April?) und fehlt im Verlauf. Schreiben Sie es als 03.04.2026.',
      unreadableDates_other:
        '{{count, number}} Datumsangaben sind unklar (ist 03/04 März oder April?) und fehlen im Verlauf. Schreiben Sie sie als 03.04.2026.',
      smallSample:
        'Fügen Sie möglichst weitere hinzu: Ab etwa {{minimum}} Rezensionen ist das Ergebnis belastbar.',
    },
    showPreview: 'Vorschau anzeigen',
    hidePreview: 'Vorschau ausblenden',
    productLabel: 'Produkt (optional)',
    productHint: 'Zeigt, wo das Listing verspricht, was Rezensionen bestreiten.',
    invalidProduct: 'Korrigieren Sie den Produktlink oder die ASIN, oder lassen Sie das Feld leer.',
    nameLabel: 'Name der Analyse (optional)',
    privacy: 'Die Namen der Rezensenten werden nicht gespeichert.',
    submit_one: '{{count, number}} Rezension analysieren',
    submit_other: '{{count, number}} Rezensionen analysieren',
    submitEmpty: 'Rezensionen analysieren',
  },
  saved: {
    title: 'Gespeicherte Analysen',
    emptyTitle: 'Noch keine Analysen',
    emptyMessage:
      'Fügen Sie oben Rezensionen hinzu und sehen Sie, welche Kritik die meisten Sterne kostet.',
  },
  progress: {
    title: 'Käuferstimmen werden gelesen …',
    topics: 'Themen finden',
    advice: 'Änderungen ableiten',
  },
  sections: {
    label: 'Bereich',
    complaints: 'Kritik',
    praise: 'Lob',
    months: 'Verlauf',
    variants: 'Varianten',
  },
  empty: {
    complaints: {
      title: 'Keine wiederkehrende Kritik',
      message: 'Fügen Sie zur Sicherheit die Rezensionen mit einem bis drei Sternen hinzu.',
    },
    praise: {
      title: 'Kein wiederkehrendes Lob',
      message:
        'Fügen Sie Rezensionen mit vier und fünf Sternen hinzu, um zu sehen, was Käufer schätzen.',
    },
    months: {
      title: 'Noch kein Verlauf',
      message:
        'Dafür braucht es datierte Rezensionen aus mindestens zwei Monaten. Amazon-Seiten und die meisten Exporte enthalten das Datum.',
    },
    variants: {
      title: 'Keine Varianten zum Vergleich',
      message: 'Dafür braucht es Rezensionen zu mindestens zwei Farben, Größen oder Ausführungen.',
    },
  },
  analysis: {
    unrated_one: '{{count, number}} Rezension hat keine Sterne. Sie zählt nur bei den Themen.',
    unrated_other:
      '{{count, number}} Rezensionen haben keine Sterne. Sie zählen nur bei den Themen.',
    smallSampleTitle: 'Kleine Stichprobe',
    smallSampleMessage:
      'Bei weniger als {{minimum}} Rezensionen kann ein einzelner Käufer die Zahlen verschieben. Verstehen Sie sie als Hinweise.',
    listingNotCompared: 'Nicht mit dem Listing verglichen',
    readReviews_one: 'Diese Rezension lesen',
    readReviews_other: 'Diese {{count, number}} Rezensionen lesen',
    effectExplanation:
      '★ zeigt, wie stark die Rezensionen zu einem Thema den Durchschnitt der hinzugefügten Rezensionen verschieben. Eine Rezension kann mehrere Themen nennen, daher lassen sich die Werte nicht addieren.',
    monthlyRating: 'Durchschnitt nach Monat',
    fewReviews_one: '{{count}} Rezension, wenig belastbar',
    fewReviews_other: '{{count}} Rezensionen, wenig belastbar',
    topComplaint: 'Häufigste Kritik: {{name}}',
    allReviewsHint: 'Nach Sternen filtern oder antworten',
    extend: 'Erneut analysieren',
    extendHint: 'Diese Rezensionen übernehmen und ergänzen',
    returnReducerHint: 'Die Kritik mit Ihren Retouren abgleichen',
  },
  list: {
    all: 'Alle Rezensionen',
    starFilter: 'Sterne',
    anyStars: 'Alle',
    emptyTitle: 'Keine passenden Rezensionen',
    emptyMessage: 'Keine dieser Rezensionen hat diese Anzahl Sterne.',
    clearFilter: 'Alle anzeigen',
  },
  safety: {
    title: 'Sicherheitsmeldungen',
    hazards: {
      injury: 'Verletzung',
      allergy: 'Allergie oder Hautreaktion',
      fire: 'Brand oder Überhitzung',
      choking: 'Erstickungsgefahr',
    },
    reportCount_one: '{{count, number}} Meldung',
    reportCount_other: '{{count, number}} Meldungen',
    advice:
      'Lesen und dokumentieren Sie jede Meldung noch heute. Könnte das Produkt unsicher sein, pausieren Sie das Angebot und informieren Sie Ihren Lieferanten, Amazon und die Marktüberwachung.',
    read: 'Meldungen lesen',
  },
  withoutAi: {
    title: 'Ohne KI erstellt',
    unavailable:
      'Die KI hat nicht geantwortet. Die Zahlen sind vollständig, aber Themen können unübersetzt oder doppelt erscheinen, und die Empfehlungen sind allgemein.',
    quotaExceeded:
      'Die KI-Anfragen für heute sind aufgebraucht. Die Zahlen sind vollständig, aber Themen können unübersetzt oder doppelt erscheinen, und die Empfehlungen sind allgemein.',
  },
  amazon: {
    formTitle: 'Oder Amazons Themen zu einem Produkt',
    formHint: 'Amazon liefert Themen und Auszüge, aber keine ganzen Rezensionen.',
    submit: 'Themen anzeigen',
    mentionCount_one: '{{count, number}} Nennung',
    mentionCount_other: '{{count, number}} Nennungen',
    share: '{{percent}} der Rezensionen',
    trend: 'Anteil der Rezensionen nach Monat',
    basis:
      'Amazons Daten von {{start}} bis {{end}}, nach Einfluss auf die Bewertung geordnet. Prozentwerte sind der Anteil der Rezensionen, die ein Thema nennen.',
    goDeeper: 'Sterne, Varianten und alle Rezensionen sehen',
  },
  returns: {
    introduction:
      'Finden Sie heraus, warum Käufer zurücksenden und was Sie ändern können. Nutzen Sie eine Quelle oder mehrere.',
    productLabel: 'Amazons Retourenthemen',
    categoryNote:
      'Amazon nennt Retourenthemen für die ganze Kategorie, nicht für das einzelne Produkt.',
    analysisLabel: 'Gespeicherte Rezensionsanalyse',
    noAnalysis: 'Keine',
    reasonsLabel: 'Ihre Retourengründe',
    reasonsPlaceholder: '3x zu klein\nDeckel undicht\nNOT_AS_DESCRIBED',
    reasonsHint: 'Ein Grund pro Zeile oder die Zeilen des Retourenberichts aus Seller Central.',
    sourceRequired: 'Geben Sie ein Produkt, eine Analyse oder Retourengründe an.',
    submit: 'Ursachen finden',
    pasteReasons: 'Retourengründe einfügen',
    changes: 'Empfohlene Änderungen',
    areas: { listing: 'Listing', product: 'Produkt', packaging: 'Verpackung' },
    basis: 'Grundlage: {{sources}}',
    categorySource: 'Amazons Retourenthemen für {{name}}',
    withoutAmazon: 'Ohne Amazons Retourenthemen',
    causes: 'Ursachen',
    otherReasons: 'Andere Gründe',
    returnCount_one: '{{count, number}} Retoure',
    returnCount_other: '{{count, number}} Retouren',
    categoryShare: '{{percent}} der Kategorie-Retouren',
  },
  deletion: {
    action: 'Analyse löschen',
    title: 'Analyse löschen?',
    message: 'Das Ergebnis und die damit gespeicherten Rezensionen werden endgültig entfernt.',
    done: 'Analyse gelöscht',
  },
  promises: {
    title: 'Ihr Titel verspricht „{{text}}“.',
    highlights: 'Ihre Highlights versprechen „{{text}}“.',
    bullets: 'Ein Stichpunkt verspricht „{{text}}“.',
    description: 'Ihre Beschreibung verspricht „{{text}}“.',
  },
  actionAreas: {
    listing: 'Listing ändern',
    product: 'Produkt ändern',
    packaging: 'Verpackung ändern',
  },
  advice: {
    effectiveness:
      'Sagen Sie genau, was es leistet, unter welchen Bedingungen und wie schnell. Streichen Sie Ergebnisse, die die meisten Käufer nicht erreichen.',
    durability:
      'Senden Sie Ihrem Lieferanten diese Zitate und ein defektes Stück. Lassen Sie die Schwachstelle verstärken und vor jeder Lieferung prüfen.',
    quality:
      'Vergleichen Sie den Bestand mit Ihrem Freigabemuster und vereinbaren Sie eine Inspektion vor der nächsten Lieferung.',
    leaks:
      'Lassen Sie Dichtung und Verschluss gefüllt und kopfüber testen und verlangen Sie einen festeren Sitz.',
    smell:
      'Prüfen Sie mehrere Chargen und fragen Sie nach Material und Lagerung. Beschreiben Sie, welcher Geruch normal ist.',
    taste:
      'Verkosten Sie mehrere Chargen, prüfen Sie Material und Lagerung und beschreiben Sie den Geschmack sachlich.',
    texture:
      'Vergleichen Sie die Chargen mit Ihrem Muster. Zeigen Sie die Konsistenz im Bild und nennen Sie die richtige Menge.',
    skinReaction:
      'Lassen Sie Rezeptur oder Material von Ihrem Sicherheitsbewerter prüfen und nennen Sie Allergene und Vorsichtshinweise.',
    ingredients:
      'Nennen Sie alle aktuellen Inhaltsstoffe im Text und im Bild und weisen Sie auf Änderungen hin.',
    size: 'Ergänzen Sie ein Bild mit genauen Maßen und einem Größenvergleich. Sagen Sie, wozu es passt und wozu nicht.',
    weight:
      'Nennen Sie das Gewicht in einem Stichpunkt und vergleichen Sie es mit etwas Bekanntem.',
    colour:
      'Fotografieren Sie jede Farbe bei Tageslicht ohne Filter und erklären Sie, wie sie erhalten bleibt.',
    design: 'Zeigen Sie alle Seiten und die bemängelten Details, damit nichts überrascht.',
    comfort:
      'Suchen Sie die beschriebenen Stellen und lassen Sie dort Form oder Polsterung ändern.',
    noise:
      'Messen Sie mehrere Geräte, lassen Sie lose Teile befestigen und nennen Sie die Lautstärke in Dezibel.',
    stability:
      'Verlangen Sie einen festeren Stand oder Halt und nennen Sie die geeigneten Untergründe.',
    easeOfUse: 'Zeigen Sie den Schritt, an dem Käufer scheitern, in einem Bild oder kurzen Video.',
    setup:
      'Legen Sie eine bebilderte Kurzanleitung obenauf in den Karton und beschriften Sie die Teile.',
    instructions:
      'Überarbeiten Sie die Anleitung mit Bildern in der Sprache jedes Marktplatzes und testen Sie sie mit einem Neuling.',
    cleaning: 'Erklären Sie die Reinigung und was nicht in die Spül- oder Waschmaschine darf.',
    compatibility:
      'Nennen Sie im ersten Stichpunkt die passenden Modelle und die gängigen, die nicht passen.',
    price:
      'Zeigen Sie, was Käufer für ihr Geld bekommen: Menge, Material und Lieferumfang. Vergleichen Sie dann Ihren Preis mit ähnlichen Angeboten.',
    description:
      'Legen Sie ein Stück aus dem Bestand neben Ihre Bilder und Texte und korrigieren Sie jede Abweichung.',
    authenticity:
      'Ergänzen Sie ein Siegel und eine Chargennummer und prüfen Sie, wer sonst auf Ihrem Listing verkauft.',
    missingParts:
      'Legen Sie eine Teileliste bei und lassen Sie jeden Karton vor dem Verschließen wiegen.',
    damage:
      'Nutzen Sie einen stabileren Karton mit Polsterung und Siegel und machen Sie einen Falltest. Prüfen Sie, dass Retouren nicht als neu verkauft werden.',
    packaging:
      'Bestellen Sie selbst ein Stück und sehen Sie, wie es ankommt. Verstärken oder vereinfachen Sie die Verpackung, wo sie versagt.',
    delivery:
      'Geben Sie eine Bearbeitungszeit an, die Sie immer einhalten, und vergleichen Sie Versanddienste oder nutzen Sie FBA.',
    service:
      'Legen Sie eine Karte zur Garantie und zum Kontakt über Amazon bei und antworten Sie binnen 24 Stunden.',
    changedMind:
      'Machen Sie Varianten leicht unterscheidbar und sagen Sie im ersten Stichpunkt, für wen das Produkt gedacht ist.',
    other:
      'Prüfen Sie „{{label}}“ an einem Stück aus dem Bestand und gehen Sie diese Zitate mit Ihrem Lieferanten durch.',
  },
  errors: {
    tooManyReviews:
      'Das sind {{reviewCount, number}} Rezensionen. Eine Analyse fasst höchstens {{limit, number}}. Lassen Sie einige weg.',
    reviewsTooLarge:
      'Diese Rezensionen umfassen mehr als 5 MB Text. Entfernen Sie einen Text oder eine Datei.',
    reviewFileTooLarge:
      'Diese Datei ist größer als 5 MB. Exportieren Sie weniger Rezensionen oder Spalten.',
    reviewWorkbookTooLarge:
      'Diese Arbeitsmappe enthält mehr als 50 MB Daten. Speichern Sie nur das Blatt mit den Rezensionen als CSV.',
    reviewFileEmpty: 'Diese Datei enthält keine Rezensionen.',
    reviewFileUnsupported:
      'Dieser Dateityp lässt sich nicht lesen. Speichern Sie die Datei als CSV, TSV, XLSX oder JSON, oder fügen Sie den Text ein.',
    reviewFileNotUtf8:
      'Diese Datei ist kein UTF-8-Text. Speichern Sie sie als „CSV UTF-8“ oder XLSX und wählen Sie sie erneut.',
    reviewFileDamaged:
      'Das ist keine gültige {{format}}-Datei. Vielleicht ist sie abgeschnitten, von Hand bearbeitet oder kennwortgeschützt. Exportieren Sie sie erneut.',
    reviewFileUnclosedQuote:
      'Ein Anführungszeichen in Zeile {{rowNumber}} wird nicht geschlossen. Korrigieren Sie es oder exportieren Sie die Datei erneut.',
    reviewFileWithoutTextColumn:
      'Keine Spalte mit dem Rezensionstext gefunden. Geben Sie dieser Spalte die Überschrift „Rezension“.',
    reviewFileNotOpened:
      'Die Datei ließ sich nicht öffnen. Liegt sie in einer Cloud, laden Sie sie zuerst auf Ihr Telefon.',
    noReviewTopics:
      'Amazon hat für dieses Produkt keine Rezensionsthemen. Es gibt sie nur für oft rezensierte Produkte in Deutschland, UK, Frankreich, Italien und Spanien. Fügen Sie die Rezensionen selbst hinzu.',
    noReturnTopics:
      'Amazon hat für die Kategorie dieses Produkts auf diesem Marktplatz keine Retourenthemen.',
    noReturnCauses: 'Ihre Auswahl enthält weder Kritik noch Retourengründe.',
  },
};
