import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { LocalPhoto, PhotoSource } from '../../services/photos';
import { createStyles, radius, spacing } from '../../theme';
import {
  AppText,
  Button,
  Card,
  Column,
  ErrorNotice,
  Icon,
  IconButton,
  IconTile,
  PermissionNotice,
  Row,
} from '../common';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;
const TIPS = [
  { id: 'background', icon: 'contrast-outline' },
  { id: 'light', icon: 'sunny-outline' },
  { id: 'framing', icon: 'scan-outline' },
] as const;

interface PhotoFieldProps {
  value: LocalPhoto | undefined;
  onChange: (photo: LocalPhoto | undefined) => void;
}

/** Takes or picks one product photo. `useUploadPhoto` sends it when the form is submitted. */
export function PhotoField({ value, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { photos } = useServices();
  const selection = useMutation({
    mutationFn: (source: PhotoSource) => photos.selectPhoto(source),
    onSuccess: (result) => {
      if (result.status === 'selected') {
        onChange(result.photo);
      }
    },
  });

  return (
    <Card gap="md">
      {value ? (
        <View>
          <Image
            source={value.uri}
            accessibilityLabel={t('photos.field.selected')}
            contentFit="contain"
            style={styles.preview}
          />
          <View style={styles.removeButton}>
            <IconButton
              icon="trash-outline"
              size={20}
              label={t('photos.field.remove')}
              onPress={() => onChange(undefined)}
            />
          </View>
        </View>
      ) : (
        <Column gap="md" style={styles.placeholder}>
          <Column align="center">
            <IconTile icon="camera" size={64} isRound />
            <AppText role="heading" variant="heading" align="center">
              {t('photos.field.title')}
            </AppText>
          </Column>
          <Column>
            {TIPS.map(({ id, icon }) => (
              <Row key={id}>
                <Icon name={icon} size={18} color="primary" />
                <AppText color="neutral" fill>
                  {t(`photos.field.tips.${id}`)}
                </AppText>
              </Row>
            ))}
          </Column>
        </Column>
      )}
      <Row>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            fill
            variant="outlined"
            icon={icon}
            label={t(`photos.field.sources.${source}`)}
            isLoading={selection.isPending && selection.variables === source}
            isDisabled={selection.isPending}
            onPress={() => selection.mutate(source)}
          />
        ))}
      </Row>
      {selection.data?.status === 'denied' && (
        <PermissionNotice
          title={t('photos.field.cameraDeniedTitle')}
          message={t('photos.field.cameraDenied')}
        />
      )}
      <ErrorNotice error={selection.error} />
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  preview: { height: 240, borderRadius: radius.md, backgroundColor: colors.neutralTint },
  removeButton: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  placeholder: {
    padding: spacing.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputOutline,
  },
}));
