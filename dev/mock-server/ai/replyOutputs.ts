import type { AiOutputs } from './aiOutputs';

export const replyOutputs: AiOutputs = {};
