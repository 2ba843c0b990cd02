import { act, screen } from '@testing-library/react-native';
import { renderMap } from '@test/renderMap';
import { spyOnTimeouts } from '@test/spyOnTimeouts';
import { pressButton } from '@test/userActions';
import { TILE_LOAD_TIMEOUT_MS } from '@/hooks/maps/useTileMap';

function listMountedMaps() {
  return ['tile-map-grid', 'svg-map'].filter((id) =>
    screen.queryByTestId(id, { includeHiddenElements: true }),
  );
}

async function renderAfterTimeout() {
  const fireTimeout = spyOnTimeouts();
  const result = await renderMap({}, { areTilesAvailable: false });
  await fireTimeout(TILE_LOAD_TIMEOUT_MS);
  return result;
}

afterEach(() => jest.restoreAllMocks());

describe('the choice of map', () => {
  it('is the SVG map, with no switch, in a build without a key', async () => {
    await renderMap({}, { hasKey: false });

    expect(listMountedMaps()).toEqual(['svg-map']);
    expect(screen.queryByRole('button', { name: 'Show Google map' })).toBeNull();
  });

  it('is the SVG map on top while the tiles load', async () => {
    await renderMap({}, { areTilesAvailable: false });

    expect(listMountedMaps()).toEqual(['tile-map-grid', 'svg-map']);
  });

  it('is the tile map once it has loaded', async () => {
    await renderMap();

    expect(listMountedMaps()).toEqual(['tile-map-grid']);
  });

  it('is the SVG map alone after the load timeout', async () => {
    await renderAfterTimeout();

    expect(listMountedMaps()).toEqual(['svg-map']);
  });

  it('is the tile map when the runner asks for it after a timeout', async () => {
    await renderAfterTimeout();

    await pressButton('Show Google map');

    expect(listMountedMaps()).toEqual(['tile-map-grid']);
  });

  it('returns to the SVG map when the connection is lost and no tiles are cached', async () => {
    const { fakes } = await renderMap();
    fakes.mapView.areTilesAvailable = false;

    await act(() => fakes.network.setState({ isOnline: false }));

    expect(listMountedMaps()).toContain('svg-map');
  });

  it('is stored when the runner switches to the offline map', async () => {
    const { services } = await renderMap();

    await pressButton('Show offline map');

    expect(listMountedMaps()).toEqual(['svg-map']);
    expect(services.settings.getPreferences().mapStyle).toBe('offline');
  });
});
