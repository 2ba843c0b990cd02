import { act, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { Profiler } from 'react';
import { createPoints } from '../factories/geo';
import { createNewRoute, createWaypoint, densifyOffsets } from '../factories/routes';
import { createFakes } from '../fakes';
import { renderWithServices, testRouteContext } from '../renderApp';
import { createNorthPath, followPath, renderActiveRun, startTestRun } from '../renderRun';
import { pressButton } from '../userActions';

/** 900 m, with a right turn after 300 m. */
const route = createNewRoute();

it('waits for GPS before the first fix', async () => {
  await renderActiveRun({ route });

  expect(screen.getByText('Waiting for GPS')).toBeVisible();
});

it('shows the next turn with the distance, pace and time so far', async () => {
  await renderActiveRun({ route, path: createNorthPath(222) });

  expect(screen.getByLabelText('Guidance')).toHaveTextContent(/80m.*Turn right/);
  for (const label of ['0.22 km', '5:33 pace /km', '1:15 time', '0.7 km left']) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

it('shows feet and miles when the profile uses miles', async () => {
  const { services } = await renderActiveRun({ route, path: createNorthPath(222) });

  await act(() => services.settings.updateProfile({ units: 'mi' }));

  expect(screen.getByLabelText('Guidance')).toHaveTextContent(/260ft/);
  expect(screen.getByLabelText('0.4 mi left')).toBeVisible();
});

it('points to the route before the runner has reached it', async () => {
  await renderActiveRun({ route, path: createNorthPath(-150, -210) });

  expect(screen.getByText('Route is 150 m ahead')).toBeVisible();
});

it('draws the way back when the runner is off route', async () => {
  const { fakes } = await renderActiveRun({ route, path: [...createNorthPath(90), [-60, 90], [-60, 150]] });

  expect(screen.getByLabelText('Guidance')).toHaveTextContent(/Off route.*Route is 60 m to your right/);
  expect(fakes.mapView.lines.map((line) => line.kind)).toContain('guide');
});

it('centres the map between the runner and a route that is far away', async () => {
  const { fakes } = await renderActiveRun({ route, path: createNorthPath(-1000, -1060) });

  const [midpoint] = createPoints([[0, -500]]);
  expect(fakes.mapView.camera?.lat).toBeCloseTo(midpoint.lat, 3);
});

it('reverses the route with one tap after "Wrong way"', async () => {
  await renderActiveRun({ route, path: [...createNorthPath(250), [0, 160]] });

  await pressButton('Reverse');

  expect(await screen.findByText(/Reversed/)).toBeVisible();
  expect(screen.queryByText('Wrong way')).toBeNull();
});

it('shows the next bookmark ahead', async () => {
  const waypoints = [createWaypoint(createPoints([[0, 250]])[0])];

  await renderActiveRun({ route: createNewRoute({ waypoints }), path: createNorthPath(90) });

  expect(screen.getByText('Water in 160 m')).toBeVisible();
});

it('switches from the map to the elevation profile with the climb ahead', async () => {
  const offsets = densifyOffsets(
    [
      [0, 0],
      [0, 1200],
    ],
    20,
  );
  const points = createPoints(offsets).map((point, index) => ({
    ...point,
    ele: Math.max(0, index - 20) * 2,
  }));
  await renderActiveRun({ route: createNewRoute({ points }), path: createNorthPath(90) });

  await pressButton('Show elevation profile');

  expect(screen.getByText(/^Climb in \d+ m$/)).toBeVisible();
  expect(screen.queryByLabelText('Map of your run')).toBeNull();
});

it('turns the map to north up', async () => {
  const { fakes } = await renderActiveRun({
    path: [
      [0, 0],
      [90, 0],
    ],
  });
  expect(fakes.mapView.camera?.headingDeg).toBeCloseTo(90, -1);

  await pressButton('Show north up');

  expect(fakes.mapView.camera?.headingDeg).toBe(0);
});

it('shows the workout step and its time left', async () => {
  const step = { kind: 'work', name: 'Tempo', durationS: 600, hrZone: 4, minBpm: 150, maxBpm: 168 } as const;

  await renderActiveRun({ workout: { type: 'tempo', steps: [step] }, path: createNorthPath(87) });

  expect(screen.getByText('Zone 4')).toBeVisible();
  expect(screen.getByText('9:30 left')).toBeVisible();
});

it('offers Retry when tracking could not start', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const fakes = createFakes();
  fakes.location.isStartFailing = true;
  await renderActiveRun({ fakes });
  fakes.location.isStartFailing = false;

  await pressButton('Retry');

  expect(await screen.findByText('Waiting for GPS')).toBeVisible();
});

it('renders nothing in the background and catches up in the foreground', async () => {
  const { services, fakes } = await startTestRun({ route, path: createNorthPath(60) });
  const handleRender = jest.fn();
  await renderWithServices(
    services,
    <Profiler id="app" onRender={handleRender}>
      <ExpoRoot context={testRouteContext} location="/active-run" />
    </Profiler>,
  );
  await screen.findByText('Turn right');
  await act(() => fakes.appState.setForeground(false));
  handleRender.mockClear();

  await followPath(fakes, [...createNorthPath(300, 60), [180, 300]]);

  expect(handleRender).not.toHaveBeenCalled();
  await act(() => fakes.appState.setForeground(true));
  expect(screen.getByLabelText('Guidance')).toHaveTextContent(/120m.*Turn left/);
});
