import { expect, test } from './support/fixtures';
import { openFilledPlayer } from './support/player';

test('the next episode starts when one ends', async ({ app }) => {
  await openFilledPlayer(app);
  const slider = app.root.getByRole('slider', { name: 'Playback position' });
  const { width } = (await slider.boundingBox())!;

  await slider.click({ position: { x: width - 4, y: 20 } });
  await app.pressButton('Play podcast');

  await expect(app.root.getByRole('heading', { name: 'Slow is a skill' })).toBeVisible();
  await expect.poll(async () => Number(await slider.getAttribute('aria-valuenow'))).toBeGreaterThan(26);
});

test('dragging a handle reorders Up next', async ({ app }) => {
  await openFilledPlayer(app);
  await app.scrollToTop('Up next');
  const handles = app.root.getByTestId('drag-handle');

  await handles.nth(0).dragTo(handles.last(), { steps: 8, force: true });

  await expect(app.getText(/^(Slow is a skill|Hills without the hurt)$/)).toHaveText([
    'Hills without the hurt',
    'Slow is a skill',
  ]);
});
