import type { JobHandler } from '../jobs/defineJobHandler';

export const replyJobHandlers: JobHandler[] = [];
