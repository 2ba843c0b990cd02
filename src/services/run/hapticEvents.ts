import type { RunEvent } from '@/domain/run/runState';
import type { GuidanceHapticEvent } from '@/ports/core';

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
