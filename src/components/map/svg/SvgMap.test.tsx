import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createPoints, TEST_ORIGIN } from '@test/factories/geo';
import { importTestMap } from '@test/factories/maps';
import { renderMap } from '@test/renderMap';
import { flushPromises } from '@test/waitUntil';
import { getDistanceM, offsetCoordinate } from '@/domain/geo/coordinate';
import type { AppMap } from '../AppMap';

const POINTS = createPoints([
  [0, 0],
  [0, 128],
]);

function renderSvgMap(props: Partial<ComponentProps<typeof AppMap>> = {}) {
  return renderMap(props, { hasKey: false });
}

function queryDrawing(testId: string) {
  return screen.queryByTestId(testId, { includeHiddenElements: true });
}

async function performGesture(testId: string, events: Record<string, number>[]) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), events);
    await flushPromises();
  });
}

describe('SvgMap', () => {
  it('draws the route on a grid where there is no offline map', async () => {
    await renderSvgMap({ lines: [{ id: 'route', kind: 'route', points: POINTS }] });

    expect(queryDrawing('map-line-route')).toHaveProp('d', 'M360.0 310.0L360.0 209.7');
    expect(queryDrawing('map-grid')).not.toBeNull();
  });

  it('replaces the grid with credited paths once a map is imported', async () => {
    const { services } = await renderSvgMap();

    await act(() => importTestMap(services, [{ points: POINTS, tags: { highway: 'path' } }]));

    expect(await screen.findByText('© OpenStreetMap')).toBeOnTheScreen();
    expect(queryDrawing('map-grid')).toBeNull();
  });

  it('shows the grid after a long jump until the ways there are drawn', async () => {
    const { services, setProps } = await renderSvgMap();
    await act(() => importTestMap(services, [{ points: POINTS, tags: { highway: 'path' } }]));
    await screen.findByText('© OpenStreetMap');
    jest.spyOn(services.maps, 'drawWays').mockReturnValue(new Promise(() => {}));

    await setProps({
      focus: { mode: 'free', location: { ...offsetCoordinate(TEST_ORIGIN, 5000, 0), zoom: 16 } },
    });

    expect(queryDrawing('map-grid')).not.toBeNull();
  });

  it('loads no ways while it follows a runner for 30 fixes', async () => {
    const focus = { mode: 'follow', isHeadingUp: true } as const;
    const { fakes, setProps } = await renderSvgMap({ focus, position: { ...TEST_ORIGIN, headingDeg: 20 } });
    const statementCount = fakes.sqlConnection.executedStatements.length;

    for (let second = 1; second <= 30; second++) {
      await setProps({ position: { ...offsetCoordinate(TEST_ORIGIN, second, second * 3), headingDeg: 20 } });
    }

    expect(fakes.sqlConnection.executedStatements).toHaveLength(statementCount);
  });

  it('reports the coordinate under a tap', async () => {
    const onPress = jest.fn();
    await renderSvgMap({ onPress });

    await performGesture('map-tap', [{ state: State.ACTIVE, x: 300, y: 150 }]);

    expect(getDistanceM(onPress.mock.calls[0][0], offsetCoordinate(TEST_ORIGIN, 128, 0))).toBeLessThan(1);
  });

  it('moves the camera against the direction of a drag', async () => {
    const onCameraChange = jest.fn();
    await renderSvgMap({ onCameraChange });

    await performGesture(
      'map-pan',
      [0, 0, 50, 100, 100].map((translationX) => ({ translationX, translationY: 0 })),
    );

    expect(
      getDistanceM(onCameraChange.mock.calls[0][0], offsetCoordinate(TEST_ORIGIN, -128, 0)),
    ).toBeLessThan(1);
  });

  it('zooms in by one level when a pinch doubles', async () => {
    const onCameraChange = jest.fn();
    await renderSvgMap({ onCameraChange });

    await performGesture(
      'map-pinch',
      [1, 1, 1.5, 2, 2].map((scale) => ({ scale })),
    );

    expect(onCameraChange.mock.calls[0][0].zoom).toBeCloseTo(17);
  });

  it('lets a screen reader press a bookmark', async () => {
    const onMarkerPress = jest.fn();
    await renderSvgMap({ bookmarks: [{ id: 'fountain', type: 'water', ...TEST_ORIGIN }], onMarkerPress });

    await fireEvent(screen.getByRole('button', { name: 'Water marker' }), 'accessibilityAction');

    expect(onMarkerPress).toHaveBeenCalledWith('fountain');
  });
});
