import type { gettingFound as english } from '../../en/lessons/gettingFound';

export const gettingFound: typeof english = {
  searchTerms: {
    title: '{{maxSearchTermBytes}} Bytes füllen',
    introduction:
      'Die Suchbegriffe sind ein verborgenes Feld für Wörter, die Käufer eintippen, Ihr Text aber nicht enthält. Es fasst {{maxSearchTermBytes}} Bytes. Ist es länger, ignoriert Amazon das ganze Feld.',
    advice:
      'Buchstaben wie ä, ß und é brauchen zwei Bytes. Trennen Sie mit Leerzeichen, nutzen Sie jedes Wort einmal und lassen Sie weg, was im Titel steht. Marken, ASINs und Wörter wie „beste“ oder „neu“ sind nicht erlaubt.',
    goodExample: 'feldflasche isolierflasche fitness wandern metall',
    badExample: 'beste flasche, flasche, flaschen, günstige flasche, Norvik, neu',
    quiz: {
      first: {
        question: 'Was passiert bei zu langen Suchbegriffen?',
        a: 'Das Ende wird abgeschnitten',
        b: 'Nichts',
        c: 'Das ganze Feld wird ignoriert',
        explanation: 'Über {{maxSearchTermBytes}} Bytes zählt keines der Wörter.',
      },
      second: {
        question: 'Wie viele Bytes braucht ein „ä“?',
        a: 'Eins',
        b: 'Zwei',
        c: 'Vier',
        explanation: 'Umlaute brauchen zwei. Zählen Sie also Bytes statt Zeichen.',
      },
      third: {
        question: 'Welches Wort gehört in die Suchbegriffe?',
        a: 'Ein Synonym, das im Titel fehlt',
        b: 'Die Marke eines Wettbewerbers',
        c: 'Das Hauptwort Ihres Titels',
        explanation: 'Marken sind verboten, und Titelwörter werden schon gefunden.',
      },
    },
  },
  missingTerms: {
    title: 'Die Wörter der Käufer',
    introduction:
      'Ein Listing wird vor allem für Wörter gefunden, die darin stehen. Sie schreiben „Trinkflasche“, doch viele Käufer tippen „Isolierflasche“.',
    advice:
      'Ähnliche Listings zeigen, welche Wörter zählen: Was die meisten nutzen und Sie nicht, ist vermutlich eine Lücke. Ergänzen Sie nur, was auf Ihr Produkt zutrifft, sonst enden die Klicks in Retouren.',
    goodExample:
      '„Doppelwandig“ ergänzen, weil es die meisten nennen und es auf Ihre Flasche zutrifft',
    badExample:
      '„Mit Strohhalm“ ergänzen, weil andere damit gefunden werden, obwohl Ihre keinen hat',
    quiz: {
      first: {
        question: 'Welches fehlende Wort lohnt sich am meisten?',
        a: 'Eines, das ein einziger Wettbewerber nutzt',
        b: 'Eines, das die meisten nutzen und das zutrifft',
        c: 'Die Marke des Marktführers',
        explanation:
          'Breite Nutzung spricht dafür, dass Käufer danach suchen. Stimmen muss es auch.',
      },
      second: {
        question: 'Ein gutes Synonym macht den Titel holprig. Wohin damit?',
        a: 'In die Suchbegriffe',
        b: 'Trotzdem in den Titel',
        c: 'Ins Markenfeld',
        explanation: 'Suchbegriffe sind für Wörter da, die niemand lesen muss.',
      },
      third: {
        question: 'Warum ein beliebtes, aber unpassendes Wort weglassen?',
        a: 'Es kostet eine Gebühr',
        b: 'Es bremst die Seite',
        c: 'Es bringt enttäuschte Käufer',
        explanation: 'Wer etwas anderes erwartet, schickt zurück und schreibt es in die Rezension.',
      },
    },
  },
  shoppingAi: {
    title: 'Antworten für die Shopping-KI',
    introduction:
      'Käufer stellen Amazons Shopping-KI ganze Fragen, etwa „Darf das in die Spülmaschine?“. Sie antwortet aus Ihrem Listing, seinen Attributen und den Rezensionen.',
    advice:
      'Schweigt Ihr Text, kommt die Antwort von einem Rezensenten oder gar nicht. Nennen Sie Größe, Material, Pflege, Lieferumfang und Zielgruppe in klaren Sätzen, auch wenn die Antwort Nein lautet.',
    goodExample: 'Pflege: von Hand spülen, der Deckel ist spülmaschinenfest',
    badExample: 'Mühelose Reinigung für Ihren modernen Lebensstil',
    quiz: {
      first: {
        question: 'Wo findet die Shopping-KI ihre Antworten?',
        a: 'Im Listing und in den Rezensionen',
        b: 'In Ihren Rechnungen',
        c: 'In Ihren Käufernachrichten',
        explanation: 'Sie liest die Produktseite. Dort müssen Ihre Fakten stehen.',
      },
      second: {
        question: 'Ihr Produkt darf nicht in die Spülmaschine. Was schreiben Sie?',
        a: 'Nichts',
        b: '„Von Hand spülen“',
        c: '„Leicht zu reinigen“',
        explanation:
          'Eine klare Antwort verhindert ein ruiniertes Produkt und eine schlechte Rezension.',
      },
      third: {
        question: 'Was beantwortet „Passt das in meine Tasche?“',
        a: 'Handliche Größe',
        b: 'Wie gemacht für Reisen',
        c: '26 cm hoch und 7,8 cm breit',
        explanation: 'Nur mit den Maßen lässt sich das entscheiden.',
      },
    },
  },
};
