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

export const SAMPLE_REWRITES = [steelBottle];
