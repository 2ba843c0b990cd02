import { act, screen } from '@testing-library/react-native';
import type { Workout } from '@/domain/workout/types';
import type { NewRoute } from '@/services/routes/routeLibrary';
import { createFixes, type PathStep } from './factories/fixes';
import { createFakes, type Fakes } from './fakes';
import { openTestServices } from './openTestServices';
import { playFixes } from './playFixes';
import { renderApp } from './renderApp';

interface TestRunOptions {
  fakes?: Fakes;
  /** Without it, the run is a free run. */
  route?: NewRoute;
  workout?: Workout;
  /** What the runner has covered so far. */
  path?: readonly PathStep[];
}

/** A straight path that heads north, like the first leg of `createNewRoute`. */
export function createNorthPath(toM: number, fromM = 0): PathStep[] {
  return [
    [0, fromM],
    [0, toM],
  ];
}

function playPath(fakes: Fakes, path: readonly PathStep[]) {
  return playFixes(fakes, createFixes(path, { startTime: fakes.clock.now() + 1000 }));
}

/** Continues the run along `path` while the app is rendered. */
export async function followPath(fakes: Fakes, path: readonly PathStep[]) {
  await act(() => playPath(fakes, path));
}

export async function startTestRun({ fakes = createFakes(), route, workout, path }: TestRunOptions = {}) {
  const { services } = await openTestServices(fakes);
  const routeId = route && (await services.routes.createRoute(route)).id;
  await services.run.startRun({ routeId, workout });
  if (path) await playPath(fakes, path);
  return { services, fakes };
}

export async function renderActiveRun(options?: TestRunOptions) {
  const { services, fakes } = await startTestRun(options);
  await renderApp(services, '/active-run');
  await screen.findByRole('button', { name: 'Pause' });
  return { services, fakes };
}
