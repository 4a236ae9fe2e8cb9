import type { SafetyPatterns } from '../hazards';

export const BODY_PART =
  '(doigts?|pouce|index|mains?|paume|poignets?|bras|jambes?|pieds?|talons?|orteils?|genoux?|chevilles?|visage|figure|lèvres?|bouche|langue|gencives?|palais|gorge|œil|yeux|paupières?|oreilles?|lobes?|nez|tête|front|cuir chevelu|cou|nuque|poitrine|dos|peau|dents?|joues?|menton|cuisses?|coude|épaules?|hanche|côtes|pattes?|ventre|corps)';
export const DEPENDANT =
  '(fils|fille|enfants?|bébé|nourrisson|garçon|(mon|ma|le|la|notre) petite?|nièce|neveu|chien|chienne|chiot|chat|chatte|chaton)';
export const RELATIVE = `(femme|mari|épouse|époux|compagne|compagnon|mère|père|${DEPENDANT})`;
const REFLEXIVE =
  '(me suis|s est|c est|se sont|m a|m ont|l a|lui a|m être|failli (me|se)|nous sommes)';
const WOUNDED =
  '(coupée?s?|couper|entaill*|brûlée?s?|brûler|pincée?|pincer|piquée?|écorch*|griffée?|éraflée?|fait (très )?mal)';
const SYMPTOM =
  '(éruptions?|urticaire|démange*|gratte|grattent|rougeurs?|irritations?|irritée?s?|gonflements?|enflée?s?|œdème|cloques?|inflammation|eczéma|picotements?)';
const ELECTRICAL_PART = '(batterie|piles?|chargeur|prise|câble|adaptateur|transformateur|fiche)';

export const FRENCH_SAFETY_PATTERNS: SafetyPatterns = {
  injury: [
    'blessure*|blessé*|plaie|saigné|saigner|saignait|saignement*|saignent|(du|en|de|au) sang|entaille|hématome*|ecchymose*|entorse|fracture|commotion|traumatisme|brûlure*|ébouillant*|évanoui*|perdu connaissance|malaise|accident',
    `(?!c est coup)${REFLEXIVE} ~1 ${WOUNDED}(?! tout seul| toute seule| au bout)|(me|se) (coupe|brûle|pince) (le|la|les|avec|dessus)`,
    `(${WOUNDED}|coincée?|écrasée?|ouverte?|tordue?|foulée?|cognée?|tranchée?|transpercée?|arrachée?) (le|la|les|l|un|une|au|aux|à la|à l|mon|ma|mes|son|sa|ses) ${BODY_PART}|${REFLEXIVE} cassée? (le|la|une?) ${BODY_PART}|a ${WOUNDED} (mon|ma|notre) ${RELATIVE}`,
    `(coupures?|écharde|éclat|bosse|bleus?) ~2 (au|à la|à l|dans le|dans la|dans l|sur (le|la|son|sa|mon|ma)) (?!dos|pied)${BODY_PART}|(profonde|grosse|belle|vilaine) coupure|coupure profonde|${BODY_PART} ~3 (coincée?s?|écrasés?|pincée?s?) dans`,
    `(sauté|giclé|projetée?s?|éclaté|claqué|reçu|frappée?|fouetté|volé) ~4 (au|dans|en plein|en pleine|à la|sur) ~1 (visage|figure|œil|yeux|tête)`,
    'électrocut*|électris*|décharges? électriques?|choc électrique|(pris|reçu|prend|prends|senti|reçois|donne|envoyé) ~2 (décharges?|coup de jus|châtaigne|le jus)',
    'hôpital|hospitalis*|urgences|ambulance|samu|antipoison|anti poison|points? de suture|certificat médical|arrêt de travail|antibiotique*|(chez le|chez un|consulter? (un|le|mon)|voir (un|le)|vu (un|le)|appeler? (un|le)) (médecin|docteur|vétérinaire|véto|dentiste|dermato*|pédiatre|15)|dû consulter',
    `(je suis|${RELATIVE} ~4 est) ~1 tombée?|fait (une )?~1 (chute|tomber (mon|ma) ${RELATIVE})|(j ai|${RELATIVE} a) (chuté|glissé|failli tomber)|retrouvée? (par|à) terre`,
    `(effondrée?|écroulée?|cédé|basculé|renversée?|tombée?|repliée?) ~2 (sous|sur|avec|à côté de) (moi|lui|mon poids|(mon|ma|notre|le) ${RELATIVE})|(effondrée?|écroulée?|cédé|lâché|cassée?|détachée?|ouverte?) ~1 ((alors|pendant|quand) ~5 (assise?|dessus|dedans|roulais)|en roulant|en pleine (route|descente|course))|(éclaté|brisée?) (dans|entre) (ma|mes|sa|ses|la|les) mains?|freins? ~2 lâché`,
    `(bouillante?|brûlante?) ~5 sur ~1 (${BODY_PART}|moi)|(aurait|aurais) pu ~2 (grave|tuer|mourir|dramatique|mal finir|mal tourner|perdre un)|failli ~2 (mourir|tuer|perdre un|recevoir|écraser)|heureusement ~5 blessé*`,
    'dangereu*|danger|(problème|défaut|risque) (de|pour la) (sécurité|santé)|fils? ~3 (dénudés?|à nu|apparents?)',
    'vomi*|diarrhée*|nausée*|vertiges?|intoxi*|empoisonn*|palpitations|convulsion*|(maux|mal|crampes|douleurs) (de|d|au|à la|à l) (ventre|estomac|tête)|monoxyde|(rendue?s?|tombée?s?) ~1 malades?|malades? ~4 (après|depuis)|(après|depuis) ~9 malades?',
    '(morceaux?|bouts?|éclats?|débris) de (verre|métal|plastique|fer) dans ~3 (pot|nourriture|poudre|boisson|thé|purée|compote|croquettes|bouche|sachet)|(odeur|fuite) de gaz|sent le gaz',
  ],
  allergy: [
    'réactions? (allergique*|cutanée*)|(fait|eu|provoqué|déclenché|développé|donné|causé) ~3 (allergie*|réaction)|anaphyla*|antihistamini*|crise d asthme|quincke',
    '(mal|difficultés?|peine) (à|a|pour) respirer|(plus|pas) (à )?respirer|(gêne|détresse|difficultés?) respiratoire*',
    '(perds|perdu|perte de|chute de) ~1 cheveux (par|après|depuis)',
  ],
  fire: [
    '(pris|prit|prise|prend|prendre|un|gros|mis le|mettre le|en|départ de|début de) feu|incendie|flammes|enflamm*|flamb*|embras(é|ée|er)|extincteur|pompiers|fumée*|fume|fumer|fumait|étincelle*|fondue?s?|fondre|cramée?s?|cramer|carbonis*|calcin*|roussi',
    'explose|explosée?s?|exploser|explosion|détonation|surchauff*|court circuit*',
    '(odeur|sent|sentait|senti|sentir|pue) ~4 (brûlée?|chaud)|(a|ont|failli|à) (brûlé|brûler)|traces? de brûlé',
    `(tellement|si|trop) chaude? ~7 (toucher|tenir)|chauffe (tellement|énormément|anormalement|dangereusement)|(devient|devenue?|est|était) ~1 brûlante?|${ELECTRICAL_PART} ~4 (gonfl*|bombée?|noirci*|brûlée?|grésill*|crépit*|(très|extrêmement) chaude?)`,
    'disjonct*|sauter ~1 (plombs|fusibles?|compteur|courant)|(plombs|fusibles?) ~1 sauté',
  ],
  choking: [
    'étouff*|étrangl*|suffoq*|asphyxi*|fausse route|heimlich|devenue? (toute? )?bleue? et',
    `(${DEPENDANT}|il|elle) ~7 (avalée?s?|ingérée?|inhalé*|recraché*)|(failli|manqué) ~2 avaler|avalé (un|une) ~1 (morceau|bout|pièce|pile|aimant|bille)`,
    `(coincée?|bloquée?) dans ~1 (gorge|nez|trachée)|autour (de son|du) cou de|autour de son cou|(dans|de) sa bouche|(dans|de) la bouche de|${DEPENDANT} ~4 mise?s? ~3 (dans la|à la|en) bouche`,
  ],
  symptom: [
    SYMPTOM,
    `${BODY_PART} ~3 (gonflée?s?|gonfler|(toute?s?|devenue?s?|est|sont) rouges?|brûle|brûlent|brûlait|brûlaient|pique|piquent|pèle|en feu|à vif|infectée?s?|doublé de volume)|(brûle|brûlait|pique|irrite) ~2 ${BODY_PART}|(boutons|plaques|ampoules) ~1 (sur|au|aux|dans) ~2 ${BODY_PART}|me (brûle|brûlait)`,
    '(plaques?|boutons|taches) rouges?|(couverte?s?|plein|pleine|donné) (de|des) (boutons|plaques)',
  ],
  attribution: [
    'provoqu*|causé|déclench*|donné|donne|m a (fait|brûlé|irrité)|(ai|a) eu|apparue?s?|retrouvée?|pire|empiré|aggravé|(après|depuis|dès) ~4 (utilis*|appli*|port*|prise|minutes)',
  ],
  harmless: [
    '(détecteurs?|alarmes?) (de |d )?(fumée|incendie|monoxyde)(?! ~3 déclench*)|(verres?|gris|saumon|paprika|noir|goût) fumée?s?|fumée de cigarette|(chocolats?|bougies?|savons?|bonbons|baume|beurre|glaçons|crème) ~4 (fondue?s?|fondre)|arrivée?s? ~1 fondue?s?|(à|pour|une|la) fondue|faire fondre|(prix|budget|délais?|carton|colis|emballage) ~2 explos*|par accident|camion de pompiers|son ~2 étouffé',
    '(étais|été|suis) (hospitalis*|à l hôpital) ~8 (délai|retour*|retirer|récupérer)',
    `(contre|soulage*|apaise*|calme*|atténue*|réduit|diminue*|évite*|traite*|soigne*|stoppe*|sujette? (à|aux)|souffre d|fini les) ~3 ${SYMPTOM}( (et |ou )?(les )?${SYMPTOM})?|(idéale?|parfaite?|efficace|adaptée?|convient|achetée?) ~2 (pour|aux|sur) ~3 ${SYMPTOM}`,
    `${SYMPTOM} ((a|ont|est|sont|se|s|vite|presque|complètement|totalement) ){0,4}(disparue?s?|diminué|cessé|calmée?s?|apaisée?s?|atténuée?s?)`,
    `(peut|peuvent|risque) (t )?(il|elle|ils|elles) ~1 (surchauffer|exploser|fondre|prendre feu|(provoquer|causer|donner) ~1 (${SYMPTOM}|réactions? allergique*))`,
    '(est (ce|il|elle)|sont (ils|elles)|est ce que ~3 (est|sont)) dangereu*|(y a t il|existe t il|présente t (il|elle)) ~1 (danger|risques? (de|d) \\w+( allergique)?)|(protection|sécurité|protégée?) ~2 (surchauffe*|courts? circuits?)',
    `peaux? (sensibles?|sèches?|grasses?|matures?|mixtes?|claires?)|(cassée?|restée?) (dans|entre) (la|les|mes) mains?|trop (serrée?s?|grande?s?|petite?s?|larges?) ~3 ${BODY_PART}|${BODY_PART} ~3 (douce|doux|lisse|magnifiques?|belle|beaux)|assez (tranchante?|chaude?)|pas ~2 (chaude?|tranchante?|coupante?)|mains? propres?|(un|le) (pied|bras) (est|était|a|s est)(?= (cassé|fendu|tordu|abîmé|cédé|lâché|arrivé|détaché))`,
`(conseillée?|recommandée?|prescrite?) par ~1 (médecin|docteur|vétérinaire|pharmacien*)|suis (médecin|vétérinaire|pharmacien*)|(contre|pour|soulage*|calme*) ~1 (douleurs?|crampes?|migraines?|toux|(mal|maux) de \\w+)|(été|étais) malade ~8 (délai|retour*|retirer|récupérer|retard)|(pour|offerte? à) (mon|ma|notre) ~1 ${DEPENDANT}|(ai|a|eu) (du )?mal à(?! (la|l|respirer))|(ai|a) mal (lu|vu|compris|choisi|regardé|mesuré|saisi|été)|très mal (emballée?|fini*|conçue?|cousue?|protégée?)|(marche|fonctionne|ferme|tient) très mal|vos soins|(de|les|des|mes) soins`,
'prise en main|seconde main|coup d œil|mains vides|sous la main|au dos',
`(pour|convient pas à|adaptée? à|va pas à) (mon|ma|mes) ${BODY_PART}|à mes yeux|crois pas mes yeux|croise les doigts|(reconnaît|détecte) ~2 ${BODY_PART}|(glisse|tient|pénètre) ~3 ${BODY_PART}|(miracles?|merveilles?|du bien) (sur|à|pour) (mon|ma|mes) \\w+|(ma|la|en|autre|mauvaise) langue (française|anglaise|maternelle|du|de la)|dans (ma|la bonne) langue`,
],
};
