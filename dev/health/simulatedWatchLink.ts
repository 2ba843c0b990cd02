import { FakeWatchLink } from '@test/fakes/health/watchLink';
import { SESSION_NAMES, type Workout } from '@/domain/workout/types';
import type { WatchKind, WatchSendResult } from '@/ports/health';
import { appendLog } from '../panel/logStore';
import { healthStore } from './healthStore';

/** The fake watch link, with the outcome that the dev panel selects. */
export class SimulatedWatchLink extends FakeWatchLink {
  override async sendWorkout(workout: Workout, watch: WatchKind | null): Promise<WatchSendResult> {
    this.outcome = healthStore.getState().watchOutcome;
    const result = await super.sendWorkout(workout, watch);
    if (result === 'handed_over')
      appendLog('deviceEvents', `Watch (${watch}): ${SESSION_NAMES[workout.type]}`);
    return result;
  }
}
