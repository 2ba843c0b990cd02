import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "Friday 8 January" */
export function formatLongDate(timestamp: number): string {
  return format(timestamp, 'EEEE d MMMM');
}

/** "6 Jan", with the year when it differs from that of `now`. */
export function formatShortDate(timestamp: number, now: number): string {
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today", "Yesterday", "Thu 7 Jan" */
export function formatRelativeDate(timestamp: number, now: number): string {
  const ageDays = differenceInCalendarDays(now, timestamp);
  if (ageDays === 0) return 'Today';
  if (ageDays === 1) return 'Yesterday';
  return `${format(timestamp, 'EEE')} ${formatShortDate(timestamp, now)}`;
}

/** "07:45" */
export function formatTimeOfDay(timestamp: number): string {
  return format(timestamp, 'HH:mm');
}
