import type OpenAI from 'openai';
import { z } from 'zod';

export interface AiTool {
  name: string;
  description: string;
  inputSchema: z.ZodType;
}

export interface AiToolCall {
  id: string;
  name: string;
  /** Written by the model, so it may be invalid. */
  inputJson: string;
}

/** It has text, tool calls or both. */
export interface AiChatReply {
  text: string;
  toolCalls: AiToolCall[];
}

export type AiChatMessage =
  | { role: 'user'; text: string }
  | { role: 'assistant'; text: string; toolCalls?: AiToolCall[] }
  | { role: 'tool'; toolCallId: string; result: object };

export interface AiChatRequest {
  /** The system prompt. It must contain no text from a user, a listing or a review. */
  instructions: string;
  messages: AiChatMessage[];
  tools: AiTool[];
  /** False makes the model answer with the results that it has. */
  allowsToolCalls: boolean;
  /** Ends the call before the client's `timeoutMs`. */
  signal: AbortSignal;
}

const responseMessageSchema = z.object({
  content: z.string().trim().nullish(),
  refusal: z.string().trim().nullish(),
  tool_calls: z
    .array(
      z.object({ id: z.string(), function: z.object({ name: z.string(), arguments: z.string() }) }),
    )
    .nullish(),
});

export function toRequestTool({
  name,
  description,
  inputSchema,
}: AiTool): OpenAI.ChatCompletionTool {
  // Some compatible endpoints reject the `$schema` keyword.
  const { $schema, ...parameters } = z.toJSONSchema(inputSchema, { io: 'input' });
  return { type: 'function', function: { name, description, parameters } };
}

export function toRequestMessage(message: AiChatMessage): OpenAI.ChatCompletionMessageParam {
  switch (message.role) {
    case 'user':
      return { role: 'user', content: message.text };
    case 'assistant':
      return {
        role: 'assistant',
        content: message.text || null,
        tool_calls: message.toolCalls?.map(({ id, name, inputJson }) => ({
          id,
          type: 'function',
          function: { name, arguments: inputJson },
        })),
      };
    case 'tool':
      return {
        role: 'tool',
        tool_call_id: message.toolCallId,
        content: JSON.stringify(message.result),
      };
  }
}

export function parseChatReply(completion: OpenAI.ChatCompletion): AiChatReply {
  const message = responseMessageSchema.parse(completion.choices[0]?.message);
  const text = message.content || message.refusal || '';
  const toolCalls = (message.tool_calls ?? []).map((call) => ({
    id: call.id,
    name: call.function.name,
    inputJson: call.function.arguments,
  }));
  if (text === '' && toolCalls.length === 0) {
    throw new Error('the completion has neither content nor tool_calls');
  }
  return { text, toolCalls };
}
