import type { UseQueryResult } from '@tanstack/react-query';
import type { Route, RouteSummary } from '@/domain/routes/types';
import { useLocalQuery } from '../useLocalQuery';
import { useServices } from '../useServices';

/** Newest first, without points. */
export function useRoutes(): UseQueryResult<RouteSummary[]> {
  const { routes } = useServices();
  return useLocalQuery({ queryKey: ['routes'], queryFn: routes.listRoutes, topics: ['routes'] });
}

/** Its data is null for a deleted route. */
export function useRoute(id: string): UseQueryResult<Route | null> {
  const { routes } = useServices();
  return useLocalQuery({
    queryKey: ['routes', id],
    queryFn: () => routes.getRoute(id),
    topics: ['routes', 'maps'],
    // A route can have 50,000 points, which are too many to compare or to keep cached.
    structuralSharing: false,
    gcTime: 0,
  });
}
