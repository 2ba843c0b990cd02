import * as HealthKit from '@kingstinct/react-native-healthkit';
import { AuthorizationRequestStatus } from '@kingstinct/react-native-healthkit/types';
import { createHealthSource } from './healthSource.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  isProtectedDataAvailableAsync: jest.fn(),
  queryCategorySamplesWithAnchor: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
}));
const library = jest.mocked(HealthKit);
const queryQuantities = HealthKit.queryQuantitySamplesWithAnchor as jest.Mock;
const queryCategories = HealthKit.queryCategorySamplesWithAnchor as jest.Mock;

const RANGE = { startTime: 1000, endTime: 9000 };
const SAMPLE = {
  quantity: 52,
  startDate: new Date(2000),
  endDate: new Date(4000),
  sourceRevision: { source: { name: 'Watch' } },
};
const source = createHealthSource();

function createPage(samples: object[], deletedSamples: object[] = []) {
  return { samples, deletedSamples, newAnchor: 'next' };
}

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
  queryQuantities.mockResolvedValue(createPage([SAMPLE]));
});

it('requests read access to the five data types and no write access', async () => {
  await source.requestAccess();

  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toRead: [
      'HKQuantityTypeIdentifierVO2Max',
      'HKQuantityTypeIdentifierRestingHeartRate',
      'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
      'HKQuantityTypeIdentifierHeartRate',
      'HKCategoryTypeIdentifierSleepAnalysis',
    ],
  });
});

it.each([
  ['shouldRequest', 'undetermined'],
  ['unnecessary', 'granted'],
] as const)('maps the request status %s to %s', async (status, expectedAccess) => {
  library.getRequestStatusForAuthorization.mockResolvedValue(AuthorizationRequestStatus[status]);

  expect(await source.getAccess()).toBe(expectedAccess);
});

it('shows no prompt on a device without HealthKit', async () => {
  library.isHealthDataAvailable.mockReturnValue(false);

  expect(await source.requestAccess()).toBe('unsupported');
  expect(library.requestAuthorization).not.toHaveBeenCalled();
});

it('is locked while protected data is unavailable', async () => {
  library.isProtectedDataAvailableAsync.mockResolvedValue(false);

  expect(await source.isLocked()).toBe(true);
});

it.each([
  ['vo2max', 'ml/(kg*min)', 'HKQuantityTypeIdentifierVO2Max'],
  ['resting_hr', 'count/min', 'HKQuantityTypeIdentifierRestingHeartRate'],
  ['hrv', 'ms', 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN'],
] as const)('queries %s in %s', async (metric, unit, identifier) => {
  await source.readMeasurements(metric, RANGE);

  const filter = { date: { startDate: new Date(1000), endDate: new Date(9000) } };
  expect(queryQuantities).toHaveBeenCalledWith(identifier, { unit, filter, limit: 1000 });
});

it('reports HRV as SDNN at the middle of its sample', async () => {
  expect(await source.readMeasurements('hrv', RANGE)).toEqual([
    { kind: 'hrv_sdnn', value: 52, timestamp: 3000, source: 'Watch' },
  ]);
});

it('continues from the anchor of a page that samples and deletions fill', async () => {
  queryQuantities.mockResolvedValueOnce(createPage(Array(999).fill(SAMPLE), [{ uuid: 'deleted' }]));

  const readings = await source.readHeartRates(RANGE);

  expect(readings).toEqual(Array(1000).fill({ timestamp: 3000, bpm: 52 }));
  expect(queryQuantities.mock.lastCall[1].anchor).toBe('next');
});

it('counts neither time in bed (0) nor awake (2) as sleep', async () => {
  const samples = [0, 1, 2, 3, 4, 5].map((value) => ({ ...SAMPLE, value, startDate: new Date(value) }));
  queryCategories.mockResolvedValue(createPage(samples));

  const intervals = await source.readSleep(RANGE);

  expect(intervals.map(({ startTime }) => startTime)).toEqual([1, 3, 4, 5]);
});

it('rejects when a query fails', async () => {
  queryQuantities.mockRejectedValue(new Error('Protected health data is inaccessible'));

  await expect(source.readMeasurements('hrv', RANGE)).rejects.toThrow('inaccessible');
});
