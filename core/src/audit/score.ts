import { AUDIT_CATEGORIES, type AuditCategory, type CategoryRatios } from './schemas';

export const CATEGORY_WEIGHTS: Record<AuditCategory, number> = {
  title: 20,
  images: 20,
  bullets: 15,
  description: 10,
  searchTerms: 20,
  reviews: 15,
};

/** Returns the unrounded score, rescaled to 100 over those `categories` that are assessed. */
export function getExactScore(
  ratios: CategoryRatios,
  categories: readonly AuditCategory[] = AUDIT_CATEGORIES,
): number {
  let points = 0;
  let totalWeight = 0;
  for (const category of categories) {
    const ratio = ratios[category];
    if (ratio !== undefined) {
      points += ratio * CATEGORY_WEIGHTS[category];
      totalWeight += CATEGORY_WEIGHTS[category];
    }
  }
  return totalWeight === 0 ? 0 : (100 * points) / totalWeight;
}

/** Returns the change in score over the categories that were assessed both times. */
export function getScoreChange(previous: CategoryRatios, current: CategoryRatios): number {
  const categories = AUDIT_CATEGORIES.filter(
    (category) => previous[category] !== undefined && current[category] !== undefined,
  );
  return (
    Math.round(getExactScore(current, categories)) - Math.round(getExactScore(previous, categories))
  );
}
