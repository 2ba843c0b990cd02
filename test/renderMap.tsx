import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { createStore, useStore } from 'zustand';
import { AppMap } from '@/components/map/AppMap';
import { TEST_ORIGIN } from './factories/geo';
import { TEST_MAP_SIZE } from './factories/mapView';
import { createFakes } from './fakes';
import { openTestServices } from './openTestServices';
import { renderWithServices } from './renderApp';
import { flushPromises } from './waitUntil';

type MapProps = ComponentProps<typeof AppMap>;

const DEFAULT_PROPS: MapProps = {
  label: 'Test map',
  focus: { mode: 'free', location: { ...TEST_ORIGIN, zoom: 16 } },
};

/** Renders an `AppMap` and lays it out at `TEST_MAP_SIZE`. */
export async function renderMap(
  props: Partial<MapProps> = {},
  { hasKey = true, areTilesAvailable = true } = {},
) {
  const { services, fakes } = await openTestServices(createFakes());
  fakes.mapView.areTilesAvailable = areTilesAvailable;
  const adapters = { ...fakes, mapView: hasKey ? fakes.mapView : null };
  const propsStore = createStore<MapProps>(() => ({ ...DEFAULT_PROPS, ...props }));
  const TestMap = () => <AppMap {...useStore(propsStore)} />;

  await renderWithServices({ ...services, adapters }, <TestMap />);
  await fireEvent(screen.getByLabelText('Test map'), 'layout', { nativeEvent: { layout: TEST_MAP_SIZE } });
  await act(flushPromises);

  const setProps = (changes: Partial<MapProps>) => act(() => propsStore.setState(changes));
  return { services, fakes, mapView: fakes.mapView, setProps };
}
