import type { RunEvent } from './runState';

/** From the highest priority to the lowest. */
export const TOPICS = [
  'navigation',
  'workout',
  'signal',
  'warning',
  'bookmark',
  'split',
  'heart_rate',
] as const;
export type Topic = (typeof TOPICS)[number];

/** How long an announcement stays true while others are spoken. Navigation never waits. */
export const MAX_WAIT_MS: Record<Topic, number> = {
  navigation: 0,
  workout: 20_000,
  signal: 15_000,
  warning: 60_000,
  bookmark: 8000,
  split: 30_000,
  heart_rate: 10_000,
};

export const EVENT_TOPICS: Record<RunEvent['type'], Topic> = {
  turn: 'navigation',
  finish_ahead: 'navigation',
  arrive: 'navigation',
  approach: 'navigation',
  joined: 'navigation',
  off_route: 'navigation',
  off_route_reminder: 'navigation',
  on_route: 'navigation',
  wrong_way: 'navigation',
  wrong_turn: 'navigation',
  section_change: 'navigation',
  workout_step: 'workout',
  workout_complete: 'workout',
  signal_lost: 'signal',
  signal_restored: 'signal',
  battery_low: 'warning',
  write_failed: 'warning',
  bookmark: 'bookmark',
  bookmark_added: 'bookmark',
  bookmark_refused: 'bookmark',
  split: 'split',
  heart_rate_high: 'heart_rate',
  heart_rate_low: 'heart_rate',
};

/** The OS can deliver fixes late. After this delay, the runner has passed what their cues describe. */
const MAX_CUE_DELAY_MS = 8000;

/** Drops the events that state a distance ahead, when their fix arrived with a `delayMs` above the limit. */
export function dropStaleCues(events: RunEvent[], delayMs: number): RunEvent[] {
  return delayMs > MAX_CUE_DELAY_MS ? events.filter((event) => !('distanceM' in event)) : events;
}
