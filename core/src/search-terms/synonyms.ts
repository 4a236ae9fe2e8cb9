import type { Language } from '../marketplaces';
import { createTermMatcher, getStem, getWords } from '../text';

/** Comma-separated groups of words that shoppers type for the same product, audience or property. */
const SYNONYM_GROUPS: Record<Language, string> = {
  en: `
    kids child children toddler youth, baby infant newborn, women woman ladies female, men man male gents, teen teenager junior,
    senior elderly, dog puppy pet, cat kitten pet, mum mom mother, dad father, gift present, christmas xmas, wedding bridal,
    car vehicle auto automotive, bike bicycle cycling, motorcycle motorbike, boat marine, garden yard patio lawn,
    gym fitness workout exercise, hiking trekking walking, running jogging, bathroom bath shower,
    wireless cordless, waterproof rainproof weatherproof, foldable folding collapsible, insulated thermal, wood wooden,
    clear transparent, vintage retro antique, funny novelty, personalised personalized custom, replacement spare refill,
    jar container canister tub tin, bottle flask canteen, jug pitcher carafe, mug cup tumbler, pan skillet, pot saucepan,
    plate dish, strainer sieve colander, grinder mill, blender mixer, barbecue bbq grill, cooker stove hob, fridge refrigerator,
    tap faucet, bin trash rubbish garbage waste, sweets candy, biscuit cookie, tablets capsules pills supplement,
    sofa couch settee loveseat, chair seat, rug carpet mat, curtain drapes, blind shade, cushion pillow, blanket throw,
    duvet quilt comforter bedding, wardrobe closet, cupboard cabinet, shelf shelves rack, bookcase bookshelf,
    organiser organizer storage, holder stand mount bracket, lamp light, torch flashlight, decor decoration ornament,
    picture photo, poster print artwork, sticker decal, planter pot, cover case protector, glue adhesive, spanner wrench,
    rope cord string, tarp tarpaulin, gazebo canopy, mower lawnmower, fence fencing, net netting mesh,
    bag pouch, backpack rucksack daypack, handbag purse tote, wallet purse, suitcase luggage, holdall duffel duffle,
    shirt tee top, blouse top tunic, jumper sweater pullover, hoodie sweatshirt, jacket coat, trousers pants, leggings tights,
    joggers sweatpants, dress gown, costume outfit cosplay, pyjamas pajamas sleepwear nightwear, robe bathrobe,
    underwear briefs underpants, knickers panties underwear, swimsuit swimwear, shoes sneakers trainers, hat cap beanie,
    gloves mittens, glasses eyeglasses eyewear, jewellery jewelry, necklace pendant, bracelet bangle, band strap,
    phone smartphone cellphone mobile, laptop computer pc, tv television, monitor screen display, cable cord lead wire,
    charger adapter adaptor, headphones earphones earbuds headset, controller gamepad, microphone mic, camera cam,
    notebook journal diary notepad, pen marker, puzzle jigsaw, plush stuffed, nappy diaper, dummy pacifier soother,
    pram pushchair stroller buggy, cot crib, cream lotion moisturiser moisturizer, balm salve ointment, cleanser wash,
    perfume fragrance cologne, makeup cosmetics, face facial, razor shaver, trimmer clipper, sunscreen sunblock, foot feet,
    tooth teeth dental, insect bug, mouse mice`,
  de: `
    damen frauen, herren männer, kinder kleinkind, baby säugling neugeborene, hund welpe, auto kfz pkw, fahrrad bike,
    fitness training sport, kabellos wireless schnurlos, faltbar klappbar, wasserdicht wasserfest, vintage retro,
    trinkflasche wasserflasche sportflasche, tasse becher, dose behälter box, kanne krug karaffe, brotdose lunchbox brotbox,
    mülleimer abfalleimer, sofa couch, teppich läufer, vorhang gardine, lampe leuchte, halter halterung ständer,
    hülle case etui, aufkleber sticker, deko dekoration, aufbewahrung organizer, geldbörse portemonnaie geldbeutel,
    koffer trolley, pullover pulli sweatshirt, jacke mantel, schlafanzug pyjama, sneaker turnschuhe sportschuhe, socken strümpfe,
    handy smartphone, laptop notebook, fernseher tv, kopfhörer ohrhörer headset, ladegerät netzteil,
    creme salbe balsam, körperlotion bodylotion körpermilch, duschgel waschgel, parfum duft`,
  fr: `
    femme dame, enfant junior, bébé nourrisson, chien chiot, chat chaton, voiture auto, vélo cyclisme, fitness musculation sport,
    étanche imperméable, pliable pliant, inox inoxydable, vintage rétro, gourde bouteille, tasse mug, boîte bocal récipient,
    carafe pichet, canapé sofa, couverture plaid, rideau voilage, lampe luminaire éclairage, coque étui housse,
    autocollant sticker, déco décoration, rangement organiseur, valise bagage, pull sweat, veste manteau blouson,
    baskets sneakers chaussures, déguisement costume, jouet jeu, téléphone smartphone, ordinateur pc, casque écouteurs,
    chargeur adaptateur, crème baume pommade, lait lotion, corps corporel, visage facial, cheveux capillaire`,
};

/** Returns the stems of each synonym group that `title` has a word of. */
export function findSynonymStems(title: string, language: Language | undefined): Set<string> {
  const hasTerm = createTermMatcher(title, language);
  const groups = language ? SYNONYM_GROUPS[language].split(',').map(getWords) : [];
  return new Set(
    groups
      .filter((words) => words.some(hasTerm))
      .flatMap((words) => words.map((word) => getStem(word, language))),
  );
}
