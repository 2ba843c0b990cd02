import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { TEST_ORIGIN } from '../factories/geo';
import { createFakes } from '../fakes';
import { renderApp } from '../renderApp';
import { createNorthPath, startTestRun } from '../renderRun';
import { pressButton, pressControl } from '../userActions';

/** Ends a free run of `distanceM` at 3 m/s. */
async function endTestRun({ distanceM = 360, fakes = createFakes() } = {}) {
  const { services } = await startTestRun({ fakes, path: createNorthPath(distanceM) });
  await services.run.endRun();
  return { services, fakes };
}

it('shows the distance and the pace', async () => {
  const { services } = await endTestRun();

  await renderApp(services, '/run-summary');

  expect(await screen.findByLabelText('0.36 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('5:33 /km')).toBeOnTheScreen();
});

it('shows steps and cadence where the phone counted steps', async () => {
  const fakes = createFakes();
  fakes.pedometer.stepCount = 340;
  const { services } = await endTestRun({ fakes });

  await renderApp(services, '/run-summary');

  expect(await screen.findByLabelText('340 steps')).toBeOnTheScreen();
  expect(screen.getByLabelText('170 spm')).toBeOnTheScreen();
});

it('adds steps that the pedometer reports after the summary has opened', async () => {
  const { services, fakes } = await startTestRun({ path: createNorthPath(360) });
  let reportSteps = (_stepCount: number) => {};
  jest
    .spyOn(fakes.pedometer, 'getStepCount')
    .mockReturnValue(new Promise((resolve) => (reportSteps = resolve)));
  await renderApp(services, '/active-run');
  await pressButton('End');
  await pressButton('End run');
  await screen.findByText('Run complete');

  await act(() => reportSteps(340));

  expect(await screen.findByLabelText('340 steps')).toBeOnTheScreen();
});

it('saves the run with the chosen session type and opens Coach', async () => {
  const { services } = await endTestRun();
  await renderApp(services, '/run-summary');

  await pressControl('radio', 'Tempo');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Coach' })).toBeVisible();
  expect(await services.run.listRuns()).toMatchObject([{ sessionType: 'tempo' }]);
});

it('keeps the run when Save fails', async () => {
  const { services, fakes } = await endTestRun();
  await renderApp(services, '/run-summary');
  await screen.findByText('Run complete');
  fakes.sqlConnection.failurePattern = /^update/i;

  await pressButton('Save');

  expect(await screen.findByText(/Couldn't save your run/)).toBeOnTheScreen();
  expect(services.run.getEndedRun()).not.toBeNull();
  fakes.sqlConnection.failurePattern = null;
});

it("can save the run when the coach's preview fails", async () => {
  const { services } = await endTestRun();
  jest.spyOn(services.coach, 'previewPostRun').mockRejectedValue(new Error('disk I/O error'));
  await renderApp(services, '/run-summary');
  await screen.findByText(/Couldn't load your recovery tips/);

  await pressButton('Save');

  expect(await screen.findByText('Run saved')).toBeOnTheScreen();
});

it('warns that Discard removes the bookmarks', async () => {
  const { services } = await endTestRun();
  await services.run.addBookmark(TEST_ORIGIN, { type: 'water', note: null });
  await renderApp(services, '/run-summary');

  await pressButton('Discard');

  expect(await screen.findByText(/also removes 1 bookmark/)).toBeOnTheScreen();
});

it('returns to an empty Run tab after Discard', async () => {
  const { services } = await endTestRun();
  await renderApp(services, '/run-summary');

  await pressButton('Discard');
  await pressButton('Discard run');

  expect(await screen.findByText('No runs yet')).toBeVisible();
  expect(services.run.isRunInProgress()).toBe(false);
});

it('suggests Discard instead of celebrating a run under a minute', async () => {
  const { services } = await endTestRun({ distanceM: 90 });

  await renderApp(services, '/run-summary');

  expect(await screen.findByText('Started by accident?')).toBeOnTheScreen();
  expect(screen.queryByText('Run complete')).toBeNull();
});

it('keeps the unsaved run reachable after going back', async () => {
  const { services } = await endTestRun();
  await renderApp(services, '/run-summary');
  await screen.findByText('Run complete');

  await act(() => router.back());
  await pressButton(/^Run not saved/);

  expect(await screen.findByLabelText('0.36 km')).toBeOnTheScreen();
});

it('explains a summary link that has no run', async () => {
  const { services } = await endTestRun();
  await services.run.discardRun();

  await renderApp(services, '/run-summary');

  expect(await screen.findByText('No run in progress')).toBeVisible();
});
