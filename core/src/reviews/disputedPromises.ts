import type { Listing } from '../listing';
import { ASPECT_IDS, type AspectId, type DisputedPromise } from '../review-results';
import { foldText, tokenize } from '../text';
import { getTokenRange } from './parseClauses';
import { createPhraseMatcher, splitPhrases } from './phraseMatcher';

/** What a listing says, in English, German or French, that a complaint about the aspect contradicts. */
const PROMISES: Partial<Record<AspectId, string>> = {
  effectiveness: `highly/100 effective, fast acting, instant/guaranteed/visible results/relief, hochwirksam*, hocheffektiv*, sofortwirkung, wirkt sofort/zuverlässig,
    très/ultra efficace*, efficacité prouvée/garantie/immédiate/maximale, résultats visibles/garantis`,
  durability: `durable, unbreakable, shatterproof, heavy duty, long lasting, built to last, sturdy, rustproof, langlebig*, bruchsicher*, bruchfest*, unzerbrechlich*,
    robust*, rostfrei*, incassable*, solide*, ultra résistant*`,
  quality:
    'premium/high/top/professional quality, hochwertig*, premiumqualität, premium/höchste qualität, haute qualité, qualité supérieure/premium/professionnelle',
  leaks:
    'leakproof, leak/spill proof/free, watertight, waterproof, wasserdicht*, imperméable*, no leaks/drips, auslaufsicher*, 100/absolut dicht, tropffrei*, étanche*, anti/sans/aucune fuite*',
  smell: `odourless/odorless/unscented, odour/odor/fragrance free, no smell/odour, geruchlos*/geruchsneutral*/geruchsfrei*, parfümfrei*, ohne duftstoffe/parfüm,
    inodore*, sans odeur*/parfum`,
  taste:
    'delicious, great tasting, no aftertaste, no metallic taste, geschmacksneutral*, lecker*, délicieu*, sans goût',
  texture:
    'non greasy/sticky, fast/quick absorbing, absorbs quickly, nicht fettend*, zieht schnell ein, non gras*/collant*, pénètre rapidement, absorption rapide',
  skinReaction:
    'hypoallergen*, for sensitive skin, non irritating, hautverträglich*, für empfindliche/sensible haut, peaux sensibles',
  size: 'true to size, one size fits, fits all/most, extra large, größengetreu, passt in/auf jede*/alle, extra groß*, taille universelle',
  weight:
    'lightweight, ultralight, ultra light/léger/légère, ultraleicht*/federleicht*, léger/légère',
  colour: 'colourfast, fade resistant, farbecht*, lichtecht*, ne déteint pas',
  comfort: 'comfortable, ergonomi*, bequem*, tragekomfort, confortable*',
  noise: 'quiet, silent, noiseless, leise*, flüsterleise*, geräuschlos*/geräuscharm*, silencieu*',
  stability:
    'non/anti slip, stable, wobble free, rutschfest*, standfest*, kippsicher*, antidérapant*',
  easeOfUse:
    'easy to use/apply, einfache anwendung/bedienung/handhabung, kinderleicht*, facile* à/d utiliser/utilisation/appliquer',
  setup:
    'easy to install/assemble, easy/quick assembly/installation/setup, einfache/schnelle montage/installation, facile* à installer/monter, montage/installation facile',
  cleaning:
    'easy to clean, dishwasher safe, machine washable, leicht zu reinigen, spülmaschinenfest*/spülmaschinengeeignet*, facile* à nettoyer, passe au lave vaisselle',
  compatibility: 'universal*, universel*, compatible with all, compatible avec tous',
  ingredients: '100 natural/pure/natürlich*/rein*/naturel*/pur, all natural',
};

const NEGATORS = ['not', 'nicht', 'pas', 'non'];

const matchPromises = createPhraseMatcher(
  ASPECT_IDS.flatMap((aspectId) =>
    splitPhrases(PROMISES[aspectId] ?? '').map((phrase) => [phrase, aspectId] as const),
  ),
);

function listFields({
  title,
  highlights = '',
  bullets = [],
  description = '',
}: Listing): DisputedPromise[] {
  return [
    { field: 'title', text: title },
    { field: 'highlights', text: highlights },
    ...bullets.map((text): DisputedPromise => ({ field: 'bullets', text })),
    { field: 'description', text: description },
  ];
}

/** Returns the most prominent phrase of `listing` that complaints about `aspectId` contradict. */
export function findDisputedPromise(
  listing: Listing,
  aspectId: AspectId | undefined,
): DisputedPromise | undefined {
  return listFields(listing).flatMap(({ field, text }) => {
    const tokens = tokenize(text);
    const words = tokens.map((token) => foldText(token.text));
    return matchPromises(words)
      .filter(
        ({ value, firstWordIndex }) =>
          value === aspectId && !NEGATORS.includes(words[firstWordIndex - 1] ?? ''),
      )
      .map(({ firstWordIndex, lastWordIndex }) => {
        const { startIndex, endIndex } = getTokenRange(
          tokens.slice(firstWordIndex, lastWordIndex + 1),
        );
        return { field, text: text.slice(startIndex, endIndex) };
      });
  })[0];
}

/** Returns undefined unless `quote` occurs verbatim in a public field of `listing`. */
export function locateListingQuote(listing: Listing, quote: string): DisputedPromise | undefined {
  const text = quote.trim();
  const field = listFields(listing).find((candidate) => candidate.text.includes(text))?.field;
  return text && field ? { field, text } : undefined;
}
