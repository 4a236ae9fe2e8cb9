import {
  getBrowseVerdict,
  getOverallVerdict,
  getProductTypeVerdict,
  type BrowsePath,
  type CategoryCheckOutput,
} from '@shelfgrade/core/text-tools';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common';
import { CategoryComparison, VERDICT_STYLES, type CategoryValue } from './CategoryComparison';
import { CompetitorCategories } from './CompetitorCategories';
import { SummaryCard } from './SummaryCard';
import { VerdictBanner } from './VerdictBanner';

function describeBrowsePath(
  browsePath: BrowsePath,
): (CategoryValue & { copyText: string }) | undefined {
  const leaf = browsePath.at(-1);
  const names = browsePath.map(({ name }) => name);
  return (
    leaf && {
      name: leaf.name,
      detail: names.slice(0, -1).join(' › '),
      copyText: `${names.join(' > ')} (${leaf.id})`,
    }
  );
}

/** Amazon sends a local name only with a recommendation. Seller Central also shows the code. */
function describeProductType(code: string, output: CategoryCheckOutput): CategoryValue {
  const displayName = output.recommendedProductTypes?.find(
    ({ name }) => name === code,
  )?.displayName;
  return {
    name: displayName ?? code.charAt(0) + code.slice(1).toLowerCase().replaceAll('_', ' '),
    detail: code,
  };
}

export function CategoryCheckResult({ output }: { output: CategoryCheckOutput }): ReactNode {
  const { t } = useTranslation();
  const {
    product,
    browsePath,
    productType,
    recommendedProductTypes,
    competitorCategories,
    searchTerm,
  } = output;
  const verdict = getOverallVerdict(output);
  const shares = competitorCategories ?? [];
  const leadingCategory = describeBrowsePath(shares[0]?.browsePath ?? []);
  const isAlone = browsePath.length > 0 && !shares.some(({ isCurrent }) => isCurrent);
  const [recommendedType] = recommendedProductTypes ?? [];

  return (
    <>
      <SummaryCard product={product}>
        <VerdictBanner
          {...VERDICT_STYLES[verdict]}
          title={t(`textTools.categoryCheck.verdicts.${verdict}.title`)}
          message={t(`textTools.categoryCheck.verdicts.${verdict}.message`)}
        />
      </SummaryCard>
      {(!recommendedProductTypes || !competitorCategories) && (
        <Notice tone="warning" message={t('textTools.categoryCheck.incomplete')} />
      )}
      <CategoryComparison
        title={t('textTools.categoryCheck.browseTitle')}
        explanation={t('textTools.categoryCheck.browseExplanation')}
        verdict={getBrowseVerdict(output)}
        current={describeBrowsePath(browsePath)}
        suggestion={
          leadingCategory && {
            ...leadingCategory,
            label: t('textTools.categoryCheck.leadingCategory'),
          }
        }
      />
      <CategoryComparison
        title={t('textTools.categoryCheck.typeTitle')}
        explanation={t('textTools.categoryCheck.typeExplanation')}
        verdict={getProductTypeVerdict(output)}
        current={productType === undefined ? undefined : describeProductType(productType, output)}
        suggestion={
          recommendedType && {
            ...describeProductType(recommendedType.name, output),
            copyText: recommendedType.name,
            label: t('textTools.categoryCheck.recommendedType'),
          }
        }
      />
      {shares.length > 0 && (
        <CompetitorCategories
          searchTerm={searchTerm}
          shares={isAlone ? [...shares, { browsePath, listingCount: 0, isCurrent: true }] : shares}
        />
      )}
      {verdict === 'differs' && (
        <Notice
          tone="info"
          icon="construct-outline"
          title={t('textTools.categoryCheck.stepsTitle')}
          message={t('textTools.categoryCheck.steps')}
        />
      )}
    </>
  );
}
