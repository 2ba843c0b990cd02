import type { CoachAdapters } from '@/ports/coach';

export function createCoachAdapters(): CoachAdapters {
  return {};
}
