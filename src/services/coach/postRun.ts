import type { Queries } from '@/database/database';
import { findMorningMessage, insertActiveMessage } from '@/database/repositories/coachMessages';
import { findPersonalBests } from '@/database/repositories/coachRuns';
import { createPostRunAdvice } from '@/domain/coach/advice';
import type { FinishedRun } from '@/domain/coach/finishedRun';
import { getDefaultSessionType, measureHighIntensityS } from '@/domain/coach/sessionType';
import type { CoachAdvice, CoachContext } from '@/domain/coach/types';
import type { Run, Trace } from '@/domain/recording/types';
import type { SessionType } from '@/domain/workout/types';
import { getDayKey } from '@/utils/dayKey';
import type { CoreServices } from '../core';
import type { HealthServices } from '../health';
import type { RunServices } from '../run';
import { loadCoachContext, storeRestingHrBaseline } from './coachContext';

export interface PostRunPreview {
  run: Run;
  sessionType: SessionType;
  message: CoachAdvice;
}

/** Without `sessionType`, both functions use the default for the run. */
export interface PostRunService {
  /** Returns the message for the ended run without storing it. It rejects when no run has ended. */
  previewPostRun: (sessionType?: SessionType) => Promise<PostRunPreview>;
  /** Stores the ended run and its message in one transaction. A second call does nothing. */
  saveRun: (sessionType?: SessionType) => Promise<void>;
}

/** Compares the unsaved `run` with the day's plan and the saved runs, and sets its default session type. */
export async function loadFinishedRun(
  queries: Queries,
  { run, trace }: { run: Run; trace: Trace },
  { now, maxHr }: CoachContext,
): Promise<FinishedRun> {
  const [morningMessage, previousBests] = await Promise.all([
    findMorningMessage(queries, getDayKey(run.startedAt)),
    findPersonalBests(queries, run),
  ]);
  const evidence = {
    movingTimeS: run.movingTimeS,
    startedWorkout: run.workout,
    plannedWorkout: morningMessage?.workout ?? null,
    highIntensityS: measureHighIntensityS(trace, maxHr),
  };
  // The run must count as recent even when the clock has been set back since it ended.
  const endedAt = Math.min(run.endedAt ?? now, now);
  return { ...run, ...evidence, endedAt, previousBests, sessionType: getDefaultSessionType(evidence) };
}

export function createPostRunService(
  core: CoreServices,
  features: { health: HealthServices; run: RunServices },
): PostRunService {
  const { adapters, database, dataChanges } = core;

  async function createPreview(
    endedRun: { run: Run; trace: Trace },
    context: CoachContext,
    selectedType?: SessionType,
  ): Promise<PostRunPreview> {
    const finishedRun = await loadFinishedRun(database.queries, endedRun, context);
    const sessionType = selectedType ?? finishedRun.sessionType;
    return {
      run: endedRun.run,
      sessionType,
      message: createPostRunAdvice(context, { ...finishedRun, sessionType }),
    };
  }

  return {
    async previewPostRun(selectedType) {
      const endedRun = features.run.getEndedRun();
      if (!endedRun) throw new Error('previewPostRun requires an ended run');
      // Only the first preview reads the health store, so that changing the session type is instant.
      if (selectedType === undefined) await features.health.syncSamples();
      return createPreview(endedRun, await loadCoachContext(core, features.health), selectedType);
    },

    async saveRun(selectedType) {
      const endedRun = features.run.getEndedRun();
      if (!endedRun) return;
      // The message is generated again, because the date can change while the summary is open.
      const context = await loadCoachContext(core, features.health);
      const { sessionType, message } = await createPreview(endedRun, context, selectedType);
      await features.run.saveRun({ sessionType }, async (transaction) => {
        await insertActiveMessage(transaction, adapters.createId(), message);
      });
      dataChanges.notify('coach');
      await storeRestingHrBaseline(core, context);
    },
  };
}
