import { formatDuration } from '@/utils/formatDuration';
import { BAND_MIN_SCORES } from '../readiness';
import type { CoachAdvice } from '../types';
import { capitalizeText, selectVariant, spellNumber } from './wording';

export type Readiness = Pick<CoachAdvice, 'dayKey' | 'inputs' | 'readinessScore'>;

/** A clause about one input. With a contribution of 0, the input fell just short of its bonus. */
interface Factor {
  clause: string;
  contribution: number;
}

const MAX_DECIDING_FACTOR_COUNT = 2;

function describeHrv({ inputs: { hrv }, dayKey }: Readiness): Factor | null {
  if (!hrv || hrv.baseline === null) return null;
  const { contribution } = hrv;
  const value = Math.round(hrv.value);
  const average = Math.round(hrv.baseline);
  if (contribution === 0)
    return { contribution, clause: `your HRV of ${value} ms is just under your weekly average` };
  if (value === average)
    return { contribution, clause: `your HRV is holding at your weekly average of ${average} ms` };
  const variants =
    contribution > 0
      ? [
          `your HRV of ${value} ms is above your weekly average of ${average}`,
          `your HRV is up at ${value} ms from a weekly average of ${average}`,
        ]
      : [
          `your HRV of ${value} ms is well below your weekly average of ${average}`,
          `your HRV has dropped to ${value} ms from a weekly average of ${average}`,
        ];
  return { contribution, clause: selectVariant(dayKey, variants) };
}

function describeSleep({ inputs: { sleep }, dayKey }: Readiness): Factor | null {
  if (!sleep) return null;
  const { contribution } = sleep;
  const duration = formatDuration(sleep.value * 60);
  if (contribution === 0) return { contribution, clause: `your ${duration} of sleep was a little short` };
  const variants =
    contribution > 0
      ? [`you slept a solid ${duration}`, `you got a full ${duration} of sleep`, `you slept ${duration}`]
      : [
          `you slept only ${duration}`,
          `you got just ${duration} of sleep`,
          `you had only ${duration} of sleep`,
        ];
  return { contribution, clause: selectVariant(dayKey, variants) };
}

function describeRestingHr({ inputs: { restingHr }, dayKey }: Readiness): Factor | null {
  if (!restingHr || restingHr.baseline === null || restingHr.contribution === 0) return null;
  const baseline = Math.round(restingHr.baseline);
  const subject =
    restingHr.date === dayKey ? 'your resting heart rate is' : "yesterday's resting heart rate was";
  const clause = `${subject} ${Math.round(restingHr.value) - baseline} beats above your usual ${baseline}`;
  return { contribution: restingHr.contribution, clause };
}

function describeRecentRuns({ inputs: { recentRuns } }: Readiness): Factor | null {
  const { count, contribution } = recentRuns;
  if (count === 0) return null;
  if (count === 1) return { contribution, clause: 'your last run is still in your legs' };
  const frequency = count === 2 ? 'twice' : `${spellNumber(count)} times`;
  return { contribution, clause: `you've run ${frequency} in 48 hours` };
}

/** Returns the factors from the lowest contribution to the highest. */
function listFactors(readiness: Readiness): Factor[] {
  return [describeHrv, describeSleep, describeRestingHr, describeRecentRuns]
    .flatMap((describeInput) => describeInput(readiness) ?? [])
    .sort((first, second) => first.contribution - second.contribution);
}

function joinClauses(factors: Factor[]): string {
  return factors
    .slice(0, MAX_DECIDING_FACTOR_COUNT)
    .map((factor) => factor.clause)
    .join(' and ');
}

/** Returns the clauses about the largest penalties, or an empty string when there is none. */
export function describePenalties(readiness: Readiness): string {
  return joinClauses(listFactors(readiness).filter((factor) => factor.contribution < 0));
}

/** Names the inputs that decided the score and the strongest one against it. Null when none had a part. */
export function describeReadiness(readiness: Readiness): string | null {
  const factors = listFactors(readiness);
  if (factors.length === 0) return null;
  const bonuses = factors.filter((factor) => factor.contribution > 0).reverse();

  if (readiness.readinessScore >= BAND_MIN_SCORES.steady) {
    const penalties = describePenalties(readiness);
    return capitalizeText(
      penalties ? `${penalties}, but ${joinClauses(bonuses)}.` : `${joinClauses(bonuses)}.`,
    );
  }
  const limits = joinClauses(factors.filter((factor) => factor.contribution <= 0));
  return capitalizeText(bonuses.length > 0 ? `${bonuses[0].clause}, but ${limits}.` : `${limits}.`);
}
