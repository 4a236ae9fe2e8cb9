import { anyOf } from '../../text';
import { KNOWN_BRANDS } from './brands';
import { createReplacementPattern, type ClaimPattern } from './types';

const DURATION = anyOf`
  (?:\d{1,4}|one|two|three|four|five|six|ten|twelve|thirty) ?(?:years?|yrs?|months?|days?|nights?)'?,
  life ?time, life ?long`;
const WARRANTY_KIND = anyOf`limited, full, free, extended, manufacturer'?s?, product, replacement, quality, factory, worry free, hassle free, uk`;
const WARRANTY = anyOf`warrant(?:y|ies), guarantee[ds]?, guaranty`;
const ALL = anyOf`100 ?% ?`;
const TRADEMARK_OPTIONS = {
  notAfter: anyOf`\b(?:compatible with|fits?|replacements? for|genuine|official|original|by|dupont)\s`,
  notBefore: anyOf`\s?®, \sbrand\b`,
};

/** Promotions, guarantees, green claims, trademarks and the German cease-and-desist cases. */
export const ENGLISH_COMMERCIAL_PATTERNS: ClaimPattern[] = [
  {
    ruleId: 'promotionalClaim',
    phrase: anyOf`
      (?:# ?1 )?best ?sell(?:ers?|ing), top (?:sell(?:ers?|ing)|rated|picks?), (?:highest|best|5 star) rated,
      hot (?:sales?|items?|deals?|sell(?:ers?|ing)), amazon'?s? choice, (?:multi )?award winning,
      (?:market|industry|world) lead(?:ing|er), (?:world|uk|britain|europe|america|nation)'s (?:best|favou?rite|leading|finest|most \w+),
      (?:free|fast|express|same day|next day) (?:uk |and fast |& fast )?(?:shipping|delivery|postage|dispatch|p&p), ships free,
      on sale, (?:flash|summer|winter|christmas|clearance|big|mega|final) sale, sale price, (?:black friday|cyber monday|prime day)(?: deals?| sale)?,
      (?:special|limited|introductory|exclusive|launch) (?:offers?|deals?|price|promotion), (?:for a )?limited time(?: only| offer| deal)?,
      limited stock, while (?:stocks?|supplies) lasts?, today only, last chance, don'?t miss (?:out|it|this), hurry(?= up|!),
      what are you waiting for, (?:buy|order|shop|purchase) (?:it |one |yours |them )?(?:now|today), (?:get|grab) yours(?: now| today)?,
      (?:click )?add (?:it |this |them )?to (?:your )?(?:cart|basket)(?: now| today)?, buy (?:one|two|\d),? get (?:one|\d)(?: free)?,
      (?:best|lowest|unbeatable|great|low|bargain|reduced|half|wholesale|factory|affordable|competitive) prices?, (?:best|unbeatable) (?:value|deals?|buy|quality),
      (?:great |best |excellent |good )?value for money, cheapest, \d{1,2} ?% (?:off|discount), discount(?:ed| code)?,
      (?:promo|coupon|voucher) code, free (?:gifts?|bonus|samples?|e ?book), \+ ?\d{1,2} free, \d{1,3} ?% extra free, new arrivals?`,
    notAfter: anyOf`\w-`,
  },
  {
    ruleId: 'promotionalClaim',
    phrase: anyOf`# ?1, no\.? ?1, number (?:one|1)`,
    notAfter: anyOf`\b(?:size|model|style|colou?r|item|type|step|tip|part|shade|phillips|symphony|vol|issue|pattern|design|grade)\.?:? ?`,
    notBefore: anyOf`[.,/-]\d, [\s,&/-]{1,3}(?:and |to )?(?:#|no\.? ?)\d, \s?[):], \s(?:phillips|pencil|hook|blade|dad|mum|mom|teacher|grand)`,
  },
  {
    ruleId: 'promotionalClaim',
    phrase: anyOf`best, finest, strongest, (?<=the )most \w+`,
    partner: anyOf`(?:on|in) the market, on amazon, in the world, money can buy`,
  },
  {
    ruleId: 'promotionalClaim',
    phrase: anyOf`save (?:up to )?\d{1,2} ?%`,
    notNear: anyOf`energy, electric, power, water, space, fuel, bill, storage, time, ink`,
  },
  {
    ruleId: 'refundGuarantee',
    phrase: anyOf`
      ${ALL}?(?:${DURATION} )?(?:full )?money ?back(?: ${WARRANTY}| promise)?, (?:full|100 ?%|unconditional|instant) refund(?:ed)?(?: ${WARRANTY})?,
      refund (?:${WARRANTY}|you|your money|or (?:an? )?(?:free )?(?:replace|exchange|resend)\w*), (?:replace|exchange|return)\w* (?:it )?or (?:an? )?(?:full )?refund,
      ${ALL}?(?:customer )?(?:satisfaction|quality|happiness|results?) (?:is )?${ALL}?guarantee[ds]?, 100 ?% (?:customer )?(?:satisfaction|guarantee[ds]?),
      guaranteed? (?:your |the )?(?:satisfaction|quality|results?), no questions? asked,
      replace (?:it|them) (?:for )?free(?: of charge)?, (?:life ?time|satisfaction) promise, no quibble(?: ${WARRANTY})?, ${ALL}?risk free,
      (?:hassle free|free|${DURATION}) (?:returns?|refunds?)(?: policy| ${WARRANTY})?, (?:buy|purchase|order|shop) with confidence`,
  },
  {
    ruleId: 'warrantyTerms',
    phrase: anyOf`
      ${DURATION} (?:of )?(?:${WARRANTY_KIND} ){0,3}${WARRANTY}, (?:${WARRANTY_KIND} ){1,3}(?:warranty|guarantee),
      ${WARRANTY}:? (?:for |of |period:? )?(?:${DURATION}|life), life ?time (?:free )?replacements?, our guarantee, warranty,
      guarantee(?=\s?[:】–-]|[.!]?$)`,
    notAfter: anyOf`\b(?:no|not|cannot|without|void\w*|affect\w*) (?:a |any |the |your )?`,
    notBefore: anyOf`\s(?:card|booklet|leaflet)`,
  },
  {
    ruleId: 'carbonNeutralClaim',
    phrase: anyOf`(?:carbon|climate|co2) (?:neutral(?:ity)?|negative|positive|compensated|offset\w*), net zero, zero (?:carbon|emissions?)`,
  },
  {
    ruleId: 'greenClaimFrance',
    phrase: anyOf`bio ?degradable, (?:eco|environment(?:al(?:ly)?)?|ecologically|earth|planet|nature) ?friendly`,
  },
  {
    ruleId: 'greenClaimEu',
    phrase: anyOf`
      (?:climate|ocean|reef) (?:friendly|safe), (?:eco|environmentally) (?:conscious|responsible|safe|sound|sustainable), ecological(?:ly)?,
      (?:good|better|kind(?:er)?|safer?|gentler?|friendly|harmless) (?:for|to|on) (?:you and )?(?:the |our )?(?:environment|planet|earth),
      (?:sav|protect|help|respect)(?:e|es|s|ing)? (?:the|our) (?:environment|planet|earth), environmental protection(?! agency| against),
      sustainably(?: sourced| made| produced| grown| harvested)?, sustainab(?:le|ility), zero waste, go green, (?:eco|environmental) materials?, bio ?based, compostable,
      (?:green(?:er)?|eco) (?:choice|way|option|products?|alternative|living|lifestyle|packaging|future),
      (?:low(?:er)?|minimal|reduc\w+|minimi[sz]\w+|smaller) (?:your |the |our )?(?:environmental|carbon|ecological) (?:impact|footprint)`,
    notBefore: anyOf`\s(?:weight|results|pace|habits?|routine)`,
    notNear: anyOf`eu ecolabel, blue angel, nordic swan`,
  },
  createReplacementPattern(
    'protectedTrademark',
    {
      'thermos(?: flasks?| bottles?)?': 'vacuum flask',
      frisbee: 'flying disc',
      frisbees: 'flying discs',
      'cross ?fit': 'functional fitness',
    },
    TRADEMARK_OPTIONS,
  ),
  createReplacementPattern(
    'genericTrademark',
    {
      'velcros?': 'hook-and-loop',
      teflon: 'PTFE',
      'plexiglass?|perspex|lucite': 'acrylic',
      tupperware: 'food containers',
      'hoovers?': 'vacuum cleaner',
      hoovering: 'vacuuming',
      'sellotape|scotch tape': 'sticky tape',
      'jacuzzis?': 'hot tub',
      styrofoam: 'polystyrene',
      onesie: 'bodysuit',
      onesies: 'bodysuits',
      'q tips?': 'cotton buds',
      'chapsticks?': 'lip balm',
      'band aids?': 'plasters',
      'popsicles?': 'ice lolly',
      'hula hoops?': 'fitness hoop',
      'post it notes?': 'sticky notes',
      ziploc: 'resealable',
      'crock ?pots?': 'slow cooker',
      'pop ?sockets?': 'phone grip',
      kleenex: 'tissues',
      'blu tack': 'adhesive putty',
      'koozies?': 'can cooler',
      "rubik'?s cube": 'puzzle cube',
      jenga: 'tumbling tower',
    },
    TRADEMARK_OPTIONS,
  ),
  {
    ruleId: 'brandComparison',
    phrase: anyOf`
      (?:similar to|inspired by|(?:better|cheaper|stronger) than|as good as|same as|comparable to|equivalent to|alternative to|(?:just|looks?|works?|feels?|smells?) like|dupe (?:for|of)) (?:an? |the )?${KNOWN_BRANDS},
      ${KNOWN_BRANDS} (?:style|like|inspired|dupes?|replica|look ?alike|alternative|quality)`,
  },
  { ruleId: 'ceAdvertising', phrase: anyOf`ce (?:certifi(?:ed|cation|cate)|tested|approved)` },
  {
    ruleId: 'selfEvidentClaim',
    phrase: anyOf`cfc free, insured (?:shipping|delivery), 14 days? right (?:of withdrawal|to cancel)`,
  },
  {
    ruleId: 'testWinner',
    phrase: anyOf`test winner, best in test`,
    notNear: anyOf`\d[/.]\s?20\d\d`,
  },
  createReplacementPattern('leatherName', {
    '(?:pu|vegan|eco|textile) leather': 'imitation leather',
  }),
  {
    ruleId: 'bambooTextile',
    phrase: anyOf`bamboo (?:fabric|socks|towels?|sheets|underwear|cotton)`,
    notNear: anyOf`viscose, rayon, lyocell`,
  },
  createReplacementPattern(
    'fibreName',
    { '(?<=% ?)(?:spandex|lycra)': 'elastane' },
    { notNear: 'elastane' },
  ),
];
