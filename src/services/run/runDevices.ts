import { Mutex } from 'async-mutex';
import type { GpsMode } from '@/domain/profile/profile';
import type { Fix } from '@/domain/recording/types';
import type { SettingsState } from '@/store/settingsStore';
import { logError } from '@/utils/errors';
import type { CoreServices } from '../core';
import type { HealthServices } from '../health';
import { createBatteryMonitor } from './batteryMonitor';
import { createRunNotification, type RunNotification } from './runNotification';
import type { RunSession } from './runSession';

/** Fixes drive the run. This timer, which can stop in the background, only covers their absence. */
const TICK_INTERVAL_MS = 5000;

/** What a run holds until it ends: GPS, the notification, the sensor, the screen and the battery poll. */
export interface RunDevices {
  /** It never rejects: a failure shows as the GPS status `unavailable`. */
  startTracking: () => Promise<void>;
  requestNotificationPermission: () => void;
  updateNotification: RunNotification['updateStatus'];
  releaseDevices: () => Promise<void>;
}

export function acquireRunDevices(
  core: CoreServices,
  health: HealthServices,
  session: RunSession,
): RunDevices {
  const { settings } = core;
  const { appState, keepAwake, location, notifications } = core.adapters;
  const release = new AbortController();
  const notification = createRunNotification(core, session.data);
  const pollBattery = createBatteryMonitor(core, session, release.signal);
  const trackingMutex = new Mutex();
  let trackingMode: GpsMode | null = null;

  function handleFix(fix: Fix): void {
    session.handleFix(fix);
    pollBattery();
  }

  function handleTick(): void {
    session.handleTick();
    pollBattery();
  }

  async function startTracking(): Promise<void> {
    const { gpsMode } = settings.getProfileSettings();
    try {
      await trackingMutex.runExclusive(() => location.startTracking(gpsMode, handleFix));
      trackingMode = gpsMode;
    } catch (error) {
      logError('startTracking', error);
      trackingMode = null;
    }
    session.setTrackingFailed(trackingMode === null);
  }

  function applySettings({ profile, preferences }: SettingsState, previous: SettingsState): void {
    if (profile?.gpsMode !== previous.profile?.gpsMode) void startTracking();
    if (!profile?.voiceCues) session.announcer.stopSpeech();
    void keepAwake.setEnabled(preferences.keepScreenOn);
    notification.updateStatus('status');
  }

  /** Repeats what the OS may have refused in the background, and detects a permission revoked meanwhile. */
  function handleForeground(): void {
    if (trackingMode === null || session.data.state.signal === 'lost') void startTracking();
    notification.resendStatus();
  }

  const tickTimer = setInterval(handleTick, TICK_INTERVAL_MS);
  const unsubscribers = [
    health.sensor.acquireConnection(),
    settings.store.subscribe(applySettings),
    appState.subscribe((isForeground) => isForeground && handleForeground()),
  ];
  void keepAwake.setEnabled(settings.getPreferences().keepScreenOn);

  return {
    startTracking,
    updateNotification: notification.updateStatus,

    requestNotificationPermission() {
      notifications
        .requestPermission()
        .then(notification.resendStatus, (error: unknown) =>
          logError('requestNotificationPermission', error),
        );
    },

    async releaseDevices() {
      release.abort();
      clearInterval(tickTimer);
      for (const unsubscribe of unsubscribers) unsubscribe();
      await Promise.all([
        notification.hideStatus(),
        keepAwake.setEnabled(false),
        trackingMutex.runExclusive(() => location.stopTracking()),
      ]).catch((error: unknown) => logError('releaseRunDevices', error));
    },
  };
}
