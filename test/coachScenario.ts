import { insertRun } from '@/database/repositories/runs';
import type { DailyValue } from '@/domain/health/types';
import type { Run } from '@/domain/recording/types';
import { createSamples, RECOVERED_VALUES } from './factories/coach';
import { createFixes, TEST_SPEED_MPS } from './factories/fixes';
import { createRun } from './factories/runs';
import { createFakes } from './fakes';
import { openTestServices } from './openTestServices';
import { playFixes } from './playFixes';

/** Returns the local time `dayOffset` days after the day of `TEST_START_TIME`. */
export function getTestTime(dayOffset: number, hours: number, minutes = 0) {
  return new Date(2027, 2, 10 + dayOffset, hours, minutes).getTime();
}

/** Opens the services with `samples` in the health store, or with health access denied. No message exists yet. */
export async function openCoachScenario(samples: DailyValue[] | 'denied' = createSamples(RECOVERED_VALUES)) {
  const fakes = createFakes();
  if (samples === 'denied') fakes.healthSource.access = 'denied';
  else fakes.healthSource.connectWithSamples(samples);
  const { services } = await openTestServices(fakes);

  return {
    fakes,
    services,
    coach: services.coach,

    /** Records a free run from the current time and ends it without saving. */
    async finishRun(durationS = 120) {
      await services.run.startRun({});
      const path = [[0, 0] as const, [0, durationS * TEST_SPEED_MPS] as const];
      await playFixes(fakes, createFixes(path, { startTime: fakes.clock.now() }));
      await services.run.endRun();
    },

    insertSavedRuns: (runs: Partial<Run>[]) =>
      services.database.runTransaction(async (transaction) => {
        for (const run of runs) await insertRun(transaction, createRun(run));
      }),
  };
}
