import type { TextRange } from './tokenize';

const NON_ASCII_CHARACTER = /[\u0080-\u{10FFFF}]/gu;
const MARKS_AND_INVISIBLES = /[\p{M}\p{Cf}]/gu;

/** Characters that NFKD leaves alone, or (™, ℠) turns into letters that would join a word. */
const SPECIAL_FOLDS: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  '’': "'",
  '‘': "'",
  '´': "'",
  '‐': '-',
  '‑': '-',
  '™': '®',
  '℠': '®',
};
const SMALL_CAPITALS = 'ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘǫʀꜱᴛᴜᴠᴡxʏᴢ';
const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded =
      SPECIAL_FOLDS[character.toLowerCase()] ??
      ALPHABET[SMALL_CAPITALS.indexOf(character)] ??
      character.normalize('NFKD').toLowerCase().replace(MARKS_AND_INVISIBLES, '');
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Returns `text` in lower case, without accents, invisible characters or styled letters. */
export function foldText(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, foldCharacter).toLowerCase();
}

/** Returns the function that maps a range of `foldText(text)` to the range of `text`. */
export function createSourceRangeMapper(text: string): (foldedRange: TextRange) => TextRange {
  const sourceIndexes: number[] = [];
  let sourceIndex = 0;
  for (const character of text) {
    const foldedLength = character < '\u0080' ? 1 : foldCharacter(character).length;
    for (let offset = 0; offset < foldedLength; offset += 1) {
      sourceIndexes.push(sourceIndex);
    }
    sourceIndex += character.length;
  }
  return ({ startIndex, endIndex }) => ({
    startIndex: sourceIndexes[startIndex] ?? text.length,
    endIndex: sourceIndexes[endIndex] ?? text.length,
  });
}

/** Returns the folded words of the white-space-separated `words`. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(foldText(words).trim().split(/\s+/));
}
