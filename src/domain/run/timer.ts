/** The run's duration without pauses. It is derived from timestamps, so it needs no JS timer. */
export interface RunTimer {
  /** The duration up to the last pause. */
  accumulatedMs: number;
  /** Null while the run is paused or ended. */
  runningSince: number | null;
}

export function getElapsedS({ accumulatedMs, runningSince }: RunTimer, now: number): number {
  return (accumulatedMs + (runningSince === null ? 0 : Math.max(0, now - runningSince))) / 1000;
}

export function stopTimer(timer: RunTimer, now: number): RunTimer {
  return { accumulatedMs: Math.round(getElapsedS(timer, now) * 1000), runningSince: null };
}
