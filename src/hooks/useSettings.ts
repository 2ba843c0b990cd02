import type { Preferences } from '@/domain/profile/preferences';
import { DEFAULT_PROFILE_SETTINGS, type Profile, type ProfileSettings } from '@/domain/profile/profile';
import type { Units } from '@/utils/units';
import { useAction } from './useAction';
import { useServices, useServiceStore } from './useServices';

const SAVE_FAILURE_MESSAGE = "Couldn't save that setting.";

export function useProfile(): Profile | null {
  return useServiceStore(useServices().settings.store, (state) => state.profile);
}

/** Returns the value and its setter, like `useState`. */
export function useProfileSetting<Key extends keyof ProfileSettings>(
  key: Key,
): [ProfileSettings[Key], (value: ProfileSettings[Key]) => void] {
  const { settings } = useServices();
  const value = useServiceStore(settings.store, ({ profile }) => (profile ?? DEFAULT_PROFILE_SETTINGS)[key]);
  const update = useAction(
    (newValue: ProfileSettings[Key]) => settings.updateProfile({ [key]: newValue }),
    SAVE_FAILURE_MESSAGE,
  );
  return [value, update.mutate];
}

/** Returns the value and its setter, like `useState`. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { settings } = useServices();
  const value = useServiceStore(settings.store, ({ preferences }) => preferences[key]);
  const update = useAction(
    (newValue: Preferences[Key]) => settings.updatePreferences({ [key]: newValue }),
    SAVE_FAILURE_MESSAGE,
  );
  return [value, update.mutate];
}

export function useUnits(): Units {
  return useServiceStore(
    useServices().settings.store,
    ({ profile }) => (profile ?? DEFAULT_PROFILE_SETTINGS).units,
  );
}
