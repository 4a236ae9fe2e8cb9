import { MAX_TEXT_LENGTH } from '@shelfgrade/core/limits';
import { languageSchema } from '@shelfgrade/core/marketplaces';
import { guessLanguage } from '@shelfgrade/core/phrases';
import { classifyBuyerMessage, listBlanks, REPLY_LANGUAGES } from '@shelfgrade/core/replies';
import type { RankedTopic } from '@shelfgrade/core/review-results';
import { z } from 'zod';
import { validateDraft } from '../../replies/validateDraft';
import { listSavedAnalyses } from '../../reviews/savedAnalyses';
import { truncateText } from '../truncateText';
import { defineTool } from './defineTool';

const MAX_ANALYSIS_COUNT = 5;
const MAX_TOPIC_COUNT = 3;
const MAX_QUOTE_LENGTH = 300;
const MAX_DRAFT_LENGTH = 2_000;

function roundRating(rating: number | undefined): number | undefined {
  return rating && Number(rating.toFixed(1));
}

function describeTopic({
  name,
  label,
  reviewCount,
  ratingEffect,
  quotes: [quote],
}: RankedTopic): object {
  return {
    topic: name ?? label,
    reviewCount,
    ratingEffect: roundRating(ratingEffect),
    quote: quote && truncateText(quote.text, MAX_QUOTE_LENGTH),
  };
}

const listAnalysesTool = defineTool({
  name: 'list_review_analyses',
  description:
    "The seller's latest review analyses: safety reports, and the main complaints and praise with one quote each. The seller starts one under Tools.",
  inputSchema: z.strictObject({}),
  run: async (context) => {
    const savedAnalyses = await listSavedAnalyses(context, MAX_ANALYSIS_COUNT);
    const analyses = savedAnalyses.map(({ job, analysis }) => ({
      name: job.subject,
      analyzedAt: new Date(job.createdAtMs).toISOString(),
      reviewCount: analysis.reviewCount,
      averageRating: roundRating(analysis.averageRating),
      safetyReports: analysis.safetyReports.map(({ hazard, reportCount }) => ({
        hazard,
        reportCount,
      })),
      complaints: analysis.complaints.slice(0, MAX_TOPIC_COUNT).map(describeTopic),
      praise: analysis.praise.slice(0, MAX_TOPIC_COUNT).map(describeTopic),
    }));
    return {
      result: { analyses },
      sources: [
        {
          kind: 'reviewAnalyses',
          isMissing: analyses.length === 0,
          updatedAtMs: savedAnalyses[0]?.job.createdAtMs,
        },
      ],
    };
  },
});

const draftSchema = z.strictObject({
  buyerText: z
    .string()
    .min(1)
    .max(MAX_TEXT_LENGTH)
    .describe('The review or message, word for word.'),
  language: languageSchema,
  text: z.string().trim().min(1).max(MAX_DRAFT_LENGTH),
});

/** Applies the reply tool's own check. Only the seller's words, not the buyer's, permit an offer. */
function findDraftProblems(
  { buyerText, language, text }: z.infer<typeof draftSchema>,
  sellerText: string,
): string[] {
  if (guessLanguage(text, [language, ...REPLY_LANGUAGES]) !== language) {
    return [`text is not in the language ${language}.`];
  }
  if (listBlanks(text).length > 0) {
    return ['text has a blank in square brackets, which the seller cannot fill in here. Omit it.'];
  }
  return validateDraft(text, language, {
    message: buyerText,
    note: sellerText.replaceAll(buyerText, ''),
    intent: classifyBuyerMessage(buyerText, language),
    language,
    source: 'review',
    resolution: 'answer',
    tone: 'friendly',
  });
}

const attachDraftTool = defineTool({
  name: 'attach_reply_draft',
  description:
    'Checks your reply to a review or buyer message against Amazon\'s rules and attaches it for the seller to copy. Amazon has no public review replies, so tell the seller to send it if the buyer writes in. Write in the buyer\'s language; for other languages refer to "Reply to a buyer" under Tools. Offer only what the seller told you to. Never mention the review or ask for one; no blanks, incentives, marketing, links or contact details.',
  inputSchema: draftSchema,
  run: ({ sellerText }, draft) => {
    const problems = findDraftProblems(draft, sellerText);
    return problems.length > 0
      ? { result: { error: 'The draft was discarded. Correct these problems.', problems } }
      : {
          result: { isAttached: true },
          attachment: {
            replyDraft: {
              text: draft.text,
              buyerText: truncateText(draft.buyerText, MAX_QUOTE_LENGTH),
            },
          },
        };
  },
});

export const reviewTools = [listAnalysesTool, attachDraftTool];
