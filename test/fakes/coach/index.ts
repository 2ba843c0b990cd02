import type { CoachAdapters } from '@/ports/coach';

export function createCoachFakes() {
  return {} satisfies CoachAdapters;
}
