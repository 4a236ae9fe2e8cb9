import { anyOf, compilePhrase, findPhrases, foldText, type TextSpan } from '../text';

/** `count` and `content` say how much the buyer gets; the others describe the product. */
export type QuantityKind = 'count' | 'content' | 'dimension' | 'rating';

export interface Quantity extends TextSpan {
  kind: QuantityKind;
}

const NUMBER = String.raw`\d{1,6}(?:[.,/]\d{1,3})?`;
const TIMES = String.raw`\s?[x×*]\s?`;
const CONTENT_UNIT = anyOf`ml, cl, l, ltr, lit(?:er|re)s?, millilit(?:er|re)s?, g, gr, gramm(?:es?)?, grams?, kg, (?:fl\.? ?)?oz, (?:fluid )?ounces?, lbs?, pounds?, gallons?, qt, quarts?`;
const LENGTH_UNIT = anyOf`mm, cm, m, met(?:er|re)s?, inch(?:es)?, zoll, pouces?, ft, feet, foot, "|''|”`;
const COUNT_UNIT = anyOf`
  packs?, pk, pcs?, pieces?, count, ct, pairs?, units?, sheets, rolls, bags, tablets, capsules, softgels, gummies, wipes, sachets?, pods, refills,
  stück, stk, st, paar, teilig(?:e[mnrs]?)?, tlg, blatt, rollen, beutel, tabletten, kapseln, packungen, unités?, paires?, rouleaux, feuilles, gélules, comprimés, doses`;
const COMPARISON = anyOf`more, faster, stronger, longer, zoom, magnif\w+, optical, mehr, schneller, stärker, täglich, vergrößerung, plus, moins`;
const CONTAINER = anyOf`pack, set, box, case, lot, paquet, boîte, ensemble, coffret, confezione, juego`;

const PHRASES: Record<QuantityKind, string> = {
  content: `(?:\\d{1,3}${TIMES})?${NUMBER} ?${CONTENT_UNIT}(?:${TIMES}\\d{1,3})?(?!/(?:m|kg|h|l)|\\s(?:lte|wi-?fi))`,
  dimension: anyOf`(?:${NUMBER} ?${LENGTH_UNIT}?(?:${TIMES}|-)){0,2}${NUMBER} ?${LENGTH_UNIT}, ${NUMBER}(?:${TIMES}${NUMBER}){1,2}(?! ?${COUNT_UNIT}\b)`,
  count: anyOf`(?:\d{1,3}${TIMES})?\d{1,4} ?(?:veg\w+ )?${COUNT_UNIT}, \d{1,4} ?er(?: ?(?:pack|set|packung|box))?, ${CONTAINER} (?:of|de|da) \d{1,4}(?![.,]\d| ?${CONTENT_UNIT}\b), \d{1,3}\s?[x×](?!-| ${COMPARISON}\b), [x×]\s?\d{1,3}, (?:twin|doppel) ?pack`,
  rating: `${NUMBER} ?${anyOf`gb, tb, go, mah, w, watts?, v, volts?, mg, mcg, iu, lm, lumens?`}`,
};
const KINDS: QuantityKind[] = ['content', 'dimension', 'count', 'rating'];
const ANY_QUANTITY = compilePhrase(
  `(?<!\\d[.,/]|(?:\\d|\\b\\w{1,3})-)(?:${KINDS.map((kind) => PHRASES[kind]).join('|')})`,
  'g',
);
const KIND_PATTERNS = KINDS.map((kind) => ({ kind, pattern: compilePhrase(`^${PHRASES[kind]}$`) }));

const CLOTHING_SIZE = compilePhrase(
  `^${anyOf`
  (?:(?:size|größe|gr\.?|taille|uk|us|eu) ?)?(?:x{0,4}[sl]|m|\dx[sl]?|(?:x{1,4} ?|\dx ?)?(?:small|large)|medium),
  (?:size|größe|gr\.?|taille|uk|us|eu) ?\d{1,3}(?:[.,/-]\d{1,3})?, \d{1,2}-\d{1,2} ?(?:years|months|jahre|monate|ans|mois), \dt, one size, einheitsgröße, taille unique, (?:super )?king(?: size)?, queen, double, single, twin`}$`,
);

/** Returns the sizes, counts and technical ratings in `text`, in order. */
export function findQuantities(text: string): Quantity[] {
  return findPhrases(text, ANY_QUANTITY).flatMap((span) => {
    const kind = KIND_PATTERNS.find(({ pattern }) => pattern.test(foldText(span.text)))?.kind;
    // "4G" and "5G" are mobile networks.
    return kind && !/^[2-5]G$/.test(span.text) ? { ...span, kind } : [];
  });
}

/** Tells whether `phrase` is only a clothing or bedding size, such as "XL" or "Size 10". */
export function isNamedSize(phrase: string): boolean {
  return CLOTHING_SIZE.test(foldText(phrase));
}
