import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Services } from '@/services';
import { createPlace, createPoint, formatLine } from '../factories/planner';
import type { Fakes } from '../fakes';
import { openPlanner, openPlannerServices } from '../openPlanner';
import { fillField, pressButton } from '../userActions';

function getViewedCenter({ settings }: Services) {
  return formatLine([settings.getPreferences().plannerCamera!]);
}

async function emitFix({ location, clock }: Fakes) {
  await act(() => location.emitFix({ ...createPoint(5000, 0), timestamp: clock.now(), accuracyM: 5 }));
}

async function searchPlaces(text: string) {
  await pressButton('Search trails and towns');
  await fillField('Search trails and towns', text);
}

describe('position', () => {
  it('moves the map to the first fix and remembers the area', async () => {
    const { services, fakes } = await openPlanner();

    await emitFix(fakes);

    await waitFor(() => expect(getViewedCenter(services)).toBe('5000,0'));
  });

  it('puts a fix that arrives before the first layout under the crosshair', async () => {
    const { fakes, getWaypoints } = await openPlanner();
    await emitFix(fakes);

    await fireEvent(screen.getByTestId('planner-panel'), 'layout', {
      nativeEvent: { layout: { width: 358, height: 182 } },
    });
    await pressButton('Add waypoint at map centre');

    expect(getWaypoints()).toBe('5000,0');
  });

  it('does not move the map for a fix that arrives after the first tap', async () => {
    const { fakes, tapMap } = await openPlanner();
    await tapMap('0,0');
    const camera = fakes.mapView.camera;

    await emitFix(fakes);

    expect(fakes.mapView.camera).toEqual(camera);
  });

  it('moves the map to the runner on request', async () => {
    const { services, fakes, tapMap } = await openPlanner();
    await tapMap('0,0');
    await emitFix(fakes);

    await pressButton('Show my position');

    await waitFor(() => expect(getViewedCenter(services)).toBe('5000,0'));
  });

  it('offers the system settings when location is denied', async () => {
    const context = await openPlannerServices();
    context.fakes.location.access = 'denied';
    await openPlanner(context);

    await pressButton('Show my position');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('moves the map to the chosen place', async () => {
    const { services, fakes } = await openPlanner();
    fakes.placeSearch.places = [createPlace({ name: 'Mölndal', ...createPoint(0, 3000) })];
    await searchPlaces('moln');

    await pressButton('Mölndal, 3.0 km, Halland, Sweden');

    await waitFor(() => expect(getViewedCenter(services)).toBe('0,3000'));
  });

  it('says when nothing matches', async () => {
    await openPlanner();

    await searchPlaces('atlantis');

    expect(await screen.findByText('No places found')).toBeVisible();
  });

  it('searches again on Retry after a failure', async () => {
    const { fakes } = await openPlanner();
    fakes.placeSearch.places = [createPlace()];
    jest
      .spyOn(fakes.placeSearch, 'findPlaces')
      .mockRejectedValueOnce(new Error('unable to open database file'));
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await searchPlaces('test');

    await pressButton('Retry');

    expect(await screen.findByText('Testville')).toBeVisible();
  });

  it('is disabled when the connection is lost', async () => {
    const { fakes } = await openPlanner();
    await searchPlaces('test');

    await act(() => fakes.network.setState({ isOnline: false }));

    expect(screen.getByRole('heading', { name: 'Search needs a connection' })).toBeVisible();
  });
});
