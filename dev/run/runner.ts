import type { RoutePoint } from '@/domain/routes/types';
import type { RunSnapshot } from '@/store/activeRunStore';
import { clamp } from '@/utils/math';
import { createDevStore } from '../createDevStore';
import { createCourse, findExitAngleRad, FREE_RUN_COURSE, getCoursePosition } from './course';

interface RunnerControls {
  speedMps: number;
  /** 1 along the course, -1 against it, 0 standing. */
  direction: 1 | 0 | -1;
  /** The runner moves sideways to this distance from the course and waits there. */
  targetOffsetM: number;
}

interface RunnerState {
  runId: string | null;
  isReversed: boolean;
  distanceM: number;
  offsetM: number;
  offsetAngleRad: number;
}

export const runnerControlStore = createDevStore<RunnerControls>('runnerControls', {
  speedMps: 1000 / 312,
  direction: 1,
  targetOffsetM: 0,
});

const runnerStore = createDevStore<RunnerState>('runner', {
  runId: null,
  isReversed: false,
  distanceM: 0,
  offsetM: 0,
  offsetAngleRad: 0,
});

let course = FREE_RUN_COURSE;

/** Puts the runner on the course of `run`. A run that continues after a reload keeps its position. */
export function followRun(run: RunSnapshot | null): void {
  course = run?.route ? createCourse(run.route.points) : FREE_RUN_COURSE;
  const runner = runnerStore.getState();

  if (!run) {
    runnerStore.setState(runnerStore.getInitialState());
  } else if (run.id !== runner.runId) {
    const offsetM = runnerControlStore.getState().targetOffsetM;
    const offsetAngleRad = findExitAngleRad(course, 0, offsetM);
    runnerStore.setState({
      runId: run.id,
      isReversed: run.isReversed,
      distanceM: 0,
      offsetM,
      offsetAngleRad,
    });
  } else if (run.isReversed !== runner.isReversed) {
    runnerStore.setState({ isReversed: run.isReversed, distanceM: course.lengthM - runner.distanceM });
    runnerControlStore.setState({ direction: 1 });
  }
}

function moveSideways(stepM: number, targetOffsetM: number): void {
  runnerStore.setState(({ distanceM, offsetM, offsetAngleRad }) => ({
    offsetM: offsetM + clamp(targetOffsetM - offsetM, -stepM, stepM),
    offsetAngleRad: offsetM === 0 ? findExitAngleRad(course, distanceM, targetOffsetM) : offsetAngleRad,
  }));
}

/** A free run laps its loop; a route stops the runner at its ends. */
function moveAlongCourse(stepM: number): void {
  const distanceM = runnerStore.getState().distanceM + stepM;
  const { lengthM } = course;
  runnerStore.setState({
    distanceM: course === FREE_RUN_COURSE ? (distanceM + lengthM) % lengthM : clamp(distanceM, 0, lengthM),
  });
}

export function moveRunner(durationS: number): void {
  const { speedMps, direction, targetOffsetM } = runnerControlStore.getState();
  const stepM = direction * speedMps * durationS;
  if (targetOffsetM > 0 || runnerStore.getState().offsetM > 0) moveSideways(Math.abs(stepM), targetOffsetM);
  else moveAlongCourse(stepM);
}

export function getRunnerPosition(): RoutePoint {
  return getCoursePosition(course, runnerStore.getState());
}
