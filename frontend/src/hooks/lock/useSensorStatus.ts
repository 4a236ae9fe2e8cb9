import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { SensorStatus } from '../../services/lock';

/** Refetches when the app returns to the foreground, such as after enrolling a fingerprint. */
export function useSensorStatus(): SensorStatus | undefined {
  const { lock } = useServices();
  return useQuery({ queryKey: ['sensorStatus'], queryFn: lock.getSensorStatus }).data;
}
