import type { Listing } from '../listing';
import { anyOf, compilePhrase, foldText } from '../text';

// `category` is Amazon's product type (ABIS_BOOK) or a browse path ("Books > Cookery").
const MEDIA = compilePhrase(
  `^${anyOf`
  abis \w+(?: \w+)?, (?:e|audio)?books?, bücher, livres?, kindle(?: \w+)?, (?:digital )?music, musik, musique, cds? (?:&|et|and) vinyl(?:es)?, musik cds & vinyl,
  dvds?(?: (?:&|et) blu ray)?, movies (?:&|and) tv, video(?: dvd)?, physical (?:movie|tv series)`}(?=$| ?[>›/])`,
);
const LIFESTYLE_IMAGE_PRODUCT = compilePhrase(
  `(?:^|> ?)${anyOf`beds?, bed frames?, mattress(?:es)?, (?:area )?rugs?, sofas?(?: & couches)?, betten, matratzen, teppiche, lits, matelas, tapis, canapés`}$`,
);
const FOOD_OR_MEDICINE = compilePhrase(
  `^${anyOf`
  grocery, (?:pet |baby )?food, lebensmittel(?: & getränke)?, épicerie, coffee, tea, snack \w+, \w+ supplement, vitamins?, (?:otc )?medication, arzneimittel, médicaments`}(?=$| ?>)`,
);

function isInCategory({ category = '' }: Listing, pattern: RegExp): boolean {
  return pattern.test(foldText(category).replaceAll('_', ' ').trim());
}

/** Books, music and video, whose titles are the works' own. */
export function isMediaProduct(listing: Listing): boolean {
  return isInCategory(listing, MEDIA);
}

export function allowsLifestyleImage(listing: Listing): boolean {
  return isInCategory(listing, LIFESTYLE_IMAGE_PRODUCT);
}

export function isFoodOrMedicine(listing: Listing): boolean {
  return isInCategory(listing, FOOD_OR_MEDICINE);
}
