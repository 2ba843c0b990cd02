import { Mutex } from 'async-mutex';
import { getProgressM } from '@/domain/navigation/routeProgress';
import { describeGuidance } from '@/domain/run/describeGuidance';
import type { GpsStatus } from '@/store/activeRunStore';
import { logError } from '@/utils/errors';
import { formatDistance } from '@/utils/formatDistance';
import type { Units } from '@/utils/units';
import type { CoreServices } from '../core';
import type { RunChange, RunData } from './runData';
import { getGpsStatus, getRunGuidance } from './runSnapshot';

/** Each update wakes the system's UI, so saver mode refreshes the distances less often. */
const SAVER_REFRESH_MS = 10_000;

const GPS_TITLES: Record<Exclude<GpsStatus, 'good'>, string> = {
  searching: 'Waiting for GPS',
  weak: 'Waiting for GPS',
  lost: 'GPS signal lost',
  unavailable: 'Open Farstride to continue recording',
};

export interface RunNotification {
  /** Shows the run's status, unless the same text is already displayed. */
  updateStatus: (change: RunChange) => void;
  /** Shows it regardless, because the OS drops a notification that it does not allow at that time. */
  resendStatus: () => void;
  hideStatus: () => Promise<void>;
}

function createTitle(data: RunData, units: Units): string {
  if (data.state.status === 'paused') return 'Paused';
  const gpsStatus = getGpsStatus(data);
  if (gpsStatus !== 'good') return GPS_TITLES[gpsStatus];
  const guidance = getRunGuidance(data);
  const { title, detail } = describeGuidance(guidance, units);
  return guidance.type === 'turn' || 'pointer' in guidance ? `${title} · ${detail}` : title;
}

function createBody({ state, guidedRoute, hasWriteFailed }: RunData, units: Units): string {
  if (hasWriteFailed) return "Can't save your run. Free up some storage.";
  const distanceText = `${formatDistance(state.recorder.distanceM, units)} run`;
  if (guidedRoute === null || state.navigation.isFinished) return distanceText;
  const { course } = guidedRoute;
  const remainingM = course.routeLengthM - getProgressM(state.navigation, course);
  return `${distanceText} · ${formatDistance(remainingM, units)} to go`;
}

export function createRunNotification({ adapters, settings }: CoreServices, data: RunData): RunNotification {
  const { clock, notifications } = adapters;
  // An update that completed after `hideRunStatus` would restart the foreground service.
  const mutex = new Mutex();
  let displayedContent: { title: string; body: string } | null = null;
  let refreshedAt = 0;
  let isHidden = false;

  function runInOrder(operation: () => Promise<void>): Promise<void> {
    return mutex.runExclusive(operation).catch((error: unknown) => logError('updateRunNotification', error));
  }

  function updateStatus(change: RunChange): void {
    const { units, gpsMode } = settings.getProfileSettings();
    if (change === 'movement' && gpsMode === 'saver' && clock.now() - refreshedAt < SAVER_REFRESH_MS) return;
    refreshedAt = clock.now();
    const title = createTitle(data, units);
    const body = createBody(data, units);
    if (isHidden || (title === displayedContent?.title && body === displayedContent.body)) return;
    const status = { title, body, isPaused: data.state.status === 'paused' };
    displayedContent = status;
    void runInOrder(() => notifications.showRunStatus(status));
  }

  return {
    updateStatus,
    resendStatus() {
      displayedContent = null;
      updateStatus('status');
    },
    hideStatus() {
      isHidden = true;
      return runInOrder(() => notifications.hideRunStatus());
    },
  };
}
