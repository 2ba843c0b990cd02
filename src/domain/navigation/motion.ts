import {
  getBearingDeg,
  getDistanceM,
  RADIANS_PER_DEGREE,
  wrapDegrees,
  type Coordinate,
} from '../geo/coordinate';
import type { Projection } from './routeLine';
import type { RoutePointer } from './types';

/** Further from the line than this, the runner has left it. */
export const LEAVE_DISTANCE_M = 40;
/** Within this distance, the runner has reached the line. */
export const JOIN_DISTANCE_M = 30;
/** A segment that runs against the direction of travel counts as this much further away. */
const OPPOSITE_DIRECTION_COST_M = 25;

/** What navigation uses of an accepted fix. */
export interface Motion {
  position: Coordinate;
  /** Null while the runner stands. */
  headingDeg: number | null;
  /** The distance from the previous position. */
  stepM: number;
  /** The distance that the runner's pace covers in the time since the previous position. */
  estimatedStepM: number;
  timestamp: number;
  /** When the runner got to `position`: before `timestamp` when it was first held back as a spike. */
  reachedAt: number;
}

/** Returns 1 for travel towards `bearingDeg`, -1 for the opposite, and 0 across it or while standing. */
export function getAlignment({ headingDeg }: Motion, bearingDeg: number): number {
  return headingDeg === null ? 0 : Math.cos((headingDeg - bearingDeg) * RADIANS_PER_DEGREE);
}

/** How badly `projection` fits the runner's position and direction, in meters. */
export function getMismatchM(motion: Motion, projection: Projection): number {
  return (
    projection.offsetM + (OPPOSITE_DIRECTION_COST_M * (1 - getAlignment(motion, projection.bearingDeg))) / 2
  );
}

export function createPointer({ position, headingDeg }: Motion, target: Coordinate): RoutePointer {
  const bearingDeg = getBearingDeg(position, target);
  return {
    target,
    distanceM: getDistanceM(position, target),
    bearingDeg,
    relativeBearingDeg: headingDeg === null ? null : wrapDegrees(bearingDeg - headingDeg),
  };
}
