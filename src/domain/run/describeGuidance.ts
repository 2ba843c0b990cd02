import { formatDistanceAhead } from '@/utils/formatDistance';
import type { Units } from '@/utils/units';
import type { Guidance, RoutePointer, TurnAhead } from '../navigation/types';
import { describeTurn, describeTurnDirection } from '../routes/describeTurn';
import type { Turn } from '../routes/types';

const RELATIVE_DIRECTIONS = ['ahead', 'to your right', 'behind you', 'to your left'];
const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

export interface GuidanceText {
  title: string;
  detail: string;
}

/** `sectorNames` divide the circle evenly, clockwise, with the first one centered on 0°. */
function getSectorName(sectorNames: readonly string[], angleDeg: number): string {
  return sectorNames[Math.round(((angleDeg + 360) * sectorNames.length) / 360) % sectorNames.length];
}

/** "to your left"; for a standing runner, whose facing is unknown, "to the north-east". */
export function describeDirection({ bearingDeg, relativeBearingDeg }: RoutePointer): string {
  return relativeBearingDeg === null
    ? `to the ${getSectorName(COMPASS_POINTS, bearingDeg)}`
    : getSectorName(RELATIVE_DIRECTIONS, relativeBearingDeg);
}

/** "right", "hairpin left", "turn around" */
function describeChainedTurn(turn: Turn): string {
  const isPlainTurn = turn.direction === 'left' || turn.direction === 'right';
  return isPlainTurn ? turn.direction : describeTurnDirection(turn).toLowerCase();
}

/** "Turn left onto River Path, then right" */
export function describeTurnAhead({ turn, chainedTurn }: TurnAhead): string {
  return chainedTurn ? `${describeTurn(turn)}, then ${describeChainedTurn(chainedTurn)}` : describeTurn(turn);
}

/** The text of the Run screen and of the notification. */
export function describeGuidance(guidance: Guidance, units: Units): GuidanceText {
  const describePointer = (pointer: RoutePointer): string =>
    `Route is ${formatDistanceAhead(pointer.distanceM, units)} ${describeDirection(pointer)}`;

  switch (guidance.type) {
    case 'turn':
      return { title: formatDistanceAhead(guidance.distanceM, units), detail: describeTurnAhead(guidance) };
    case 'free_run':
      return { title: 'Free run', detail: 'Recording your run' };
    case 'locating':
      return { title: 'Waiting for GPS', detail: 'Guidance starts once your position is found' };
    case 'approach':
      return { title: 'Head to the route', detail: describePointer(guidance.pointer) };
    case 'joining':
      return { title: 'On the route', detail: 'Run along it to pick up your next turn' };
    case 'off_route':
      return { title: 'Off route', detail: describePointer(guidance.pointer) };
    case 'wrong_turn':
      return { title: 'Wrong turn', detail: describePointer(guidance.pointer) };
    case 'wrong_way':
      return { title: 'Wrong way', detail: 'Turn around, or reverse the route' };
    case 'arrived':
      return { title: 'Route complete', detail: 'Recording continues until you end the run' };
  }
}
