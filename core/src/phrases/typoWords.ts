import type { Language } from '../marketplaces';

/** Decisive words, in which any single typing error is corrected. A stem ends with "*". */
export const KEYWORDS: Record<Language, string> = {
  en: 'refund* return* cancel* invoice* receipt broken damaged faulty leaking missing wrong arrived arrive received parcel package delivery delivered ordered tracking dispatch* working exchange review* feedback positive discount voucher coupon injur* allergic choked choking burned burnt exploded smoking melted swollen hospital dangerous electric battery reaction bleeding sparked sparks flames scalded breathing shattered stitches fingers rating cracked vomit* swallow* blister* overheat*',
  de: 'rechnung* stornier* erstatt* rückerstatt* zurück* retour* widerruf* kaputt* defekt* beschädig* undicht lieferung geliefert funktioniert bestellung erhalten bestellt bewertung* rezension* gutschein* rabatt* positiv* verletz* verbrannt* explodier* stromschlag* allergisch* erstick* überhitz* gefährlich* qualm* reaktion* versandt verschickt fehlt fehlen falsche feuer rauch geschmolzen geschwollen krankenhaus sterne brennen verschluck* geschnitten ausschlag quaddeln blutet funken flammen',
  fr: 'facture* rembours* annul* retourn* renvoyer défect* endommag* livraison fonctionne commande manquant* étoile* commentaire* réduction positif blessure* blessé brûlure* décharge* allergique* étouff* surchauff* incendie explosé dangereu* réaction* manque cassé fumée flammes urgences saigné étincelle* urticaire hôpital évaluation* oreilles',
};

/** Correct words that are one typing error away from a pattern's word. */
export const PROTECTED_WORDS: Record<Language, string> = {
  en: 'relation spared scaled fames flumes blending spitting striped hopping signed sparingly silver silverfish steaming fillings magenta meted racing smocking messing leading',
  de: 'verhielt reisen feilen flasche flaschen reicht folgen flogen lieder schnelle dunkle beschweren stehende bienen geräts weise gebracht schien gerochen betrieben beschreiben dienen meiden',
  fr: 'relation sainé facture factures facteur fracture expose exposée exposer annuel annuelle poisson montre rédaction planète mètre prévue transporter détient fonction fonctions combine démarche',
};
