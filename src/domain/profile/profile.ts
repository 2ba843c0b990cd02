import { z } from 'zod';

export const SEXES = ['female', 'male', 'other'] as const;

/** The profile fields that have a default. An invalid stored value falls back to it. */
const profileSettingsSchema = z.object({
  units: z.enum(['km', 'mi']).catch('km'),
  voiceCues: z.boolean().catch(true),
  gpsMode: z.enum(['high', 'saver']).catch('high'),
});

export const profileSchema = profileSettingsSchema.extend({
  id: z.string().min(1),
  birthYear: z.int(),
  sex: z.enum(SEXES).nullable().catch(null),
  maxHr: z.int().positive().nullable().catch(null),
  restingHrBaseline: z.number().positive().nullable().catch(null),
  createdAt: z.number(),
});

export type Profile = z.infer<typeof profileSchema>;
export type ProfileSettings = z.infer<typeof profileSettingsSchema>;
export type GpsMode = Profile['gpsMode'];

export const DEFAULT_PROFILE_SETTINGS: ProfileSettings = profileSettingsSchema.parse({});
