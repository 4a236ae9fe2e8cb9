import type { Language } from '../marketplaces';
import { createStemTest } from '../text';

/** Audiences, occasions, materials and properties, by which shoppers narrow any search. */
const SHOPPER_WORDS: Record<Language, string> = {
  en: `
    men women ladies boys girls kids child children baby toddler teen adult senior unisex dog cat pet beginner
    gift birthday christmas wedding party halloween easter travel camping hiking gym sport running yoga office school kitchen bathroom bedroom
    garden car outdoor indoor summer winter
    wood wooden metal steel aluminium glass ceramic plastic silicone rubber leather cotton wool linen silk fleece bamboo
    organic vegan waterproof wireless cordless bluetooth rechargeable electric solar portable foldable adjustable reusable washable
    insulated magnetic mini petite tall slim oversized vintage funny
    cute casual formal modern rustic boho lace velvet satin denim mesh acrylic brass copper foam canvas floral striped
    heated padded hooded sleeveless inflatable disposable digital dimmable unscented clear`,
  de: `
    herren männer damen frauen jungen mädchen kinder baby kleinkind teenager erwachsene senioren unisex hunde katzen anfänger
    geschenk geburtstag weihnachten hochzeit party halloween ostern reise camping wandern fitness sport laufen yoga büro schule küche bad
    schlafzimmer garten auto fahrrad outdoor außen innen sommer winter
    holz metall edelstahl aluminium glas keramik kunststoff silikon gummi leder baumwolle wolle leinen seide fleece bambus
    bio vegan wasserdicht kabellos bluetooth aufladbar elektrisch solar tragbar faltbar klappbar verstellbar wiederverwendbar waschbar
    isoliert magnetisch auslaufsicher rutschfest spülmaschinenfest mini vintage lustig`,
  fr: `
    homme femme garçon fille enfant bébé ado adulte senior unisexe chien chat débutant
    cadeau anniversaire noël mariage fête halloween pâques voyage camping randonnée fitness sport course yoga bureau école cuisine bain
    chambre jardin voiture vélo extérieur intérieur hiver
    bois métal acier inox aluminium verre céramique plastique silicone caoutchouc cuir coton laine lin soie polaire bambou
    bio vegan étanche imperméable bluetooth rechargeable électrique solaire portable pliable réglable réutilisable lavable
    isotherme magnétique antidérapant mini vintage humour`,
};

export const isShopperWord = createStemTest(SHOPPER_WORDS);
