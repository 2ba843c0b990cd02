import { calculateRecentSpeedMps, DEFAULT_SPEED_MPS, estimateRemainingS } from './recentSpeed';

describe('calculateRecentSpeedMps', () => {
  it('divides the distance of the last ten runs by their time', () => {
    const runs = [
      ...Array(10).fill({ distanceM: 6000, movingTimeS: 2000 }),
      { distanceM: 5000, movingTimeS: 9000 },
    ];

    expect(calculateRecentSpeedMps(runs)).toBe(3);
  });

  it('returns the default when every run is too short', () => {
    expect(calculateRecentSpeedMps([{ distanceM: 80, movingTimeS: 10 }])).toBe(DEFAULT_SPEED_MPS);
  });
});

describe('estimateRemainingS', () => {
  it('starts from the recent speed', () => {
    expect(estimateRemainingS({ distanceM: 0, movingTimeS: 0 }, 6000, 3)).toBe(2000);
  });

  it("approaches the run's own speed", () => {
    expect(estimateRemainingS({ distanceM: 14_400, movingTimeS: 7200 }, 2000, 3)).toBeCloseTo(1000, -2);
  });
});
