import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createApiClient } from '../services/apiClient';
import type { SignedInUser } from '../services/authentication';
import { createPersistOptions, createQueryClient } from '../services/queryClient';
import { loadDraftStore, type DraftStore } from '../store/draftStore';
import { ApiProvider } from './ApiContext';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface Session {
  user: SignedInUser;
  draftStore: DraftStore;
}

const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** Holds one user's API client, cache and drafts. Mount it with `key={user.uid}`. */
export function SessionProvider({
  user,
  children,
}: PropsWithChildren<{ user: SignedInUser }>): ReactNode {
  const { authentication, configuration } = useServices();
  const [apiClient] = useState(() =>
    createApiClient(configuration.apiUrl, authentication.getIdToken),
  );
  const [queryClient] = useState(() => createQueryClient(authentication.signOut));
  const [persistOptions] = useState(() => createPersistOptions(user.uid));
  const [session, setSession] = useState<Session>();
  const [isCacheRestored, setIsCacheRestored] = useState(false);
  const handleRestored = (): void => setIsCacheRestored(true);

  useEffect(() => {
    void loadDraftStore(user.uid).then((draftStore) => setSession({ user, draftStore }));
  }, [user]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={handleRestored}
      onError={handleRestored}
    >
      <ApiProvider trpcClient={apiClient} queryClient={queryClient}>
        {session && isCacheRestored && <SessionContext value={session}>{children}</SessionContext>}
      </ApiProvider>
    </PersistQueryClientProvider>
  );
}
