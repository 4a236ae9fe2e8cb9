import type { JobHandler } from '../jobs/defineJobHandler';
import { listingCheckHandler } from './listingCheck';
import { listingRewriteHandler } from './listingRewrite';

export const checkJobHandlers: JobHandler[] = [listingCheckHandler, listingRewriteHandler];
