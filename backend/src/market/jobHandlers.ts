import type { JobHandler } from '../jobs/defineJobHandler';

export const marketJobHandlers: JobHandler[] = [];
