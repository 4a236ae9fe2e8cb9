import type { Language } from '../marketplaces';
import { foldText } from '../text';

function createReplacements(spellingsByWord: Record<string, string>): Map<string, string> {
  const symbols = { percent: '%', currency: '€ £ $ eur euro euros gbp', starsymbol: '* ★ ☆ ⭐ 🌟' };
  return new Map(
    Object.entries({ ...symbols, ...spellingsByWord }).flatMap(([word, spellings]) =>
      spellings.split(' ').map((spelling) => [spelling, word] as const),
    ),
  );
}

/** Contractions, text-message spellings and misspellings that typo correction does not reach. */
const REPLACEMENTS: Record<Language, Map<string, string>> = {
  en: createReplacements({
    not: 'dont doesnt dosnt dosent doesent didnt didint isnt arent wasnt werent hasnt hasent havent havnt hadnt wont wouldnt shouldnt aint',
    'can not': 'cant cannot couldnt',
    'i am': 'im',
    'i have': 'ive',
    'you are': 'youre',
    'you have': 'youve',
    'you would': 'youd',
    'you will': 'youll',
    'we have': 'weve',
    'we would': 'wed',
    'where is': 'wheres',
    'what is': 'whats',
    'there is': 'theres',
    'that is': 'thats',
    you: 'u',
    your: 'ur',
    please: 'pls plz',
    thanks: 'thx thanx',
    nobody: 'noone',
    caught: 'cought',
    fire: 'fier',
    stars: 'strs',
    money: 'mony',
    before: 'befor',
    where: 'wher',
    shock: 'shok',
  }),
  de: createReplacements({
    nicht: 'nich net nciht ned',
    nichts: 'nix',
    habe: 'hab',
    ist: 'is',
    eine: 'ne',
    einen: 'nen',
    percent: '% prozent',
    paket: 'packet',
    kaputt: 'kaput',
    'gibt es': 'gibts',
    retoure: 'reture',
    'geht es': 'gehts',
  }),
  fr: createReplacements({
    'j ai': 'jai',
    'n ai': 'nai',
    'l ai': 'lai',
    'c est': 'cest',
    's est': 'sest',
    'n est': 'nest',
    'n a': 'na',
    'n y': 'ny',
    'y a': 'ya',
    'm est': 'mest',
    'j en': 'jen',
    'n en': 'nen',
    'd un': 'dun',
    'd une': 'dune',
    'qu un': 'quun',
    'qu une': 'quune',
    'qu il': 'quil',
    'l avis': 'lavis',
    'l oeil': 'loeil',
    'l avoir': 'lavoir',
    'l eau': 'leau',
    'j avais': 'javais',
    'd avis': 'davis',
    toujours: 'tjs tjrs tjr toujour',
    commande: 'cmd cde',
    probleme: 'pb',
    colis: 'coli',
    avis: 'avi',
    's il vous plait': 'svp stp',
  }),
};

/** Folds `text`. German "ä", "ae" and "a" become the same letter. */
export function foldSpelling(text: string, language: Language): string {
  const folded = foldText(text);
  return language === 'de' ? folded.replace(/([aou])e/g, '$1') : folded;
}

/** Returns the spelling that patterns match. A contraction can become several words. */
export function normalizeWord(
  word: string,
  language: Language,
  correctTypo: (word: string) => string,
): string {
  const parts = foldSpelling(word, language).split(/['`]/);
  return (language === 'fr' ? parts : [parts.join('')])
    .map((part) => REPLACEMENTS[language].get(part) ?? correctTypo(part))
    .join(' ');
}
