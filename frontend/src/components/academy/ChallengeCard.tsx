import {
  ACTION_POINTS,
  getChallengeActionCount,
  getWeeklyChallenge,
  type AcademyProgress,
} from '@shelfgrade/core/academy';
import { DAY_MS } from '@shelfgrade/core/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNowMs } from '../../hooks/common/useNowMs';
import { createStyles } from '../../theme';
import { AppText, Card, Column, IconTile, ProgressBar, Row, Tag, Touchable } from '../common';
import { CHALLENGE_TOOLS, TOOL_ROUTES } from './academyTools';

export function ChallengeCard({ progress }: { progress: AcademyProgress }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNowMs();
  const challenge = getWeeklyChallenge(nowMs);
  const actionCount = getChallengeActionCount(progress, challenge);
  const isDone = actionCount >= challenge.requiredCount;
  const tone = isDone ? 'primary' : 'warning';
  const fraction = t('academy.fraction', { current: actionCount, total: challenge.requiredCount });
  const daysLeft = t('academy.daysLeft', {
    count: Math.ceil((challenge.endsAtMs - nowMs) / DAY_MS),
  });
  return (
    <Touchable onPress={() => router.navigate(TOOL_ROUTES[CHALLENGE_TOOLS[challenge.id]])}>
      <Card style={isDone && styles.done}>
        <Row gap="md">
          <IconTile icon="flag" tone={tone} size={56} />
          <Column fill gap="xs">
            <Row>
              <AppText variant="heading" fill>
                {t(`academy.challenges.${challenge.id}`)}
              </AppText>
              {isDone ? (
                <Tag tone="primary" icon="checkmark" label={t('academy.done')} />
              ) : (
                <Tag tone="info" label={t('academy.thisWeek')} />
              )}
            </Row>
            <ProgressBar ratio={actionCount / challenge.requiredCount} tone={tone} height={8} />
            <Row>
              <AppText variant="caption" color="neutral" fill>
                {isDone ? fraction : `${fraction} · ${daysLeft}`}
              </AppText>
              <AppText variant="caption" color="neutral">
                {t('academy.reward', { points: ACTION_POINTS.challengeCompleted })}
              </AppText>
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  done: { borderWidth: 1.5, borderColor: colors.primary },
}));
