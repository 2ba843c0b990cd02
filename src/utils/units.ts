export type Units = 'km' | 'mi';

const METERS_PER_FOOT = 0.3048;
export const METERS_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };

/** The unit of short distances and elevations that goes with each distance unit. */
export const SHORT_UNIT: Record<Units, 'm' | 'ft'> = { km: 'm', mi: 'ft' };

export const BYTES_PER_MB = 1024 ** 2;

/** Converts `lengthM` to meters or feet. */
export function convertToShortUnit(lengthM: number, units: Units): number {
  return units === 'km' ? lengthM : lengthM / METERS_PER_FOOT;
}
