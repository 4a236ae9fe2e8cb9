import type { SampleProduct } from './types';

/** A middling listing that exists on every marketplace. */
const steelBottle: SampleProduct = {
  asin: 'B0ABCDE123',
  nicheId: 'bottle',
  brand: 'Norvik',
  priceEur: 24.99,
  salesRank: 2_140,
  imageCount: 4,
  barcode: '4006381333931',
  image: { sidePx: 1_200, productColor: '#2E5E3E', backgroundColor: '#FFFFFF', fillRatio: 0.9 },
  texts: {
    en: {
      title:
        'Norvik Steel Water Bottle 750 ml, Insulated, Leak-Proof, Forest Green - Cold for 24 Hours, BPA-Free, Wide Neck, Best Seller',
      bullets: [
        'Built to last: eco-friendly 18/8 steel body with a powder coat that resists scratches',
        'Cold all day: keeps water cold for 24 hours and tea hot for 12',
        'No drips: the screw lid has a silicone seal, so it can travel in your bag',
        '✅ Try it for 30 days with our money back guarantee',
      ],
      description:
        'The Norvik bottle holds 750 ml and weighs 340 g. Its insulated 18/8 steel body keeps drinks cold for 24 hours or hot for 12, and the outside stays dry. The wide neck takes ice cubes and a bottle brush. It is 26 cm tall and 7.8 cm wide. Wash it by hand and leave the lid off to dry.',
      searchTerms: 'flask drinks bottle bottle norvik cheap canteen',
    },
    de: {
      title:
        'Norvik Edelstahl Trinkflasche 750 ml, isoliert, auslaufsicher, Waldgrün - hält 24 Stunden kalt, BPA-frei, weite Öffnung, Bestseller',
      bullets: [
        'Robust: umweltfreundlicher Körper aus 18/8 Edelstahl mit kratzfester Pulverbeschichtung',
        'Den ganzen Tag kalt: hält Wasser 24 Stunden kalt und Tee 12 Stunden heiß',
        'Kein Tropfen: der Schraubdeckel hat eine Silikondichtung und darf mit in die Tasche',
        '✅ 30 Tage testen mit Geld-zurück-Garantie',
      ],
      description:
        'Die Norvik Trinkflasche fasst 750 ml und wiegt 340 g. Der isolierte Körper aus 18/8 Edelstahl hält Getränke 24 Stunden kalt oder 12 Stunden heiß und bleibt außen trocken. Durch die weite Öffnung passen Eiswürfel und eine Bürste. Sie ist 26 cm hoch und 7,8 cm breit. Von Hand spülen und offen trocknen lassen.',
      searchTerms: 'flasche flasche norvik günstig feldflasche',
    },
    fr: {
      title:
        'Norvik Gourde Inox 750 ml, isotherme, étanche, vert forêt - garde au froid 24 heures, sans BPA, large goulot, meilleure vente',
      bullets: [
        'Robuste : corps écologique en inox 18/8 avec un revêtement qui résiste aux rayures',
        'Fraîche toute la journée : garde l’eau froide 24 heures et le thé chaud 12 heures',
        'Aucune fuite : le bouchon à vis a un joint en silicone et voyage dans votre sac',
        '✅ Essayez-la 30 jours, satisfait ou remboursé',
      ],
      description:
        'La gourde Norvik contient 750 ml et pèse 340 g. Son corps isotherme en inox 18/8 garde les boissons froides 24 heures ou chaudes 12 heures, et reste sec à l’extérieur. Le large goulot accepte les glaçons et un goupillon. Elle mesure 26 cm de haut et 7,8 cm de large. Lavez-la à la main et laissez-la sécher ouverte.',
      searchTerms: 'bidon bidon norvik pas cher flasque',
    },
    it: {
      title:
        'Norvik Borraccia in Acciaio 750 ml, termica, a tenuta stagna, verde bosco - fredda per 24 ore, senza BPA, bocca larga',
      bullets: [
        'Robusta: corpo in acciaio 18/8 con rivestimento antigraffio',
        'Fresca tutto il giorno: fredda per 24 ore e calda per 12',
      ],
    },
    es: {
      title:
        'Norvik Botella de Acero 750 ml, térmica, antigoteo, verde bosque - fría durante 24 horas, sin BPA, boca ancha',
      bullets: [
        'Resistente: cuerpo de acero 18/8 con recubrimiento antiarañazos',
        'Fría todo el día: 24 horas de frío y 12 de calor',
      ],
    },
    nl: {
      title:
        'Norvik RVS Drinkfles 750 ml, geïsoleerd, lekvrij, bosgroen - houdt 24 uur koud, BPA-vrij, brede opening',
      bullets: [
        'Stevig: 18/8 staal met een krasbestendige coating',
        'De hele dag koud: 24 uur koud en 12 uur warm',
      ],
    },
    sv: {
      title:
        'Norvik Vattenflaska i Stål 750 ml, isolerad, läcksäker, skogsgrön - kall i 24 timmar, BPA-fri, bred öppning',
      bullets: [
        'Tålig: 18/8-stål med reptålig beläggning',
        'Kall hela dagen: kall i 24 timmar och varm i 12',
      ],
    },
    pl: {
      title:
        'Norvik Butelka Stalowa 750 ml, termiczna, szczelna, leśna zieleń - trzyma zimno 24 godziny, bez BPA, szeroki wlew',
      bullets: [
        'Trwała: stal 18/8 z powłoką odporną na zarysowania',
        'Zimna przez cały dzień: 24 godziny zimna i 12 godzin ciepła',
      ],
    },
  },
};

const smallSteelBottle: SampleProduct = {
  ...steelBottle,
  asin: 'B0ABCDE500',
  priceEur: 19.99,
  salesRank: 8_900,
  imageCount: 6,
  barcode: undefined,
  image: { ...steelBottle.image, productColor: '#1F4E79' },
  texts: {
    en: {
      title: 'Norvik Steel Water Bottle 500 ml, Insulated, Leak-Proof, Ocean Blue',
      bullets: [
        'Cold all day: keeps water cold for 24 hours and tea hot for 12',
        'No drips: the screw lid has a silicone seal',
        'Compact: 21 cm tall, for a school bag',
      ],
    },
    de: {
      title: 'Norvik Edelstahl Trinkflasche 500 ml, isoliert, auslaufsicher, Ozeanblau',
      bullets: [
        'Den ganzen Tag kalt: hält Wasser 24 Stunden kalt',
        'Kein Tropfen: der Schraubdeckel hat eine Silikondichtung',
        'Kompakt: 21 cm hoch, passt in den Schulranzen',
      ],
    },
    fr: {
      title: 'Norvik Gourde Inox 500 ml, isotherme, étanche, bleu océan',
      bullets: [
        'Fraîche toute la journée : garde l’eau froide 24 heures',
        'Aucune fuite : le bouchon à vis a un joint en silicone',
        'Compacte : 21 cm de haut, pour un cartable',
      ],
    },
  },
};

const steelBottleParent: SampleProduct = {
  ...steelBottle,
  asin: 'B0PARENT01',
  barcode: undefined,
  childAsins: [steelBottle.asin, smallSteelBottle.asin],
  texts: {
    en: { title: 'Norvik Steel Water Bottle', bullets: [] },
    de: { title: 'Norvik Edelstahl Trinkflasche', bullets: [] },
    fr: { title: 'Norvik Gourde Inox', bullets: [] },
  },
};

export const BOTTLE_PRODUCTS = [steelBottle, smallSteelBottle, steelBottleParent];
