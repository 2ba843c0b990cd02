import type { ReactNode } from 'react';
import { AddRouteButtons } from '@/components/routes/AddRouteButtons';
import { RouteList } from '@/components/routes/RouteList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { ScrollScreen } from '@/components/ui/Screen';
import { useWaitingGpxImport } from '@/hooks/routes/useGpxImport';
import { useRoutes } from '@/hooks/routes/useRoutes';

export default function RoutesScreen(): ReactNode {
  const routesQuery = useRoutes();
  useWaitingGpxImport();

  if (routesQuery.isSuccess && routesQuery.data.length > 0) return <RouteList routes={routesQuery.data} />;
  return (
    <ScrollScreen>
      <Header overline="Farstride" title="Routes" />
      <QueryState query={routesQuery} errorTitle="Couldn't load your routes">
        {() => (
          <EmptyState
            icon="map"
            title="No routes yet"
            message="Plan one on the map or import a GPX file. Every route guides you turn by turn, even with no signal."
          >
            <AddRouteButtons />
          </EmptyState>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
