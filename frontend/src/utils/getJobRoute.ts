import type { JobKind } from '@shelfgrade/core/jobs';

const RESULT_PATHS: Record<JobKind, string> = {
  listingCheck: '/checks',
  listingRewrite: '/rewrites',
  reviewAnalysis: '/reviews/analyses',
  reviewTopics: '/reviews/topics',
  buyerReply: '/replies',
  returnReducer: '/return-reducer',
  marketCheck: '/market-check',
  indexCheck: '/index-check',
  shoppingAiCheck: '/shopping-ai-check',
  textCheck: '/text-check',
  categoryCheck: '/category-check',
  imageStudio: '/image-studio',
  photoListing: '/photo-listing',
};

/** Returns the route of the screen that shows a job's progress and result. */
export function getJobRoute({ kind, id }: { kind: JobKind; id: string }): string {
  return `${RESULT_PATHS[kind]}/${id}`;
}
