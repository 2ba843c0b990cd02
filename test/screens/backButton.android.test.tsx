import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';
import { openPlanner } from '../openPlanner';

async function pressBackButton() {
  await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function selectWaypoint() {
  const { fakes, tapMap } = await openPlanner();
  await tapMap('200,0 200,1000');
  await act(() => fakes.mapView.pressMarker('0'));
}

it('clears the selected waypoint', async () => {
  await selectWaypoint();

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Route tools' })).toBeVisible();
});

it('leaves the screen above the planner and keeps the selected waypoint', async () => {
  await selectWaypoint();
  await act(() => router.navigate('/offline-maps'));
  await screen.findByText('No maps yet');

  await pressBackButton();

  expect(await screen.findByRole('button', { name: 'Delete waypoint' })).toBeVisible();
});
