import { act, screen } from '@testing-library/react-native';
import { insertRows } from '@/database/insertRows';
import { runs } from '@/database/schema/runs';
import type { Run } from '@/domain/recording/types';
import type { LocationAccess } from '@/ports/run';
import { createFix } from '../factories/fixes';
import { createNewRoute } from '../factories/routes';
import { createRun } from '../factories/runs';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { pressButton, pressControl } from '../userActions';

async function renderRunTab({
  access = 'granted',
  savedRuns = [],
}: { access?: LocationAccess; savedRuns?: Run[] } = {}) {
  const { services, fakes } = await openTestServices();
  fakes.location.access = access;
  await insertRows(services.database.queries, runs, savedRuns);
  await renderApp(services, '/run');
  await screen.findByText('This week');
  return { services, fakes };
}

it('starts a free run', async () => {
  await renderRunTab();

  await pressButton('Start free run');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
});

it('shows no banner while a run is starting', async () => {
  const { services, fakes } = await renderRunTab();
  let finishStart = () => {};
  jest
    .spyOn(fakes.location, 'startTracking')
    .mockReturnValue(new Promise((resolve) => (finishStart = resolve)));

  await pressButton('Start free run');

  expect(services.run.isRunInProgress()).toBe(true);
  expect(screen.queryByRole('button', { name: /Return to the run/ })).toBeNull();
  await act(() => finishStart());
  await screen.findByRole('button', { name: 'Pause' });
});

it('reports that GPS is ready after an accurate fix', async () => {
  const { fakes } = await renderRunTab();

  await act(() => fakes.location.emitFix(createFix([0, 0])));

  expect(screen.getByText('GPS ready')).toBeVisible();
});

it('does not watch the position in the background', async () => {
  const { fakes } = await renderRunTab();

  await act(() => fakes.appState.setForeground(false));
  await act(() => fakes.location.emitFix(createFix([0, 0])));

  expect(screen.getByText('Searching for GPS')).toBeVisible();
});

it('does not watch the position behind another tab', async () => {
  const { fakes } = await renderRunTab();

  await pressControl('tab', 'Routes');
  await act(() => fakes.location.emitFix(createFix([0, 0])));
  await pressControl('tab', 'Run');

  expect(screen.getByText('Searching for GPS')).toBeVisible();
});

it.each(['denied', 'approximate'] as const)(
  'blocks the run and opens the settings when access is %s',
  async (access) => {
    const { fakes } = await renderRunTab({ access });

    await pressButton('Open settings');

    expect(fakes.system.openSettingsCount).toBe(1);
    expect(screen.queryByRole('button', { name: 'Start free run' })).toBeNull();
  },
);

it('asks the system to turn on disabled location services', async () => {
  const { fakes } = await renderRunTab({ access: 'services_disabled' });
  const requestAccess = jest.spyOn(fakes.location, 'requestAccess');

  await pressButton('Turn on');

  expect(requestAccess).toHaveBeenCalledTimes(1);
});

it('unblocks the run once the permission prompt is accepted', async () => {
  await renderRunTab({ access: 'undetermined' });

  await pressButton('Allow location');

  expect(await screen.findByRole('button', { name: 'Start free run' })).toBeVisible();
});

it('unblocks the run on returning from the system settings', async () => {
  const { fakes } = await renderRunTab({ access: 'denied' });
  await act(() => fakes.appState.setForeground(false));

  fakes.location.access = 'granted';
  await act(() => fakes.appState.setForeground(true));

  expect(await screen.findByRole('button', { name: 'Start free run' })).toBeVisible();
});

it('starts no route while location is denied', async () => {
  const { services, fakes } = await renderRunTab({ access: 'denied' });
  await act(() => services.routes.createRoute(createNewRoute()));
  await pressButton(/^River loop/);

  await pressButton('Start run');
  await pressButton('Open settings');

  expect(fakes.system.openSettingsCount).toBe(1);
  expect(services.run.isRunInProgress()).toBe(false);
});

it("totals this week's runs by day", async () => {
  await renderRunTab({ savedRuns: [createRun({ distanceM: 5000 }), createRun({ distanceM: 2500 })] });

  expect(screen.getByLabelText('Tuesday: 7.5 km')).toBeVisible();
  expect(screen.getByLabelText('2 runs')).toBeVisible();
});

it('renders only the visible rows of 1,000 runs', async () => {
  await renderRunTab({ savedRuns: Array.from({ length: 1000 }, () => createRun()) });

  const rows = await screen.findAllByLabelText('Yesterday, Free run, 5.0 km in 30:00');

  expect(screen.getByText('History · 1,000 runs')).toBeVisible();
  expect(rows.length).toBeLessThan(30);
});
