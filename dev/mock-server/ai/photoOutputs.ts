import type { AiOutputs } from './aiOutputs';

export const photoOutputs: AiOutputs = {};
