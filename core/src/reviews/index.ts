export { parseReviewText, type Review } from '../review-import';
export * from './analyzeReviews';
export * from './computeFigures';
export * from './disputedPromises';
export type { ReviewTone, Topic } from './extractTopics';
export * from './returnCauses';
export { findSafetyMentions, summarizeHazards } from './safetyMentions';
