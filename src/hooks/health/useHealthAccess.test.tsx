import { act, screen } from '@testing-library/react-native';
import { openTestServices } from '@test/openTestServices';
import { renderWithServices } from '@test/renderApp';
import { pressButton } from '@test/userActions';
import { Button } from '@/components/ui/Button';
import type { HealthAccess } from '@/ports/health';
import { useHealthAccess } from './useHealthAccess';

function AccessButton() {
  const { access, statusText, resolveAccess } = useHealthAccess();
  return access && <Button label={statusText} onPress={resolveAccess} />;
}

async function renderAccessButton(access: HealthAccess) {
  const { services, fakes } = await openTestServices();
  fakes.healthSource.access = access;
  await renderWithServices(services, <AccessButton />);
  return fakes;
}

it('requests access that was never requested', async () => {
  await renderAccessButton('undetermined');

  await pressButton('Not connected');

  expect(await screen.findByText('Connected')).toBeVisible();
});

it.each([
  ['denied', 'Not allowed'],
  ['partial', 'Partly allowed'],
  ['not_installed', 'Not installed'],
  ['update_required', 'Update needed'],
] as const)("opens the health store's settings when access is %s", async (access, statusText) => {
  const fakes = await renderAccessButton(access);

  await pressButton(statusText);

  expect(fakes.healthSource.openSettingsCount).toBe(1);
});

it('refreshes when the app returns to the foreground', async () => {
  const fakes = await renderAccessButton('denied');
  await screen.findByText('Not allowed');
  fakes.healthSource.access = 'granted';

  await act(() => fakes.appState.setForeground(true));

  expect(await screen.findByText('Connected')).toBeVisible();
});
