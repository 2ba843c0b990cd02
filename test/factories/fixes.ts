import { offsetCoordinate, type Coordinate } from '@/domain/geo/coordinate';
import { getCoordinateAtDistance, getCumulativeDistances } from '@/domain/geo/line';
import type { Fix } from '@/domain/recording/types';
import { createRandom } from '../createRandom';
import { TEST_START_TIME } from '../fakes/core/clock';
import { createPoints, type Offset } from './geo';

export const TEST_SPEED_MPS = 3;
const NOISE_SIGMA_M = 3;
const NOISE_CORRELATION = 0.95;

/** A position to run to, or a time to stand at the previous position. */
export type PathStep = Offset | { standS: number };

export interface FixOptions {
  speedMps?: number;
  startTime?: number;
  origin?: Coordinate;
  /** Adds reproducible GPS noise. */
  noiseSeed?: number;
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

/** GPS error drifts instead of scattering, so the noise of consecutive positions is correlated. */
function addNoise(positions: Coordinate[], seed: number): Coordinate[] {
  const getRandom = createRandom(seed);
  const stepSigmaM = NOISE_SIGMA_M * Math.sqrt(1 - NOISE_CORRELATION ** 2);
  let eastM = 0;
  let northM = 0;
  return positions.map((position) => {
    // The Box-Muller transform.
    const radiusM = stepSigmaM * Math.sqrt(-2 * Math.log(1 - getRandom()));
    const angle = 2 * Math.PI * getRandom();
    eastM = NOISE_CORRELATION * eastM + radiusM * Math.cos(angle);
    northM = NOISE_CORRELATION * northM + radiusM * Math.sin(angle);
    return offsetCoordinate(position, eastM, northM);
  });
}

/** Displaces a stretch of `fixes`, as a reflected signal does. */
export function shiftFixes(
  fixes: Fix[],
  { eastM, startS, durationS }: Record<'eastM' | 'startS' | 'durationS', number>,
) {
  return fixes.map((fix, elapsedS) =>
    elapsedS >= startS && elapsedS < startS + durationS
      ? { ...fix, ...offsetCoordinate(fix, eastM, 0) }
      : fix,
  );
}

function convertToFixes(
  positions: Coordinate[],
  { startTime = TEST_START_TIME, noiseSeed }: FixOptions,
): Fix[] {
  return (noiseSeed === undefined ? positions : addNoise(positions, noiseSeed)).map(
    ({ lat, lon }, index) => ({
      lat,
      lon,
      ele: null,
      timestamp: startTime + index * 1000,
      accuracyM: 5,
    }),
  );
}

/** Returns one fix per second of a runner who follows `points`. */
export function createFixesAlongLine(points: Coordinate[], options: FixOptions = {}): Fix[] {
  return convertToFixes(sampleLine(points, options.speedMps ?? TEST_SPEED_MPS), options);
}

/** Returns one fix per second of a runner who follows `path`. */
export function createFixes(path: readonly PathStep[], options: FixOptions = {}): Fix[] {
  const { speedMps = TEST_SPEED_MPS, origin } = options;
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
  return convertToFixes(positions, options);
}
