import { act, screen } from '@testing-library/react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { writeRouteGpx } from '@/domain/gpx/writeGpx';
import { createGpxBytes, createTrackXml } from '../factories/gpx';
import { TEST_PROFILE } from '../factories/profile';
import { createNewRoute, createWaypoint } from '../factories/routes';
import { createFakes } from '../fakes';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

const ROUTE_GPX = writeRouteGpx('River loop', createNewRoute().points, [createWaypoint(), createWaypoint()]);
const CONTENT_URI = 'content://downloads/document/msf%3A42';

async function importFile(content: string | Uint8Array) {
  const { services, fakes } = await openTestServices();
  fakes.filePicker.setNextFile('route.gpx', content);
  await renderApp(services);
  await pressButton('Import');
  return { services, fakes };
}

it('previews the name, points, distance and waypoints of a file', async () => {
  await importFile(ROUTE_GPX);

  expect(await screen.findByLabelText('Route name')).toHaveDisplayValue('River loop');
  expect(screen.getByLabelText('4 points')).toBeVisible();
  expect(screen.getByLabelText('0.9 km')).toBeVisible();
  expect(screen.getByText('2 waypoints will be saved as bookmarks.')).toBeVisible();
});

it('saves the route under the edited name and opens it', async () => {
  await importFile(ROUTE_GPX);

  await fillField('Route name', 'Race day');
  await pressButton('Save route');

  expect(await screen.findByRole('heading', { name: 'Race day' })).toBeVisible();
});

it('keeps the preview when saving fails', async () => {
  const { fakes } = await importFile(ROUTE_GPX);
  fakes.sqlConnection.failurePattern = /insert into "routes"/;

  await pressButton('Save route');

  expect(await screen.findByText(/Couldn't save the route/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save route' })).toBeEnabled();
});

it('mentions a gap between merged tracks', async () => {
  await importFile(createGpxBytes(createTrackXml() + createTrackXml()));

  expect(await screen.findByText(/a gap of 1.3 km/)).toBeVisible();
});

it.each([
  ["File isn't valid GPX", 'Shopping list'],
  ['No track or route found', createGpxBytes('')],
  ['File is larger than 20 MB', new Uint8Array(20 * 1024 ** 2 + 1)],
  ['File has more than 50,000 points', createGpxBytes('<wpt lat="1" lon="2"/>'.repeat(50_001))],
])('shows "%s"', async (message, content) => {
  await importFile(content);

  expect(await screen.findByText(message)).toBeVisible();
});

it('previews another file after a rejected one', async () => {
  const { fakes } = await importFile('Shopping list');
  await screen.findByText("File isn't valid GPX");
  fakes.filePicker.setNextFile('route.gpx', ROUTE_GPX);

  await pressButton('Choose another file');

  expect(await screen.findByLabelText('4 points')).toBeVisible();
});

it('stays on Routes when the picker is cancelled', async () => {
  const { services } = await openTestServices();
  await renderApp(services);

  await pressButton('Import');

  expect(screen.getByText('No routes yet')).toBeVisible();
});

describe('Open with Farstride', () => {
  it.each([CONTENT_URI, 'file:///Documents/Inbox/River%20loop.gpx'])('previews %s', async (uri) => {
    const { services, fakes } = await openTestServices();
    fakes.filePicker.setNextFile('route.gpx', ROUTE_GPX);
    const openFile = jest.spyOn(fakes.filePicker, 'openFile');

    await renderApp(services, redirectSystemPath({ path: uri }));

    expect(await screen.findByLabelText('4 points')).toBeVisible();
    expect(openFile.mock.calls).toEqual([[uri]]);
  });

  it('previews the file once onboarding is complete', async () => {
    const { services, fakes } = await openTestServices(createFakes(), { isOnboarded: false });
    fakes.filePicker.setNextFile('route.gpx', ROUTE_GPX);
    await renderApp(services, redirectSystemPath({ path: CONTENT_URI }));

    await act(() => services.settings.createProfile(TEST_PROFILE));

    expect(await screen.findByLabelText('4 points')).toBeVisible();
  });

  it('reports a file that cannot be read', async () => {
    const { services } = await openTestServices();

    await renderApp(services, redirectSystemPath({ path: CONTENT_URI }));

    expect(await screen.findByText("Couldn't read the file")).toBeVisible();
  });

  it('leaves a link to a screen unchanged', () => {
    expect(redirectSystemPath({ path: 'farstride://coach' })).toBe('farstride://coach');
  });
});
