import type { Clock } from '@/ports/core';

/** Wednesday 10 March 2027, 07:00 local time. */
export const TEST_START_TIME = new Date(2027, 2, 10, 7).getTime();

/** A clock that moves only when a test moves it. */
export class FakeClock implements Clock {
  private time = TEST_START_TIME;
  readonly now = () => this.time;

  setTime(timestamp: number) {
    this.time = timestamp;
  }

  advanceTime(durationMs: number) {
    this.time += durationMs;
  }
}
