import { describe, expect, it } from 'vitest';
import {
  anyOf,
  compilePhrase,
  countCharacters,
  countUtf8Bytes,
  createTermMatcher,
  findPhrases,
  foldText,
  getWords,
  splitSentences,
} from '.';

describe('foldText', () => {
  it.each([
    ['Fußmatte GRÖẞE', 'fussmatte grosse'],
    ['Cœur d’été', "coeur d'ete"],
    ['𝗕𝗲𝘀𝘁 ｓｅｌｌｅｒ ᴇᴄᴏ', 'best seller eco'],
    ['Trink\u00ADflasche\u200B', 'trinkflasche'],
  ])('folds %s', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });
});

it('finds a phrase at its range in the unfolded text', () => {
  const spans = findPhrases('Große 𝗠𝗮ß-Krüge', compilePhrase(anyOf`tasse, maß krüge`, 'g'));

  expect(spans).toEqual([{ text: '𝗠𝗮ß-Krüge', startIndex: 6, endIndex: 17 }]);
});

it('counts a decomposed umlaut as two bytes', () => {
  expect(countUtf8Bytes('ku\u0308che')).toBe(6);
});

it('counts an emoji and a decomposed accent as one character each', () => {
  expect(countCharacters('🌿e\u0301')).toBe(2);
});

it('keeps a decimal number in one word', () => {
  expect(getWords("Gourde d'eau 1,5 l, anti-fuite")).toEqual([
    'Gourde',
    'd',
    'eau',
    '1,5',
    'l',
    'anti',
    'fuite',
  ]);
});

it('does not end a sentence at an abbreviation or a decimal point', () => {
  const sentences = splitSentences('Fasst ca. 0.75 l, z. B. Tee. Wiegt 340 g. Hält warm!\nSpülbar');

  expect(sentences.map(({ text }) => text)).toEqual([
    'Fasst ca. 0.75 l, z. B. Tee.',
    'Wiegt 340 g.',
    'Hält warm!',
    'Spülbar',
  ]);
});

describe('createTermMatcher', () => {
  it.each([
    ['en', 'Insulated bottles', 'bottle insulation', true],
    ['en', 'Nonslip mat', 'non-slip', true],
    ['en', 'Bottleneck brush', 'bottle', false],
    ['de', 'Edelstahltrinkflasche', 'Flaschen', true],
    ['de', 'Küchenwaage', 'kueche', true],
    ['de', 'Flasche', 'Trinkflasche', false],
    ['fr', 'Gourdes isolées', 'gourde isolé', true],
    [undefined, 'Borraccia TERMICA', 'termica', true],
  ])('in %s, "%s" has "%s": %s', (language, text, term, expected) => {
    expect(createTermMatcher(text, language)(term)).toBe(expected);
  });
});
