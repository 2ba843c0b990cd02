import { formatCount } from '@/utils/formatCount';
import { roundDistanceAhead, type RoundedDistance } from '@/utils/formatDistance';
import type { Units } from '@/utils/units';

const UNIT_NAMES: Record<RoundedDistance['unit'], [singular: string, plural: string]> = {
  m: ['metre', 'metres'],
  ft: ['foot', 'feet'],
  km: ['kilometre', 'kilometres'],
  mi: ['mile', 'miles'],
};

/** "1 mile", "1.2 kilometres". Speech engines spell out abbreviations inconsistently. */
export function formatSpokenLength({ value, unit }: RoundedDistance): string {
  return `${value} ${UNIT_NAMES[unit][value === 1 ? 0 : 1]}`;
}

/** "80 metres", "260 feet" */
export function formatSpokenDistance(distanceM: number, units: Units): string {
  return formatSpokenLength(roundDistanceAhead(distanceM, units));
}

/** "5 minutes 12 seconds", "2 minutes" */
export function formatSpokenDuration(durationS: number): string {
  const totalS = Math.round(durationS);
  const minutes = formatCount(Math.floor(totalS / 60), 'minute');
  const seconds = formatCount(totalS % 60, 'second');
  if (totalS < 60) return seconds;
  return totalS % 60 === 0 ? minutes : `${minutes} ${seconds}`;
}
