import { formatInteger } from './formatCount';
import { convertToShortUnit, METERS_PER_UNIT, SHORT_UNIT, type Units } from './units';

/** Below this many meters or feet, a distance ahead is given in the short unit. */
const SHORT_UNIT_LIMIT = 1000;

export interface RoundedDistance {
  value: number;
  unit: Units | 'm' | 'ft';
}

/** "3.9" */
export function formatDistanceValue(distanceM: number, units: Units, decimalCount = 1): string {
  return (distanceM / METERS_PER_UNIT[units]).toFixed(decimalCount);
}

/** "3.9 km" */
export function formatDistance(distanceM: number, units: Units, decimalCount = 1): string {
  return `${formatDistanceValue(distanceM, units, decimalCount)} ${units}`;
}

/** Rounds a distance ahead to the precision of a GPS fix: 10 m or 10 ft, then 0.1 km or 0.1 mi. */
export function roundDistanceAhead(distanceM: number, units: Units): RoundedDistance {
  const shortValue = Math.round(convertToShortUnit(distanceM, units) / 10) * 10;
  return shortValue < SHORT_UNIT_LIMIT
    ? { value: shortValue, unit: SHORT_UNIT[units] }
    : { value: Number(formatDistanceValue(distanceM, units)), unit: units };
}

/** "80 m", "1.2 km", "260 ft" */
export function formatDistanceAhead(distanceM: number, units: Units): string {
  const { value, unit } = roundDistanceAhead(distanceM, units);
  return unit === units ? formatDistance(distanceM, units) : `${value} ${unit}`;
}

/** "74", "5,317" */
export function formatElevationValue(elevationM: number, units: Units): string {
  return formatInteger(convertToShortUnit(elevationM, units));
}

/** "+21", "-1200". Thousands are not grouped, to fit a table column. */
export function formatElevationChange(changeM: number, units: Units): string {
  const value = Math.round(convertToShortUnit(changeM, units));
  return value > 0 ? `+${value}` : String(value);
}

/** "74 m", "243 ft" */
export function formatElevation(elevationM: number, units: Units): string {
  return `${formatElevationValue(elevationM, units)} ${SHORT_UNIT[units]}`;
}
