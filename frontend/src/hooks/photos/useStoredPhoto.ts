import { MINUTE_MS } from '@shelfgrade/core/time';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/ApiContext';
import { useServices } from '../../context/ServicesContext';
import type { ApiOutputs } from '../../services/apiClient';
import { showToast } from '../../store/toastStore';

/** A stored photo never changes, and takes about a megabyte of memory. */
const CACHE_OPTIONS = { staleTime: 'static', gcTime: MINUTE_MS } as const;

export function useStoredPhoto(photoId: string): UseQueryResult<ApiOutputs['getPhoto'], unknown> {
  return useQuery(useApi().getPhoto.queryOptions({ photoId }, CACHE_OPTIONS));
}

/** Saves the photos with the given IDs to the device's gallery. */
export function useSaveToGallery(): UseMutationResult<'saved' | 'denied', unknown, string[]> {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const { photos } = useServices();
  return useMutation({
    mutationFn: async (photoIds: string[]) => {
      const images = await Promise.all(
        photoIds.map((photoId) =>
          queryClient.fetchQuery(api.getPhoto.queryOptions({ photoId }, CACHE_OPTIONS)),
        ),
      );
      return photos.saveToGallery(images.map((image) => image.jpegBase64));
    },
    onSuccess: (status, photoIds) => {
      if (status === 'saved') {
        showToast(t('photos.gallery.saved', { count: photoIds.length }));
      }
    },
  });
}
