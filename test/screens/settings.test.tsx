import { act, screen } from '@testing-library/react-native';
import { createFakes } from '../fakes';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressControl } from '../userActions';

async function renderSettings(fakes = createFakes()) {
  const { services } = await openTestServices(fakes);
  await renderApp(services, '/settings');
  return { services, fakes };
}

it.each([
  ['switch', 'Voice cues', { profile: { voiceCues: false } }],
  ['switch', 'Spoken splits', { preferences: { spokenSplits: false } }],
  ['switch', 'Keep screen on', { preferences: { keepScreenOn: true } }],
  ['switch', 'Morning notification', { preferences: { morningNotification: true } }],
  ['radio', 'Battery saver', { profile: { gpsMode: 'saver' } }],
] as const)('saves the %s "%s"', async (role, name, expected) => {
  const { services } = await renderSettings();

  await pressControl(role, name);

  expect(services.settings.store.getState()).toMatchObject(expected);
});

it('speaks the sample in the chosen units', async () => {
  const { fakes } = await renderSettings();
  await pressControl('radio', 'Miles');

  await pressButton(/Play a sample/);

  expect(fakes.speech.spokenTexts).toEqual(['In 330 feet, turn left']);
});

it('gives no touch feedback once haptics are off', async () => {
  const { fakes } = await renderSettings();
  await pressControl('switch', 'Haptics');
  fakes.haptics.playedEvents.length = 0;

  await pressControl('radio', 'Miles');

  expect(fakes.haptics.playedEvents).toEqual([]);
});

it('recalculates the zones from a new max heart rate', async () => {
  await renderSettings();
  await pressButton(/Profile and zones/);
  await fillField('Max heart rate (optional)', '200');

  await pressButton('Save profile');

  expect(await screen.findByText('160–180')).toBeVisible();
});

it('refreshes a permission on returning from the system settings', async () => {
  const { fakes } = await renderSettings();
  await act(() => fakes.appState.setForeground(false));
  fakes.location.access = 'approximate';

  await act(() => fakes.appState.setForeground(true));

  expect(await screen.findByText('Not precise')).toBeVisible();
});

it('warns when the morning notification cannot be shown', async () => {
  const fakes = createFakes();
  jest.spyOn(fakes.notifications, 'getPermission').mockResolvedValue('denied');
  await renderSettings(fakes);

  await pressControl('switch', 'Morning notification');

  expect(await screen.findByText('Notifications are off for Farstride.')).toBeVisible();
});
