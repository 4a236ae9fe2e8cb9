import { QueryClient, useMutation, type UseMutationResult } from '@tanstack/react-query';

type AuthAction = () => Promise<void>;

// A signed-out visitor has no session, and so no session's query client.
const visitorQueryClient = new QueryClient();

/** Tracks the progress and failure of whichever sign-in action was started last. */
export function useAuthAction(): UseMutationResult<void, unknown, AuthAction> {
  return useMutation(
    { mutationFn: (action: AuthAction) => action(), networkMode: 'always', gcTime: 0 },
    visitorQueryClient,
  );
}
