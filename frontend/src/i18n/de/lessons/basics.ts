import type { basics as english } from '../../en/lessons/basics';

export const basics: typeof english = {
  title: {
    title: 'Ein Titel in {{maxTitleLength}} Zeichen',
    introduction:
      'Seit Juli 2026 erlaubt Amazon im Titel {{maxTitleLength}} Zeichen samt Leerzeichen. Ausgenommen sind nur Bücher, Musik und Video. Ein längerer Titel bleibt online, aber Amazon kann ihn umschreiben.',
    advice:
      'Beginnen Sie mit Marke und Produktart, dann folgen das wichtigste Merkmal und Größe oder Anzahl. Der Rest gehört in die Artikel-Highlights: {{maxHighlightsLength}} Zeichen unter dem Titel, die in der Suche genauso zählen.',
    goodExample: 'Norvik Edelstahl Trinkflasche 750 ml, isoliert, Waldgrün',
    badExample:
      'BESTE Flasche!!! Flasche für Sport, Flasche für Schule, perfektes Geschenk für alle',
    quiz: {
      first: {
        question: 'Wie lang darf der Titel einer Trinkflasche sein?',
        a: '200 Zeichen',
        b: '{{maxTitleLength}} Zeichen',
        c: 'Es gibt keine Grenze',
        explanation:
          'Erlaubt sind {{maxTitleLength}} Zeichen mit Leerzeichen. Die alte Grenze von 200 gilt nicht mehr.',
      },
      second: {
        question: 'Wohin mit Merkmalen, die nicht mehr passen?',
        a: 'In den Markennamen',
        b: 'Auf das Hauptbild',
        c: 'In die Artikel-Highlights',
        explanation:
          'Käufer sehen die Highlights unter dem Titel, und die Suche wertet sie gleich.',
      },
      third: {
        question: 'Wie oft darf ein Wort im Titel stehen?',
        a: 'Zweimal',
        b: 'Dreimal',
        c: 'So oft es passt',
        explanation: 'Höchstens zweimal. Kleine Wörter wie „für“ und „und“ zählen nicht.',
      },
    },
  },
  bullets: {
    title: 'Stichpunkte gegen Zweifel',
    introduction:
      'Käufer überfliegen die Stichpunkte, um einen Zweifel zu klären: Passt es, hält es, taugt es? Amazon verlangt mindestens {{minBulletCount}}. Schreiben Sie {{recommendedBulletCount}}, jeden zu einem Thema.',
    advice:
      'Beginnen Sie mit einer kurzen Überschrift und einem Doppelpunkt, dann folgt eine prüfbare Tatsache. Verzichten Sie auf Emojis, Zeichen wie ™, Erstattungsversprechen und Großschreibung.',
    goodExample:
      'Kein Tropfen: eine Silikondichtung schließt den Deckel, auch liegend in der Tasche',
    badExample: '⭐ TOP QUALITÄT ⭐ Sie werden es lieben, sonst Geld zurück!',
    quiz: {
      first: {
        question: 'Wie viele Stichpunkte verlangt Amazon?',
        a: 'Keinen',
        b: 'Einen',
        c: 'Mindestens {{minBulletCount}}',
        explanation:
          '{{minBulletCount}} sind das Minimum, {{recommendedBulletCount}} die übliche Empfehlung.',
      },
      second: {
        question: 'Was ist in einem Stichpunkt verboten?',
        a: 'Eine Geld-zurück-Garantie',
        b: 'Eine Maßangabe',
        c: 'Ein Pflegehinweis',
        explanation:
          'Erstattungsversprechen sind verboten. Maße und Pflege sind genau das, was Käufer suchen.',
      },
      third: {
        question: 'Welcher Stichpunkt hilft am meisten?',
        a: 'Premium-Qualität, der Sie vertrauen können',
        b: 'Kompakt: 7 cm breit, passt in den Getränkehalter',
        c: 'Die perfekte Wahl für alle',
        explanation:
          'Er nennt eine Tatsache und ihren Nutzen. Die anderen passen auf jedes Produkt.',
      },
    },
  },
  mainImage: {
    title: 'Hauptbilder, die bestehen',
    introduction:
      'Das Hauptbild entscheidet, ob jemand Ihr Angebot antippt. Fehlt es, verschwindet das Angebot aus der Suche. Es zeigt das ganze Produkt einmal auf reinem Weiß, ohne Text, Rahmen oder Deko.',
    advice:
      'Das Produkt soll mindestens {{minImageFill}} des Bildes füllen. Ab {{minZoomSidePx}} Pixeln an der längeren Seite können Käufer zoomen. Zeigen Sie möglichst {{recommendedImageCount}} Bilder: Größe, Details und Anwendung.',
    goodExample: 'Die Flasche allein auf reinem Weiß, vom oberen bis zum unteren Rand',
    badExample: 'Die Flasche auf grauem Tisch, mit „Neu!“-Aufkleber und Pflanze daneben',
    quiz: {
      first: {
        question: 'Welchen Hintergrund braucht das Hauptbild?',
        a: 'Reines Weiß',
        b: 'Jede helle Farbe',
        c: 'Ihre Markenfarbe',
        explanation: 'Nur reines Weiß besteht. Hellgrau erscheint in der Suche als Kasten.',
      },
      second: {
        question: 'Wie viel des Bildes soll das Produkt füllen?',
        a: 'Etwa die Hälfte',
        b: 'Genau zwei Drittel',
        c: 'Mindestens {{minImageFill}}',
        explanation: 'Ein großes Produkt ist in der kleinen Suchkachel leichter zu erkennen.',
      },
      third: {
        question: 'Wohin gehört ein Bild mit eingezeichneten Maßen?',
        a: 'Ins Hauptbild',
        b: 'In eines der weiteren Bilder',
        c: 'Nirgendwohin',
        explanation: 'Text ist nur im Hauptbild verboten. In den anderen beantwortet er Fragen.',
      },
    },
  },
};
