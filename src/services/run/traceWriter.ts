import { Mutex } from 'async-mutex';
import { prepareCheckpointUpdate } from '@/database/repositories/runCheckpoints';
import { updateRun } from '@/database/repositories/runs';
import { prepareBatchAppend } from '@/database/repositories/traces';
import { logError } from '@/utils/errors';
import type { CoreServices } from '../core';
import type { RunData } from './runData';

const WRITE_INTERVAL_MS = 30_000;

export interface TraceWriter {
  /** Stores the new points and the run's state in one transaction. It never rejects. */
  writeNow: () => Promise<void>;
  writeIfDue: (now: number) => void;
  /** Waits for the write in progress, if any. */
  waitForIdle: () => Promise<void>;
}

/** What the database holds of a run. */
interface StoredExtent {
  pointCounts: number[];
  state: RunData['state']['status'];
  isReversed: boolean;
}

function measureExtent({ trace, state, run }: RunData): StoredExtent {
  return {
    pointCounts: trace.map((segment) => segment.length),
    state: state.status,
    isReversed: run.isReversed,
  };
}

/** Each write stores whatever `data` has gained since the last successful one, so a failure loses nothing. */
export function createTraceWriter(
  { database, adapters: { clock } }: CoreServices,
  data: RunData,
  onResult: (hasFailed: boolean) => void,
): TraceWriter {
  const runId = data.run.id;
  const mutex = new Mutex();
  let appendBatch: ReturnType<typeof prepareBatchAppend> | undefined;
  let updateCheckpoint: ReturnType<typeof prepareCheckpointUpdate> | undefined;
  let storedExtent = measureExtent(data);
  let nextWriteAt = clock.now() + WRITE_INTERVAL_MS;

  async function writeChanges(): Promise<void> {
    // Read before the first await: fixes keep arriving during the transaction.
    const extent = measureExtent(data);
    const checkpoint = { savedAt: clock.now(), state: data.state };
    const batches = data.trace.map((segment, index) => segment.slice(storedExtent.pointCounts.at(index)));

    await database.runTransaction(async (transaction) => {
      appendBatch ??= prepareBatchAppend(transaction, runId);
      updateCheckpoint ??= prepareCheckpointUpdate(transaction, runId);
      for (const [segmentIndex, points] of batches.entries()) {
        if (points.length > 0) await appendBatch(segmentIndex, points);
      }
      await updateCheckpoint(checkpoint);
      const { state, isReversed } = extent;
      if (state !== storedExtent.state || isReversed !== storedExtent.isReversed) {
        await updateRun(transaction, runId, { state, isReversed });
      }
    });
    storedExtent = extent;
  }

  function writeNow(): Promise<void> {
    nextWriteAt = clock.now() + WRITE_INTERVAL_MS;
    return mutex.runExclusive(writeChanges).then(
      () => onResult(false),
      (error: unknown) => {
        logError('writeTrace', error);
        onResult(true);
      },
    );
  }

  return {
    writeNow,
    writeIfDue(now) {
      if (now >= nextWriteAt && (data.state.status === 'active' || data.hasWriteFailed)) void writeNow();
    },
    waitForIdle: () => mutex.waitForUnlock(),
  };
}
