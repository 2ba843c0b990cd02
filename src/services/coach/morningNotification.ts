import { Mutex } from 'async-mutex';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { NotificationContent } from '@/ports/notifications';
import { logError } from '@/utils/errors';
import type { CoreServices } from '../core';

const NOTIFICATION_HOUR = 7;

/** It is scheduled before the day's inputs exist, so it contains no advice. */
const NOTIFICATION_CONTENT: NotificationContent = {
  title: 'Good morning',
  body: "Open Coach to see today's plan.",
};

interface MorningNotification {
  /** Schedules or cancels the daily trigger to match the preference. Never rejects. */
  updateTrigger: () => Promise<void>;
  waitForIdle: () => Promise<void>;
}

function getNextTriggerTime(now: number): number {
  const todayTime = setHours(startOfDay(now), NOTIFICATION_HOUR).getTime();
  return todayTime > now ? todayTime : addDays(todayTime, 1).getTime();
}

export function createMorningNotification({ adapters, settings }: CoreServices): MorningNotification {
  const { notifications, clock } = adapters;
  const mutex = new Mutex();

  function applyPreference(): Promise<void> {
    return settings.getPreferences().morningNotification
      ? notifications.scheduleMorningTrigger(getNextTriggerTime(clock.now()), NOTIFICATION_CONTENT)
      : notifications.cancelMorningTrigger();
  }

  return {
    updateTrigger: () =>
      mutex.runExclusive(applyPreference).catch((error: unknown) => logError('updateMorningTrigger', error)),
    waitForIdle: () => mutex.waitForUnlock(),
  };
}
