import type { Adapters } from '@/ports';
import { createAudioServices, type AudioServices } from './audio';
import { createCoachServices, type CoachServices } from './coach';
import { openCoreServices, type CoreServices, type Lifecycle } from './core';
import { createDataServices, type DataServices } from './data';
import { createHealthServices, type HealthServices } from './health';
import { createMapServices, type MapServices } from './maps';
import { createPlannerServices, type PlannerServices } from './planner';
import { createPodcastServices, type PodcastServices } from './podcasts';
import { createRouteServices, type RouteServices } from './routes';
import { createRunServices, type RunServices } from './run';

export interface Services extends CoreServices {
  audio: AudioServices;
  coach: CoachServices;
  data: DataServices;
  health: HealthServices;
  maps: MapServices;
  planner: PlannerServices;
  podcasts: PodcastServices;
  routes: RouteServices;
  run: RunServices;
  lifecycle: Lifecycle;
}

/** Starts `features` in order and stops them in reverse order. */
function combineLifecycles(features: Lifecycle[]): Lifecycle {
  return {
    async start() {
      for (const feature of features) await feature.start();
    },
    async stop() {
      for (const feature of [...features].reverse()) await feature.stop();
    },
  };
}

function createServices(core: CoreServices): Services {
  const maps = createMapServices(core);
  const routes = createRouteServices(core, { maps });
  const planner = createPlannerServices(core, { maps, routes });
  const health = createHealthServices(core);
  const podcasts = createPodcastServices(core, { isRunInProgress: () => run.isRunInProgress() });
  const audio = createAudioServices(core, { podcasts });
  const run: RunServices = createRunServices(core, { audio, health, routes });
  const coach = createCoachServices(core, { health, run });
  const lifecycle = combineLifecycles([maps, planner, health, podcasts, audio, run, coach]);
  const data = createDataServices(core, { lifecycle, run });
  return { ...core, audio, coach, data, health, maps, planner, podcasts, routes, run, lifecycle };
}

/** Opens storage and starts every feature. After a failure it can be called again. */
export async function openServices(adapters: Adapters): Promise<Services> {
  const services = createServices(await openCoreServices(adapters));
  try {
    await services.lifecycle.start();
    return services;
  } catch (error) {
    await services.lifecycle.stop();
    await services.database.close();
    throw error;
  }
}
