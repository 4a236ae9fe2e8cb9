import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

/**
 * Prompts once per visit, and reads the permission again when the app returns from the system
 * settings. Returns undefined until the user has answered.
 */
export function useCameraPermission(): boolean | undefined {
  const { barcodeCamera } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: ({ client, queryKey }) =>
      client.getQueryData(queryKey) === undefined
        ? barcodeCamera.requestPermission()
        : barcodeCamera.hasPermission(),
    gcTime: 0,
  });
  return isError ? false : data;
}
