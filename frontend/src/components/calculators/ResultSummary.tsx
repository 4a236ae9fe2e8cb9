import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../theme';
import { BrandGradient, FigureRow } from '../common';

const UNKNOWN_VALUE = '–';

interface ResultSummaryProps {
  figures: { label: string; value: string | undefined }[];
  isLoss?: boolean;
}

/** The live result that stays above a calculator's fields. */
export function ResultSummary({ figures, isLoss }: ResultSummaryProps): ReactNode {
  const styles = useStyles();
  const shownFigures = figures.map(({ label, value = UNKNOWN_VALUE }) => ({ label, value }));
  if (isLoss) {
    return (
      <View style={[styles.card, styles.loss]}>
        <FigureRow figures={shownFigures} color="error" labelColor="text" />
      </View>
    );
  }
  return (
    <BrandGradient style={styles.card}>
      <FigureRow figures={shownFigures} color="onBrand" labelColor="onBrand" />
    </BrandGradient>
  );
}

const useStyles = createStyles((colors) => ({
  card: { minHeight: 80, justifyContent: 'center', borderRadius: radius.lg, padding: spacing.sm },
  loss: { backgroundColor: colors.errorTint, borderWidth: 1, borderColor: colors.error },
}));
