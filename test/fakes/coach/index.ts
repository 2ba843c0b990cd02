import type { CoachAdapters } from '@/ports/coach';
import { FakeBackgroundRefresh } from './backgroundRefresh';

export function createCoachFakes() {
  return { backgroundRefresh: new FakeBackgroundRefresh() } satisfies CoachAdapters;
}
