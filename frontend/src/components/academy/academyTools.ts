import type { LessonId, WeeklyChallenge } from '@shelfgrade/core/academy';

export const TOOL_ROUTES = {
  check: '/check',
  imageStudio: '/image-studio',
  keywords: '/keywords',
  shoppingAiCheck: '/shopping-ai-check',
  textCheck: '/text-check',
  fees: '/fees',
  ppc: '/ppc',
  reorder: '/reorder',
  reviews: '/reviews',
  replies: '/replies',
  returnReducer: '/return-reducer',
};
type ToolId = keyof typeof TOOL_ROUTES;

export const LESSON_TOOLS: Record<LessonId, ToolId> = {
  title: 'check',
  bullets: 'check',
  mainImage: 'imageStudio',
  searchTerms: 'keywords',
  missingTerms: 'check',
  shoppingAi: 'shoppingAiCheck',
  promotionalClaims: 'textCheck',
  greenClaims: 'textCheck',
  healthClaims: 'textCheck',
  fees: 'fees',
  advertising: 'ppc',
  reorder: 'reorder',
  reviewAnalysis: 'reviews',
  buyerMessages: 'replies',
  returns: 'returnReducer',
};

export const CHALLENGE_TOOLS: Record<WeeklyChallenge['id'], ToolId> = {
  checkListings: 'check',
  draftReplies: 'replies',
  raiseScore: 'check',
  analyzeReviews: 'reviews',
};
