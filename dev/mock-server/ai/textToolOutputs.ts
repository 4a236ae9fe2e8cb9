import type { AiOutputs } from './aiOutputs';

export const textToolOutputs: AiOutputs = {};
