import type { offerRules as english } from '../../en/auditRules/offerRules';

export const offerRules: typeof english = {
  imagesMissing: {
    label: 'Keine Bilder',
    headline: 'Es gibt kein Bild',
    reason: 'Ohne Hauptbild nimmt Amazon ein Angebot aus der Suche.',
    fix: 'Laden Sie ein Foto des Produkts auf reinem Weiß hoch.',
  },
  imagesTooFew: {
    label: 'Zu wenige Bilder',
    headline_one: 'Nur {{count}} Bild',
    headline_other: 'Nur {{count}} Bilder',
    reason:
      'Amazon empfiehlt {{limit}} und ein Video. Auf dem Handy wischen Kunden, bevor sie lesen.',
    fix: 'Zeigen Sie das Produkt im Einsatz, seine Größe, ein Detail und den Lieferumfang.',
  },
  mainImageTooSmall: {
    label: 'Hauptbild zu klein',
    headline: 'Das Hauptbild hat nur {{size}} px',
    reason: 'Amazon verlangt mindestens {{limit}} px an der längsten Seite.',
    fix: 'Laden Sie das Original mit mindestens 1.600 px hoch, ohne es hochzurechnen.',
  },
  mainImageNoZoom: {
    label: 'Hauptbild ohne Zoom',
    headline: 'Mit {{size}} px lässt sich das Hauptbild nicht zoomen',
    reason: 'Der Zoom braucht {{limit}} px an der längsten Seite.',
    fix: 'Laden Sie das Original mit mindestens 1.600 px hoch.',
  },
  mainImageTooLarge: {
    label: 'Hauptbild zu groß',
    headline: 'Das Hauptbild hat {{size}} px',
    reason: 'Amazon akzeptiert höchstens {{limit}} px an der längsten Seite.',
    fix: 'Verkleinern Sie es auf etwa 3.000 px.',
  },
  mainImageBackground: {
    label: 'Hintergrund nicht weiß',
    headline: 'Das Hauptbild steht nicht auf reinem Weiß',
    reason: 'Amazon verlangt RGB 255, 255, 255 und kann das Angebot aus der Suche nehmen.',
    fix: 'Stellen Sie das Produkt im Bildstudio frei.',
  },
  mainImageFill: {
    label: 'Produkt im Bild zu klein',
    headline: 'Das Produkt füllt nur {{percent}} % des Hauptbilds',
    reason: 'Amazon verlangt {{limit}} %. Ein kleines Produkt geht in den Suchergebnissen unter.',
    fix: 'Schneiden Sie den weißen Rand ab.',
  },
  reviewsNone: {
    label: 'Keine Rezensionen',
    headline: 'Es gibt noch keine Rezensionen',
    reason: 'Die meisten Kunden übergehen ein Produkt ohne Sterne.',
    fix: 'Nutzen Sie bei jeder Bestellung „Bewertung anfordern“ oder Amazon Vine.',
  },
  reviewsTooFew: {
    label: 'Wenige Rezensionen',
    headline_one: 'Nur {{count}} Rezension',
    headline_other: 'Nur {{count}} Rezensionen',
    reason: 'Üblich sind {{limit}}, bevor Geld in Werbung fließt.',
    fix: 'Nutzen Sie bei jeder Bestellung „Bewertung anfordern“. Bieten Sie nie eine Gegenleistung an.',
  },
  ratingLow: {
    label: 'Schlechte Bewertung',
    headline: 'Die Bewertung liegt bei {{rating}} Sternen',
    reason: 'Unter {{limit}} Sternen kaufen wenige Kunden, und Werbung lohnt sich selten.',
    fix: 'Starten Sie eine Rezensionsanalyse und beheben Sie die häufigste Kritik.',
  },
  ratingBelowDeals: {
    label: 'Bewertung zu niedrig für Deals',
    headline: '{{rating}} Sterne reichen nicht für Deals',
    reason: 'Amazons Deals setzen meist {{limit}} Sterne voraus.',
    fix: 'Starten Sie eine Rezensionsanalyse und beheben Sie die häufigste Kritik.',
  },
  reviewComplaints: {
    label: 'Wiederkehrende Kritik',
    headline: 'Rezensionen bemängeln: {{topics}}',
    reason:
      'Die häufigste Kritik steht in {{percent}} % der Rezensionen, und Amazon zeigt sie den Kunden.',
    fix: 'Beheben Sie die Ursache oder wecken Sie in Stichpunkten und Bildern die richtige Erwartung.',
  },
  gpsrManufacturer: {
    label: 'Herstellerangaben fehlen',
    headline: 'Die Herstellerangaben fehlen',
    reason:
      'Angebote in der EU müssen Name, Anschrift und E-Mail- oder Webadresse des Herstellers zeigen.',
    fix: 'Ergänzen Sie sie in Seller Central unter Sicherheit und Compliance.',
  },
  gpsrResponsiblePerson: {
    label: 'Verantwortliche Person fehlt',
    headline: 'Es ist keine verantwortliche Person in der EU genannt',
    reason: 'Sie ist Pflicht, wenn der Hersteller außerhalb der EU sitzt.',
    fix: 'Ergänzen Sie Name und Anschrift in Seller Central unter Sicherheit und Compliance.',
  },
  gpsrSafetyInformation: {
    label: 'Sicherheitshinweise fehlen',
    headline: 'Warn- und Sicherheitshinweise fehlen',
    reason: 'Angebote in der EU müssen sie in der Landessprache zeigen.',
    fix: 'Laden Sie sie unter Sicherheit und Compliance hoch oder bestätigen Sie dort, dass keine nötig sind.',
  },
};
