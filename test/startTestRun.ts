import type { Services } from '@/services';
import type { StartRunOptions } from '@/services/run/runData';
import { createFixes, type FixOptions, type PathStep } from './factories/fixes';
import { createPoints, type Offset } from './factories/geo';
import { createNewRoute } from './factories/routes';
import { createFakes, type Fakes } from './fakes';
import { openTestServices } from './openTestServices';
import { playFixes } from './playFixes';
import { flushPromises } from './waitUntil';

interface TestRunOptions extends Omit<StartRunOptions, 'routeId'> {
  /** Without it, the run is a free run. */
  route?: readonly Offset[];
  fakes?: Fakes;
}

function createRunDriver({ services, fakes }: { services: Services; fakes: Fakes }) {
  return {
    services,
    fakes,
    getSnapshot: () => services.run.store.getState().run!,
    /** Runs `path`, starting one second from now. */
    playPath: (path: readonly PathStep[], options?: FixOptions) =>
      playFixes(fakes, createFixes(path, { ...options, startTime: fakes.clock.now() + 1000 })),
  };
}

export async function startTestRun({ route, fakes = createFakes(), ...options }: TestRunOptions = {}) {
  const { services } = await openTestServices(fakes);
  const savedRoute =
    route && (await services.routes.createRoute(createNewRoute({ points: createPoints(route) })));
  await services.run.startRun({ ...options, routeId: savedRoute?.id });
  await flushPromises();
  return createRunDriver({ services, fakes });
}

/** Simulates process death and a new launch. Stopping the services writes nothing. */
export async function restartTestRun(
  { services, fakes }: { services: Services; fakes: Fakes },
  downtimeMs = 0,
) {
  await services.lifecycle.stop();
  fakes.clock.advanceTime(downtimeMs);
  return createRunDriver(await openTestServices(fakes));
}
