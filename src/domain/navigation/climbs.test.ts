import { createPoints } from '@test/factories/geo';
import { createTestRoute, densifyOffsets } from '@test/factories/routes';
import { parseOffsets } from '@test/factories/courses';
import { findClimbAhead, getRemainingClimbM } from './climbs';
import { createCourse } from './course';

/** `profile` lists distance,elevation pairs of a route that leads north. */
function createHillCourse(profile: string) {
  const points = densifyOffsets(parseOffsets(profile), 10).map(([distanceM, ele]) => ({
    ...createPoints([[0, distanceM]])[0],
    ele,
  }));
  return createCourse(createTestRoute({ points }));
}

const TWO_HILLS = '0,0 1000,0 2000,100 3000,0 3500,50 4000,50';

describe('the remaining climb', () => {
  it.each([
    [0, 150],
    [1500, 100],
    [2500, 50],
    [3900, 0],
  ])('at %d m is about %d m', (progressM, expectedM) => {
    const { profile } = createHillCourse(TWO_HILLS);

    expect(Math.abs(getRemainingClimbM(profile, progressM)! - expectedM)).toBeLessThan(10);
  });

  it('is null without elevation data', () => {
    expect(getRemainingClimbM(createCourse(createTestRoute()).profile, 0)).toBeNull();
  });
});

describe('the next climb', () => {
  const { profile, climbs } = createHillCourse(TWO_HILLS);

  it('has a distance, a length and a gain', () => {
    expect(findClimbAhead(profile, climbs, 400)).toEqual({
      distanceM: expect.closeTo(600, -2),
      lengthM: expect.closeTo(1000, -2),
      gainM: expect.closeTo(97, -1),
    });
  });

  it('counts down while the runner is on it', () => {
    expect(findClimbAhead(profile, climbs, 1500)).toEqual({
      distanceM: 0,
      lengthM: expect.closeTo(500, -2),
      gainM: expect.closeTo(48, -1),
    });
  });

  it('is null after the last top', () => {
    expect(findClimbAhead(profile, climbs, 3800)).toBeNull();
  });

  it('continues across a short flat', () => {
    expect(createHillCourse('0,0 500,50 600,50 1100,100').climbs).toHaveLength(1);
  });

  it('is never a small rise', () => {
    expect(createHillCourse('0,0 500,0 600,10 1000,10').climbs).toEqual([]);
  });
});
