import { estimateDistanceM, ZONE_SPEED_FACTORS } from '@/domain/coach/workouts';
import {
  findSegmentIndex,
  getCoordinateAtDistance,
  getCumulativeDistances,
  getLineLengthM,
} from '@/domain/geo/line';
import { createPreviewLine } from '@/domain/geo/previewLine';
import type { Run, Trace, TracePoint } from '@/domain/recording/types';
import { calculateElevationGainM } from '@/domain/routes/elevation';
import type { Route, RoutePoint } from '@/domain/routes/types';
import { getWorkoutProgress } from '@/domain/run/workoutProgress';
import type { Workout } from '@/domain/workout/types';
import { calculateMean } from '@/utils/math';

const POINT_INTERVAL_S = 5;
const LONG_RUN_DISTANCE_M = 9000;
const START_BPM = 95;
/** The fraction of the gap to the target heart rate that closes from one point to the next. */
const HEART_RATE_RESPONSE = 0.18;
const STEPS_PER_SECOND = 2.8;

interface DemoRunOptions {
  id: string;
  workout: Workout;
  route: Route;
  startedAt: number;
  speedMps: number;
}

/** An easy run is one lap. Other runs cover the whole workout, and long runs never less than `LONG_RUN_DISTANCE_M`. */
function getRunDistanceM({ route, workout, speedMps }: DemoRunOptions): number {
  if (workout.type === 'easy') return route.distanceM;
  const minDistanceM = workout.type === 'long' ? LONG_RUN_DISTANCE_M : route.distanceM;
  return Math.max(minDistanceM, estimateDistanceM(workout, speedMps));
}

/** Repeats `route`, back and forth, until it is at least `distanceM` long. */
function createCourse(route: Route, distanceM: number): RoutePoint[] {
  const lapCount = Math.ceil(distanceM / route.distanceM);
  const reversedPoints = [...route.points].reverse();
  return Array.from({ length: lapCount }, (_, index) =>
    index % 2 === 0 ? route.points : reversedPoints,
  ).flat();
}

function createTracePoints(options: DemoRunOptions): TracePoint[] {
  const { workout, startedAt, speedMps } = options;
  const runDistanceM = getRunDistanceM(options);
  const course = createCourse(options.route, runDistanceM);
  const distancesM = getCumulativeDistances(course);
  const points: TracePoint[] = [];
  let bpm = START_BPM;
  for (let distanceM = 0; distanceM < runDistanceM;) {
    const elapsedS = points.length * POINT_INTERVAL_S;
    const step = getWorkoutProgress(workout, elapsedS)?.step ?? workout.steps[workout.steps.length - 1];
    const variation = 0.6 * Math.sin(elapsedS / 170 + startedAt) + 0.4 * Math.sin(elapsedS / 47);
    bpm += (step.maxBpm - 6 + 5 * variation - bpm) * HEART_RATE_RESPONSE;
    points.push({
      ...getCoordinateAtDistance(course, distancesM, distanceM),
      ele: course[findSegmentIndex(distancesM, distanceM)].ele,
      t: startedAt + elapsedS * 1000,
      hr: Math.round(bpm),
    });
    distanceM += speedMps * ZONE_SPEED_FACTORS[step.hrZone] * (1 + 0.04 * variation) * POINT_INTERVAL_S;
  }
  return points;
}

/** Returns a saved run along `route` whose pace and heart rate follow the steps of `workout`. */
export function createDemoRun(options: DemoRunOptions): { run: Run & { endedAt: number }; trace: Trace } {
  const { id, workout, route, startedAt } = options;
  const points = createTracePoints(options);
  const movingTimeS = (points.length - 1) * POINT_INTERVAL_S;
  return {
    trace: [points],
    run: {
      id,
      routeId: route.id,
      routeName: route.name,
      isReversed: false,
      isRouteCompleted: true,
      state: 'saved',
      startedAt,
      endedAt: startedAt + movingTimeS * 1000,
      distanceM: getLineLengthM(points),
      movingTimeS,
      elevationGainM: calculateElevationGainM(points),
      avgHr: Math.round(calculateMean(points.flatMap(({ hr }) => hr ?? []))),
      offRouteCount: 0,
      stepCount: Math.round(movingTimeS * STEPS_PER_SECOND),
      workout,
      sessionType: workout.type,
      previewLine: createPreviewLine(points),
    },
  };
}
