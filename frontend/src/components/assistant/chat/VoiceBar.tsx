import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { VoicePhase } from '../../../hooks/assistant/useVoice';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../../theme';
import { AppText, Icon, Row, Touchable, type IconName } from '../../common';
import { RoundButton } from './RoundButton';

const PHASE_ICONS: Record<VoicePhase, IconName> = {
  listening: 'mic',
  thinking: 'ellipsis-horizontal',
  speaking: 'volume-high',
};

interface VoiceBarProps {
  phase: VoicePhase;
  onInterrupt: () => void;
  onStop: () => void;
}

/** Replaces the composer during a voice conversation. */
export function VoiceBar({ phase, onInterrupt, onStop }: VoiceBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row>
      <Touchable onPress={onInterrupt} style={styles.status}>
        <Icon name={PHASE_ICONS[phase]} color="onTone" />
        <AppText variant="label" color="onTone" fill>
          {t(`assistant.voice.hints.${phase}`)}
        </AppText>
      </Touchable>
      <RoundButton icon="close" tone="error" label={t('assistant.voice.stop')} onPress={onStop} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.primary,
  },
}));
