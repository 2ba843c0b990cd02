import { METERS_PER_UNIT, type Units } from './units';

/** A pace slower than this, in seconds per km or mile, is shown as no pace. */
const MAX_PACE_S = 3600;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "12:32", "1:02:03" */
export function formatTimer(durationS: number): string {
  const totalS = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = padTwoDigits(totalS % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "52 min", "7h 40m", "2h" */
export function formatDuration(durationS: number): string {
  const totalMinutes = durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
  if (totalMinutes < 60) return `${totalMinutes} min`;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** "5:12" per km or mile; "–:––" when `speedMps` is unknown or close to zero. */
export function formatPace(speedMps: number | null, units: Units): string {
  const paceS = speedMps ? Math.round(METERS_PER_UNIT[units] / speedMps) : 0;
  return paceS > 0 && paceS < MAX_PACE_S ? formatTimer(paceS) : '–:––';
}
