import { Vibration } from 'react-native';
import { haptics } from './haptics';

it('vibrates with a distinct pattern for each guidance event', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

  for (const event of ['turn_left', 'turn_right', 'off_route', 'on_route', 'notice'] as const)
    haptics.play(event);

  expect(new Set(vibrate.mock.calls.map(String)).size).toBe(5);
});
