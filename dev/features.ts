import type { Adapters } from '@/ports';
import { audioFeature } from './audio';
import { coachFeature } from './coach';
import { coreFeature } from './core';
import type { DevFeature } from './devFeature';
import { healthFeature } from './health';
import { mapFeature } from './maps';
import { plannerFeature } from './planner';
import { podcastFeature } from './podcasts';
import { runFeature } from './run';

/** In the order of their dev panel sections and of seeding: later demo data builds on earlier. */
export const DEV_FEATURES: DevFeature<object>[] = [
  coreFeature,
  mapFeature,
  plannerFeature,
  runFeature,
  healthFeature,
  coachFeature,
  podcastFeature,
  audioFeature,
];

export const DEV_ADAPTERS: Adapters = {
  ...coreFeature.adapters,
  ...mapFeature.adapters,
  ...plannerFeature.adapters,
  ...runFeature.adapters,
  ...healthFeature.adapters,
  ...coachFeature.adapters,
  ...podcastFeature.adapters,
  ...audioFeature.adapters,
};
