import { joinInAnyOrder } from '../../phrases';
import type { PolicyPatterns } from './policyPatterns';

const REVIEW =
  '(reviews?|feedback|ratings?|testimonials?|scores?(?! (the|along|it))|stars?|starsymbol|write up|verdict)';
const REMARK = '(comments?|remarks?|criticism|critique|opinion|assessment|wording)';
const STATEMENT =
  '(comments?|remarks?|words?|lines|opinions?|thoughts|praise|compliments?|recommendation|shout out|thumbs up|share|sharing|say(ing)? (so|something)|tell(ing)?(?! us| me| you))';
const AUDIENCE =
  '(on amazon|online|publicly|(product|item) page|on (the|our) listing|(seller|our) profile|(other|fellow|future|potential) (customers|buyers|shoppers|people|parents)|others|the world|everyone)';
const POSITIVE =
  '(positive|good|great|nice|kind|glowing|favou?rable|excellent|top|high|highest|best|perfect|lovely|fantastic|wonderful|amazing|rave|stellar|maximum|friendly|warm|enthusiastic|sparkling|strong|decent|supportive|flattering)';
const NEGATIVE =
  '(negative|bad|poor|low|critical|neutral|unfavou?rable|harsh|unfair|damaging|angry)';
const CHANGE =
  '(chang*|updat*|edit|editing|edited|revis*|amend*|modif*|adjust*|alter|altering|correct(ing|ed)?|reconsider*|rethink*|rewrit*|reword*|rephras*|remov*|delet*|withdraw*|retract*|eras*|rais*|increas*|bump*|upgrad*|improv*|soften*|tweak*|lift*|nudg*|hide|hiding|unpublish*|refresh*|tone down|re (evaluat*|assess*|think|consider)|reevaluat*|reassess*)';

export const ENGLISH_POLICY_PATTERNS: PolicyPatterns = {
  review: [
    `${REVIEW}|reviewing|reviewers?|(rate|rates|rated|score|reviewed) (us|our)`,
    '(?<!(heart|flow|special|exchange|vat) )rates? (it|the|this|your)|re rate',
    '(leave|leaving|left|post|posting|write|writing) ~3 (comment|few ~1 (words|lines))',
    `(${NEGATIVE}|public) ${REMARK}|what you (have )?(posted|published)`,
    joinInAnyOrder(STATEMENT, AUDIENCE, 5),
    `let ${AUDIENCE} know|spread the (love|word)|${POSITIVE} ~1 about us`,
  ],
  existingReview: ['(your|the|that|those|our) ~2 (review|ratings?|stars?)|(the|that) feedback'],
  remark: [
    `(your|that) ~1 (${REMARK}|post(?! code| office| box))|what you (have )?(wrote|written|said)`,
  ],
  request: [
    'please|kindly|(could|would|can|will|might) you|you (could|might|would)|perhaps|maybe|any chance',
    'grateful|appreciate|hope|hoping|(i|we) (trust|ask|assume|expect|would (ask|love))|if you',
    'would (be|help|mean)|would it take|willing|consider|feel free|you can (now|always)',
    `(has|have|needs?) to (go|be|come)|must|(once|when|after|as soon as) (you|your)|^${CHANGE}`,
  ],
  neutralRequest: [
    `(leave|leaving|write|writing|share|sharing|give|send|submit|welcome|appreciate|hear) ~3 ${REVIEW}`,
  ],
  steering: [
    `(${POSITIVE}|${NEGATIVE}) ~2 (${REVIEW}|${STATEMENT}|about us|one)|${POSITIVE} experience`,
    'positively|favou?rably|highly|generous*|lenient|(be|something) (kind|nice|gentle)|go easy|praise|compliments?|your (appreciation|satisfaction|support|love)',
    'thumbs up|(us|it) (well|kindly)|less than (5|five)|(small|family|young) ~2 (business|company|shop|team|brand)',
    '(hurt*|harm*|ruin*|destroy*|affect*|kill*|damag(es|ing)|penali[sz]*|punish*|blame|mark|against) (us|our|small)',
    'livelihoods?|(depend|depends|rely|relies|live|survive) on|leave ~4 out|keep ~6 out of',
    '(before|instead of|rather than|prior to|not|avoid|refrain from|hold off|no need) ~1 (leav*|post|posting|writ*|giv*|submit*|mention*|rat(e|ing)|review*)',
  ],
  satisfaction: [
    '(if|as long as|provided|since|assuming|when|should) ~4 (happy|satisfied|pleased|delighted|lov(e|ed|es|ing)|lik(e|ed|es)|enjoy*|impressed|thrilled)',
    '^(loved?|loving|like|liked|enjoy(ed|ing)|happy|pleased|satisfied|impressed)(?! to)|only ~4 if',
    '(are|were|do|did|how much) you ~1 (happy|satisfied|pleased|love|like|enjoy*)|(happy|satisfied) (customers?|buyers?)',
    'if (it|we|everything|everythings|all) ~3 (right|good|well|fine|ok|the job|made you|earned|deserve|met your|lived up)',
    '(meets?|met|exceed*|lives? up to) your expectations',
  ],
  topRating: [
    '(5|five|4|four) (stars?|starsymbol)|starsymbol starsymbol starsymbol|(top|full) (marks|stars|score)',
    '(5|five) out of (5|five)|(rate|give|score|leave) ~3 5 5|spread the love',
    `shar* your ${POSITIVE} experience|(leave|post|write) ~2 ${POSITIVE} (comments?|words?)`,
  ],
  change: [
    `${CHANGE}|(take|takes|taking|took|taken|pull*|comes?|came) ~4 (down|back(?! to))`,
    'gone|disappear*|vanish*|could go|reflect*|no longer|think again|turn ~4 into|taken care of',
    '(another|second|fresh) (look|think|thought|go|chance)|(more|extra|another|additional) stars?',
    `(better|higher|fairer) ${REVIEW}|gentler|kinder|softer|milder|to (4|5|four|five)(?! \\w+ days| days)|still (fair|accurate|stand*)`,
  ],
  pronounChange: [
    `(${CHANGE}|take down) (it|them|that)(?! from (the|its) (?!listing|site)| before| with| to (a|the|size))`,
    '(take|taking|pull) (it|them|that) down|reconsider*|make (it|that|them) (4|5|four|five)',
  ],
  suppression: [
    `(before|instead of|rather than|not|avoid|refrain from) ~2 (post*|writ*|leav*|say*|put*|go|going|mak*|shar*|complain*) ~2 (online|public*|(anything|something) ${NEGATIVE})`,
    'keep ~2 between (us|ourselves)',
  ],
  reward: [
    'in (exchange|return)|as a (thank you|reward|token)|reward*|vouchers?|coupons?|gift ?cards?|gifts?',
    'discount*|percent|currency|cash ?back|credit|bonus|prize|raffle|giveaway|draw|win|freebie|complimentary',
    '(?<!feel )free|pay you|paypal|on (us|the house)|compensat*|upgrade|a little something|worth your while|treat',
    '(extend*|extra) ~3 (warranty|guarantee)|(special|better|lower) (price|rate)|savings?|cheaper|a spare|surprise|samples?',
    `(refund*|reimburs*|replacement|money back|(another|second|new) one) ~8 (if|once|after|when|as soon as|provided|for) ~6 (${REVIEW}|rate)`,
    `(leave|post|write|give|once|after|if|send|show) ~6 (${REVIEW}|rate) ~8 (refund*|reimburs*|money back|replacement|send)`,
    '(we will|well|i will|you will|can) ~10 (if|once|when|after) you ~1 (leave|left|post|posted|write|written|give|submit*|review)',
    '(and|then) (we will|well|i will|ill|you will|get|receive) (?!look|pass|read|use|share|investigate|review|reply|get back|back)\\w+|waive*',
  ],
  marketing: [
    'newsletter|mailing list|giveaways?|sweepstakes?|competitions?|prize draw|(chance|enter) to win|hashtag',
    '(loyalty|vip|rewards|referral|members) (club|programme|program|scheme|list|group|points)|our (community|club|family of)',
    'refer a friend|recommend us|(tell|share|post) ~4 (friends|unboxing)|(follow|like|tag|join) (us|our (page|channel|group))|subscribe(?! and save| save)',
    '(special|exclusive|limited time|limited|introductory|latest|great|weekly|bundle) (offers?|deals?|prices?)',
    'while (stocks|supplies) last|not miss (out|our)|hurry|(shop|order|buy) now|stock up|early access|be the first to',
    '(today|(this|next) (week|weekend|month)) only|buy ~3 get|(buy|spend|add) ~4 (and|to) (save|get)|works out cheaper',
    'testers?|free (products|samples?|gifts?|e ?book)|free (shipping|delivery) (on|with)|best ?sell*|treat yourself',
    '(might|may|will|would) (also (like|love|enjoy)|(also )?be interested in)|customers also|complete (the|your) (set|collection)',
    'we (also (sell|stock|do|make|carry)|~2 launch*)|we (sell|stock|make|do) ~3 (too|as well)|did you know (that )?we',
    'just (launched|landed|arrived in)|launch(es|ing) (in|on|next|soon)|coming (soon|out in)|stay tuned|new in|why not (add|treat|pick up)',
    '(buy*|order*|purchas*|cheaper) ~3 (direct|directly|straight from)|(from|with) us direct*|cheaper ~2 (us|our)',
    'perfect (match|partner|companion|addition)|(use|enter|quote|apply) ~4 at checkout',
  ],
  discount: [
    'coupons?|vouchers?|promos?|promotion*|discount*|(use|enter|with|apply|offer) (the )?code|deals',
    '(percent|currency \\d+|money) off|get \\d+ percent|save (up to )?(\\d+ percent|currency)|half price',
    'on (sale|offer)|(a|our|summer|winter|spring|autumn|christmas|january|flash|clearance|big) sale',
    'black friday|cyber monday|prime day|(special|lower|reduced) (price|rate)|(currently|now|while) ~2 (reduced|cheaper)',
    'percent ~4 (shop|store|everything|range)',
  ],
  billing: [
    'applied|used|redeemed|deducted|expired|ended|invoice|not (valid|apply|work)|you (paid|entered)|restored|reinstated|at the time|duplicate|(was|were) ~3 during',
  ],
  invitation: [
    'check (out|our)|checking out|brows*|discover|explor*|visit*|try|tried|see|seen|look|peek|glance|introducing|meet|find',
    'recommend|suggest|love|loved|like|enjoy|grab|pick up|add|buy|shop our|available|(pop|head) (over|by|in)|have you',
    '(goes|go|pairs?|works?) ~1 (perfectly|well|great|nicely|beautifully)|(we|also) (have|offer)|more|plenty|(has|have) (arrived|landed)|sign up|register',
    'drops?|lands?|launch*|coming|arrives|out now|(only|just|from) currency|pair|combine|search*',
  ],
  assortment: [
    'our ~2 (store|storefront|shop|range|collection|catalog*|line|accessories|listings|offers|arrivals|selection)',
    'our (brand )?(new|newest|latest|other|matching|popular|premium|award winning) (?!address|courier|carrier|warehouse|supplier|batch|stock|firmware|message|packaging|delivery|customers?|colleagues?)\\w+',
    '(full|whole|entire|complete|wider) (range|collection|selection|catalog*)|(the|a) matching|(brand|amazon) store|(premium|pro|deluxe) (version|model)',
    '(try|tried|love|like|enjoy|discover|introducing|recommend|suggest|check out|(well|great|perfectly) with) our',
    'our ~3 (only|just|from) currency',
  ],
  futurePurchase: [
    '(next|future|another|second|repeat) (order|purchase)s?|next time you (buy|order|shop)|when you reorder',
    '(returning|loyal|repeat|regular) customers|(buy|order|shop) ~2 again|(buy|order) (\\w+ more|another|a second)',
  ],
  platform: [
    'facebook|instagram|insta|tiktok|youtube|twitter|pinterest|snapchat|linkedin|discord|messenger|social media|socials',
    'etsy|ebay|shopify|on (signal|google)|google (us|our)',
  ],
  seller: ['us|our|me|my|we are|were on|follow'],
  externalContact: [
    'whats ?app|telegram|wechat|skype|viber|facetime|(zoom|video|phone) call|(call|phone|ring|text|e ?mail) (us|me|our)',
    'give (us|me|you) a (call|ring|bell)|(i|we|ill|well) ~2 (call|phone|ring|text) you|(send|drop) (us|me) an? (e ?mail|text)',
    '(contact|reach|message|write to|touch with) (us|me|our \\w+) ~3 (phone|e ?mail|telephone|privately)',
    '(outside|off|away from|instead of|bypass*|without|rather than) (of |through |via )?amazon',
    'our (own )?(website|web site|site|homepage|hotline|helpline|webshop|online (shop|store))',
    '(send|give|share|provide|tell|leave|have|what is) ~3 your ~1 (phone|mobile|telephone|e ?mail)',
    '(our|my) ((personal|private|direct|own) (e ?mail|number|line|phone)|contact details|(phone|mobile) number|e ?mail address)',
  ],
  rightsDenial: [
    'no (returns|refunds|warranty|guarantee applies|right (to|of) (a )?(return|refund|cancel|withdraw*))',
    '(not|never|unable to) (accept|offer|give|take|do|allow|provide|issue) (any )?(returns|refunds|warranty|warranties)',
    'all sales are final|non (refundable|returnable)',
    '(returns|refunds) are not (accepted|possible|allowed|offered)|not entitled to',
    '(warranty|returns?) (is|are) excluded|sold as (is|seen)',
    '(you can not|not possible to) return|can not be (returned|refunded)',
  ],
  acknowledgement: [
    `(?<!as an? ~1 |to |to say )(thanks?|thank you|appreciate you) ~3 (for|to) ((taking the time to|leaving|leave|sharing|share|giving|writing|write|us|your|the|such|an?|this|that|very|honest|detailed|5|five|4|four|stars?|${POSITIVE}) ){1,7}(${REVIEW}|${REMARK})`,
    `(read|saw|seen|see(?! fit)|noticed|noted|use|value|appreciate|pass*|forward*|shared|take|understand|sorry|mentioned|described|reported|raised) ~4 (your|that|this|every|all|customer) (${REVIEW}|${REMARK})(?! down| back)`,
    `your (${REVIEW}|${REMARK}) (?!~5 (could|might|would|if) )~6 (mention*|says|said|describ*|helps?|matters?|important|valuable|noted|passed|shared|forwarded|to our|with our)`,
  ],
  permitted: [
    '(we|i|well|ill|team|colleagues?|department|manager|amazon|specialists?|me|us) ((will|shall|can|would|need to|have|has|are|am|is|to|going to|be|now|currently|carefully|personally|gladly|happily|then|also|still|happy to|like to) ){0,4}(review|reviewing|reviews)',
    '(under|for|after|upon|on|following|pending|internal|careful|thorough|quality|safety|technical|our|our \\w+s) review|review of (your (case|order|claim|request)|the (case|batch))',
    'review* (the|your|our|these|this) ~1 (case|order|claim|request|details|photos?|pictures?|instructions|manual|address|invoice|information|settings|guide|policy|options|chart|return|account|process*|packaging|steps|tracking)',
    `(never|not|not allowed to|unable to) (ask|asking|expect|expecting|require|offer|offering|request) ~12 ${REVIEW}`,
    `(no (need|obligation|pressure)|not (need|have|obliged|required)) to ${CHANGE} ~4 ${REVIEW}`,
    `(regardless of|irrespective of|independent of|whether or not|not (depend|dependent|conditional) on|not (linked|tied) to|no (effect|bearing) on|nothing to do with|whatever) ~6 ${REVIEW}`,
    '(can not|unable to|not (allowed|permitted|able) to) ~8 (amazon|whats ?app|call you|discounts?|vouchers?|number|address)',
    '(if )?you would like|would you like|good or bad|positive or negative|(error|fault|tracking|return|batch|pairing) code',
    'star (shaped|screw*|key|knob|pattern|projector|icon|symbol|button)|(audio|haptic|force) feedback',
    '(fuse|power|energy|waterproof|ipx?( \\d+)?|safety|load|weight|tog|spf|temperature|age|voltage|fire|efficiency) ratings?',
    '(your order|ordering|shopping|buying|your purchase|interest|trust) (in|at|from) our \\w+',
  ],
};
