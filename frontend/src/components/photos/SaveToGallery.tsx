import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveToGallery } from '../../hooks/photos/useStoredPhoto';
import { Button, Column, ErrorNotice, PermissionNotice } from '../common';

interface SaveToGalleryProps {
  photoId: string;
  /** Adds a button that saves all of these. */
  allPhotoIds?: string[];
}

export function SaveToGallery({ photoId, allPhotoIds }: SaveToGalleryProps): ReactNode {
  const { t } = useTranslation();
  const save = useSaveToGallery();
  return (
    <Column>
      {save.data === 'denied' && (
        <PermissionNotice
          title={t('photos.gallery.deniedTitle')}
          message={t('photos.gallery.denied')}
        />
      )}
      <ErrorNotice error={save.error} />
      <Column gap="none">
        <Button
          variant={allPhotoIds ? 'outlined' : 'filled'}
          icon="download-outline"
          label={t('photos.gallery.save')}
          isLoading={save.isPending}
          onPress={() => save.mutate([photoId])}
        />
        {allPhotoIds && (
          <Button
            variant="text"
            label={t('photos.gallery.saveAll', { count: allPhotoIds.length })}
            isDisabled={save.isPending}
            onPress={() => save.mutate(allPhotoIds)}
          />
        )}
      </Column>
    </Column>
  );
}
