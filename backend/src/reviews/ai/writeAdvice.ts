import { findNumbersNotInSource } from '@shelfgrade/core/audit';
import type { Listing } from '@shelfgrade/core/listing';
import { actionSchema, type NamedTopic } from '@shelfgrade/core/review-results';
import { findDisputedPromise, locateListingQuote } from '@shelfgrade/core/reviews';
import { findSpans, foldText } from '@shelfgrade/core/text';
import { z } from 'zod';
import { generateValidatedText } from '../../ai/generate';
import type { JobContext } from '../../jobs/defineJobHandler';
import type { OptionalAi } from './optionalAi';

const QUOTATION_PATTERN = /"[^"]{1,300}"|“[^”]{1,300}”|„[^“]{1,300}“|«[^»]{1,300}»/g;

const INSTRUCTIONS = `You advise an Amazon seller. \`complaints\` and \`praise\` are topics from the \`source\` of one product, most important first.
Write in the language with the ISO code \`language\`, plainly, and address the seller formally in German and French.
For every topic return its \`id\` and a \`name\` of at most five words that says what buyers find, such as "Lid leaks".
For a complaint also return:
- \`action\`: the one change to the listing, the product or the packaging that would help most, in one or two sentences.
  Never suggest asking for, rewarding, changing or removing reviews, or restricting returns.
- \`disputedPromise\`: the few words of \`listing\` that the complaint contradicts, copied exactly, or null.
For praise both are null.
\`summary\` is two sentences on what matters most. Rely on the data alone. State no figures, and quote nothing that is not in it.`;

const outputSchema = z.object({
  summary: z.string(),
  topics: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      action: actionSchema.nullable(),
      disputedPromise: z.string().nullable(),
    }),
  ),
});
type AdviceOutput = z.infer<typeof outputSchema>;

interface AdviceRequest<Topic> {
  source: 'reviews' | 'returns';
  complaints: Topic[];
  praise: Topic[];
  getExamples: (topic: Topic) => string[];
  listing: Listing | undefined;
}

/** Every figure on the screen is computed by code, and every quote is verbatim. */
function findInventions({ summary, topics }: AdviceOutput, sourceText: string): string[] {
  const text = [
    summary,
    ...topics.map(({ name, action }) => `${name}\n${action?.text ?? ''}`),
  ].join('\n');
  const foldedSource = foldText(sourceText);
  return [
    ...findNumbersNotInSource(text, sourceText).map(
      (number) => `Remove the number ${number}: it is not in the data.`,
    ),
    ...findSpans(summary, QUOTATION_PATTERN)
      .filter((span) => !foldedSource.includes(foldText(span.text.slice(1, -1)).trim()))
      .map((span) => `Remove the quotation ${span.text} from the summary: it is not in the data.`),
  ];
}

/** Adds the model's names, actions and summary, and the listing's promises that complaints dispute. */
export async function writeAdvice<Topic extends NamedTopic>(
  context: JobContext,
  ai: OptionalAi,
  { source, complaints, praise, getExamples, listing }: AdviceRequest<Topic>,
): Promise<{ complaints: Topic[]; praise: Topic[]; summary?: string }> {
  const describeTopic = (topic: Topic): object => ({
    id: topic.id,
    label: topic.label,
    examples: getExamples(topic),
  });
  const listingTexts = [
    listing?.title,
    listing?.highlights,
    ...(listing?.bullets ?? []),
    listing?.description,
  ].filter(Boolean);
  const topicTexts = [...complaints, ...praise].flatMap((topic) => [
    topic.label,
    ...getExamples(topic),
  ]);
  const data = {
    source,
    language: context.user.settings.locale,
    complaints: complaints.map(describeTopic),
    praise: praise.map(describeTopic),
    listing: listingTexts,
  };
  const output =
    topicTexts.length > 0
      ? await ai.request(() =>
          generateValidatedText(
            context,
            { task: 'review_advice', instructions: INSTRUCTIONS, data, outputSchema },
            (candidate) => findInventions(candidate, [...topicTexts, ...listingTexts].join('\n')),
          ),
        )
      : undefined;

  const adviceById = new Map(output?.topics.map((advice) => [advice.id, advice]));
  const nameTopic = (topic: Topic): Topic => ({
    ...topic,
    name: adviceById.get(topic.id)?.name.trim() || topic.name,
  });
  return {
    summary: output?.summary.trim() || undefined,
    praise: praise.map(nameTopic),
    complaints: complaints.map((topic) => {
      const advice = adviceById.get(topic.id);
      return {
        ...nameTopic(topic),
        action: advice?.action?.text.trim() ? advice.action : undefined,
        disputedPromise:
          listing &&
          (findDisputedPromise(listing, topic.aspectId) ??
            locateListingQuote(listing, advice?.disputedPromise ?? '')),
      };
    }),
  };
}
