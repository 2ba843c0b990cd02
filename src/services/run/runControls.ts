import type { BookmarkDetails } from '@/domain/bookmarks/bookmarkDetails';
import type { Coordinate } from '@/domain/geo/coordinate';
import type { RunNotificationAction } from '@/ports/notifications';
import { UserFacingError } from '@/utils/errors';
import type { CoreServices } from '../core';
import type { RouteServices } from '../routes';
import { getGpsStatus, getPosition } from './runSnapshot';
import type { SessionHost } from './sessionHost';

/** The buttons of the Run screen and of its notifications. */
export interface RunControls {
  pauseRun: () => Promise<void>;
  resumeRun: () => Promise<void>;
  /** Silences the voice for this run. Vibration continues. */
  setMuted: (isMuted: boolean) => void;
  retryTracking: () => Promise<void>;
  dismissBatteryWarning: () => void;
  enableSaverMode: () => Promise<void>;
  /** Returns null unless the GPS status is `good`. Call it at the tap, before the note is typed. */
  getBookmarkPosition: () => Coordinate | null;
  addBookmark: (position: Coordinate, details: BookmarkDetails) => Promise<void>;
}

export function createRunControls(
  { settings }: CoreServices,
  routes: RouteServices,
  host: SessionHost,
): RunControls {
  const { getSession, getDevices } = host;
  return {
    pauseRun: async () => getSession()?.pauseRun(),
    resumeRun: async () => getSession()?.resumeRun(),
    setMuted: (isMuted) => getSession()?.setMuted(isMuted),
    retryTracking: async () => getDevices()?.startTracking(),
    dismissBatteryWarning: () => getSession()?.dismissBatteryWarning(),

    async enableSaverMode() {
      await settings.updateProfile({ gpsMode: 'saver' });
      getSession()?.dismissBatteryWarning();
    },

    getBookmarkPosition() {
      const session = getSession();
      // The timer that detects a lost signal may have stopped in the background.
      session?.handleTick();
      return session && getGpsStatus(session.data) === 'good' ? getPosition(session.data) : null;
    },

    async addBookmark({ lat, lon }, details) {
      const session = getSession();
      if (session === null) throw new UserFacingError('This run has already finished');
      const { id: runId, routeId } = session.data.run;
      await routes.addBookmark({ ...details, lat, lon, routeId, runId });
      await session.writer.writeNow();
    },
  };
}

/** A notification has no type picker, and the phone may be locked, so the outcome is spoken. */
async function addQuickBookmark(controls: RunControls, host: SessionHost): Promise<void> {
  const announcer = host.getSession()?.announcer;
  const position = controls.getBookmarkPosition();
  if (position === null) return announcer?.announceEvents([{ type: 'bookmark_refused' }]);
  try {
    await controls.addBookmark(position, { type: 'other', note: null });
    announcer?.announceEvents([{ type: 'bookmark_added' }]);
  } catch (error) {
    announcer?.announceEvents([{ type: 'write_failed' }]);
    throw error;
  }
}

export function performNotificationAction(
  action: RunNotificationAction,
  controls: RunControls,
  host: SessionHost,
): Promise<void> {
  switch (action) {
    case 'pause':
      return controls.pauseRun();
    case 'resume':
      return controls.resumeRun();
    case 'bookmark':
      return addQuickBookmark(controls, host);
    case 'enable_saver':
      return controls.enableSaverMode();
  }
}
