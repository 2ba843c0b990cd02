import type { DayKey } from '@/utils/dayKey';
import type { PlanDecision } from '../planSelection';
import type { Plan } from '../types';
import { selectVariant } from './wording';

const PLAN_HEADLINES: Record<Plan, string[]> = {
  rest: [
    'Today is for recovery',
    'Put your feet up today',
    'Rest now, run better soon',
    'Give your legs the day off',
  ],
  easy: ['Keep it light today', 'Easy does it today', 'A gentle run is just right', 'Relax into an easy one'],
  tempo: [
    'Ready for a strong, steady effort',
    'A good day to push the pace',
    'Time to find your rhythm',
    'Ready to pick up the pace',
  ],
  intervals: [
    'Fresh legs, fast day',
    'Fully charged and ready to fly',
    'Today is made for speed',
    "It's your day to go fast",
  ],
  long: [
    'A good day to go long',
    'Settle in for a long one',
    'Time to build your endurance',
    'Go long and take your time',
  ],
};

const HARD_SESSION_LIMIT_HEADLINES = [
  'The hard work is done for now',
  'Feeling good? Save it for later',
  'Let the hard sessions sink in',
];

const RECOVERY_LIMIT_HEADLINES = ['Go gently after your big run', 'Big run, gentle recovery'];

export function createMorningHeadline({ reason, plan }: PlanDecision, dayKey: DayKey): string {
  if (reason === 'hard_session_limit' && plan === 'easy')
    return selectVariant(dayKey, HARD_SESSION_LIMIT_HEADLINES);
  if (reason === 'recovery_limit' && plan === 'easy') return selectVariant(dayKey, RECOVERY_LIMIT_HEADLINES);
  return selectVariant(dayKey, PLAN_HEADLINES[plan]);
}
