import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useErrorMessage } from '../../hooks/common/useErrorMessage';
import { useStoredPhoto } from '../../hooks/photos/useStoredPhoto';
import { createStyles, radius, spacing } from '../../theme';
import { AppText, Notice, Row, Touchable } from '../common';
import { StoredImage } from './StoredImage';

interface ImageViewerProps {
  images: { photoId: string; label: string }[];
  selectedPhotoId: string;
  onSelect: (photoId: string) => void;
}

/** One image at full width, above the thumbnails of all. */
export function ImageViewer({ images, selectedPhotoId, onSelect }: ImageViewerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const { error, isFetching, refetch } = useStoredPhoto(selectedPhotoId);
  return (
    <>
      <StoredImage
        photoId={selectedPhotoId}
        label={images.find((image) => image.photoId === selectedPhotoId)?.label}
      />
      {error ? (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={{
            label: t('common.retry'),
            isLoading: isFetching,
            onPress: () => void refetch(),
          }}
        />
      ) : null}
      <Row role="radiogroup" align="flex-start" justify="center">
        {images.map(({ photoId, label }) => {
          const isSelected = photoId === selectedPhotoId;
          return (
            <Touchable
              key={photoId}
              role="radio"
              aria-checked={isSelected}
              aria-label={label}
              style={styles.thumbnail}
              onPress={() => onSelect(photoId)}
            >
              <View style={[styles.frame, isSelected && styles.selectedFrame]}>
                <StoredImage photoId={photoId} />
              </View>
              <AppText
                variant={isSelected ? 'tag' : 'caption'}
                color={isSelected ? 'primary' : 'neutral'}
                align="center"
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  thumbnail: { flex: 1, maxWidth: 88, gap: spacing.xs },
  frame: { padding: 2, borderRadius: radius.md + 2 },
  selectedFrame: { backgroundColor: colors.primary },
}));
