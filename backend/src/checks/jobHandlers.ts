import type { JobHandler } from '../jobs/defineJobHandler';

export const checkJobHandlers: JobHandler[] = [];
