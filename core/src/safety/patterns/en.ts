import type { SafetyPatterns } from '../hazards';

export const BODY_PART =
  '(finger*|thumbs?|hands?|palms?|wrists?|knuckles?|arms?|forearms?|legs?|foot|feet|heels?|toes?|knees?|ankles?|face|lips?|mouth|tongue|gums?|throat|eyes?|eyelids?|eyebrows?|ears?|earlobes?|nose|head|forehead|scalp|neck|chest|back|skin|tooth|teeth|cheeks?|chin|thighs?|lap|shins?|elbows?|shoulders?|hips?|ribs?|paws?|stomach|tummy|collarbone|tailbone|body)';
export const DEPENDANT =
  '(sons?|daughters?|child|childs|children|kids?|baby|babys|toddlers?|grandsons?|granddaughters?|grandchild*|nieces?|nephews?|boys?|girls?|little ones?|(year|yr|month) olds?|dogs?|puppy|puppys|cats?|kittens?)';
export const PERSON = `(i|me|he|him|she|her|we|us|wife|wifes|husbands?|partners?|mums?|moms?|mothers?|dads?|fathers?|friends?|someone|${DEPENDANT})`;
const SELF = '(myself|himself|herself|themselves|ourselves|yourself)';
export const OWN_BODY_PART = `(my|his|her|their|our) ~3 ${BODY_PART}`;
const WOUNDED =
  '(cut|cuts|cutting|sliced|slicing|slashed|gashed|nicked|pierced|punctured|stabbed|pricked|jabbed|poked|grazed|scratched|scraped|burned|burnt|burns|burning|singed|pinched|trapped|crushed|bruised|hurt|sprained|fractured|dislocated|zapped)';
const SYMPTOM =
  '(rash|rashes|hives|welts|itch|itches|itched|itchy|itchiness|itching|swelling|swollen|swelled|blister*|redness|irritation|inflamed|inflammation|dermatitis|blotches|blotchy|stinging|stings|stung)';
const FOOD_CONTAMINANT = '(glass|metal|plastic|wire|needle|razor|screw)';

export const ENGLISH_SAFETY_PATTERNS: SafetyPatterns = {
  injury: [
    'injur*|wounded|(a|the|open|deep) wound|bleed*|bled|blood|gash|laceration*|concuss*|scalded|scalds?|bruises?|badly bruised|bruising|electrocut*|unconscious|fainted|passed out|blacked out|seizures?',
    `${WOUNDED} (${SELF}|him|her|me(?! off))`,
    `${WOUNDED} ((open|into|through|up|both|two of|one of|the \\w+ of) )?(${OWN_BODY_PART}|(a )?(finger*|thumb|hand|lip))`,
    `${WOUNDED} (my|our) ~2 ${PERSON}`,
    `(broke|broken|chipped|cracked|twisted|banged|bumped|hit|struck|smacked|split|caught|tore|ripped|lost) (${OWN_BODY_PART}|a tooth)`,
    `(hit|struck|smacked|whipped|caught) ~2 ${PERSON} ~1 (in|on|across) the ${BODY_PART}`,
    `(${PERSON}|${BODY_PART}) ~1 (got|was|were|been|is|am|are) ~1 (hurt|cut(?! off)|burned|burnt|trapped|crushed|pinched)`,
    `${OWN_BODY_PART} ~2 (stuck|caught|jammed|trapped|numb)`,
    `(cuts?|burns?|marks?|scratch|scratches|lump|bump|scars?|splinters?|shards?|sores?) ~2 (on|to|in|into|across|over) ${OWN_BODY_PART}`,
    '(deep|nasty|bad|serious|severe|painful|degree|chemical|minor) (cuts?|burns?)|(got|suffered|has|have|with|left) (a )?(burns?|scars?|splinters?)|burn marks?',
    '(electric|electrical) shocks?|(got|get|gets|getting|gave|gives|giving|received|felt) ~4 (shocks?|jolt|zap|tingle)|(got|get|was) zapped|shocked (me|him|her) when|got shocked',
    '(hospital|hospitalised|hospitalized|ambulance|paramedic*|a e|a and e|emergency (room|department|services|vet)|the er|urgent care|walk in (centre|clinic)|casualty|poison control|first aid|tetanus|antibiotics)',
    '(needed|need|needs|needing|required|had|got) ~2 (stitches|surgery|a plaster|an x ray)|medical (attention|treatment|help|advice|bills?)|(called|rang|phoned|ring|call) (999|111|112)',
    '(see|saw|seen|went to|go to|been to|took ~3 to|take ~3 to|rushed ~3 to|trip to|visit|visited|called|ended up at) (a|the|my|our) (doctors?|gp|vets?|dentist|dermatologist)',
    `${PERSON} ~2 (fell|fallen|tumbled|slipped|was thrown) (off|out|over|down|through|backwards|from|onto|to the|on the|and|hard|badly)`,
    `(collapsed|gave way|snapped|buckled|tipped|toppled|broke|failed) ~6 ${PERSON} (fell|landed|crashed|went flying|ended up on|hit the)`,
    `(collapsed|gave way|buckled|tipped|toppled|fell|came down|landed) ~4 (under|underneath|beneath|onto|on|on top of|with|next to) ((my|our|the) ~1 )?${PERSON}`,
    `(collapsed|gave way|buckled|snapped|shattered|burst|came off|came undone|unlatched) ~3 (while|whilst|when|as) ~4 (sitting|sat|standing|stood|riding|driving|cycling|climbing|drinking|holding|was (on|in) it)`,
    `(shattered|burst|flew|sprayed|splashed|squirted|spat|went|shot) ~3 (in|into|at) ${OWN_BODY_PART}`,
    `(boiling|scalding|hot) (water|oil|tea|coffee|soup|steam|wax|liquid) ~5 (over|on|onto) (${OWN_BODY_PART}|me|him|her)`,
    `(nearly|almost|narrowly|just) (missed|missing|hit|took|lost) ~2 (${BODY_PART}|${DEPENDANT})|could have (been )?~1 (killed|died|hurt|blinded|fatal)`,
    '(luckily|thankfully|fortunately|lucky|miracle) ~1 (nobody|no one) ~2 (hurt|injured)',
    'dangerous*|unsafe|hazardous|death trap|lethal|(safety|health) (hazard|risk|issue|concern|incident|problem)|(is|its|are|not feel) not safe|a danger',
    '(exposed|bare|live) (copper )?(wires?|wiring)|(wires?|wiring|copper) ~2 (exposed|showing|sticking out)|brakes? ~2 (failed|gave out)',
    'vomit*|threw up|throwing up|thrown up|diarrh*|nausea|nauseous|dizzy|dizziness|poisoned|poisoning|palpitations|stomach (cramps?|pains?|ache)|carbon monoxide|fumes',
    `(made|makes|making) ~3 ${PERSON} ~2 (sick|ill|unwell|poorly|cough)|${PERSON} ~2 (been|was|were|got|became|felt|feel|fell|feeling) ~1 (sick(?! of| and tired)|ill|unwell|poorly|faint) ~4 (after|since|from)|(violently|seriously) (sick|ill)`,
    `(after|since) ~1 (eating|taking|drinking|using|ate|took) ~8 (sick|ill|unwell|poorly|headaches?|pain)|(gave|gives|giving) ~1 ${PERSON} ~2 (headaches?|migraines?|infection)`,
    `(pieces?|bits?|shards?|fragments?|slivers?) of ${FOOD_CONTAMINANT} (in|inside) ~3 (food|jar|powder|drink|tea|coffee|smoothie|mouth|pouch|tin)|smell* (of )?gas|gas (leak*|is leaking|smell)|leak* gas`,
'throws up|puk(e|ed|es|ing)|black(s|ing) out|faint(s|ing)',
],
  allergy: [
    '(allergic|skin|bad|severe|adverse|nasty|had a|having a|caused a) reactions?|reacted (badly )?to|anaphyla*|epi ?pen|antihistamine*|wheez*|asthma attack',
    '(gave|given|caused|causing|triggered|set off|developed) ~3 (allergy|allergies|asthma|eczema)|(am|was|is|be|were) allergic to (it|this|them|these|something)',
    `(irritated|irritates) ${OWN_BODY_PART}`,
    '(trouble|difficulty|difficulties|struggling|struggled|hard|can not|could not|barely|hardly|unable) (to )?(breathe?|breathing)|(short|shortness) of breath|breathing (problems|difficult*)|(gasping|struggling|fighting) for (air|breath)',
  ],
  fire: [
    'fire|flames|caught light|went up in|flare up|fireball|extinguish*|ablaze|alight|ignited|combusted|smoke|smoked|smokes|smoking|smoulder*|smolder*|sparks?|sparked|sparking|arcing|scorch*|charred|singed|melted|melting|melts',
    'explod*|explosion|blew up|blown up|(loud|a|went) bang|overheat*|over heat*|short circuit*|shorted',
    '(burning|burnt|burned) (plastic |rubber |electrical )?(smell|odour|odor)|(smell*|smelt|stinks|stank) ~3 (burning|burnt|burned)',
    '(burned|burnt|burn|burning) (a hole|through|down|(my|the|our) ~1 (house|flat|carpet|table|worktop|desk|sofa|bed|duvet|pillow|socket|floor|hair))|(plug|socket|cable|wire|charger|adapter|outlet) ~3 (burned|burnt|blackened|(went|gone|turned|now|all) black|glowing|sizzl*|crackl*)',
    '(too|so) hot ~4 (touch|hold|pick)|(red|burning|scorching|alarmingly|worryingly) hot|(battery|charger|plug|cable|adapter|power ?bank) ~3 (extremely|very|really|boiling|incredibly) hot',
    '(battery|batteries|power ?bank) ~4 (bulg*|expand*|puffed|ballooned|bloated|hissing|acid)|(tripped|trips|tripping|blew|blown|blows) ~2 (fuses?|breakers?|electrics|rcd|mains|power)',
  ],
  choking: [
    'choke|choked|chokes|choking|chocked|chocking|gagged|gagging|suffocat*|strangled|strangling|strangulation|heimlich|(turned|went|turning|going) blue in',
    `(${DEPENDANT}|he|she) ~6 (swallow*|ingested|inhaled)|(nearly|almost|accidentally) swallowed|swallowed (a|one of the) ~1 (piece|part|bit|magnet*|batter*|bead*|shard|bristle*)`,
    '(stuck|lodged|caught) in ~3 (throat|windpipe|airway|nose)|(a?round) (his|her|(my|our) \\w+) (neck|throat)',
    `(came off|fell off|broke off|come off|came loose|detached|piece|part|bead|button|magnet) ~10 (in|into|out of|from) (his|her|(my|our|the) ~2 ${DEPENDANT}) mouth|cough* it up`,
  ],
  symptom: [
    SYMPTOM,
    '(broke|broken|breaking|came|come|brought \\w+|coming) out in ~2 (spots|lumps|bumps)|red (spots|bumps|patches|marks|lumps)|burning (sensation|feeling)|flared up|puffed up',
    `${OWN_BODY_PART} ~3 (red|raw|sore|puffy|burning|burned|burnt|burns|peeling|irritated|infected|weeping|tingling|closed up|close up|closing|streaming|swell*)`,
  ],
  attribution: [
    'gave|given|gives|caused|causes|causing|triggered|developed|(made|makes|left) (me|my|him|his|her)|(ended|woke) up with|out in|got (a|an|really|very)|worse|now|after ~4 (using|use|uses|wearing|applying|application|taking|putting)|since (using|wearing)|within ~2 (minutes|hours?)|started to|(went|turned) ~1 red|irritated my',
  ],
  harmless: [
    '(amazon|kindle) fire|fire (tv|stick|tablet|hd|pit|lighters?|starters?|engine|truck|blanket|extinguisher|guard|safety|rated|rating|label|regulations?)|smoked? (grey|gray|glass|paprika|salmon|flavou?r)|(cigarette|tobacco) smoke|spark plugs?|wax melts?|blister (packs?|plasters?|strips?)|blood (pressure|sugar|glucose|orange|oxygen|test)|first aid (kit|box|bag)|hospital (bag|bed|grade)|rash (vest|guard|cream)|choke (chain|collar)|bang for',
    '(smoke|fire|carbon monoxide) (alarms?|detectors?)(?! ~2 (went|going|gone|go) off)(?<!(set|sets|setting) off ~3 \\w+)',
    '(colou?rs?|dye|ink|pens?|markers?|backlight|light) ~2 (bleed*|bled)|(chocolates?|sweets|gummies|candles?|soap|balm|lipstick|butter|ice|cream) ~4 melt*|(arrived|came) ~1 melted|melts? (in|into)|hurt my feelings|cut my losses|burn* (calories|fat|time|evenly|cds?|dvds?)',
    '(was|been|am|is|were|being|work|working) (in|at) (a |the )?hospital ~6 (missed|deadline|window|collect|away|return)',
    `(helps|helped|relieve*|relief|soothe*|soothing|calms|calmed|eases|eased|reduce*|clears|cleared|cured|heals|healed|stops|stopped the|prevent*|treat|treats|treating|against|rid of|prone to|suffer from|suffers from|suffering from) ~4 ${SYMPTOM}( (and |or )?${SYMPTOM})?`,
    `(bought|use|used|using|good|great|brilliant|perfect|ideal|suitable|safe|ok|okay|works?|recommended|best|cream) ((it|this|these|well|to use) )?(for|on) ~3 ${SYMPTOM}`,
    `${SYMPTOM} ((has|have|had|is|was|are|all|almost|completely|now) ){0,3}(gone|disappeared|stopped|cleared|eased|reduced|subsided|improved)`,
    `(?<!why )(can|could|does|do|will|would|might) (it|this|these|they|(the|this|these) \\w+) ((ever|easily|not) )?(overheat|catch fire|be a ~1 (hazard|risk)|be dangerous|explode|smoke|spark|itch|(cause|trigger|give you) ~2 (${SYMPTOM}|reactions?|fire))`,
    '(is|are) (it|this|these|they|there|(the|this|these) ~1 \\w+) ((a|an|any) )?(dangerous|unsafe|hazardous|(choking|fire|safety) (hazards?|risks?)|(risk|danger|chance) of ~2 (fire|choking|overheating|injury|reactions?))',
    `(could|might|can|may) (choke on|swallow)|(easy|easier|hard|difficult) ~3 to swallow|(avoid|prevents?|protects? (against|from)) (overheating|injur*|choking|fire)|(overheat*|short circuit) (protection|cut off|sensor)`,
    `(does|do|will|would|can) ~3 help (with|against|for) ~2 ${SYMPTOM}`,
    `(sensitive|dry|oily|mature|combination|fair|dark) skin|(apart|off|broke|snapped|crumbled|away) in my hands?|(fit|fits|tight|loose|big|small|size|stay|stays|slips?|slipping|falls?|falling) ~2 ${OWN_BODY_PART}|(my|your) (money|refund|item|order|parcel) back|${OWN_BODY_PART} ~3 (great|better|amazing|lovely|soft|softer|smooth|smoother|glowing)|(sharp|hot) enough|(not|never|barely|hardly) ~2 (hot|sharp)|how hot|a (real )?pain(?! in my)`,
`(doctors?|gp|vet|nurse|pharmacist|physio) ~1 (recommended|suggested|advised me to (buy|get|try))|(i am|as) a (doctor|nurse|vet|pharmacist)|(for|with|against|relieve*|ease*|help*|relief from) (my |the |his |her )?~1 (headaches?|migraines?|cramps?|pain|aches|sore \\w+|symptoms)(?<!(up|left me|down) with ~2 \\w+)|(been|was|were) ~1 (ill|unwell|sick|poorly) ~8 (missed|deadline|window|collect|late|sorry|delay|could not (return|post|send|reply))|(for|gift for|present for) (my|our) ~3 ${DEPENDANT}|sweat (proof|resistant|band)|sweat(shirt|er|pants)s?`,
`(for|suit|suits|suited|match|matches|flatter) ${OWN_BODY_PART}|(caught|catch|believe|keep|keeping) (my|an) eyes?|fingers crossed|smile on ${OWN_BODY_PART}|${OWN_BODY_PART} (lit up|when (he|she))|(recogni[sz]e|read|detect|register|scan|cover|covers|reach|unlock with)s? ${OWN_BODY_PART}|(nothing|no difference|anything) (for|to) ${OWN_BODY_PART}|wonders (for|on) ~2 \\w+|^is ~3 (ok|okay|safe|suitable) (with|for) ~6 \\w+$`,
],
};
