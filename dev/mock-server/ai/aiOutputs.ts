import { checkOutputs } from './checkOutputs';
import { marketOutputs } from './marketOutputs';
import { photoOutputs } from './photoOutputs';
import { replyOutputs } from './replyOutputs';
import { reviewOutputs } from './reviewOutputs';
import { textToolOutputs } from './textToolOutputs';

/** Maps an AI task's name to the function that returns its output for the request's data. */
export type AiOutputs = Record<string, (data: unknown, jpegImages: Buffer[]) => unknown>;

export const AI_OUTPUTS: AiOutputs = {
  ...checkOutputs,
  ...marketOutputs,
  ...photoOutputs,
  ...replyOutputs,
  ...reviewOutputs,
  ...textToolOutputs,
};
