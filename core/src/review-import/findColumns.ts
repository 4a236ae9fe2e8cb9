import { foldText } from '../text';
import type { Review } from './review';

const MAX_HEADER_LENGTH = 60;

/** Words that qualify a header without changing its field, as in "Customer review title". */
const REVIEW_WORD_PATTERN =
  /^reviews$|review|rezension(?:en|s)?|bewertung(?:en|s)?|^avis$|commentaires?|recensione|resena/g;
const SOURCE_WORD_PATTERN = /customer|kunden|client|amazon/g;
const CONNECTING_WORDS = new Set(['of', 'the', 'der', 'des', 'de', 'du', 'd', 'l', 'la', 'della']);

/** Header names without qualifiers, spaces and accents, in order of preference. */
const HEADER_ALIASES: Record<keyof Review, string[]> = {
  text: [
    'text',
    'body',
    'content',
    'fulltext',
    'bodytext',
    'textcontent',
    'tresc',
    'originaltext',
    'comment',
    'comments',
    'commenttext',
    'inhalt',
    'kommentar',
    'kommentare',
    'texte',
    'contenu',
    'corps',
    'testo',
    'contenuto',
    'commento',
    'texto',
    'contenido',
    'comentario',
    'tekst',
    'inhoud',
    'feedback',
    'message',
    'opinion',
    'description',
    'beschreibung',
  ],
  title: [
    'title',
    'headline',
    'header',
    'heading',
    'titel',
    'uberschrift',
    'ueberschrift',
    'titre',
    'titolo',
    'titulo',
    'tytul',
    'rubrik',
    'summary',
    'subject',
    'betreff',
    'zusammenfassung',
    'resume',
    'objet',
  ],
  rating: [
    'rating',
    'stars',
    'star',
    'starrating',
    'ratingscore',
    'ratingvalue',
    'ratingstars',
    'starcount',
    'numberstars',
    'sterne',
    'stern',
    'anzahlsterne',
    'sterneanzahl',
    'etoiles',
    'nombreetoiles',
    'stelle',
    'estrellas',
    'sterren',
    'ocena',
    'betyg',
    'aiconalt',
    'score',
    'overall',
    'overallrating',
    'ratings',
    'ratingtext',
    'note',
    'notation',
    'evaluation',
    'valutazione',
    'voto',
    'valoracion',
    'puntuacion',
    'calificacion',
  ],
  date: [
    'date',
    'datum',
    'posteddate',
    'dateposted',
    'postedat',
    'postedon',
    'posted',
    'dateutc',
    'dateiso',
    'datepublished',
    'publisheddate',
    'publishedat',
    'datepublication',
    'reviewedat',
    'reviewedon',
    'reviewedin',
    'createdat',
    'created',
    'createddate',
    'erstelltam',
    'data',
    'fecha',
    'datetime',
    'unixtime',
    'time',
    'timestamp',
  ],
  variant: [
    'variant',
    'variante',
    'style',
    'variation',
    'variations',
    'variantname',
    'productvariant',
    'model',
    'modell',
    'modele',
    'ausfuhrung',
    'declinaison',
    'format',
    'option',
    'colour',
    'color',
    'farbe',
    'couleur',
    'size',
    'grosse',
    'taille',
  ],
};

export type ColumnIndexes = Partial<Record<keyof Review, number>>;

interface Header {
  columnIndex: number;
  fullName: string;
  /** `fullName` without qualifiers. It is empty for a header such as "Review" or "Bewertung". */
  name: string;
}

function parseHeader(cell: string, columnIndex: number): Header {
  const text = cell
    .slice(0, MAX_HEADER_LENGTH)
    .replace(/\(.*\)|\[.*\]/, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
  const words = (
    foldText(text)
      .replace(SOURCE_WORD_PATTERN, '')
      .match(/[a-z]+/g) ?? []
  ).filter((word) => !CONNECTING_WORDS.has(word));
  return {
    columnIndex,
    fullName: words.join(''),
    name: words.map((word) => word.replace(REVIEW_WORD_PATTERN, '')).join(''),
  };
}

function findAliasColumn(headers: Header[], field: keyof Review): number | undefined {
  const matches = HEADER_ALIASES[field].flatMap((alias) =>
    headers.filter(({ name, fullName }) => name === alias || fullName === alias),
  );
  // Beside "review_title", a plain "title" is the product's.
  return (matches.find(({ name, fullName }) => name !== fullName) ?? matches[0])?.columnIndex;
}

/**
 * Maps the cells of a header row to review fields. `isRatingColumn` decides by a column's values,
 * since "Bewertung" and "Review" head the stars in one export and the text in another.
 */
export function findColumns(
  headerRow: string[],
  isRatingColumn: (columnIndex: number) => boolean,
): ColumnIndexes {
  const headers = headerRow.map((cell, columnIndex) => {
    const header = parseHeader(cell, columnIndex);
    const isAmbiguous = header.name === '' && header.fullName !== '';
    return isAmbiguous
      ? { ...header, name: isRatingColumn(columnIndex) ? 'score' : 'comment' }
      : header;
  });
  return {
    text: findAliasColumn(headers, 'text'),
    title: findAliasColumn(headers, 'title'),
    rating: findAliasColumn(headers, 'rating'),
    date: findAliasColumn(headers, 'date'),
    variant: findAliasColumn(headers, 'variant'),
  };
}
