import { anyOf } from '../../text';
import type { ClaimPattern } from './types';

const DISEASE = anyOf`
  acné, alopécie, alzheimer, aphtes?, arthrite, arthrose, asthme, bronchites?, canal carpien, conjonctivites?, constipation, cystites?, dépression,
  derm(?:at)?ites?, dermatoses?, diabète, diarrhées?, eczémas?, fasciite, fibromyalgie, gingivites?, hallux valgus, hémorroïdes, hernies?, herpès,
  hypertension, insomnies?, kératose, lombalgies?, migraines?, (?:onycho)?mycoses?, ostéoporose, pied d'athlète, psoriasis, rhumatismes?,
  rosacée, sciatique, scoliose, sinusites?, tendinites?, urticaire, varices, verrues?, zona, acouphènes, infections? (?:fongiques?|urinaires?|cutanées?)`;
const SYMPTOM = anyOf`
  ${DISEASE}, allergies, anxiété, ballonnements, brûlures, cancers?, coliques, courbatures, crampes, démangeaisons?, douleurs?, entorses?, fièvre,
  grippe, jambes lourdes, infections?, inflammations?, maladies?, ma(?:l|ux) de (?:tête|dos|gorge|ventre|dents), nausées?, œdèmes?, plaies?, prurit, rhumes?,
  ronflements?, symptômes?, toux, chute de(?:s)? cheveux, éruptions cutanées, érythèmes?, affections? (?:cutanées?|de la peau)`;
const TREATMENT = anyOf`
  guéri\w+, soign(?:e|ent|er), trait(?:e|ent|er|ant|ements?), soulag\w+, apais\w+, calm(?:e|ent|er|ante?), atténu\w+, rédui\w+, diminu\w+, prévien\w+, préven(?:ir|tion),
  combat\w*, élimin\w+, stopp\w+, remèdes?, contre, en cas d[e']`;
const WARNING = anyOf`ne pas utiliser, déconseillé, consulte[rz], avis médical, ne convient pas`;

const MICROBE = anyOf`bactéries?, bactérienne, germes, virus, microbes, micro ?organismes, moisissures?, algues`;
const PEST = anyOf`
  insectes?, nuisibles, parasites?, mites?, moustiques?, mouches?, moucherons?, puces, tiques?, fourmis?, guêpes?, frelons?, cafards?, blattes?, araignées?,
  acariens?, punaises?, poux, larves, rongeurs?, rats?, souris, taupes, limaces?, termites?, pucerons?, teignes, ravageurs, mauvaises herbes`;
const BIOCIDE = anyOf`
  anti ?(?:bactérien(?:ne)?s?|microbien(?:ne)?s?|vira(?:le?s?|ux)|${MICROBE}|${PEST}), désinfect\w+, répulsi(?:f|ve)s?, insectifuges?, antiparasitaires?,
  (?:insecti|bio|fongi|bactéri|viru|germi|rati|souri|acari|larvi|herbi|levuri|algi)cides?, bactériostatiques?, désherbants?`;
const NEGATION = anyOf`
  \b(?:sans|aucune?|ni|non|pas|exempte?s?|zéro|0 ?%) (?:(?:de|aucun|produits?|substances?|agents?|utiliser|utilisation|ajout|\w+,|\w+ (?:ou|et)) ){0,4}(?:d')?`;

export const FRENCH_FOOD_CONTEXT = anyOf`compléments? alimentaires?, supplement, gélules, gummies, tisane, infusion, \bthé (?:vert|noir|bio|détox|minceur), superaliment, grocery, dose journalière`;

/** Medical, health and biocide wording, which only an authorised product may use. */
export const FRENCH_REGULATED_PATTERNS: ClaimPattern[] = [
  { ruleId: 'medicalClaim', phrase: TREATMENT, partner: SYMPTOM, notNear: WARNING },
  {
    ruleId: 'medicalClaim',
    phrase: anyOf`
      anti ?(?:inflammatoires?|douleurs?|démangeaisons?|grattage|septiques?|myco[st]iques?|prurigineu\w+|dépresseurs?|ronflements?|${DISEASE}), antalgiques?, analgésiques?,
      cicatris(?:ante?s?|ation|er?), guéri(?:t|r|ssent|son), (?:vertus|propriétés|effets?) (?:thérapeutiques?|médicinales?|curati(?:f|ve)s?), fait baisser (?:la tension|le cholestérol)`,
    notAfter: NEGATION,
    notNear: anyOf`${WARNING}, \b${PEST}\b`,
  },
  {
    ruleId: 'medicalClaim',
    phrase: anyOf`anti ?fongiques?`,
    productContext: anyOf`peau, ongle, pied, crème, pommade, cuir chevelu, corps`,
    notAfter: NEGATION,
  },
  {
    ruleId: 'medicalClaim',
    phrase: DISEASE,
    notAfter: anyOf`(?:tendance|sujet(?:te)?s?) (?:[\w']+,? ){0,4}(?:l')?`,
    notNear: WARNING,
  },
  {
    ruleId: 'healthClaim',
    phrase: anyOf`
      détox\w*, brûle(?:urs?)? (?:de |les )?graisses?, coupe faim, élimin\w+ (?:les|des) toxines, perd(?:re|ez) (?:jusqu'à )?\d+ ?(?:kg|kilos),
      (?:renfor[cç]|boost|stimul|amélior|accél[eé]r|activ|favoris)\w+ (?:l'|(?:le|la|les|votre|vos) )(?:immunité|système immunitaire|défenses immunitaires|métabolisme|circulation sanguine|digestion|libido)`,
    notNear: anyOf`entraînement, exercice, détox digitale`,
  },
  {
    ruleId: 'healthClaim',
    phrase: anyOf`perte de poids, perdre du poids, maigrir, minceur, amincissante?s?, draineur, drainante?s?, super ?aliments?, défenses naturelles, bon(?:ne)? pour (?:le cœur|la santé|les articulations)`,
    productContext: FRENCH_FOOD_CONTEXT,
  },
  {
    ruleId: 'biocideClaim',
    phrase: anyOf`${BIOCIDE}, anti ?fongiques?`,
    notAfter: NEGATION,
    notNear: anyOf`moustiquaire, filet, grillage, cides? avec précaution`,
  },
  {
    ruleId: 'biocideClaim',
    phrase: anyOf`tu(?:e|ent|er|ant), élimin\w+, détrui\w+, éradi\w+, extermin\w+, repouss\w+, éloign\w+, chass(?:e|ent|er|ant), combat\w*, contre, débarrass\w+, empêch\w+, inhib\w+, fait fuir, prot[eé]g\w+ (?:\w+ ){0,3}des`,
    partner: anyOf`${MICROBE}, ${PEST}, (?:ré)?infestations?`,
    notAfter: NEGATION,
    notNear: anyOf`moustiquaire, filet, grillage, tapis de souris, clavier`,
  },
  {
    ruleId: 'biocideSafetyWording',
    phrase: anyOf`non (?:toxiques?|noci(?:f|ve)s?), inoffensi(?:f|ve)s?, sans (?:danger|risques?), (?:100 ?% )?naturel(?:le)?s?, sûre?s? pour les (?:enfants|animaux), respectueu(?:x|ses?) (?:de la peau|des animaux)`,
    productContext: String.raw`(?<!\w)(?<!${NEGATION})${BIOCIDE}\b`,
  },
];
