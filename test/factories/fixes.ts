import type { Coordinate } from '@/domain/geo/coordinate';
import { getCoordinateAtDistance, getCumulativeDistances } from '@/domain/geo/line';
import type { Fix } from '@/domain/recording/types';
import { TEST_START_TIME } from '../fakes/core/clock';
import { createPoints, type Offset } from './geo';

export const TEST_SPEED_MPS = 3;

/** A position to run to, or a time to stand at the previous position. */
export type PathStep = Offset | { standS: number };

export interface FixOptions {
  speedMps?: number;
  startTime?: number;
  origin?: Coordinate;
}

export function createFix(offset: Offset, overrides: Partial<Fix> = {}): Fix {
  return { ...createPoints([offset])[0], timestamp: TEST_START_TIME, accuracyM: 5, ...overrides };
}

function sampleLine(points: Coordinate[], spacingM: number): Coordinate[] {
  const distancesM = getCumulativeDistances(points);
  const sampleCount = Math.round(distancesM[points.length - 1] / spacingM);
  return Array.from({ length: sampleCount }, (_, index) =>
    getCoordinateAtDistance(points, distancesM, index * spacingM),
  );
}

/** Returns one exact fix per second of a runner who follows `path`. */
export function createFixes(path: readonly PathStep[], options: FixOptions = {}): Fix[] {
  const { speedMps = TEST_SPEED_MPS, startTime = TEST_START_TIME, origin } = options;
  let positions: Coordinate[] = [];
  let line: Coordinate[] = [];
  for (const step of [...path, { standS: 1 }]) {
    if ('standS' in step) {
      const stop = line[line.length - 1];
      positions = positions.concat(sampleLine(line, speedMps), Array(step.standS).fill(stop));
      line = [stop];
    } else {
      line.push(...createPoints([step], origin));
    }
  }
  return positions.map(({ lat, lon }, index) => ({
    lat,
    lon,
    ele: null,
    timestamp: startTime + index * 1000,
    accuracyM: 5,
  }));
}
