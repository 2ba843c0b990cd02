import { addDaysToKey, getDayKey, getDayStart } from '@/utils/dayKey';
import { calculateRecentSpeedMps } from '../run/recentSpeed';
import type { FinishedRun } from './finishedRun';
import { selectPlan, type PlanDecision } from './planSelection';
import { calculateReadiness, collectInputs } from './readiness';
import { filterRunsInWindow, RUN_HISTORY_WINDOW_MS } from './runHistory';
import { createCelebration } from './text/celebration';
import { createMorningBody } from './text/morningBody';
import { createMorningHeadline } from './text/morningHeadline';
import { createPlanTips } from './text/planTips';
import { createPostRunBody } from './text/postRunBody';
import { createRecoveryTips } from './text/recoveryTips';
import type { CoachAdvice, CoachContext, CoachInputs, Plan } from './types';
import {
  createWorkout,
  estimateDistanceM,
  getDurationScale,
  getMainStep,
  getWorkoutDurationS,
} from './workouts';

type WorkoutFields = Pick<CoachAdvice, 'workout' | 'durationMin' | 'distanceM' | 'hrZone'>;
type PlanFields = WorkoutFields &
  Pick<CoachAdvice, 'dayKey' | 'createdAt' | 'inputs' | 'readinessScore' | 'plan'>;

function createWorkoutFields(plan: Plan, inputs: CoachInputs, context: CoachContext): WorkoutFields {
  if (plan === 'rest') return { workout: null, durationMin: null, distanceM: null, hrZone: null };
  const workout = createWorkout(plan, getDurationScale(inputs.vo2Max), context);
  const recentRuns = filterRunsInWindow(context.runs, context.now, RUN_HISTORY_WINDOW_MS);
  return {
    workout,
    durationMin: getWorkoutDurationS(workout) / 60,
    distanceM: estimateDistanceM(workout, calculateRecentSpeedMps(recentRuns)),
    hrZone: getMainStep(workout).hrZone,
  };
}

function evaluateRules(
  context: CoachContext,
  planTime: number,
): { decision: PlanDecision; fields: PlanFields } {
  const inputs = collectInputs(context);
  const readinessScore = calculateReadiness(inputs);
  const decision = selectPlan(readinessScore, context.runs, planTime);
  const fields = {
    dayKey: getDayKey(context.now),
    createdAt: context.now,
    inputs,
    readinessScore,
    plan: decision.plan,
    ...createWorkoutFields(decision.plan, inputs, context),
  };
  return { decision, fields };
}

export function createMorningAdvice(context: CoachContext): CoachAdvice {
  const { decision, fields } = evaluateRules(context, context.now);
  return {
    ...fields,
    kind: 'morning',
    basisRunId: null,
    headline: createMorningHeadline(decision, fields.dayKey),
    body: createMorningBody(decision, fields, context),
    tips: createPlanTips(fields.plan, fields.dayKey),
    achievement: null,
  };
}

/**
 * `previousContext` does not contain `run`. The plan is for tomorrow at the earliest, so the limits on
 * past sessions are evaluated at the next midnight.
 */
export function createPostRunAdvice(previousContext: CoachContext, run: FinishedRun): CoachAdvice {
  const context = { ...previousContext, runs: [...previousContext.runs, run] };
  const nextMidnight = getDayStart(addDaysToKey(getDayKey(context.now), 1));
  const { decision, fields } = evaluateRules(context, nextMidnight);
  const { headline, ...achievement } = createCelebration(run, context);
  return {
    ...fields,
    kind: 'post_run',
    basisRunId: run.id,
    headline,
    body: createPostRunBody(decision, fields, run, context),
    tips: createRecoveryTips(run, fields.inputs, context),
    achievement,
  };
}
