import type { Locator, Page } from '@playwright/test';

/** Operates the dev panel without opening it, so that it never covers the app. */
export class DevPanelDriver {
  readonly root: Locator;
  readonly spokenCues: Locator;
  readonly deviceEvents: Locator;

  constructor(page: Page) {
    this.root = page.locator('#dev-panel');
    this.spokenCues = this.root.getByLabel('Spoken cues');
    this.deviceEvents = this.root.getByLabel('Device events');
  }

  async selectOption(label: string, option: string) {
    await this.root.locator(`select[aria-label="${label}"]`).selectOption(option, { force: true });
  }

  async pressButton(name: string) {
    await this.root.getByRole('button', { name, exact: true, includeHidden: true }).dispatchEvent('click');
  }
}
