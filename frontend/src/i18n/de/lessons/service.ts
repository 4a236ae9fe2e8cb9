import type { service as english } from '../../en/lessons/service';

export const service: typeof english = {
  reviewAnalysis: {
    title: 'Die Beschwerde, die Sterne kostet',
    introduction:
      'Eine wütende Rezension ist eine Meinung. Dieselbe Beschwerde in zwanzig ist eine Aufgabe. Ordnen Sie Rezensionen nach Themen und beginnen Sie mit dem, das den Schnitt am meisten drückt.',
    advice:
      'Jede Beschwerde hat eine von drei Ursachen: Das Listing verspricht zu viel, das Produkt hält zu wenig oder die Verpackung versagt. Berichte über Verletzung, Brand oder Allergie gehen immer vor.',
    goodExample:
      '23 Rezensionen nennen einen undichten Deckel: Dichtung ändern und bis dahin „auslaufsicher“ streichen',
    badExample: 'Das Listing nach einer einzigen Rezension zur Farbe umschreiben',
    quiz: {
      first: {
        question: 'Worum kümmern Sie sich zuerst?',
        a: 'Ein Bericht über eine Verbrennung',
        b: 'Zehn Anmerkungen zur Farbe',
        c: 'Fünf zum Karton',
        explanation: 'Sicherheit geht vor, unabhängig von der Anzahl.',
      },
      second: {
        question: 'Viele hatten es größer erwartet. Was hilft?',
        a: 'Ein niedrigerer Preis',
        b: 'Maße und ein Bild mit Größenvergleich',
        c: 'Ein stabilerer Karton',
        explanation: 'Das Produkt ist in Ordnung, das Listing weckt die falsche Erwartung.',
      },
      third: {
        question: 'Können Sie öffentlich auf eine Rezension antworten?',
        a: 'Ja, immer',
        b: 'Nur mit Markenregistrierung',
        c: 'Nein',
        explanation:
          'Amazon hat öffentliche Kommentare beendet. Antworten dürfen Sie, wenn ein Käufer Ihnen schreibt.',
      },
    },
  },
  buyerMessages: {
    title: 'Käufern sicher antworten',
    introduction:
      'Antworten Sie binnen 24 Stunden, auch am Wochenende, in der Sprache des Käufers. Sagen Sie, was Sie tun werden, und versprechen Sie keinen Termin, den Sie nicht kennen.',
    advice:
      'Bitten Sie nie um eine gute oder geänderte Rezension und bieten Sie nichts dafür an. Verzichten Sie auf Werbung, Links und Kontaktdaten. Bestreiten Sie keine Rechte: Die meisten Onlinekäufe sind 14 Tage widerrufbar.',
    goodExample: 'Es tut uns leid, dass der Deckel undicht ist. Wir senden Ihnen kostenlos Ersatz.',
    badExample: 'Wir erstatten den Betrag, sobald Sie Ihre Rezension löschen.',
    quiz: {
      first: {
        question: 'Wie schnell sollten Sie antworten?',
        a: 'Binnen einer Woche',
        b: 'Binnen 24 Stunden',
        c: 'Am nächsten Werktag',
        explanation: 'Die 24 Stunden laufen auch an Wochenenden und Feiertagen.',
      },
      second: {
        question: 'Welcher Satz ist erlaubt?',
        a: 'Können Sie ein Foto des Schadens senden?',
        b: 'Über fünf Sterne freuen wir uns.',
        c: 'Hier sind 10 % für Ihren nächsten Kauf.',
        explanation: 'Er hilft, den Fall zu lösen. Die anderen bitten um Sterne oder werben.',
      },
      third: {
        question: 'Das Problem ist gelöst. Dürfen Sie um eine Änderung der Rezension bitten?',
        a: 'Ja, höflich',
        b: 'Ja, einmal',
        c: 'Nein',
        explanation: 'Die Bitte um Änderung oder Löschung ist in jeder Form verboten.',
      },
    },
  },
  returns: {
    title: 'Weniger Retouren',
    introduction:
      'Eine Retoure kostet den Verkauf, einen Teil der Gebühren und oft das Produkt. Ihr Grund zeigt, wo Sie ansetzen können.',
    advice:
      '„Nicht wie beschrieben“ und „passt nicht“ weisen auf das Listing, „defekt“ und „Teile fehlen“ auf das Produkt, Transportschäden auf die Verpackung. Beginnen Sie mit der größten Gruppe, die Sie beeinflussen können.',
    goodExample: 'Nach vielen „zu klein“-Retouren eine Größentabelle ergänzen',
    badExample: 'Die Maße verstecken, damit niemand abgeschreckt wird',
    quiz: {
      first: {
        question: 'Meist heißt es „nicht wie beschrieben“. Was ändern Sie?',
        a: 'Den Versanddienst',
        b: 'Den Preis',
        c: 'Das Listing',
        explanation: 'Käufer bekamen etwas anderes, als Text und Bilder erwarten ließen.',
      },
      second: {
        question: 'Die Ware kommt oft verbeult an. Was ändern Sie?',
        a: 'Die Verpackung',
        b: 'Den Titel',
        c: 'Die Suchbegriffe',
        explanation: 'Transportschäden verlangen besseren Schutz.',
      },
      third: {
        question: 'Welchen Grund beeinflussen Sie am wenigsten?',
        a: 'Teile fehlen',
        b: 'Nicht mehr benötigt',
        c: 'Nicht kompatibel',
        explanation: 'Ein Sinneswandel liegt beim Käufer. Für das andere gibt es Abhilfe.',
      },
    },
  },
};
