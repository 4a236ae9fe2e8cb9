import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useStoredPhoto } from '../../hooks/photos/useStoredPhoto';
import { createStyles, radius } from '../../theme';
import { Icon } from '../common';

/** A square as wide as its parent. Without a `label` it is decorative. */
export function StoredImage({ photoId, label }: { photoId: string; label?: string }): ReactNode {
  const styles = useStyles();
  const { data, isFetching } = useStoredPhoto(photoId);
  if (!data) {
    return (
      <View style={[styles.square, styles.placeholder]}>
        {isFetching ? <ActivityIndicator /> : <Icon name="image-outline" size={28} />}
      </View>
    );
  }
  // The disk cache would keep a seller's photos after sign-out.
  return (
    <Image
      source={`data:image/jpeg;base64,${data.jpegBase64}`}
      cachePolicy="none"
      accessible={label !== undefined}
      accessibilityLabel={label}
      contentFit="contain"
      style={styles.square}
    />
  );
}

const useStyles = createStyles((colors) => ({
  square: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.imageBackground,
  },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.neutralTint,
  },
}));
