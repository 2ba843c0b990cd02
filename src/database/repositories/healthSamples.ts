import { and, between, gte, inArray } from 'drizzle-orm';
import type { HealthSample, HealthSampleKind } from '@/domain/health/types';
import type { DayKey } from '@/utils/dayKey';
import type { Queries } from '../database';
import { insertRows } from '../insertRows';
import { healthSamples } from '../schema/healthSamples';

/** Returns the samples from `firstDate` to `lastDate` inclusive, oldest first. */
export function listHealthSamples(
  queries: Queries,
  firstDate: DayKey,
  lastDate: DayKey,
): Promise<HealthSample[]> {
  return queries
    .select()
    .from(healthSamples)
    .where(between(healthSamples.date, firstDate, lastDate))
    .orderBy(healthSamples.date, healthSamples.id);
}

/** Replaces the samples of `kinds` from `firstDate` on with `samples`. Call it in a transaction. */
export async function replaceHealthSamples(
  queries: Queries,
  { kinds, firstDate }: { kinds: readonly HealthSampleKind[]; firstDate: DayKey },
  samples: readonly HealthSample[],
): Promise<void> {
  await queries
    .delete(healthSamples)
    .where(and(inArray(healthSamples.kind, kinds), gte(healthSamples.date, firstDate)));
  await insertRows(queries, healthSamples, samples);
}

export async function deleteHealthSamples(queries: Queries): Promise<void> {
  await queries.delete(healthSamples);
}
