import { languageSchema, type Language } from '@shelfgrade/core/marketplaces';
import { ASPECT_NAMES, type ActionArea } from '@shelfgrade/core/review-results';
import { analyzeReviews } from '@shelfgrade/core/reviews';
import { z } from 'zod';
import {
  createTranslatedText,
  NICHE_FEEDBACK,
  type TranslatedText,
} from '../../seed/reviews/feedbackTopics';
import type { AiOutputs } from './aiOutputs';

interface KnownTopic {
  /** The labels that the sample reviews produce for this topic. */
  labels: string[];
  name: TranslatedText;
  action?: { area: ActionArea; text: TranslatedText };
}

const LID_LABELS = ['lid', 'Deckel', 'bouchon'];
const BOTTLE_TOPICS: KnownTopic[] = [
  {
    labels: [...LID_LABELS, 'Leaks', ...Object.values(ASPECT_NAMES.leaks)],
    name: createTranslatedText('Lid leaks', 'Deckel undicht', 'Le bouchon fuit'),
    action: {
      area: 'product',
      text: createTranslatedText(
        'Ask your supplier for a thicker silicone seal, and have each batch tested lying on its side.',
        'Verlangen Sie eine dickere Silikondichtung und lassen Sie jede Charge liegend testen.',
        'Demandez un joint en silicone plus épais et faites tester chaque lot en position couchée.',
      ),
    },
  },
  {
    labels: ['paint', 'Lack', 'peinture', 'Paint chips'],
    name: createTranslatedText('Paint chips', 'Lack platzt ab', 'La peinture s’écaille'),
    action: {
      area: 'product',
      text: createTranslatedText(
        'Have the adhesion of the powder coat tested, or add a silicone boot that protects the base.',
        'Lassen Sie die Haftung der Beschichtung prüfen oder ergänzen Sie einen Bodenschutz aus Silikon.',
        'Faites tester l’adhérence du revêtement ou ajoutez une base de protection en silicone.',
      ),
    },
  },
  {
    labels: Object.values(ASPECT_NAMES.damage),
    name: createTranslatedText('Arrived dented', 'Mit Delle geliefert', 'Arrivée cabossée'),
  },
  {
    labels: ['insulation', 'Isolierung', 'isolation'],
    name: createTranslatedText(
      'Keeps its temperature',
      'Hält die Temperatur',
      'Garde la température',
    ),
  },
];

const AMAZON_TEXTS = Object.values(NICHE_FEEDBACK).flatMap(({ reviewTopics, returnTopics }) => [
  ...reviewTopics.flatMap(({ name, snippet }) => [name, snippet]),
  ...returnTopics.map(({ name }) => name),
]);

const SUMMARY_STARTS = {
  praise: createTranslatedText(
    'What buyers like most:',
    'Am meisten gelobt:',
    'Le plus apprécié :',
  ),
  complaint: createTranslatedText(
    'What to fix first:',
    'Zuerst beheben:',
    'À corriger en premier :',
  ),
};

const textsSchema = z.array(z.object({ id: z.number(), text: z.string() }));
const adviceTopicsSchema = z.array(
  z.object({ id: z.string(), label: z.string(), examples: z.array(z.string()) }),
);

function translateAmazonText(text: string, language: Language): string {
  return AMAZON_TEXTS.find(({ en }) => en === text)?.[language] ?? text;
}

/** The bottle's names and advice would be wrong for other products that leak. */
function listKnownTopics(data: unknown): KnownTopic[] {
  return new RegExp(`\\b(?:${LID_LABELS.join('|')})\\b`, 'i').test(JSON.stringify(data))
    ? BOTTLE_TOPICS
    : [];
}

function createAdvice(data: unknown): object {
  const { language, complaints, praise } = z
    .object({
      language: languageSchema,
      complaints: adviceTopicsSchema,
      praise: adviceTopicsSchema,
    })
    .parse(data);
  const knownTopics = listKnownTopics(data);
  const topics = [...complaints, ...praise].map(({ id, label }) => {
    const { name, action } = knownTopics.find(({ labels }) => labels.includes(label)) ?? {};
    return {
      id,
      name: name?.[language] ?? translateAmazonText(label, language),
      action: action ? { area: action.area, text: action.text[language] } : null,
      disputedPromise: null,
    };
  });
  const sentences = [
    praise.length > 0 && `${SUMMARY_STARTS.praise[language]} ${topics[complaints.length]?.name}.`,
    complaints.length > 0 && `${SUMMARY_STARTS.complaint[language]} ${topics[0]?.name}.`,
  ];
  return { summary: sentences.filter(Boolean).join(' '), topics };
}

export const reviewOutputs: AiOutputs = {
  review_advice: createAdvice,

  review_synonyms: (data) => {
    const { topics } = z
      .object({ topics: z.array(z.object({ id: z.number(), label: z.string() })) })
      .parse(data);
    const groups = listKnownTopics(data).map(({ labels }) =>
      topics.filter(({ label }) => labels.includes(label)).map(({ id }) => id),
    );
    return {
      groups,
      fillerIds: topics.filter(({ label }) => label === 'gourde').map(({ id }) => id),
    };
  },

  review_tones: (data) => {
    const { reviews } = z.object({ reviews: textsSchema }).parse(data);
    const { tones } = analyzeReviews(reviews, 'en');
    const listIds = (tone: string): number[] =>
      reviews.filter((_, index) => tones[index] === tone).map(({ id }) => id);
    return {
      negative: listIds('negative'),
      mixed: listIds('mixed'),
      positive: listIds('positive'),
    };
  },

  review_translation: (data) => {
    const { language, snippets } = z
      .object({ language: languageSchema, snippets: textsSchema })
      .parse(data);
    return {
      translations: snippets.map(({ id, text }) => ({
        id,
        text: translateAmazonText(text, language),
      })),
    };
  },
};
