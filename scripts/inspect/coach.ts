import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { createMorningAdvice } from '@/domain/coach/advice';
import { HEALTH_SAMPLE_KINDS } from '@/domain/health/types';
import { getMaxHeartRate } from '@/domain/profile/heartRateZones';
import { SESSION_TYPES } from '@/domain/workout/types';
import type { InspectTask } from './task';

const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const inputSchema = z.object({
  now: timestampSchema,
  birthYear: z.int(),
  maxHr: z.int().positive().nullable().default(null),
  units: z.enum(['km', 'mi']).default('km'),
  samples: z.array(
    z.object({
      kind: z.enum(HEALTH_SAMPLE_KINDS),
      value: z.number(),
      date: z.iso.date(),
      source: z.string(),
    }),
  ),
  runs: z.array(
    z.object({
      endedAt: timestampSchema,
      movingTimeS: z.number().nonnegative(),
      distanceM: z.number().nonnegative(),
      sessionType: z.enum(SESSION_TYPES),
    }),
  ),
});

export function createCoachTasks(paths: string[]): InspectTask[] {
  return paths.map((path) => async () => {
    const { data: input, error } = inputSchema.safeParse(JSON.parse(await readFile(path, 'utf8')));
    if (error) throw new Error(z.prettifyError(error));
    return createMorningAdvice({ ...input, maxHr: getMaxHeartRate(input, input.now) });
  });
}
