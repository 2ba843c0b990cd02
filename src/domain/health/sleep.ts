import { getDayKey, type DayKey } from '@/utils/dayKey';
import { createSample } from './dailySamples';
import type { HealthSample, SleepInterval } from './types';

/** A longer time awake ends a sleep session. */
const MAX_AWAKE_GAP_MS = 3 * 3_600_000;
/** A short session that ends this late is a nap. A long one is the main sleep of a shift worker. */
const NAP_EARLIEST_END_HOUR = 12;
const MAX_NAP_MS = 3 * 3_600_000;

interface SleepSession {
  endTime: number;
  /** The length of the union of the session's intervals. */
  asleepMs: number;
  sources: Set<string>;
}

function groupIntoSessions(intervals: readonly SleepInterval[]): SleepSession[] {
  const sortedIntervals = intervals
    .filter(({ startTime, endTime }) => endTime > startTime)
    .sort((first, second) => first.startTime - second.startTime);

  const sessions: SleepSession[] = [];
  for (const { startTime, endTime, source } of sortedIntervals) {
    const session = sessions.at(-1);
    if (session && startTime - session.endTime <= MAX_AWAKE_GAP_MS) {
      session.asleepMs += Math.max(0, endTime - Math.max(startTime, session.endTime));
      session.endTime = Math.max(session.endTime, endTime);
      session.sources.add(source);
    } else {
      sessions.push({ endTime, asleepMs: endTime - startTime, sources: new Set([source]) });
    }
  }
  return sessions;
}

function isNap({ endTime, asleepMs }: SleepSession): boolean {
  return asleepMs <= MAX_NAP_MS && new Date(endTime).getHours() >= NAP_EARLIEST_END_HOUR;
}

/** Returns one sample per local wake date: the longest session that ended on it, unless that is a nap. */
export function summarizeSleep(intervals: readonly SleepInterval[]): HealthSample[] {
  const nights = new Map<DayKey, SleepSession>();
  for (const session of groupIntoSessions(intervals)) {
    if (isNap(session)) continue;
    const date = getDayKey(session.endTime);
    if (session.asleepMs > (nights.get(date)?.asleepMs ?? 0)) nights.set(date, session);
  }
  return [...nights].map(([date, { asleepMs, sources }]) =>
    createSample({
      kind: 'sleep_minutes',
      value: Math.round(asleepMs / 60_000),
      date,
      source: [...sources].sort().join(', '),
    }),
  );
}
