import { photoListingContract, type PhotoListing } from '@shelfgrade/core/photos';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateJob } from '../../hooks/jobs/useCreateJob';
import { AppText, Button, Dialog, ErrorNotice, Notice } from '../common';
import { FactFields } from './FactFields';

/** Asks for what the photo could not show, and writes the listing again from the same photo. */
export function MissingFacts({ result }: { result: PhotoListing }): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [facts, setFacts] = useState(result.facts);
  const creation = useCreateJob(photoListingContract, (job) => router.setParams({ jobId: job.id }));
  const factNames = result.missingFacts.map((name) => t(`photos.facts.names.${name}`)).join(' · ');

  const actions = (
    <>
      <ErrorNotice error={creation.error} />
      <Button
        label={t('photos.facts.rewrite')}
        isLoading={creation.isPending}
        onPress={() =>
          creation.mutate({
            photoId: result.sourcePhotoId,
            marketplace: result.listing.marketplace,
            facts,
          })
        }
      />
    </>
  );

  return (
    <>
      <Notice
        icon="help-circle"
        title={t('photos.facts.missing')}
        message={factNames}
        action={{ label: t('photos.facts.add'), onPress: () => setIsDialogOpen(true) }}
      />
      <Dialog
        title={t('photos.facts.missing')}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        actions={actions}
      >
        <AppText color="neutral">{factNames}</AppText>
        <FactFields value={facts} onChange={setFacts} />
      </Dialog>
    </>
  );
}
