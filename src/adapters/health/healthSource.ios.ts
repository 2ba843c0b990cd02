import {
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailableAsync,
  queryCategorySamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  type QueryOptionsWithAnchor,
} from '@kingstinct/react-native-healthkit/types';
import { openURL } from 'expo-linking';
import type { Measurement, TimeRange } from '@/domain/health/types';
import type { HealthAccess, HealthSource } from '@/ports/health';

const HEALTH_APP_URL = 'x-apple-health://';
const PAGE_SIZE = 1000;

/** Without `unit`, HealthKit converts to the unit that the runner prefers. */
const QUANTITY_TYPES = {
  vo2max: { kind: 'vo2max', identifier: 'HKQuantityTypeIdentifierVO2Max', unit: 'ml/(kg*min)' },
  resting_hr: {
    kind: 'resting_hr',
    identifier: 'HKQuantityTypeIdentifierRestingHeartRate',
    unit: 'count/min',
  },
  hrv: { kind: 'hrv_sdnn', identifier: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN', unit: 'ms' },
  hr: { kind: 'hr', identifier: 'HKQuantityTypeIdentifierHeartRate', unit: 'count/min' },
} as const;

const SLEEP_IDENTIFIER = 'HKCategoryTypeIdentifierSleepAnalysis';

const AUTHORIZATION = {
  toRead: [...Object.values(QUANTITY_TYPES).map(({ identifier }) => identifier), SLEEP_IDENTIFIER],
} as const;

const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

interface Page<Sample> {
  samples: readonly Sample[];
  deletedSamples: readonly unknown[];
  newAnchor: string;
}

async function readAllPages<Sample>(
  { startTime, endTime }: TimeRange,
  readPage: (options: QueryOptionsWithAnchor) => Promise<Page<Sample>>,
): Promise<Sample[]> {
  const filter = { date: { startDate: new Date(startTime), endDate: new Date(endTime) } };
  const samples: Sample[] = [];
  let page: Page<Sample> | undefined;
  do {
    page = await readPage({ filter, limit: PAGE_SIZE, anchor: page?.newAnchor });
    samples.push(...page.samples);
    // Deleted objects count towards the limit.
  } while (page.samples.length + page.deletedSamples.length >= PAGE_SIZE);
  return samples;
}

async function readQuantities(type: keyof typeof QUANTITY_TYPES, range: TimeRange): Promise<Measurement[]> {
  const { kind, identifier, unit } = QUANTITY_TYPES[type];
  const samples = await readAllPages(range, (options) =>
    queryQuantitySamplesWithAnchor(identifier, { ...options, unit }),
  );
  return samples.map(({ quantity, startDate, endDate, sourceRevision }) => ({
    kind,
    value: quantity,
    // A resting heart rate spans its whole day and can cross midnight at either end.
    timestamp: Math.round((startDate.getTime() + endDate.getTime()) / 2),
    source: sourceRevision.source.name,
  }));
}

async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return 'unsupported';
  const status = await getRequestStatusForAuthorization(AUTHORIZATION);
  return status === AuthorizationRequestStatus.unnecessary ? 'granted' : 'undetermined';
}

export function createHealthSource(): HealthSource {
  return {
    storeName: 'Apple Health',
    getAccess,

    async requestAccess() {
      if (isHealthDataAvailable()) await requestAuthorization(AUTHORIZATION);
      return getAccess();
    },

    async openSettings() {
      await openURL(HEALTH_APP_URL);
    },

    isLocked: async () => !(await isProtectedDataAvailableAsync()),

    readMeasurements: readQuantities,

    async readSleep(range) {
      const samples = await readAllPages(range, (options) =>
        queryCategorySamplesWithAnchor(SLEEP_IDENTIFIER, options),
      );
      return samples
        .filter(({ value }) => ASLEEP_VALUES.includes(value))
        .map(({ startDate, endDate, sourceRevision }) => ({
          startTime: startDate.getTime(),
          endTime: endDate.getTime(),
          source: sourceRevision.source.name,
        }));
    },

    async readHeartRates(range) {
      const measurements = await readQuantities('hr', range);
      return measurements.map(({ timestamp, value }) => ({ timestamp, bpm: Math.round(value) }));
    },
  };
}
