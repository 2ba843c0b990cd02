import type { Profile } from './profile';

export const HEART_RATE_ZONES = [1, 2, 3, 4, 5] as const;
export type HeartRateZone = (typeof HEART_RATE_ZONES)[number];

export interface BpmRange {
  minBpm: number;
  maxBpm: number;
}

/** Returns the runner's own value, else the Tanaka estimate 208 − 0.7 × age. */
export function getMaxHeartRate(profile: Pick<Profile, 'birthYear' | 'maxHr'>, now: number): number {
  const age = new Date(now).getFullYear() - profile.birthYear;
  return profile.maxHr ?? Math.round(208 - 0.7 * age);
}

/** Zone 1 is 50–60% of `maxHr`, and each further zone is the next 10%. */
export function getZoneRange(zone: HeartRateZone, maxHr: number): BpmRange {
  return { minBpm: Math.round((maxHr * (zone + 4)) / 10), maxBpm: Math.round((maxHr * (zone + 5)) / 10) };
}

/** A value on a boundary belongs to the higher zone. Values below zone 1 count as zone 1. */
export function getHeartRateZone(bpm: number, maxHr: number): HeartRateZone {
  return HEART_RATE_ZONES.find((zone) => bpm < getZoneRange(zone, maxHr).maxBpm) ?? 5;
}
