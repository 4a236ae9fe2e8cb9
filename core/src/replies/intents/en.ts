import type { IntentPatterns } from './intentPatterns';

const SHIPMENT = '(order|orders|parcel|package|delivery|shipment|item|items|goods|purchase|stuff)';
const RECEIVED = '(received|got|sent|delivered|arrived|came|shipped|given|supplied|turned up)';
const ORDERED =
  '(ordered|paid for|asked for|chose|selected|bought|purchased|picked|expected|wanted)';
const COUNT = '(\\d+|one|two|three|four|five|six|seven|eight|nine|ten|half|a single|part)';
const DOCUMENT = '(invoices?|receipts?|proof of (purchase|payment))';
const REMEDY =
  '(refund|refunded|return|money back|send (it|them) back|cancel|cancellation|replacement|exchange)';
const OPERATE =
  '(work|works|working|function*|(turn|turning|switch|switching|power|powering|come|coming|stay|staying) (on|off|up)|charge|charging|start|starting|boot*|connect|connecting|pair|pairing|heat|heating|light up|close|closing|shut|seal|sealing|lock|spin|spinning|respond*|inflate|hold* (a |its |any )?(charge|air|water)|stay* (closed|shut|inflated)|stick)';

export const ENGLISH_INTENT_PATTERNS: IntentPatterns = {
  deliveryStatus: [
    `where ~3 (is|are|has) (my|our|it|they|(the |this )?${SHIPMENT})(?! (refund|money|made|manufactured|produced))|where (my|the) ~1 ${SHIPMENT}|where it (is|has got)|whereabouts`,
    '(not|never|nothing|yet to) ~2 (arrived?|turned up|showed up|shown up|been delivered|delivered|came|come(?! with| in| on| off)|reached|dispatched|despatched|shipped|posted|been sent|here yet)|still not here',
    `(not|never|yet to) ~1 (received?|got|had) (it|them|anything|this|a thing|(my|the|our) (?!refund|money|invoice|receipt)\\w+)|(received|got) nothing|${SHIPMENT} not received|no (sign of (it|my|the)(?! refund| money)|parcel|package|delivery)`,
    'when ~6 (arrive|arriving|delivered|deliver|ship|shipped|dispatch*|despatch*|sent|posted|coming|get here|be here|(receive|get|expect) (it|them|delivery|my (?!refund|money)\\w+))|(arrive|be here|get here|delivered|get it|have it|come) (by|before|in time)',
    `tracking|(says?|shows?|showing|marked|marked as|claims?) ~3 delivered|out for delivery|(stuck|lost) (in|at) ~1 (transit|post|mail|depot|customs|hub)|(status|update|news|eta) (of|on|for|about) ~2 ${SHIPMENT}|delivery (date|status|estimate|time|attempt)`,
    `${SHIPMENT} ~3 (late|delayed|overdue|lost|stolen|stuck|gone astray)|waiting ~4 for (my|the|this) ${SHIPMENT}|(have|has|did) ~3 (shipped|dispatched|posted|sent (it|out))|on (its|the) way|how (much longer|long ~4 (delivery|shipping|arrive))|taking so long|(wrong|different|old) (address|house|door)|(change|update) ~2 address`,
    'when ~6 (turn up|show up|come|reach me|be with me)|(left|dumped|delivered|handed) ~4 (neighbou?r|bin|wrong|somewhere|elsewhere|not mine)|(has|have) not (moved|left|updated)|no (movement|update)|(link|tracking) ~2 not work*|redeliver*',
    '^(still )?not (received|arrived|delivered|here)|(ever|still|actually|even) (coming|going to (arrive|come|turn up))',
`(awaiting|pending|preparing for) (dispatch|shipment|delivery)|(still|shows?|says?) ~2 (pending|processing|preparing)|(be with (me|us)|reach (me|us)|make it|get (to me|this|them)|turn up) (by|before|in time|for (christmas|the))|empty handed|(what|whats) ~2 (happening|going on|happened) (with|to) (my|the) ${SHIPMENT}|(no|any|without a) (word|news|update)|(never|not) (showed|shown|appeared|materiali[sz]ed|made it)`,
'to sender',
'will ~2 (get here|be here|arrive|turn up)',
],
  deliveryStatusHints: [
    'courier|carrier|driver|postman|royal mail|evri|hermes|dpd|dhl|yodel|depot|neighbou?rs?|porch|doorstep|letterbox|safe place|deliver*|arrive|arriving|shipping|dispatch*|parcel|still (waiting|nothing)|(was|were) due|late|delay*|eta|ordered ~4 ago|track',
    'doormat|door|reception|locker|post|postie|van|a card|signed for|in transit|customs|fortnight|(mon|tues|wednes|thurs|fri|satur|sun)day|been ~3 (days|weeks?|month)|nothing (here|yet|has|on|in|there)|no sign|any (news|update|idea)|wait*|expected|estimated|promised|supposed to|turn up|chase|chasing|in time|on holiday|next day|yet|package',
    `${COUNT} (days|weeks) (and|now|late|ago)|should have (been|come|arrived)`,
'status|ordered ~10 ago|speed (it|things) up|expedite|hurry',
'charged on|last i heard|heard nothing|wait in|knock*',
],
  damagedOrDefective: [
    'broken|broke|damaged|damage|defect*|faulty|fault|malfunction*|cracked|cracks?|smashed|shattered|snapped|chipped|dented|dents?|scratched|scratches|scuffed|bent|warped|torn|ripped|frayed|crushed|squashed|stained|rusty|rusted|rusting|mouldy|moldy|expired|leak|leaks|leaked|leaking|leaky|drips|dripping|dead|died|doa|unusable|wobbl*|rattl*|flicker*|jammed|peeling|flaking|deflates|crackl*|packed (up|in)|conked out|playing up|gave up',
    `(not|never|stopped|stops|no longer|refuses to|fails to|failed to|quit) ((even|seem to|to|be|properly|really|get it to) ){0,2}${OPERATE}(?! for (me|us))`,
    '(in|into|to) ~2 (pieces|bits)|(fell|falling|falls|came|come|coming|comes) (apart|off|loose|undone|away|unstitched)|(has|have|with|is|was) (a )?~1 (hole|tear|rip|split|chip|scratch|stain|puncture)|(seam|seams|zip|zipper|sole|stitching) ~2 (split|burst|stuck|gone)',
    'nothing happens|no (sound|power|picture|signs? of life|suction)|error (code|message)|keeps? (on )?(cutting|turning|switching|shutting|freezing|crashing|disconnecting|restarting|stopping|beeping)|(cuts|shuts|switches|turns) (itself )?(out|off|down) (after|by itself|every)|(screen|display) ~2 (black|blank|frozen)|(grinding|buzzing|clicking|strange|weird|loud|horrible) (noise|sound)|only ~3 (side|earbud|speaker) works',
    'not (go round|turn|move|rotate|play|read|cut|grind|pump|spray|suck|cool|get (hot|warm|cold)|do anything|open|click|tighten|register)|(is|gone|went|goes|stays) (silent|flat|blank|dark|mushy)|puddle|seized|shredded|snagged|unravel*|crumbl*|disintegrat*|spilled|spilt|gone off|out of date|smells (off|rancid|bad)|(has|have|had) (split|burst|gone|stopped|failed)|(lasted|worked for) ~3 (minutes?|hours?|days?|weeks?|uses?)|(drains|dies|loses) ~3 (in|within|after|air|charge|time)|(clearly|obviously|been|looks) (used|opened|worn)',
'only (\\w+s) ~2 (one side|sometimes|intermittently|for a|if i|when i|half)|leeked',
'(lost|loses|losing) (all )?(its )?(suction|power|pressure|sound|signal|connection|colou?r|shape)|(shows|displays|says|flashes) (an error|error|e \\d)|(just|only) (beeps|flashes|blinks|clicks|hums|buzzes)|battery ~3 (not|only|barely) lasts?|gouge*|scuffs?|creased|mangled|battered|bashed|wonky|misaligned|punctured|corroded|tarnished|discolou?red|something (is )?wrong with',
'(cuts|cutting|conks) out|(then|just|and) (turns|switches|shuts|goes) (itself )?off|(let|lets|letting) ~1 (water|rain|air)|one that (actually )?works',
'not survive*|smithereens|destroyed|ruined|wrecked|bust|busted|knackered|kaput|duff|dud|dodgy|glitch*|freezes|frozen|crashes|overflows|seeps?|seeping|sags?|sagging|squeak*|creak*|screech*|whin(es|ing)|distorted|muffled|static|inaccurate|erratic|unresponsive|stripped thread|cross threaded|perished|splitting|splintered|pilling|bobbl*|sheds|shedding|(shrunk|shrank|faded|ran) (in|after)|(different|wrong|incorrect|random) (readings?|time|temperature)|water damage*|condensation|(slow )?puncture|manufacturing (flaw|issue|problem)|flaws?|blemish*|no longer (\\w+s)(?<!needs|wants|suits)|not (stay|stand) (up|in place|together)|collapsed|snap|stops? (after|halfway|mid)',
'only ~4 (one|the (left|right)) (side|ear|speaker)|dried (out|up)|(it|they|and) not (write|play|print|ring|tick|record|steam|froth|oscillate|vibrate|fold|extend|zip)',
],
  damagedOrDefectiveHints: [
    'replacement|replace|repair|poor quality|loose|stuck|useless|out of the box|after ~2 (days?|weeks?|uses?|washes|wash)',
    '(the|a|one) ~1 (motor|lid|handle|hinge|zip|strap|button|buttons|screen|switch|wheel|leg|seal|blades?|pump|battery|bulb|clasp|coating|frame|seam)|hums|buzz*|squeak*|only (works|lasts)|unpack*|state|condition|photos? attached|soaked|wet',
    'coating|bubbl*|lifting|fad(ed|ing)|shrunk|shrank|loses|losing|half of the',
'had (it|them|this) ~2 (days|weeks?|months?)|(days|weeks?|months?) old|all over|under warranty|not fit for purpose|rubbish|junk|flimsy|now (it|the)|it now',
'intermittent*|(arrived|came|turned up) (with|all|completely|totally|in a)',
],
  wrongOrMissingItem: [
    '(wrong|incorrect|different) (items?|products?|size|colou?r|model|version|one|ones|thing|type|order|quantity|flavou?r|variant|part|plug|book|shade|design|style|brand|edition|scent)|(size|colou?r|model|item|product) ~1 (is|was) (wrong|incorrect)',
    'missing|incomplete|mix up|mixed up|left out|forgot to (include|pack|put|send)|(box|package|envelope|parcel|bag|packet) ~2 empty|empty (box|package|envelope|parcel|bag|packet)|someone elses|(something|completely|totally|entirely) different|not what i (ordered|paid for|bought)|not the ~2 (i|we) (ordered|chose|bought)|not the (right|correct)|not (match|as) ~1 (described|pictured|advertised|description|pictures?|photos?|listing)',
    `only ~1 (${RECEIVED}|contained|contains|had|found) ${COUNT}|(${RECEIVED}|there (is|are|was|were)|contained|contains|found) (only|just) ${COUNT}|(only|just) ${COUNT} ~4 (${RECEIVED}|inside|in the)|${COUNT} (\\w+ )?short|short (by|of) ${COUNT}`,
    `${ORDERED} ~9 (but|and|yet|however|you|instead) ~3 (sent me|sent (a|an|the|\\d+)|received (a|an|the|\\d+)|got (a|an|the|\\d+))|${ORDERED} ~6 (but|yet) ~2 (${RECEIVED}|this (one )?is|these are|contains?)|${ORDERED} ~4 (got|received) (?!it|nothing|no)\\w+|${RECEIVED} ~6 (instead|rather than)`,
    `(${RECEIVED}|come) without|(there (is|are|was|were)|came with) no (?!sign|update|tracking|sound|power|way|parcel|package|rush)\\w+|no ~3 (in the (box|package|parcel|pack)|included|inside|supplied)|not (included|in the (box|package|parcel)|come with|supplied|inside)|(should|supposed to|meant to) ~2 (include|contain|come with|be ${COUNT}|been ${COUNT})`,
    `${RECEIVED} ~5 but (where|no|not the|without)|(this|it|these|label|box) (is|are|says) ~6 (my order|i ordered|i asked|i paid|i chose|i need)|no \\w+ in the (bag|box|kit|set)|(can not|not) (find|see) (the|any) ~3 in the|(count|counted) (only )?${COUNT}|nowhere to be (found|seen)|never ordered|not order (this|these)|two (left|right)`,
`(box|label|packet|packaging|sticker|listing|advert|description|picture|photo|title) ~1 (says|said|shows|showed|states|stated) ~9 (but|yet|mine (is|has|had|was))|only the ~2 (${RECEIVED}|was in)|${RECEIVED} only the|none of the(?! ~2 work)|(somebody elses|another (customers|persons))|(supposed to|meant to|should) (be|have been) (a|an|some)|not (find|see) (one|any|them)|where (is|are) the (rest|other|second|remaining)|not (the one|my order)`,
`(?<!(parcel|package|order|it|still) )(is|are|was|were) not (there|in there|with it)|(is|are|was|got) ~4 i ${ORDERED} (a|an|the|\\d+)|lacks|lacking|omitted|short changed|substitut*|counterfeit|fake|knock ?off|(older|previous|cheaper|basic) (model|version)`,
'(ordered|paid for|asked for|chose|selected) ~6 and (this|it|these|they) (one )?(is|are) (a|an|the|\\d+|only)',
`(expecting|expected|ordered) ~8 what (${RECEIVED}|i (got|have))|(half|part|some|rest) (of )?(my|the) order|been forgotten`,
],
  wrongOrMissingItemHints: [
    'wrong|instead|the rest|the other|correct (one|item|size)|right (one|item|size)|in the box|(pack|set) of|listing (says|said|shows)',
    `black|white|blue|navy|red|green|pink|grey|silver|gold|beige|(a|the|size) (small|medium|large|xl)|only ${COUNT}|(you|have) sent|opened the|should (be|have)|pictured|advert*|screws|contents`,
'i (got|received) an?',
],
  returnOrRefund: [
    'refund*|reimburs*|return|returns|returned|returning|money back|(send|sent|sending|post|posted|ship|shipped|take|give) ~3 back|exchange|swap|rma|right (of|to) withdraw*|cooling off',
    'changed? (my|of) (mind|heart)|not (want to keep|suit|fit(?! in the letterbox)|for me|like (it|them|the))|too (small|big|large|tight|loose|short|narrow|wide)|(money|payment|funds|amount) ~6 (account|card|bank)|credited|my money',
    '(prepaid|pre paid|postage|shipping) label|get (it|them|this) back to|(pay|paid|paying) (me )?back|(seen|see|had|received|got) ~1 (the|any|a) (money|penny|payment)|(collect|pick up) (it|them)|pick (it|them) up|(size|go) (up|down)|(bigger|smaller|larger) size',
'not get on with|too (dark|light|heavy|bulky|long|firm|soft|loud|noisy|thin|thick)|take (it|them) off my hands',
'(it|they|this|these) (go|come|going|coming) back|not what i (was )?(hoping|hoped|expecting|expected|imagined|had in mind|need|needed)|chargeback|credit (my|me|note)|charged (me )?twice|overcharged|get rid of (it|them)',
'have (it|them) back',
],
  returnOrRefundHints: [
    'label|collection|drop off|unused|unopened|unworn|original packaging|(sent|posted) ~3 back|returned|my refund',
    'money|posted|to you|dropped ~2 off|your warehouse|bank|keep (it|them)|unwanted|tags|not (right|what i (hoped|expected)|keen|happy)|what address|postage|snug',
    'sealed|never (used|worn|opened)|in (its|the) box',
  ],
  cancellation: [
    'cancel*|call off|(not|stop|hold off) (bother )?(send|ship|dispatch|post|process|sending|shipping) (it|this|them|(the|my|this) (order|item|second))(?<=(please not|do not|so not|stop|hold off) ~3 \\w+)|(stop|withdraw|void|delete|scrap|halt|remove|undo|revoke|forget) ~2 (order|shipment|dispatch|purchase)',
    '(ordered|bought|purchased|clicked|placed) ~5 (by (mistake|accident)|in error|accidentally|twice|without (my )?(permission|asking))(?! ~12 (return|back))|(accidentally|mistakenly) (ordered|bought|purchased|placed|clicked)(?! ~12 (return|back))|duplicate order|order ~3 (twice|duplicated)|(no longer|not) (be )?(need|needing|want|wanting) ~7 (not (gone|shipped|left|been)|before ~2 (ships?|send|sent|dispatch*|goes)|order)',
    'order ~2 two times|(two|2) (identical )?orders|(if|unless) ~4 (gone out|shipped|dispatched|left|posted) ~6 (stop|keep|not (send|bother)|forget)|too late to stop|not (mean|intend) to (order|buy|click)|not go ahead|not proceed|(before|not) ~3 (ships|shipped|dispatched|goes out) ~6 changed my mind|changed my mind ~8 (before|not (send|ship|yet|been))',
    'no (point|need) ~2 (sending|send|shipping|ship|posting|dispatch*) (the|it|them|my|this)(?! back| replacement)',
'(^|please |so )not (send|ship|dispatch|post|process|fulfil*)(?! ~1 (replacement|another|me|any))',
'stop (it|them|this) (going|being|from|before|shipping)|(can|could) you (still )?stop (it|this|them)$',
],
  cancellationHints: [
    'no longer (need|needed|want|required?)|not (need|want) ~2 (anymore|any more)|cheaper elsewhere|before (it|you) (ships?|send)',
  ],
  invoice: [
    `${DOCUMENT}|vat|tax (document|number|id|breakdown|statement)|billing (address|details|name|document)|(a|the|itemi[sz]ed) bill|(document|paperwork|something|pdf) ~8 (accounts|accountant|accounting|expenses?|tax|bookkeep*|finance)|(accounts|accountant|accounting|bookkeeper|finance|employer) ~3 (needs?|requires?|asking|wants)|claim ~4 expenses`,
  ],
  invoiceHints: [
    'company (name|details|address)|expenses?|accountant|accounts|tax|my records',
    'paperwork|document|business (purchase|name)|ltd|bookkeep*|self assessment|hmrc|net|breakdown|po number',
'on paper|in writing|my tax',
],
  productQuestion: [
    '(does|do|will|would|can|could) (it|this|these|they|(the|this|these) ~1 \\w+) (also |still )?(fit|work|come|have|has|include|contain|support|need|require|run|hold|take|go|be (used|washed|put|mounted|left|adjusted|removed)|connect|charge|keep|shrink|stretch|last|cause|use)',
    '(is|are) (it|this|these|they|(the|this|these) ~1 \\w+) ~2 (compatible|suitable|safe|waterproof|vegan|vegetarian|free|made|available|washable|adjustable|removable|included|real|genuine|rechargeable|ok|okay|true to size|organic|halal)',
    'how (do|can|should|often|to) ~2 (use|clean|wash|install|assemble|set|reset|connect|pair|charge|change|adjust|open|remove|attach|fit|descale|turn|switch|store|take|apply)|how (big|tall|wide|heavy|deep|thick|loud|many|long (is|does)|much does)',
    'what ~3 (size|sizes|dimensions|measurements|material|weight|ingredients|wattage|voltage|capacity|difference|kind of|type of|batteries|made|length|width|height|age)|which (size|model|one|version)|do you (have|sell|stock|do|make|offer)|back in stock|before (i )?(buy|buying|order|ordering|purchas*)|(thinking (of|about)|interested in|considering) (buying|ordering|getting)|where ~3 (made|manufactured)',
    '(work|figure|find) out how|not (know|understand|sure) how|(does|do|will) ~3 help|is there a (way|trick|manual|version)|any (tips|advice)|can (it|this|they|i) go (in|on)',
'if i (buy|order|get|bought)|(getting|get|have) ~4 (back in|more in|in stock)|restock*',
'(like|want|need|wanted) to (know|check|ask) (if|whether|what|how) (it|this|these|they|the (?!order|parcel|package|refund|delivery)\\w+)|^(does|will|can) the (?!order|parcel|package|refund|delivery|courier|driver)\\w+',
'between (two )?sizes',
],
  productQuestionHints: [
    'compatible|suitable|dimensions|measurements|material|ingredients|dishwasher|microwave|waterproof|instructions|manual|warranty|guarantee|size|weight|available|wondering (if|whether)|(know|tell me) (if|whether)|question|(is|does|will|can) (it|this)|(are|do) (these|they)|can i (use|put|wash)|is there (a|an)',
    'length|width|height|diameter|capacity|watts?|volts?|cm|inches|litres?|allerg*|age|outdoors?|oven|induction|spare|refills?|recommend|how (do|to|long|many|much)|what (is|are|does)|which|can the',
    '^(is|are|does|will|would) the|(do|should) i (need|have) to|enough',
'^(will|do|does|would|is|are) (it|this|these|they)',
],
  other: [
    '(wanted to|just to) (say|thank)|love (it|them|the|this)|(very|really|so) (happy|pleased)|delighted|great (service|product|seller)|works (great|perfectly)|wholesale|bulk|collaborat*|partnership|influencer|sponsor*|discount|unsubscribe|stop (sending|messaging|emailing)|not (message|contact|email) me|ignore my|all (sorted|good)',
    'wrong (seller|person|shop)|trade (accounts?|prices?)|resell*|distribut*|adores?|loves (it|them)|chuffed|over the moon|thrilled|keep up the|(merry|happy) (christmas|new year)|(free )?samples?|(our|my) (agency|services|channel|blog)|seo|job|vacanc*|my (personal )?data|gdpr|no (further )?action|never ?mind|disregard|(has|have) (now|finally) (arrived|turned up)|thanks? ~2 for (the|your) (quick|fast|prompt|help|speedy)',
'(works?|working|fits?) (perfectly|great|fine now|a treat|beautifully|like a charm)|(are you|anyone|anybody) there|we are an? ~2 (manufacturer|supplier|agency|company|charity|factory)|price list|donat*',
'(sorted|resolved|fixed) itself|(problem|issue) ~2 (solved|resolved|sorted)|figured it out',
],
  otherHints: ['review|feedback|stars|perfect*|excellent|brilliant'],
  complaint: ['(?<!(i|we|you|have|am|do|please) )not (?!mine|sure|happy|yet|a |the |what|been)\\w+|every time|each time|keeps|no matter|already|any ?more|stopped|stops|tried|first (use|time|wash)|problem|issue|even (with|after|though|when)|first (night|day|go|outing|week|attempt)|all the time|constantly|randomly|and then|suddenly|within (a|an|two|days|minutes|hours)|barely|hardly|properly'],
  irrelevant: [
    `(not|no) ((really|actually) )?(want|wish|need|looking|asking|after|interested|trying|going) ((to|for|in|a|an|any|my|the) ){0,3}(${REMEDY}|${DOCUMENT})( (it|them))?( or ~1 ${REMEDY})?|(rather than|instead of|rather not|please not|please do not) (a )?${REMEDY}|^(do )?not (cancel|refund)|not a ${REMEDY}|no (${REMEDY}|${DOCUMENT}) (is )?(needed|necessary|required)`,
    `${DOCUMENT} (says|lists|shows) ${COUNT}|(have|kept|attached|attach) (the|my) ${DOCUMENT}|(on|upon|confirm) receipt|noise cancel*|tax return|(get|come|got) back to|in return|(otherwise|or) ~4 cancel`,
    '(i|we) ~2 (ordered|chose|picked|bought|selected) the wrong \\w+|(in|have|sell) a different (size|colou?r)|nothing (is )?wrong|(my|your) (own )?fault|(gone|went|parcel is|package is|order is|still) missing(?! (a|an|the|one|two|\\d+) )|(?<!why )(will|does|would) (it|this) (leak|rust|crack|wobble)|(my|the) (old|previous|last) ~2 (broke|died|broken)',
    'not (work|figure) (?=out)',
    'tracking ~4 (return|you (received|got|have))',
'(?<=(tracking|link) ~5 )not work*|(?<=(my|the) refund )((has|is|was|still|should|would|not|never|have|be|been) ){1,4}(arrived?|here|come|turned up|appeared|shown|showed)|(the )?replacement (?=arrived|came|has arrived)|it (is|was) the (right|correct) \\w+|not that ~2 the wrong \\w+|(?<=if ~7 )not fit',
'(returned|sent back) (?=to (the )?sender)',
'(^|just |accidentally )(ordered|chose|picked|selected|clicked) the wrong \\w+',
'(?<=should i )(go|size) (up|down)',
],
};
