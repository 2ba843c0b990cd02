import type { Course } from '@/domain/navigation/course';
import { getProgressM } from '@/domain/navigation/routeProgress';
import type { Fix, Trace } from '@/domain/recording/types';
import { advanceRun, advanceTime } from '@/domain/run/advanceRun';
import { describeEvent } from '@/domain/run/describeEvent';
import {
  createRunState,
  type RunContext,
  type RunEvent,
  type RunState,
  type RunUpdate,
} from '@/domain/run/runState';
import { applyEnd } from '@/domain/run/runTransitions';

export type ReplayedEvent = RunEvent & { elapsedS: number; progressM: number; text: string };

export interface ReplayOptions extends Partial<Omit<RunContext, 'course'>> {
  /** Continues an earlier replay. By default, the run starts at the first fix. */
  initialState?: RunState;
}

/** Feeds `fixes` to the run logic without services. Totals and `trace` are those of a run ended there. */
export function replayFixes(course: Course | null, fixes: readonly Fix[], options: ReplayOptions = {}) {
  const context: RunContext = {
    course,
    workout: null,
    gpsMode: 'high',
    units: 'km',
    heartRateBpm: null,
    ...options,
  };
  const startTime = fixes[0].timestamp;
  const events: ReplayedEvent[] = [];
  const trace: Trace = [];
  let state = options.initialState ?? createRunState(startTime);
  const getCurrentProgressM = () => (course ? getProgressM(state.navigation, course) : 0);

  function appendPoints({ state: { recorder }, points }: RunUpdate) {
    for (const point of points) (trace[recorder.segmentCount - 1] ??= []).push(point);
  }

  function applyUpdate(update: RunUpdate, timestamp: number) {
    state = update.state;
    appendPoints(update);
    for (const event of update.events) {
      const text = describeEvent(event, context.units);
      events.push({
        ...event,
        elapsedS: (timestamp - startTime) / 1000,
        progressM: getCurrentProgressM(),
        text,
      });
    }
  }

  const progressesM = fixes.map((fix) => {
    applyUpdate(advanceTime(state, fix.timestamp, context), fix.timestamp);
    applyUpdate(advanceRun(state, fix, context), fix.timestamp);
    return getCurrentProgressM();
  });
  const ending = applyEnd(state, fixes[fixes.length - 1].timestamp);
  appendPoints(ending);
  const { distanceM, movingTimeS } = ending.state.recorder;
  return {
    state,
    events,
    trace,
    progressesM,
    distanceM,
    movingTimeS,
    offRouteCount: state.navigation.offRouteCount,
  };
}
