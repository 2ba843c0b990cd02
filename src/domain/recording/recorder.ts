import { getBearingDeg, getDistanceM, type Coordinate } from '../geo/coordinate';
import type { TracePoint } from './types';

/** A displacement counts as a step once it exceeds GPS drift, which grows with time up to a limit. */
const MIN_STEP_M = 5.5;
const DRIFT_SPEED_MPS = 0.5;
const MAX_DRIFT_M = 15;
/** A net displacement of less than 12 m in 40 s is a stop. */
const STOP_WINDOW_S = 40;
const STOP_SPEED_MPS = 12 / STOP_WINDOW_S;
/** A slower step adds no moving time. A step that cuts a hairpin can be half as fast as the runner. */
export const MIN_MOVING_SPEED_MPS = STOP_SPEED_MPS / 2;
/** A stop can last long enough for rare, larger drift, so it ends only at this distance. */
const STOP_RADIUS_M = 20;
/** About the time that the slowest movement takes to cross that radius. */
const MAX_DEPARTURE_MS = 60_000;
/** Up to this speed, a hairpin or drift can cancel enough of 40 s of movement to resemble a stop. */
const MAX_CLIMBING_SPEED_MPS = 1.2;
/** The distance across a gap can exceed what the previous pace covers by this factor. */
const MAX_PACE_FACTOR = 1.25;
/** The remainder of a segment, shorter than a step, counts only at a speed that drift does not reach. */
const MIN_REMAINDER_SPEED_MPS = 1.5;
const SPEED_SMOOTHING_S = 12;

export interface RecorderState {
  distanceM: number;
  movingTimeS: number;
  segmentCount: number;
  /** The last trace point; null between segments. */
  anchor: TracePoint | null;
  /** `centeredAt` is the last time at which the runner was within half of the stop's radius. */
  stop: { center: Coordinate; centeredAt: number } | null;
  smoothedSpeedMps: number | null;
  /** The bearing of the last step. */
  headingDeg: number | null;
}

interface RecorderUpdate {
  recorder: RecorderState;
  /** New points of the last segment. */
  points: TracePoint[];
}

export const INITIAL_RECORDER: RecorderState = {
  distanceM: 0,
  movingTimeS: 0,
  segmentCount: 0,
  anchor: null,
  stop: null,
  smoothedSpeedMps: null,
  headingDeg: null,
};

function getSpeedMps(from: TracePoint, to: TracePoint): number {
  return getDistanceM(from, to) / ((to.t - from.t) / 1000);
}

function addStep(state: RecorderState, from: TracePoint, to: TracePoint): RecorderState {
  const stepM = getDistanceM(from, to);
  const durationS = (to.t - from.t) / 1000;
  const speedMps = stepM / durationS;
  const previousWeight = Math.exp(-durationS / SPEED_SMOOTHING_S);
  return {
    distanceM: state.distanceM + stepM,
    movingTimeS: state.movingTimeS + (speedMps >= MIN_MOVING_SPEED_MPS ? durationS : 0),
    segmentCount: state.segmentCount,
    anchor: to,
    stop: null,
    smoothedSpeedMps: speedMps + previousWeight * ((state.smoothedSpeedMps ?? speedMps) - speedMps),
    headingDeg: getBearingDeg(from, to),
  };
}

function recordWhileMoving(state: RecorderState, anchor: TracePoint, point: TracePoint): RecorderUpdate {
  const displacementM = getDistanceM(anchor, point);
  const elapsedS = (point.t - anchor.t) / 1000;
  if (displacementM >= Math.min(MIN_STEP_M + DRIFT_SPEED_MPS * elapsedS, MAX_DRIFT_M)) {
    return { recorder: addStep(state, anchor, point), points: [point] };
  }
  if (elapsedS >= STOP_WINDOW_S && displacementM / elapsedS < STOP_SPEED_MPS) {
    const stop = { center: point, centeredAt: point.t };
    return { recorder: { ...state, stop, smoothedSpeedMps: null }, points: [] };
  }
  return { recorder: state, points: [] };
}

function recordWhileStopped(
  state: RecorderState,
  anchor: TracePoint,
  { center, centeredAt }: NonNullable<RecorderState['stop']>,
  point: TracePoint,
): RecorderUpdate {
  const offsetM = getDistanceM(center, point);
  if (offsetM <= STOP_RADIUS_M / 2) {
    return { recorder: { ...state, stop: { center, centeredAt: point.t } }, points: [] };
  }
  if (offsetM < STOP_RADIUS_M) return { recorder: state, points: [] };

  const departureSpeedMps = (offsetM - STOP_RADIUS_M / 2) / ((point.t - centeredAt) / 1000);
  const meanSpeedMps = (getDistanceM(anchor, center) + offsetM) / ((point.t - anchor.t) / 1000);
  const hasKeptClimbing = departureSpeedMps <= MAX_CLIMBING_SPEED_MPS && meanSpeedMps >= STOP_SPEED_MPS;
  if (hasKeptClimbing) return { recorder: addStep(state, anchor, point), points: [point] };

  // The inner half of the radius took about as long as the outer half. Repeating the anchor at the
  // time of departure puts the stop into the trace.
  const departureAgeMs = Math.min(2 * (point.t - centeredAt), MAX_DEPARTURE_MS, point.t - anchor.t - 1);
  const departure = { ...anchor, t: point.t - departureAgeMs, hr: point.hr };
  return { recorder: addStep(state, departure, point), points: [departure, point] };
}

export function recordPoint(state: RecorderState, point: TracePoint): RecorderUpdate {
  const { anchor, stop } = state;
  if (anchor === null) {
    return { recorder: { ...state, segmentCount: state.segmentCount + 1, anchor: point }, points: [point] };
  }
  return stop ? recordWhileStopped(state, anchor, stop, point) : recordWhileMoving(state, anchor, point);
}

/** Makes the next point start a new segment, so that the distance to it is not counted. */
export function breakSegment(state: RecorderState): RecorderState {
  return { ...state, anchor: null, stop: null, smoothedSpeedMps: null };
}

/** True when the runner's pace explains a jump to `point`: the receiver repeated a position meanwhile. */
export function isWithinPace({ anchor, smoothedSpeedMps }: RecorderState, point: TracePoint): boolean {
  return anchor !== null && getSpeedMps(anchor, point) <= MAX_PACE_FACTOR * (smoothedSpeedMps ?? 0);
}

/** Ends the segment at `lastPoint`, the runner's latest position. */
export function closeSegment(state: RecorderState, lastPoint: TracePoint | null): RecorderUpdate {
  const { anchor } = state;
  const hasRemainder =
    anchor !== null && lastPoint !== null && getSpeedMps(anchor, lastPoint) > MIN_REMAINDER_SPEED_MPS;
  return hasRemainder
    ? { recorder: breakSegment(addStep(state, anchor, lastPoint)), points: [lastPoint] }
    : { recorder: breakSegment(state), points: [] };
}

/** Returns null while the runner stands. Until a stop is detected, the missing step limits the speed. */
export function getCurrentSpeedMps({ anchor, smoothedSpeedMps }: RecorderState, now: number): number | null {
  if (anchor === null || smoothedSpeedMps === null) return null;
  return Math.min(smoothedSpeedMps, (MAX_DRIFT_M * 1000) / (now - anchor.t));
}
