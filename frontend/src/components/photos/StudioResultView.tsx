import type { Job } from '@shelfgrade/core/jobs';
import type { StudioResult } from '@shelfgrade/core/photos';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AiNote } from '../ai/AiNote';
import { Card } from '../common';
import { ImageChecks } from './ImageChecks';
import { ImageViewer } from './ImageViewer';
import { CutOutWarnings } from './RetakeAdvice';

export function StudioResultView({ job, result }: { job: Job; result: StudioResult }): ReactNode {
  const { t } = useTranslation();
  const { mainPhotoId } = result;
  const [selectedPhotoId, setSelectedPhotoId] = useState(mainPhotoId);
  const images = [
    { photoId: result.sourcePhotoId, label: t('photos.studio.before') },
    { photoId: mainPhotoId, label: t('photos.studio.after') },
  ];
  return (
    <>
      <CutOutWarnings warnings={result.warnings} formRoute="/image-studio" />
      <Card gap="md">
        <ImageViewer
          images={images}
          selectedPhotoId={selectedPhotoId}
          onSelect={setSelectedPhotoId}
        />
        <AiNote targetType="job" targetId={job.id} isReported={job.isReported} />
      </Card>
      <ImageChecks job={job} measurements={result.mainImage} />
    </>
  );
}
