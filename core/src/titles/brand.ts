import { createWordSet, foldText, getWords, tokenize, type TextSpan } from '../text';

const PLACEHOLDER_BRANDS = createWordSet(
  'generic generisch générique generico unbranded unknown unbekannt markenlos inconnu sansmarque noname nobrand na',
);

function getBrandKey(text: string): string {
  return getWords(foldText(text)).join('');
}

/** False for an empty brand and for the names that Amazon gives unbranded products. */
export function isRealBrand(brand: string | undefined): brand is string {
  const key = getBrandKey(brand ?? '');
  return key !== '' && !PLACEHOLDER_BRANDS.has(key);
}

/** Returns the mentions of `brand` in `text`, whatever their letter case, accents and punctuation. */
export function findBrandMentions(text: string, brand: string | undefined): TextSpan[] {
  if (!isRealBrand(brand)) {
    return [];
  }
  const brandKey = getBrandKey(brand);
  const mentions: TextSpan[] = [];
  let matchedKey = '';
  let startIndex = 0;
  for (const token of tokenize(text)) {
    const tokenKey = foldText(token.text).replace(/[.,]/g, '');
    if (matchedKey === '' || !brandKey.startsWith(tokenKey, matchedKey.length)) {
      matchedKey = '';
      startIndex = token.startIndex;
    }
    matchedKey = brandKey.startsWith(tokenKey, matchedKey.length) ? matchedKey + tokenKey : '';
    if (matchedKey.length === brandKey.length) {
      mentions.push({
        text: text.slice(startIndex, token.endIndex),
        startIndex,
        endIndex: token.endIndex,
      });
      matchedKey = '';
    }
  }
  return mentions;
}
