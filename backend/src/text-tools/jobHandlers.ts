import type { JobHandler } from '../jobs/defineJobHandler';

export const textToolJobHandlers: JobHandler[] = [];
