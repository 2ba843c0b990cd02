import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppRoot } from '@/components/root/AppRoot';
import { launchServices } from '@/services/launcher';
import { createFakes } from '../fakes';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';

it('switches tabs', async () => {
  const { services } = await openTestServices();
  await renderApp(services);

  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});

it('opens the app on Retry after the database failed to open', async () => {
  const fakes = createFakes();
  jest.spyOn(fakes, 'openSqlConnection').mockRejectedValueOnce(new Error('disk I/O error'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const launcher = launchServices(fakes);
  await render(
    <AppRoot launcher={launcher}>
      <Text>App content</Text>
    </AppRoot>,
  );

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('App content')).toBeVisible();
  const launch = launcher.store.getState();
  if (launch.status === 'ready') await launch.services.lifecycle.stop();
});

it('opens a screen once on a double tap', async () => {
  const { services } = await openTestServices();
  await renderApp(services, '/settings');
  const privacyRow = await screen.findByRole('button', { name: 'Privacy' });

  await fireEvent.press(privacyRow);
  await fireEvent.press(privacyRow);
  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeVisible();
});
