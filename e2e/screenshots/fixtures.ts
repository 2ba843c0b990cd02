import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { test as base, expect } from '../support/fixtures';

/** The status bar and home indicator of a notched phone, and the status bar of a small one. */
const TALL_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 24, bottom: 0 };

const AXE_OPTIONS: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  resultTypes: ['violations'],
  // A card's label starts with its title and spells out its values, so it differs from the visible text.
  rules: { 'label-content-name-mismatch': { enabled: false } },
};

async function findAccessibilityViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(
      { include: '#root', exclude: '[aria-hidden="true"]' },
      ${JSON.stringify(AXE_OPTIONS)},
    )`,
  );
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}`));
}

export const test = base.extend<{ captureScreen: (name: string) => Promise<void> }>({
  /** Saves `output/screenshots/PROJECT/NAME.png` and checks the screen's accessibility. */
  async captureScreen({ page, context, viewport }, runTest, testInfo) {
    const session = await context.newCDPSession(page);
    const insets = viewport?.width === 390 ? TALL_PHONE_INSETS : SMALL_PHONE_INSETS;
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addInitScript(() => {
      const key = 'farstride.settings.v1';
      if (!localStorage.getItem(key)) localStorage.setItem(key, '{"preferences":{"appearance":"system"}}');
    });

    await runTest(async (name) => {
      // Measured layouts, such as maps and charts, draw a few frames after their screen.
      await page.waitForTimeout(500);
      const path = `output/screenshots/${testInfo.project.name}/${name}.png`;
      await page.screenshot({ path, style: '#dev-toggle { display: none }' });
      expect.soft(await findAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
    });
  },
});

export { expect };
