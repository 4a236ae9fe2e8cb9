import type { Language } from '../marketplaces';

const CONTEXT_LENGTH = 60;

interface NegationWords {
  preceding: string;
  following: string;
  /** The only words that may stand between a negation and the phrase that it negates. */
  fillers: string;
}

function compileNegation({ preceding, following, fillers }: NegationWords): {
  before: RegExp;
  after: RegExp;
} {
  return {
    before: new RegExp(`\\b(?:${preceding})(?: (?:${fillers})){0,5} $`),
    after: new RegExp(`^ (?:${following})\\b`),
  };
}

/** In normalised spelling. */
const NEGATIONS = {
  en: compileNegation({
    preceding: 'not|no|never|without|nobody|no one|nothing|none|nor|neither|zero|non|anti|less',
    following: 'free|proof|resistant|retardant',
    fillers:
      'an?|any|any(?:one|body|thing)|is|are|was|were|be|been|being|gets?|got|getting|ha(?:ve|s|d)|caus\\w+|give|giving|gave|leave|leaving|make|feel|experienc\\w+|notic\\w+|suffer\\w*|look|seem|even|ever|really|actually|seriously|badly|physically|visible|visibly|obvious|more|signs?|kind|of|to|me|my|your|the skin|skin|at all|too|overly',
  }),
  de: compileNegation({
    preceding: 'nicht|nichts|kein\\w*|nie|niemals|niemand\\w*|ohne|weder|anti|weniger|kaum',
    following:
      '(?:(?:es|er|sie|auch|aber|also|zwar|gar|uberhaupt|absolut|dabei|ist|hat|sich|wurde|zum gluck|die haut) ){0,4}(?:nicht(?! nur| mehr| wenig| schlecht)|nichts|niemand|keiner|nie|weder)',
    fillers:
      'ein\\w{0,2}|ist|sind|war|wurde|wird|hat|habe|sich|mich|zu|zum gluck|dabei|irgend\\w+|jegliche\\w?|sichtbar\\w*|wirklich|ernsthaft|direkt|mehr|so|von|anzeichen|unangenehm\\w*|es|dass|auf|der|haut|allergische\\w?',
  }),
  fr: compileNegation({
    preceding: 'pas|aucune?|sans|jamais|ni|rien|rien n|personne n|personne ne|non|anti|moins|zero',
    following:
      '(?:(?:absolument|vraiment|meme|donc) )?(?:pas(?! mal| seulement| qu| que)|jamais|aucunement|personne)',
    fillers:
      'de|d|du tout|une?|a|ai|est|s|se|ete|eu|fait|faire|cause|causer|provoque\\w?|constate|ressenti|sensation|signe|trace|vraiment|gravement|trop|la moindre|le moindre|effet',
  }),
};

/** True when the clause negates the phrase between `startOffset` and `endOffset`. */
export function isNegated(
  normalizedText: string,
  startOffset: number,
  endOffset: number,
  language: Language,
): boolean {
  const { before, after } = NEGATIONS[language];
  const precedingText = normalizedText.slice(
    Math.max(startOffset - CONTEXT_LENGTH, 0),
    startOffset,
  );
  // "N'arrête pas de" means "keeps".
  const isContinuation = /\b(?:arret|cess)\w+ pas de? $/.test(precedingText);
  return (
    (before.test(precedingText) && !isContinuation) ||
    after.test(normalizedText.slice(endOffset, endOffset + CONTEXT_LENGTH))
  );
}
