import { BlurView } from 'expo-blur';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useLockStore } from '../../store/lockStore';
import { createStyles, radius, spacing } from '../../theme';
import { AppText, IconButton, Notice } from '../common';

/** Android draws the tint without blur, so full intensity keeps white text legible over any image. */
const OVERLAY_BLUR = { tint: 'dark', intensity: 100 } as const;

interface ViewfinderProps {
  /** False while the permission prompt is open. */
  isEnabled: boolean;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onScan: (code: string) => void;
}

export function Viewfinder({
  isEnabled,
  isTorchOn,
  onToggleTorch,
  onScan,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { CameraPreview } = useServices().barcodeCamera;
  const isFocused = useIsFocused();
  const isContentHidden = useLockStore((state) => state.isContentHidden);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Notice
        tone="error"
        message={t('market.scanner.cameraFailed')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View style={styles.viewfinder}>
      {/* Unmounting releases the camera while another screen or the lock covers this one. */}
      {isEnabled && isFocused && !isContentHidden && (
        <CameraPreview isTorchOn={isTorchOn} onScan={onScan} onError={() => setHasFailed(true)} />
      )}
      <View style={styles.frame} />
      <BlurView {...OVERLAY_BLUR} style={[styles.overlay, styles.instruction]}>
        <AppText variant="chip" color="onBrand" align="center">
          {t('market.scanner.instruction')}
        </AppText>
      </BlurView>
      <BlurView {...OVERLAY_BLUR} style={[styles.overlay, styles.torch]}>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          color="onBrand"
          label={t(isTorchOn ? 'market.scanner.torchOff' : 'market.scanner.torchOn')}
          onPress={onToggleTorch}
        />
      </BlurView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  viewfinder: {
    height: 300,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.scrim,
  },
  frame: {
    width: '76%',
    height: 140,
    borderRadius: radius.lg,
    borderWidth: 3,
    borderColor: colors.onBrand,
    pointerEvents: 'none',
  },
  overlay: { position: 'absolute', borderRadius: radius.sheet, overflow: 'hidden' },
  instruction: {
    bottom: spacing.lg,
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  torch: { top: spacing.md, right: spacing.md },
}));
