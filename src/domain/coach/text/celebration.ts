import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { getDayKey } from '@/utils/dayKey';
import { formatCount } from '@/utils/formatCount';
import { formatShortDate } from '@/utils/formatDate';
import { formatDistance } from '@/utils/formatDistance';
import { formatDuration, formatTimer } from '@/utils/formatDuration';
import { calculateSum } from '@/utils/math';
import { capitalizeText } from '@/utils/text';
import { isVeryShortRun } from '../../history/runFigures';
import { SESSION_NAMES } from '../../workout/types';
import type { FinishedRun } from '../finishedRun';
import { hasCoveredWorkout } from '../sessionType';
import type { Achievement, CoachContext } from '../types';
import { selectVariant, spellNumber } from './wording';

/** A smaller gain is within the GPS error of two runs of the same route. */
const MIN_DISTANCE_GAIN_M = 200;
const COMPLETED_WORKOUT_FRACTION = 0.9;
const MAX_HEADLINE_ROUTE_NAME_LENGTH = 20;

type Celebration = Achievement & { headline: string };

function describeRun(run: FinishedRun, { units }: CoachContext): string {
  return `${formatDistance(run.distanceM, units)} in ${formatDuration(run.movingTimeS)}`;
}

function celebrateFirstRun(run: FinishedRun, context: CoachContext): Celebration | null {
  if (run.previousBests.longestDistanceM !== null) return null;
  return {
    kind: 'first_run',
    headline: 'First run done!',
    detail: `${describeRun(run, context)}. Everything builds from here.`,
  };
}

function celebrateLongestRun(run: FinishedRun, { units }: CoachContext): Celebration | null {
  const gainM = run.distanceM - (run.previousBests.longestDistanceM ?? 0);
  if (gainM < MIN_DISTANCE_GAIN_M) return null;
  return {
    kind: 'longest_run',
    headline: 'Your longest run yet!',
    detail: `${formatDistance(run.distanceM, units)} beats your previous best by ${formatDistance(gainM, units)}.`,
  };
}

function celebrateRouteRecord(run: FinishedRun, { now }: CoachContext): Celebration | null {
  const { routeBest } = run.previousBests;
  if (!routeBest || !run.isRouteCompleted || run.routeName === null) return null;
  const gainS = Math.floor(routeBest.movingTimeS - run.movingTimeS);
  if (gainS < 1) return null;
  const gain = gainS < 60 ? formatCount(gainS, 'second') : formatTimer(gainS);
  const isNameShort = run.routeName.length <= MAX_HEADLINE_ROUTE_NAME_LENGTH;
  return {
    kind: 'route_record',
    headline: isNameShort ? `Fastest ${run.routeName} yet!` : 'Your best on this route!',
    detail: `${gain} quicker than on ${formatShortDate(routeBest.startedAt, now)}.`,
  };
}

function celebrateCompletedPlan(run: FinishedRun, context: CoachContext): Celebration | null {
  const workout = run.startedWorkout ?? run.plannedWorkout;
  if (workout?.type !== run.sessionType) return null;
  if (!hasCoveredWorkout(run.movingTimeS, workout, COMPLETED_WORKOUT_FRACTION)) return null;
  const name = SESSION_NAMES[workout.type];
  return {
    kind: 'plan_completed',
    headline: selectVariant(getDayKey(context.now), [
      `${name} done!`,
      `${name} in the bag!`,
      `${name} ticked off!`,
    ]),
    detail: `Plan complete: ${describeRun(run, context)}.`,
  };
}

function celebrateWeeklyTotal(run: FinishedRun, { runs, units }: CoachContext): Celebration | null {
  const weekStart = startOfISOWeek(run.endedAt).getTime();
  const weekRuns = runs.filter(({ endedAt }) => endedAt >= weekStart && endedAt <= run.endedAt);
  if (weekRuns.length < 2) return null;
  const totalM = calculateSum(weekRuns.map(({ distanceM }) => distanceM));
  return {
    kind: 'weekly_total',
    headline: `${formatDistance(totalM, units)} this week!`,
    detail: `${capitalizeText(spellNumber(weekRuns.length))} runs since Monday. It all adds up.`,
  };
}

function celebrateFinish(run: FinishedRun, context: CoachContext): Celebration {
  return {
    kind: 'run_finished',
    headline: selectVariant(getDayKey(context.now), [
      'Another one in the bank!',
      'Nicely done!',
      'Good running!',
    ]),
    detail: `${describeRun(run, context)} for your first run of the week.`,
  };
}

/** Celebrates the rarest fact that is true of `run`. `context.runs` contains `run`. */
export function createCelebration(run: FinishedRun, context: CoachContext): Celebration {
  if (isVeryShortRun(run)) {
    return {
      kind: 'run_finished',
      headline: 'Short and sweet',
      detail: 'Getting out of the door is the hard part.',
    };
  }
  return (
    celebrateFirstRun(run, context) ??
    celebrateLongestRun(run, context) ??
    celebrateRouteRecord(run, context) ??
    celebrateCompletedPlan(run, context) ??
    celebrateWeeklyTotal(run, context) ??
    celebrateFinish(run, context)
  );
}
