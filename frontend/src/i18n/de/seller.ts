import type { seller as english } from '../en/seller';

export const seller: typeof english = {
  allMarketplaces: 'Alle',
  link: {
    title: 'Verkäuferkonto',
    cardTitle: 'Früh wissen, wenn ein Angebot ausfällt',
    cardMessage:
      'Verknüpfen Sie Ihr Amazon-Verkäuferkonto: Sie sehen Ihren Umsatz, die Punktzahl jedes Angebots und Probleme binnen Minuten.',
    assurance:
      'Sie melden sich direkt bei Amazon an. Shelfgrade sieht Ihr Passwort nie und ändert nichts ohne Ihre Erlaubnis.',
    action: 'Verkäuferkonto verknüpfen',
    relinkAction: 'Neu verknüpfen',
    renewAction: 'Verknüpfung verlängern',
    expiredTitle: 'Ihre Amazon-Verknüpfung ist abgelaufen',
    revokedTitle: 'Der Amazon-Zugriff wurde entzogen',
    endedMessage:
      'Ihre Angebote werden nicht überwacht und der Umsatz bleibt verborgen, bis Sie neu verknüpfen.',
    renewalDue:
      'Amazon beendet diese Verknüpfung am {{date}}. Verlängern Sie sie, damit die Überwachung weiterläuft.',
    completing: 'Ihr Verkäuferkonto wird verknüpft …',
    completed: 'Verkäuferkonto verknüpft',
    failedTitle: 'Ihr Konto wurde nicht verknüpft',
    renewalTitle: 'Amazon-Verknüpfung bestätigen',
    renewalMessage:
      'Ein weiterer Schritt bei Amazon verknüpft Ihr Verkäuferkonto für ein Jahr mit {{email}}.',
    renewalAction: 'Weiter zu Amazon',
  },
  home: {
    checkTitle: 'Ein Angebot bewerten',
    checkDescription: 'Korrekturen sehen, auch ohne Verknüpfung',
    sales: 'Umsatz, 30 Tage',
    units: 'Einheiten',
    openIssues: 'Probleme',
    changeCaption: 'ggü. den 30 Tagen davor',
    unitCount_one: '{{count, number}} Einheit',
    unitCount_other: '{{count, number}} Einheiten',
    salesChart: 'Umsatz pro Tag',
    updated: 'Stand: {{time}}',
    firstSyncTitle: 'Ihre Zahlen werden von Amazon geladen',
    firstSyncMessage:
      'Zuerst der Umsatz, dann Ihre Angebote. Bei großen Konten dauert das einige Minuten.',
    syncFailed: 'Amazon antwortet nicht. Manche Zahlen sind deshalb veraltet oder fehlen.',
    missingMarketplaces: 'Es fehlt noch der Umsatz für: {{marketplaces}}.',
    noOffersTitle: 'Noch keine Angebote',
    noOffersMessage:
      'Der Umsatz erscheint hier binnen einer Stunde, sobald Ihr erstes Angebot bei Amazon online ist.',
    offerLimit:
      'Sie haben mehr als {{limit, number}} Angebote in: {{marketplaces}}. Amazon lässt uns die ersten {{limit, number}} nach SKU überwachen.',
    offerCount_one: '{{count, number}} Angebot · das Wichtigste zuerst',
    offerCount_other: '{{count, number}} Angebote · das Wichtigste zuerst',
  },
  issues: {
    title: 'Offene Probleme',
    count_one: '{{count, number}} Problem',
    count_other: '{{count, number}} Probleme, dringendste zuerst',
    emptyTitle: 'Keine offenen Probleme',
    emptyMessage:
      'Amazon meldet zu diesen Angeboten kein Problem. Sehen Sie nach, welche sich besser verkaufen könnten.',
    nextStep: 'Nächster Schritt',
    statuses: {
      searchSuppressed: 'In der Suche ausgeblendet',
      listingSuppressed: 'Nicht bestellbar',
      removed: 'Von Amazon entfernt',
      error: 'Zu beheben',
      warning: 'Verbesserbar',
      info: 'Hinweis',
    },
    actions: {
      check: 'Angebot korrigieren',
      imageStudio: 'Bildstudio',
      sellerCentral: 'Seller Central öffnen',
    },
  },
  issueSteps: {
    image:
      'Ersetzen Sie das Bild in Seller Central. Ein Hauptbild zeigt nur das Produkt auf reinem Weiß.',
    text: 'Überarbeiten Sie den Text, den Amazon nennt. Die Prüfung zeigt, welche Wörter Sie ändern sollten.',
    safety:
      'Ergänzen Sie in Seller Central unter „Compliance verwalten“ den Hersteller, die verantwortliche Person in der EU und die Sicherheitsangaben.',
    price: 'Prüfen Sie in Seller Central den Preis sowie Ihren Mindest- und Höchstpreis.',
    approval:
      'Beantragen Sie in Seller Central die Freischaltung. Halten Sie eine Lieferantenrechnung bereit.',
    missingAttribute:
      'Bearbeiten Sie das Angebot in Seller Central und ergänzen Sie die Angabe, die Amazon nennt.',
    invalidAttribute:
      'Bearbeiten Sie das Angebot in Seller Central und korrigieren Sie den Wert, den Amazon nennt.',
    other:
      'Öffnen Sie in Seller Central „Produkte korrigieren“ und folgen Sie den Schritten für diese SKU.',
  },
  offers: {
    title: 'Meine Angebote',
    choose: 'Mein Produkt wählen',
    search: 'Titel, ASIN oder SKU suchen',
    clearSearch: 'Suche löschen',
    findingFilter: 'Nach Befund filtern',
    anyFinding: 'Alle Befunde',
    count_one: '{{count, number}} Produkt',
    count_other: '{{count, number}} Produkte, größtes Potenzial zuerst',
    sales: '{{amount}} in 30 Tagen',
    noSales: 'Kein Umsatz in 30 Tagen',
    noFindings: 'Nichts zu korrigieren',
    moreFindings: '{{finding}} und {{count}} mehr',
    notInCatalog: 'Nicht im Amazon-Katalog',
    provisional: 'Vorläufige Punktzahl',
    provisionalNote:
      'Vorläufig, bis Wettbewerber, Hauptbild und Rezensionen gelesen sind. Öffnen Sie das Angebot, um es jetzt zu prüfen.',
    emptyTitle: 'Noch keine Angebote',
    emptyMessage:
      'Ihre Angebote erscheinen hier binnen einer Stunde, sobald sie bei Amazon online sind.',
    noMatchTitle: 'Kein passendes Angebot',
    noMatchMessage: 'Versuchen Sie andere Wörter oder entfernen Sie die Filter.',
    clearFilters: 'Alle Angebote zeigen',
    refresh: 'Aktualisieren',
  },
  settings: {
    validUntil: 'Gültig bis {{date}}',
    notLinked: 'Nötig für Umsatz, Angebotsbewertung und Meldungen.',
    unlink: 'Verkäuferkonto trennen',
    unlinkQuestion: 'Verkäuferkonto trennen?',
    unlinkExplanation:
      'Die Überwachung endet. Shelfgrade löscht seinen Zugriff und seine Kopie Ihrer Umsätze, Angebote, Meldungen, beobachteten Suchbegriffe und Änderungsvorschläge. Bei Amazon ändert sich nichts.',
    unlinkAction: 'Trennen',
    unlinkedTitle: 'Getrennt und gelöscht',
    unlinkedMessage:
      'Amazon führt Shelfgrade als autorisiert, bis Sie die App in Seller Central deaktivieren.',
    manageApps: 'Apps verwalten',
  },
  errors: {
    consentRefused:
      'Der Zugriff wurde bei Amazon nicht erteilt. Das kann nur der Hauptnutzer des Kontos.',
    consentExpired:
      'Diese Anfrage ist abgelaufen oder stammt von einem anderen Shelfgrade-Konto. Bitte beginnen Sie neu.',
    noSupportedMarketplace:
      'Dieses Verkäuferkonto verkauft weder im Vereinigten Königreich noch in der EU. Melden Sie sich bei Amazon mit Ihrem europäischen Konto an.',
  },
};
