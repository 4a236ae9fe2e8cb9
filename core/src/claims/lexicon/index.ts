import type { Language } from '../../marketplaces';
import { ENGLISH_COMMERCIAL_PATTERNS } from './englishCommercial';
import { ENGLISH_FOOD_CONTEXT, ENGLISH_REGULATED_PATTERNS } from './englishRegulated';
import { FRENCH_COMMERCIAL_PATTERNS } from './frenchCommercial';
import { FRENCH_FOOD_CONTEXT, FRENCH_REGULATED_PATTERNS } from './frenchRegulated';
import { GERMAN_COMMERCIAL_PATTERNS } from './germanCommercial';
import { GERMAN_FOOD_CONTEXT, GERMAN_REGULATED_PATTERNS } from './germanRegulated';
import type { Lexicon } from './types';

export const LEXICONS: Record<Language, Lexicon> = {
  en: {
    patterns: [...ENGLISH_COMMERCIAL_PATTERNS, ...ENGLISH_REGULATED_PATTERNS],
    foodContext: ENGLISH_FOOD_CONTEXT,
  },
  de: {
    patterns: [...GERMAN_COMMERCIAL_PATTERNS, ...GERMAN_REGULATED_PATTERNS],
    foodContext: GERMAN_FOOD_CONTEXT,
  },
  fr: {
    patterns: [...FRENCH_COMMERCIAL_PATTERNS, ...FRENCH_REGULATED_PATTERNS],
    foodContext: FRENCH_FOOD_CONTEXT,
  },
};
