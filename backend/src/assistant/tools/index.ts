import type { AssistantTool } from './defineTool';
import { goalTools } from './goalTools';
import { listingTools } from './listingTools';
import { offerTools } from './offerTools';
import { reviewTools } from './reviewTools';
import { statusTools } from './statusTools';

export const ASSISTANT_TOOLS: AssistantTool[] = [
  ...statusTools,
  ...offerTools,
  ...listingTools,
  ...reviewTools,
  ...goalTools,
];
