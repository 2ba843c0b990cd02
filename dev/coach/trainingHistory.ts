import { addMinutes } from 'date-fns/addMinutes';
import { isWeekend } from 'date-fns/isWeekend';
import type { Queries } from '@/database/database';
import { insertActiveMessage } from '@/database/repositories/coachMessages';
import { findRoute } from '@/database/repositories/routes';
import { insertRun } from '@/database/repositories/runs';
import { createMorningAdvice, createPostRunAdvice } from '@/domain/coach/advice';
import { isHardSession } from '@/domain/coach/runHistory';
import type { CoachAdvice, CoachContext, CoachRun } from '@/domain/coach/types';
import { getMaxHeartRate } from '@/domain/profile/heartRateZones';
import type { Route } from '@/domain/routes/types';
import type { Services } from '@/services';
import { loadFinishedRun } from '@/services/coach/postRun';
import { addDaysToKey, getDayKey, getDayStart } from '@/utils/dayKey';
import { DEMO_PROFILE } from '../demoProfile';
import { DEMO_DAY_COUNT } from '../health/profileSamples';
import { createDemoRun } from './demoRun';

const WAKE_MINUTE = 6 * 60 + 45;
const WEEKEND_RUN_MINUTE = 9 * 60;
const WEEKDAY_RUN_MINUTE = 17 * 60 + 30;
const CURRENT_SPEED_MPS = 2.8;
const DAILY_SPEED_GAIN_MPS = 0.004;

interface DemoDay {
  ageDays: number;
  dayStart: number;
  context: CoachContext;
  routes: Route[];
  createId: () => string;
}

/** Returns a time shortly after `minuteOfDay` that differs from day to day. */
function getTimeOfDay({ ageDays, dayStart }: DemoDay, minuteOfDay: number): number {
  return addMinutes(dayStart, minuteOfDay + ((ageDays * 17) % 40)).getTime();
}

/** The demo runner trains about four days a week, and leaves a hard session of the last week for today. */
function isRunSkipped({ plan, inputs }: CoachAdvice, ageDays: number): boolean {
  if (isHardSession(plan) && ageDays <= 7 && inputs.hardSessions.count > 0) return true;
  const maxRecentRunCount = plan === 'easy' && ageDays % 3 !== 0 ? 0 : 1;
  return inputs.recentRuns.count > maxRecentRunCount;
}

/** Alternates between the two routes that are closest to `distanceM`. */
function selectRoute({ routes, ageDays }: DemoDay, distanceM: number): Route {
  const getDeviationM = (route: Route): number => Math.abs(route.distanceM - distanceM);
  const candidates = [...routes]
    .sort((first, second) => getDeviationM(first) - getDeviationM(second))
    .slice(0, 2);
  return candidates[ageDays % candidates.length];
}

/** Stores the day's messages and its run, and returns that run. */
async function seedDay(transaction: Queries, day: DemoDay): Promise<CoachRun | null> {
  const { ageDays, dayStart, createId } = day;
  const advice = createMorningAdvice({ ...day.context, now: getTimeOfDay(day, WAKE_MINUTE) });
  await insertActiveMessage(transaction, createId(), advice);
  if (!advice.workout || advice.distanceM === null || isRunSkipped(advice, ageDays)) return null;

  const { run, trace } = createDemoRun({
    id: createId(),
    workout: advice.workout,
    route: selectRoute(day, advice.distanceM),
    startedAt: getTimeOfDay(day, isWeekend(dayStart) ? WEEKEND_RUN_MINUTE : WEEKDAY_RUN_MINUTE),
    speedMps: CURRENT_SPEED_MPS - ageDays * DAILY_SPEED_GAIN_MPS + 0.06 * Math.sin(ageDays),
  });
  const context = { ...day.context, now: run.endedAt };
  const finishedRun = await loadFinishedRun(transaction, { run, trace }, context);
  await insertRun(transaction, { ...run, sessionType: finishedRun.sessionType }, trace);
  await insertActiveMessage(transaction, createId(), createPostRunAdvice(context, finishedRun));
  return finishedRun;
}

/** Replays six weeks through the rule engine, with a runner who follows its plans along the saved routes. */
export async function seedTrainingHistory(services: Services): Promise<void> {
  const { clock, createId } = services.adapters;
  const now = clock.now();
  const today = getDayKey(now);
  const summaries = await services.routes.listRoutes();
  const loadedRoutes = await Promise.all(summaries.map(({ id }) => findRoute(services.database.queries, id)));
  const routes = loadedRoutes.filter((route) => route !== null);
  const samples = await services.health.listSamples(addDaysToKey(today, -DEMO_DAY_COUNT), today);
  const runs: CoachRun[] = [];
  const context = {
    now,
    samples,
    runs,
    maxHr: getMaxHeartRate(DEMO_PROFILE, now),
    units: DEMO_PROFILE.units,
  };

  await services.database.runTransaction(async (transaction) => {
    for (let ageDays = DEMO_DAY_COUNT; ageDays > 0; ageDays--) {
      const dayStart = getDayStart(addDaysToKey(today, -ageDays));
      const run = await seedDay(transaction, { ageDays, dayStart, context, routes, createId });
      if (run) runs.push(run);
    }
  });
}
