import { imageStudioContract } from '@shelfgrade/core/photos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ErrorNotice } from '../../../src/components/common';
import { RecentResults } from '../../../src/components/tools/RecentResults';
import { Screen } from '../../../src/components/layout';
import { PhotoField } from '../../../src/components/photos/PhotoField';
import { usePhotoJob } from '../../../src/hooks/photos/usePhotoJob';

export default function ImageStudioRoute(): ReactNode {
  const { t } = useTranslation();
  const form = usePhotoJob(imageStudioContract, (photoId) => ({ photoId }));
  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button
        icon="color-wand"
        label={t('photos.studio.start')}
        isDisabled={!form.photo}
        isLoading={form.isPending}
        onPress={form.startJob}
      />
    </>
  );
  return (
    <Screen title={t('common.jobs.kinds.imageStudio')} footer={footer}>
      <AppText color="neutral">{t('photos.studio.intro')}</AppText>
      <PhotoField value={form.photo} onChange={form.setPhoto} />
      <RecentResults kinds={['imageStudio']} />
    </Screen>
  );
}
