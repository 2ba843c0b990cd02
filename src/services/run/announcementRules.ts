import type { RunEvent } from '@/domain/run/runState';
import type { GuidanceHapticEvent } from '@/ports/core';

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

export function getHapticEvent(event: RunEvent): GuidanceHapticEvent | null {
  switch (event.type) {
    case 'turn':
      return event.turn.bearingChangeDeg > 0 ? 'turn_right' : 'turn_left';
    case 'off_route':
    case 'off_route_reminder':
    case 'wrong_way':
    case 'wrong_turn':
      return 'off_route';
    case 'joined':
    case 'on_route':
    case 'arrive':
      return 'on_route';
    case 'approach':
    case 'finish_ahead':
    case 'signal_restored':
    case 'split':
      return null;
    default:
      return 'notice';
  }
}
