import type { SampleProduct } from './types';

/** An excellent listing. */
const choppingBoard: SampleProduct = {
  asin: 'B0BOARD001',
  nicheId: 'board',
  brand: 'Norvik',
  priceEur: 21.99,
  salesRank: 5_300,
  imageCount: 8,
  barcode: '4260000000011',
  image: { sidePx: 2_000, productColor: '#C9A063', backgroundColor: '#FFFFFF', fillRatio: 0.92 },
  texts: {
    en: {
      title: 'Norvik Bamboo Chopping Board with Juice Groove, 40 x 30 cm',
      highlights: 'Reversible, side handles, 2 cm thick, gentle on knives',
      bullets: [
        'Clean worktop: the deep groove holds 60 ml of liquid from meat and fruit',
        'Two sides: cut vegetables on one and serve cheese or bread on the other',
        'Sharp knives: the fine wooden grain gives way to the blade',
        'Easy to carry: a handle is cut into each short side',
        'Simple care: wash by hand, dry upright and oil once a month',
      ],
      description:
        'A cutting board large enough for carving a roast and light enough to use as a serving tray. It measures 40 x 30 x 2 cm and weighs 1.2 kg. Three cross-laid layers keep it flat on the kitchen worktop. It arrives treated with linseed oil. It is not suitable for the dishwasher.',
      searchTerms: 'butcher block platter charcuterie slicing prep wood',
    },
    de: {
      title: 'Norvik Schneidebrett aus Bambus mit Saftrille, 40 x 30 cm',
      highlights: 'Beidseitig nutzbar, Griffmulden, 2 cm stark, messerschonend',
      bullets: [
        'Saubere Arbeitsplatte: die tiefe Rille fasst 60 ml Saft von Fleisch und Obst',
        'Zwei Seiten: auf einer Gemüse schneiden, auf der anderen Käse und Brot servieren',
        'Scharfe Messer: die feine Maserung im Holz gibt der Klinge nach',
        'Leicht zu tragen: an beiden kurzen Seiten ist ein Griff eingefräst',
        'Einfache Pflege: von Hand spülen, stehend trocknen und monatlich ölen',
      ],
      description:
        'Ein Küchenbrett, das als Tranchierbrett groß genug und als Servierbrett leicht genug ist. Es misst 40 x 30 x 2 cm und wiegt 1,2 kg. Drei kreuzverleimte Lagen halten es flach auf der Arbeitsplatte. Es ist mit Leinöl vorbehandelt und nicht für die Spülmaschine geeignet.',
      searchTerms: 'holzbrett hackbrett brotbrett vesperbrett küche',
    },
    fr: {
      title: 'Norvik Planche à Découper en Bambou avec Rigole, 40 x 30 cm',
      highlights: 'Réversible, poignées latérales, 2 cm d’épaisseur, préserve les lames',
      bullets: [
        'Plan de travail propre : la rigole retient 60 ml de jus de viande ou de fruits',
        'Deux faces : coupez les légumes sur l’une, servez fromage et pain sur l’autre',
        'Couteaux affûtés : le grain fin du bois cède sous la lame',
        'Facile à porter : une poignée est creusée dans chaque petit côté',
        'Entretien simple : laver à la main, sécher debout et huiler chaque mois',
      ],
      description:
        'Une planche assez grande pour trancher un rôti et assez légère pour devenir un plateau de service. Elle mesure 40 x 30 x 2 cm et pèse 1,2 kg. Trois couches croisées la gardent bien à plat. Elle est traitée à l’huile de lin et ne passe pas au lave-vaisselle.',
      searchTerms: 'billot apéritif charcuterie cuisine hachoir',
    },
  },
};

/** A poor listing, in the wrong category. */
const deskLamp: SampleProduct = {
  asin: 'B0LAMP0001',
  nicheId: 'lamp',
  listedNicheId: 'board',
  brand: 'Norvik',
  priceEur: 29.99,
  salesRank: 21_000,
  imageCount: 2,
  image: { sidePx: 700, productColor: '#37474F', backgroundColor: '#E4E0D8', fillRatio: 0.55 },
  texts: {
    en: {
      title:
        'LED DESK LAMP!!! BEST PRICE Lamp for Desk, Study Lamp, Work Lamp 10 W by Norvik *** FREE SHIPPING ***',
      bullets: [
        'VERY BRIGHT AND MODERN LAMP FOR EVERY ROOM',
        'questions? visit www.norvik-lamps.example',
      ],
      description: '<b>Great lamp</b> now only £19.99. Please leave us a 5 star review!',
      searchTerms: '',
    },
    de: {
      title:
        'LED SCHREIBTISCHLAMPE!!! SONDERANGEBOT Lampe für Schreibtisch, Lampe zum Lernen, Lampe 10 W von Norvik *** VERSANDKOSTENFREI ***',
      bullets: [
        'SEHR HELLE UND MODERNE LAMPE, CE-GEPRÜFT',
        'fragen? besuchen Sie www.norvik-lampen.example',
      ],
      description:
        '<b>Testsieger</b> jetzt nur 24,99 €. Versicherter Versand und 5 Jahre Garantie!',
      searchTerms: '',
    },
    fr: {
      title:
        'LAMPE DE BUREAU LED !!! MEILLEUR PRIX Lampe pour étudier, Lampe de travail 10 W par Norvik *** LIVRAISON GRATUITE ***',
      bullets: [
        'LAMPE TRÈS LUMINEUSE ET MODERNE POUR CHAQUE PIÈCE',
        'des questions ? visitez www.norvik-lampes.example',
      ],
      description: '<b>Super lampe</b> à seulement 24,99 €. Laissez-nous un avis 5 étoiles !',
      searchTerms: '',
    },
  },
};

/** A good listing. */
const yogaMat: SampleProduct = {
  asin: 'B0YOGA0001',
  nicheId: 'mat',
  brand: 'Norvik',
  priceEur: 32.99,
  salesRank: 3_800,
  imageCount: 6,
  barcode: '4260000000028',
  image: { sidePx: 1_600, productColor: '#6A4C93', backgroundColor: '#FFFFFF', fillRatio: 0.88 },
  texts: {
    en: {
      title: 'Norvik Yoga Mat 6 mm, Non-Slip, 183 x 61 cm, Plum',
      bullets: [
        'Firm grip: both sides are textured, so hands and feet stay put',
        'Soft on joints: 6 mm of closed-cell foam cushions knees and wrists',
        'Light to carry: weighs 900 g and rolls to 13 cm across',
        'wipes clean with a damp cloth.',
      ],
      searchTerms: 'floor meditation studio',
    },
    de: {
      title: 'Norvik Yogamatte 6 mm, rutschfest, 183 x 61 cm, Pflaume',
      bullets: [
        'Fester Halt: beide Seiten sind strukturiert, Hände und Füße bleiben am Platz',
        'Weich: 6 mm geschlossenzelliger Schaum polstert Knie und Handgelenke',
        'Leicht zu tragen: wiegt 900 g und misst gerollt 13 cm',
        'mit einem feuchten Tuch abwischbar.',
      ],
      searchTerms: 'boden meditation studio',
    },
    fr: {
      title: 'Norvik Tapis de Yoga 6 mm, antidérapant, 183 x 61 cm, prune',
      bullets: [
        'Bonne adhérence : les deux faces sont texturées, mains et pieds restent en place',
        'Doux : 6 mm de mousse à cellules fermées amortissent genoux et poignets',
        'Léger : pèse 900 g et mesure 13 cm une fois roulé',
        'se nettoie avec un chiffon humide.',
      ],
      searchTerms: 'sol méditation studio',
    },
  },
};

/** A duplicate listing that shares the yoga mat's barcode. */
const duplicateYogaMat: SampleProduct = {
  ...yogaMat,
  asin: 'B0YOGA0002',
  salesRank: 160_000,
  imageCount: 1,
  texts: {
    en: { title: 'Norvik Yoga Mat, Plum', bullets: [] },
    de: { title: 'Norvik Yogamatte, Pflaume', bullets: [] },
    fr: { title: 'Norvik Tapis de Yoga, prune', bullets: [] },
  },
};

/** A listing with medical, biocidal and environmental claims. */
const handCream: SampleProduct = {
  asin: 'B0CREAM001',
  nicheId: 'cream',
  brand: 'Melisa',
  priceEur: 9.49,
  salesRank: 64_000,
  imageCount: 5,
  image: { sidePx: 1_500, productColor: '#E8A598', backgroundColor: '#FFFFFF', fillRatio: 0.7 },
  texts: {
    en: {
      title:
        'Melisa Hand Cream with Calendula 75 ml, Antibacterial Balm for Cracked Hands, Rich Winter Care for Gardeners and Nurses (Pack of 2)',
      bullets: [
        'Relief: cures eczema and soothes rough knuckles overnight',
        'Formula: calendula oil and beeswax in a biodegradable tube',
        'Our promise: carbon neutral from field to door',
      ],
    },
    de: {
      title:
        'Melisa Handcreme mit Ringelblume 75 ml, antibakterieller Balsam für rissige Hände, reichhaltige Winterpflege für Garten und Beruf (2er Pack)',
      bullets: [
        'Wohltat: heilt Neurodermitis und pflegt raue Knöchel über Nacht',
        'Rezeptur: Ringelblumenöl und Bienenwachs in einer biologisch abbaubaren Tube',
        'Unser Versprechen: klimaneutral vom Feld bis zur Tür',
      ],
    },
    fr: {
      title:
        'Melisa Crème Mains au Calendula 75 ml, baume antibactérien pour mains gercées, soin d’hiver riche pour le jardin et le travail (lot de 2)',
      bullets: [
        'Confort : guérit l’eczéma et adoucit les articulations rugueuses en une nuit',
        'Formule : huile de calendula et cire d’abeille dans un tube biodégradable',
        'Notre promesse : neutre en carbone du champ à votre porte',
      ],
    },
  },
};

export const HOME_PRODUCTS = [choppingBoard, deskLamp, yogaMat, duplicateYogaMat, handCream];
