import type { Turn, TurnDirection } from './types';

type TurnShape = Pick<Turn, 'direction' | 'bearingChangeDeg' | 'isTurnaround'>;

const INSTRUCTIONS: Record<TurnDirection, string> = {
  left: 'Turn left',
  slight_left: 'Slight left',
  right: 'Turn right',
  slight_right: 'Slight right',
  straight: 'Continue straight',
  u_turn: 'Turn around',
  arrive: 'Finish',
};

/** "Turn left", "Slight right", "Hairpin left", "Turn around", "Finish" */
export function describeTurnDirection({ direction, bearingChangeDeg, isTurnaround }: TurnShape): string {
  if (direction === 'u_turn' && !isTurnaround) return `Hairpin ${bearingChangeDeg > 0 ? 'right' : 'left'}`;
  return INSTRUCTIONS[direction];
}

/** "Turn left onto River Path". A turnaround and the finish lead onto no new path. */
export function describeTurn(turn: TurnShape & Pick<Turn, 'pathName'>): string {
  const instruction = describeTurnDirection(turn);
  const hasNextPath = turn.pathName !== null && turn.direction !== 'arrive' && !turn.isTurnaround;
  return hasNextPath ? `${instruction} onto ${turn.pathName}` : instruction;
}
