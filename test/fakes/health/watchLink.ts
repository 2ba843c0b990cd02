import type { Workout } from '@/domain/workout/types';
import type { WatchKind, WatchLink, WatchSendResult } from '@/ports/health';

/** Records the workouts that it is given. It reports `not_paired` until the `watch` preference is set. */
export class FakeWatchLink implements WatchLink {
  supportedWatches: WatchKind[] = ['apple', 'garmin', 'other'];
  readonly sentWorkouts: Workout[] = [];
  /** The outcome for a selected watch. `failed` rejects. */
  outcome: WatchSendResult | 'failed' = 'handed_over';

  async sendWorkout(workout: Workout, watch: WatchKind | null): Promise<WatchSendResult> {
    if (!watch || !this.supportedWatches.includes(watch)) return 'not_paired';
    if (this.outcome === 'failed') throw new Error(`Handover to watch ${watch} failed`);
    if (this.outcome === 'handed_over') this.sentWorkouts.push(workout);
    return this.outcome;
  }
}
