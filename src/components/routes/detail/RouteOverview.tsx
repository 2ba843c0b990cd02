import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Stat } from '@/components/ui/Stat';
import type { Route } from '@/domain/routes/types';
import { navigateBack } from '@/hooks/useBackNavigation';
import { formatInteger } from '@/utils/formatCount';
import { ElevationChart } from '../ElevationChart';
import { RouteActions } from '../RouteActions';
import { ROUTE_SOURCE_LABELS } from '../routeSourceLabels';
import { RouteStats } from '../RouteStats';

interface RouteOverviewProps {
  route: Route;
  onScrub: (distanceM: number | null) => void;
}

/** The name, menu, totals and elevation chart of a route. */
export function RouteOverview({ route, onScrub }: RouteOverviewProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const turnCount = route.turns.filter((turn) => turn.direction !== 'arrive').length;
  return (
    <View className="gap-3">
      <Header
        overline={`${ROUTE_SOURCE_LABELS[route.source]} · Ready offline`}
        title={route.name}
        trailing={
          <IconButton icon="ellipsis-horizontal" label="Route actions" onPress={() => setIsMenuOpen(true)} />
        }
      />
      <RouteStats route={route}>
        <Stat value={formatInteger(turnCount)} label={turnCount === 1 ? 'turn' : 'turns'} />
      </RouteStats>
      <Card isPadded={false} className="px-4 py-3">
        <ElevationChart points={route.points} height={64} onScrub={onScrub} />
      </Card>
      <RouteActions
        route={isMenuOpen ? route : null}
        onClose={() => setIsMenuOpen(false)}
        onDeleted={navigateBack}
      />
    </View>
  );
}
