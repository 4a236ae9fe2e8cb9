import { photoListingContract, PHOTO_LISTING_STAGES } from '@shelfgrade/core/photos';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyListingButton } from '../../../src/components/checks/ListingFields';
import { Button, Row } from '../../../src/components/common';
import { JobView } from '../../../src/components/jobs/JobView';
import { Screen } from '../../../src/components/layout';
import { PhotoListingView } from '../../../src/components/photos/PhotoListingView';
import { isUnusablePhoto, UnusablePhoto } from '../../../src/components/photos/RetakeAdvice';
import { useOpenListingEditor } from '../../../src/hooks/checks/useOpenListingEditor';
import { useJob } from '../../../src/hooks/jobs/useJob';

export default function PhotoListingResultRoute(): ReactNode {
  const { t } = useTranslation();
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const query = useJob(photoListingContract, jobId);
  const openEditor = useOpenListingEditor();
  const output = query.data?.output;
  const footer = output && (
    <Row>
      <CopyListingButton fill variant="outlined" listing={output.listing} />
      <Button
        fill
        label={t('photos.listing.openEditor')}
        onPress={() =>
          openEditor(output.listing, {
            context: { mainImage: output.mainImage },
            generatorJobId: jobId,
          })
        }
      />
    </Row>
  );
  return (
    <Screen title={t('common.jobs.kinds.photoListing')} footer={footer}>
      <JobView
        query={query}
        progressTitle={t('photos.listing.progress')}
        stages={PHOTO_LISTING_STAGES.map((value) => ({
          value,
          label: t(`photos.listing.stages.${value}`),
        }))}
        renderFailure={(failure) =>
          isUnusablePhoto(failure) ? (
            <UnusablePhoto failure={failure} formRoute="/photo-listing" />
          ) : undefined
        }
      >
        {(result, job) => <PhotoListingView key={job.id} job={job} result={result} />}
      </JobView>
    </Screen>
  );
}
