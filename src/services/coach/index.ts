import { findMessage, listMessageSummaries, setSentToWatch } from '@/database/repositories/coachMessages';
import { collectInputs, hasHealthInputs } from '@/domain/coach/readiness';
import { createInputTrend, type Trend, type TrendInput } from '@/domain/coach/trends';
import type { CoachMessage, CoachMessageSummary } from '@/domain/coach/types';
import type { Unsubscribe } from '@/utils/emitter';
import { logError } from '@/utils/errors';
import type { CoreServices, Lifecycle } from '../core';
import type { HealthServices } from '../health';
import type { RunServices } from '../run';
import { loadCoachContext } from './coachContext';
import { createMorningNotification } from './morningNotification';
import { createPostRunService, type PostRunService } from './postRun';
import { createTodayMessageService } from './todayMessage';

export interface CoachServices extends Lifecycle, PostRunService {
  /** Returns today's active message, and generates the morning message first when there is none. */
  getTodayMessage: () => Promise<CoachMessage>;
  getMessage: (id: string) => Promise<CoachMessage | null>;
  /** Newest first, replaced messages included. */
  listMessages: () => Promise<CoachMessageSummary[]>;
  getTrend: (input: TrendInput) => Promise<Trend>;
  /** Syncs the health store and returns whether a message generated now would have a health input. */
  checkForHealthData: () => Promise<boolean>;
  markSentToWatch: (id: string) => Promise<void>;
}

export function createCoachServices(
  core: CoreServices,
  features: { health: HealthServices; run: RunServices },
): CoachServices {
  const { database, dataChanges, settings } = core;
  const { appState, backgroundRefresh, notifications } = core.adapters;
  const today = createTodayMessageService(core, features.health);
  const morningNotification = createMorningNotification(core);
  let subscriptions: Unsubscribe[] = [];

  function handleAppOpen(): void {
    void today.refreshMorningMessage();
    // The time zone may have changed since the trigger was scheduled.
    void morningNotification.updateTrigger();
  }

  return {
    ...createPostRunService(core, features),
    getTodayMessage: today.getTodayMessage,
    getMessage: (id) => findMessage(database.queries, id),
    listMessages: () => listMessageSummaries(database.queries),
    getTrend: async (input) => createInputTrend(input, await loadCoachContext(core, features.health)),

    async checkForHealthData() {
      await features.health.syncSamples();
      return hasHealthInputs(collectInputs(await loadCoachContext(core, features.health)));
    },

    async markSentToWatch(id) {
      await setSentToWatch(database.queries, id);
      dataChanges.notify('coach');
    },

    async start() {
      subscriptions = [
        backgroundRefresh.subscribe(today.refreshMorningMessage),
        notifications.subscribeToMorningTrigger(today.refreshMorningMessage),
        appState.subscribe((isForeground) => {
          if (isForeground) handleAppOpen();
        }),
        settings.store.subscribe(({ preferences }, previous) => {
          const hasChanged = preferences.morningNotification !== previous.preferences.morningNotification;
          if (hasChanged) void morningNotification.updateTrigger();
        }),
      ];
      backgroundRefresh.scheduleRefreshes().catch((error: unknown) => logError('scheduleRefreshes', error));
      handleAppOpen();
    },

    async stop() {
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      await Promise.all([today.waitForIdle(), morningNotification.waitForIdle()]);
    },
  };
}
