import { summarizeMeasurements } from './dailySamples';
import type { Measurement } from './types';

function createMeasurement(overrides: Partial<Measurement> = {}): Measurement {
  return {
    kind: 'hrv_sdnn',
    value: 60,
    timestamp: new Date(2027, 2, 10, 3).getTime(),
    source: 'watch',
    ...overrides,
  };
}

it('averages the measurements of one day', () => {
  const samples = summarizeMeasurements([createMeasurement({ value: 50 }), createMeasurement({ value: 70 })]);

  expect(samples).toEqual([
    { id: 'hrv_sdnn:2027-03-10:watch', kind: 'hrv_sdnn', value: 60, date: '2027-03-10', source: 'watch' },
  ]);
});

it.each<Partial<Measurement>>([
  { source: 'ring' },
  { kind: 'hrv_rmssd' },
  { timestamp: new Date(2027, 2, 9, 23, 59).getTime() },
])('keeps a measurement with %o separate', (difference) => {
  const samples = summarizeMeasurements([
    createMeasurement(),
    createMeasurement({ value: 30, ...difference }),
  ]);

  expect(samples.map(({ value }) => value)).toEqual([60, 30]);
});

it.each([0, -1, NaN, Infinity])('skips the value %d', (value) => {
  expect(summarizeMeasurements([createMeasurement({ value })])).toEqual([]);
});
