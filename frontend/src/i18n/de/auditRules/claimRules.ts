import type { claimRules as english } from '../../en/auditRules/claimRules';

export const claimRules: typeof english = {
  promotionalClaim: {
    label: 'Werbeaussage',
    headline: '„{{quote}}“ ist nicht erlaubt',
    reason:
      'Amazon verbietet Ranglisten, Aktionen, Versandversprechen und Kaufaufrufe im Listing-Text.',
    fix: 'Nennen Sie stattdessen einen Fakt zum Produkt.',
  },
  refundGuarantee: {
    label: 'Geld-zurück-Versprechen',
    headline: '„{{quote}}“ ist nicht erlaubt',
    reason:
      'Amazon verbietet Erstattungs- und Zufriedenheitsversprechen. Es gelten seine Rückgabebedingungen.',
    fix: 'Sagen Sie stattdessen, was das Produkt langlebig macht.',
  },
  warrantyTerms: {
    label: 'Garantie ohne Bedingungen',
    headline: '„{{quote}}“ braucht Garantiebedingungen',
    reason: 'Werbung mit einer Garantie ohne deren Bedingungen kann abgemahnt werden.',
    fix: 'Nennen Sie Garantiegeber, Dauer, Umfang und Ablauf und weisen Sie auf die gesetzlichen Rechte hin. Oder streichen Sie die Aussage.',
  },
  warrantyMention: {
    label: 'Garantie im Text',
    headline: '„{{quote}}“ ist eine verbindliche Zusage',
    reason:
      'Käufer können sich auf eine beworbene Garantie berufen, und Amazon kann solche Aussagen entfernen.',
    fix: 'Tragen Sie sie samt Bedingungen in das Garantiefeld in Seller Central ein.',
  },
  diseaseClaim: {
    label: 'Krankheitsbezogene Werbung',
    headline: 'Ein Lebensmittel soll gegen Beschwerden wirken',
    reason:
      'Lebensmittel und Nahrungsergänzung dürfen nicht mit Vorbeugung, Behandlung oder Heilung werben.',
    fix: 'Nutzen Sie wörtlich eine zugelassene Angabe aus dem Register, sofern es kein zugelassenes Arzneimittel ist.',
  },
  medicalClaim: {
    label: 'Heilaussage',
    headline: 'Heilaussagen brauchen eine Zulassung',
    reason: 'Nur Arzneimittel und Medizinprodukte dürfen mit Behandlung oder Linderung werben.',
    fix: 'Behalten Sie sie, wenn Ihre Zulassung sie abdeckt. Beschreiben Sie sonst Anwendung oder Gefühl, ohne Beschwerden zu nennen.',
  },
  healthClaim: {
    label: 'Gesundheitsbezogene Angabe',
    headline: '„{{quote}}“ ist eine Gesundheitsaussage',
    reason:
      'Für Lebensmittel sind nur zugelassene Angaben erlaubt, nie Angaben zur Höhe der Gewichtsabnahme. Andere Produkte brauchen Belege.',
    fix: 'Nutzen Sie den zugelassenen Wortlaut, etwa „Vitamin C trägt zu einer normalen Funktion des Immunsystems bei“, oder streichen Sie sie.',
  },
  biocideClaim: {
    label: 'Biozid-Aussage',
    headline: 'Aussagen gegen Keime oder Schädlinge brauchen eine Zulassung',
    reason:
      'Sie machen das Produkt zum Biozid oder zur behandelten Ware, und Amazon kann Nachweise verlangen.',
    fix: 'Behalten Sie sie, wenn das Produkt zugelassen oder gemeldet ist. Schreiben Sie sonst etwa „leicht zu reinigen“.',
  },
  biocideSafetyWording: {
    label: 'Biozid verharmlost',
    headline: '„{{quote}}“ ist bei Bioziden verboten',
    reason:
      'Werbung darf ein Biozid nicht als natürlich, ungiftig, unschädlich oder ähnlich bezeichnen.',
    fix: 'Nennen Sie bei einem Biozid stattdessen den Wirkstoff und ergänzen Sie den Pflichthinweis.',
  },
  greenClaimEu: {
    label: 'Allgemeine Umweltaussage',
    headline: '„{{quote}}“ ist eine allgemeine Umweltaussage',
    reason:
      'Sie ist in der EU verboten, außer mit Erläuterung an gleicher Stelle oder einem Siegel wie dem EU Ecolabel.',
    fix: 'Nennen Sie den belegbaren Fakt, etwa „Karton aus 80 % Altpapier“.',
  },
  greenClaimFrance: {
    label: 'In Frankreich verbotene Aussage',
    headline: '„{{quote}}“ ist in Frankreich verboten',
    reason:
      'Dort sind „biodégradable“, „respectueux de l’environnement“ und Gleichbedeutendes auf Produkt und Verpackung untersagt.',
    fix: 'Nennen Sie den belegbaren Fakt, etwa „Karton aus 80 % Altpapier“.',
  },
  greenClaimUk: {
    label: 'Umweltaussage ohne Beleg',
    headline: '„{{quote}}“ muss belegt sein',
    reason:
      'Im Vereinigten Königreich muss sie für den ganzen Lebenszyklus stimmen. Bußgelder reichen bis 10 % des Umsatzes.',
    fix: 'Nennen Sie den belegbaren Fakt, etwa „Karton aus 80 % Altpapier“.',
  },
  carbonNeutralClaim: {
    label: 'Klimaneutral-Aussage',
    headline: '„{{quote}}“ ist in der EU verboten',
    reason: 'Ein Produkt darf nicht aufgrund von Kompensation als klimaneutral beworben werden.',
    fix: 'Streichen Sie die Aussage oder nennen Sie eine gemessene Senkung der eigenen Emissionen.',
  },
  protectedTrademark: {
    label: 'Geschützte Marke',
    headline: '„{{quote}}“ ist eine Marke',
    reason: 'Es klingt wie ein Alltagswort, doch der Markeninhaber kann abmahnen.',
    fix: 'Schreiben Sie „{{replacement}}“, sofern Sie nicht diese Marke verkaufen.',
  },
  genericTrademark: {
    label: 'Marke als Alltagswort',
    headline: '„{{quote}}“ ist ein Markenname',
    reason: 'Beschwert sich der Inhaber, kann Amazon das Angebot entfernen.',
    fix: 'Schreiben Sie „{{replacement}}“, sofern es nicht das Original ist.',
  },
  brandComparison: {
    label: 'Vergleich mit einer Marke',
    headline: '„{{quote}}“ lehnt sich an eine fremde Marke an',
    reason: 'Amazon erlaubt „kompatibel mit“, aber keine Vergleiche mit fremden Marken.',
    fix: 'Streichen Sie das. Wenn es stimmt, schreiben Sie „kompatibel mit“ hinter Ihre Marke und Ihr Produkt.',
  },
  ceAdvertising: {
    label: 'CE als Prüfsiegel beworben',
    headline: '„{{quote}}“ ist irreführend',
    reason:
      'CE ist eine Eigenerklärung des Herstellers, keine Prüfung. Solche Werbung wird abgemahnt.',
    fix: 'Streichen Sie die Aussage.',
  },
  selfEvidentClaim: {
    label: 'Werbung mit Selbstverständlichem',
    headline: '„{{quote}}“ gilt ohnehin per Gesetz',
    reason: 'Werbung mit Selbstverständlichkeiten kann abgemahnt werden.',
    fix: 'Streichen Sie die Aussage.',
  },
  testWinner: {
    label: 'Testergebnis ohne Fundstelle',
    headline: '„{{quote}}“ braucht eine Fundstelle',
    reason: 'Kunden müssen den Test nachlesen können.',
    fix: 'Nennen Sie Publikation, Ausgabe und Datum, etwa „Stiftung Warentest 05/2026“.',
  },
  leatherName: {
    label: 'Irreführende Lederbezeichnung',
    headline: '„{{quote}}“ ist kein Leder',
    reason: 'Solche Bezeichnungen werden abgemahnt, denn Leder ist nur Tierhaut.',
    fix: 'Schreiben Sie „{{replacement}}“.',
  },
  bambooTextile: {
    label: 'Bambus als Faser',
    headline: '„{{quote}}“ ist keine zulässige Faserbezeichnung',
    reason: 'Stoff aus Bambuszellstoff ist fast immer Viskose und muss so heißen.',
    fix: 'Nennen Sie die Faser laut Etikett, meist Viskose.',
  },
  fibreName: {
    label: 'Falsche Faserbezeichnung',
    headline: '„{{quote}}“ ist keine zulässige Faserbezeichnung',
    reason: 'Für die Zusammensetzung von Textilien sind nur die amtlichen Fasernamen erlaubt.',
    fix: 'Schreiben Sie etwa Elasthan statt Spandex, Polyacryl statt Acryl oder Polyester statt Mikrofaser.',
  },
};
