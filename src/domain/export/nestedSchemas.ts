/** Schemas of the values that the database stores as JSON. */
import { z } from 'zod';
import { HEART_RATE_ZONES } from '../profile/heartRateZones';
import { SESSION_TYPES } from '../workout/types';

export const dayKeySchema = z.iso.date();
export const heartRateZoneSchema = z.literal(HEART_RATE_ZONES);
export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const workoutSchema = z.object({
  type: z.enum(SESSION_TYPES),
  steps: z.array(
    z.object({
      kind: z.enum(['warm_up', 'work', 'recovery', 'cool_down']),
      name: z.string(),
      durationS: z.number(),
      hrZone: heartRateZoneSchema,
      minBpm: z.number(),
      maxBpm: z.number(),
    }),
  ),
});

const datedValueSchema = z.object({ date: dayKeySchema, value: z.number() });
const scoredValueSchema = datedValueSchema.extend({ contribution: z.number() });
const comparedValueSchema = scoredValueSchema.extend({ baseline: z.number().nullable() });
const runCountSchema = z.object({ count: z.number(), lastEndedAt: z.number().nullable() });

export const coachInputsSchema = z.object({
  hrv: comparedValueSchema.nullable(),
  restingHr: comparedValueSchema.nullable(),
  sleep: scoredValueSchema.nullable(),
  vo2Max: datedValueSchema.nullable(),
  recentRuns: runCountSchema.extend({ contribution: z.number() }),
  hardSessions: runCountSchema,
});

export const tipSchema = z.object({
  topic: z.enum(['drink', 'food', 'walk', 'mobility', 'climb', 'sleep', 'effort']),
  text: z.string(),
});

export const achievementSchema = z.object({
  kind: z.enum([
    'first_run',
    'longest_run',
    'route_record',
    'plan_completed',
    'weekly_total',
    'run_finished',
  ]),
  detail: z.string(),
});

export const chapterSchema = z.object({ startS: z.number(), title: z.string() });
