import type { AiOutputs } from './aiOutputs';

export const checkOutputs: AiOutputs = {};
