import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { addDaysToKey, getDayKey, type DayKey } from '@/utils/dayKey';
import { calculateSum } from '@/utils/math';
import type { Run } from '../recording/types';

const DAYS_PER_WEEK = 7;

type RunTotals = Pick<Run, 'startedAt' | 'endedAt' | 'distanceM' | 'movingTimeS'>;

export interface DayDistance {
  dayKey: DayKey;
  distanceM: number;
}

export interface WeekSummary {
  /** Monday to Sunday. */
  days: DayDistance[];
  runCount: number;
  distanceM: number;
  movingTimeS: number;
}

function sumDistanceM(runs: readonly RunTotals[]): number {
  return calculateSum(runs.map((run) => run.distanceM));
}

/** Totals the calendar week that contains `now`. As for the coach, a run counts on the day that it ended. */
export function summarizeWeek(runs: readonly RunTotals[], now: number): WeekSummary {
  const weekStart = startOfISOWeek(now).getTime();
  const getEndTime = (run: RunTotals): number => run.endedAt ?? run.startedAt;
  const recentRuns = runs.filter((run) => getEndTime(run) >= weekStart);
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const dayKey = addDaysToKey(getDayKey(weekStart), index);
    return { dayKey, runs: recentRuns.filter((run) => getDayKey(getEndTime(run)) === dayKey) };
  });
  const weekRuns = days.flatMap((day) => day.runs);

  return {
    days: days.map((day) => ({ dayKey: day.dayKey, distanceM: sumDistanceM(day.runs) })),
    runCount: weekRuns.length,
    distanceM: sumDistanceM(weekRuns),
    movingTimeS: calculateSum(weekRuns.map((run) => run.movingTimeS)),
  };
}
