import { act, screen } from '@testing-library/react-native';
import { openCoachScenario } from '../coachScenario';
import { createSamples, RECOVERED_VALUES, TIRED_VALUES } from '../factories/coach';
import { createPoints } from '../factories/geo';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';
import { flushPromises } from '../waitUntil';

async function renderCoach(...args: Parameters<typeof openCoachScenario>) {
  const scenario = await openCoachScenario(...args);
  await renderApp(scenario.services, '/coach');
  return scenario;
}

it('shows the type, duration and zone of the workout', async () => {
  await renderCoach();

  expect(await screen.findByRole('heading', { name: 'Intervals' })).toBeVisible();
  expect(screen.getByText('40 min')).toBeVisible();
  expect(screen.getByText('Zone 5 · 164–182 bpm')).toBeVisible();
});

it('presents 75 as the best score', async () => {
  await renderCoach();

  expect(await screen.findByLabelText('Readiness 75 of 75: Peak')).toBeVisible();
});

it('shows an input with its value, date and contribution', async () => {
  await renderCoach();

  expect(await screen.findByRole('button', { name: 'HRV: 66 ms, Today · avg 60, +15 points' })).toBeVisible();
});

it('lists a missing input as missing', async () => {
  await renderCoach(createSamples({ hrv_sdnn: 66 }));

  expect(await screen.findByRole('button', { name: /^Sleep: Missing/ })).toBeVisible();
});

it('shows the plan on Retry after it could not be stored', async () => {
  const { services, fakes } = await openCoachScenario();
  fakes.sqlConnection.failurePattern = /insert into "coach_messages"/;
  await renderApp(services, '/coach');
  await screen.findByText("Couldn't prepare today's plan");

  fakes.sqlConnection.failurePattern = null;
  await pressButton('Retry');

  expect(await screen.findByText("Today's plan")).toBeVisible();
});

it('labels the plan of a post-run message as the next run, without Start', async () => {
  const { services, coach, finishRun } = await openCoachScenario();
  await finishRun();
  await coach.saveRun();

  await renderApp(services, '/coach');

  expect(await screen.findByText('Next run · From tomorrow')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

describe('without health data', () => {
  it('shows the connect prompt beside an easy run', async () => {
    await renderCoach('denied');

    expect(await screen.findByText('Connect health data for personalized advice')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Easy run' })).toBeVisible();
  });

  it('keeps the plan after connecting and says when the data applies', async () => {
    const { services, fakes } = await openCoachScenario(createSamples(RECOVERED_VALUES));
    fakes.healthSource.access = 'undetermined';
    await renderApp(services, '/coach');

    await pressButton('Connect health data');

    expect(await screen.findByText(/^Health data is connected/)).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Easy run' })).toBeVisible();
  });
});

describe('Send to watch', () => {
  it('is unavailable for rest, with the reason', async () => {
    await renderCoach(createSamples(TIRED_VALUES));

    expect(await screen.findByRole('button', { name: 'Send to watch' })).toBeDisabled();
    expect(screen.getByText('A rest day has no workout to send.')).toBeVisible();
  });

  it('records the handover', async () => {
    const { services, coach } = await renderCoach();
    await act(() => services.settings.updatePreferences({ watch: 'garmin' }));

    await pressButton('Send to watch');
    await screen.findByText(/handed to the share sheet/);

    expect((await coach.getTodayMessage()).sentToWatch).toBe(true);
  });

  it('records nothing when no watch is paired', async () => {
    const { coach } = await renderCoach();

    await pressButton('Send to watch');
    await screen.findByText('No watch is paired.');

    expect((await coach.getTodayMessage()).sentToWatch).toBe(false);
  });
});

describe('Start', () => {
  it('starts the workout on a saved route that fits', async () => {
    const { services } = await renderCoach();
    const points = createPoints([
      [0, 0],
      [0, 7000],
    ]);
    await services.routes.createRoute({ name: 'Canal path', source: 'planned', points });

    await pressButton('Start');
    await pressButton(/^Canal path/);
    await act(flushPromises);

    expect(services.run.store.getState().run).toMatchObject({
      route: { name: 'Canal path' },
      workout: { type: 'intervals' },
    });
  });

  it('closes its sheet when a free run starts', async () => {
    await renderCoach();

    await pressButton('Start');
    await pressButton('Start free run');
    await screen.findByRole('button', { name: 'Pause' });

    expect(screen.queryByText('Start intervals')).toBeNull();
  });

  it('offers the planner when no saved route fits', async () => {
    await renderCoach();

    await pressButton('Start');

    expect(await screen.findByRole('button', { name: /^Plan a route/ })).toBeOnTheScreen();
  });
});
