// The interface text of Amazon's review pages, in English, German, French, Italian, Spanish and Dutch.

/** Matches a line that consists of `labels`: copying joins adjacent controls into one line. */
function createLinePattern(labels: string[]): RegExp {
  return new RegExp(`^(?:\\| ?)?(?:(?:${labels.join('|')})[ .|]{0,3}){1,6}$`, 'iu');
}

const HELPFUL_BUTTON_LABELS = ['Helpful', 'Nützlich', 'Hilfreich', 'Utile', 'Útil', 'Nuttig'];

/** Captures the rating and the rest of the line, which is usually the title. */
export const STAR_LINE_PATTERN =
  /^([1-5](?:[.,]\d)?) (?:out of 5 stars|von 5 Sternen|sur 5 étoiles|étoiles? sur 5|su 5 stelle|de 5 estrellas|van 5 sterren) ?(.*)$/iu;

export const DATE_PREFIX_PATTERN =
  /^(?:Reviewed (?:in|on)|Bewertet (?:in|im|am)|Rezension (?:aus|vom)|Rezensiert (?:in|im)|(?:Commenté|Avis laissé|Évalué) (?:en|aux?|à|le)|Recensito (?:in|nel|negli|nei)|(?:Revisado|Reseñado|Calificado|Valorado) en|Beoordeeld in) /iu;

/** The badge that ends the variant line, or has a line of its own. */
export const BADGE_PATTERN =
  /(?:Verified Purchase|Verifizierter Kauf|Achat vérifié|Acquisto verificato|Compra verificada|Geverifieerde aankoop|(?:Amazon )?Vine[ -](?:Customer Review|Kundenrezension).{0,70}|(?:Avis|Commentaire)(?: \S{1,10}){0,4} Vine.{0,70})$/iu;

/** Matches what follows a product's average rating: a count, a percentage or a price. */
export const PRODUCT_SUMMARY_PATTERN =
  /^[\d ().,%€£$]{1,20}(?:$|out of 5$|von 5$|sur 5$|(?:global(?:e)? )?(?:ratings|(?:Sterne)?bewertungen|évaluations))/iu;

export const HELPFUL_BUTTON_PATTERN = createLinePattern(HELPFUL_BUTTON_LABELS);

/** The buttons and page sections that follow a review's text. */
export const FOOTER_PATTERN = createLinePattern([
  ...HELPFUL_BUTTON_LABELS,
  '(?:One person|[\\d,.]{1,7} people) found this helpful',
  'Report(?: abuse)?',
  'Comment',
  'Share',
  'Read more',
  'See more',
  'Translate (?:review|all reviews) to \\p{L}{1,12}',
  'Translated from \\p{L}{1,12} by Amazon.{0,60}',
  'See original',
  'Sending feedback',
  'Top critical review',
  'Search customer reviews',
  'Sort by',
  '(?:Top reviews )?from other countries',
  'See (?:more|all) reviews',
  '(?:Top |Beste )?kritische Rezension',
  'Sortieren nach',
  '(?:Spitzenrezensionen )?aus anderen Ländern',
  'Weitere Rezensionen ansehen',
  '(?:Meilleur )?(?:commentaire|avis) critique',
  'Trier par',
  "(?:Meilleurs (?:commentaires|avis) )?(?:provenant )?d[’']autres pays",
  "Voir plus d(?:e commentaires|[’']avis)",
  '(?:Eine Person|[\\d.]{1,7} Personen) fand(?:en)? (?:dies|das|diese Informationen) hilfreich',
  '(?:Missbrauch )?melden',
  'Kommentar',
  'Teilen',
  'Lesen Sie weiter',
  'Mehr (?:lesen|anzeigen|erfahren)',
  'Weiterlesen',
  '(?:Alle )?(?:Rezension|Bewertung)(?:en)? (?:ins|auf|in) \\p{L}{1,12} übersetzen',
  '(?:Von Amazon )?aus dem \\p{L}{1,15} (?:von Amazon )?übersetzt.{0,60}',
  'Original (?:anzeigen|ansehen)',
  '(?:Une personne a|\\d[\\d ]{0,6} personnes ont) trouvé (?:cela|ce commentaire) utile',
  'Signaler(?: un abus)?',
  'Commentaire',
  'Partager',
  'En lire plus',
  'Lire la suite',
  'Voir plus',
  "Traduire (?:l[’']avis|le commentaire|tous les (?:avis|commentaires)) en \\p{L}{1,12}",
  'Traduit .{1,25} par Amazon.{0,60}',
  "(?:Voir|Afficher) l[’']original",
  "(?:Una persona|[\\d.]{1,7} persone) l[’']ha(?:nno)? trovato utile",
  'Segnala(?: un abuso)?',
  'A (?:una persona|[\\d.]{1,7} personas) les? (?:ha parecido esto|resultó) útil',
  'Denunciar',
  'Informar',
  '\\S{1,7} (?:persoon|personen|mensen) vond(?:en)? dit nuttig',
  'Rapporteren',
]);

/** The lines of images, videos and screen-reader hints, which may come before a review's text. */
export const MEDIA_PATTERN = createLinePattern([
  'Customer (?:image|video)',
  'Click to play video',
  'Play Video',
  'Video Player is loading',
  'The media could not be loaded',
  'Images in this review',
  '(?:Brief|Full) content visible, double tap to read (?:full|brief) content',
  'Kunden(?:bild|video)',
  'Klicken,? (?:Sie hier, )?um das Video abzuspielen',
  'Zum Abspielen des Videos klicken',
  '(?:Das Medium konnte|Die Medien konnten) nicht geladen werden',
  'Bilder in dieser Rezension',
  '(?:Image|Vidéo) (?:du )?client',
  'Clique[rz] pour lire la vidéo',
  "Le média n[’']a pas pu être chargé",
  'Impossible de charger le contenu multimédia',
  'Images dans cet avis',
  'Immagine cliente',
  'Imagen del cliente',
  'Klantafbeelding',
]);
