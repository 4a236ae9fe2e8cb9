import type { Language } from '@shelfgrade/core/marketplaces';
import type { SampleText } from '../../seed/catalog';

type Rewrites = Record<Language, Required<SampleText>>;

const steelBottle: Rewrites = {
  en: {
    title: 'Norvik Steel Water Bottle, Insulated and Leak-Proof, Forest Green, 750 ml',
    highlights: 'Cold for 24 hours, hot for 12, BPA-free, wide neck for ice cubes',
    bullets: [
      'Cold all day: the insulated body keeps water cold for 24 hours and tea hot for 12',
      'No drips: a silicone seal in the screw lid lets it travel in your bag',
      'Built to last: 18/8 stainless steel with a powder coat that resists scratches',
      'Easy to fill and clean: the wide neck takes ice cubes and a bottle brush',
      'Light to carry: holds 750 ml, weighs 340 g and stands 26 cm tall',
    ],
    description:
      'Fill the Norvik bottle in the morning and your water stays cold for 24 hours, or your tea hot for 12, while the outside stays dry. The BPA-free 18/8 steel body holds 750 ml, weighs 340 g and measures 26 cm by 7.8 cm. To clean it, wash it by hand with a brush and leave the lid off to dry.',
    searchTerms: 'flask drinks canteen metal thermal reusable refillable',
  },
  de: {
    title: 'Norvik Edelstahl Trinkflasche, isoliert und auslaufsicher, Waldgrün, 750 ml',
    highlights: '24 Stunden kalt, 12 Stunden heiß, BPA-frei, weite Öffnung für Eiswürfel',
    bullets: [
      'Den ganzen Tag kalt: der isolierte Körper hält Wasser 24 Stunden kalt und Tee 12 Stunden heiß',
      'Kein Tropfen: dank Silikondichtung im Schraubdeckel darf die Flasche mit in die Tasche',
      'Robust: 18/8 Edelstahl mit einer Pulverbeschichtung, die Kratzern widersteht',
      'Leicht zu füllen und zu reinigen: durch die weite Öffnung passen Eiswürfel und eine Bürste',
      'Handlich: fasst 750 ml, wiegt 340 g und ist 26 cm hoch',
    ],
    description:
      'Morgens gefüllt, hält die Norvik Trinkflasche Ihr Wasser 24 Stunden kalt oder Ihren Tee 12 Stunden heiß und bleibt dabei außen trocken. Der BPA-freie Körper aus 18/8 Edelstahl fasst 750 ml, wiegt 340 g und misst 26 cm mal 7,8 cm. Spülen Sie die Flasche von Hand und lassen Sie sie offen trocknen.',
    searchTerms: 'wasserflasche isolierflasche feldflasche metall getränkeflasche',
  },
  fr: {
    title: 'Norvik Gourde Inox isotherme et étanche, vert forêt, 750 ml',
    highlights: '24 heures au froid, 12 heures au chaud, sans BPA, large goulot pour les glaçons',
    bullets: [
      'Fraîche toute la journée : le corps isotherme garde l’eau froide 24 heures et le thé chaud 12 heures',
      'Aucune fuite : grâce au joint en silicone du bouchon à vis, elle voyage dans votre sac',
      'Robuste : inox 18/8 avec un revêtement qui résiste aux rayures',
      'Facile à remplir et à laver : le large goulot accepte les glaçons et un goupillon',
      'Légère : elle contient 750 ml, pèse 340 g et mesure 26 cm de haut',
    ],
    description:
      'Remplie le matin, la gourde Norvik garde votre eau froide 24 heures ou votre thé chaud 12 heures, tout en restant sèche à l’extérieur. Son corps en inox 18/8 sans BPA contient 750 ml, pèse 340 g et mesure 26 cm sur 7,8 cm. Lavez-la à la main et laissez-la sécher ouverte.',
    searchTerms: 'bouteille bidon flasque métal acier inoxydable réutilisable',
  },
};

const deskLamp: Rewrites = {
  en: {
    title: 'Norvik LED Desk Lamp for Study and Work, 10 W',
    highlights: 'Bright light, modern look, suits every room',
    bullets: [
      'Bright: the 10 W LED lights up your whole desk',
      'For study and work: light where you read and write',
      'Modern look: a design that suits every room',
    ],
    description:
      'The Norvik desk lamp gives bright LED light from 10 W. Use it for studying or working; its modern look suits every room.',
    searchTerms: 'table light task reading office',
  },
  de: {
    title: 'Norvik LED Schreibtischlampe zum Lernen, 10 W',
    highlights: 'Helles Licht, modernes Design',
    bullets: [
      'Hell: die LED mit 10 W leuchtet Ihren Schreibtisch aus',
      'Zum Lernen: Licht dort, wo Sie lesen und schreiben',
      'Modernes Design: passt auf jeden Schreibtisch',
    ],
    description:
      'Die Norvik Schreibtischlampe gibt mit 10 W helles LED-Licht. Sie eignet sich zum Lernen und hat ein modernes Design.',
    searchTerms: 'tischlampe leuchte tischleuchte leselampe büro',
  },
  fr: {
    title: 'Norvik Lampe de Bureau LED pour étudier et travailler, 10 W',
    highlights: 'Très lumineuse, style moderne, pour chaque pièce',
    bullets: [
      'Lumineuse : la LED de 10 W éclaire tout votre bureau',
      'Pour étudier et travailler : la lumière là où vous lisez et écrivez',
      'Style moderne : elle trouve sa place dans chaque pièce',
    ],
    description:
      'La lampe de bureau Norvik offre une lumière LED vive avec 10 W. Elle sert à étudier comme à travailler, et son style moderne convient à chaque pièce.',
    searchTerms: 'luminaire table lecture éclairage',
  },
};

export const SAMPLE_REWRITES = [steelBottle, deskLamp];
