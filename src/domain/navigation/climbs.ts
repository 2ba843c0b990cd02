import type { ElevationSample } from '../routes/elevation';
import { findIndexAhead } from './findIndexAhead';
import type { ClimbAhead } from './types';

const GRADE_BASE_M = 50;
const MIN_GRADE = 0.03;
/** A flat or falling part up to this length does not end a climb. */
const MAX_INTERRUPTION_M = 150;
const MIN_CLIMB_GAIN_M = 15;

export interface Climb {
  startM: number;
  /** The distance of the top from the start of the route. */
  distanceM: number;
}

/** Returns the elevation gain up to `progressM`. `profile` must not be empty. */
function getGainM(profile: readonly ElevationSample[], progressM: number): number {
  const index = findIndexAhead(profile, progressM);
  if (index === 0) return 0;
  const previous = profile[index - 1];
  if (index === profile.length) return previous.gainM;
  const next = profile[index];
  const fraction = (progressM - previous.distanceM) / (next.distanceM - previous.distanceM);
  return previous.gainM + fraction * (next.gainM - previous.gainM);
}

export function findClimbs(profile: readonly ElevationSample[]): Climb[] {
  const climbs: Climb[] = [];
  let base = profile[0];
  for (const sample of profile) {
    const lengthM = sample.distanceM - base.distanceM;
    if (lengthM < GRADE_BASE_M) continue;
    if ((sample.elevationM - base.elevationM) / lengthM >= MIN_GRADE) {
      const climb = climbs.at(-1);
      if (climb && base.distanceM - climb.distanceM <= MAX_INTERRUPTION_M) climb.distanceM = sample.distanceM;
      else climbs.push({ startM: base.distanceM, distanceM: sample.distanceM });
    }
    base = sample;
  }
  return climbs.filter(
    ({ startM, distanceM }) => getGainM(profile, distanceM) - getGainM(profile, startM) >= MIN_CLIMB_GAIN_M,
  );
}

/** Returns null without elevation data. */
export function getRemainingClimbM(profile: readonly ElevationSample[], progressM: number): number | null {
  return profile.length === 0 ? null : profile[profile.length - 1].gainM - getGainM(profile, progressM);
}

export function findClimbAhead(
  profile: readonly ElevationSample[],
  climbs: readonly Climb[],
  progressM: number,
): ClimbAhead | null {
  const climb = climbs.at(findIndexAhead(climbs, progressM));
  if (!climb) return null;
  const startM = Math.max(climb.startM, progressM);
  return {
    distanceM: startM - progressM,
    lengthM: climb.distanceM - startM,
    gainM: getGainM(profile, climb.distanceM) - getGainM(profile, startM),
  };
}
