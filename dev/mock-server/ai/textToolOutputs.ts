import { languageSchema, type Language } from '@shelfgrade/core/marketplaces';
import { splitSentences } from '@shelfgrade/core/text';
import { z } from 'zod';
import type { AiOutputs } from './aiOutputs';

interface SampleQuestion {
  question: Record<Language, string>;
  sentenceToAdd: Record<Language, string>;
  /** A sentence of the listing that matches is the full, or the partial, answer. */
  answer: RegExp;
  partialAnswer?: RegExp;
}

const SAMPLE_QUESTIONS: SampleQuestion[] = [
  {
    question: { en: 'How big is it?', de: 'Wie groß ist es?', fr: 'Quelles sont ses dimensions ?' },
    sentenceToAdd: {
      en: 'It measures [length] x [width] x [height] cm.',
      de: 'Die Maße betragen [Länge] x [Breite] x [Höhe] cm.',
      fr: 'Dimensions : [longueur] x [largeur] x [hauteur] cm.',
    },
    answer: /\d ?cm\b/,
    partialAnswer: /\d ?(?:ml|mm)\b/,
  },
  {
    question: { en: 'What is it made of?', de: 'Woraus besteht es?', fr: 'De quoi est-il fait ?' },
    sentenceToAdd: {
      en: 'It is made of [material].',
      de: 'Es besteht aus [Material].',
      fr: 'Il est composé de [matière].',
    },
    answer: /steel|stahl|inox|bambo|bambus|\bTPE\b|alumin|shea|karité/i,
  },
  {
    question: { en: 'How heavy is it?', de: 'Wie schwer ist es?', fr: 'Combien pèse-t-il ?' },
    sentenceToAdd: {
      en: 'It weighs [weight] g.',
      de: 'Es wiegt [Gewicht] g.',
      fr: 'Il pèse [poids] g.',
    },
    answer: /\d ?k?g\b/,
  },
  {
    question: {
      en: 'How do I clean and store it?',
      de: 'Wie reinige und lagere ich es?',
      fr: 'Comment le nettoyer et le ranger ?',
    },
    sentenceToAdd: {
      en: 'Clean it with [method] and store it [place].',
      de: 'Mit [Methode] reinigen und [Ort] aufbewahren.',
      fr: 'Nettoyez-le avec [méthode] et rangez-le [endroit].',
    },
    answer: /wash|wipe|spül|wisch|lave|essu/i,
  },
  {
    question: {
      en: 'Who is it suitable for?',
      de: 'Für wen ist es geeignet?',
      fr: 'À qui convient-il ?',
    },
    sentenceToAdd: {
      en: 'Suitable for adults and children from [age] years.',
      de: 'Geeignet für Erwachsene und Kinder ab [Alter] Jahren.',
      fr: 'Convient aux adultes et aux enfants dès [âge] ans.',
    },
    answer: /children|kids|beginner|kinder|anfänger|enfants|débutant/i,
  },
  {
    question: {
      en: 'What comes in the box?',
      de: 'Was ist im Lieferumfang?',
      fr: 'Que contient la boîte ?',
    },
    sentenceToAdd: {
      en: 'In the box: [product], [accessories].',
      de: 'Lieferumfang: [Produkt], [Zubehör].',
      fr: 'Contenu de la boîte : [produit], [accessoires].',
    },
    answer: /in the box|includes|lieferumfang|livré avec/i,
    partialAnswer: /\blid\b|strap|deckel|gurt|bouchon|sangle/i,
  },
  {
    question: {
      en: 'How long does it last in daily use?',
      de: 'Wie lange hält es bei täglichem Gebrauch?',
      fr: 'Combien de temps dure-t-il au quotidien ?',
    },
    sentenceToAdd: {
      en: 'In daily use it lasts about [duration].',
      de: 'Bei täglichem Gebrauch hält es etwa [Dauer].',
      fr: 'En usage quotidien, il dure environ [durée].',
    },
    answer: /lifespan|lebensdauer|durée de vie/i,
    partialAnswer: /scratch|kratz|rayure/i,
  },
  {
    question: {
      en: 'Where is it made?',
      de: 'Wo wird es hergestellt?',
      fr: 'Où est-il fabriqué ?',
    },
    sentenceToAdd: {
      en: 'Made in [country].',
      de: 'Hergestellt in [Land].',
      fr: 'Fabriqué en [pays].',
    },
    answer: /made in|hergestellt in|fabriquée? en/i,
  },
];

const requestSchema = z.object({
  listingText: z.string(),
  listingLanguageTag: z.string(),
  questionLanguage: languageSchema,
});

export const textToolOutputs: AiOutputs = {
  shopper_questions: (data) => {
    const { listingText, listingLanguageTag, questionLanguage } = requestSchema.parse(data);
    const listingLanguage = languageSchema.catch('en').parse(listingLanguageTag.slice(0, 2));
    const sentences = splitSentences(listingText)
      .map(({ text }) => text)
      .sort((first, second) => first.length - second.length);
    const questions = SAMPLE_QUESTIONS.map(({ question, sentenceToAdd, answer, partialAnswer }) => {
      const fullQuote = sentences.find((sentence) => answer.test(sentence));
      if (fullQuote) {
        return {
          question: question[questionLanguage],
          status: 'answered',
          quote: fullQuote,
          sentenceToAdd: null,
        };
      }
      const quote = sentences.find((sentence) => partialAnswer?.test(sentence)) ?? null;
      return {
        question: question[questionLanguage],
        status: quote ? 'partial' : 'missing',
        quote,
        sentenceToAdd: sentenceToAdd[listingLanguage],
      };
    });
    return { questions };
  },
};
