import type { JobHandler } from '../jobs/defineJobHandler';

export const reviewJobHandlers: JobHandler[] = [];
