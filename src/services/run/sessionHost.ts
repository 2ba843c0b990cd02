import type { StoreApi } from 'zustand/vanilla';
import { createActiveRunStore, type ActiveRunState } from '@/store/activeRunStore';
import type { AudioServices } from '../audio';
import type { CoreServices } from '../core';
import type { HealthServices } from '../health';
import type { RunChange, RunData } from './runData';
import { acquireRunDevices, type RunDevices } from './runDevices';
import { RunSession } from './runSession';
import { createRunSnapshot } from './runSnapshot';

/** Holds the one session and its devices, and mirrors the session in the store. */
export interface SessionHost {
  store: StoreApi<ActiveRunState>;
  getSession: () => RunSession | null;
  /** Null once the run has ended. */
  getDevices: () => RunDevices | null;
  openSession: (data: RunData) => Promise<void>;
  releaseDevices: () => Promise<void>;
  closeSession: () => Promise<void>;
  publishSnapshot: () => void;
}

export function createSessionHost(
  core: CoreServices,
  features: { audio: AudioServices; health: HealthServices },
): SessionHost {
  const { appState, clock } = core.adapters;
  const store = createActiveRunStore();
  let session: RunSession | null = null;
  let devices: RunDevices | null = null;

  function publishSnapshot(): void {
    const heartRateBpm = features.health.sensor.getHeartRate();
    store.setState({ run: session && createRunSnapshot(session.data, heartRateBpm, clock.now()) });
  }

  function handleChange(change: RunChange): void {
    devices?.updateNotification(change);
    // A store update would render screens that nobody sees.
    if (appState.isForeground()) publishSnapshot();
  }

  async function releaseDevices(): Promise<void> {
    const heldDevices = devices;
    devices = null;
    await heldDevices?.releaseDevices();
  }

  return {
    store,
    getSession: () => session,
    getDevices: () => devices,
    publishSnapshot,
    releaseDevices,

    async openSession(data) {
      session = new RunSession(core, features, data, handleChange);
      devices = data.state.status === 'ended' ? null : acquireRunDevices(core, features.health, session);
      publishSnapshot();
      await devices?.startTracking();
    },

    async closeSession() {
      await releaseDevices();
      await session?.writer.waitForIdle();
      session?.announcer.stopSpeech();
      session = null;
      publishSnapshot();
    },
  };
}
