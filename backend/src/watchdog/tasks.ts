import type { Tasks } from '../adapters/taskQueue';

export const WATCHDOG_TASKS: Tasks = {};
