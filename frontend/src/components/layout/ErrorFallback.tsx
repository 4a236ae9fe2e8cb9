import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { ErrorState } from '../common';

/** Replaces a screen that threw while rendering. */
export function ErrorFallback({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View style={useStyles().container}>
      <ErrorState error={error} onRetry={() => void retry()} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
