import { screen } from '@testing-library/react-native';
import { createFakes } from '../fakes';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { fillField, pressButton, pressControl } from '../userActions';

async function renderOnboarding(fakes = createFakes()) {
  const { services } = await openTestServices(fakes, { isOnboarded: false });
  await renderApp(services);
  return services;
}

async function openProfileStep() {
  const services = await renderOnboarding();
  await pressButton('Get started');
  await pressButton('Continue');
  return services;
}

it('opens with the privacy statement', async () => {
  await renderOnboarding();

  expect(await screen.findByText('Your data stays on this phone')).toBeVisible();
});

it('requests location access', async () => {
  const fakes = createFakes();
  fakes.location.access = 'undetermined';
  await renderOnboarding(fakes);
  await pressButton('Get started');

  await pressButton('Allow location');

  expect(await screen.findByText('Location allowed')).toBeVisible();
});

it('rejects a missing birth year', async () => {
  await openProfileStep();

  await pressButton('Finish');

  expect(await screen.findByText('Enter a year from 1927 to 2017')).toBeVisible();
});

it('keeps the typed values when going back a step', async () => {
  await openProfileStep();
  await fillField('Birth year', '1985');

  await pressButton('Back');
  await pressButton('Continue');

  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1985');
});

it('creates the profile and opens Routes', async () => {
  const services = await openProfileStep();
  await fillField('Birth year', '1985');
  await pressControl('radio', 'Miles');

  await pressButton('Finish');

  await screen.findByRole('heading', { name: 'Routes' });
  expect(services.settings.store.getState().profile).toMatchObject({
    birthYear: 1985,
    units: 'mi',
    maxHr: null,
  });
});
