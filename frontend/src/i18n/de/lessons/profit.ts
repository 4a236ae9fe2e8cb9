import type { profit as english } from '../../en/lessons/profit';

export const profit: typeof english = {
  fees: {
    title: 'Was ein Verkauf wirklich bringt',
    introduction:
      'Im Preis steckt Umsatzsteuer, die nicht Ihnen gehört. Vom Rest gehen Verkaufsgebühr, Versand durch Amazon, Lagerung, Anlieferung und Ihr Einkaufspreis ab.',
    advice:
      'Die Verkaufsgebühr ist ein Anteil am Bruttopreis. Die Versandgebühr hängt von Maß und Gewicht der Verpackung ab, ein Zentimeter kann die Stufe ändern. Die Marge ist der Gewinn geteilt durch den Nettopreis.',
    goodExample: '24,00 € Preis − 4,00 € Steuer − 7,50 € Gebühren − 6,00 € Einkauf = 6,50 € Gewinn',
    badExample: '24,00 € Preis − 6,00 € Einkauf = 18,00 € Gewinn',
    quiz: {
      first: {
        question: 'Ein Preis von 24 € enthält 20 % Umsatzsteuer. Wie hoch ist er netto?',
        a: '19,20 €',
        b: '20,00 €',
        c: '24,00 €',
        explanation: 'Teilen Sie durch 1,2. Wer 20 % vom Bruttopreis abzieht, zieht zu viel ab.',
      },
      second: {
        question: 'Was bestimmt die FBA-Versandgebühr?',
        a: 'Vor allem Maß und Gewicht der Verpackung',
        b: 'Ihre Sterne',
        c: 'Die Zahl der Bilder',
        explanation: 'Amazon ordnet die verpackte Einheit nach Maß und Gewicht einer Stufe zu.',
      },
      third: {
        question: 'Was ist der Break-even-Preis?',
        a: 'Ihr Einkaufspreis',
        b: 'Der niedrigste Wettbewerbspreis',
        c: 'Der niedrigste Preis ohne Verlust',
        explanation: 'Er deckt Steuer, Gebühren und Kosten und lässt nichts übrig.',
      },
    },
  },
  advertising: {
    title: 'Gebote, die sich rechnen',
    introduction:
      'ACOS sind die Werbekosten geteilt durch den Umsatz aus der Werbung. Ihr Break-even-ACOS ist der Gewinn vor Werbung geteilt durch den Preis. Darüber macht jeder beworbene Verkauf Verlust.',
    advice:
      'Das höchste sinnvolle Gebot ist Preis × Ziel-ACOS × Konversionsrate. Ein besseres Listing macht aus mehr Klicks Bestellungen, also können Sie bei gleichem ACOS mehr bieten.',
    goodExample: '25 € × 20 % Ziel-ACOS × 10 % Konversion = 0,50 € pro Klick',
    badExample: '1,50 € bieten, weil Amazon es vorschlägt',
    quiz: {
      first: {
        question: 'Sie verdienen vor Werbung 6 € bei 24 € Preis. Ihr Break-even-ACOS?',
        a: '6 %',
        b: '18 %',
        c: '25 %',
        explanation: '6 € ÷ 24 € sind 25 %.',
      },
      second: {
        question: 'Preis 20 €, Ziel-ACOS 25 %, Konversion 10 %. Das höchste Gebot?',
        a: '0,25 €',
        b: '0,50 €',
        c: '5,00 €',
        explanation: '20 € × 25 % × 10 % sind 0,50 €.',
      },
      third: {
        question: 'Ihre Konversionsrate verdoppelt sich. Und das höchste Gebot?',
        a: 'Es verdoppelt sich',
        b: 'Es halbiert sich',
        c: 'Es bleibt gleich',
        explanation:
          'Sie brauchen halb so viele Klicks pro Verkauf, jeder darf also doppelt so viel kosten.',
      },
    },
  },
  reorder: {
    title: 'Rechtzeitig nachbestellen',
    introduction:
      'Ein Angebot ohne Bestand verkauft nichts und verliert Sichtbarkeit. Bestellen Sie, wenn der Meldebestand erreicht ist: Tagesabsatz × (Lieferzeit + Sicherheitstage).',
    advice:
      'Die Lieferzeit reicht von der Bestellung bis zur verkaufsfähigen Ware, samt Produktion, Fracht und Wareneingang bei Amazon. Sicherheitstage decken Verspätungen und starke Wochen ab.',
    goodExample: '10 pro Tag × (30 Tage Lieferzeit + 10 Sicherheitstage) = bei 400 Stück bestellen',
    badExample: 'Bestellen, wenn der letzte Karton geöffnet wird',
    quiz: {
      first: {
        question: '5 Verkäufe pro Tag, 20 Tage Lieferzeit, 10 Sicherheitstage. Wann bestellen Sie?',
        a: 'Bei 100 Stück',
        b: 'Bei 150 Stück',
        c: 'Bei 200 Stück',
        explanation: '5 × (20 + 10) sind 150.',
      },
      second: {
        question: 'Wann endet die Lieferzeit?',
        a: 'Mit Ihrer Zahlung',
        b: 'Wenn die Ware das Werk verlässt',
        c: 'Wenn die Ware verkauft werden kann',
        explanation: 'Fracht und Wareneingang zählen mit.',
      },
      third: {
        question: 'Wozu dienen Sicherheitstage?',
        a: 'Für Verspätungen und höhere Nachfrage',
        b: 'Für geringere Lagergebühren',
        c: 'Für die Rückgabefrist',
        explanation: 'Sie sind ein Puffer für das Unvorhersehbare.',
      },
    },
  },
};
