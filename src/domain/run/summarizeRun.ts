import { calculateSum } from '@/utils/math';
import { createPreviewLine } from '../geo/previewLine';
import type { Course } from '../navigation/course';
import { isRouteCompleted } from '../navigation/navigationState';
import { summarizeTrace } from '../recording/traceAnalysis';
import type { Run, Trace } from '../recording/types';
import { calculateElevationGainM } from '../routes/elevation';
import type { RunState } from './runState';

/** Segments are summed separately, so that a lift ride during a pause is no climb. */
function calculateTraceGainM(trace: Trace): number | null {
  const gainsM = trace.map((segment) => calculateElevationGainM(segment)).filter((gainM) => gainM !== null);
  return gainsM.length === 0 ? null : calculateSum(gainsM);
}

/** Returns `run` with its totals. */
export function summarizeRun(run: Run, state: RunState, trace: Trace, course: Course | null): Run {
  return {
    ...run,
    state: state.status,
    endedAt: state.endedAt,
    distanceM: state.recorder.distanceM,
    movingTimeS: Math.round(state.recorder.movingTimeS),
    elevationGainM: calculateTraceGainM(trace),
    avgHr: summarizeTrace(trace).avgHr,
    offRouteCount: state.navigation.offRouteCount,
    isRouteCompleted: course !== null && isRouteCompleted(state.navigation, course),
    previewLine: createPreviewLine(trace.flat()),
  };
}
