import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createCachePersistence, createQueryClient } from '@/services/queryCache';
import { useSessionStore } from '@/stores/sessionStore';

/** Restores the saved server data before it renders `children`, and erases it while signed out. */
export function QueryCacheProvider({ children }: { children: ReactNode }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistence] = useState(createCachePersistence);
  const [isRestored, setIsRestored] = useState(false);
  const isSignedOut = useSessionStore((state) => state.session === null);

  useEffect(() => {
    if (!isRestored || !isSignedOut) return;
    queryClient.clear();
    void persistence.persister.removeClient();
  }, [isRestored, isSignedOut, queryClient, persistence]);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistence}
      onSuccess={() => setIsRestored(true)}
      onError={() => setIsRestored(true)}
    >
      {isRestored && children}
    </PersistQueryClientProvider>
  );
}
