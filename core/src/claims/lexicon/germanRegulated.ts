import { anyOf } from '../../text';
import type { ClaimPattern } from './types';

const DISEASE = anyOf`
  \bakne, adhs, alzheimer, arthrose, arthritis, asthma, bandscheibenvorf, blasenentzündung, bluthochdruck, bronchitis, demenz, depression,
  dermatitis, dermatose, diabetes, durchfall\b, ekzem, eczema, fersensporn, fibromyalgie, \bgicht, gürtelrose, hallux valgus, hämorrhoiden,
  herpes, heuschnupfen, ischias, karpaltunnel, keratose, krampfadern, \bkrätze\b, migräne, mykose, neurodermitis, osteoporose, parodont(?:ose|itis),
  (?:nagel|fuß|haut|scheiden|leisten|kleien|vaginal) ?pilz, pilz(?:infektion|erkrankung), psoriasis, reizdarm, rheuma, rosa[cz]ea,
  schlafstörung, schuppenflechte, skoliose, sodbrennen, tennisarm, thrombose, tinnitus, \b(?:dorn|stiel)?warzen, hauterkrankung, hautkrankheit`;
const SYMPTOM = anyOf`
  \w{0,20}(?:${DISEASE}|schmerz(?:en|es)?\b|entzünd|infektion|beschwerden|krankheit|erkrankung|symptom|juckreiz|jucken|ausschl(?:a|ä)g|schwellung|krämpfe|verspannung)\w{0,20},
  \w{0,12}wunden?, allergien?, angst(?:zustände\w*)?, blähungen, erkältung\w*, fieber, grippe, haarausfall, husten, koliken, krebs, muskelkater, prellungen, schnarchen, schnupfen, übelkeit`;
const TREATMENT = anyOf`
  (?:ge)?linder\w+, (?:ge)?heil(?:t|en), behand(?:elt|eln|lung), bekämpf\w+, beseitig\w+, reduzier\w+, verringer\w+, (?:ver)?minder\w+, milder[nt], stopp(?:t|en),
  beugt, vor(?:zu)?beug\w+, hemm(?:t|en), beruhig\w+, befrei\w+, therapie, gegen, anti, (?:hilft|helfen|hilfe|wirkt|wirksam|anwendung|ideal|creme|salbe) bei`;
const WARNING = anyOf`nicht (?:an|ver)wenden, nicht geeignet, konsultier, ärztlichen rat, rücksprache`;

const MICROBE = anyOf`\w{0,12}bakterien\w*, keimen?, viren, pilzen?, mikroben, mikroorganismen, (?:krankheits)?erregern?, schimmel\w*, algen\w*, grünbelag`;
const PEST_NAME = anyOf`
  motten, mücken, insekten, ungeziefer, schädling(?:en?|s), zecken, floh, flöhe, milben, ameisen, wespen, fliegen, spinnen, wanzen, schaben,
  kakerlaken, silberfisch(?:chen|e)?, larven, käfer, mäuse, ratten, marder, schnecken, maulwurf, moskitos?, unkraut, holzwurm`;
const HARMFUL_ORGANISM = anyOf`${MICROBE}, \w{0,16}${PEST_NAME}(?:n|befall|larven|eier)?, (?:neu|wieder)?befalls?`;
const BIOCIDE = anyOf`
  anti ?(?:bakteriell|mikrobiell|viral|schimmel|${PEST_NAME}), desinfi?[ez], keim(?:frei|tötend|hemmend|reduzierend|abtötend), bakterien(?:hemmend|tötend|abweisend),
  (?:bakteri|viru|fungi|insekti|bio|akari|rodenti|algi|larvi|levuro)zid, bakteriostatisch, sterilisierend, repellent, fraßköder,
  (?:${PEST_NAME}|schimmel|algen|grünbelag) ?(?:schutz|abwehr|spray|gift|mittel|vernicht|bekämpf|killer|stopp?\b|schreck|vertreib|abweisend|entferner|hemmend|resistent|papier|kugeln|köder)`;
const NEGATION = anyOf`
  \b(?:ohne|kein\w*|nicht|weder|frei von|verzicht\w* auf|alternative zur?|statt) (?:(?:den|dass|jegliche\w?|chemische\w?|schädliche\w?|giftige\w?|synthetische\w?|aggressive\w?|(?:einsatz|zusatz|verwendung) von|\w+,|\w+ (?:oder|und|noch|&)) ){0,4}`;
const BARRIER = anyOf`gitter, netz, vorhang, rollo, \btür, fenster, kleidersack, kleiderhülle`;

export const GERMAN_FOOD_CONTEXT = anyOf`nahrungsergänz, supplement, kapseln, presslinge, tagesdosis, verzehr, tee\b, superfood, grocery, proteinpulver, \bwein\b, \bbier\b, kaffee`;

/** Medical, health and biocide wording, which only an authorised product may use. */
export const GERMAN_REGULATED_PATTERNS: ClaimPattern[] = [
  {
    ruleId: 'medicalClaim',
    phrase: TREATMENT,
    isVerbFinal: true,
    partner: anyOf`${SYMPTOM}, (?:kopf)?l(?:äusen?|ausbefall)`,
    notNear: WARNING,
  },
  {
    ruleId: 'medicalClaim',
    isFragment: true,
    phrase: anyOf`
      entzündungs ?(?:hemm|linder), anti ?(?:entzündlich|inflammator|septisch|mykoti|pilz|depressiv|schnarch), (?:schmerz|juckreiz) ?(?:linder|still|mittel|mildernd|therapie|gel\b|salbe),
      \bheil(?:end|sam|wirkung|kraft|kräft|mittel|salbe|ung), (?:wund|ab|selbst)heil(?:ung|end), (?:krampf|schleim)lösend, (?:fieber|blutdruck|cholesterin|blutzucker)senkend,
      senkt (?:den |das )?(?:blutdruck|cholesterin|blutzucker), abschwellend, pilz(?:ab)?tötend, durchblutungsfördernd, \bheilt\b, läusemittel, therapeutische wirkung`,
    notAfter: NEGATION,
    notNear: WARNING,
  },
  {
    ruleId: 'medicalClaim',
    isFragment: true,
    phrase: DISEASE,
    notAfter: anyOf`neigung zu (?:\w+,? ){0,3}`,
    notBefore: anyOf`(?:,? (?:und |oder |& )?\w+)? ?(?:neig|anfällig)`,
    notNear: WARNING,
  },
  {
    ruleId: 'healthClaim',
    phrase: anyOf`
      detox\w*, entgift\w+, entschlack\w+, bekömmlich\w*, fett ?(?:verbrenn\w+|killer|burner), fat ?burner, appetit(?:zügler|hemm\w+), immun ?(?:boost\w*|stärk\w+|kur),
      hilft beim abnehmen, (?:stärk|boost|unterstütz)\w+ (?:\w+ )?(?:immunsystems?|abwehrkräfte), (?:immunsystem|abwehrkräfte) (?:zu )?stärk\w+, stoffwechsel ?(?:anregend\w*|booster|kur|an(?:zu)?(?:kurbeln|regen)),
      (?:regt|kurbelt) (?:den|die) (?:stoffwechsel|durchblutung|verdauung), (?:förder|verbesser)\w+ (?:die|der) (?:durchblutung|blutzirkulation|verdauung), \d+ ?(?:kg|kilo) (?:\w+ ){0,3}abnehmen`,
    notNear: anyOf`training, workout, digital detox`,
  },
  {
    ruleId: 'healthClaim',
    phrase: anyOf`abnehmen, gewichts(?:verlust|abnahme|reduktion), schlankmacher, superfood, (?:gesundheits|verdauungs|schlaf)fördernd\w*, magen(?:schonend|freundlich)\w*, gut für (?:das |die |den )?(?:herz|gelenke|darm|leber|gesundheit)`,
    productContext: GERMAN_FOOD_CONTEXT,
  },
  {
    ruleId: 'biocideClaim',
    isFragment: true,
    phrase: String.raw`${BIOCIDE}(?!e? ?frei)`,
    notAfter: NEGATION,
    notNear: anyOf`${BARRIER}, zid ?(?:e|produkte?) (?:vorsichtig|sicher) (?:ver|an)wenden`,
  },
  {
    ruleId: 'biocideClaim',
    phrase: anyOf`
      (?:ab)?(?:ge|zu)?töt\w+, vernicht\w+, beseitig\w+, eliminier\w+, bekämpf\w+, vertreib\w+, wehrt, ab(?:zu)?wehr\w*, fern(?:(?:zu)?halten|hält)?, hemm(?:t|en), verhinder[nt],
      loswerden, abschreck\w+, entfernt \d+\w*`,
    partner: HARMFUL_ORGANISM,
    isVerbFinal: true,
    notAfter: NEGATION,
    notNear: BARRIER,
  },
  {
    ruleId: 'biocideClaim',
    phrase: anyOf`gegen, (?:schutz|schützt|schützen) (?:\w+ ){0,4}vor`,
    partner: HARMFUL_ORGANISM,
    notAfter: NEGATION,
    notNear: BARRIER,
  },
  {
    ruleId: 'biocideSafetyWording',
    phrase: anyOf`(?:ungiftig|giftfrei|unschädlich|unbedenklich|harmlos|ungefährlich|natürlich|(?:haut|tier|haustier)freundlich|nicht giftig)(?:e[mnrs]?)?, sicher für (?:kinder|haustiere|menschen?)`,
    productContext: String.raw`${BIOCIDE}(?!e? ?frei)(?<!${NEGATION}\w{1,20})`,
  },
];
