import { act, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { requireContext } from 'expo-router/build/testing-library/context-stubs';
import path from 'node:path';
import type { ReactElement } from 'react';
import { createStore } from 'zustand/vanilla';
import { AppRoot } from '@/components/root/AppRoot';
import type { Services } from '@/services';
import type { LaunchState } from '@/services/launcher';
import { dialogStore } from '@/store/dialogStore';
import { toastStore } from '@/store/toastStore';
import { flushPromises } from './waitUntil';

export const testRouteContext = requireContext(path.join(__dirname, '../src/app'));

beforeEach(() => {
  dialogStore.setState({ dialog: null });
  toastStore.setState({ toast: null });
});

/** Renders `element` inside the app's providers, with its sheet, dialog and toast hosts. */
export async function renderWithServices(services: Services, element: ReactElement) {
  const launcher = {
    store: createStore<LaunchState>(() => ({ status: 'ready', services })),
    retryLaunch() {},
  };
  const result = await render(<AppRoot launcher={launcher}>{element}</AppRoot>);
  await act(flushPromises);
  return result;
}

/** Renders the whole app at the route `location`. */
export function renderApp(services: Services, location = '/') {
  return renderWithServices(services, <ExpoRoot context={testRouteContext} location={location} />);
}
