import { z } from 'zod';
import { SEXES, type Profile } from './profile';

const MIN_AGE = 10;
const MAX_AGE = 100;
const MIN_MAX_HR = 100;
const MAX_MAX_HR = 230;

export type ProfileFields = Pick<Profile, 'birthYear' | 'sex' | 'maxHr' | 'units'>;

/** `ProfileFields` with the numbers as the runner types them. */
export type ProfileFormValues = Omit<ProfileFields, 'birthYear' | 'maxHr'> & {
  birthYear: string;
  maxHr: string;
};

function isIntegerInRange(text: string, min: number, max: number): boolean {
  return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
}

export function createProfileFormSchema(now: number): z.ZodType<ProfileFields, ProfileFormValues> {
  const currentYear = new Date(now).getFullYear();
  const [minYear, maxYear] = [currentYear - MAX_AGE, currentYear - MIN_AGE];
  return z.object({
    birthYear: z
      .string()
      .trim()
      .refine(
        (text) => isIntegerInRange(text, minYear, maxYear),
        `Enter a year from ${minYear} to ${maxYear}`,
      )
      .transform(Number),
    maxHr: z
      .string()
      .trim()
      .refine(
        (text) => text === '' || isIntegerInRange(text, MIN_MAX_HR, MAX_MAX_HR),
        `Enter ${MIN_MAX_HR} to ${MAX_MAX_HR} bpm, or leave it empty`,
      )
      .transform((text) => (text === '' ? null : Number(text))),
    sex: z.enum(SEXES).nullable(),
    units: z.enum(['km', 'mi']),
  });
}
