import type { Unsubscribe } from '@/utils/emitter';

/** Periodic execution in the background. The OS decides when, and whether, it happens. */
export interface BackgroundRefresh {
  /** Asks the OS for refreshes. The request outlives the process, and repeating it has no effect. */
  scheduleRefreshes(): Promise<void>;
  /** A refresh that launched the app waits for `listener`, and lasts until its promise settles. */
  subscribe(listener: () => Promise<void>): Unsubscribe;
}

export interface CoachAdapters {
  backgroundRefresh: BackgroundRefresh;
}
