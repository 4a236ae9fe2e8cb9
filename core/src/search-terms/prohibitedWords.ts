import { KNOWN_BRANDS } from '../claims';
import { anyOf, compilePhrase, findPhrases, foldText, type TextSpan } from '../text';
import { findBrandMentions } from '../titles';

export type ProhibitionReason = 'brand' | 'asin' | 'temporary' | 'subjective' | 'profanity';

export interface ProhibitedWord extends TextSpan {
  reason: ProhibitionReason;
}

// Sellers mix languages in this field, so every list covers English, German and French.
const PATTERNS: { reason: ProhibitionReason; pattern: RegExp }[] = [
  { reason: 'brand', pattern: compilePhrase(KNOWN_BRANDS, 'g') },
  { reason: 'asin', pattern: compilePhrase('b0[a-z0-9]{8}', 'g') },
  {
    reason: 'temporary',
    pattern: compilePhrase(
      anyOf`
      (?:brand )?new(?! (?:york|zealand|year|born|baby|home|mum|mom|dad|job|england)), newest, latest, on sale, today, available now, limited time, discount(?:ed|s)?, clearance, black friday,
      neu(?:e[mnrs]?|este[mnrs]?|heit(?:en)?)?, heute, jetzt, (?:sonder)?angebote?, rabatte?, reduziert,
      nouveaux?(?! nés?\b), nouvelles?(?! (?:année|zélande)), nouveautés?, aujourd'hui, promos?, promotions?, soldes`,
      'g',
    ),
  },
  {
    reason: 'subjective',
    pattern: compilePhrase(
      anyOf`
      best(?! (?:friends?|man)\b), best ?sell(?:ers?|ing), cheap(?:est|er)?, amazing, awesome, fantastic, incredible, perfect, effective, fastest, popular, trending, top rated, bargain,
      beste[mnrs]?(?! freund), (?:billig|günstig|beliebt|effektiv|wirksam|perfekt|preiswert|fantastisch)(?:e?ste)?(?:e?[mnrs]|e)?, testsieger, schnäppchen,
      meilleure?s?(?! amie?s?\b), pas ch(?:er|ère)s?, bon marché, incroyables?, efficaces?, populaires?, parfaite?s?, génial`,
      'g',
    ),
  },
  {
    reason: 'profanity',
    pattern: compilePhrase(
      anyOf`(?:mother)?fuck\w*, (?:bull)?shit(?:ty)?, bitch(?:es)?, cunts?, a(?:ss|rse)holes?, wankers?, scheiß\w*, arschloch, fotze, ficken, wichser, hure, merde, putain, salope, connard, enculé`,
      'g',
    ),
  },
];

/** Returns the words of `text` that Amazon prohibits in backend search terms, in order. */
export function findProhibitedWords(text: string, brand?: string): ProhibitedWord[] {
  const foldedText = foldText(text);
  const words = [
    ...findBrandMentions(text, brand).map((span): ProhibitedWord => ({ ...span, reason: 'brand' })),
    ...PATTERNS.flatMap(({ reason, pattern }) =>
      findPhrases(text, pattern, foldedText).map((span) => ({ ...span, reason })),
    ),
  ].sort((first, second) => first.startIndex - second.startIndex);
  return words.filter((word, index) => word.startIndex >= (words[index - 1]?.endIndex ?? 0));
}
