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
  recent: {
    title: 'Letzte Ergebnisse',
    failed: 'Fehlgeschlagen',
    running: 'Läuft',
    showMore: 'Mehr anzeigen',
  },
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
