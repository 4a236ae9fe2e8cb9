import { guessLanguage } from '@shelfgrade/core/phrases';
import { buildTemplateReply, classifyBuyerMessage } from '@shelfgrade/core/replies';
import { z } from 'zod';
import type { Answer, Script, ScriptStep } from './script';

const complaintSchema = z.object({
  topic: z.string(),
  reviewCount: z.number(),
  quote: z.string().optional(),
});
const analysesSchema = z.object({
  analyses: z.array(z.object({ complaints: z.array(complaintSchema) })),
});
const attachedSchema = z.object({ isAttached: z.literal(true) });

const LIST_ANALYSES_STEP: ScriptStep = { toolName: 'list_review_analyses', input: {} };
const NO_COMPLAINT_ANSWER: Answer = {
  en: 'I have no critical review of yours yet. Start a review analysis under Tools.',
  de: 'Mir liegt noch keine kritische Rezension vor. Starten Sie unter Werkzeuge eine Rezensionsanalyse.',
  fr: 'Je n’ai encore aucun avis critique. Lancez une analyse des avis dans Outils.',
};
const DRAFT_ANSWER: Answer = {
  en: 'Amazon has no public review replies, so send this if the buyer writes in.',
  de: 'Amazon erlaubt keine öffentlichen Antworten auf Rezensionen. Senden Sie dies, wenn sich der Käufer meldet.',
  fr: 'Amazon ne permet pas de répondre publiquement aux avis. Envoyez ceci si l’acheteur vous écrit.',
};
const NO_DRAFT_ANSWER: Answer = {
  en: "I couldn't write a reply that passes the policy check.",
  de: 'Ich konnte keine Antwort schreiben, die die Richtlinienprüfung besteht.',
  fr: 'Je n’ai pas pu rédiger de réponse conforme aux règles.',
};

function findMainComplaint(result: unknown): z.infer<typeof complaintSchema> | undefined {
  return analysesSchema.parse(result).analyses.flatMap(({ complaints }) => complaints)[0];
}

export const answerWithComplaints: Script = ({ results }) => {
  if (!results.list_review_analyses) {
    return LIST_ANALYSES_STEP;
  }
  const complaint = findMainComplaint(results.list_review_analyses);
  const sentence = complaint && {
    en: `The main complaint is “${complaint.topic}”, in ${complaint.reviewCount} reviews.`,
    de: `Die wichtigste Beschwerde ist „${complaint.topic}“, in ${complaint.reviewCount} Rezensionen.`,
    fr: `Le principal reproche est « ${complaint.topic} », dans ${complaint.reviewCount} avis.`,
  };
  return { sentences: [sentence ?? NO_COMPLAINT_ANSWER] };
};

/** Answers the text after the question's colon or, without one, the main complaint's quote. */
export const draftReply: Script = ({ results, question }) => {
  if (results.attach_reply_draft) {
    return {
      sentences: [
        attachedSchema.safeParse(results.attach_reply_draft).success
          ? DRAFT_ANSWER
          : NO_DRAFT_ANSWER,
      ],
    };
  }
  const pastedText = /:(.+)/s.exec(question)?.[1]?.trim();
  if (!pastedText && !results.list_review_analyses) {
    return LIST_ANALYSES_STEP;
  }
  const buyerText = pastedText || findMainComplaint(results.list_review_analyses)?.quote;
  if (!buyerText) {
    return { sentences: [NO_COMPLAINT_ANSWER] };
  }
  const language = guessLanguage(buyerText, ['en', 'de', 'fr']);
  const text = buildTemplateReply(
    {
      language,
      intent: classifyBuyerMessage(buyerText, language),
      resolution: 'askForDetails',
      tone: 'friendly',
    },
    buyerText,
  );
  return { toolName: 'attach_reply_draft', input: { buyerText, language, text } };
};
