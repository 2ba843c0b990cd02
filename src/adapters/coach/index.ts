import type { CoachAdapters } from '@/ports/coach';
import { createBackgroundRefresh } from './backgroundRefresh';

export function createCoachAdapters(): CoachAdapters {
  return { backgroundRefresh: createBackgroundRefresh() };
}
