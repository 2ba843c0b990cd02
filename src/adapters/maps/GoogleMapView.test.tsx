import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { createPoints, TEST_ORIGIN } from '@test/factories/geo';
import { createCamera, NO_PADDING } from '@test/factories/mapView';
import { spyOnTimeouts } from '@test/spyOnTimeouts';
import { PALETTES } from '@/constants/theme';
import type { MapMarker } from '@/domain/map/types';
import type { TileMapViewProps } from '@/ports/maps';
import { GoogleMapView } from './GoogleMapView';
import { VIEW_TRACKING_DURATION_MS } from './GoogleMarker';

const mockCommands = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn() };

jest.mock('react-native-maps', () =>
  jest.requireActual('@test/fakes/maps/nativeMaps').createNativeMaps(() => mockCommands),
);

const WAYPOINT: MapMarker = { id: '0', kind: 'waypoint', number: 1, isHighlighted: false, ...TEST_ORIGIN };
const NATIVE_EVENT = { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } };

function createProps(overrides: Partial<TileMapViewProps> = {}): TileMapViewProps {
  return {
    camera: createCamera(),
    isCameraFromGesture: false,
    padding: NO_PADDING,
    lines: [],
    markers: [],
    renderMarker: () => null,
    isPanEnabled: true,
    colorScheme: 'dark',
    isOnline: true,
    onGesture: jest.fn(),
    onLoad: jest.fn(),
    onPress: jest.fn(),
    onMarkerPress: jest.fn(),
    onMarkerDragEnd: jest.fn(),
    ...overrides,
  };
}

async function renderReadyMap(overrides?: Partial<TileMapViewProps>) {
  const props = createProps(overrides);
  await render(<GoogleMapView {...props} />);
  const map = screen.getByTestId('native-map');
  await fireEvent(map, 'mapReady');
  return { props, map };
}

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

describe('the options of the Google map', () => {
  it("select Google's tiles without its own location or controls", async () => {
    const { map } = await renderReadyMap();

    expect(map.props).toMatchObject({
      provider: 'google',
      showsUserLocation: false,
      toolbarEnabled: false,
      pitchEnabled: false,
    });
  });

  it.each(['dark', 'light'] as const)('color the ground like the %s theme', async (colorScheme) => {
    const { map } = await renderReadyMap({ colorScheme });

    expect(map.props.customMapStyle[0].stylers).toEqual([{ color: PALETTES[colorScheme].mapBackground }]);
  });

  it("give dashes in the platform's unit", async () => {
    await renderReadyMap({
      lines: [
        {
          id: 'line',
          kind: 'straight',
          points: createPoints([
            [0, 0],
            [0, 90],
          ]),
        },
      ],
    });

    const unitsPerPoint = Platform.OS === 'ios' ? 1.276 : PixelRatio.get();
    expect(screen.getByTestId('native-polyline').props.lineDashPattern[0]).toBeCloseTo(7 * unitsPerPoint, 1);
  });
});

describe('the events of the Google map', () => {
  it.each([
    [true, 1],
    [false, Platform.OS === 'ios' ? 0 : 1],
  ])('report loaded tiles, with isOnline %s, %d times', async (isOnline, callCount) => {
    const { map, props } = await renderReadyMap({ isOnline });

    await fireEvent(map, 'mapLoaded');

    expect(props.onLoad).toHaveBeenCalledTimes(callCount);
  });

  it.each(['press', 'poiClick'])('report the coordinate of a %s', async (eventName) => {
    const { map, props } = await renderReadyMap();

    await fireEvent(map, eventName, NATIVE_EVENT);

    expect(props.onPress).toHaveBeenCalledWith({ lat: 1, lon: 2 });
  });
});

describe('the camera of the Google map', () => {
  it('animates to a new camera', async () => {
    const { props } = await renderReadyMap();

    await screen.rerender(<GoogleMapView {...props} camera={createCamera({ zoom: 12, headingDeg: 80 })} />);

    expect(mockCommands.animateCamera.mock.calls).toMatchObject([[{ zoom: 12, heading: 80, pitch: 0 }, {}]]);
  });

  it('is left alone during a gesture', async () => {
    const { props } = await renderReadyMap();

    await screen.rerender(
      <GoogleMapView {...props} camera={createCamera({ zoom: 12 })} isCameraFromGesture />,
    );

    expect(mockCommands.animateCamera).not.toHaveBeenCalled();
  });

  it('converts to and from the center of the padded area', async () => {
    const { map, props } = await renderReadyMap({ padding: { ...NO_PADDING, bottom: 200 } });
    mockCommands.getCamera.mockResolvedValue(map.props.initialCamera);

    await fireEvent(map, 'regionChangeComplete', {}, { isGesture: true });

    expect(map.props.initialCamera.center.latitude).toBeGreaterThan(TEST_ORIGIN.lat + 0.001);
    expect(props.onGesture).toHaveBeenCalledWith(
      expect.objectContaining({ lat: expect.closeTo(TEST_ORIGIN.lat, 6) }),
      true,
    );
  });

  it('does not report its own animation as a gesture', async () => {
    const { map, props } = await renderReadyMap();

    await fireEvent(map, 'regionChangeStart', {}, { isGesture: false });
    await fireEvent(map, 'regionChangeComplete', {}, { isGesture: false });

    expect(props.onGesture).not.toHaveBeenCalled();
  });
});

describe('a marker on the Google map', () => {
  it('reports where a waypoint was dragged', async () => {
    const { props } = await renderReadyMap({ markers: [WAYPOINT] });

    await fireEvent(screen.getByTestId('native-marker'), 'dragEnd', NATIVE_EVENT);

    expect(screen.getByTestId('native-marker')).toHaveProp('draggable', true);
    expect(props.onMarkerDragEnd).toHaveBeenCalledWith('0', { lat: 1, lon: 2 });
  });

  it('passes a press on the position through to the map', async () => {
    const { props } = await renderReadyMap({
      markers: [{ id: 'position', kind: 'position', headingDeg: 0, ...TEST_ORIGIN }],
    });

    await fireEvent(screen.getByTestId('native-marker'), 'press');

    expect(props.onPress).toHaveBeenCalledWith(TEST_ORIGIN);
  });

  it('stops tracking its view once it has been drawn', async () => {
    const fireTimeout = spyOnTimeouts();
    await renderReadyMap({ markers: [WAYPOINT] });

    await fireTimeout(VIEW_TRACKING_DURATION_MS);

    expect(screen.getByTestId('native-marker')).toHaveProp('tracksViewChanges', false);
  });
});
