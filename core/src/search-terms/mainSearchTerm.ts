import type { Listing } from '../listing';
import { getWords } from '../text';

/** Returns what a shopper would type to find the product, in lower case; '' without a title. */
export function getMainSearchTerm({
  title,
  brand = '',
}: Pick<Listing, 'title' | 'brand' | 'marketplace'>): string {
  const brandWords = getWords(brand.toLowerCase());
  return getWords(title.toLowerCase())
    .filter((word) => !brandWords.includes(word) && !/\d/.test(word))
    .slice(0, 2)
    .join(' ');
}
