import type { ListingCheck } from '@shelfgrade/core/checks';
import { MARKETPLACE_DETAILS } from '@shelfgrade/core/marketplaces';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, getScoreTone, Row, ScoreRing, Tag } from '../../common';
import { ScoreChangeTag } from '../ScoreChangeTag';

const GRADES = { primary: 'good', warning: 'fair', error: 'poor' } as const;

export function ScoreSummary({ check }: { check: ListingCheck }): ReactNode {
  const { t } = useTranslation();
  const { asin, listing, result, changes, suppressionIssue } = check;
  const scoreTone = getScoreTone(result.score);
  // A high score must not call a listing good that is hidden or has a serious finding.
  const hasSeriousFault =
    suppressionIssue !== undefined || result.findings.some(({ severity }) => severity === 'high');
  const tone = scoreTone === 'primary' && hasSeriousFault ? 'warning' : scoreTone;
  return (
    <Card>
      <Row gap="lg">
        <ScoreRing score={result.score} size={104} />
        <Column fill gap="xs">
          <Row gap="xs" wrap>
            <Tag label={t(`checks.result.grades.${GRADES[tone]}`)} tone={tone} />
            <ScoreChangeTag change={changes?.scoreChange ?? 0} />
          </Row>
          <AppText variant="heading" numberOfLines={2}>
            {listing.title}
          </AppText>
          <Column gap="none">
            <AppText
              variant="caption"
              color="neutral"
              selectable
            >{`${asin ?? t('checks.result.pastedText')} · ${MARKETPLACE_DETAILS[listing.marketplace].domain}`}</AppText>
            <AppText variant="caption" color="neutral">
              {t('checks.result.basis', {
                assessedCount: Object.keys(result.categoryScores).length,
              })}
            </AppText>
          </Column>
        </Column>
      </Row>
    </Card>
  );
}
