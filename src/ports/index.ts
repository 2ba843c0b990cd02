import type { AudioAdapters } from './audio';
import type { CoachAdapters } from './coach';
import type { CoreAdapters } from './core';
import type { HealthAdapters } from './health';
import type { MapAdapters } from './maps';
import type { PlannerAdapters } from './planner';
import type { PodcastAdapters } from './podcasts';
import type { RunAdapters } from './run';

/** One implementation of every port. An entry point passes it to `registerApp`. */
export type Adapters = CoreAdapters &
  AudioAdapters &
  CoachAdapters &
  HealthAdapters &
  MapAdapters &
  PlannerAdapters &
  PodcastAdapters &
  RunAdapters;
