import { capitalizeText } from '@/utils/text';
import { BAND_MIN_SCORES } from '../readiness';
import { listFactors, type Factor, type Readiness } from './factors';
import { selectVariant } from './wording';

const MAX_JOINED_FACTOR_COUNT = 2;

/** Joins the `form` of the first two `factors` with "and". */
export function joinFactors(factors: Factor[], form: 'clause' | 'nounPhrase'): string {
  return factors
    .slice(0, MAX_JOINED_FACTOR_COUNT)
    .map((factor) => factor[form])
    .join(' and ');
}

/** Names the inputs that decided the score, and those that they outweighed. Null when none had a part. */
export function describeReadiness(readiness: Readiness): string | null {
  const factors = listFactors(readiness);
  if (factors.length === 0) return null;
  const penalties = factors.filter(({ contribution }) => contribution < 0);
  const bonuses = factors.filter(({ contribution }) => contribution > 0).reverse();

  if (readiness.readinessScore >= BAND_MIN_SCORES.steady) {
    const sentence = `${capitalizeText(joinFactors(bonuses, 'clause'))}.`;
    if (penalties.length === 0) return sentence;
    const verb = selectVariant(readiness.dayKey, ['outweighs', 'makes up for']);
    return `${sentence} That ${verb} ${joinFactors(penalties, 'nounPhrase')}.`;
  }
  const limits = joinFactors(penalties.length > 0 ? penalties : factors, 'clause');
  return capitalizeText(bonuses.length > 0 ? `${bonuses[0].clause}, but ${limits}.` : `${limits}.`);
}
