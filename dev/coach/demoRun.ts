import { getWorkoutDurationS, ZONE_SPEED_FACTORS } from '@/domain/coach/workouts';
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

/** Repeats the route, back and forth, as often as the workout needs. */
function createCourse({ route, workout, speedMps }: DemoRunOptions): RoutePoint[] {
  const lapCount = Math.max(1, Math.round((getWorkoutDurationS(workout) * speedMps) / route.distanceM));
  const reversedPoints = [...route.points].reverse();
  return Array.from({ length: lapCount }, (_, index) =>
    index % 2 === 0 ? route.points : reversedPoints,
  ).flat();
}

function createTracePoints(options: DemoRunOptions): TracePoint[] {
  const { workout, startedAt, speedMps } = options;
  const course = createCourse(options);
  const distancesM = getCumulativeDistances(course);
  const points: TracePoint[] = [];
  let bpm = START_BPM;
  for (let distanceM = 0; distanceM < distancesM[course.length - 1];) {
    const elapsedS = points.length * POINT_INTERVAL_S;
    const step = getWorkoutProgress(workout, elapsedS)?.step ?? workout.steps[workout.steps.length - 1];
    const variation = 0.6 * Math.sin(elapsedS / 170 + startedAt) + 0.4 * Math.sin(elapsedS / 47);
    bpm += ((step.minBpm + step.maxBpm) / 2 + 5 * variation - bpm) * HEART_RATE_RESPONSE;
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
