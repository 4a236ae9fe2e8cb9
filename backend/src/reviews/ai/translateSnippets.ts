import { z } from 'zod';
import { generateObject } from '../../ai/generate';
import type { JobContext } from '../../jobs/defineJobHandler';
import { detectLanguage } from '../detectLanguage';
import type { OptionalAi } from './optionalAi';

const INSTRUCTIONS = `Translate each entry of \`snippets\`, an excerpt of a product review, into the language with the ISO code \`language\`.
Keep its \`id\`, meaning and tone. Add nothing.`;

const outputSchema = z.object({
  translations: z.array(z.object({ id: z.number(), text: z.string() })),
});

/** Returns the translation of each of `snippets` that is not in the user's language, by snippet. */
export async function translateSnippets(
  context: JobContext,
  ai: OptionalAi,
  snippets: string[],
): Promise<Map<string | undefined, string>> {
  const language = context.user.settings.locale;
  // Amazon documents the snippets as English, which a short one may not show.
  const languages = await Promise.all(
    snippets.map(async (snippet) => (await detectLanguage(snippet)) ?? 'en'),
  );
  const foreignSnippets = snippets.filter((_, index) => languages[index] !== language);
  if (foreignSnippets.length === 0) {
    return new Map();
  }
  const data = { language, snippets: foreignSnippets.map((text, id) => ({ id, text })) };
  const output = await ai.request(() =>
    generateObject(context, {
      task: 'review_translation',
      instructions: INSTRUCTIONS,
      data,
      outputSchema,
    }),
  );
  const translations = output?.translations.filter(({ id, text }) => text !== foreignSnippets[id]);
  return new Map(translations?.map(({ id, text }) => [foreignSnippets[id], text]));
}
