import { MAX_GOAL_TEXT_LENGTH, type GoalInput } from '@shelfgrade/core/assistant';
import { z } from 'zod';
import type { Script } from './script';

const goalsSchema = z.object({
  goals: z.array(z.object({ text: z.string(), percent: z.number().optional() })),
});

export const answerWithGoals: Script = ({ results }) => {
  if (!results.list_goals) {
    return { toolName: 'list_goals', input: {} };
  }
  const { goals } = goalsSchema.parse(results.list_goals);
  const list = goals
    .map(({ text, percent }) => (percent === undefined ? text : `${text} (${percent}%)`))
    .join('; ');
  const sentence = list
    ? { en: `Your goals: ${list}.`, de: `Ihre Ziele: ${list}.`, fr: `Vos objectifs : ${list}.` }
    : {
        en: 'You have no goals yet. Tell me one, such as "My goal is 900 units a month".',
        de: 'Sie haben noch keine Ziele. Nennen Sie mir eines, etwa „Mein Ziel sind 900 Einheiten im Monat“.',
        fr: 'Vous n’avez pas encore d’objectif. Donnez-m’en un, par exemple « Mon objectif est 900 unités par mois ».',
      };
  return { sentences: [sentence] };
};

function parseGoal(question: string): GoalInput {
  const text = question.slice(0, MAX_GOAL_TEXT_LENGTH);
  const targetValue =
    Number(/\d+(?:[.,\s]\d{3})*/.exec(question)?.[0].replace(/\D/g, '')) || undefined;
  if (targetValue && /[€£]|euro|pound/i.test(question)) {
    return {
      text,
      targetValue,
      metric: 'revenue',
      marketplace: /£|pound/i.test(question) ? 'UK' : 'DE',
    };
  }
  return {
    text,
    targetValue,
    metric: targetValue && /unit|einheit|stück/i.test(question) ? 'units' : 'manual',
  };
}

export const suggestGoal: Script = ({ results, question }) => {
  if (!results.suggest_goal) {
    return { toolName: 'suggest_goal', input: parseGoal(question) };
  }
  return {
    sentences: [
      {
        en: "Save this goal and I'll keep track of it.",
        de: 'Speichern Sie dieses Ziel, dann behalte ich es im Blick.',
        fr: 'Enregistrez cet objectif et j’en assurerai le suivi.',
      },
    ],
  };
};
