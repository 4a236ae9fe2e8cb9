import type { AiOutputs } from './aiOutputs';

export const reviewOutputs: AiOutputs = {};
