import { imageStudioContract } from '@shelfgrade/core/photos';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JobView } from '../../../src/components/jobs/JobView';
import { Screen } from '../../../src/components/layout';
import { isUnusablePhoto, UnusablePhoto } from '../../../src/components/photos/RetakeAdvice';
import { SaveToGallery } from '../../../src/components/photos/SaveToGallery';
import { StudioResultView } from '../../../src/components/photos/StudioResultView';
import { useJob } from '../../../src/hooks/jobs/useJob';

export default function StudioResultRoute(): ReactNode {
  const { t } = useTranslation();
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const query = useJob(imageStudioContract, jobId);
  const output = query.data?.output;
  return (
    <Screen
      title={t('common.jobs.kinds.imageStudio')}
      footer={output && <SaveToGallery photoId={output.mainPhotoId} />}
    >
      <JobView
        query={query}
        progressTitle={t('photos.studio.progress')}
        renderFailure={(failure) =>
          isUnusablePhoto(failure) ? (
            <UnusablePhoto failure={failure} formRoute="/image-studio" />
          ) : undefined
        }
      >
        {(result, job) => <StudioResultView key={job.id} job={job} result={result} />}
      </JobView>
    </Screen>
  );
}
