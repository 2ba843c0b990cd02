import { act, screen } from '@testing-library/react-native';
import { INTERVAL_WORKOUT } from '@test/factories/watchWorkouts';
import { openTestServices } from '@test/openTestServices';
import { renderWithServices } from '@test/renderApp';
import { pressButton } from '@test/userActions';
import { useSendToWatch } from '@/hooks/health/useSendToWatch';
import type { WatchKind } from '@/ports/health';
import { Button } from '../ui/Button';
import { WatchOutcomeNotice } from './WatchOutcomeNotice';

function SendControls({ onHandedOver }: { onHandedOver: () => void }) {
  const { sendWorkout, outcome } = useSendToWatch(onHandedOver);
  return (
    <>
      <Button label="Send" onPress={() => sendWorkout(INTERVAL_WORKOUT)} />
      <WatchOutcomeNotice outcome={outcome} />
    </>
  );
}

async function renderSendControls(watch: WatchKind | null) {
  const { services, fakes } = await openTestServices();
  const onHandedOver = jest.fn();
  await services.settings.updatePreferences({ watch });
  await renderWithServices(services, <SendControls onHandedOver={onHandedOver} />);
  return { services, fakes, onHandedOver };
}

it('states the remaining step after a handover', async () => {
  const { onHandedOver } = await renderSendControls('garmin');

  await pressButton('Send');

  expect(await screen.findByText(/Copy it over USB/)).toBeVisible();
  expect(onHandedOver).toHaveBeenCalledTimes(1);
});

it('reports a failure instead of a handover', async () => {
  const { fakes, onHandedOver } = await renderSendControls('garmin');
  fakes.watchLink.outcome = 'failed';

  await pressButton('Send');

  expect(await screen.findByText("Couldn't send the workout. Try again.")).toBeVisible();
  expect(onHandedOver).not.toHaveBeenCalled();
});

it('offers the system settings when notifications are denied', async () => {
  const { fakes } = await renderSendControls('other');
  fakes.watchLink.outcome = 'notifications_denied';
  await pressButton('Send');

  await pressButton('Open settings');

  expect(fakes.system.openSettingsCount).toBe(1);
});

it('asks for a watch until one is selected', async () => {
  const { services } = await renderSendControls(null);
  await pressButton('Send');
  await screen.findByText('No watch is paired.');

  await act(() => services.settings.updatePreferences({ watch: 'garmin' }));

  expect(screen.queryByText('No watch is paired.')).toBeNull();
});
