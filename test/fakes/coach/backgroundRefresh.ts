import type { BackgroundRefresh } from '@/ports/coach';

export class FakeBackgroundRefresh implements BackgroundRefresh {
  private isScheduled = false;
  private readonly listeners = new Set<() => Promise<void>>();

  async scheduleRefreshes() {
    this.isScheduled = true;
  }

  subscribe(listener: () => Promise<void>) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Like the OS, it does nothing unless refreshes are scheduled. */
  async runRefresh() {
    if (this.isScheduled) await Promise.all([...this.listeners].map((listener) => listener()));
  }
}
