import { BODY_PART, DEPENDANT, OWN_BODY_PART, PERSON } from '../patterns/en';
import type { CircumstancePatterns } from './circumstancePatterns';

export const ENGLISH_CIRCUMSTANCE_PATTERNS: CircumstancePatterns = {
  bodyPart: [
    `${OWN_BODY_PART}|(in|on|across|to) the (eye|face|head|hand|leg|arm|foot|shin|mouth)|both ${BODY_PART}|(my|his|her) (hair|nails?|heart|lungs?)|skin|scalp|fingers|eyes|lips`,
  ],
  dependant: [`${DEPENDANT}|he|she|his|her|newborn|infant|twins`],
  mouth: [
    '(his|her|their|\\w+s) (mouth|mouths|nostril|throat|nappy)|up (his|her) nose|spat|spit out|cough*|splutter*|retch*|(slap*|pat|patted|thump*) ~3 back|back (slaps|blows)|(ate|eaten|eating|chewing on|sucking on) ~3 (pieces?|bits?|beads?|batter*|magnets?|stuffing|paint|gel|sachet)',
  ],
  distress: [
    '(went|gone|turned|bright|all|very|really|still|so|is|are|was|were) (red|purple|hot)|sore|soreness|pain|painful|hurts?|hurting|ache|aches|aching|agony|throb*|tingl*|numb|ooz*|weep*|crusty|scab*|pus|infect*|puff*|swell*|lumps?|bumps?|spots|pimples|break ?outs?|broke out|patches|marks?|mark|peel*|flak*|raw|burn*|sting*|watering|blurr*|ringing|tight and|(cut|split|sliced) open|a cut|nick|scratch*|graze*|falling out|clumps|tender|reacted|buzz',
    'bruis*|black and blue|state|mess|discolou?r*|dented',
  ],
  illness: [
    '(been|being|was|were|felt|feel|feeling|got|is|am) ~1 (sick(?! of| and)|ill|unwell|poorly|faint|queasy|drowsy|lethargic|light ?headed|floppy)|in ~3 (pain|agony)|headaches?|migraines?|cramps?|fever|shaking|the shakes|the runs|upset (stomach|tummy)|coughing|heart ~2 (racing|pounding)|limping|can (not|barely|hardly) ~1 (walk|move|stand|see|swallow)|(a|needed) plasters?|bandage*|painkillers|crutches|a sling|in a cast|ice pack|steroid*|doctors?|gp|vet|nurse|pharmacist|off work|screaming|off (his|her) food',
    'shaky|sweat*|clammy|drool*|twitch*|foaming|convuls*|wobbly on|breathless|confused|hallucinat*|could not sleep|blurred|retch*|bloat*|temperature of|side effects?|symptoms?|reaction',
  ],
  exposure: [
    '(after|since|whenever|every time|each time|as soon as|minutes of|hours? of|from) ~4 (us(e|ed|ing)|wear*|wore|appl*|tak(e|ing)|took|eat*|ate|drink*|drank|having|had (one|these|it)|put*|tr(y|ied|ying)|touch*|sleeping on|spray*|breath*|started|dose|tablet|capsule)|(gave|gives|made|makes|left) (me|him|her|us|my|our)|because of (it|this|these|your)',
    '(after|since) ~2 (capsules|tablets|pills?|doses|scoops?|spoonfuls?|treats|applications)|(minutes|hours?) (after|later)',
  ],
  harmfulAgent: [
    '(hot|boiling) (water|oil|fat|tea|coffee|soup|milk|wax|glue|liquid|drink|contents|food)|steam|acid|scalding|sharp|razor|jagged|shards?|splinters?|(broken|flying|bits? of|pieces? of) (glass|metal)|(needle|pin|staple|nail|spring|wire|screw) ~2 (sticking|poking|left in|went|stuck)|flew|flying|shot (off|out)|(snapped|sprang|pinged|whipped) (back|shut|off)|slammed|whack*|smack*|landed on',
  ],
  failure: [
    'broke|broken|snapped|sheared|split|burst|cracked|shattered|collaps*|gave (way|out)|let go|buckled|folded|tipped|toppled|failed|tore|ripped|slipped|detached|unclipped|undid|(came|come|comes|coming|fell|pulled|popped|worked) (off|out|apart|loose|undone|away|down|open)|crash*|seized|locked up',
  ],
  fall: [
    `${PERSON} ~2 (fell|fall|landed|tumbled|went (flying|over|down|through)|(slid|slipped|rolled|tipped) (out|off)|hit the|ended up on|came crashing)|(threw|throwing|dropped|dropping|sent|sending|tipped|tipping|knocked|dumped) (me|him|her)(?! (a|an|the|another|two|some)\\b)|(nasty|bad|a) (fall|tumble)|(ran|bolted|running) (out )?(into|onto|towards) ~1 (road|traffic)|(inches|centimetres|cm|seconds) (from|after|before|away)|(right )?where ~2 ${DEPENDANT}`,
    `(showered|sprayed|covered|missed|missing|towards|past) (me|us|(my|our) ~1 ${PERSON})|(through|into) (my|his|her) (trouser*|jeans|glove|shoe|boot|sleeve|visor)|across the (room|kitchen|garden|garage)|(glass|shards) (everywhere|flying)|near miss|close call|dread to think|what could have happened|(lucky|luckily|thank god|thank goodness) ~6 (home|room|awake|nearby|wearing|near|in time)`,
  ],
  entrapment: ['wedged|trapped|tangled|pinned|(stuck|caught|jammed) (between|under|inside|behind)'],
  smallPart: [
    '(coin|button) (cells?|batter*)|magnets?|beads?|(small|tiny|little|loose) (parts?|pieces?|bits?)|silica|stuffing',
  ],
  loadBearing: [
    'ladder|stepladder|stool|chair|highchair|seat|bench|bed|bunk|cot|crib|swing|hammock|harness|sling|carrier|pram|pushchair|buggy|stroller|bike|scooter|pedal|handlebars?|brakes?|helmet|rope|carabiner|pull up bar|(grab|hand) ?rail|(stair|baby|safety) ?gate|(car|trolley) jack|walking (stick|frame)|trampoline|roof (box|rack|bars)',
  ],
  inUse: [
    `(while|whilst|when|as|with) ~2 ${PERSON} ~3 (on it|in it|up|inside|sitting|sat|standing|stood|riding|driving|climbing|asleep|sleeping|swinging|hanging|leaning|leaned|underneath)|on the (motorway|road|stairs)|in traffic|downhill|at speed|mid (ride|climb|swing|air)`,
  ],
  electricalPart: [
    'plug|plugs|plugged|socket|pins|charger|charging|adapter|adaptor|cable|cord|flex|wires?|wiring|battery|batteries|power ?(bank|supply|pack|brick)|extension|transformer|fuse|switch|heater|electric*|usb|motor|lamp|dryer|hairdryer|toaster',
  ],
  heatDamage: [
    '(gone|went|turned|turning|going) (brown|soft|gooey)|(black|brown) (marks?|patch|ring|stain)|soot*|discolou?red|deformed|bubbl*|glow*|(gets?|got|getting|became|becomes|runs|was|is) ~2 hot|acrid|(funny|fishy|strange|odd|weird|hot|electrical) smell|smell* ~2 (hot|fishy|electrical)|hiss*|fizz*|sizzl*|swell*|doubled in size',
  ],
  discharge: ['a ~1 (flash|pop|bang|crack and|puff of)|went (pop|bang)|popped and|flashed and'],
  powerLoss: [
    '(lights|power|electrics|electricity|sockets) ~2 (went|cut|tripped|blew)|(took|knocked) out|fuse ?box|trip switch|whole (house|flat)',
  ],
  eating: [
    '(bit|bite|biting) (into|on|down)|chew*|eating|mouthful|(in|inside) (my|the|his|her) ~1 (food|drink|cereal|porridge|biscuit|bar|shake|formula|sweets|treats|mouth)',
    'eat|eats|ate|eaten|swallow*|suck*',
  ],
  foreignObject: [
    '(pieces?|bits?|shards?|fragments?|slivers?|lumps?|flakes?) of ~1 (glass|metal|plastic|wire|stone|bone|coating)|a (stone|nail|screw|staple|needle|pin)|metal (shavings|filings)|maggots?|something (hard|sharp)',
  ],
};
