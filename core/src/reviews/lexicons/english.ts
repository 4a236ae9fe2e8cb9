import { stopwords } from '@orama/stopwords/english';
import { createLexicon } from './createLexicon';

export const ENGLISH = createLexicon({
  language: 'en',
  words: {
    functionWord: `${stopwords.join(' ')} s d m ll re ve im ive can will may might must shall also just still even already again
      ever always often really quite pretty rather almost well much now then yet per via within since upon around away else
      don doesn didn isn wasn aren weren won wouldn couldn shouldn haven hasn hadn ca wo thats mine etc either whether unless
      something anything everything someone anyone everyone anywhere everywhere near inside outside onto`,
    filler: `new old first second third last next previous past several many various different similar whole entire full real
      actual main little big small large long short high low huge tiny higher lower bigger smaller larger longer extra single
      two three four five six ten half able sure right okay ok yes far enough less least early late later ago today yesterday
      soon maybe perhaps instead anyway otherwise overall usual normal regular standard original current certain particular
      possible available free cheap quick fast strong top hot cold open close due non super actually absolutely definitely
      highly totally completely extremely probably simply especially recently finally easily quickly slightly fairly
      get gets got getting buy buying bought purchased ordered received use used uses using make makes made making take takes
      took taken taking go goes going went gone come comes came coming give gives gave given put try tried trying want wanted
      need needs needed think thought know knew say says said see seen saw seem seems seemed look looks looked looking find
      found keep keeps kept feel feels felt like likes liked let read tell told start started expect expected arrived leave
      left turn turned set run runs lasts lasted stay stays hope wish thanks thank wow please worked working ml cm mm kg mb gb oz oh`,
    genericNoun: `product products item items thing things stuff unit units device devices model models version brand brands
      purchase order amazon com review reviews reviewer reviewers star stars rating one ones others time times day days week
      weeks month months year years hour hours minute minutes seconds night nights morning evening moment summer winter
      christmas birthday gift present life way ways lot lots bit couple number amount load loads plenty kind sort type part
      point fact reason idea experience opinion difference end side rest place area world home house room work job
      people person friend friends family wife husband son daughter mum mom dad mother father kid kids child children guy
      money pros cons pro con plus deal choice option chance matter course help back bottom front line market case mind
      return refund replacement question answer addition example change piece company tool system solution result results
      kitchen garden office flat apartment area areas treat charm`,
    preposition: 'in on at to for from by into onto than near around under over through like as',
    nounIntroducer: 'the a an its their of with any some',
    personalPossessive: 'my your our his her',
    demonstrative: 'this these',
    copula: 'is are was were has',
    negator:
      'not no never t without hardly barely nothing none zero neither nor cannot dont doesnt didnt isnt wasnt wont cant wouldnt couldnt havent hasnt non less',
    subordinator: 'if that until once then now also',
    conjunction: 'and because so which when while',
    contrast: 'but however although though except unfortunately sadly downside drawback',
  },
  attributeNouns: 'quality manual',
  verdictWords: 'work works worked working',
  positive: `good, great, excellent, amazing, awesome, fantastic, brilliant*, perfect*, love*, nice*, best, better, wonderful*,
    superb, outstanding, impress*, happy, pleased, satisfied, recommend*, beautiful*, fab, fabulous, decent, fine, pleasant,
    handy, useful, helpful, ideal, easy, simple, delighted, glad, incredible, gorgeous, terrific, exceptional, cool, soft,
    fun, smooth, sharp, crisp, clear, gentle, powerful, favourite/favorite, enjoy*`,
  negative: `bad*, poor*, terrible, awful, horrible, horrid, worst, worse, disappoint*, rubbish, junk, garbage, trash, crap*,
    waste*, hate*, annoy*, frustrat*, problem*, issue*, trouble*, complain*, fail*, weak, slow, difficult, hard to, impossible,
    awkward, unpleasant, disgusting, nasty, avoid, unhappy, regret, wrong, lack*, flaw/flaws, mediocre, pointless, shame, scam,
    sucks, stuck, loose, stiff, blurry, dim, mess/messy, dreadful, pathetic, ugly, unusable, too,
    damaged hair/skin/nails, chipped/chipping, peeled/peeling/peels, flaking, scratched, bent, warped, jammed/jams, clogged/clogs, frayed, crash*, freezes, glitch*`,
  aspects: {
    effectiveness: `+works, +worked, +it/they/these/does/do/did/t/not/doesnt/dont/didnt/really/actually work, +t/not working, +effective*,
      functionality, -ineffective, -useless, +does/do/did/doing the/its/their job/trick, -no/zero effect/difference/result*/improvement, +any difference/improvement`,
    durability: `-broke, -broken, -breaks, -breaking, -snap/snaps/snapped off/in, -snapped, -fell/falls/falling/came/comes apart, -stop*/quit work*/charg*,
      -no longer work*, -defect*, -faulty, -died, -flimsy, -fragile, -cracked/cracks, -rust/rusts/rusted/rusty/rusting, -wore/worn/wears out, -ripped/tore,
      +durable, durability, +sturdy, +robust, +reliable, -unreliable, reliability`,
    quality:
      '-quality unacceptable, quality, build quality, +well made/built, -cheaply/poorly/badly made, -feel*/felt/look* cheap, -cheap plastic/material*, workmanship',
    leaks:
      '+leakproof, +leak/spill proof, +watertight, +waterproof, -leak*, -drip/drips/dripped/dripping, -spill/spills/spilled/spilt, -seep*',
    smell:
      '-smelly, smell*, smelt, scent*, odour*/odor*, fragrance*, aroma, -stink*/stank/stench, -reek*',
    taste: '+tasty, +delicious, -tasteless, taste*, flavour*/flavor*, -aftertaste',
    texture: 'texture, consistency, -greasy, -runny, -watery, +absorbs/absorbed, +sinks/soaks in',
    skinReaction:
      '-rash/rashes, -irritation/irritated/irritates, -allergic, -breakout*, -broke/breaks me out, -broke/break out, -stung/stinging/stings, -burning sensation',
    ingredients: 'ingredient*, formula, formulation, paraben*, additives',
    size: `size/sizes/sized/sizing, -too/bit small/big/large/tight/short/narrow/wide/tall/loose, -smaller/bigger/larger/shorter/narrower than,
      -runs/run small/large/big, -came/comes up small/large/big, -bulky, +fits, +t/not/doesnt/didnt/perfect/good/great fit, dimensions, measurements`,
    weight: 'weight, weighs, +lightweight, +light weight, -too/very/quite/bit heavy, -heavier',
    colour: 'colour/colours/color/colors, -faded/fades, -discolo*',
    design:
      'design, +stylish, +sleek, +elegant, +looks/look great/good/nice/lovely/smart, appearance',
    comfort: '+comfortabl*, +comfy, comfort, -uncomfortable, -discomfort',
    noise: '-noise/noises, -noisy, +quiet, +silent, -too loud, -rattl*, -squeak*',
    stability:
      '+stable, stability, -unstable, -wobbl*, -slippery, -slips/slipping, -slides around, -tips/falls/fell over, -falls/fell/falling off/down',
    easeOfUse: `+easy/simple/easier to use/operate/apply/handle/navigate, -hard/difficult/awkward/tricky to use/operate/apply/handle/navigate,
      +ease of use, +user friendly, +intuitive, -fiddly, -complicated`,
    setup: `+easy/simple/quick to install/assemble/set/setup/fit, -hard/difficult/impossible to install/assemble/set/setup/fit, setup, set up,
      install/installation/installing, assembl*, put together`,
    instructions: 'instruction*, the/user/no manual, directions',
    cleaning:
      '+easy/simple to clean/wash/wipe, -hard/difficult/impossible/pain/awkward to clean/wash, dishwasher, +washable',
    compatibility: '+works/worked with, +compatible, compatibility, -incompatib*',
    price: `price/prices/priced, cost/costs, -expensive, -overpriced, -over priced, -pricey/pricy, +affordable, +inexpensive, +bargain, value,
      +worth the/every money/price/penny, -rip off`,
    description:
      '+as described/advertised/pictured/shown, description, -misleading, -false advertis*, -different from/to the photo*/picture*, -wrong item/product, -advertised vs',
    authenticity: '-fake, -counterfeit, +genuine, +authentic, -knock off',
    missingParts:
      '-missing part*/piece*/screw*/item*, -was/were missing, -part*/piece*/screw* missing, -incomplete, -only received, -half empty/full',
    damage: `-arrived/came/received damaged/broken/dented/cracked/open/opened/used/dirty/scratched/bent/crushed, -damaged, -crushed,
      -dent/dents/dented, -already opened/used, -second hand`,
    packaging: 'packaging, packaged, +well packed, -badly/poorly packed, package, wrapping',
    delivery:
      'deliver/delivery/delivered, shipping, courier, postage, -arrived/came late, +arrived/came quickly/early/promptly, -never arrived, -undeliverable',
    service: 'customer/tech/technical service/support/care, seller, warranty',
    changedMind:
      '-changed my/their mind, -no longer needed/wanted/need/want, -unwanted item/gift, -ordered wrong item, -ordered/bought by mistake/accident',
  },
});
