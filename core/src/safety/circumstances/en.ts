import { BODY_PART, DEPENDANT, OWN_BODY_PART, PERSON } from '../patterns/en';
import type { CircumstancePatterns } from './circumstancePatterns';

export const ENGLISH_CIRCUMSTANCE_PATTERNS: CircumstancePatterns = {
  bodyPart: [
    `${OWN_BODY_PART}|(in|on|across|to) the (eye|face|head|hand|leg|arm|foot|shin|mouth)|both ${BODY_PART}|(my|his|her) (nails?|lungs?)|skin|scalp|fingers|eyes|lips`,
  ],
  affectedPerson: ['(my|his|her|\\w+s(?<=(son|daughter|baby|child|wife|husband|toddler|old)s)) ~1 (fingers?|fingertips?|thumbs?|knuckles?|lips?|tongue|gums?|throat|eyes?|eyelids?|forehead|scalp|skin|tooth|cheeks?|chin|thighs?|shins?|ankles?|toes?|ribs?|paws?|face|hearing|eyesight|vision|breathing)',
'(can not|barely|hardly) (hear|see) (properly (on|out|since|now)|out of (my|one|that))|(blurry|blurred|double) vision|(threw|flung|knocked|bit|pinched|whipped|trapped|catapulted|stung|winded) (me|him|her)|(wrapped|wound|twisted|tightened) a?round (him|her)',
'(son|daughter|child|baby|toddler|old|yo|grandson|granddaughter|little one) ~4 (bit (one|into|off)|ate (one|some|a|the (?!lot))|drank (some|the)|licked|got (hold of|into) (the|them|it))|not child ?(proof|safe|resistant)',
`(pick*|pull*|dig*|dug|remov*|tweez*) ~6 (out of|from) ${OWN_BODY_PART}`,
],
  dependant: [`${DEPENDANT}|he|she|his|her|newborn|infant|twins`],
  victim: [`(and|while|whilst|when|as|with|onto|over|at) (my|our|the) ~2 (${DEPENDANT}|wife|husband|partner|mum|mother|dad|father)(?! ~3 (upset|sad|gutted|heartbroken|disappointed|devastated|unhappy|wants?|needs?|loves?|loved|likes?|opened|unwrapped|unpacked|tried|first|used|can not|birthday|party|asked|asking|said|says|thinks|noticed|bought|ordered|assembled|built|(put|putting) it together))`],
  mouth: [
    '(his|her|their|\\w+s) (mouth|mouths|nostril|throat|nappy)|up (his|her) nose|spat|spit out|cough*|splutter*|retch*|(slap*|pat|patted|thump*) ~3 back|back (slaps|blows)|(ate|eaten|eating|chewing on|sucking on) ~3 (pieces?|bits?|beads?|batter*|magnets?|stuffing|paint|gel|sachet)',
'gag*|turned (red|blue|purple)|struggling',
],
  distress: [
    '(went|gone|turned|bright|all|very|really|still|so|is|are|was|were) (red|purple|hot)|sore|soreness|pain|painful|hurts?|hurting|ache|aches|aching|agony|throb*|tingl*|numb|ooz*|weep*|crusty|scab*|pus|infect*|puff*|swell*|lumps?|bumps?|spots|pimples|break ?outs?|broke out|patches|marks?|mark|peel*|flak*|raw|burn*|sting*|watering|blurr*|ringing|tight and|(cut|split|sliced) open|a cut|nick|scratch*|graze*|falling out|clumps|tender|reacted|buzz',
    'bruis*|black and blue|state|mess|discolou?r*|dented',
  ],
  illness: [
    '(been|being|was|were|felt|feel|feeling|got|is|am) (very |really |so |quite |all |both )?(sick(?! of| and)|ill|unwell|poorly(?! \\w+(ed|de|lt))|faint|queasy|drowsy|lethargic|light ?headed|floppy)|in ~3 (pain|agony)|headaches?|migraines?|cramps?|fever|(i|he|she) was (shaking|shaky)|the runs|upset (stomach|tummy)|coughing|heart ~2 (racing|pounding)|limping|can (not|barely|hardly) ~1 (walk|swallow|put weight)|(a|needed) plasters?|bandage*|painkillers|crutches|a sling|in a cast|ice pack|steroid*|doctors?|gp|vet|nurse|pharmacist|signed off work|screaming|off (his|her) food',
    'sweating|sweats|clammy|drool*|twitch*|foaming|convuls*|wobbly on|breathless|confused|hallucinat*|could not sleep|blurred|retch*|bloat*|temperature of|side effects?|symptoms|a ~1 reaction|hair ~3 (falling|coming|fell|came) out|hair loss|bald patch*',
'sore|soreness|painful|agony|throbbing|infected|infection|septic|pus|ulcers?|scabs?|lesions?|welts?|cysts?|abscess|conjunctivitis|cornea|whiplash|ligament|tendon|consultant|surgeon|operation on|had to operate|endoscopy|blockage in|obstruction|inhaler|oxygen|drip in|prescribed|diagnosed|medication for|tight chest|chest pains?|blood in|coughing fits?|sneez*|streaming eyes|fitting and|unresponsive and|turned (pale|white as)|food poisoning|recovering|recovered from the|healed|healing',
'(\\d+|two|three|four|five|six|several) stitches|(dog|cat|puppy|kitten|rabbit|hamster|guinea pig|bird|parrot|fish|horse|pet)s? ~2 (died|dead|put (down|to sleep))|killed my|(racing|high|rapid) (pulse|heart)',
'(at|to) (the|a) ~3 (clinic|surgery|infirmary|health centre|chemist|optician)|(paediatrician|pediatrician|optometrist|allergist|medics?)|minor injuries|out of hours (gp|service)|intensive care',
],
  exposure: [
    '(after|since|whenever|every time|each time|as soon as|minutes of|hours? of|from) ~4 (us(e|ed|ing)|wear*|wore|appl*|tak(e|ing)|took|eat*|ate|drink*|drank|having|had (one|these|it)|put*|tr(y|ied|ying)|touch*|sleeping on|spray*|breath*|started|dose|tablet|capsule)|(gave|gives|made|makes|left) (me|him|her|us|my|our)|because of (it|this|these|your)',
    '(after|since) ~2 (capsules|tablets|pills?|doses|scoops?|spoonfuls?|treats|applications)|(minutes|hours?) (after|later)',
  ],
  harmfulAgent: [
    '(hot|boiling) (water|oil|fat|tea|coffee|soup|milk|wax|glue|liquid|drink|contents|food)|steam|acid|scalding|sharp|razor|jagged|shards?|splinters?|(broken|flying|bits? of|pieces? of) (glass|metal)|(needle|pin|staple|nail|spring|wire|screw) ~2 (sticking|poking|left in|went|stuck)|flew|flying|shot (off|out)|(snapped|sprang|pinged|whipped) (back|shut|off)|slammed|whack*|smack*|landed on',
'fluid|chemicals?|corrosive|caustic|bleach|molten|red hot|blade|spike|batter* ~2 leak*|leaking batter*|(got|went|splashed|spilled|sprayed|dripped|poured) (all )?(on|onto|over|in|into) (my|his|her)',
'(hit|struck|caught|got) (me|him|her)',
],
  failure: [
    'broke|broken|snapped|sheared|parted|split|burst|cracked|shattered|collaps*|gave (way|out)|let go|buckled|folded|tipped|toppled|failed|tore|ripped|slipped|detached|unclipped|undid|(came|come|comes|coming|fell|pulled|popped|worked) (off|out|apart|loose|undone|away|down|open)|crash*|opened (by itself|on its own)|released|seized|locked up',
'disintegrat*|crumbled|sprang|bent',
'flipped|overturned|capsized|falls over|fell over',
],
  fall: [
    `${PERSON} ~2 (fell|fall|landed|tumbled|went (flying|over|down|through)|(slid|slipped|rolled|tipped) (out|off)|hit the|ended up on|came crashing)|(threw|throwing|dropped|dropping|sent|sending|tipped|tipping|knocked|dumped) (me|him|her)(?! (a|an|the|another|two|some)\\b)|(nasty|bad|a) (fall|tumble)|(ran|bolted|running) (out )?(into|onto|towards) ~1 (road|traffic)|(inches|centimetres|cm|seconds) (from|after|before|away)|(right )?where ~2 ${DEPENDANT}`,
    `(showered|sprayed|covered|missed|missing|towards|past) (me|us|(my|our) ~1 ${PERSON})|(through|into) (my|his|her) (trouser*|jeans|glove|shoe|boot|sleeve|visor)|across the (room|kitchen|garden|garage)|(glass|shards) (everywhere|flying)|near miss|close call|dread to think|what could have happened|(lucky|luckily|thank god|thank goodness) ~6 (home|room|awake|nearby|wearing|near|in time)`,
'(went|fell) (straight|right) (through|over|down|out)|face first|head first|over the handlebars',
'(i|he|she) came off',
],
  entrapment: ['wedged|trapped|tangled|pinned|(stuck|caught|jammed) (between|under|inside|behind)',
'can not get (it|him|her) (out|free)|had to (cut|free|prise) (him|her|it)',
],
  smallPart: [
    '(coin|button) (cells?|batter*)|magnets?|beads?|(small|tiny|little|loose) (parts?|pieces?|bits?)|silica|stuffing',
  ],
  nearMiss: ['(nearly|almost|could have|would have|might have|narrowly) ~2 (hit|crush*|kill*|fell|fallen|land*|took|taken|blind*|drown*|crash*|run over|knock*|cut|died|worse|serious|nasty|accident)|(terrifying|frightening|scary|scared|terrified|frightened|shaken)',
'could have (been|lost|ended|caused|had|gone)|imagine if|what if (it|i|he|she) had|(nobody|no one) ~2 (hurt|injured) (this time|yet)',
],
  unsafeCondition: ['(blew|blown|shot|fired|launched|flew|flown|rocketed) (clean |right |straight )?(off|across|apart|past|at|towards)|hit the ceiling|(ran|bolted|escaped|got out) ~2 (into|onto|across) ~2 (road|traffic|street)',
'melt|shocks|shocked (me|him|her)|zap|zaps|zapped|tingle|(see|seeing|showing|exposing) the ~1 (copper|wires|wiring)|(copper|wires) ~2 visible|(casing|case|metal) is live|water ~4 (into|onto|over) the ~1 (plug|socket|electrics|base)|(pin|prong)s? ~6 in the (socket|wall)|boil* dry',
'(needle|razor blade|nail|staple|shard|piece of glass|pin)s? ~2 (left|hidden|inside|sticking|poking|protruding|sewn)|(sticking|poking|protruding) ~3 (needle|nail|staple|wire|spike)|(razor|really|very|so|extremely) sharp (edges?|corners?|bits?)|(edges?|corners?|rim) ~3 (razor|really|very|so|extremely) sharp',
'toxic|poison*|asbestos|lead paint|(contains|positive for) lead|salmonella|listeria|undeclared|(nuts?|peanuts?|allergens?|gluten|sesame) ~6 not (listed|declared|mentioned|on the label)|safety recall|been recalled|hazard|(someone|somebody|a child|anyone) (could|will|is going to|might|would) ~3 (hurt|killed|die|injured|lose)|accident waiting|(had|caused|in) an accident',
'(got|get|been|was|were) (hurt|burned|burnt|stung|poked|stabbed)|(deafened|blinded|tinnitus|nosebleeds?|black eye|broken (wrist|arm|ankle|nose|rib|tooth|bone|finger|toe)(?! strap| rest| band)|sprain*|stitches in|x ray|scarred)|(head|face) (went )?under ?(the )?water',
'(feel|felt|feeling) ~3 (current|electricity|voltage)|burn (holes?|patch)|holes? ~2 burned|burnt|burned|(could|might|nearly|almost) ~3 (burn|burned|burnt) ~2 (house|flat|home)|not safe|is ?not safe|safety (reasons|grounds)',
],
  fuel: ['gas|propane|butane|petrol|fuel|ethanol|paraffin|stove|burner|regulator|canister'],
  escape: ['hiss*|leak*|smell*|escap*|seep*'],
  experience: ['normal|supposed to|meant to|why|worr*|since|after|now|already|keeps?|got|was|were|went|has|had|started|mine|help|do i do|should i do|refund|replace*'],
  safeguard: ['brakes?|(safety|child|childproof|child proof) ?(lock|catch|cap|latch|strap|valve|guard|switch|harness)|(stair|baby) ?gate|(blade|finger|bed) guard|car seat|seat ?belt|life ?(jacket|vest)|arm ?bands|swim (vest|seat|ring)|(auto|automatic|thermal) (shut|cut|switch) ?(off|out)|steering'],
  malfunction: ['(not|never|stopped) ~1 (work*|engag*|hold*|lock*|respond*|stop*|kick* in|latch*)|did nothing|deflat*|(opened|open|undo|undid) (it|in|by)',
'not (switch|turn|cut|shut) (itself )?(off|out)',
],
  loadBearing: [
    'ladder|stepladder|stool|chair|highchair|seat|bench|bed|bunk|cot|crib|swing|hammock|harness|sling|carrier|pram|pushchair|buggy|stroller|bike|scooter|pedal|handlebars?|brakes?|helmet|rope|carabiner|pull up bar|(grab|hand) ?rail|(stair|baby|safety) ?gate|(car|trolley) jack|walking (stick|frame)|trampoline|roof (box|rack|bars)',
  ],
  inUse: [
    `(while|whilst|when|as|with) ~2 ${PERSON} ~3 (on it|in it|up|inside|sitting|sat|standing|stood|riding|driving|climbing|asleep|sleeping|swinging|hanging|leaning|leaned|underneath)|on the (motorway|road|stairs)|in traffic|downhill|at speed|mid (ride|climb|swing|air)`,
'(while|whilst) (i|we|he|she|in use|using|being used)|under (me|my weight|him|her)',
'with ~2 (on|in) it|was (sitting|standing|swinging|riding|lying)',
],
  electricalPart: [
    'plug|plugs|plugged|socket|pins|charger|charging|adapter|adaptor|cable|cord|flex|wires?|wiring|battery|batteries|power ?(bank|supply|pack|brick)|extension|transformer|fuse|switch|heater|electric*|usb|motor|lamp|dryer|hairdryer|toaster',
  ],
  heatDamage: [
    '(gone|went|turned|turning|going) (brown|soft|gooey)|(black|brown) (marks?|patch|ring|stain)|soot*|discolou?red|deformed|bubbl*|glow*|(gets?|got|getting|became|becomes|runs|was|is) ~2 hot|acrid|(funny|fishy|strange|odd|weird|hot|electrical) smell|smell* ~2 (hot|fishy|electrical)|hiss*|fizz*|sizzl*|swell*|doubled in size',
'smell* ~2 (plastic|rubber)|crackl*|sizzl*|scald*|warped|getting (bigger|fatter)|puff*',
'burn*|(is|are|was) (all|now|completely) black|blackened|to smell|heat(s|ed|ing) up (so|very|a lot|badly)',
'burst|ruptured|vented|split open',
'fused|welded',
],
  discharge: ['a ~1 (flash|pop|bang|crack and|puff of)|went (pop|bang)|popped and|flashed and'],
  powerLoss: [
    '(lights|power|electrics|electricity|sockets) ~2 (went|cut|tripped|blew)|(took|knocked) out|fuse ?box|trip switch|whole (house|flat)',
  ],
  eating: [
    '(bit|bite|biting) (into|on|down)|chew*|eating|mouthful|(in|inside) (my|the|his|her) ~1 (food|drink|cereal|porridge|biscuit|bar|shake|formula|sweets|treats|mouth)',
    'eat|eats|ate|eaten|swallow*|suck*',
'food|jar of|formula|cereal|granola|snack|protein|pouch',
'teething|feeding|drinking|gnaw*',
],
  foreignObject: [
    '(pieces?|bits?|shards?|fragments?|slivers?|lumps?|flakes?) of ~1 (glass|metal|plastic|wire|stone|bone|coating)|a (stone|nail|screw|staple|needle|pin)|metal (shavings|filings)|maggots?|something (hard|sharp)',
  ],
};
