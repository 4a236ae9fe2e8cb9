import type { Language } from '../marketplaces';
import { anyOf, compilePhrase, foldText } from '../text';
import { isColourPhrase, isColourWord } from './colours';
import { isDanglingWord } from './cuts';
import { findQuantities, isNamedSize, type Quantity, type QuantityKind } from './quantities';

/** After these words a quantity is a capacity or a dose, not the product's size: "holds 20 kg". */
const LIMIT_WORD = compilePhrase(
  `${anyOf`up to, holds?, for, fits?, per, max\.?, with, bis(?: zu)?, für, pro, mit, ergibt, jusqu'à, pour, par, avec`} $`,
);
const IMPERIAL_UNIT = /oz|ounce|lb|inch|zoll|pouce|"/i;
const UNAMBIGUOUS_SIZE =
  /(?<= )(?:X{1,4}[SL]|\dXL|\dXL?-\dXL?|(?:Twin|Full|Queen)\/(?:Full|Queen|King)|(?:Size|Größe|Taille) [SML]|(?:X{1,4}|\dX)-(?:Small|Large))(?= |$)|(?<= )(?:Small|Medium|Large)$|(?<=[a-z] )(?<!(?:Type|Typ|Model|Modell|Series|Serie) )[SML]$/g;
const KINDS: QuantityKind[] = ['content', 'count', 'dimension', 'rating'];

/** Tells whether `quantity` still means the same when it stands without the rest of `phrase`. */
function canStandAlone(quantity: Quantity, phrase: string): boolean {
  const isLimit = LIMIT_WORD.test(
    foldText(phrase.slice(Math.max(quantity.startIndex - 12, 0), quantity.startIndex)),
  );
  const endsPhrase = quantity.endIndex === phrase.length;
  const isAmount =
    quantity.kind === 'content' ||
    quantity.kind === 'count' ||
    /\d\s?[x×]\s?\d/i.test(quantity.text);
  return (
    !isLimit && (quantity.kind === 'rating' ? quantity.text === phrase : isAmount || endsPhrase)
  );
}

/** Late in a title, "2x Display Port" counts a part of the product. */
function countsPart({ text, endIndex }: Quantity, phrase: string): boolean {
  return /[x×]$/i.test(text) && endIndex < phrase.length;
}

function findColour(phrases: string[]): string | undefined {
  const lastWords = phrases.at(-1)?.split(' ') ?? [];
  const trailingColour = [2, 1]
    .map((count) => lastWords.slice(-count).join(' '))
    .find(isColourPhrase);
  // After "Yellow or", a colour is one of several choices.
  const isOnlyColour =
    lastWords.filter(isColourWord).length <=
    (trailingColour?.split(' ').filter(isColourWord).length ?? 0);
  return phrases.slice(1).find(isColourPhrase) ?? (isOnlyColour ? trailingColour : undefined);
}

function findNamedSize(phrases: string[]): string | undefined {
  const sizeWords = phrases.join(' ').match(UNAMBIGUOUS_SIZE) ?? [];
  return (
    phrases.slice(1).slice(-3).find(isNamedSize) ??
    (sizeWords.length === 1 ? sizeWords[0] : undefined)
  );
}

/** Returns the size, count and colour that tell this product from its variations, the most important first. */
export function findVariantDetails(phrases: string[]): { sizes: string[]; colour?: string } {
  const quantities = phrases.flatMap((phrase, index) =>
    findQuantities(phrase).filter(
      (quantity) => canStandAlone(quantity, phrase) && !(index > 1 && countsPart(quantity, phrase)),
    ),
  );
  // Shoppers in Europe compare metric sizes, so those come first.
  const rankedQuantities = [
    ...quantities.filter(({ text }) => !IMPERIAL_UNIT.test(text)),
    ...quantities,
  ];
  const sizes = [
    ...KINDS.map((kind) => rankedQuantities.find((quantity) => quantity.kind === kind)?.text),
    findNamedSize(phrases),
  ];
  return { sizes: sizes.flatMap((size) => size ?? []), colour: findColour(phrases) };
}

function trimDanglingWords(text: string, language: Language | undefined): string {
  const words = text.split(' ').filter(Boolean);
  while (words.length > 0 && isDanglingWord(words.at(-1) ?? '', language)) {
    words.pop();
  }
  return words.join(' ').replace(/^[,.&+/=-]+ ?|,$/g, '');
}

/** Returns the parts of `phrase` on either side of `detail`, which has moved to the title. */
export function removeDetail(
  phrase: string,
  detail: string,
  language: Language | undefined,
): string[] {
  const index = ` ${phrase} `.indexOf(` ${detail} `);
  if (index < 0) {
    return [phrase];
  }
  return [phrase.slice(0, index), phrase.slice(index + detail.length)]
    .map((part) => trimDanglingWords(part, language))
    .filter(Boolean);
}
