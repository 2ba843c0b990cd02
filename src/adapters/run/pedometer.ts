import { Pedometer as ExpoPedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { Pedometer } from '@/ports/run';
import { logError } from '@/utils/errors';
import { convertPermission } from '../shared/expoPermission';

export const pedometer: Pedometer = {
  getPermission: async () => convertPermission(await ExpoPedometer.getPermissionsAsync()),

  requestPermission: async () => convertPermission(await ExpoPedometer.requestPermissionsAsync()),

  async getStepCount(startTime, endTime) {
    // Android keeps no step history. On iOS a query without permission would show the prompt.
    if (Platform.OS !== 'ios' || !(await ExpoPedometer.getPermissionsAsync()).granted) return null;
    try {
      const { steps } = await ExpoPedometer.getStepCountAsync(new Date(startTime), new Date(endTime));
      return steps;
    } catch (error) {
      logError('getStepCount', error);
      return null;
    }
  },
};
