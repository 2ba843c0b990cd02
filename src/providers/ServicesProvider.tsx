import { focusManager, QueryClient, QueryClientProvider, type Query } from '@tanstack/react-query';
import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import type { Services } from '@/services';
import type { DataTopic } from '@/services/core/dataChanges';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: readonly DataTopic[] };
  }
}

export const ServicesContext = createContext<Services | null>(null);

/** The data is local, so it needs no network and goes stale only when a service reports a write. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const { appState } = services.adapters;

    function invalidateTopics(topics: DataTopic[]): void {
      const isAffected = ({ meta }: Query): boolean => topics.some((topic) => meta?.topics.includes(topic));
      // A stale result would show deleted rows for a moment on the next screen that mounts its query.
      queryClient.removeQueries({
        predicate: (query) => isAffected(query) && query.getObserversCount() === 0,
      });
      // In the background, queries are only marked stale. They reload when the app gains focus.
      void queryClient.invalidateQueries({
        predicate: isAffected,
        refetchType: appState.isForeground() ? 'active' : 'none',
      });
    }

    const unsubscribeFromChanges = services.dataChanges.subscribe(invalidateTopics);
    const unsubscribeFromAppState = appState.subscribe((isForeground) => {
      focusManager.setFocused(isForeground);
      if (isForeground) invalidateTopics(['permissions']);
    });
    return () => {
      unsubscribeFromChanges();
      unsubscribeFromAppState();
    };
  }, [services, queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
