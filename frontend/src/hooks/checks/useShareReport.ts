import {
  AUDIT_CATEGORIES,
  CATEGORY_WEIGHTS,
  getFindingFix,
  type AuditCategory,
  type Finding,
} from '@shelfgrade/core/audit';
import { getChangedEntries, type ListingCheck } from '@shelfgrade/core/checks';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { getProductUrl } from '@shelfgrade/core/product-id';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useFindingText } from '../audit/useFindingText';
import { useFormatters } from '../common/useFormatters';
import { useListingLabels } from './useListingLabels';

/** Returns the function that sends `check` to the system share sheet as plain text. */
export function useShareReport({
  asin,
  listing,
  context,
  result,
  checkedAtMs,
}: ListingCheck): () => Promise<void> {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const { formatDate } = useFormatters();
  const { getFindingText, getCategoryName } = useFindingText();
  const { getEntryLabel } = useListingLabels();
  const { marketplace } = listing;

  function getFindingLines(finding: Finding): string[] {
    const { headline, fix, basis } = getFindingText(finding);
    const details =
      finding.points > 0 ? [basis, t('checks.finding.points', { count: finding.points })] : [basis];
    const suggestions = getChangedEntries(
      listing,
      getFindingFix(listing, finding, context)?.listing ?? listing,
    );
    return [
      `• ${headline} (${details.join(', ')})`,
      `  ${fix}`,
      ...suggestions.map((entry) => `  ${getEntryLabel(entry)} → ${entry.text}`),
    ];
  }

  function getCategoryLines(category: AuditCategory): string[] {
    const points = result.categoryScores[category];
    const score =
      points === undefined
        ? t('checks.category.notAssessed')
        : `${points}/${CATEGORY_WEIGHTS[category]}`;
    return [
      `${getCategoryName(category).toUpperCase()} · ${score}`,
      ...result.findings
        .filter((finding) => finding.category === category)
        .flatMap(getFindingLines),
    ];
  }

  return () => {
    const terms = result.missingTerms.map(({ term }) => term);
    const paragraphs = [
      [
        listing.title,
        asin ? getProductUrl({ asin, marketplace }) : MARKETPLACE_DETAILS[marketplace].domain,
        t('common.scoreOutOf100', { score: result.score }),
        t('checks.result.basis', { assessedCount: Object.keys(result.categoryScores).length }),
      ],
      ...AUDIT_CATEGORIES.map(getCategoryLines),
      ...(terms.length > 0 ? [[t('checks.terms.title').toUpperCase(), terms.join(', ')]] : []),
      [
        t('checks.result.reportFooter', {
          date: formatDate(checkedAtMs, { day: 'numeric', month: 'long', year: 'numeric' }),
        }),
        t('common.independence'),
      ],
    ];
    return shareText(paragraphs.map((lines) => lines.join('\n')).join('\n\n'));
  };
}
