import { createWordSet, foldText, getWords } from '../text';

const COLOURS = createWordSet(`
  beige black blue bronze brown burgundy charcoal cobalt coral crimson cyan fuchsia gold golden gray green grey indigo ivory khaki
  lilac magenta maroon multicolor multicolored multicolour multicoloured navy orange pink purple red silver
  tan taupe teal turquoise violet white yellow
  anthrazit blau braun bunt gelb grau grün lila mehrfarbig rosa rosé roségold rot schwarz silber türkis violett weiß
  anthracite argent argenté blanc blanche bleu bordeaux doré gris jaune kaki marron multicolore noir rouge vert`);
const SHADES = createWordSet(
  'dark light matt matte deep pale sky forest mint olive royal wine army hot sage dunkel hell clair foncé marine mat ciel',
);
const GERMAN_SHADE_PREFIX = /^(?:dunkel|hell|matt|wald|mint|oliv|wein|marine|himmel)/;

/** Tells whether `word` names a colour in English, German or French, in any inflection. */
export function isColourWord(word: string): boolean {
  const colour = foldText(word).replace(GERMAN_SHADE_PREFIX, '');
  return COLOURS.has(colour) || COLOURS.has(colour.replace(/(?:e[mnrs]?|s)$/, ''));
}

/** Tells whether `phrase` is only a colour, such as "Forest Green" or "Schwarz/Rot". */
export function isColourPhrase(phrase: string): boolean {
  const words = getWords(phrase);
  return (
    words.some(isColourWord) &&
    words.every((word) => isColourWord(word) || SHADES.has(foldText(word)))
  );
}
