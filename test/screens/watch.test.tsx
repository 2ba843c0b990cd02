import { screen } from '@testing-library/react-native';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { pressButton, pressControl } from '../userActions';

it('remembers the selected watch', async () => {
  const { services } = await openTestServices();
  await renderApp(services, '/watch');

  await pressControl('radio', 'Other watch');

  expect(services.settings.getPreferences().watch).toBe('other');
});

it('explains the USB step for a Garmin', async () => {
  const { services } = await openTestServices();
  await renderApp(services, '/watch');

  await pressControl('radio', 'Garmin');

  expect(await screen.findByText(/Garmin\/NewFiles/)).toBeVisible();
});

it('forgets the watch', async () => {
  const { services } = await openTestServices();
  await services.settings.updatePreferences({ watch: 'garmin' });
  await renderApp(services, '/watch');

  await pressButton('Forget watch');

  expect(services.settings.getPreferences().watch).toBeNull();
});

it('neither offers nor selects a watch that the phone does not support', async () => {
  const { services, fakes } = await openTestServices();
  fakes.watchLink.supportedWatches = ['garmin', 'other'];
  await services.settings.updatePreferences({ watch: 'apple' });

  await renderApp(services, '/watch');

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Forget watch' })).toBeNull();
});
