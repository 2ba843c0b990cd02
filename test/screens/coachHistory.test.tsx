import { screen } from '@testing-library/react-native';
import { getTestTime, openCoachScenario } from '../coachScenario';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

async function openYesterdaysMessage() {
  const { services, fakes, coach } = await openCoachScenario();
  await coach.getTodayMessage();
  fakes.clock.setTime(getTestTime(1, 7));
  await renderApp(services, '/coach');
  await pressButton('History');
  await pressButton(/Yesterday · Morning/);
}

it("dates a past message and says that it is not today's", async () => {
  await openYesterdaysMessage();

  expect(await screen.findByRole('heading', { name: 'Wed 10 Mar' })).toBeVisible();
  expect(screen.getByText("This isn't today's advice.")).toBeVisible();
});

it('shows the inputs of a past message as they were', async () => {
  await openYesterdaysMessage();

  expect(await screen.findByRole('button', { name: /^HRV: 66 ms, Yesterday/ })).toBeVisible();
});

it('explains an unknown message', async () => {
  const { services } = await openCoachScenario();

  await renderApp(services, '/coach/message/unknown');

  expect(await screen.findByText('Message not found')).toBeVisible();
});

it('opens the trend of an input at its latest value', async () => {
  const { services } = await openCoachScenario();
  await renderApp(services, '/coach');

  await pressButton(/^HRV/);

  expect(await screen.findByLabelText('HRV by day')).toHaveAccessibilityValue({ text: 'Today: 66 ms' });
});

it('opens the health settings from a trend without readings', async () => {
  const { services, fakes } = await openCoachScenario('denied');
  await renderApp(services, '/coach/trend/sleep');

  await pressButton('Open Apple Health');

  expect(fakes.healthSource.openSettingsCount).toBe(1);
});
