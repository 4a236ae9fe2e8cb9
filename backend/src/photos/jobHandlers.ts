import type { JobHandler } from '../jobs/defineJobHandler';

export const photoJobHandlers: JobHandler[] = [];
