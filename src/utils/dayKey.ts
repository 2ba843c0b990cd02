import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A local calendar date, YYYY-MM-DD. Day keys sort chronologically as strings. */
export type DayKey = string;

export function getDayKey(timestamp: number): DayKey {
  return lightFormat(timestamp, 'yyyy-MM-dd');
}

/** Returns the timestamp of the local midnight that starts `dayKey`. */
export function getDayStart(dayKey: DayKey): number {
  return parseISO(dayKey).getTime();
}

export function addDaysToKey(dayKey: DayKey, dayCount: number): DayKey {
  return getDayKey(addDays(getDayStart(dayKey), dayCount).getTime());
}
