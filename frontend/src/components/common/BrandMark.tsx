import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import logo from '../../../assets/logo.png';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Column } from './Flex';

export const WORDMARK = 'shelfgrade';

/** The logo tile and wordmark, for use on the brand gradient. */
export function BrandMark(): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center">
      <View style={styles.tile}>
        <Image source={logo} style={styles.logo} />
      </View>
      <AppText variant="headline" color="onBrand">
        {WORDMARK}
      </AppText>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  tile: { padding: spacing.sm, borderRadius: radius.lg, backgroundColor: colors.brandOverlay },
  logo: { width: 46, height: 46 },
}));
