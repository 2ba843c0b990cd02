import type { Battery, BatteryState, Pedometer } from '@/ports/run';
import { createDevStore } from '../createDevStore';
import { permissionStore, requestPermission } from './permissions';

const STEPS_PER_MINUTE = 168;

export const batteryStore = createDevStore<BatteryState>('battery', { level: 0.8, isCharging: false });

export const simulatedBattery: Battery = { getState: async () => batteryStore.getState() };

export const simulatedPedometer: Pedometer = {
  getPermission: async () => permissionStore.getState().motion,
  requestPermission: () => requestPermission('motion'),
  async getStepCount(startTime, endTime) {
    if (permissionStore.getState().motion !== 'granted') return null;
    return Math.round(((endTime - startTime) / 60_000) * STEPS_PER_MINUTE);
  },
};
