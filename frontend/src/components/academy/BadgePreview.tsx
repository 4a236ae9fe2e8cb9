import { BADGE_IDS, type BadgeId } from '@shelfgrade/core/academy';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, Column, Row, SectionHeader } from '../common';
import { BadgeMedallion } from './BadgeMedallion';

const PREVIEW_COUNT = 4;

/** The most recently earned badges, filled up with the next ones to earn. */
export function BadgePreview({ earnedIds }: { earnedIds: BadgeId[] }): ReactNode {
  const { t } = useTranslation();
  const badgeIds = [...new Set([...earnedIds.slice(-PREVIEW_COUNT), ...BADGE_IDS])].slice(
    0,
    PREVIEW_COUNT,
  );
  return (
    <Column gap="none">
      <SectionHeader
        title={t('academy.badges')}
        action={
          <Button
            variant="text"
            label={t('academy.allBadges')}
            onPress={() => router.push('/badges')}
          />
        }
      />
      <Card>
        <Row align="flex-start" gap="xs">
          {badgeIds.map((badgeId) => (
            <Column key={badgeId} fill align="center">
              <BadgeMedallion badgeId={badgeId} isEarned={earnedIds.includes(badgeId)} />
              <AppText variant="caption" align="center">
                {t(`academy.badgeTexts.${badgeId}.name`)}
              </AppText>
            </Column>
          ))}
        </Row>
      </Card>
    </Column>
  );
}
