import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApiClient } from '../../context/ApiContext';
import type { LocalPhoto } from '../../services/photos';

/** Uploads a photo and resolves to the ID that a job's input refers to. */
export function useUploadPhoto(): UseMutationResult<string, unknown, LocalPhoto> {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: async ({ jpegBase64 }: LocalPhoto) =>
      (await apiClient.uploadPhoto.mutate({ jpegBase64 })).photoId,
  });
}
