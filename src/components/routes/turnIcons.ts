import type { IconName } from '@/components/ui/Icon';
import type { Turn, TurnDirection } from '@/domain/routes/types';

const TURN_ICONS: Record<Exclude<TurnDirection, 'u_turn'>, IconName> = {
  left: { material: 'turn-left' },
  slight_left: { material: 'turn-slight-left' },
  right: { material: 'turn-right' },
  slight_right: { material: 'turn-slight-right' },
  straight: { material: 'straight' },
  arrive: 'flag',
};

export function getTurnIcon({
  direction,
  bearingChangeDeg,
}: Pick<Turn, 'direction' | 'bearingChangeDeg'>): IconName {
  if (direction !== 'u_turn') return TURN_ICONS[direction];
  return { material: bearingChangeDeg > 0 ? 'u-turn-right' : 'u-turn-left' };
}
