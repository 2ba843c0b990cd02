import { TEST_PROFILE } from '@test/factories/profile';
import { createCoreFakes } from '@test/fakes/core';
import { loadSettingsService, SETTINGS_KEY } from './settingsService';

it('restores the profile after a restart', async () => {
  const fakes = createCoreFakes();
  await (await loadSettingsService(fakes)).createProfile({ ...TEST_PROFILE, units: 'mi' });

  const settings = await loadSettingsService(fakes);

  expect(settings.store.getState().profile).toMatchObject({ birthYear: 1990, units: 'mi', voiceCues: true });
});

it('resets only the invalid field of stored preferences', async () => {
  const fakes = createCoreFakes();
  const preferences = { appearance: 'sepia', haptics: false };
  fakes.keyValueStorage.items.set(SETTINGS_KEY, JSON.stringify({ preferences }));

  const settings = await loadSettingsService(fakes);

  expect(settings.getPreferences()).toMatchObject({ appearance: 'dark', haptics: false });
});

it('starts without a profile when the stored JSON is truncated', async () => {
  const fakes = createCoreFakes();
  fakes.keyValueStorage.items.set(SETTINGS_KEY, '{"profile":');
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  const settings = await loadSettingsService(fakes);

  expect(settings.store.getState().profile).toBeNull();
});

it('applies both of two concurrent changes', async () => {
  const settings = await loadSettingsService(createCoreFakes());

  await Promise.all([
    settings.updatePreferences({ haptics: false }),
    settings.updatePreferences({ keepScreenOn: true }),
  ]);

  expect(settings.getPreferences()).toMatchObject({ haptics: false, keepScreenOn: true });
});

it('keeps the previous value when the write fails', async () => {
  const fakes = createCoreFakes();
  const settings = await loadSettingsService(fakes);
  jest.spyOn(fakes.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(settings.updatePreferences({ haptics: false })).rejects.toThrow('disk full');

  expect(settings.getPreferences().haptics).toBe(true);
});
