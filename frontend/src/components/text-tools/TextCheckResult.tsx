import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import { SEVERITIES, type Severity } from '@shelfgrade/core/rules';
import { groupClaims, type TextCheckOutput } from '@shelfgrade/core/text-tools';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFindingText } from '../../hooks/audit/useFindingText';
import { SEVERITY_TONES } from '../checks/FindingCard';
import {
  AppText,
  Card,
  ChipGroup,
  CopyButton,
  HighlightedText,
  Notice,
  SectionHeader,
  type IconName,
} from '../common';
import { ClaimCard } from './ClaimCard';
import { StatusBreakdown } from './StatusBreakdown';
import { SummaryCard } from './SummaryCard';
import { VerdictBanner } from './VerdictBanner';

const SEVERITY_ICONS: Record<Severity, IconName> = {
  high: 'alert-circle',
  medium: 'warning',
  low: 'information-circle',
};
const VERSIONS = ['original', 'safer'] as const;

function TextVersions({
  output: { text, claims, saferText, remainingClaimCount },
}: {
  output: TextCheckOutput;
}): ReactNode {
  const { t } = useTranslation();
  const [version, setVersion] = useState<(typeof VERSIONS)[number]>('original');
  return (
    <Card>
      {saferText !== text && saferText !== '' && (
        <ChipGroup
          wrap
          label={t('textTools.textCheck.version')}
          options={VERSIONS.map((value) => ({
            value,
            label: t(`textTools.textCheck.versions.${value}`),
          }))}
          value={version}
          onSelect={setVersion}
        />
      )}
      {version === 'original' ? (
        <HighlightedText
          selectable
          variant="bodyLarge"
          text={text}
          ranges={claims.map((claim) => ({ ...claim, tone: SEVERITY_TONES[claim.severity] }))}
        />
      ) : (
        <>
          <AppText selectable variant="bodyLarge">
            {saferText}
          </AppText>
          {remainingClaimCount > 0 && (
            <Notice
              tone="warning"
              message={t('textTools.textCheck.remaining', { count: remainingClaimCount })}
            />
          )}
          <CopyButton hasLabel text={saferText} subject={t('textTools.textCheck.versions.safer')} />
        </>
      )}
    </Card>
  );
}

export function TextCheckResult({ output }: { output: TextCheckOutput }): ReactNode {
  const { t } = useTranslation();
  const { getSeverityName } = useFindingText();
  const { product, claims, language, marketplace } = output;
  return (
    <>
      <SummaryCard product={product}>
        {claims.length === 0 ? (
          <VerdictBanner
            icon="shield-checkmark"
            tone="primary"
            title={t('textTools.textCheck.cleanTitle')}
            message={t('textTools.textCheck.cleanMessage')}
          />
        ) : (
          <StatusBreakdown
            headline={t('textTools.textCheck.summary', { count: claims.length })}
            parts={SEVERITIES.map((severity) => ({
              tone: SEVERITY_TONES[severity],
              icon: SEVERITY_ICONS[severity],
              label: getSeverityName(severity),
              count: claims.filter((claim) => claim.severity === severity).length,
            }))}
          />
        )}
        <AppText variant="caption" color="neutral">
          {t('textTools.textCheck.scope', {
            language: t(`common.languages.${language}`),
            domain: MARKETPLACE_DETAILS[marketplace].domain,
          })}
        </AppText>
      </SummaryCard>
      <TextVersions output={output} />
      {claims.length > 0 && <SectionHeader title={t('textTools.textCheck.claimsTitle')} />}
      {groupClaims(claims).map((group) => (
        <ClaimCard key={group.ruleId} group={group} />
      ))}
      <AppText variant="caption" color="neutral">
        {t('textTools.textCheck.note')}
      </AppText>
    </>
  );
}
