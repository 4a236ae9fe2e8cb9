import { z } from 'zod';
import { generateObject } from '../../ai/generate';
import type { UserContext } from '../../dependencies';
import type { OptionalAi } from './optionalAi';

const MAX_TOPIC_COUNT = 120;

const INSTRUCTIONS = `Each entry of \`topics\` is something that buyers of one product write about, with examples. Languages are mixed.
In \`groups\`, list the IDs of topics that are the same thing: synonyms, translations, and a part with the fault that
buyers nearly always report about it ("lid", "Deckel" and "leaks" when it is the lid that leaks). Keep things apart
that need different remedies. Use each ID at most once, and leave out topics that stand alone.
In \`fillerIds\`, list the topics that name the product itself, a brand, or nothing that a seller could act on.`;

const outputSchema = z.object({
  groups: z.array(z.array(z.number())),
  fillerIds: z.array(z.number()),
});

interface SynonymGroup<Item> {
  items: [Item, ...Item[]];
  isFiller: boolean;
}

/** Puts each of `items` in exactly one group. Without the model, each is a group of its own. */
export async function groupSynonyms<Item>(
  context: UserContext,
  ai: OptionalAi,
  items: Item[],
  describeItem: (item: Item) => { label: string; examples: string[] },
): Promise<SynonymGroup<Item>[]> {
  const topics = items.slice(0, MAX_TOPIC_COUNT).map((item, id) => ({ id, ...describeItem(item) }));
  const output =
    topics.length > 1
      ? await ai.request(() =>
          generateObject(context, {
            task: 'review_synonyms',
            instructions: INSTRUCTIONS,
            data: { topics },
            outputSchema,
          }),
        )
      : undefined;

  const groupsByKey = new Map<number | number[], SynonymGroup<Item>>();
  items.forEach((item, id) => {
    const sentOutput = id < topics.length ? output : undefined;
    const isFiller = sentOutput?.fillerIds.includes(id) ?? false;
    const key = (isFiller ? undefined : sentOutput?.groups.find((ids) => ids.includes(id))) ?? id;
    const group = groupsByKey.get(key);
    if (group) {
      group.items.push(item);
    } else {
      groupsByKey.set(key, { items: [item], isFiller });
    }
  });
  return [...groupsByKey.values()];
}
