import { anyOf } from '../../text';
import type { ClaimPattern } from './types';

const DISEASE = anyOf`
  acne, adhd, alopecia, alzheimer'?s?, an(?:a)?emia, asthma, athlete'?s? foot, bunions?, candida, carpal tunnel, cold sores?,
  constipation, covid(?: 19)?, cradle cap, dementia, depression, diabetes, diarrho?ea, eczema, epilepsy, erectile dysfunction,
  fibromyalgia, gout, ha?emorrhoids?, hay ?fever, heart disease, heartburn, herpes, high blood pressure, hypertension, ibs,
  impetigo, indigestion, insomnia, jock itch, keratosis, migraines?, (?:toe)?nail fung(?:us|al), neuropathy, osteoporosis,
  parkinson'?s?, pcos, psoriasis, (?:acid )?reflux, rheumatism, ringworm, rosacea, scabies, sciatica, scoliosis, sleep apno?ea,
  tennis elbow, tinea (?:pedis|corporis|cruris|versicolor), tinnitus, varicose veins, verrucas?, warts?, (?:fungal|yeast|bacterial|skin|ear|urinary tract) infections?,
  (?:osteo)?arthritis, (?:dermat|fasci|tendin|tendon|burs|sinus|gingiv|bronch|cyst|rhin|follicul|conjunctiv)itis`;
const SYMPTOM = anyOf`
  ${DISEASE}, (?:head|back|tooth|stomach|ear)?aches?, pains?, allerg(?:y|ies), anxiety, autism, bleeding, bloating, bruis(?:es|ing), cancer,
  colds, colic, congestion, coughs?, cramps?, diseases?, disorders?, fever, flu, flare ups?, hair loss, illness(?:es)?, infections?,
  inflammations?, inflamed, itch(?:ing|iness|y)?, nausea, rash(?:es)?, snoring, soreness, sore (?:throat|muscles|joints)s?, sprains?,
  swelling, symptoms?, tumou?rs?, ulcers?, wounds?, (?:motion|travel|morning) sickness, hot fl[au]shes, skin conditions?`;
const TREATMENT = anyOf`
  cur(?:e|es|ing), heal(?:s|ing)?, treat(?:s|ing|ments?)?, reliev(?:e|es|ing|ers?), relief, alleviat\w+, eas(?:e|es|ing), sooth(?:e|es|ing),
  reduc(?:e|es|ing|tion), prevent\w*, fights?, fighting, combats?, stops?, eliminat\w+, clears?, remed(?:y|ies), therapy, calms?,
  (?:gets?|getting) rid of, helps? with, effective (?:against|for|on), protects? against, reverses?, no more, say goodbye to`;
const WARNING = anyOf`
  not intended to, consult, do not use, not suitable, discontinue, seek medical, ask (?:a|your) doctor, awareness, survivor, not a medic`;

const MICROBE = anyOf`bacteria\w*, germs?, virus(?:es)?, microbes?, micro ?organisms?, pathogens?, mou?ld, mildew, fung(?:us|i), algae, e\.? ?coli, salmonella`;
const PEST = anyOf`
  insects?, (?:bed ?)?bugs?, pests?, moths?, mosquito(?:e?s)?, fly, flies, fleas?, ticks?, ants?, wasps?, (?:cock)?roach(?:es)?, spiders?, midges?,
  gnats?, (?:dust )?mites?, lice, larvae?, beetles?, silverfish, rodents?, rats?, mice, slugs?, termites?, weeds?, moss, woodworm, vermin`;
const BIOCIDE = anyOf`
  anti ?(?:bacterial|bac|microbial|viral|mou?ld|mildew|germ|moth|mosquito|(?:dust )?mite), disinfect\w*, saniti[sz](?:ers?|es|ing), sterili[sz]es,
  (?:insecti|pesti|bio|fungi|bacteri|germi|viru|rodenti|herbi|algae|algi|larvi|acari)cid(?:es?|al), bacteriostatic, germ free,
  (?:${PEST}|${MICROBE}|mouse) (?:killers?|killing|repell?[ae]n(?:ts?|cy)|repellers?|repelling|deterrents?|poison|foggers?),
  (?:moth|flea|fly|bug|mosquito|ant|wasp|insect|tick) (?:sprays?|treatments?|bombs?|powder|protection)`;
const NEGATION = anyOf`
  \b(?:no|not|non|nor|never|without|zero|free (?:from|of)) (?:(?:an?|any|added|harsh|harmful|toxic|chemical|synthetic|us(?:e|ing)|contain\w*|need for|(?:the )?use of|\w+,|\w+ (?:or|and|&)) ){0,4}`;
const FREE_SUFFIX = anyOf`[\s-]free\b`;

export const ENGLISH_FOOD_CONTEXT = anyOf`
  supplement, capsules, softgels, gummies, \b\d+ (?:vegan )?tablets, tea ?bags, herbal tea, \btea\b(?! tree| light| towel), per serving, superfood, grocery, protein powder`;

/** Medical, health and biocide wording, which only an authorised product may use. */
export const ENGLISH_REGULATED_PATTERNS: ClaimPattern[] = [
  {
    ruleId: 'medicalClaim',
    phrase: TREATMENT,
    partner: SYMPTOM,
    notAfter: anyOf`\b(?:dog|cat|pet|puppy|training|tasty|sweet|with|self|heat|crystal|uv) ?`,
    notNear: WARNING,
  },
  {
    ruleId: 'medicalClaim',
    phrase: anyOf`
      anti ?(?:inflammator(?:y|ies)|itch(?:ing)?|septic|histamine|depressant|anxiety|snor(?:e|ing)|nausea|cancer|acne), pain ?kill(?:ers?|ing), analgesic,
      medicated, medicinal, (?:healing|therapeutic|curative) (?:properties|grade|effects?|benefits?|powers?|ointment|cream|balm|salve),
      (?:promot|speed|accelerat|aid|support)\w* (?:up )?(?:the |skin |faster |natural )?healing, heals, miracle cure,
      (?:lower|reduc|regulat)\w* (?:your )?(?:blood (?:pressure|sugar)|cholesterol)`,
    notAfter: NEGATION,
    notNear: WARNING,
  },
  {
    ruleId: 'medicalClaim',
    phrase: anyOf`anti ?fungal`,
    productContext: anyOf`skin, nail, foot, feet, cream, ointment, scalp, body`,
    notAfter: NEGATION,
  },
  {
    ruleId: 'medicalClaim',
    phrase: DISEASE,
    notAfter: anyOf`prone to (?:\w+,? ){0,3}, \bcaus\w+ (?:\w+ ){0,2}`,
    notBefore: anyOf`(?:,? (?:and |or |& )?\w+)? prone`,
    notNear: WARNING,
  },
  {
    ruleId: 'healthClaim',
    phrase: anyOf`
      detox\w*, (?:boost|strengthen|enhanc|improv|promot|stimulat)\w* (?:your |the |their )?(?:immun\w+(?: system)?|metabolism|testosterone|libido|fertility|(?:blood )?circulation|digestion),
      (?:immune|immunity|metabolism|testosterone) (?:system )?(?:boost\w*|support|defen[cs]e), fat burn(?:ers?|ing), burns? (?:belly |body )?fat,
      appetite suppress\w+, suppress\w* (?:your )?appetite, (?:flush|remov|eliminat)\w* (?:out )?toxins, (?:colon|liver) cleanse,
      lose (?:up to )?\d+ ?(?:kg|kilos?|lbs?|pounds|stone)`,
    notNear: anyOf`workout, exercis, cardio\b, training, digital detox`,
  },
  {
    ruleId: 'healthClaim',
    phrase: anyOf`
      weight loss, lose weight, slimming, superfood, anti ag(?:e)?ing,
      (?:support|promot|improv|boost)\w* (?:an? |your )?(?:healthy \w+|\w+ health|immun\w+|memory|sleep|energy|brain function), (?:joint|heart|gut|brain|liver) (?:health|support)`,
    productContext: ENGLISH_FOOD_CONTEXT,
  },
  {
    ruleId: 'biocideClaim',
    phrase: anyOf`${BIOCIDE}, anti ?fungal, (?:mou?ld|mildew|bacteria|germ|moth|(?:dust )?mite) ?(?:resistant|proof(?:er)?)`,
    notAfter: NEGATION,
    notBefore: FREE_SUFFIX,
    notNear: anyOf`tested for, residue, sprayer, use (?:bio|pesti)cides safely`,
  },
  {
    ruleId: 'biocideClaim',
    phrase: anyOf`
      kill(?:s|ing)?, eliminat\w+, destroy\w*, eradicat\w+, exterminat\w+, repel(?:s|ling)?, deter(?:s|ring)?, inhibit\w*, prevent(?:s|ing)?, fights?, combats?,
      (?:gets?|getting) rid of, (?:effective|protects?|protection) against, wards? off, stops?(?! by), removes? (?:up to )?99\w*, resists?, resistant to`,
    partner: anyOf`${MICROBE}, ${PEST}, (?:re)?infestations?`,
    notAfter: NEGATION,
    notNear: anyOf`\b(?:nets?|netting|mesh|screens?|swatter|spider veins|fly ?aways?)\b, not (?:intended|designed|meant) to`,
  },
  {
    ruleId: 'biocideClaim',
    phrase: anyOf`keep(?:s|ing)? (?:\w+ )?${PEST} (?:away|at bay)`,
    notNear: anyOf`\b(?:nets?|netting|mesh|screens?)\b`,
  },
  {
    ruleId: 'biocideClaim',
    phrase: anyOf`repell?[ae]nts?`,
    productContext: String.raw`\b${PEST}\b`,
    notAfter: anyOf`(?:water|stain|oil|dirt|dust|rain|liquid)[\s-]`,
  },
  {
    ruleId: 'biocideSafetyWording',
    phrase: anyOf`non ?toxic, harmless, low risk, (?:100 ?% |all )?natural, (?:skin|animal|pet|child) (?:friendly|safe), safe (?:for|around) (?:children|kids|pets|humans|babies)`,
    productContext: String.raw`(?<!\w)(?<!${NEGATION})${BIOCIDE}\b(?!${FREE_SUFFIX})`,
  },
];
