import { Location, type Position, type PositionWatchHandle } from 'expo-location/next';
import { createLocationSource } from './locationSource.android';

jest.mock('expo-location');
jest.mock('expo-location/next', () => ({
  LocationProfile: { FITNESS: 'fitness' },
  Location: {
    enableLocationServices: jest.fn(),
    ensureBackgroundSessionStarted: jest.fn(),
    stopBackgroundSession: jest.fn(),
    watchPosition: jest.fn(),
  },
}));
const library = jest.mocked(Location);
const watcher = { withInterval: jest.fn(), restart: jest.fn(), dispose: jest.fn() };

function emitPosition(horizontalAccuracy: number | null, { timestamp = 1000, phoneTime = 1000 } = {}) {
  jest.spyOn(Date, 'now').mockReturnValue(phoneTime);
  const position = { coordinates: { latitude: 57.7, longitude: 11.9 }, altitude: 42, timestamp };
  library.watchPosition.mock.calls[0][0].onPosition({ ...position, horizontalAccuracy } as Position);
}

afterEach(() => jest.restoreAllMocks());

beforeEach(() => {
  jest.resetAllMocks();
  watcher.withInterval.mockReturnThis();
  watcher.restart.mockReturnValue(true);
  library.watchPosition.mockReturnValue(watcher as unknown as PositionWatchHandle);
});

it.each([
  ['high', 1],
  ['saver', 2.5],
] as const)('requests a fix in %s mode every %d s', async (mode, intervalS) => {
  await createLocationSource().startTracking(mode, jest.fn());

  expect(library.watchPosition.mock.calls[0][0].profile).toBe('fitness');
  expect(watcher.withInterval).toHaveBeenCalledWith(intervalS);
});

it('starts a background session that survives swiping the app away', async () => {
  await createLocationSource().startTracking('high', jest.fn());

  expect(library.ensureBackgroundSessionStarted.mock.calls[0][0]).toMatchObject({ stopOnTaskRemoved: false });
});

it('converts a position to a fix', async () => {
  const listener = jest.fn();
  await createLocationSource().startTracking('high', listener);

  emitPosition(6);

  expect(listener).toHaveBeenCalledWith({ lat: 57.7, lon: 11.9, ele: 42, accuracyM: 6, timestamp: 1000 });
});

it('shifts fix times to a phone clock that is five minutes fast, keeping their spacing', async () => {
  const listener = jest.fn();
  await createLocationSource().startTracking('high', listener);

  emitPosition(6, { timestamp: 1000, phoneTime: 301_000 });
  emitPosition(6, { timestamp: 2000, phoneTime: 304_000 });

  expect(listener.mock.calls.map(([fix]) => fix.timestamp)).toEqual([301_000, 302_000]);
});

it('ignores a position of unknown accuracy', async () => {
  const listener = jest.fn();
  await createLocationSource().startTracking('high', listener);

  emitPosition(null);

  expect(listener).not.toHaveBeenCalled();
});

it('replaces the watcher but keeps the session when the mode changes', async () => {
  const source = createLocationSource();
  await source.startTracking('high', jest.fn());

  await source.startTracking('saver', jest.fn());

  expect(watcher.dispose).toHaveBeenCalledTimes(1);
  expect(library.stopBackgroundSession).not.toHaveBeenCalled();
});

it('rejects when the provider refuses the request', async () => {
  watcher.restart.mockReturnValue(false);

  await expect(createLocationSource().startTracking('high', jest.fn())).rejects.toThrow(
    'rejected the request',
  );
});

it('disposes the watcher when tracking stops', async () => {
  const source = createLocationSource();
  await source.startTracking('high', jest.fn());

  await source.stopTracking();

  expect(watcher.dispose).toHaveBeenCalledTimes(1);
});

it('stops a session that an earlier process started', async () => {
  await createLocationSource().stopTracking();

  expect(library.stopBackgroundSession).toHaveBeenCalledTimes(1);
});

it('offers to switch on location services when access is requested', async () => {
  await createLocationSource().requestAccess();

  expect(library.enableLocationServices).toHaveBeenCalledTimes(1);
});
