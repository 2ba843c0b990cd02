import { act, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { Profiler } from 'react';
import { getTestTime, openCoachScenario } from '../coachScenario';
import { renderWithServices, testRouteContext } from '../renderApp';
import { pressControl } from '../userActions';

/** Shows today's message. The next message is not generated until `finishHealthRead` is called. */
async function renderCoachWithBlockedHealthRead() {
  const { services, fakes, coach } = await openCoachScenario();
  const { headline } = await coach.getTodayMessage();
  const onCommit = jest.fn();
  await renderWithServices(
    services,
    <Profiler id="app" onRender={onCommit}>
      <ExpoRoot context={testRouteContext} location="/coach" />
    </Profiler>,
  );
  await screen.findByText(headline);

  let resolveRead = () => {};
  const pendingRead = new Promise<'synced'>((resolve) => (resolveRead = () => resolve('synced')));
  jest.spyOn(services.health, 'syncSamples').mockReturnValue(pendingRead);
  return { coach, fakes, headline, onCommit, finishHealthRead: () => act(async () => resolveRead()) };
}

it('replaces the message at midnight while Coach is visible', async () => {
  const { fakes, finishHealthRead } = await renderCoachWithBlockedHealthRead();

  fakes.clock.setTime(getTestTime(1, 0));
  await finishHealthRead();

  expect(await screen.findByRole('heading', { name: 'Easy run' })).toBeVisible();
  expect(screen.getByText('Thursday 11 March')).toBeVisible();
});

it('leaves no advice in the last frame before the background', async () => {
  const { fakes, headline } = await renderCoachWithBlockedHealthRead();

  await act(async () => fakes.appState.setForeground(false));

  expect(screen.getByText(headline)).not.toBeVisible();
});

it("commits no frame with yesterday's advice when resumed on the next morning", async () => {
  const { fakes, headline, finishHealthRead, onCommit } = await renderCoachWithBlockedHealthRead();
  await act(async () => fakes.appState.setForeground(false));
  fakes.clock.setTime(getTestTime(1, 7));
  const staleHeadlineCounts = new Set<number>();
  onCommit.mockImplementation(() => staleHeadlineCounts.add(screen.queryAllByText(headline).length));

  await act(async () => fakes.appState.setForeground(true));
  await finishHealthRead();
  await screen.findByRole('heading', { name: 'Easy run' });

  expect(staleHeadlineCounts).toEqual(new Set([0]));
});

it("does not show yesterday's advice when the hidden tab is opened on the next morning", async () => {
  const { fakes, headline, finishHealthRead } = await renderCoachWithBlockedHealthRead();
  await pressControl('tab', 'Routes');
  fakes.clock.setTime(getTestTime(1, 7));

  await pressControl('tab', 'Coach');
  const staleHeadline = screen.queryByText(headline);
  await finishHealthRead();

  expect(staleHeadline).toBeNull();
});

it('generates no message for the hidden tab when the app is resumed at 00:05', async () => {
  const { coach, fakes, finishHealthRead } = await renderCoachWithBlockedHealthRead();
  await pressControl('tab', 'Routes');
  await act(async () => fakes.appState.setForeground(false));
  fakes.clock.setTime(getTestTime(1, 0, 5));

  await act(async () => fakes.appState.setForeground(true));
  await finishHealthRead();

  expect(await coach.listMessages()).toHaveLength(1);
});
