import { BULLET_CHECKS } from './bulletChecks';
import { CHARACTER_CHECKS } from './characterChecks';
import { CLAIM_CHECKS } from './claimChecks';
import { CONTENT_CHECKS } from './contentChecks';
import { DESCRIPTION_CHECKS } from './descriptionChecks';
import { HIGHLIGHT_CHECKS } from './highlightChecks';
import { IMAGE_CHECKS } from './imageChecks';
import { PRODUCT_SAFETY_CHECKS } from './productSafetyChecks';
import { REVIEW_CHECKS } from './reviewChecks';
import type { RuleCheck } from './ruleCheck';
import { SEARCH_TERM_CHECKS } from './searchTermChecks';
import { TITLE_CHECKS } from './titleChecks';

/** In the order of their fixes: a text is cleaned before it is measured and shortened. */
export const RULE_CHECKS: RuleCheck[] = [
  ...CHARACTER_CHECKS,
  ...CONTENT_CHECKS,
  ...CLAIM_CHECKS,
  ...TITLE_CHECKS,
  ...HIGHLIGHT_CHECKS,
  ...BULLET_CHECKS,
  ...DESCRIPTION_CHECKS,
  ...SEARCH_TERM_CHECKS,
  ...IMAGE_CHECKS,
  ...REVIEW_CHECKS,
  ...PRODUCT_SAFETY_CHECKS,
];
