import type { DayKey } from '@/utils/dayKey';
import type { Plan, Tip, TipTopic } from '../types';
import { selectVariant } from './wording';

const TIP_VARIANTS: Record<Plan, { topic: TipTopic; texts: string[] }[]> = {
  rest: [
    {
      topic: 'walk',
      texts: [
        'Take a 20-minute walk if you feel like moving.',
        'A stroll or some gentle stretching is plenty.',
      ],
    },
    {
      topic: 'sleep',
      texts: [
        'Get to bed half an hour earlier tonight.',
        'Give yourself eight hours in bed tonight.',
        'Eat well and have an early night.',
      ],
    },
  ],
  easy: [
    {
      topic: 'effort',
      texts: [
        'Go slowly enough to talk in full sentences.',
        'If it feels too slow, it is about right.',
        'Finish feeling that you could do it again.',
      ],
    },
  ],
  tempo: [
    {
      topic: 'effort',
      texts: [
        'Aim for comfortably hard: you can speak, but only a few words at a time.',
        'Start the fast part a touch slower than you want to, then hold it.',
        'Pick a pace that you could just hold for an hour.',
      ],
    },
  ],
  intervals: [
    {
      topic: 'effort',
      texts: [
        'Pace the first interval so that you can match it on the last.',
        'Run fast but relaxed, and jog the recoveries as slowly as you like.',
        'Go by effort: hard, but never a sprint.',
      ],
    },
  ],
  long: [
    {
      topic: 'effort',
      texts: [
        'Start slower than feels natural. Time on your feet is what counts.',
        'Keep it conversational, and walk the steep parts.',
        'Take water, and run the first half as if it were a warm-up.',
      ],
    },
  ],
};

/** Returns advice on how to run `plan`, or on how to spend a rest day. */
export function createPlanTips(plan: Plan, dayKey: DayKey): Tip[] {
  return TIP_VARIANTS[plan].map(({ topic, texts }) => ({ topic, text: selectVariant(dayKey, texts) }));
}
