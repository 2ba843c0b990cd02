import { Mutex } from 'async-mutex';
import { findActiveMessage, insertActiveMessage } from '@/database/repositories/coachMessages';
import { createMorningAdvice } from '@/domain/coach/advice';
import { collectInputs } from '@/domain/coach/readiness';
import type { CoachContext, CoachMessage } from '@/domain/coach/types';
import { getDayKey } from '@/utils/dayKey';
import { logError } from '@/utils/errors';
import type { CoreServices } from '../core';
import type { HealthServices } from '../health';
import { loadCoachContext, storeRestingHrBaseline } from './coachContext';

/** Sleep that is readable before this hour is probably only the first part of the night. */
const EARLIEST_WAKE_HOUR = 5;

interface TodayMessageService {
  getTodayMessage: () => Promise<CoachMessage>;
  /** Generates today's message ahead of the screen, unless last night's sleep may still arrive. Never rejects. */
  refreshMorningMessage: () => Promise<void>;
  waitForIdle: () => Promise<void>;
}

function hasLastNightsSleep(context: CoachContext): boolean {
  return new Date(context.now).getHours() >= EARLIEST_WAKE_HOUR && collectInputs(context).sleep !== null;
}

export function createTodayMessageService(core: CoreServices, health: HealthServices): TodayMessageService {
  const { adapters, database, dataChanges, settings } = core;
  const mutex = new Mutex();

  function findTodayMessage(): Promise<CoachMessage | null> {
    return findActiveMessage(database.queries, getDayKey(adapters.clock.now()));
  }

  /** Keeps a post-run message that was stored while `context` was loading. */
  async function storeMorningMessage(context: CoachContext): Promise<CoachMessage> {
    const advice = createMorningAdvice(context);
    const message = await database.runTransaction(
      async (transaction) =>
        (await findActiveMessage(transaction, advice.dayKey)) ??
        insertActiveMessage(transaction, adapters.createId(), advice),
    );
    await storeRestingHrBaseline(core, context);
    dataChanges.notify('coach');
    return message;
  }

  async function findOrGenerateMessage(): Promise<CoachMessage> {
    const storedMessage = await findTodayMessage();
    if (storedMessage) return storedMessage;
    await health.syncSamples();
    return storeMorningMessage(await loadCoachContext(core, health));
  }

  async function generateIfInputsAreReady(): Promise<void> {
    if (!settings.store.getState().profile || (await findTodayMessage())) return;
    const syncResult = await health.syncSamples();
    const context = await loadCoachContext(core, health);
    const hasSleep = syncResult === 'synced' && hasLastNightsSleep(context);
    if (hasSleep || syncResult === 'not_connected') await storeMorningMessage(context);
  }

  return {
    getTodayMessage: () => mutex.runExclusive(findOrGenerateMessage),
    refreshMorningMessage: () =>
      mutex
        .runExclusive(generateIfInputsAreReady)
        .catch((error: unknown) => logError('refreshMorningMessage', error)),
    waitForIdle: () => mutex.waitForUnlock(),
  };
}
