import type { PolicyPatterns } from './policyPatterns';

const REVIEW = '(reviews?|feedback|ratings?|testimonial|scores?|stars?|starsymbol)';
const POSITIVE =
  '(positive|good|great|nice|kind|glowing|favou?rable|excellent|top|high|highest|best|perfect|lovely|fantastic|wonderful|amazing|rave|stellar|full|maximum|happy|friendly)';
const NEGATIVE =
  '(negative|bad|poor|low|critical|neutral|unfavou?rable|harsh|(1|2|3|one|two|three) stars?)';
const CHANGE =
  '(chang*|updat*|edit|editing|edited|revis*|amend*|modif*|adjust*|alter|altering|correct|correcting|reconsider*|rethink*|rewrit*|remov*|delet*|withdraw*|retract*|eras*|rais*|increas*|bump*|upgrad*|improv*|soften*)';
const SOCIAL_NETWORK =
  '(facebook|instagram|insta|tiktok|youtube|twitter|pinterest|social media|socials)';

export const ENGLISH_POLICY_PATTERNS: PolicyPatterns = {
  review: [
    `${REVIEW}|reviewing|reviewers?|rate (us|it|our|the|this|your)|(leave|leaving|post|posting|write|writing) ~3 (comment|few words)|shar* (your|their) ~1 (experience|thoughts|opinion) (on|with other|online|publicly)`,
  ],
  positiveSteering: [
    '(if|as long as|provided|since|assuming|when) ~4 (happy|satisfied|pleased|delighted|love|loved|loving|like|liked|enjoy*|impressed)|(happy|satisfied|pleased) with ~6 (leave|please|then)|if ~4 (good|great|positive) experience',
    `(before|instead of|rather than|prior to) ~1 (leav*|post*|writ*|giv*|submit*)|(not|avoid|refrain from|hold off|no need to) ~1 (leav*|post*|writ*|giv*) ~3 (${NEGATIVE}|${REVIEW})|${NEGATIVE} ${REVIEW} ~4 (hurts?|harms?|damag*|ruin*|destroy*|affect*|kill*)|(anything )?less than (5|five)`,
    `${NEGATIVE} ${REVIEW} ~12 (first|please|chance|small)|(small|family|young) ~2 (business|company|shop|team) ~8 ${NEGATIVE} ${REVIEW}|^(loved?|loving|like|liked|enjoy*|happy|pleased|satisfied|impressed)(?! to)|(are|were|do|did) you ~1 (happy|satisfied|pleased|love|like|enjoy*)|how much you ~1 (love|like|enjoy*)|(happy|satisfied) (customers?|buyers?)|spread the (love|word)|only ~4 if`,
    'if (everything|everythings|all) ~2 (right|good|well|fine|ok)|not ~2 (mark|penali[sz]e|punish|blame|judge|hold)|keep ~6 out of your',
`(hate|avoid|rather not|not want|hope not) ~3 ${NEGATIVE} ${REVIEW}`,
'if we ~3 (made you|done (well|a good)|earned|deserve|met your)',
],
  positiveReviewRequest: [
    `${POSITIVE} ((product|seller|amazon|customer|online|little|and honest|possible) )?${REVIEW}|(5|five|4|four) (stars?|starsymbol)|starsymbol starsymbol starsymbol|(top|full) marks|(rate|give|score|leave) ~3 (5|five) (out of )?(5|five)`,
    '(rate|rating|review|reviewing|rated|reviewed) ~3 (highly|positively|favou?rably|well|kindly)|(kind|nice|good|positive) (words?|comments?) ~5 (amazon|product page|listing|online)|(leave|post|write) ~2 (positive|nice|good|kind) (comments?|words?)|(tell|let|show) (other|others|fellow|everyone) ~6 (love|like|great|happy|enjoy|pleased)|shar* your (positive|good|great) experience',
  ],
  change: [
    `${CHANGE} ((of|to) )?(your|the|that|this|those|his|her) ~3 ${REVIEW}|${CHANGE} (it|them|${REVIEW})|(take|taking|took|taken|pull|pulling) ~4 (down|back)|${REVIEW} ~5 (removed|deleted|changed|updated|withdrawn|revised|edited|amended|gone|removal|comes down|disappear*)|(another|second|fresh) (look|think|thought) (at|about) (your|the) ~2 ${REVIEW}|(more|extra|another|additional) stars?|${REVIEW} ~3 (reflects?|to (4|5|four|five))|(better|higher) ${REVIEW}`,
    `revisit*|re (evaluat*|assess*|think|consider)|reevaluat*|reassess*|think again|${REVIEW} ~4 (still (fair|accurate|stand*)|no longer)|turn ~4 into`,
`${REVIEW} (a second|another|a fresh) (look|thought|go)`,
],
  reviewChangeRequest: [
    `(${CHANGE}|take down|taking down) (your|the|that) (${NEGATIVE} )?(comments?|score|post)|(${CHANGE}|take down) what you (wrote|posted|said)|re rate`,
`before ~2 (post*|writ*|leav*|say*) (anything|something) ${NEGATIVE}`,
'(write up|what you wrote) ~10 (could go|come down|disappear|removed|deleted)',
],
  reward: [
    'in (exchange|return)|as a (thank you|reward|token)|reward*|vouchers?|coupons?|gift ?cards?|gifts?|discount*|percent|cash ?back|credit|bonus|prize|raffle|giveaway|(a|our|the|monthly) draw|to win|freebie|complimentary|(?<!feel )free|currency|pay you|paypal|on us|(extend*|extra ~3) ~1 warranty|compensat*',
    `(refund*|reimburs*|replacement|money back|another one|second one|new one) ~8 (if|once|after|when|as soon as|provided|for) ~6 (${REVIEW}|rate)|(leave|post|write|give|once|after|if|send|show) ~6 (${REVIEW}|rate) ~8 (refund*|reimburs*|money back|replacement|send you)`,
'(we will|well|i will|you will|can) ~10 (if|once|when|after) you ~1 (leave|left|post|posted|write|written|give|submit*|review)|(warranty|guarantee) (to|by|extension)|upgrade|a little something|worth your while|treat',
],
  marketing: [
    'coupons?|vouchers?|promo|promos|promotion*|(discount|offer) codes?|(use|enter|with|apply) (the )?code|percent (off|discount)|currency \\d+ off|save (up to )?(\\d+ percent|currency)|(discount|off|saving|savings|free \\w+) ~2 (next|future) (order|purchase)s?|half price|buy (one|1|two|2) get|newsletter|mailing list|(loyalty|vip|rewards|referral) (club|programme|program|scheme|list|group)|refer a friend|giveaway|black friday|prime day',
    '(special|exclusive|limited time|limited|introductory|latest|great|weekly) (offers?|deals?|discounts?|prices?)|on (sale|offer)|a sale|deals|(summer|winter|spring|autumn|christmas|january|flash|clearance|our|big) sale|while stocks last',
    '(check|checking|browse|browsing|discover|explore|visit|visiting|try|see|look at|shop|miss) (out )?(the rest of |all )?(our|my) ~3 (store|storefront|shop|range|collection|products|catalog*|website|site|bestsellers?|best sellers?|line|accessories|items|listings|deals|offers|arrivals)|(check out|discover|try|introducing) our|our (brand )?(new|latest|newest|other|matching) ~2 (range|collection|products?|line|models?|arrivals)',
    'you (might|may|will|would) (also (like|love|enjoy|want)|(also )?be interested in|(like|love) our)|(we|i) (also (sell|stock|offer|make|carry)|~2 (launched|released))|customers also|(goes|go|pairs?) (perfectly|well|great) with|recommend us to|tell your friends|why not (add|treat|pick up)|treat yourself',
    `(follow|like|find|tag|join|subscribe to) (us|our)|${SOCIAL_NETWORK}|(buy|order|purchase|ordering|buying) ~3 (direct|directly|from our ~1 (website|site|shop|store))|cheaper (on|at|in|from|through) our`,
    'our (other|full|entire|whole|wider) (?!warehouse|customers?|colleagues?|team|carrier|courier|option|attention|support|apolog*)\\w+|(next|future) (order|purchase)s?(?! (will|is|has|was|should) (not|be|due|been|ship|arrive))|(enter|use|quote|apply) ~4 at checkout|(this|next) (week|weekend|month) only|(today|now) only|not miss out|hurry|(shop|order|buy) now|just (launched|landed|arrived in)|new in|(brand|amazon) store|bundle (deal|offer)|complete (the|your) (set|collection)|stock up|sign up|(special|lower|reduced) price|(premium|pro|deluxe) (version|model) ~4 (available|only|just)',
    '(currently|now) (reduced|discounted|cheaper)|we also do|testers?|free (products|samples|gifts)',
'subscribe(?! and save| save)|early access|launch*(?! the app)|our (brand )?(new|newest|latest) (?!address|courier|carrier|warehouse|supplier|batch|stock|firmware|message|packaging|delivery)\\w+|perfect (match|partner|companion|addition)|be the first to|best ?sell*',
'(in|at|from|on|to) our (amazon )?(store|storefront|shop|catalog*)(?<!(order|ordering|shopping|buying|purchase|interest|trust) (in|at|from) our \\w+)|(full|whole|entire|complete|wider) (range|collection|selection)|also (love|loved|like|liked|enjoy|bought|buy|recommend|try) our|we (recommend|suggest) our|(sweepstakes?|competitions?|prize draw|giveaways?)|(chance|enter) to win|(have you|you should) (seen|tried|try|see) our|our (popular|matching|award winning|premium|bestselling)|money off|free (shipping|delivery) (on|with)|tag us|hashtag|(share|post) ~4 (unboxing|friends)',
'(from|with) us direct*|cheaper ~2 (us|our)|(buy|spend|add) ~4 (and|to) (save|get)|our (community|club|family of)|our \\w+ (range|collection)',
'did you know (that )?we|works out cheaper',
],
  externalContact: [
    'whats ?app|telegram|wechat|skype|(call|phone|ring|text|e ?mail) (us|me|our)|give (us|me) a (call|ring)|(send|drop) (us|me) an? (e ?mail|text)|(contact|reach|message|write to) (us|me|our \\w+) ~2 (by (phone|e ?mail|telephone)|via (phone|e ?mail|our (web)?site)|through our (web)?site|privately)|(outside|off|away from) (of )?amazon|our (own )?(website|web site|hotline|helpline|webshop|online (shop|store))',
    '(send|give|share|provide|tell|leave|let us have|what is) ~3 your ~1 (phone|mobile|telephone|e ?mail)',
'(our|my) (personal|private|direct|own) (e ?mail|number|line|phone)',
],
  rightsDenial: [
    'no (returns|refunds|warranty|guarantee applies|right (to|of) (a )?(return|refund|cancel|withdraw*))|(not|never|unable to) (accept|offer|give|take|do|allow|provide|issue) (any )?(returns|refunds|warranty|warranties)|all sales are final|non (refundable|returnable)|(returns|refunds) are not (accepted|possible|allowed|offered)|not entitled to|(warranty|returns?) (is|are) excluded|sold as (is|seen)|(you can not|not possible to) return|can not be (returned|refunded)',
  ],
  permitted: [
    '(we|i|team|colleagues?|department|manager|amazon|specialists?|me|us) ((will|ll|shall|can|would|need to|have|has|are|am|is|to|going to|be|now|currently|carefully|personally|gladly|happily|then|also|still|happy to|like to) ){0,4}(review|reviewing|reviews)|(well|ill) review|(under|for|after|upon|on|following|pending|internal|careful|thorough|quality|safety) (a )?review|(a|full|our) review of (your (case|order|claim|request)|the (case|batch)|our)|review* (the|your|our|these|this) ~1 (case|order|claim|request|details|photos?|pictures?|instructions|manual|address|invoice|information|settings|guide|policy|options|chart|return|account|process*|packaging)',
    `(?<!as an? ~1 |to |to say )(thanks?|thank you|grateful|appreciate you) ~3 for ((taking the time to|leaving|leave|sharing|share|giving|writing|write|us|your|the|such|a|an|this|that|very|honest|detailed|5|five|4|four|stars?|${POSITIVE}) ){1,7}${REVIEW}|(pass*|shar*|forward*) (on )?your (feedback|comments?) ~1 (to|with) (our|the)|(use|value|read|saw|seen) your (feedback|review)(?! ~8 ${CHANGE})|take your feedback ~1 seriously|your feedback (helps|will help|has been)`,
    `(never|not|can not|not allowed to|unable to) (ask|asking|expect|expecting|require|offer|offering|request) ~12 ${REVIEW}|(no (need|obligation|pressure)|not (need|have|obliged|required)) to ${CHANGE} ~4 ${REVIEW}|(regardless of|irrespective of|independent of|whether or not|not (depend|dependent|conditional) on|not (linked|tied) to|no (effect|bearing) on|nothing to do with|whatever) ~6 ${REVIEW}`,
    'if you would like|(your|the) (coupon|voucher|promo*|discount code|gift card) ~3 (you used|was|has been|applied|balance|did not)|(error|fault|tracking|return|qr|batch) code|star (shaped|screw*|key|knob|pattern|projector)',
    '(fuse|power|energy|waterproof|ip|safety|load|weight|tog|spf|temperature|age|voltage|fire|efficiency) ratings?|(audio|haptic|force) feedback|star (icon|symbol|button)',
`(mentioned|described|reported|raised|noted) in your ${REVIEW}`,
'take (all|customer|this) feedback ~1 seriously',
],
};
