import type { DataSource } from '@shelfgrade/core/assistant';
import { z } from 'zod';
import type { AiTool } from '../../adapters/ai/chat';
import type { UserContext } from '../../dependencies';
import type { GeneratedReply } from '../messageStore';

/** No list in a tool's result is longer, so the prompt does not grow with the seller's data. */
export const MAX_RESULT_ROW_COUNT = 10;

export interface ToolContext extends UserContext {
  /** The seller's recent questions: the only source of facts besides their stored data. */
  sellerText: string;
}

export interface ToolOutput {
  /** Sent to the model. */
  result: object;
  sources?: DataSource[];
  /** Shown with the reply, for the seller to accept or ignore. */
  attachment?: Pick<GeneratedReply, 'proposal' | 'suggestedGoal' | 'replyDraft'>;
}

interface ToolDefinition<Input> extends AiTool {
  inputSchema: z.ZodType<Input>;
  /** Must not write. The user comes from `context` alone, which the model cannot influence. */
  run: (context: ToolContext, input: Input) => ToolOutput | Promise<ToolOutput>;
}

export interface AssistantTool extends AiTool {
  callTool: (context: ToolContext, inputJson: string) => Promise<ToolOutput>;
}

/** Results hold whole percentages, as the screens do, so that the model has nothing to convert. */
export function toPercent(ratio: number | undefined): number | undefined {
  return ratio && Math.round(ratio * 100);
}

function parseInputJson(inputJson: string): unknown {
  try {
    // Models write '' for no arguments and null for an omitted one.
    return JSON.parse(inputJson || '{}', (_key, value: unknown) => value ?? undefined);
  } catch {
    return undefined;
  }
}

/** An invalid input is returned to the model as a result, so that it can correct the call. */
export function defineTool<Input>({ run, ...tool }: ToolDefinition<Input>): AssistantTool {
  return {
    ...tool,
    callTool: async (context, inputJson) => {
      const input = tool.inputSchema.safeParse(parseInputJson(inputJson));
      return input.success
        ? run(context, input.data)
        : { result: { error: z.prettifyError(input.error) } };
    },
  };
}
