import { screen } from '@testing-library/react-native';
import { createNewRoute } from '../factories/routes';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

/** Starts a planned route and returns to its detail screen. */
async function renderRouteDuringRun() {
  const { services } = await openTestServices();
  const { id } = await services.routes.createRoute({ ...createNewRoute(), source: 'planned' });
  await renderApp(services, `/route/${id}`);
  await pressButton('Start run');
  await pressButton('Minimise');
}

it('returns to the run instead of starting another', async () => {
  await renderRouteDuringRun();

  await pressButton('Back to run');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
});

it('does not offer to edit the route', async () => {
  await renderRouteDuringRun();

  await pressButton('Route actions');

  await screen.findByRole('button', { name: 'Rename' });
  expect(screen.queryByRole('button', { name: 'Edit route' })).toBeNull();
});
