import { listingCheckContract, type ListingCheckInput } from '@shelfgrade/core/checks';
import type { Job } from '@shelfgrade/core/jobs';
import type { UseMutationResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useCreateJob } from '../jobs/useCreateJob';

/** Starts a check that replaces the one on the current result screen. */
export function useRecheck(): UseMutationResult<Job, unknown, ListingCheckInput> {
  const navigation = useNavigation<{ setParams: (parameters: { jobId: string }) => void }>();
  return useCreateJob(listingCheckContract, (job) => navigation.setParams({ jobId: job.id }));
}
