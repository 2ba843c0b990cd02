import { TEST_SENSOR } from '@test/fakes/health/heartRateSensor';
import { replaceHealthSamples } from '@/database/repositories/healthSamples';
import { createSample } from '@/domain/health/dailySamples';
import { HEALTH_SAMPLE_KINDS } from '@/domain/health/types';
import type { HealthAdapters } from '@/ports/health';
import { addDaysToKey, getDayKey } from '@/utils/dayKey';
import type { DevFeature } from '../devFeature';
import { HealthControls } from './HealthControls';
import { healthStore } from './healthStore';
import { DEMO_DAY_COUNT, generateProfileSamples } from './profileSamples';
import { SimulatedHealthSource } from './simulatedHealthSource';
import { createSimulatedSensor } from './simulatedSensor';
import { SimulatedWatchLink } from './simulatedWatchLink';

export const healthFeature: DevFeature<HealthAdapters> = {
  adapters: {
    healthSource: new SimulatedHealthSource(),
    heartRateSensor: createSimulatedSensor(),
    watchLink: new SimulatedWatchLink(),
  },
  Controls: HealthControls,

  connectServices({ dataChanges, health }) {
    healthStore.subscribe((state, previousState) => {
      dataChanges.notify('permissions');
      if (state.profile !== previousState.profile) void health.syncSamples();
    });
  },

  async seedDemoData({ adapters, database, settings }) {
    const today = getDayKey(adapters.clock.now());
    const range = { kinds: HEALTH_SAMPLE_KINDS, firstDate: addDaysToKey(today, -DEMO_DAY_COUNT) };
    const samples = generateProfileSamples('recovered', today).map(createSample);
    await database.runTransaction((queries) => replaceHealthSamples(queries, range, samples));
    healthStore.setState({ bluetoothAccess: 'granted' });
    await settings.updatePreferences({ heartRateSensor: TEST_SENSOR, watch: 'apple' });
  },

  async grantPermissions({ health }) {
    await health.requestAccess();
  },
};
