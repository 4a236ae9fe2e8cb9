import { photoListingContract } from '@shelfgrade/core/photos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  ErrorNotice,
  MarketplacePicker,
  SectionHeader,
} from '../../../src/components/common';
import { RecentResults } from '../../../src/components/tools/RecentResults';
import { Screen } from '../../../src/components/layout';
import { FactFields } from '../../../src/components/photos/FactFields';
import { PhotoField } from '../../../src/components/photos/PhotoField';
import { useMarketplace } from '../../../src/hooks/common/useMarketplace';
import { usePhotoJob } from '../../../src/hooks/photos/usePhotoJob';
import { useProductFacts } from '../../../src/hooks/photos/useProductFacts';

export default function PhotoListingRoute(): ReactNode {
  const { t } = useTranslation();
  const [marketplace, setMarketplace] = useMarketplace();
  const [facts = {}, setFacts] = useProductFacts();
  const form = usePhotoJob(photoListingContract, (photoId) => ({ photoId, marketplace, facts }));
  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button
        icon="sparkles"
        label={t('photos.listing.start')}
        isDisabled={!form.photo}
        isLoading={form.isPending}
        onPress={form.startJob}
      />
    </>
  );
  return (
    <Screen title={t('common.jobs.kinds.photoListing')} footer={footer}>
      <MarketplacePicker value={marketplace} onSelect={setMarketplace} />
      <PhotoField value={form.photo} onChange={form.setPhoto} />
      <Card gap="md">
        <SectionHeader
          title={t('photos.facts.title')}
          action={
            Object.values(facts).some(Boolean) && (
              <Button
                variant="text"
                label={t('photos.facts.clear')}
                onPress={() => setFacts(undefined)}
              />
            )
          }
        />
        <AppText color="neutral">{t('photos.facts.explanation')}</AppText>
        <FactFields value={facts} onChange={setFacts} />
      </Card>
      <RecentResults kinds={['photoListing']} />
    </Screen>
  );
}
