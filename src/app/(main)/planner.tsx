import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Planner } from '@/components/planner/Planner';
import { SavedRoutePlanner } from '@/components/planner/SavedRoutePlanner';

export default function PlannerScreen(): ReactNode {
  const { routeId } = useLocalSearchParams<{ routeId?: string }>();
  return routeId ? <SavedRoutePlanner routeId={routeId} /> : <Planner route={null} />;
}
