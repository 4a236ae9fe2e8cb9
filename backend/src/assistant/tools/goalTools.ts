import { getGoalRatio, goalInputSchema } from '@shelfgrade/core/assistant';
import { z } from 'zod';
import { listGoals } from '../goalStore';
import { readSales } from '../sellerData';
import { defineTool, toPercent } from './defineTool';

const listGoalsTool = defineTool({
  name: 'list_goals',
  description: "The seller's saved goals, with their progress.",
  inputSchema: z.strictObject({}),
  run: async (context) => {
    const { sales, source } = await readSales(context);
    const goals = await listGoals(context, sales);
    const usesSales = goals.some(({ metric }) => metric !== 'manual');
    return {
      result: {
        goals: goals.map((goal) => ({
          ...goal,
          id: undefined,
          percent: toPercent(getGoalRatio(goal)),
        })),
      },
      sources: [{ kind: 'goals', isMissing: goals.length === 0 }, ...(usesSales ? [source] : [])],
    };
  },
});

const suggestGoalTool = defineTool({
  name: 'suggest_goal',
  description:
    'Call this whenever the seller states a goal. It attaches a "Save goal" button to your answer. `text` is the goal in their words. `revenue` (of one marketplace, in its currency) and `units` are targets for 30 days; every other goal is `manual`.',
  inputSchema: goalInputSchema,
  run: (_context, suggestedGoal) => ({
    result: { isAttached: true },
    attachment: { suggestedGoal },
  }),
});

export const goalTools = [listGoalsTool, suggestGoalTool];
