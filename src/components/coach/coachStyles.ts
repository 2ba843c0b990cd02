import type { StatusTone } from '@/constants/theme';
import type { ReadinessBand } from '@/domain/coach/readiness';
import type { CoachMessage, Plan } from '@/domain/coach/types';
import { SESSION_NAMES } from '@/domain/workout/types';

export const PLAN_NAMES: Record<Plan, string> = { rest: 'Rest', ...SESSION_NAMES };

export const MESSAGE_KIND_NAMES: Record<CoachMessage['kind'], string> = {
  morning: 'Morning',
  post_run: 'Post-run',
};

export const BAND_STYLES: Record<ReadinessBand, { name: string; tone: StatusTone }> = {
  rest: { name: 'Rest', tone: 'warning' },
  easy: { name: 'Easy', tone: 'info' },
  steady: { name: 'Steady', tone: 'accent' },
  peak: { name: 'Peak', tone: 'accent' },
};
