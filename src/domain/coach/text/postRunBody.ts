import type { FinishedRun } from '../finishedRun';
import type { PlanDecision } from '../planSelection';
import type { CoachContext, Plan } from '../types';
import { describeHardSessions, describeVeryLongRun } from './morningBody';
import { describePenalties, type Readiness } from './readinessSentence';
import { capitalizeText, selectVariant } from './wording';

const NEXT_STEPS: Record<Plan, string[]> = {
  rest: [
    'Plan on a day off tomorrow and let the work sink in.',
    'Expect a rest day tomorrow. That is when you get fitter.',
  ],
  easy: [
    'Keep the next run easy, so that this one has time to pay off.',
    'An easy run is the right way to follow it.',
  ],
  tempo: [
    "With the week's long run done, a tempo run is next, once your legs feel fresh.",
    'Your long run is done for the week, so a tempo run is next, as soon as your legs feel fresh.',
  ],
  intervals: ['Intervals are next, once your legs feel fresh.'],
  long: [
    'A long run is due, so that comes next, once your legs feel fresh.',
    "You're due a long run, so make that the next one when your legs feel fresh.",
  ],
};

/** Names the other penalties when the run is not the only one. */
function describeScore(readiness: Readiness): string {
  const { hrv, sleep, restingHr, recentRuns } = readiness.inputs;
  const hasOtherPenalty =
    recentRuns.count > 1 || [hrv, sleep, restingHr].some((input) => input && input.contribution < 0);
  return hasOtherPenalty
    ? `${capitalizeText(describePenalties(readiness))}, which puts your readiness at ${readiness.readinessScore}.`
    : `With this run counted, your readiness is ${readiness.readinessScore}.`;
}

export function createPostRunBody(
  decision: PlanDecision,
  readiness: Readiness,
  run: FinishedRun,
  context: CoachContext,
): string {
  switch (decision.reason) {
    case 'recovery_limit': {
      const nextStep = decision.plan === 'rest' ? 'take tomorrow off' : 'go no harder than easy until then';
      return `${describeVeryLongRun(decision.veryLongRun, context)}. Legs need at least 48 hours after an effort like that, so ${nextStep}.`;
    }
    case 'hard_session_limit': {
      const opening =
        run.endedAt === readiness.inputs.hardSessions.lastEndedAt ? 'This run makes' : "You've done";
      const nextRun = decision.plan === 'long' ? 'long and relaxed' : 'an easy one';
      return `${opening} ${describeHardSessions(decision.hardSessionCount)}. Even with your readiness at ${readiness.readinessScore}, the next run is ${nextRun}.`;
    }
    case 'readiness':
      return `${describeScore(readiness)} ${selectVariant(readiness.dayKey, NEXT_STEPS[decision.plan])}`;
  }
}
