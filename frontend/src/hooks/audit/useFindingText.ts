import {
  RULES,
  type AuditCategory,
  type AuditField,
  type Finding,
  type RuleId,
} from '@shelfgrade/core/audit';
import type { Severity } from '@shelfgrade/core/rules';
import type { CompetitorTerm } from '@shelfgrade/core/search-terms';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../common/useFormatters';

export interface FindingText {
  /** "Title is 47 characters too long". */
  headline: string;
  reason: string;
  fix: string;
  /** "Amazon rule", "Law" or "Advice". */
  basis: string;
  /** The help page, statute or judgment. */
  source: string;
}

interface FindingTexts {
  getFindingText: (finding: Pick<Finding, 'ruleId' | 'parameters' | 'quotes'>) => FindingText;
  /** "Title too long". */
  getRuleLabel: (ruleId: RuleId) => string;
  getCategoryName: (category: AuditCategory) => string;
  getFieldName: (field: AuditField) => string;
  getSeverityName: (severity: Severity) => string;
  /** "In 7 of 10 similar listings". */
  getTermReason: (term: CompetitorTerm) => string;
}

export function useFindingText(): FindingTexts {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return useMemo(
    () => ({
      getFindingText: ({ ruleId, parameters, quotes }) => {
        const [quote] = quotes;
        const formattedParameters = Object.entries(parameters).map(([name, value]) => [
          name,
          typeof value === 'number' ? formatNumber(value, Number.isInteger(value) ? 0 : 1) : value,
        ]);
        const options = {
          count: Number(parameters.count ?? 1),
          replace: {
            ...Object.fromEntries(formattedParameters),
            quote: quote?.text,
            replacement: quote?.replacement,
          },
        };
        const { basis, sourceId } = RULES[ruleId];
        return {
          headline: t(`audit.rules.${ruleId}.headline`, options),
          reason: t(`audit.rules.${ruleId}.reason`, options),
          fix: t(`audit.rules.${ruleId}.fix`, options),
          basis: t(`audit.bases.${basis}`),
          source: t(`audit.sources.${sourceId}`),
        };
      },
      getRuleLabel: (ruleId) => t(`audit.rules.${ruleId}.label`),
      getCategoryName: (category) => t(`audit.fields.${category}`),
      getFieldName: (field) => t(`audit.fields.${field}`),
      getSeverityName: (severity) => t(`audit.severities.${severity}`),
      getTermReason: (term) => t('audit.termReason', { replace: term }),
    }),
    [t, formatNumber],
  );
}
