import { getBatteryPercent, isBatteryLow } from '@/domain/run/battery';
import { logError } from '@/utils/errors';
import type { CoreServices } from '../core';
import type { RunSession } from './runSession';

const POLL_INTERVAL_MS = 30_000;

/** Returns a function that reads the battery level when a poll is due, and warns once per run. */
export function createBatteryMonitor(
  { adapters, settings }: CoreServices,
  session: RunSession,
  signal: AbortSignal,
): () => void {
  const { battery, clock, notifications } = adapters;
  let nextPollAt = 0;

  async function checkBattery(): Promise<void> {
    const { level, isCharging } = await battery.getState();
    if (signal.aborted || session.data.state.hasWarnedOfBattery) return;
    if (level === null || !isBatteryLow(level, isCharging)) return;

    session.showBatteryWarning(level);
    const offersSaverMode = settings.getProfileSettings().gpsMode !== 'saver';
    await notifications.showBatteryWarning({
      title: `Battery at ${getBatteryPercent(level)}%`,
      body: offersSaverMode
        ? 'Battery saver keeps guidance going for longer.'
        : 'Battery saver is already on.',
      offersSaverMode,
    });
  }

  return () => {
    if (clock.now() < nextPollAt) return;
    nextPollAt = clock.now() + POLL_INTERVAL_MS;
    checkBattery().catch((error: unknown) => logError('checkBattery', error));
  };
}
