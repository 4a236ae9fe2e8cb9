import { anyOf } from '../../text';
import { KNOWN_BRANDS } from './brands';
import { createReplacementPattern, type ClaimPattern } from './types';

const DURATION = anyOf`(?:\d{1,4}|un|deux|trois|quatre|cinq|six|dix|douze|trente) ?(?:ans?|années?|mois|jours|nuits), à vie`;
const ALL = anyOf`100 ?% ?`;
const ENVIRONMENT = anyOf`l' ?environnement, la planète, la nature, notre (?:planète|environnement)`;
const ECOLABEL = anyOf`[eé]colabel (?:européen|ue), eu ecolabel, nf environnement`;
const TRADEMARK_OPTIONS = {
  notAfter: anyOf`\b(?:compatibles?(?: avec)?|(?:rechange|accessoires?|adaptée?s?) pour|véritable|marque)\s`,
  notBefore: anyOf`\s?®`,
};

/** Promotions, guarantees, green claims, trademarks and textile names. */
export const FRENCH_COMMERCIAL_PATTERNS: ClaimPattern[] = [
  {
    ruleId: 'promotionalClaim',
    phrase: anyOf`
      best ?sellers?, (?:meilleures?|top)(?: des)? ventes?, l(?:e|a|es) (?:plus vendue?s?|mieux notée?s?), leader (?:du marché|mondial|européen), choix d'amazon, préférée?s? des français,
      élue? (?:meilleure? )?produit(?: de l'année)?, (?:livraison|expédition|envoi|(?:frais de )?port) (?:gratuite?s?|offerte?s?|rapide|express), franco de port,
      en promo(?:tion)?, (?:code )?promos?, (?:en )?soldes, en solde, déstockage, ventes? flash, black friday, prime day, bon plan, bonne affaire,
      offres? (?:spéciales?|limitées?|exceptionnelles?|exclusives?|promotionnelles?|de lancement|découverte|à durée limitée),
      (?:meilleurs?|petits?|bas) prix, prix (?:bas|réduits?|cassés?|imbattables?|choc|mini|spécial|de lancement|abordables?|attractifs?|avantageux|compétitifs?), pas ch(?:er|ère)s?, l[ea] moins ch(?:er|ère),
      (?:meilleur|excellent|bon) rapport qualité[\s/-]{1,3}prix, meilleure qualité, \d{1,2} ?% de (?:remise|rabais|réduction(?! d)), (?:code|bon) de réduction,
      (?:stocks?|quantités?) limitée?s?, jusqu'à épuisement(?: des stocks)?, dernière chance, n'attendez plus, profitez en,
      (?:achetez|commandez)(?: l(?:e|a|es))?(?: vôtres?)? (?:dès )?(?:maintenant|aujourd'hui|vite), ajoute[rz](?: l(?:e|a|es))? (?:au|à votre) panier,
      (?:cadeaux?|échantillons?|e ?books?|bonus) (?:gratuite?s?|offerte?s?), (?:\+ ?)?\d{1,2} (?:gratuite?s?|offerte?s?), offerte?s?(?! (?:par|à|aux?|en|comme|pour|dans)\b)`,
  },
  {
    ruleId: 'promotionalClaim',
    phrase: anyOf`n ?[°o]\.? ?1, numéro (?:1|un), # ?1`,
    notAfter: anyOf`(?:taille|modèle|couleur|teinte|réf|type|étape|tome|conseil|filtre)\.?:? ?`,
    notBefore: anyOf`[.,/-]\d`,
  },
  {
    ruleId: 'promotionalClaim',
    phrase: anyOf`meilleure?s?, l(?:e|a|es) plus \w+`,
    partner: anyOf`(?:du|sur le) marché, sur amazon, (?:au|du) monde`,
  },
  {
    ruleId: 'refundGuarantee',
    phrase: anyOf`
      (?:garantie )?${ALL}?satisfaite?s? ou (?:100 ?% |intégralement )?(?:remboursée?s?|échangée?s?), remboursement (?:intégral|complet|total|garanti|immédiat|sans condition|sous \d+ jours|ou (?:un )?(?:remplacement|échange)),
      (?:remplacement|échange) ou (?:un )?remboursement, garantie (?:de )?(?:remboursement|satisfaction|qualité), (?:nous )?vous rembours(?:ons|erons), intégralement remboursée?s?,
      ${ALL}?(?:satisfaction|qualité|résultats?|efficacité) (?:client |est )?${ALL}?garantie?s?, 100 ?% (?:de )?satisfaction, (?:achat|essai|essayez|achetez)(?: l[ea])? sans risques?,
      retours? gratuits?, argent (?:remboursé|rendu), achetez en toute confiance`,
  },
  {
    ruleId: 'warrantyTerms',
    phrase: anyOf`garantie?s? (?:(?:fabricant|constructeur|limitée|de|pendant|:) ){0,3}(?:d')?${DURATION}, ${DURATION} de garantie, garantie (?:du )?(?:fabricant|constructeur|commerciale),
      notre garantie, (?<=^[^\w]{0,4})garantie(?=\s?[:】–-])`,
  },
  {
    ruleId: 'carbonNeutralClaim',
    phrase: anyOf`neutres? (?:en (?:carbone|co2)|pour le climat), neutralité (?:carbone|climatique), (?:carbone|co2|climatiquement) (?:neutres?|compensée?s?), zéro (?:carbone|émissions?), compensation carbone`,
  },
  {
    ruleId: 'greenClaimFrance',
    phrase: anyOf`
      bio ?dégradab\w+, respect(?:ueu(?:x|ses?)|e|ent|ant)? (?:(?:de )?(?:\w+ ){1,2}et )?(?:de )?${ENVIRONMENT}, [eé]co ?friendly, amie?s? de ${ENVIRONMENT},
      (?:bon(?:ne)?s?|meilleure?s?|sans danger|sûre?s?|dou(?:x|ces?)|inoffensi(?:f|ve)s?) pour (?:(?:\w+ ){1,2}et (?:pour )?)?${ENVIRONMENT}`,
  },
  {
    ruleId: 'greenClaimEu',
    phrase: anyOf`
      écolo(?:giques?|giquement)?, éco ?(?:responsables?|conçue?s?|conception), zéro déchet, (?:préserv|prot[eé]g)\w+ (?:de )?${ENVIRONMENT}, (?:geste|durables?) pour ${ENVIRONMENT},
      (?:développement|agriculture|sources?|production|approvisionnement|culture|mode de vie|gestion|démarche|consommation) durables?, (?:gérée?s?|sourcée?s?|cultivée?s?|produite?s?) (?:durablement|de (?:manière|façon) durable),
      (?:faible|rédui\w+|limit\w+) (?:l'|votre |son |notre )?(?:impact|empreinte) (?:environnementale?|carbone|écologique), (?:produit|choix|alternative) verte?, respectueu(?:x|ses?) des océans`,
    notNear: ECOLABEL,
  },
  createReplacementPattern(
    'protectedTrademark',
    {
      '(?:bouteille )?thermos': 'bouteille isotherme',
      'frisbees?': 'disque volant',
      'cross ?fit': 'entraînement fonctionnel',
    },
    TRADEMARK_OPTIONS,
  ),
  createReplacementPattern(
    'genericTrademark',
    {
      'velcros?': 'auto-agrippant',
      téflon: 'PTFE',
      'plexiglass?': 'verre acrylique',
      'tupperwares?': 'boîte alimentaire',
      'jacuzzis?': 'bain à remous',
      'sopalins?': 'essuie-tout',
      'caddies?': 'chariot',
      '(?<=(?:au|un|le|votre) )kärcher': 'nettoyeur haute pression',
      kleenex: 'mouchoirs en papier',
      'cotons? tiges?': 'bâtonnets ouatés',
      'cocottes? minute': 'autocuiseur',
      'post its?': 'notes adhésives',
      '(?<=(?:du|de|un|le) )scotch': 'ruban adhésif',
      'k way': 'coupe-vent',
      'placo(?:plâtre)?': 'plaque de plâtre',
      jenga: 'tour infernale',
    },
    TRADEMARK_OPTIONS,
  ),
  {
    ruleId: 'brandComparison',
    phrase: anyOf`
      (?:(?:similaire|semblable|comparable|identique|équivalente?|alternative)s? (?:à|au)|inspirée?s? (?:de|par)|(?:mieux|meilleure?|moins ch(?:er|ère)|aussi \w+) que|style|façon|imitation|dupe|réplique|effet) ${KNOWN_BRANDS}`,
  },
  { ruleId: 'ceAdvertising', phrase: anyOf`(?:certifiée?s?|certification|homologuée?s?) ce` },
  {
    ruleId: 'bambooTextile',
    phrase: anyOf`(?:fibres? de|tissu(?: en)?) bambou, (?<=% ?)bambou`,
    productContext: anyOf`chaussette, serviette, drap, shirt, boxer, culotte, lingette, couche, pyjama, housse, taie, textile, tissu, coton, élasthanne`,
    notNear: anyOf`viscose, lyocell`,
    replacements: { '(?:fibres? de )?bambou': 'viscose' },
  },
  createReplacementPattern(
    'fibreName',
    { '(?<=% ?)(?:spandex|lycra)': 'élasthanne' },
    { notNear: 'élasthanne' },
  ),
];
