import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { createStyles, radius } from '../../theme';
import { IconTile } from './IconTile';

export function ProductThumbnail({
  url,
  size = 48,
}: {
  url: string | undefined;
  size?: number;
}): ReactNode {
  const styles = useStyles();
  if (!url) {
    return <IconTile icon="cube-outline" tone="neutral" size={size} />;
  }
  return (
    <Image
      source={url}
      recyclingKey={url}
      contentFit="contain"
      style={[styles.image, { width: size, height: size }]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  image: {
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.imageBackground,
  },
}));
