import type { AppRouter } from '@shelfgrade/backend/src/api/router';
import { createTRPCContext } from '@trpc/tanstack-react-query';

export const {
  TRPCProvider: ApiProvider,
  useTRPC: useApi,
  useTRPCClient: useApiClient,
} = createTRPCContext<AppRouter>();
