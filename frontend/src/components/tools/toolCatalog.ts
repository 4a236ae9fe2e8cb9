import type { JobKind } from '@shelfgrade/core/jobs';
import type { Tone } from '../../theme';
import type { IconName } from '../common';

interface Tool {
  route: string;
  icon: IconName;
  tone: Tone;
}

export const TOOLS = {
  scanner: { route: '/scanner', icon: 'barcode-outline', tone: 'primary' },
  marketCheck: { route: '/market-check', icon: 'trending-up', tone: 'primary' },
  photoListing: { route: '/photo-listing', icon: 'camera-outline', tone: 'primary' },
  imageStudio: { route: '/image-studio', icon: 'color-wand-outline', tone: 'primary' },
  reviewAnalysis: { route: '/reviews', icon: 'star-half', tone: 'warning' },
  buyerReply: { route: '/replies', icon: 'chatbubbles', tone: 'warning' },
  returnReducer: { route: '/return-reducer', icon: 'return-down-back', tone: 'warning' },
  fees: { route: '/fees', icon: 'calculator', tone: 'primary' },
  ppc: { route: '/ppc', icon: 'megaphone', tone: 'primary' },
  deal: { route: '/deal', icon: 'flash', tone: 'primary' },
  coupon: { route: '/coupon', icon: 'ticket', tone: 'primary' },
  reorder: { route: '/reorder', icon: 'cube', tone: 'primary' },
  keywords: { route: '/keywords', icon: 'key', tone: 'info' },
  indexCheck: { route: '/index-check', icon: 'search', tone: 'info' },
  shoppingAiCheck: { route: '/shopping-ai-check', icon: 'sparkles', tone: 'info' },
  textCheck: { route: '/text-check', icon: 'shield-checkmark', tone: 'info' },
  categoryCheck: { route: '/category-check', icon: 'git-branch', tone: 'info' },
} satisfies Record<string, Tool>;
export type ToolId = keyof typeof TOOLS;

export const SHORTCUT_TOOL_IDS: ToolId[] = [
  'scanner',
  'marketCheck',
  'photoListing',
  'imageStudio',
];

export const TOOL_GROUPS = [
  { id: 'buyers', toolIds: ['reviewAnalysis', 'buyerReply', 'returnReducer'] },
  { id: 'calculators', toolIds: ['fees', 'ppc', 'deal', 'coupon', 'reorder'] },
  {
    id: 'text',
    toolIds: ['keywords', 'indexCheck', 'shoppingAiCheck', 'textCheck', 'categoryCheck'],
  },
] as const;
export type GroupedToolId = (typeof TOOL_GROUPS)[number]['toolIds'][number];

/** Listing checks and rewrites have their history on the Check tab. */
export const TOOL_IDS_BY_JOB_KIND: Partial<Record<JobKind, ToolId>> = {
  reviewAnalysis: 'reviewAnalysis',
  reviewTopics: 'reviewAnalysis',
  buyerReply: 'buyerReply',
  returnReducer: 'returnReducer',
  marketCheck: 'marketCheck',
  indexCheck: 'indexCheck',
  shoppingAiCheck: 'shoppingAiCheck',
  textCheck: 'textCheck',
  categoryCheck: 'categoryCheck',
  imageStudio: 'imageStudio',
  photoListing: 'photoListing',
};
