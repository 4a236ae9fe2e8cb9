import { ACTION_POINTS, BADGES, type Award } from '@shelfgrade/core/academy';
import { useIsFocused } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMarkAwardsCelebrated } from '../../hooks/academy/useAcademy';
import type { Tone } from '../../theme';
import { AppText, Button, Column, Dialog, IconTile, Row, Tag, type IconName } from '../common';
import { BADGE_STYLES } from './BadgeMedallion';
import { Confetti } from './Confetti';

function describeAward(
  award: Award,
  t: TFunction,
): { text: string; icon: IconName; tone: Tone; points?: number } {
  switch (award.kind) {
    case 'badge':
      return {
        ...BADGE_STYLES[award.id],
        text: t('academy.celebration.badge', { name: t(`academy.badgeTexts.${award.id}.name`) }),
        points: BADGES[award.id].points,
      };
    case 'challenge':
      return {
        icon: 'flag',
        tone: 'warning',
        text: t('academy.celebration.challenge'),
        points: ACTION_POINTS.challengeCompleted,
      };
    case 'level':
      return {
        icon: 'rocket',
        tone: 'primary',
        text: t('academy.celebration.level', { level: award.level }),
      };
  }
}

/** Appears on academy screens only, so that an award never interrupts a seller's work. */
export function AwardCelebration({ awards }: { awards: Award[] }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const markAwardsCelebrated = useMarkAwardsCelebrated();
  const descriptions = awards.map((award) => ({ id: award.id, ...describeAward(award, t) }));
  const [firstAward] = descriptions;
  if (!firstAward || !isFocused) {
    return null;
  }
  const closeDialog = (): void => markAwardsCelebrated({ awardIds: awards.map(({ id }) => id) });
  return (
    <Dialog
      isOpen
      title={t('academy.celebration.title')}
      onClose={closeDialog}
      actions={<Button label={t('academy.celebration.continue')} onPress={closeDialog} />}
    >
      <Column align="center" justify="center" style={styles.medallion}>
        <Confetti />
        <IconTile icon={firstAward.icon} tone={firstAward.tone} size={140} isRound />
      </Column>
      {descriptions.map(({ id, text, points }) => (
        <Row key={id} justify="center" wrap>
          <AppText variant="heading" align="center">
            {text}
          </AppText>
          {points !== undefined && <Tag tone="primary" label={t('academy.reward', { points })} />}
        </Row>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({ medallion: { height: 210 } });
