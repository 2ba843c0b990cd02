import { screen } from '@testing-library/react-native';
import { getDistanceM } from '@/domain/geo/coordinate';
import { createPoints } from '../factories/geo';
import { createFakes } from '../fakes';
import { openTestServices } from '../openTestServices';
import { renderApp } from '../renderApp';
import { createNorthPath, followPath, renderActiveRun, startTestRun } from '../renderRun';
import { fillField, pressButton, pressControl } from '../userActions';

const path = createNorthPath(60);

it('adds no time or distance while paused', async () => {
  const { fakes } = await renderActiveRun({ path });

  await pressButton('Pause');
  await followPath(fakes, createNorthPath(150, 60));

  expect(screen.getByText('Paused')).toBeVisible();
  expect(screen.getByLabelText('0:21 time')).toBeVisible();
  expect(screen.getByLabelText('0.06 km')).toBeVisible();
});

it('keeps running when End is not confirmed', async () => {
  const { services } = await renderActiveRun({ path });

  await pressButton('End');
  await pressButton('Keep going');

  expect(services.run.store.getState().run?.status).toBe('active');
});

it('opens the summary when End is confirmed', async () => {
  await renderActiveRun({ path });

  await pressButton('End');
  await pressButton('End run');

  expect(await screen.findByRole('button', { name: 'Save' })).toBeVisible();
});

it('stores a bookmark where it was tapped, not where its note was finished', async () => {
  const { services, fakes } = await renderActiveRun({ path });

  await pressButton('Bookmark');
  await pressControl('radio', 'Scenic');
  await fillField('Note', 'Heron');
  await followPath(fakes, createNorthPath(120, 60));
  await pressButton('Save bookmark');

  await screen.findByText('Scenic bookmark added');
  const [bookmark] = await services.routes.listRunBookmarks(services.run.store.getState().run!.id);
  expect(bookmark).toMatchObject({ type: 'scenic', note: 'Heron' });
  expect(getDistanceM(bookmark, createPoints([[0, 60]])[0])).toBeLessThan(1);
});

it('opens no bookmark picker without a position', async () => {
  await renderActiveRun();
  await pressButton('Pause');

  await pressButton('Bookmark');

  expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  expect(screen.queryByText('Add a bookmark')).toBeNull();
});

it('mutes the voice cues', async () => {
  const { services } = await renderActiveRun();

  await pressButton('Mute voice cues');

  expect(services.run.store.getState().run?.isMuted).toBe(true);
});

it('turns the voice cue setting on when unmuting', async () => {
  const { services } = await startTestRun();
  await services.settings.updateProfile({ voiceCues: false });
  await renderApp(services, '/active-run');

  await pressButton('Unmute voice cues');

  expect(services.settings.store.getState().profile?.voiceCues).toBe(true);
});

it('keeps the screen on when asked', async () => {
  const { fakes } = await renderActiveRun();

  await pressButton('Run options');
  await pressControl('switch', 'Keep screen on');

  expect(fakes.keepAwake.isEnabled).toBe(true);
});

it('switches to saver mode from the battery warning', async () => {
  const fakes = createFakes();
  fakes.battery.state = { level: 0.15, isCharging: false };
  await renderActiveRun({ fakes, path });

  await pressButton('Use saver');

  expect(fakes.location.trackingMode).toBe('saver');
  expect(screen.queryByText(/Battery at 15%/)).toBeNull();
});

it('tells the runner when the trace cannot be written', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { fakes } = await renderActiveRun({ path });
  fakes.sqlConnection.failurePattern = /^insert/i;

  await pressButton('Pause');

  expect(await screen.findByText(/Can't save to storage/)).toBeVisible();
  fakes.sqlConnection.failurePattern = null;
});

it('returns to a minimised run through the banner', async () => {
  await renderActiveRun({ path });
  await pressButton('Minimise');

  await pressButton(/^Running, 0:21/);

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /Return to the run/ })).toBeNull();
});

it('returns from Podcasts to the open Run screen instead of opening a second one', async () => {
  await renderActiveRun();
  await pressButton('Run options');
  await pressButton('Podcasts');

  await pressButton(/Return to the run/);

  expect(screen.getAllByLabelText('Guidance', { includeHiddenElements: true })).toHaveLength(1);
});

it.each([
  { command: 'resumeRun', expectedButton: 'Pause' },
  { command: 'pauseRun', expectedButton: 'Resume' },
  { command: 'endRun', expectedButton: 'Save' },
] as const)(
  'reopens at $expectedButton after $command and a restart',
  async ({ command, expectedButton }) => {
    const { services, fakes } = await startTestRun({ path });
    await services.run[command]();
    await services.lifecycle.stop();

    await renderApp((await openTestServices(fakes)).services);

    expect(await screen.findByRole('button', { name: expectedButton })).toBeVisible();
  },
);
