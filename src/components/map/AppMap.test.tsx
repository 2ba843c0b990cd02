import { act, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { createPoints, TEST_ORIGIN } from '@test/factories/geo';
import { renderMap } from '@test/renderMap';
import { spyOnTimeouts } from '@test/spyOnTimeouts';
import { pressButton } from '@test/userActions';
import { getDistanceM, offsetCoordinate } from '@/domain/geo/coordinate';
import type { AppMapHandle } from './AppMap';

const POINTS = createPoints([
  [0, 0],
  [0, 2000],
]);
const FIT_FOCUS = { mode: 'fit', points: POINTS } as const;
const NORTH_UP_FOCUS = { mode: 'follow', isHeadingUp: false } as const;
const HEADING_UP_FOCUS = { mode: 'follow', isHeadingUp: true } as const;
const POSITION = { ...TEST_ORIGIN, headingDeg: 90 };
const NEXT_POSITION = { ...offsetCoordinate(TEST_ORIGIN, 50, 0), headingDeg: 90 };

afterEach(() => jest.restoreAllMocks());

describe('a fitted map', () => {
  it('zooms with its buttons', async () => {
    const { mapView } = await renderMap({ focus: FIT_FOCUS });
    const fittedZoom = mapView.camera!.zoom;

    await pressButton('Zoom out');

    expect(mapView.camera!.zoom).toBeCloseTo(fittedZoom - 1);
  });

  it('returns to the line with Recentre', async () => {
    const { mapView } = await renderMap({ focus: FIT_FOCUS });
    const fittedCamera = mapView.camera;
    await act(() => mapView.moveCamera({ lat: 10 }));

    await pressButton('Recentre');

    expect(mapView.camera).toEqual(fittedCamera);
    expect(screen.queryByRole('button', { name: 'Recentre' })).toBeNull();
  });

  it('leaves drags to a scroll view until it is zoomed', async () => {
    const { mapView } = await renderMap({ focus: FIT_FOCUS, isInScrollView: true });
    const wasPanEnabled = mapView.props!.isPanEnabled;

    await pressButton('Zoom in');

    expect([wasPanEnabled, mapView.props!.isPanEnabled]).toEqual([false, true]);
  });

  it('centers a place inside the padding and reports it', async () => {
    const ref = createRef<AppMapHandle>();
    const onCameraChange = jest.fn();
    const { mapView } = await renderMap({ focus: FIT_FOCUS, padding: { bottom: 100 }, ref, onCameraChange });

    await act(() => ref.current!.centerOn({ lat: 46, lon: 7 }, 14));

    expect(onCameraChange).toHaveBeenCalledWith({
      lat: expect.closeTo(46, 6),
      lon: expect.closeTo(7, 6),
      zoom: 14,
    });
    expect(mapView.camera!.lat).toBeLessThan(45.999);
  });
});

describe('the position marker', () => {
  it('is drawn above the start and below a waypoint', async () => {
    const markers = [
      { id: '0', kind: 'waypoint', number: 1, isHighlighted: true, ...TEST_ORIGIN },
      { id: 'start', kind: 'start', ...TEST_ORIGIN },
    ] as const;

    const { mapView } = await renderMap({ markers, position: POSITION });

    expect(mapView.markers.map(({ kind }) => kind)).toEqual(['start', 'position', 'waypoint']);
  });
});

describe('a following map', () => {
  it('keeps following after a zoom button', async () => {
    const { mapView, setProps } = await renderMap({ focus: NORTH_UP_FOCUS, position: POSITION });
    await pressButton('Zoom in');

    await setProps({ position: NEXT_POSITION });

    expect(getDistanceM(mapView.camera!, NEXT_POSITION)).toBeCloseTo(0);
    expect(mapView.camera!.zoom).toBe(17);
  });

  it.each([
    ['turns with the runner', 140, 140],
    ['ignores a small change of heading', 95, 90],
    ['keeps its rotation while the heading is unknown', null, 90],
  ])('%s', async (_, headingDeg, expectedHeadingDeg) => {
    const { mapView, setProps } = await renderMap({ focus: HEADING_UP_FOCUS, position: POSITION });

    await setProps({ position: { ...NEXT_POSITION, headingDeg } });

    expect(mapView.camera!.headingDeg).toBe(expectedHeadingDeg);
  });

  it('stays where the runner has dragged it', async () => {
    const { mapView, setProps } = await renderMap({ focus: NORTH_UP_FOCUS, position: POSITION });
    await act(() => mapView.moveCamera({ lat: 57.7 }));

    await setProps({ position: NEXT_POSITION });

    expect(mapView.camera!.lat).toBe(57.7);
  });

  it('follows again 30 s after a gesture', async () => {
    const { mapView } = await renderMap({ focus: NORTH_UP_FOCUS, position: POSITION });
    const fireTimeout = spyOnTimeouts();
    await act(() => mapView.moveCamera({ lat: 57.7 }));

    await fireTimeout(30_000);

    expect(getDistanceM(mapView.camera!, POSITION)).toBeCloseTo(0);
  });

  it('shows the route until there is a position', async () => {
    const lines = [{ id: 'route', kind: 'route', points: POINTS }] as const;

    const { mapView } = await renderMap({ focus: HEADING_UP_FOCUS, lines, position: null });

    expect(mapView.camera!.zoom).toBeCloseTo(13.3, 1);
    expect(mapView.lines).toHaveLength(1);
  });
});
