import type { Language } from '@shelfgrade/core/marketplaces';
import type { NicheId } from '../catalog';

/** Amazon sends the English text; the stand-in AI translates it with the other two. */
export type TranslatedText = Record<Language, string>;

export interface SampleFeedbackTopic {
  name: TranslatedText;
  mentionPercent: number;
  starRatingImpact: number;
  /** The change of `mentionPercent` from one month to the next. */
  monthlyChangePercent: number;
  snippet: TranslatedText;
}

interface NicheFeedback {
  reviewCount: number;
  /** A negative `starRatingImpact` makes a negative topic. */
  reviewTopics: SampleFeedbackTopic[];
  returnTopics: { name: TranslatedText; mentionPercent: number }[];
}

export function createTranslatedText(en: string, de: string, fr: string): TranslatedText {
  return { en, de, fr };
}

const SIZE = createTranslatedText('Size', 'Größe', 'Taille');
const LEAKS = createTranslatedText('Leaks', 'Undichtigkeit', 'Fuites');
const ODOUR = createTranslatedText('Odour', 'Geruch', 'Odeur');
const DAMAGE = createTranslatedText('Arrived damaged', 'Beschädigt geliefert', 'Livré abîmé');
const BRIGHTNESS = createTranslatedText('Brightness', 'Helligkeit', 'Luminosité');
const DEFECT = createTranslatedText('Stopped working', 'Nach kurzer Zeit defekt', 'Tombé en panne');

/** Hand cream has no entry, so that Amazon's "no data" answer can be tried. */
export const NICHE_FEEDBACK: Partial<Record<NicheId, NicheFeedback>> = {
  bottle: {
    reviewCount: 186,
    reviewTopics: [
      {
        name: LEAKS,
        mentionPercent: 12.4,
        starRatingImpact: -2.1,
        monthlyChangePercent: 1.8,
        snippet: createTranslatedText(
          'Fine upright, but the lid leaks in my bag.',
          'Aufrecht kein Problem, aber in der Tasche ist der Deckel undicht.',
          'Debout ça va, mais le bouchon fuit dans mon sac.',
        ),
      },
      {
        name: createTranslatedText('Paint chips', 'Lack platzt ab', 'Peinture qui s’écaille'),
        mentionPercent: 6.5,
        starRatingImpact: -0.9,
        monthlyChangePercent: 0.2,
        snippet: createTranslatedText(
          'The paint started to chip within a month.',
          'Der Lack platzte schon im ersten Monat ab.',
          'La peinture s’est écaillée dès le premier mois.',
        ),
      },
      {
        name: DAMAGE,
        mentionPercent: 3.2,
        starRatingImpact: -0.5,
        monthlyChangePercent: -0.9,
        snippet: createTranslatedText(
          'Came in a paper bag with a dent in the base.',
          'Kam in einer Papiertüte mit einer Delle im Boden.',
          'Livrée dans un sachet en papier, avec une bosse au fond.',
        ),
      },
      {
        name: createTranslatedText('Insulation', 'Isolierung', 'Isolation'),
        mentionPercent: 34.9,
        starRatingImpact: 3.4,
        monthlyChangePercent: 0.4,
        snippet: createTranslatedText(
          'Still had ice in it the next morning.',
          'Am nächsten Morgen war noch Eis darin.',
          'Il restait des glaçons le lendemain matin.',
        ),
      },
      {
        name: createTranslatedText('Colour', 'Farbe', 'Couleur'),
        mentionPercent: 14.5,
        starRatingImpact: 1.2,
        monthlyChangePercent: -0.3,
        snippet: createTranslatedText(
          'The green is even nicer than in the photos.',
          'Das Grün ist noch schöner als auf den Fotos.',
          'Le vert est encore plus beau qu’en photo.',
        ),
      },
    ],
    returnTopics: [
      { name: LEAKS, mentionPercent: 31.2 },
      { name: SIZE, mentionPercent: 22.5 },
      { name: DAMAGE, mentionPercent: 14.1 },
      { name: ODOUR, mentionPercent: 6.3 },
    ],
  },
  board: {
    reviewCount: 240,
    reviewTopics: [
      {
        name: createTranslatedText('Sturdiness', 'Stabilität', 'Solidité'),
        mentionPercent: 28.3,
        starRatingImpact: 3.1,
        monthlyChangePercent: 0.5,
        snippet: createTranslatedText(
          'Heavy enough to stay put while I chop.',
          'Schwer genug, um beim Schneiden liegen zu bleiben.',
          'Assez lourde pour ne pas bouger pendant la découpe.',
        ),
      },
      {
        name: createTranslatedText('Juice groove', 'Saftrille', 'Rigole'),
        mentionPercent: 17.9,
        starRatingImpact: 1.8,
        monthlyChangePercent: 0.1,
        snippet: createTranslatedText(
          'The groove catches all the juice from a roast.',
          'Die Rille fängt den ganzen Bratensaft auf.',
          'La rigole retient tout le jus d’un rôti.',
        ),
      },
    ],
    returnTopics: [
      { name: SIZE, mentionPercent: 35.8 },
      { name: DAMAGE, mentionPercent: 19.4 },
    ],
  },
  lamp: {
    reviewCount: 94,
    reviewTopics: [
      {
        name: DEFECT,
        mentionPercent: 23.4,
        starRatingImpact: -3.6,
        monthlyChangePercent: 2.4,
        snippet: createTranslatedText(
          'Flickered for a week and then went dark.',
          'Flackerte eine Woche und blieb dann dunkel.',
          'Elle a clignoté une semaine puis s’est éteinte.',
        ),
      },
      {
        name: BRIGHTNESS,
        mentionPercent: 16,
        starRatingImpact: -1.7,
        monthlyChangePercent: 0,
        snippet: createTranslatedText(
          'Too dim to read by, even on the top setting.',
          'Selbst auf höchster Stufe zu dunkel zum Lesen.',
          'Trop faible pour lire, même au maximum.',
        ),
      },
      {
        name: createTranslatedText('Design', 'Design', 'Design'),
        mentionPercent: 12.8,
        starRatingImpact: 0.9,
        monthlyChangePercent: -0.4,
        snippet: createTranslatedText(
          'Slim and folds away neatly.',
          'Schlank und lässt sich gut zusammenklappen.',
          'Fine et facile à replier.',
        ),
      },
    ],
    returnTopics: [
      { name: DEFECT, mentionPercent: 38.7 },
      { name: BRIGHTNESS, mentionPercent: 21.9 },
      { name: SIZE, mentionPercent: 11.2 },
    ],
  },
  mat: {
    reviewCount: 152,
    reviewTopics: [
      {
        name: ODOUR,
        mentionPercent: 4.6,
        starRatingImpact: -0.4,
        monthlyChangePercent: -0.7,
        snippet: createTranslatedText(
          'Smelled of rubber for the first few days.',
          'Roch in den ersten Tagen nach Gummi.',
          'Sentait le caoutchouc les premiers jours.',
        ),
      },
      {
        name: createTranslatedText('Grip', 'Rutschfestigkeit', 'Adhérence'),
        mentionPercent: 31.6,
        starRatingImpact: 2.9,
        monthlyChangePercent: 0.6,
        snippet: createTranslatedText(
          'My hands stay put even in a hot class.',
          'Meine Hände rutschen selbst beim Hot Yoga nicht.',
          'Mes mains ne glissent pas, même en yoga chaud.',
        ),
      },
    ],
    returnTopics: [
      { name: SIZE, mentionPercent: 27.4 },
      { name: ODOUR, mentionPercent: 18.6 },
    ],
  },
};
