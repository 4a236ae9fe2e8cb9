import { BODY_PART, DEPENDANT, RELATIVE } from '../patterns/fr';
import type { CircumstancePatterns } from './circumstancePatterns';

export const FRENCH_CIRCUMSTANCE_PATTERNS: CircumstancePatterns = {
  bodyPart: [
    `(?!(pied|tête|dos|bras|corps) (du|de la|de l) )${BODY_PART}|aisselles|coccyx|estomac|tibia`,
  ],
  affectedPerson: ['(me suis|s est|m a|m ont|lui a|mon|ma|mes|son|sa|ses|au|aux|dans (le|la|l|les)|sur (le|la|les)) ~4 (doigts?|pouce|lèvres?|langue|gencives?|palais|gorge|œil|yeux|paupières?|front|cuir chevelu|peau|dent|joues?(?<=(la|ma|sa|les) joues?)|menton|cuisses?|tibia|orteils?|visage|ouïe)',
'(entends|entend) (mal|moins|plus rien) (à|de l|d une|depuis)|(vois|voit) (trouble|flou|double)|(m|l) a (envoyée?|jetée?|projetée?|fait tomber|mordue?|pincée?|assommée?) (au sol|par terre|à terre|en arrière|contre)|gamelle(?<=pris une gamelle)|estafilade|balafre|(me suis|s est) fait (une?|très) ~1 (?!livrer|rembourser|avoir|plaisir|idée|joie|raison|cadeau|café|thé)(mal|plaie|bosse|bleu|coupure|frayeur)',
'(fils|fille|enfant|bébé|petite?) ~6 (mordu|croqué|léché|en a (mangé|bu))',
`(retir*|enlev*|extraire|sorti*) ~6 de (mon|ma|son|sa) ${BODY_PART}|${RELATIVE} (est|était|est devenue?) (toute? )?rouge(?! de)`,
],
  dependant: [`${DEPENDANT}|nouveau né|jumeaux|bout de chou`],
  victim: [`(et|pendant que|alors que|quand|lorsque|sur|vers|près de) (mon|ma|notre|le) ${RELATIVE}(?! ~5 (triste|déçue?|inconsolable|veut|voulait|voudrait|besoin|ador*|aime*|ouvert|déballé|monté|essayé|première|anniversaire|demande|dit|pense|remarqué|acheté|commandé|attend))`],
  mouth: [
    'bouche|gueule|dans (le|son) nez|narine|sa couche|craché|touss*|(taper|tapes|claques) dans le dos|(mangé|mâchouill*|sucé) ~3 (morceaux?|bouts?|billes?|perles?|piles?|aimants?|rembourrage|peinture)',
'haut le cœur|devenue? (toute? )?(rouge|bleue?|violette?)|cherchait son (air|souffle)',
],
  distress: [
    '(toute?s?|devenue?s?|très|encore|et|est|sont|étaient|était) (rouges?|violette?s?)|écarlate|rougi|douleur*|douloureu*|(fait|ai|a|eu|très|encore|font) mal|lance|fourmill*|picot*|engourdi*|suint*|croûtes?|pus|infect*|bouffie?s?|gonfl*|bosse|boutons(?! (de|du|ne|sont) )|plaques|ampoules?|marques|traces rouges|pèle|pelé|à vif|brûl*|piqu*|larmoi*|pleurent|floue?|siffl*|coupure*|égratign*|griffure*|poignées de|réagi',
    'toute? bleue?|(un|des|gros) bleus?|sale état',
  ],
  illness: [
    'malades?|patraque|barbouillée?|amorphe|abattue?|(ai|a|eu|très|encore) mal(?! (à|au) (comprendre|ouvrir|monter))|douleurs?|crampes?|migraines?|fièvre|trembl*|a rendu|touss*|toux|tête qui tourne|cœur qui|boite(?= depuis)|(plus|à peine) ~1 (marcher|poser le pied|m asseoir|avaler)|pansement|bandage|antidouleur*|béquilles|plâtre|attelle|cortisone|médecin|docteur|vétérinaire|pharmacien*|hurl*|ne mange plus',
    'sueurs?|bav(e|ait|er)|spasmes?|titub*|essouffl*|effets? (secondaires?|indésirables?)|symptômes?|tachycardie',
`mal (à|au|aux) ~1 ${BODY_PART}|douloureu*|infectée?s?|infection|(du|de) pus|ulcère*|aphtes?|lésions?|abcès|conjonctivite|cornée|coup du lapin|ligaments?|tendon|chirurg*|(l|être|fait|faire) opérer|endoscopie|occlusion|ventoline|perfusion|prescrit|diagnostiqu*|oppression|quintes?|éternu*|livide|inconsciente?|cicatris(é|ée|ation)|soins`,
'adrénaline|anapen|epi ?pen',
'(chien|chienne|chiot|chat|chatte|chaton|lapin|hamster|oiseau|poissons?|cheval) ~2 (morte?s?|euthanasiée?)|(fémur|poignet|cheville|clavicule|nez|côtes?|orteil) ~1 (cassée?s?|fêlée?s?)|pris une ~1 (bourre|poignée de châtaignes)|marques rouges|pouls (à|qui)',
'sos médecins|(à|en) (la )?clinique|maison médicale|(pharmacie|médecin) de garde|pédiatre|ophtalmo*|allergologue|dermato|infirmi(er|ère)|réanimation|secours(?<=les secours)',
],
  exposure: [
    '(après|depuis|dès|chaque fois|suite à) ~5 (utilis*|usage|appli*|port(e|é|ée|ées|és|er)|prise?s?|prends|mang*|bu|bois|mise?s?|essay*|touche*|vaporis*|respir*|gélules?|comprimés?|friandises|croquettes|cure)|(m|lui|nous) (a|ont) (donné|rendu|provoqué|causé)|à cause de',
    '(après|depuis) ~3 (dose|cuillère|shampo*|pose)|(minutes|heures?) (après|plus tard)',
  ],
  harmfulAgent: [
    '(eau|huile|thé|café|soupe|lait|cire|colle|liquide|contenu|boisson) (chaude?|bouillante?|brûlante?)|vapeur|acide|tranchante?s?|coupante?s?|rasoir|pointue?s?|éclats?|écharde*|(morceaux?|bouts?) de (verre|métal)|(aiguille|clou|agrafe|ressort|vis|épingle) ~3 (dépass*|plantée?|oubliée?|enfoncée?)|volé|projetée?s?|éjectée?|giclé|claqué|percuté|heurté|atterri',
'liquide|produit chimique|corrosif|en fusion|lame|piles? ~2 (coulé|fui)|éclaboussée?|renversée? sur|coulé sur',
'(m|l|lui) a (touché|frappé|atteint|tapé)',
],
  failure: [
    'cassée?s?|brisée?|rompue?|pétée?|cédé|lâché|craqué|éclaté|fendue?|effondrée?|écroulée?|affaissée?|pliée?|repliée?|refermée?|basculé|renversée?|dérobée?|déchirée?|détachée?s?|détache|décrochée?|dévissée?|déboîtée?|décollée?|arrachée?|s est ouverte?|bloquée?',
'désintégrée?|disloquée?|séparée?|tordue?|sauté',
's est retournée?|chaviré',
],
  fall: [
    `(je suis|j ai|me suis|${RELATIVE} (a|est|s est)) ~1 (tombée?|glissé|atterri|fini (sur|par|au)|basculé|chuté|valdingué|étalée?|retrouvée? (au sol|sur le))|chute|(couru|partie?|filé) sur la route|(centimètres|cm|juste à côté) (de|du) ~1 (${RELATIVE}|tête|berceau)`,
    '(traversé|transpercé) (mon|ma) (pantalon|gant|chaussure|manche|jean)|(à travers|autre bout de) la (pièce|cuisine)|(verre|éclats) partout|(était|jouait|dormait) juste à côté|ose (même )?pas imaginer|de justesse|frôlé|(heureusement|par chance) ~6 (maison|pièce|réveillée?|côté|à temps|lunettes|là)',
'passée? (à travers|au travers|par dessus)|tête la première',
],
  entrapment: [
    '(coincée?s?|prise?s?|bloquée?s?) (entre|sous|derrière)|emmêlée?|entortillée?|piégée?',
  ],
  smallPart: [
    'piles? boutons?|aimants?|billes?|perles?|petite?s? (pièces?|morceaux?|bouts?)|rembourrage',
  ],
  nearMiss: ['failli|manqué (de|d)|(aurait|aurais|auraient) pu|à deux doigts|(très|grosse|belle) (peur|frayeur)|peur de ma vie|sous le choc',
'imaginez|(blessé|blessés|mal) cette fois',
],
  unsafeCondition: ['projetée?s?|éjectée?s?|propulsée?s?|(volé|sauté|partie?) ~2 (au plafond|à travers|comme une)|(couru|partie?|filé|sauvée?|échappée?) (sur|dans|vers) la (route|rue)',
'(chargeur|prise|plastique|câble|adaptateur|il|elle|ça) fond|(voit|vois) ~1 (cuivre|fils)|(cuivre|fils électriques) ~2 (visibles?|sortent|apparaît)|gaine ~4 (ouverte|fendue|coupée|déchirée)|eau ~5 (dans|sur) (la prise|le socle|la multiprise)|restée? ~1 dans la prise|(coup de|pris le|prend le) (jus|courant)|coups de jus',
'(aiguille|épingle|lame de rasoir|clou|agrafe|tesson)s? ~2 (dans|oubliée?|cachée?|dépass*|à l intérieur)|(bords?|angles?|coins?|rebord) ~3 (très|extrêmement|super) (coupants?|tranchants?)',
'toxiques?|amiante|du plomb|salmonelle*|listeria|non déclarée?s?|(noix|arachides?|cacahuètes?|allergènes?|gluten|sésame) ~7 (pas|non) (indiquée?s?|mentionnée?s?|signalée?s?)|rappel (de |du )?produit|risque (de|d) (blesser|tuer|mourir|chute)|(quelqu un|un enfant) (va|pourrait|peut|risque de) ~2 (mal|mourir|tuer)',
'acouphènes?|aveuglée?|œil au beurre noir|(passer|passé|faire|fait) (une|des) radios?|opérée?(?= (du|de la|en urgence))|dent ~1 (cassée|ébréchée|fêlée)|tête sous l eau|bu la tasse',
'(sens|sent|senti|ressens|ressenti) ~2 (courant|électricité|jus)|brûlée?s?|(pas|plus) (sûr|sûre|sécurisée?) pour|raisons? de sécurité',
'(le|du|un) sinistre',
],
  fuel: ['gaz|propane|butane|essence|carburant|éthanol|réchaud|brûleur|détendeur|bonbonne'],
  escape: ['siffl*|fuit|fuite|sent|sentait|odeur|échappe'],
  experience: ['normale?|censée?|pourquoi|inquiét*|depuis|après|maintenant|déjà|était|ai|suis|s est|a (fait|eu|été)|mien|mienne|que faire|rembours*|remplac*'],
  safeguard: ['freins?|sécurité enfants?|(verrou|sangle|soupape|bouchon|harnais|ceinture|barrière|système|cran) de (sécurité|lit)|siège auto|gilet de (sauvetage|natation)|brassards|bouée|arrêt automatique|carter de protection'],
  malfunction: ['(pas|plus|jamais) (répondu|fonctionné|marché|tenu|freiné|enclenchée?|déclenchée?)|(répond*|fonctionn*|march*|tient|tiennent|frein*|enclench*|déclench*) (pas|plus)|dégonflée?s?|réussi à ~1 ouvrir',
'ne (s éteint|se coupe|s arrête) pas',
],
  loadBearing: [
    'échelle|escabeau|marchepied|tabouret|chaise|fauteuil|siège|banc|lit|berceau|balançoire|hamac|harnais|sangle|porte bébé|poussette|vélo|trottinette|pédale|guidon|freins?|selle|corde|mousqueton|barre (de traction|d appui)|barrière|cric|canne|déambulateur|trampoline|coffre de toit',
  ],
  inUse: [
    `(alors|pendant|quand|lorsque|avec) ~3 (${RELATIVE}|j|je|moi) ~3 (était|étais|assise?|dessus|dedans|roulais|montais|dormait)|sur (l autoroute|la route)|dans (l escalier|les escaliers)|en (descente|roulant|pédalant|montant|m asseyant)`,
'pendant (que|l)|sous (moi|mon poids|son poids)|en pleine? (utilisation|séance|exercice)',
'était (assise? )?(dessus|dedans|dessous)',
],
  electricalPart: [
    '(la|une|ma) prise|multiprise|fiche|broches|branch*|chargeur|en charge|recharge|adaptateur|câble|cordon|fil|batterie|piles?|transfo*|alimentation|rallonge|interrupteur|radiateur|chauffage|chauffante?|appareil|usb|moteur|lampe|sèche cheveux|grille pain',
  ],
  heatDamage: [
    '(devenue?|était) (marron|noire?|molle|mou)|ramolli*|bruni*|noirci*|(traces?|taches?|marques?) (noires?|brunes?|marron)|suie|déformée?|cloqué|rougeoi*|chauffe (trop|beaucoup|très|fort)|(devient|devenue?|est|était) ~2 (chaude?|bouillante?)|âcre|drôle d odeur|odeur (bizarre|étrange|suspecte|de plastique chaud)|siffl*|doublé de volume',
'(sent|sente|sentait) le (plastique|caoutchouc)|grésill*|crépit*',
'incandescente?|chauffé',
'(toute?|complètement) noire?|commencé à sentir|chauffe',
'éclaté|pété',
'soudée?s?|par la chaleur',
],
  discharge: ['un ~1 (éclair|flash|clac|claquement|boum|pop|arc)|fait (boum|pop|paf|pschitt)',
'(gros|grand|un) (boum|bang|pet|bruit sec)',
],
  powerLoss: [
    '(plus|coupure|panne) (de|d) (courant|électricité)|compteur|tableau électrique|toute? (la maison|l appartement)|dans le noir',
  ],
  eating: [
    'croqu*|mordu|mordant|mâch*|en (mangeant|buvant)|bouchée|dans (ma|mon|la|le|les|son|sa) (nourriture|boisson|céréales|biscuit|barre|assiette|biberon|bouche)',
    'mang*|aval*|suc(é|er)',
'petit pot|nourriture|lait en poudre|céréales|compote|purée|croquettes',
'tétait|téter|suçait|mordill*|buvait|grignot*',
],
  foreignObject: [
    '(morceaux?|bouts?|éclats?|fragments?|débris|copeaux) (de|d) (verre|métal|plastique|fil|fer|os)|(un|une) (caillou|clou|vis|agrafe|aiguille)|asticots?|quelque chose de (dur|coupant)|corps étranger',
  ],
};
