import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDistance } from '@/utils/formatDistance';
import { formatDuration } from '@/utils/formatDuration';
import { MAX_HARD_SESSION_COUNT, type PlanDecision } from '../planSelection';
import { getReadinessBand } from '../readiness';
import { filterRunsInWindow, RUN_HISTORY_WINDOW_MS } from '../runHistory';
import type { CoachContext, CoachRun, Plan } from '../types';
import type { Readiness } from './factors';
import { describeReadiness } from './readinessSentence';
import { describeRecentDay, selectVariant, spellNumber } from './wording';

/** Each follows the sentence of `describeReadiness`. */
const CONCLUSIONS: Record<Plan, string[]> = {
  rest: [
    'A day off will do more for your fitness than any run.',
    'Skip the run and let your body catch up.',
    'Take the day off, and your next run will be better for it.',
  ],
  easy: [
    'An easy run keeps you moving without adding fatigue.',
    'Run gently and save the harder work for a fresher day.',
    'A relaxed run is all the training you need today.',
  ],
  tempo: [
    "With the week's long run done, there is room to push.",
    'Your long run is done, so today is for pace.',
    "With your long run behind you, it's time for quality.",
  ],
  intervals: [
    'Readiness gets no higher than this, so spend it on speed.',
    "Add fresh legs, and you're as ready for speed as you can be.",
    'Days like this are when fast running pays off most.',
  ],
  long: [
    'With no long run in the last seven days, endurance comes first.',
    "You haven't run long in the last seven days, and today you have the energy for it.",
    "Put that energy into a long run, as you haven't had one in the last seven days.",
  ],
};

/** Explains an easy run when no input changed the score. */
function explainFromHistory({ dayKey }: Readiness, { runs, now }: CoachContext): string {
  const lastRun = filterRunsInWindow(runs, now, RUN_HISTORY_WINDOW_MS).at(0);
  if (!lastRun) {
    return selectVariant(dayKey, [
      'An easy run is the best place to start. Every run you save helps to shape the next plan.',
      'All good training is built on easy running, so start there. Save the run, and the next plan builds on it.',
    ]);
  }
  const ageDays = differenceInCalendarDays(now, lastRun.endedAt);
  const conclusion = selectVariant(dayKey, [
    'An easy run picks up where you left off.',
    'A relaxed run builds your base and leaves you wanting more.',
    'Ease back in and enjoy it.',
  ]);
  return `Your last run was ${spellNumber(ageDays)} days ago, so your legs should be fresh. ${conclusion}`;
}

/** "You ran 42.2 km in 3h 50m yesterday" */
export function describeVeryLongRun(run: CoachRun, { now, units }: CoachContext): string {
  const day = describeRecentDay(run.endedAt, now);
  return `You ran ${formatDistance(run.distanceM, units)} in ${formatDuration(run.movingTimeS)} ${day}`;
}

/** "two hard sessions in seven days, which is the limit" */
export function describeHardSessions(count: number): string {
  const limit =
    count === MAX_HARD_SESSION_COUNT
      ? 'which is the limit'
      : `and ${spellNumber(MAX_HARD_SESSION_COUNT)} is the limit`;
  return `${spellNumber(count)} hard sessions in seven days, ${limit}`;
}

function explainRecoveryLimit(veryLongRun: CoachRun, readiness: Readiness, context: CoachContext): string {
  const effort = describeVeryLongRun(veryLongRun, context);
  const band = getReadinessBand(readiness.readinessScore);
  if (band !== 'rest') {
    const subject = band === 'easy' ? 'Legs' : 'Whatever the score says, legs';
    return `${effort}. ${subject} need at least 48 hours after an effort like that, so go no harder than easy. If they are sore, walk instead.`;
  }
  // When `effort` has named the only recent run, the summary does not repeat it.
  const { inputs } = readiness;
  const recentRuns =
    inputs.recentRuns.count > 1 ? inputs.recentRuns : { count: 0, lastEndedAt: null, contribution: 0 };
  const summary = describeReadiness({ ...readiness, inputs: { ...inputs, recentRuns } });
  return `${effort}, and it shows. ${summary} You have earned a day off.`;
}

export function createMorningBody(
  decision: PlanDecision,
  readiness: Readiness,
  context: CoachContext,
): string {
  if (decision.reason === 'recovery_limit')
    return explainRecoveryLimit(decision.veryLongRun, readiness, context);

  const summary = describeReadiness(readiness);
  if (summary === null) return explainFromHistory(readiness, context);
  if (decision.reason === 'hard_session_limit') {
    const conclusion =
      decision.plan === 'long' ? 'Put the energy into a long, relaxed run' : 'Today stays easy';
    return `${summary} You could go faster, but you've done ${describeHardSessions(decision.hardSessionCount)}. ${conclusion}.`;
  }
  return `${summary} ${selectVariant(readiness.dayKey, CONCLUSIONS[decision.plan])}`;
}
