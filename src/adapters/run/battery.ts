import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import type { Battery } from '@/ports/run';

export const battery: Battery = {
  async getState() {
    const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
    return {
      // The level is a 32-bit float: 15% arrives as 0.15000000596. An unknown level is -1.
      level: level < 0 ? null : Math.round(level * 100) / 100,
      isCharging: state === BatteryState.CHARGING || state === BatteryState.FULL,
    };
  },
};
