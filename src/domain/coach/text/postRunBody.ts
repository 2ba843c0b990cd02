import { capitalizeText } from '@/utils/text';
import type { SessionType } from '../../workout/types';
import type { FinishedRun } from '../finishedRun';
import type { PlanDecision } from '../planSelection';
import { isHardSession } from '../runHistory';
import type { CoachContext, Plan } from '../types';
import { listFactors, type Readiness } from './factors';
import { describeHardSessions, describeVeryLongRun } from './morningBody';
import { joinFactors } from './readinessSentence';
import { selectVariant } from './wording';

const SESSION_REMARKS: Record<SessionType, string[]> = {
  easy: [
    'Easy runs like this are what fitness is built on.',
    'Consistency counts for more than any single session, and you showed up.',
    'Every easy run makes the hard ones feel a little lighter.',
  ],
  tempo: [
    'Runs like this teach you to hold a strong pace for longer.',
    'Tempo work is what makes race pace feel comfortable.',
  ],
  intervals: [
    'Fast intervals raise the ceiling for every other pace.',
    'That was the hardest kind of session, and it is behind you.',
  ],
  long: [
    'Time on your feet is what carries you through the end of a race.',
    'Long runs build the endurance that the rest depends on.',
  ],
};

/** The next morning's inputs can change the plan, so none of these is a promise. */
const NEXT_STEPS: Record<Plan, string[]> = {
  rest: ['pencil in a day off for tomorrow', 'tomorrow looks like a rest day'],
  easy: ['plan on keeping the next one easy', 'the next run should be a gentle one'],
  tempo: ["with the week's long run done, a tempo run is next, once your legs feel fresh"],
  intervals: ['intervals are next, once your legs feel fresh'],
  long: [
    'a long run is due next, once your legs feel fresh',
    "you're due a long run as soon as your legs feel fresh",
  ],
};

/** Gives the penalties as the reason for rest or an easy run, unless the run itself is the only one. */
function describeNextStep(plan: Plan, readiness: Readiness): string {
  const nextStep = selectVariant(readiness.dayKey, NEXT_STEPS[plan]);
  const penalties = listFactors(readiness).filter(({ contribution }) => contribution < 0);
  const hasOtherPenalty = penalties.length > 1 || readiness.inputs.recentRuns.count > 1;
  return hasOtherPenalty && (plan === 'rest' || plan === 'easy')
    ? `With ${joinFactors(penalties, 'nounPhrase')}, ${nextStep}.`
    : `${capitalizeText(nextStep)}.`;
}

export function createPostRunBody(
  decision: PlanDecision,
  readiness: Readiness,
  run: FinishedRun,
  context: CoachContext,
): string {
  const remark = selectVariant(readiness.dayKey, SESSION_REMARKS[run.sessionType]);
  switch (decision.reason) {
    case 'recovery_limit': {
      const effort = describeVeryLongRun(decision.veryLongRun, context);
      const nextStep =
        decision.plan === 'rest' ? 'plan on a day off tomorrow' : 'go no harder than easy until then';
      return `${effort}. Legs need at least 48 hours after an effort like that, so ${nextStep}.`;
    }
    case 'hard_session_limit': {
      const nextRun = decision.plan === 'long' ? 'long and relaxed' : 'an easy one';
      return `${remark} You've done ${describeHardSessions(decision.hardSessionCount)}, so the next run is ${nextRun}.`;
    }
    case 'readiness':
      return isHardSession(run.sessionType) && decision.plan === 'tempo'
        ? `${remark} There is room for one more hard session, but wait until your legs feel fresh.`
        : `${remark} ${describeNextStep(decision.plan, readiness)}`;
  }
}
