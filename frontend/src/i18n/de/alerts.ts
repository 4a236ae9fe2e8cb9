import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  title: 'Meldungen',
  checked: 'Geprüft: {{age}}',
  checkedPartly: 'Teilweise geprüft: {{age}}',
  outageTitle: 'Wir können Ihre Angebote nicht prüfen',
  outageMessage:
    'Seit über einer Stunde ist keine Prüfung gelungen. Meldungen können sich verspäten. Wir versuchen es weiter.',
  filter: 'Art der Meldung',
  allTypes: 'Alle Meldungen',
  types: {
    suppressed: 'Ausgeblendet',
    outOfStock: 'Ausverkauft',
    buyBoxLost: 'Buy Box verloren',
    rankDrop: 'Nicht auf Seite 1',
    jobDone: 'Ergebnisse',
  },
  titles: {
    suppressed: 'Angebot gesperrt',
    searchSuppressed: 'Nicht in der Suche',
    outOfStock: 'Topseller ausverkauft',
    buyBoxLost: 'Buy Box verloren',
    rankDrop: 'Nicht mehr auf Seite 1',
    jobDone: 'Ihr Ergebnis ist fertig',
    jobFailed: 'Aufgabe fehlgeschlagen',
  },
  issueTopics: {
    image: 'Ein Bild fehlt oder wird nicht akzeptiert.',
    text: 'Amazon lehnt einen Teil des Textes ab.',
    safety: 'Angaben zur Produktsicherheit fehlen oder werden nicht akzeptiert.',
    price: 'Amazon akzeptiert den Preis nicht.',
    approval: 'Sie brauchen eine Freischaltung von Amazon.',
    missingAttribute: 'Eine Pflichtangabe fehlt.',
    invalidAttribute: 'Eine Produktangabe ist ungültig.',
  },
  causes: {
    noStock: 'Der Bestand ist aufgebraucht.',
    inbound_one: 'Der Bestand ist aufgebraucht, {{count, number}} Einheit ist unterwegs.',
    inbound_other: 'Der Bestand ist aufgebraucht, {{count, number}} Einheiten sind unterwegs.',
    lowerPrice: 'Ein anderes Angebot liegt {{difference}} unter Ihren {{ownPrice}}.',
    notCheaper: 'Ein anderes Angebot hat sie, obwohl es nicht unter Ihren {{ownPrice}} liegt.',
    otherWinner: 'Ein anderes Angebot hat sie.',
    noWinner: 'Amazon hebt für dieses Produkt kein Angebot hervor.',
    rankDrop:
      'Für „{{term}}“ nicht mehr unter den ersten {{pageSize}} Katalogtreffern. Zuletzt auf Platz {{position}}.',
  },
  resolutions: {
    suppressed: 'Amazon zeigt das Angebot wieder an.',
    outOfStock: 'Wieder auf Lager.',
    buyBoxLost: 'Sie haben die Buy Box wieder.',
    rankDrop: 'Für „{{term}}“ wieder auf Seite 1.',
    offerRemoved: 'Das Angebot ist nicht mehr in Ihrem Konto.',
    termRemoved: 'Sie beobachten „{{term}}“ nicht mehr.',
  },
  usualSales: 'Sonst {{sales}} Umsatz am Tag',
  actions: {
    suppressed: 'Listing korrigieren',
    outOfStock: 'Nachschub planen',
    buyBoxLost: 'Marge ansehen',
    rankDrop: 'Begriffe prüfen',
    jobDone: 'Öffnen',
    details: 'Schritte ansehen',
  },
  resolved: 'Behoben',
  handled: 'Erledigt',
  dismiss: 'Ausblenden',
  markHandled: 'Als erledigt markieren',
  markedHandled: 'Als erledigt markiert',
  restore: 'Zurückholen',
  restored: 'Die Meldung steht wieder auf der Startseite.',
  swipeHint: 'Wischen Sie erledigte Meldungen nach links.',
  allClear: 'Im Moment ist nichts zu tun',
  noAlerts: 'Keine offenen Meldungen',
  phases: {
    unlinked:
      'Mit verknüpftem Verkäuferkonto prüfen wir Ihre Angebote alle 10 Minuten und melden hier, wenn sich eines nicht mehr verkauft.',
    starting: 'Wir prüfen Ihre Angebote gerade zum ersten Mal.',
    watching: 'Wir prüfen Sichtbarkeit, Bestand und Buy Box alle 10 Minuten.',
    outage: 'Neue Meldungen erscheinen, sobald eine Prüfung gelingt.',
    stopped:
      'Die Überwachung ist gestoppt. Verknüpfen Sie Ihr Verkäuferkonto erneut, um sie fortzusetzen.',
  },
  detail: {
    title: 'Meldung',
    noAsin: 'Amazon nennt für dieses Angebot keine ASIN.',
    salesBasis: 'Durchschnitt der letzten 30 Tage.',
    evidence: 'Befund',
    lastSeen: 'Bestätigt: {{age}}',
    ownPrice: 'Ihr Preis mit Versand',
    winnerPrice: 'Buy-Box-Preis',
    dailyRevenue: 'Üblicher Tagesumsatz',
    dailyUnits: 'Übliche Einheiten pro Tag',
    steps: 'So beheben Sie es',
    openSellerCentral: 'Seller Central öffnen',
    timeline: 'Verlauf',
  },
  steps: {
    awaitReview:
      'Speichern Sie die Änderung in Seller Central. Amazon braucht bis zu einem Tag, um das Angebot wieder anzuzeigen. Dann steht hier „Behoben“.',
    openCase:
      'Bleibt es ausgeblendet, eröffnen Sie einen Fall beim Verkäuferservice und nennen Sie Amazons Hinweis und die SKU.',
    trackInbound:
      'Prüfen Sie, wann Ihre Anlieferung eintrifft, und fragen Sie bei Verspätung nach.',
    restock:
      'Liefern Sie neue Ware an oder korrigieren Sie die Menge, falls Sie noch Einheiten haben.',
    bridgeGap:
      'Verschieben Sie Aktionen und Coupons, bis die Ware da ist. Eigenen Bestand können Sie so lange selbst versenden.',
    planReorder: 'Berechnen Sie Ihren Meldebestand, damit die nächste Lieferung rechtzeitig kommt.',
    checkMargin: 'Prüfen Sie vor einer Preissenkung, wie viel Gewinn übrig bliebe.',
    compareDelivery:
      'Vergleichen Sie die Lieferzeiten. Ein schnelleres oder Prime-Angebot kann trotz höherem Preis gewinnen.',
    checkOtherSeller:
      'Ist es Ihre eigene Marke, prüfen Sie, wer der andere Verkäufer ist und ob seine Ware echt ist.',
    compareOtherShops:
      'Vergleichen Sie Ihren Preis mit anderen Shops und Ihren letzten Preisen. Amazon vergibt keine Buy Box, wenn der Preis zu hoch erscheint.',
    checkAccountHealth:
      'Prüfen Sie in Seller Central Ihre Verkäuferleistung und ob das Angebot für die Buy Box qualifiziert ist.',
    runIndexCheck:
      'Sehen Sie im Index-Check nach, ob der Begriff Ihr Produkt weiter hinten noch findet.',
    placeTerm:
      'Stellen Sie sicher, dass der Begriff noch in Titel, Stichpunkten oder Backend-Suchbegriffen steht.',
    checkSalesDrivers:
      'Suchen Sie, was den Verkauf gebremst hat: ein höherer Preis, eine Bestandslücke, pausierte Werbung oder neue kritische Rezensionen.',
  },
  events: {
    raised: 'Problem erkannt',
    resolved: 'Behoben',
    removed: 'Nicht mehr überwacht',
    dismissed: 'Als erledigt markiert',
    restored: 'Zurückgeholt',
  },
  handledList: {
    title: 'Erledigte Meldungen',
    emptyTitle: 'Noch nichts erledigt',
    emptyMessage:
      'Weggewischte Meldungen bleiben hier erhalten. Sie können sie nachlesen oder zurückholen.',
    emptyAction: 'Offene Meldungen ansehen',
  },
  terms: {
    title: 'Beobachtete Suchbegriffe',
    field: 'Suchbegriff',
    invalidTerm: 'Geben Sie einen Suchbegriff mit höchstens {{limit}} Zeichen ein.',
    productRequired: 'Wählen Sie das Produkt, das dieser Begriff finden soll.',
    track: 'Beobachten',
    tracked: 'Beobachtet',
    startTracking: '„{{term}}“ beobachten',
    stopTracking: '„{{term}}“ nicht mehr beobachten',
    listTitle: 'Ihre Begriffe',
    usage: '{{termCount}} von {{limit}}',
    position: 'Platz {{position}}',
    notOnFirstPage: 'Nicht auf Seite 1',
    notChecked: 'Noch nicht geprüft',
    positionNote:
      'Seite 1 meint die ersten {{pageSize}} Treffer von Amazons Katalogsuche. Kunden sehen womöglich eine andere Reihenfolge.',
    linkRequired:
      'Verknüpfen Sie Ihr Verkäuferkonto, um zu erfahren, wenn ein Suchbegriff von Seite 1 fällt.',
    emptyTitle: 'Keine beobachteten Begriffe',
    emptyMessage:
      'Fügen Sie oben einen Begriff hinzu. Wir prüfen ihn alle vier Stunden und melden, wenn Ihr Produkt von Seite 1 fällt.',
  },
  errors: {
    alertRaisedAgain:
      'Das Problem ist erneut aufgetreten oder hat sich ausgeweitet. Die Meldung bleibt unverändert.',
    trackedTermLimitReached:
      'Sie beobachten bereits {{limit}} Begriffe. Entfernen Sie zuerst einen.',
    termMarketplaceNotLinked:
      'Ihr Verkäuferkonto verkauft nicht auf {{domain}}. Dort lassen sich keine Begriffe beobachten.',
    signOutNeedsConnection:
      'Gehen Sie zum Abmelden online. Sonst kämen Ihre Benachrichtigungen weiter auf diesem Telefon an.',
  },
};
