import { getDayStart } from '@/utils/dayKey';
import { formatDuration } from '@/utils/formatDuration';
import type { CoachAdvice } from '../types';
import { describeRecentDay, selectVariant, spellNumber } from './wording';

export type Readiness = Pick<CoachAdvice, 'dayKey' | 'inputs' | 'readinessScore'>;

/** One input in words. */
export interface Factor {
  /** With 0, the input fell just short of its bonus. */
  contribution: number;
  /** "you slept only 5h 20m" */
  clause: string;
  /** "5h 20m of sleep" */
  nounPhrase: string;
}

function listHrvClauses(contribution: number, value: number, average: number): string[] {
  if (contribution === 0) return [`your HRV of ${value} ms is just under your weekly average`];
  if (value === average) return [`your HRV is holding at your weekly average of ${average} ms`];
  return contribution > 0
    ? [
        `your HRV of ${value} ms is above your weekly average of ${average}`,
        `your HRV is up to ${value} ms from a weekly average of ${average}`,
      ]
    : [
        `your HRV of ${value} ms is well below your weekly average of ${average}`,
        `your HRV has dropped to ${value} ms from a weekly average of ${average}`,
      ];
}

function describeHrv({ inputs: { hrv }, dayKey }: Readiness): Factor | null {
  if (!hrv || hrv.baseline === null) return null;
  const value = Math.round(hrv.value);
  return {
    contribution: hrv.contribution,
    clause: selectVariant(dayKey, listHrvClauses(hrv.contribution, value, Math.round(hrv.baseline))),
    nounPhrase: `an HRV of ${hrv.contribution < 0 ? 'only ' : ''}${value} ms`,
  };
}

function listSleepClauses(contribution: number, duration: string): string[] {
  if (contribution === 0) return [`your ${duration} of sleep fell short of seven hours`];
  return contribution > 0
    ? [`you slept a solid ${duration}`, `you got a full ${duration} of sleep`, `you slept ${duration}`]
    : [`you slept only ${duration}`, `you got just ${duration} of sleep`];
}

function describeSleep({ inputs: { sleep }, dayKey }: Readiness): Factor | null {
  if (!sleep) return null;
  const duration = formatDuration(sleep.value * 60);
  return {
    contribution: sleep.contribution,
    clause: selectVariant(dayKey, listSleepClauses(sleep.contribution, duration)),
    nounPhrase: `${sleep.contribution < 0 ? 'just ' : ''}${duration} of sleep`,
  };
}

function describeRestingHr({ inputs: { restingHr }, dayKey }: Readiness): Factor | null {
  if (!restingHr || restingHr.baseline === null || restingHr.contribution === 0) return null;
  const baseline = Math.round(restingHr.baseline);
  const excess = `${Math.round(restingHr.value) - baseline} beats above your usual ${baseline}`;
  const subject =
    restingHr.date === dayKey ? 'your resting heart rate is' : "yesterday's resting heart rate was";
  return {
    contribution: restingHr.contribution,
    clause: `${subject} ${excess}`,
    nounPhrase: `a resting heart rate ${excess}`,
  };
}

function describeRecentRuns({ inputs: { recentRuns }, dayKey }: Readiness): Factor | null {
  const { count, contribution, lastEndedAt } = recentRuns;
  if (lastEndedAt === null) return null;
  if (count > 1) {
    const clause = `you've run ${count === 2 ? 'twice' : `${spellNumber(count)} times`} in 48 hours`;
    return { contribution, clause, nounPhrase: `${spellNumber(count)} runs in 48 hours` };
  }
  const nounPhrase = `your run ${describeRecentDay(lastEndedAt, getDayStart(dayKey))}`;
  const clause = selectVariant(dayKey, [
    `${nounPhrase} is still in your legs`,
    "it's been less than 48 hours since your last run",
    `you're still recovering from ${nounPhrase}`,
    'your legs have had less than 48 hours off',
  ]);
  return { contribution, clause, nounPhrase };
}

/** Returns the inputs that had a part in the score, from the lowest contribution to the highest. */
export function listFactors(readiness: Readiness): Factor[] {
  return [describeSleep, describeHrv, describeRestingHr, describeRecentRuns]
    .flatMap((describeInput) => describeInput(readiness) ?? [])
    .sort((first, second) => first.contribution - second.contribution);
}
