import { act, screen } from '@testing-library/react-native';
import type { Services } from '@/services';
import { TEST_ORIGIN } from './factories/geo';
import { formatLine, parseLine } from './factories/planner';
import type { Fakes } from './fakes';
import { openTestServices } from './openTestServices';
import { renderApp } from './renderApp';

/** Opens services whose planner starts at `TEST_ORIGIN`, with snapping off so that edits finish at once. */
export async function openPlannerServices() {
  const context = await openTestServices();
  await context.services.settings.updatePreferences({
    plannerCamera: { ...TEST_ORIGIN, zoom: 13 },
    snapToPaths: false,
  });
  return context;
}

export async function openPlanner(context?: { services: Services; fakes: Fakes }, routeId?: string) {
  const { services, fakes } = context ?? (await openPlannerServices());
  await renderApp(services, routeId ? `/planner?routeId=${routeId}` : '/planner');
  await screen.findByRole('button', { name: 'Close planner' });

  return {
    services,
    fakes,
    async tapMap(line: string) {
      for (const point of parseLine(line)) await act(() => fakes.mapView.pressMap(point));
    },
    getWaypoints: () => formatLine(fakes.mapView.markers.filter(({ kind }) => kind === 'waypoint')),
  };
}
