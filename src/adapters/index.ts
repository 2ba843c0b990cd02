import type { Adapters } from '@/ports';
import { createAudioAdapters } from './audio';
import { createCoachAdapters } from './coach';
import { createCoreAdapters } from './core';
import { createHealthAdapters } from './health';
import { createMapAdapters } from './maps';
import { createPlannerAdapters } from './planner';
import { createPodcastAdapters } from './podcasts';
import { createRunAdapters } from './run';

/** Returns the phone's implementation of every port. */
export function createAdapters(): Adapters {
  const core = createCoreAdapters();
  const run = createRunAdapters();
  return {
    ...core,
    ...run,
    ...createAudioAdapters(),
    ...createCoachAdapters(),
    ...createHealthAdapters(core, run.notifications),
    ...createMapAdapters(),
    ...createPlannerAdapters(),
    ...createPodcastAdapters(),
  };
}
