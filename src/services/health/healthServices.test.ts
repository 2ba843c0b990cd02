import { TEST_START_TIME } from '@test/fakes/core/clock';
import { openTestServices } from '@test/openTestServices';
import type { DailyValue } from '@/domain/health/types';
import { HEALTH_READ_TIMEOUT_MS } from './sampleSync';

const TODAY = '2027-03-10';
const HRV: DailyValue = { kind: 'hrv_sdnn', value: 62, date: TODAY, source: 'watch' };
const SLEEP: DailyValue = { kind: 'sleep_minutes', value: 450, date: TODAY, source: 'watch' };

/** Opens the services with `HRV` and `SLEEP` already stored. */
async function openSyncedHealth() {
  const { services, fakes } = await openTestServices();
  fakes.healthSource.connectWithSamples([HRV, SLEEP]);
  await services.health.syncSamples();
  const listStoredSamples = () => services.health.listSamples('2026-01-01', TODAY);
  return { health: services.health, source: fakes.healthSource, clock: fakes.clock, listStoredSamples };
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.useRealTimers());

describe('requestAccess', () => {
  it('stores the samples as soon as access is granted', async () => {
    const { services, fakes } = await openTestServices();
    fakes.healthSource.samples = [HRV, SLEEP];

    await services.health.requestAccess();

    expect(await services.health.listSamples(TODAY, TODAY)).toMatchObject([HRV, SLEEP]);
  });
});

describe('syncSamples', () => {
  it('stores identical rows when it runs again, also concurrently', async () => {
    const { health, listStoredSamples } = await openSyncedHealth();
    const expectedSamples = await listStoredSamples();

    const results = await Promise.all([health.syncSamples(), health.syncSamples()]);

    expect(results).toEqual(['synced', 'synced']);
    expect(await listStoredSamples()).toEqual(expectedSamples);
  });

  it('follows corrections and deletions in the health store', async () => {
    const { health, source, listStoredSamples } = await openSyncedHealth();
    source.samples = [{ ...SLEEP, value: 400 }];

    await health.syncSamples();

    expect(await listStoredSamples()).toMatchObject([{ kind: 'sleep_minutes', value: 400 }]);
  });

  it('keeps samples that are older than the synced range', async () => {
    const { health, clock, listStoredSamples } = await openSyncedHealth();
    clock.setTime(new Date(2027, 8, 1).getTime());

    await health.syncSamples();

    expect(await listStoredSamples()).toMatchObject([HRV, SLEEP]);
  });

  it('reads a VO2 Max that is 90 days old', async () => {
    const { health, source, listStoredSamples } = await openSyncedHealth();
    source.samples = [{ kind: 'vo2max', value: 48, date: '2026-12-10', source: 'watch' }];

    await health.syncSamples();

    expect(await listStoredSamples()).toMatchObject(source.samples);
  });

  it('reads with partly granted access', async () => {
    const { health, source } = await openSyncedHealth();
    source.access = 'partial';

    expect(await health.syncSamples()).toBe('synced');
  });

  it.each(['undetermined', 'denied', 'not_installed', 'update_required', 'unsupported'] as const)(
    'reads nothing while access is %s',
    async (access) => {
      const { health, source } = await openSyncedHealth();
      source.access = access;
      source.readError = new Error('Unexpected read');

      expect(await health.syncSamples()).toBe('not_connected');
    },
  );

  it('deletes the stored samples once access is withdrawn', async () => {
    const { health, source, listStoredSamples } = await openSyncedHealth();
    source.access = 'denied';

    await health.syncSamples();

    expect(await listStoredSamples()).toEqual([]);
  });

  it('keeps the stored samples while the phone is locked', async () => {
    const { health, source, listStoredSamples } = await openSyncedHealth();
    source.isPhoneLocked = true;
    source.samples = [];

    expect(await health.syncSamples()).toBe('locked');
    expect(await listStoredSamples()).toMatchObject([HRV, SLEEP]);
  });

  it('updates the other data types when one read fails', async () => {
    const { health, source, listStoredSamples } = await openSyncedHealth();
    source.samples = [{ ...HRV, value: 70 }];
    jest.spyOn(source, 'readSleep').mockRejectedValue(new Error('Read failed'));

    expect(await health.syncSamples()).toBe('failed');
    expect(await listStoredSamples()).toMatchObject([{ value: 70 }, SLEEP]);
  });

  it.each(['getAccess', 'isLocked', 'readSleep'] as const)(
    'times out when %s never settles',
    async (method) => {
      const { health, source } = await openSyncedHealth();
      jest.spyOn(source, method).mockReturnValue(new Promise<never>(() => {}));
      jest.useFakeTimers();

      const result = health.syncSamples();
      await jest.advanceTimersByTimeAsync(HEALTH_READ_TIMEOUT_MS);

      expect(await result).toBe('failed');
    },
  );
});

describe('readHeartRates', () => {
  const END_TIME = TEST_START_TIME + 60_000;

  it('returns the readings within the range in time order', async () => {
    const { health, source } = await openSyncedHealth();
    source.heartRates = [
      { timestamp: END_TIME, bpm: 150 },
      { timestamp: TEST_START_TIME - 1, bpm: 70 },
      { timestamp: TEST_START_TIME, bpm: 120 },
    ];

    const readings = await health.readHeartRates(TEST_START_TIME, END_TIME);

    expect(readings.map(({ bpm }) => bpm)).toEqual([120, 150]);
  });

  it.each([
    ['access is denied', { access: 'denied' }],
    ['the phone is locked', { isPhoneLocked: true }],
    ['the read fails', { readError: new Error('Read failed') }],
  ])('returns no readings when %s', async (_title, sourceState) => {
    const { health, source } = await openSyncedHealth();
    source.heartRates = [{ timestamp: END_TIME, bpm: 150 }];
    Object.assign(source, sourceState);

    expect(await health.readHeartRates(TEST_START_TIME, END_TIME)).toEqual([]);
  });
});
