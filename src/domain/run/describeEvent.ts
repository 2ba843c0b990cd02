import type { Units } from '@/utils/units';
import type { Bookmark, BookmarkType } from '../bookmarks/types';
import type { RoutePointer, TurnAhead } from '../navigation/types';
import { getBatteryPercent } from './battery';
import { describeDirection, describeTurnAhead } from './describeGuidance';
import type { RunEvent } from './runState';
import { formatSpokenDistance, formatSpokenDuration, formatSpokenLength } from './spokenUnits';

/** A runner covers a shorter distance while it is being spoken. */
const MIN_SPOKEN_DISTANCE_M = 10;

const SPOKEN_BOOKMARK_NAMES: Record<BookmarkType, string> = {
  water: 'Water',
  scenic: 'Scenic spot',
  rest: 'Rest point',
  other: 'Bookmark',
};

function describeTurnCue(turnAhead: TurnAhead, units: Units): string {
  const instruction = describeTurnAhead(turnAhead);
  if (turnAhead.distanceM < MIN_SPOKEN_DISTANCE_M) return instruction;
  const distance = formatSpokenDistance(turnAhead.distanceM, units);
  return `In ${distance}, ${instruction[0].toLowerCase()}${instruction.slice(1)}`;
}

function describeBookmarkCue({ type, note }: Bookmark, distanceM: number, units: Units): string {
  const name = type === 'other' && note !== null ? note : SPOKEN_BOOKMARK_NAMES[type];
  return distanceM < MIN_SPOKEN_DISTANCE_M
    ? `${name} here`
    : `${name} in ${formatSpokenDistance(distanceM, units)}`;
}

/** Returns the spoken text of `event`, without a final full stop. */
export function describeEvent(event: RunEvent, units: Units): string {
  const describePointer = (pointer: RoutePointer): string =>
    `${formatSpokenDistance(pointer.distanceM, units)} ${describeDirection(pointer)}`;

  switch (event.type) {
    case 'turn':
      return describeTurnCue(event, units);
    case 'bookmark':
      return describeBookmarkCue(event.bookmark, event.distanceM, units);
    case 'finish_ahead':
      return `Finish in ${formatSpokenDistance(event.distanceM, units)}`;
    case 'arrive':
      return 'You have reached the finish';
    case 'approach':
      return `The route is ${describePointer(event.pointer)}`;
    case 'joined':
      return 'You are on the route';
    case 'off_route':
      return `Off route. The route is ${describePointer(event.pointer)}`;
    case 'off_route_reminder':
      return `Still off route. The route is ${describePointer(event.pointer)}`;
    case 'on_route':
      return 'Back on route';
    case 'wrong_way':
      return 'Wrong way. Turn around';
    case 'wrong_turn':
      return `Wrong turn. This is another part of the route. Yours is ${describePointer(event.pointer)}`;
    case 'section_change': {
      const distance = formatSpokenDistance(Math.abs(event.jumpM), units);
      return event.jumpM > 0 ? `Skipped ${distance} of the route` : `Repeating ${distance} of the route`;
    }
    case 'signal_lost':
      return 'GPS signal lost';
    case 'signal_restored':
      return 'GPS signal is back';
    case 'split': {
      const distance = formatSpokenLength({ value: event.splitCount, unit: units });
      return `${distance}. Split time ${formatSpokenDuration(event.durationS)}`;
    }
    case 'workout_step':
      return `${event.step.name}. ${formatSpokenDuration(event.step.durationS)} in zone ${event.step.hrZone}`;
    case 'workout_complete':
      return 'Workout complete';
    case 'heart_rate_high':
      return `Heart rate above zone ${event.step.hrZone}. Ease off`;
    case 'heart_rate_low':
      return `Heart rate below zone ${event.step.hrZone}. Pick up the pace`;
    case 'battery_low':
      return `Battery at ${getBatteryPercent(event.level)} percent`;
    case 'write_failed':
      return "Your run can't be saved right now. Free up some storage";
    case 'bookmark_added':
      return 'Bookmark added';
    case 'bookmark_refused':
      return 'No bookmark added. Waiting for GPS';
  }
}
