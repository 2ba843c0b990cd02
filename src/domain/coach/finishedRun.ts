import type { Run } from '../recording/types';
import type { SessionEvidence } from './sessionType';
import type { CoachRun } from './types';

/** The runner's best results before a run. */
export interface PersonalBests {
  /** Null before the first run. */
  longestDistanceM: number | null;
  /** The fastest complete run of the same route in the same direction. */
  routeBest: Pick<Run, 'startedAt' | 'movingTimeS'> | null;
}

/** The run that a post-run message is about. */
export interface FinishedRun
  extends CoachRun, SessionEvidence, Pick<Run, 'id' | 'routeName' | 'isRouteCompleted' | 'elevationGainM'> {
  previousBests: PersonalBests;
}
