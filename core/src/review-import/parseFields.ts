import { MAX_VARIANT_LENGTH } from './review';

const RATING_WORDS = ['one', 'two', 'three', 'four', 'five'];
const NUMERIC_RATING_PATTERN =
  /^\D{0,20}?(?<sign>^-)?(?<value>\d+(?:[.,]\d+)?(?:[Ee][+-]?\d+)?)(?:\D{1,20}5(?:[.,]0+)?)?\D{0,20}$/;

const VARIANT_KEYS = [
  'Colou?r',
  'Size',
  'Style',
  'Pattern',
  'Flavou?r',
  'Scent',
  'Format',
  'Edition',
  'Capacity',
  'Material(?: Type)?',
  'Model',
  'Configuration',
  'Design',
  'Fit Type',
  'Number [Oo]f Items',
  'Unit Count',
  '(?:Item )?Package Quantity',
  'Farbe',
  'Farbname',
  'Größe(?:nname)?',
  'Stil(?:name)?',
  'Muster(?:name)?',
  'Geschmack(?:srichtung|sname)?',
  'Duft(?:name)?',
  'Modell',
  'Anzahl(?: der Artikel)?',
  'Couleur',
  'Taille',
  'Motif',
  'Parfum',
  'Saveur',
  'Goût',
  'Modèle',
  'Nom d[eu] (?:la )?\\p{Ll}+',
  "Nombre d[’']articles",
  'Colore',
  'Taglia',
  'Stile',
  'Tamaño',
  'Talla',
  'Estilo',
  'Kleur',
  'Maat',
];
const VARIANT_KEY_PATTERN = new RegExp(`(?:${VARIANT_KEYS.join('|')})(?: [Nn]ame)? ?:`, 'u');

/** Unifies line breaks and spaces, and removes the invisible characters that copying adds. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF\uFFFC]/g, '')
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((line) => line.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .join('\n')
    .trim();
}

/**
 * Parses "4", "4,0", "4/5", "4.0 out of 5 stars", "four stars" or "★★★★☆". Returns undefined for
 * text that states no rating, such as "", "n/a" or "0", and 'invalid' for any other number.
 */
export function parseRating(cell: string): number | 'invalid' | undefined {
  const text = cell.normalize('NFKC');
  if (!/\d/.test(text)) {
    const firstWord = /^[a-z]*/.exec(text.toLowerCase())?.[0] ?? '';
    const starCount = text.match(/[★⭐*]/g)?.length ?? RATING_WORDS.indexOf(firstWord) + 1;
    return starCount > 5 ? 'invalid' : starCount || undefined;
  }
  const { sign = '', value } = NUMERIC_RATING_PATTERN.exec(text)?.groups ?? {};
  const rating = Number(`${sign}${value?.replace(',', '.')}`);
  if (rating === 0) {
    return undefined;
  }
  return rating >= 1 && rating <= 5 ? rating : 'invalid';
}

export function startsWithVariantKey(line: string): boolean {
  return line.search(VARIANT_KEY_PATTERN) === 0;
}

/**
 * Turns "Colour Name: GreenSize: 750 ml" into "Green, 750 ml". The keys are dropped because they
 * differ between interface languages and export tools.
 */
export function parseVariant(text: string): string | undefined {
  const values = text
    .slice(0, MAX_VARIANT_LENGTH)
    .split(VARIANT_KEY_PATTERN)
    .map((value) => value.replace(/^[\s,;|]+|[\s,;|]+$/g, ''));
  return values.filter(Boolean).join(', ') || undefined;
}
