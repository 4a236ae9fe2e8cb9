import type { AiOutputs } from './aiOutputs';

export const marketOutputs: AiOutputs = {};
