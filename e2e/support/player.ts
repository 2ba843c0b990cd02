import type { AppDriver } from './appDriver';

/** Queues the demo downloads for the first route and opens the player. */
export async function openFilledPlayer(app: AppDriver) {
  await app.launch('demo');
  await app.getButton(/^Park loop/).click();
  await app.pressButton(/^Fill my run/);
  await app.getText(/episodes queued/).waitFor();
  await app.pressButton('Back');
  await app.pressButton(/^Open player/);
}
