import { z } from 'zod';

/** Settings outside the profile. A missing or invalid stored value falls back to its default. */
export const preferencesSchema = z.object({
  appearance: z.enum(['dark', 'light', 'system']).catch('dark'),
  spokenSplits: z.boolean().catch(true),
  haptics: z.boolean().catch(true),
  keepScreenOn: z.boolean().catch(false),
  mapOrientation: z.enum(['heading_up', 'north_up']).catch('heading_up'),
  mapStyle: z.enum(['tiles', 'offline']).catch('tiles'),
  snapToPaths: z.boolean().catch(true),
  plannerCamera: z.object({ lat: z.number(), lon: z.number(), zoom: z.number() }).nullable().catch(null),
  heartRateSensor: z.object({ id: z.string(), name: z.string() }).nullable().catch(null),
  watch: z.enum(['apple', 'garmin', 'other']).nullable().catch(null),
  morningNotification: z.boolean().catch(false),
  askBeforeMobileData: z.boolean().catch(true),
  playbackRate: z.number().min(0.75).max(2).catch(1),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
