import { createAudioFakes } from './audio';
import { createCoachFakes } from './coach';
import { createCoreFakes } from './core';
import { createHealthFakes } from './health';
import { createMapFakes } from './maps';
import { createPlannerFakes } from './planner';
import { createPodcastFakes } from './podcasts';
import { createRunFakes } from './run';

export type Fakes = ReturnType<typeof createFakes>;

/** Returns a fake for every port. */
export function createFakes() {
  const core = createCoreFakes();
  return {
    ...core,
    ...createAudioFakes(),
    ...createCoachFakes(),
    ...createHealthFakes(),
    ...createMapFakes(),
    ...createPlannerFakes(),
    ...createPodcastFakes(core),
    ...createRunFakes(),
  };
}
