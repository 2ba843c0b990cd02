import { expect } from '@playwright/test';
import type { AppDriver } from './appDriver';
import type { DevPanelDriver } from './devPanelDriver';

/** From any tab. */
export async function startFreeRun(app: AppDriver) {
  await app.openTab('Run');
  await app.pressButton('Start free run');
  await app.getButton('Pause').waitFor();
}

/** Reads the Run screen's distance, in the runner's units. */
export async function readRunDistance(app: AppDriver) {
  const stat = app.root.getByRole('group', { name: /^\d+\.\d\d (km|mi)$/ });
  return Number.parseFloat((await stat.getAttribute('aria-label')) ?? '');
}

/** Speeds up the simulation until the Run screen shows at least `distance`, in the runner's units. */
export async function runDistance(app: AppDriver, devPanel: DevPanelDriver, distance: number) {
  await devPanel.selectOption('Time scale', distance < 0.5 ? '20×' : '60×');
  await expect
    .poll(() => readRunDistance(app), { timeout: 100_000, intervals: [100] })
    .toBeGreaterThanOrEqual(distance);
  await devPanel.selectOption('Time scale', '1×');
}

/** Ends on the run summary. */
export async function endRun(app: AppDriver) {
  await app.pressButton('End');
  await app.pressButton('End run');
  await app.getButton('Save').waitFor();
}

/** From the Routes tab. */
export async function startDemoRoute(app: AppDriver, name: string) {
  await app.pressButton(new RegExp(`^${name},`));
  await app.pressButton('Start run');
  await app.getButton('Pause').waitFor();
}

export function getCueCard(app: AppDriver) {
  return app.root.getByRole('group', { name: 'Guidance' });
}

export async function waitForCue(app: AppDriver, text: string | RegExp) {
  await expect(getCueCard(app)).toContainText(text, { timeout: 90_000 });
}
