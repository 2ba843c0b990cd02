import { listCoachRuns } from '@/database/repositories/coachRuns';
import { getRestingHrSeries, SAMPLE_HISTORY_DAY_COUNT } from '@/domain/coach/healthSeries';
import { RUN_HISTORY_WINDOW_MS } from '@/domain/coach/runHistory';
import type { CoachContext } from '@/domain/coach/types';
import { getMaxHeartRate } from '@/domain/profile/heartRateZones';
import { addDaysToKey, getDayKey } from '@/utils/dayKey';
import { logError } from '@/utils/errors';
import type { CoreServices } from '../core';
import type { HealthServices } from '../health';

/** Reads the stored samples and runs that the rules can use now. It rejects before onboarding. */
export async function loadCoachContext(
  { adapters, database, settings }: CoreServices,
  health: HealthServices,
): Promise<CoachContext> {
  const { profile } = settings.store.getState();
  if (!profile) throw new Error('loadCoachContext requires a profile');
  const now = adapters.clock.now();
  const today = getDayKey(now);
  const [samples, runs] = await Promise.all([
    health.listSamples(addDaysToKey(today, -SAMPLE_HISTORY_DAY_COUNT), today),
    listCoachRuns(database.queries, now - RUN_HISTORY_WINDOW_MS),
  ]);
  return { now, maxHr: getMaxHeartRate(profile, now), units: profile.units, samples, runs };
}

/** Copies the baseline to the profile. A failure is only logged, because the samples remain its source. */
export async function storeRestingHrBaseline(
  { settings }: CoreServices,
  { samples, now }: CoachContext,
): Promise<void> {
  const { baseline } = getRestingHrSeries(samples, getDayKey(now));
  if (baseline === settings.store.getState().profile?.restingHrBaseline) return;
  await settings
    .updateProfile({ restingHrBaseline: baseline })
    .catch((error: unknown) => logError('storeRestingHrBaseline', error));
}
