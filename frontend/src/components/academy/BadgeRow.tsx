import { BADGES, type AcademyProgress, type BadgeId } from '@shelfgrade/core/academy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, ProgressBar, Row, Tag } from '../common';
import { BadgeMedallion } from './BadgeMedallion';

export function BadgeRow({
  badgeId,
  progress,
}: {
  badgeId: BadgeId;
  progress: AcademyProgress;
}): ReactNode {
  const { t } = useTranslation();
  const { actionType, requiredCount, points } = BADGES[badgeId];
  const actionCount = progress.actionCounts[actionType] ?? 0;
  const isEarned = progress.badgeIds.includes(badgeId);
  return (
    <Card accessible>
      <Row gap="md">
        <BadgeMedallion badgeId={badgeId} isEarned={isEarned} />
        <Column fill gap="xs">
          <Row>
            <AppText variant="subheading" fill>
              {t(`academy.badgeTexts.${badgeId}.name`)}
            </AppText>
            {isEarned ? (
              <Tag tone="primary" icon="checkmark" label={t('academy.earned')} />
            ) : (
              <Tag label={t('academy.reward', { points })} />
            )}
          </Row>
          <Row>
            <AppText variant="caption" color="neutral" fill>
              {t(`academy.badgeTexts.${badgeId}.requirement`)}
            </AppText>
            {!isEarned && (
              <AppText variant="caption" color="neutral">
                {t('academy.fraction', { current: actionCount, total: requiredCount })}
              </AppText>
            )}
          </Row>
          {!isEarned && <ProgressBar ratio={actionCount / requiredCount} />}
        </Column>
      </Row>
    </Card>
  );
}
