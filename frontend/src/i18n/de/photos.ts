import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  field: {
    title: 'Produktfoto hinzufügen',
    selected: 'Ihr Foto',
    remove: 'Foto entfernen',
    sources: { camera: 'Kamera', library: 'Galerie' },
    tips: {
      background: 'Ruhiger Hintergrund in einer anderen Farbe.',
      light: 'Bei Tageslicht fotografieren, ohne Blitz.',
      framing: 'Nah heran, das ganze Produkt im Bild.',
    },
    cameraDeniedTitle: 'Kein Zugriff auf die Kamera',
    cameraDenied:
      'Shelfgrade braucht die Kamera, um Ihr Produkt zu fotografieren. Erlauben Sie den Zugriff in den Einstellungen oder wählen Sie ein Foto aus der Galerie.',
  },
  studio: {
    intro: 'Wir stellen Ihr Produkt frei und zentrieren es auf reinem Weiß – fertig als Hauptbild.',
    start: 'Hauptbild erstellen',
    progress: 'Ihr Produkt wird freigestellt …',
    before: 'Vorher',
    after: 'Nachher',
  },
  listing: {
    start: 'Listing erstellen',
    progress: 'Ihr Listing entsteht …',
    stages: {
      cutOut: 'Produkt freistellen',
      text: 'Text schreiben und prüfen',
      images: 'Bilder erstellen',
    },
    ready: 'Ihr Listing für {{domain}}',
    scoreNote: 'Bewertet nach Text und Bildern. Rezensionen gibt es noch keine.',
    wordingUnchecked:
      'Unsere Wortregeln decken diese Sprache nicht ab. Prüfen Sie den Text selbst auf Werbeaussagen.',
    findings: 'Das bringt weitere Punkte',
    openEditor: 'Zum Editor',
  },
  facts: {
    title: 'Angaben (optional)',
    explanation: 'Wir schreiben nur, was das Foto zeigt und was Sie uns sagen.',
    clear: 'Leeren',
    names: {
      brand: 'Marke',
      material: 'Material',
      size: 'Größe',
      details: 'Weitere Angaben',
      contents: 'Lieferumfang',
      care: 'Pflege',
      compatibility: 'Kompatibilität',
      power: 'Stromversorgung',
      ingredients: 'Inhaltsstoffe',
      ageRange: 'Altersgruppe',
    },
    examples: {
      brand: 'Wie bei Amazon hinterlegt',
      material: 'Zum Beispiel Edelstahl',
      size: 'Zum Beispiel 750 ml',
      details: 'Pflege, Lieferumfang, Zielgruppe',
    },
    missing: 'Das verrät das Foto nicht',
    add: 'Ergänzen',
    rewrite: 'Neu schreiben',
  },
  roles: { main: 'Hauptbild', closeUp: 'Detail', feature: 'Vorteile' },
  checks: {
    title: 'Prüfung des Hauptbilds',
    passed: 'Erfüllt',
    failed: 'Nicht erfüllt',
    background: 'Reinweißer Hintergrund',
    backgroundRule: 'Amazon verlangt RGB 255, 255, 255',
    fill: 'Produkt füllt {{fill}}',
    fillRule: 'Amazon verlangt mindestens {{minFill}}',
    size: '{{widthPx, number}} × {{heightPx, number}} px',
    sizeRule: 'Der Zoom braucht mindestens {{minSidePx, number}} px',
  },
  warnings: {
    uncertainMask:
      'Der Umriss des Produkts war nicht eindeutig. Prüfen Sie die Kanten oder fotografieren Sie es vor einem ruhigen Hintergrund.',
    productCropped: 'Das Produkt berührt den Bildrand. Amazon will es vollständig sehen.',
    lowResolution:
      'Das Produkt ist auf dem Foto zu klein für ein scharfes Bild mit 1.000 px. Gehen Sie näher heran.',
  },
  unusable: 'Wir brauchen ein anderes Foto',
  retake: 'Neues Foto',
  gallery: {
    save: 'In Galerie speichern',
    saveAll: 'Alle {{count}} Bilder speichern',
    saved_one: 'In Ihrer Galerie gespeichert',
    saved_other: '{{count}} Bilder in Ihrer Galerie gespeichert',
    deniedTitle: 'Kein Zugriff auf die Galerie',
    denied:
      'Shelfgrade braucht die Erlaubnis, Bilder zur Galerie hinzuzufügen. Ihre vorhandenen Fotos sieht die App nicht.',
  },
  expiry: 'Wir speichern diese Bilder {{count}} Tage lang (bis {{date}}).',
  errors: {
    photoUnreadable: 'Die Datei ist beschädigt oder kein Foto. Wählen Sie eine andere.',
    photoTooLarge:
      'Das Foto ist größer als {{limit}} KB. Schneiden Sie es zu oder wählen Sie ein anderes.',
    photoTooManyPixels: 'Das Foto hat mehr als {{limit}} Megapixel. Wählen Sie ein kleineres.',
    photoTooSmall:
      'Das Foto misst nur {{sidePx, number}} px – zu wenig für ein scharfes Bild mit {{limit, number}} px. Nehmen Sie das Original oder ein neues Foto.',
    photoWithoutProduct:
      'Auf dem Foto war kein Produkt zu erkennen. Fotografieren Sie es vor einem ruhigen Hintergrund.',
    dailyPhotoLimitReached:
      'Sie haben das Tageslimit von {{limit}} Fotos erreicht. Es wird um Mitternacht (UTC) zurückgesetzt.',
    cameraUnavailable:
      'Die Kamera ließ sich nicht öffnen. Wählen Sie stattdessen ein Foto aus der Galerie.',
    gallerySaveFailed:
      'Das Bild ließ sich nicht speichern. Prüfen Sie den freien Speicher Ihres Telefons.',
  },
};
