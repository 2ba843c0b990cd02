import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_PREFERENCES, preferencesSchema } from '@/domain/profile/preferences';
import { profileSchema } from '@/domain/profile/profile';

export const settingsSchema = z.object({
  /** Null until onboarding is complete. */
  profile: profileSchema.nullable().catch(null),
  preferences: preferencesSchema.catch(DEFAULT_PREFERENCES),
});

export type SettingsState = z.infer<typeof settingsSchema>;

export const INITIAL_SETTINGS: SettingsState = { profile: null, preferences: DEFAULT_PREFERENCES };

export function createSettingsStore(initialState: SettingsState): StoreApi<SettingsState> {
  return createStore(() => initialState);
}
