import type { JobContract } from '@shelfgrade/core/jobs';
import { router } from 'expo-router';
import { useState } from 'react';
import type { LocalPhoto } from '../../services/photos';
import { getJobRoute } from '../../utils/getJobRoute';
import { useCreateJob } from '../jobs/useCreateJob';
import { useUploadPhoto } from './useUploadPhoto';

export interface PhotoJobForm {
  photo: LocalPhoto | undefined;
  setPhoto: (photo: LocalPhoto | undefined) => void;
  startJob: () => void;
  isPending: boolean;
  error: unknown;
}

/** Holds a photo until it is uploaded and its job is created, then opens that job. */
export function usePhotoJob<Input>(
  contract: JobContract<Input, unknown>,
  createInput: (photoId: string) => Input,
): PhotoJobForm {
  const [photo, setPhoto] = useState<LocalPhoto>();
  const upload = useUploadPhoto();
  const creation = useCreateJob(contract, (job) => {
    setPhoto(undefined);
    router.push(getJobRoute(job));
  });
  return {
    photo,
    setPhoto: (nextPhoto) => {
      upload.reset();
      creation.reset();
      setPhoto(nextPhoto);
    },
    startJob: () => {
      if (photo) {
        upload.mutate(photo, { onSuccess: (photoId) => creation.mutate(createInput(photoId)) });
      }
    },
    isPending: upload.isPending || creation.isPending,
    error: upload.error ?? creation.error,
  };
}
