import { parseOffsets } from '@test/factories/courses';
import { createTrace } from '@test/factories/runs';
import { TEST_START_TIME } from '@test/fakes/core/clock';
import { calculateSplits, createTraceSeries, summarizeTrace } from './traceAnalysis';
import { addHeartRates } from './traceHeartRates';

/** 1 km at 2.5 m/s and 130 bpm, a long pause, then 1.5 km elsewhere at 5 m/s and 165 bpm. */
const pausedTrace = [
  ...createTrace(parseOffsets('0,0 0,1000'), { speedMps: 2.5, hr: 130 }),
  ...createTrace(parseOffsets('0,3000 0,4500'), {
    speedMps: 5,
    hr: 165,
    startTime: TEST_START_TIME + 3_600_000,
  }),
];

describe('calculateSplits', () => {
  it('returns each kilometre and the remainder, without the pause', () => {
    const splits = calculateSplits(pausedTrace, 'km');

    expect(
      splits.map((split) => [Math.round(split.distanceM), Math.round(split.movingTimeS), split.avgHr]),
    ).toEqual([
      [1000, 400, 130],
      [1000, 200, 165],
      [500, 100, 165],
    ]);
  });

  it('divides by miles', () => {
    expect(calculateSplits(pausedTrace, 'mi').map(({ distanceM }) => Math.round(distanceM))).toEqual([
      1609, 891,
    ]);
  });

  it('leaves a stop out of the split', () => {
    const [split] = calculateSplits(createTrace([[0, 0], [0, 300], { standS: 120 }, [0, 600]]), 'km');

    expect(split.speedMps).toBeCloseTo(3);
  });

  it('gives the change of elevation', () => {
    const [points] = createTrace(parseOffsets('0,0 0,300'));

    const [split] = calculateSplits(
      [points.map((point, index) => ({ ...point, ele: 100 - index / 4 }))],
      'km',
    );

    expect(split.elevationChangeM).toBeCloseTo(-25);
  });

  it('returns none for an empty trace', () => {
    expect(calculateSplits([], 'km')).toEqual([]);
  });
});

describe('createTraceSeries', () => {
  it('follows the speed and the heart rate along the run', () => {
    const series = createTraceSeries(pausedTrace);

    expect(series[0]).toEqual({ distanceM: expect.closeTo(50), speedMps: expect.closeTo(2.5), avgHr: 130 });
    expect(series.at(-1)).toEqual({
      distanceM: expect.closeTo(2500),
      speedMps: expect.closeTo(5),
      avgHr: 165,
    });
  });

  it('limits a long run to 120 samples', () => {
    expect(createTraceSeries(createTrace(parseOffsets('0,0 0,20000')))).toHaveLength(120);
  });
});

it('weights the average heart rate by time', () => {
  expect(summarizeTrace(pausedTrace).avgHr).toBe((400 * 130 + 300 * 165) / 700);
});

describe('addHeartRates', () => {
  const readings = [
    { timestamp: TEST_START_TIME, bpm: 120 },
    { timestamp: TEST_START_TIME + 60_000, bpm: 150 },
  ];
  const [points] = addHeartRates(createTrace(parseOffsets('0,0 0,900')), readings);

  it('takes the reading nearest in time', () => {
    expect([points[29].hr, points[31].hr]).toEqual([120, 150]);
  });

  it('leaves a point without a reading within 2 min empty', () => {
    expect(points[181].hr).toBeNull();
  });
});
