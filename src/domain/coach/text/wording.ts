import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import type { DayKey } from '@/utils/dayKey';

const NUMBER_WORDS = ['no', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

/** Rotates through `variants` by date, so that consecutive days differ and one day always reads the same. */
export function selectVariant(dayKey: DayKey, variants: readonly string[]): string {
  const dayNumber = Date.parse(dayKey) / millisecondsInDay;
  return variants[Math.abs(dayNumber) % variants.length];
}

/** "two", "12" */
export function spellNumber(count: number): string {
  return NUMBER_WORDS.at(count) ?? String(count);
}

/** "earlier today", "yesterday", "on Sunday", for a `timestamp` less than a week before `now`. */
export function describeRecentDay(timestamp: number, now: number): string {
  const ageDays = differenceInCalendarDays(now, timestamp);
  if (ageDays === 0) return 'earlier today';
  return ageDays === 1 ? 'yesterday' : `on ${format(timestamp, 'EEEE')}`;
}
