import type { rules as english } from '../../en/lessons/rules';

export const rules: typeof english = {
  promotionalClaims: {
    title: 'Werbung gehört nicht in den Text',
    introduction:
      'Titel, Stichpunkte und Beschreibung beschreiben das Produkt. Preis, Versand, Bestand und Rang ändern sich, und Amazon zeigt sie selbst. „Bestseller“ oder „versandkostenfrei“ sind deshalb verboten.',
    advice:
      'Das gilt auch für Webadressen, Kontaktdaten und Bitten um Rezensionen. Eine fremde Marke darf nur wahrheitsgemäß sagen, wozu Ihr Produkt passt.',
    goodExample: 'Norvik Ersatzdeckel, kompatibel mit Brimlow Flaschen',
    badExample: 'Bestseller! Versandkostenfrei, nur 19,99 € auf norvik.example',
    quiz: {
      first: {
        question: 'Was ist im Titel erlaubt?',
        a: 'Sonderangebot',
        b: 'Bestseller',
        c: '2er Pack',
        explanation: 'Die Anzahl beschreibt das Produkt. Das andere ist Werbung.',
      },
      second: {
        question: 'Wie dürfen Sie eine fremde Marke nennen?',
        a: '„Kompatibel mit“, wenn es stimmt',
        b: '„Genau wie“',
        c: 'Als verborgenen Suchbegriff',
        explanation:
          'Echte Kompatibilität ist erlaubt, Vergleiche und Marken in Suchbegriffen nicht.',
      },
      third: {
        question: 'Darf Ihre Webadresse in die Beschreibung?',
        a: 'Ja, ans Ende',
        b: 'Nein',
        c: 'Nur für den Kundendienst',
        explanation: 'Kein sichtbares Feld darf Links oder Kontaktdaten enthalten.',
      },
    },
  },
  greenClaims: {
    title: 'Umweltaussagen brauchen Belege',
    introduction:
      'Seit September 2026 verbietet die EU allgemeine Aussagen wie „umweltfreundlich“, außer Sie erklären an derselben Stelle, was genau gemeint ist, oder haben ein anerkanntes Siegel wie das EU Ecolabel.',
    advice:
      '„Klimaneutral“ durch Kompensation ist dort für Produkte ganz verboten. Großbritannien erwartet Belege für jede Umweltaussage. Ersetzen Sie das Adjektiv durch eine belegbare Tatsache.',
    goodExample: 'Der Karton besteht zu 90 % aus Altpapier',
    badExample: 'Umweltfreundlich, nachhaltig und klimaneutral',
    quiz: {
      first: {
        question: 'Welche Aussage ist am sichersten, wenn sie belegt ist?',
        a: 'Gut für den Planeten',
        b: 'Körper aus 80 % recyceltem Stahl',
        c: 'Die grüne Wahl',
        explanation: 'Sie nennt ein Teil und eine Zahl. Die anderen sind allgemeine Aussagen.',
      },
      second: {
        question: 'Sie zahlen für Kompensation. Dürfen Sie in der EU „klimaneutral“ schreiben?',
        a: 'Ja',
        b: 'Ja, mit Zertifikat',
        c: 'Nein',
        explanation: 'Neutralität durch Kompensation ist für Produkte immer verboten.',
      },
      third: {
        question: 'Was verlangt Großbritannien für eine Umweltaussage?',
        a: 'Belege',
        b: 'Ein grünes Logo',
        c: 'Nichts',
        explanation: 'Der Green Claims Code erwartet für jede Aussage einen Nachweis.',
      },
    },
  },
  healthClaims: {
    title: 'Gesundheit und Hygiene',
    introduction:
      'Wer sagt, ein Produkt heile, behandle oder verhüte ein Leiden, macht eine Heilaussage. Sie setzt ein zugelassenes Arzneimittel oder ein Medizinprodukt voraus und ist für Lebensmittel und Nahrungsergänzung nie erlaubt.',
    advice:
      'Wörter wie „antibakteriell“ können Ihr Produkt zum Biozid mit eigener Zulassung machen. Ein Biozid darf nicht als unschädlich, natürlich oder ungiftig beworben werden. Ohne Zulassung beschreiben Sie, was das Produkt ist und wie es sich anfühlt.',
    goodExample: 'Reichhaltige Creme mit Ringelblumenöl für trockene Hände',
    badExample: 'Heilt Neurodermitis und tötet 99 % der Bakterien',
    quiz: {
      first: {
        question: 'Was ist eine Heilaussage?',
        a: 'Heilt Neurodermitis',
        b: 'Zieht schnell ein',
        c: 'Für trockene Haut',
        explanation: 'Sie verspricht, eine Krankheit zu heilen. Die anderen beschreiben Kosmetik.',
      },
      second: {
        question: 'Was kann „antibakteriell“ erfordern?',
        a: 'Einen höheren Preis',
        b: 'Ein zweites Bild',
        c: 'Eine Zulassung als Biozid',
        explanation:
          'Aussagen über das Abtöten oder Abwehren von Organismen fallen unter das Biozidrecht.',
      },
      third: {
        question: 'Ihr Insektenspray ist zugelassen. Dürfen Sie es „unschädlich“ nennen?',
        a: 'Ja',
        b: 'Nein',
        c: 'Nur im Titel',
        explanation: 'Werbung für Biozide darf deren Risiken nicht verharmlosen.',
      },
    },
  },
};
