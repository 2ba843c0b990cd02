import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';
import type { Preferences } from '@/domain/profile/preferences';
import { DEFAULT_PROFILE_SETTINGS, type Profile, type ProfileSettings } from '@/domain/profile/profile';
import type { ProfileFields } from '@/domain/profile/profileForm';
import type { CoreAdapters } from '@/ports/core';
import {
  createSettingsStore,
  INITIAL_SETTINGS,
  settingsSchema,
  type SettingsState,
} from '@/store/settingsStore';
import { logError } from '@/utils/errors';

export const SETTINGS_KEY = 'farstride.settings.v1';

export interface SettingsService {
  store: StoreApi<SettingsState>;
  /** Returns the defaults before onboarding. */
  getProfileSettings(): ProfileSettings;
  getPreferences(): Preferences;
  createProfile(values: ProfileFields): Promise<void>;
  updateProfile(changes: Partial<Profile>): Promise<void>;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
  replaceSettings(settings: SettingsState): Promise<void>;
  deleteSettings(): Promise<void>;
}

function parseSettings(json: string | null): SettingsState {
  try {
    return settingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch (error) {
    logError('parseSettings', error);
    return INITIAL_SETTINGS;
  }
}

export async function loadSettingsService({
  keyValueStorage,
  clock,
  createId,
}: Pick<CoreAdapters, 'keyValueStorage' | 'clock' | 'createId'>): Promise<SettingsService> {
  const store = createSettingsStore(parseSettings(await keyValueStorage.getItem(SETTINGS_KEY)));
  const mutex = new Mutex();

  /** Writes before updating the store, so that a screen never shows a value that was not saved. */
  function saveSettings(getChanges: (state: SettingsState) => Partial<SettingsState>): Promise<void> {
    return mutex.runExclusive(async () => {
      const settings = { ...store.getState(), ...getChanges(store.getState()) };
      await keyValueStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
      store.setState(settings);
    });
  }

  return {
    store,
    getProfileSettings: () => store.getState().profile ?? DEFAULT_PROFILE_SETTINGS,
    getPreferences: () => store.getState().preferences,
    createProfile: (values) =>
      saveSettings(() => ({
        profile: {
          ...DEFAULT_PROFILE_SETTINGS,
          ...values,
          id: createId(),
          restingHrBaseline: null,
          createdAt: clock.now(),
        },
      })),
    updateProfile: (changes) =>
      saveSettings(({ profile }) => ({ profile: profile && { ...profile, ...changes } })),
    updatePreferences: (changes) =>
      saveSettings(({ preferences }) => ({ preferences: { ...preferences, ...changes } })),
    replaceSettings: (settings) => saveSettings(() => settings),
    deleteSettings: () =>
      mutex.runExclusive(async () => {
        await keyValueStorage.removeItem(SETTINGS_KEY);
        store.setState(INITIAL_SETTINGS);
      }),
  };
}
