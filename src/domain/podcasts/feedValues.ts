/** A longer duration is a mistake in the feed, usually a count of milliseconds or bytes. */
const MAX_DURATION_S = 100 * 3600;

const CLOCK_TIME = /^(?:(?:(\d+):)?(\d*):)?(\d+(?:\.\d+)?)$/;
const TIME_WITH_UNITS = /^(?:pt)?(?:(\d+) ?h[a-z]* ?)?(?:(\d+) ?m[inutes]* ?)?(?:(\d+) ?s[a-z]*)?$/i;

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** Hours ahead of UTC. Any other name counts as UTC. */
const ZONE_OFFSETS_H: Record<string, number | undefined> = {
  EST: -5,
  EDT: -4,
  CST: -6,
  CDT: -5,
  MST: -7,
  MDT: -6,
  PST: -8,
  PDT: -7,
  BST: 1,
  CET: 1,
  CEST: 2,
};

const DAY_FIRST_DATE = /\b(\d\d?)(?:st|nd|rd|th)?[ -]([a-z]{3})[a-z]*[.,]?[ -](\d{4}|\d\d)\b/i;
const MONTH_FIRST_DATE = /\b([a-z]{3})[a-z]*\.? (\d\d?)[a-z]{0,2},? (\d{4})\b/i;
const YEAR_FIRST_DATE = /^(\d{4})[-/](\d\d?)[-/](\d\d?)/;
const TIME_OF_DAY = /(\d\d?):(\d\d)(?::(\d\d)[.\d]*)? ?([ap]m)? ?([a-z]*) ?(?:([+-])(\d\d?):?(\d\d)?)?/i;

/** A date without a time is placed at noon UTC, which is the same day in nearly every zone. */
const NOON_MS = 12 * 3_600_000;

/** Reads "3120", "52:00", "1:02:03.5", "52 min" or "PT1H2M" as seconds. Returns null for anything else. */
export function parseTimeOffset(text: string): number | null {
  const match = text === '' ? null : (CLOCK_TIME.exec(text) ?? TIME_WITH_UNITS.exec(text));
  return match && Number(match[1] ?? 0) * 3600 + Number(match[2] ?? 0) * 60 + Number(match[3] ?? 0);
}

/** Returns whole seconds, or null when the duration is missing, zero or implausible. */
export function parseDuration(text: string): number | null {
  const durationS = Math.floor(parseTimeOffset(text) ?? 0);
  return durationS > 0 && durationS <= MAX_DURATION_S ? durationS : null;
}

function createUtcDate(year: number, monthIndex: number, day: number): number | null {
  const timestamp = Date.UTC(year < 100 ? 2000 + year : year, monthIndex, day);
  return new Date(timestamp).getUTCMonth() === monthIndex ? timestamp : null;
}

function parseCalendarDate(text: string): number | null {
  const dayFirst = DAY_FIRST_DATE.exec(text);
  if (dayFirst) {
    return createUtcDate(Number(dayFirst[3]), MONTHS.indexOf(dayFirst[2].toLowerCase()), Number(dayFirst[1]));
  }
  const monthFirst = MONTH_FIRST_DATE.exec(text);
  if (monthFirst) {
    return createUtcDate(
      Number(monthFirst[3]),
      MONTHS.indexOf(monthFirst[1].toLowerCase()),
      Number(monthFirst[2]),
    );
  }
  const yearFirst = YEAR_FIRST_DATE.exec(text);
  return yearFirst && createUtcDate(Number(yearFirst[1]), Number(yearFirst[2]) - 1, Number(yearFirst[3]));
}

/** Returns the milliseconds from midnight UTC of the date in `text`. */
function parseTimeOfDay(text: string): number {
  const match = TIME_OF_DAY.exec(text);
  if (!match) return NOON_MS;
  const [, hour, minute, second = 0, meridiem, zoneName, offsetSign, offsetHour, offsetMinute = 0] = match;
  const afternoonHours = meridiem?.toLowerCase() === 'pm' ? 12 : 0;
  const hours = meridiem ? (Number(hour) % 12) + afternoonHours : Number(hour);
  const offsetMinutes = offsetSign
    ? Number(offsetSign + offsetHour) * 60 + Number(offsetSign + offsetMinute)
    : (ZONE_OFFSETS_H[zoneName.toUpperCase()] ?? 0) * 60;
  return ((hours * 60 + Number(minute) - offsetMinutes) * 60 + Number(second)) * 1000;
}

/**
 * Reads RFC 822 and ISO 8601 dates with their usual mistakes, or returns null. `Date.parse` is avoided
 * because Hermes rejects many forms that V8 accepts, and both read a missing zone as local time.
 */
export function parseFeedDate(text: string): number | null {
  const date = parseCalendarDate(text);
  return date === null ? null : date + parseTimeOfDay(text);
}
