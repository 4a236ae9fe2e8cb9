import { LANGUAGES, languageSchema, type Language } from '@shelfgrade/core/marketplaces';
import {
  buildTemplateReply,
  BUYER_INTENTS,
  maskPersonalData,
  REPLY_TONES,
  replyOptionsSchema,
  RESOLUTIONS_BY_INTENT,
  type ReplyLanguage,
} from '@shelfgrade/core/replies';
import { z } from 'zod';
import { SAMPLE_BUYER_MESSAGES } from '../../seed/buyerMessages';
import type { AiOutputs } from './aiOutputs';

const PARAGRAPH_BREAK = '\n\n';
const ENGLISH_HOLDING_REPLY =
  'Hello,\n\nThank you for your message. Please stop using the product if it seems faulty. [your answer]\n\nKind regards';
const HOLDING_REPLIES: Partial<Record<ReplyLanguage, string>> = {
  it: 'Buongiorno,\n\ngrazie per il suo messaggio. Non usi il prodotto se sembra difettoso. [la sua risposta]\n\nCordiali saluti',
  es: 'Hola:\n\nGracias por su mensaje. Por favor, no use el producto si parece defectuoso. [su respuesta]\n\nUn saludo',
  nl: 'Beste klant,\n\nBedankt voor uw bericht. Gebruik het product niet als het defect lijkt. [uw antwoord]\n\nMet vriendelijke groet',
  sv: 'Hej,\n\nTack för ditt meddelande. Använd inte varan om den verkar trasig. [ditt svar]\n\nMed vänlig hälsning',
  pl: 'Dzień dobry,\n\ndziękujemy za wiadomość. Proszę nie używać produktu, jeśli jest uszkodzony. [odpowiedź]\n\nZ poważaniem',
};

const draftDataSchema = z.object({ ...replyOptionsSchema.shape, message: z.string() });
const translationDataSchema = z.object({
  language: languageSchema,
  message: z.string(),
  reply: z.string(),
});

/** Lists the paragraphs of every built-in template, in the same order for each language. */
function listTemplateParagraphs(language: Language): string[] {
  return BUYER_INTENTS.flatMap((intent) =>
    RESOLUTIONS_BY_INTENT[intent].map((resolution) => ({ language, intent, resolution })),
  )
    .flatMap((options) => REPLY_TONES.map((tone) => ({ ...options, tone })))
    .flatMap((options) => [
      buildTemplateReply(options, ''),
      buildTemplateReply(options, '[ORDER_ID]'),
    ])
    .flatMap((text) => text.split(PARAGRAPH_BREAK));
}

/** Translates the lines that are template paragraphs and leaves the seller's own as they are. */
function translateReply(reply: string, language: Language): string {
  const translations = listTemplateParagraphs(language);
  const dictionary = new Map(
    LANGUAGES.flatMap((source) =>
      listTemplateParagraphs(source).map(
        (paragraph, index) => [paragraph, translations[index]] as const,
      ),
    ),
  );
  return reply.replace(/.+/g, (line) => dictionary.get(line) ?? line);
}

export const replyOutputs: AiOutputs = {
  buyer_reply: (data) => {
    const { message, ...options } = draftDataSchema.parse(data);
    const holdingReply = HOLDING_REPLIES[options.language];
    return {
      text: holdingReply ?? buildTemplateReply(options, message),
      englishText: holdingReply ? ENGLISH_HOLDING_REPLY : null,
      hasSafetyReport: false,
    };
  },

  reply_translation: (data) => {
    const { language, message, reply } = translationDataSchema.parse(data);
    const sample = SAMPLE_BUYER_MESSAGES.find(
      ({ texts, language: source }) => maskPersonalData(texts[source]).maskedText === message,
    );
    return {
      message: maskPersonalData(sample?.texts[language] ?? message).maskedText,
      reply: translateReply(reply, language),
    };
  },
};
