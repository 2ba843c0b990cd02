import { TEST_START_TIME } from '@test/fakes/core/clock';
import { getHeartRateZone, getMaxHeartRate, getZoneRange } from './heartRateZones';

it('estimates the max heart rate from age', () => {
  expect(getMaxHeartRate({ birthYear: 1987, maxHr: null }, TEST_START_TIME)).toBe(180);
});

it("prefers the runner's own max heart rate", () => {
  expect(getMaxHeartRate({ birthYear: 1987, maxHr: 195 }, TEST_START_TIME)).toBe(195);
});

it('puts zone 4 at 80 to 90% of the max heart rate', () => {
  expect(getZoneRange(4, 200)).toEqual({ minBpm: 160, maxBpm: 180 });
});

it.each([
  [60, 1],
  [119, 1],
  [120, 2],
  [179, 4],
  [210, 5],
])('assigns %i bpm of a 200 bpm max to zone %i', (bpm, expectedZone) => {
  expect(getHeartRateZone(bpm, 200)).toBe(expectedZone);
});
