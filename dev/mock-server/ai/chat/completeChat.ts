import { randomUUID } from 'node:crypto';
import type { Language } from '@shelfgrade/core/marketplaces';
import { z } from 'zod';
import { answerWithGoals, suggestGoal } from './goalScripts';
import { answerWithComplaints, draftReply } from './reviewScripts';
import type { Script, ScriptInput } from './script';
import {
  answerWithAlerts,
  answerWithBriefing,
  answerWithProfit,
  answerWithSales,
} from './statusScripts';
import { proposeTitle } from './titleScript';

/** The first match answers. Any other question gets the briefing. */
const SCRIPTS: [RegExp, Script][] = [
  [/reply|antwort|répond/i, draftReply],
  [/review|rezension|\bavis\b/i, answerWithComplaints],
  [/my goal is|i want to|mein ziel|ich (will|möchte)|mon objectif|je veux/i, suggestGoal],
  [/goal|ziel|objectif/i, answerWithGoals],
  [/title|titel|titre/i, proposeTitle],
  [/profit|margin|fee|gewinn|marge|gebühr|bénéfice|frais/i, answerWithProfit],
  [/alert|warnung/i, answerWithAlerts],
  [/sales|revenue|umsatz|ventes/i, answerWithSales],
];

const messagesSchema = z.array(
  z.object({
    role: z.enum(['system', 'user', 'assistant', 'tool']),
    content: z.string().nullable(),
    tool_call_id: z.string().optional(),
    tool_calls: z
      .array(z.object({ id: z.string(), function: z.object({ name: z.string() }) }))
      .default([]),
  }),
);

function getAnswerLanguage(instructions: string): Language {
  if (instructions.includes('Answer in German')) {
    return 'de';
  }
  return instructions.includes('Answer in French') ? 'fr' : 'en';
}

function parseScriptInput(requestMessages: unknown): ScriptInput {
  const messages = messagesSchema.parse(requestMessages);
  const resultEntries = messages
    .flatMap((message) => message.tool_calls)
    .map((call) => {
      // Like a real endpoint, the stand-in refuses a tool call that has no result.
      const resultJson = z
        .string()
        .parse(messages.find((message) => message.tool_call_id === call.id)?.content);
      return [call.function.name, JSON.parse(resultJson)];
    });
  return {
    question: messages.findLast(({ role }) => role === 'user')?.content ?? '',
    language: getAnswerLanguage(messages[0]?.content ?? ''),
    results: Object.fromEntries(resultEntries),
  };
}

/** Returns the next choice of a chat: a call of one of the backend's tools, or an answer from their results. */
export function completeChat(requestMessages: unknown): object {
  const input = parseScriptInput(requestMessages);
  const runScript =
    SCRIPTS.find(([pattern]) => pattern.test(input.question))?.[1] ?? answerWithBriefing;
  const step = runScript(input);
  if ('sentences' in step) {
    const content = step.sentences.map((sentence) => sentence[input.language]).join(' ');
    return { finish_reason: 'stop', message: { role: 'assistant', content } };
  }
  const toolCall = {
    id: randomUUID(),
    type: 'function',
    function: { name: step.toolName, arguments: JSON.stringify(step.input) },
  };
  return {
    finish_reason: 'tool_calls',
    message: { role: 'assistant', content: null, tool_calls: [toolCall] },
  };
}
