import { TZDateMini } from '@date-fns/tz';
import type { ChatMessage, DataSource } from '@shelfgrade/core/assistant';
import { AppError } from '@shelfgrade/core/errors';
import type { Language } from '@shelfgrade/core/marketplaces';
import { lightFormat } from 'date-fns/lightFormat';
import type { AiChatMessage, AiToolCall } from '../adapters/ai/chat';
import type { AuthenticatedContext } from '../api/authenticate';
import { getInstructions } from './instructions';
import type { GeneratedReply } from './messageStore';
import { ASSISTANT_TOOLS } from './tools';
import type { ToolContext, ToolOutput } from './tools/defineTool';
import { truncateText } from './truncateText';

export const HISTORY_MESSAGE_COUNT = 10;
const MAX_HISTORY_TEXT_LENGTH = 1_500;
const MAX_STEP_COUNT = 6;
const MAX_TOOL_CALLS_PER_STEP = 5;
const MAX_REPLY_LENGTH = 4_000;
/** Below the timeout of the `api` function, so that a slow turn fails with its cause. */
const TURN_TIMEOUT_MS = 90_000;

interface Question {
  text: string;
  language: Language;
  /** The preceding messages, newest first. */
  history: ChatMessage[];
}

function toPromptMessage({ role, text, replyDraft }: ChatMessage): AiChatMessage {
  // The draft is included so that the seller can ask for a change to it.
  const fullText = replyDraft ? `${text}\n[Attached draft: ${replyDraft.text}]` : text;
  return { role, text: truncateText(fullText, MAX_HISTORY_TEXT_LENGTH) };
}

async function runToolCall(
  context: ToolContext,
  { id, name, inputJson }: AiToolCall,
): Promise<ToolOutput & { toolCallId: string }> {
  const tool = ASSISTANT_TOOLS.find((candidate) => candidate.name === name);
  const output = (await tool?.callTool(context, inputJson)) ?? {
    result: { error: 'No tool has this name.' },
  };
  return { ...output, toolCallId: id };
}

/** Keeps the last source and the last attachment of each kind. */
function buildReply(text: string, outputs: ToolOutput[]): GeneratedReply {
  const sourcesByKind = new Map<DataSource['kind'], DataSource>();
  let attachments: ToolOutput['attachment'];
  for (const { sources = [], attachment } of outputs) {
    sources.forEach((source) => sourcesByKind.set(source.kind, source));
    attachments = { ...attachments, ...attachment };
  }
  return {
    ...attachments,
    text: truncateText(text, MAX_REPLY_LENGTH),
    sources: [...sourcesByKind.values()],
  };
}

/** Lets the model call the read-only tools until it answers. It writes nothing. */
export async function generateReply(
  context: AuthenticatedContext,
  { text, language, history }: Question,
): Promise<GeneratedReply> {
  const date = lightFormat(
    new TZDateMini(context.getNowMs(), context.user.settings.timeZone),
    'yyyy-MM-dd',
  );
  const request = {
    instructions: getInstructions(language, date),
    tools: ASSISTANT_TOOLS,
    signal: AbortSignal.timeout(TURN_TIMEOUT_MS),
  };
  const earlierQuestions = history
    .filter(({ role }) => role === 'user')
    .map((message) => message.text);
  const toolContext = { ...context, sellerText: [text, ...earlierQuestions].join('\n') };
  const messages: AiChatMessage[] = [
    ...history.map(toPromptMessage).reverse(),
    { role: 'user', text },
  ];
  const outputs: ToolOutput[] = [];

  for (let stepNumber = 1; stepNumber < MAX_STEP_COUNT; stepNumber += 1) {
    const reply = await context.ai.completeChat({
      ...request,
      messages,
      allowsToolCalls: true,
    });
    if (reply.toolCalls.length === 0) {
      return buildReply(reply.text, outputs);
    }
    const toolCalls = reply.toolCalls.slice(0, MAX_TOOL_CALLS_PER_STEP);
    messages.push({ role: 'assistant', text: reply.text, toolCalls });
    for (const output of await Promise.all(
      toolCalls.map((call) => runToolCall(toolContext, call)),
    )) {
      const missingData = output.sources
        ?.filter(({ isMissing }) => isMissing)
        .map(({ kind }) => kind);
      messages.push({
        role: 'tool',
        toolCallId: output.toolCallId,
        result: { ...output.result, missingData },
      });
      outputs.push(output);
    }
  }
  const finalReply = await context.ai.completeChat({
    ...request,
    messages,
    allowsToolCalls: false,
  });
  if (finalReply.toolCalls.length > 0) {
    throw new AppError('aiOutputRejected');
  }
  return buildReply(finalReply.text, outputs);
}
