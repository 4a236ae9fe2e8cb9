import type { Tasks } from '../adapters/taskQueue';

export const SELLER_TASKS: Tasks = {};
