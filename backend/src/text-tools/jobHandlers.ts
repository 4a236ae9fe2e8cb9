import type { JobHandler } from '../jobs/defineJobHandler';
import { categoryCheckHandler } from './categoryCheck';
import { indexCheckHandler } from './indexCheck';
import { shoppingAiCheckHandler } from './shoppingAiCheck';
import { textCheckHandler } from './textCheck';

export const textToolJobHandlers: JobHandler[] = [
  indexCheckHandler,
  shoppingAiCheckHandler,
  textCheckHandler,
  categoryCheckHandler,
];
