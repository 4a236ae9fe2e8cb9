import { auditListing, getScoreChange, type AuditContext } from '@shelfgrade/core/audit';
import type { Listing } from '@shelfgrade/core/listing';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Icon, Row, ScoreRing } from '../../common';
import { ScoreChangeTag } from '../ScoreChangeTag';

interface ScoreComparisonProps {
  before: Listing;
  after: Listing;
  context: AuditContext;
}

function LabelledScore({ score, label }: { score: number; label: string }): ReactNode {
  return (
    <Column align="center" gap="xs">
      <ScoreRing score={score} size={72} />
      <AppText variant="caption" color="neutral">
        {label}
      </AppText>
    </Column>
  );
}

export function ScoreComparison({ before, after, context }: ScoreComparisonProps): ReactNode {
  const { t } = useTranslation();
  const previous = useMemo(() => auditListing(before, context), [before, context]);
  const current = useMemo(() => auditListing(after, context), [after, context]);
  return (
    <Row gap="xl" justify="center">
      <LabelledScore score={previous.score} label={t('checks.changes.before')} />
      <Column align="center" gap="xs">
        <Icon name="arrow-forward" size={24} />
        <ScoreChangeTag change={getScoreChange(previous.categoryRatios, current.categoryRatios)} />
      </Column>
      <LabelledScore score={current.score} label={t('checks.changes.after')} />
    </Row>
  );
}
