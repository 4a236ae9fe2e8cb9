import type { titleRules as english } from '../../en/auditRules/titleRules';

export const titleRules: typeof english = {
  titleMissing: {
    label: 'Kein Titel',
    headline: 'Der Titel ist leer',
    reason: 'Ohne Titel zeigt Amazon ein Angebot nicht an.',
    fix: 'Nennen Sie Marke, Produktart, ein wichtiges Merkmal und die Größe.',
  },
  titleTooLong: {
    label: 'Titel zu lang',
    headline_one: 'Der Titel ist {{count}} Zeichen zu lang',
    headline_other: 'Der Titel ist {{count}} Zeichen zu lang',
    reason:
      'Amazon erlaubt {{limit}} und kann längere Titel umschreiben oder aus der Suche nehmen.',
    fix: 'Behalten Sie Marke, Produktart und Größe. Der Rest gehört in die Artikel-Highlights.',
  },
  titleTooShort: {
    label: 'Titel zu kurz',
    headline: 'Der Titel sagt zu wenig',
    reason: 'Kunden entscheiden nach dem Titel, und die Suche gewichtet seine Wörter stark.',
    fix: 'Ergänzen Sie Material, ein wichtiges Merkmal und die Größe. Sie haben {{limit}} Zeichen.',
  },
  titleBannedCharacters: {
    label: 'Verbotene Zeichen',
    headline: '„{{quote}}“ ist ein verbotenes Zeichen',
    reason: 'Amazon verbietet hier ! $ ? _ { } ^ ¬ ¦, auch im Markennamen.',
    fix: 'Entfernen Sie es oder setzen Sie ein Komma.',
  },
  titleDecoration: {
    label: 'Zierzeichen',
    headline: '„{{quote}}“ dient nur der Verzierung',
    reason: 'Amazon erlaubt ~ # < > * nur in Modellnummern und Maßangaben.',
    fix: 'Entfernen Sie das Zeichen.',
  },
  titleRepeatedWords: {
    label: 'Wortwiederholung',
    headline: '„{{quote}}“ kommt mehr als zweimal vor',
    reason:
      'Amazon erlaubt jedes Wort zweimal im Titel. Wiederholungen verbessern das Ranking nicht.',
    fix: 'Nennen Sie es einmal und nutzen Sie den Platz für einen anderen Suchbegriff.',
  },
  titleBrandMissing: {
    label: 'Marke fehlt im Titel',
    headline: 'Im Titel fehlt „{{brand}}“',
    reason: 'Amazon empfiehlt, mit der Marke zu beginnen, damit Kunden sie wiedererkennen.',
    fix: 'Stellen Sie „{{brand}}“ an den Anfang.',
  },
  titleBrandNotFirst: {
    label: 'Marke nicht am Anfang',
    headline: 'Die Marke steht nicht am Anfang',
    reason: 'Amazons Reihenfolge: Marke, Produktart, Hauptmerkmal, Farbe, Größe.',
    fix: 'Stellen Sie „{{quote}}“ an den Anfang.',
  },
  titleMainTermMissing: {
    label: 'Hauptbegriff fehlt im Titel',
    headline: 'Im Titel fehlt „{{term}}“',
    reason:
      '{{listingCount}} von {{competitorCount}} ähnlichen Listings nutzen diesen Begriff. Es ist ihr wichtigster.',
    fix: 'Wenn er auf Ihr Produkt zutrifft, setzen Sie ihn direkt hinter die Marke.',
  },
  titleSpelledNumber: {
    label: 'Ausgeschriebene Zahl',
    headline: '„{{quote}}“ sollte als Ziffer stehen',
    reason: 'Ziffern sind schneller zu lesen und sparen Zeichen.',
    fix: 'Schreiben Sie die Zahl in Ziffern.',
  },
  titleSpacing: {
    label: 'Fehlerhafte Leerzeichen',
    headline: 'Leerzeichen fehlen oder sind doppelt',
    reason: 'Aneinandergereihte Wörter wirken nachlässig und sind auf dem Handy schwer zu lesen.',
    fix: 'Setzen Sie ein Leerzeichen zwischen Wörter und nach jedem Komma.',
  },
  titleParentVariant: {
    label: 'Variante im Parent-Titel',
    headline: '„{{quote}}“ gehört in den Titel der Variante',
    reason: 'Der Parent-Titel steht für alle Größen und Farben.',
    fix: 'Nennen Sie Größe und Farbe nur in den einzelnen Varianten.',
  },
  highlightsEmpty: {
    label: 'Keine Artikel-Highlights',
    headline: 'Die Artikel-Highlights sind leer',
    reason: 'Sie stehen unter dem Titel und zählen in der Suche genauso viel.',
    fix: 'Nennen Sie Merkmale wie Material und Einsatzzweck, durch Kommas getrennt, in bis zu {{limit}} Zeichen.',
  },
  highlightsTooLong: {
    label: 'Highlights zu lang',
    headline_one: 'Die Artikel-Highlights sind {{count}} Zeichen zu lang',
    headline_other: 'Die Artikel-Highlights sind {{count}} Zeichen zu lang',
    reason: 'Amazon akzeptiert {{limit}}.',
    fix: 'Streichen Sie die unwichtigste Angabe.',
  },
  highlightsNeedShortTitle: {
    label: 'Highlights brauchen kurzen Titel',
    headline: 'Amazon wird diese Artikel-Highlights ablehnen',
    reason: 'Sie werden nur mit einem Titel von höchstens {{limit}} Zeichen angenommen.',
    fix: 'Kürzen Sie zuerst den Titel.',
  },
  highlightsRepeatTitle: {
    label: 'Highlights wiederholen den Titel',
    headline: '„{{quote}}“ steht schon im Titel',
    reason: 'Artikel-Highlights sollen den Titel ergänzen, nicht wiederholen.',
    fix: 'Nennen Sie stattdessen ein Merkmal, das im Titel fehlt.',
  },
  highlightsSeparators: {
    label: 'Highlights ohne Kommas',
    headline: 'Die Artikel-Highlights enthalten „{{quote}}“',
    reason: 'Amazon verlangt kurze, durch Kommas getrennte Angaben.',
    fix: 'Trennen Sie mit Kommas und lassen Sie den Schlusspunkt weg.',
  },
};
