import type { JobHandler } from '../jobs/defineJobHandler';
import { returnReducerHandler } from './returnReducerJob';
import { reviewAnalysisHandler } from './reviewAnalysisJob';
import { reviewTopicsHandler } from './reviewTopicsJob';

export const reviewJobHandlers: JobHandler[] = [
  reviewAnalysisHandler,
  reviewTopicsHandler,
  returnReducerHandler,
];
