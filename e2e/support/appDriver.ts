import type { Locator, Page } from '@playwright/test';
import type { InstallationPreset } from '../../dev/installation';

/** Operates the app as a runner would. Its locators exclude the dev panel and covered screens. */
export class AppDriver {
  readonly root: Locator;

  constructor(readonly page: Page) {
    this.root = page.locator('#root');
  }

  /** Opens a new installation: `fresh` starts at onboarding; `empty` and `demo` start at Routes. */
  async launch(preset: InstallationPreset) {
    await this.page.addInitScript((name) => {
      const key = 'farstride.dev.installation';
      if (!localStorage.getItem(key)) localStorage.setItem(key, name);
    }, preset);
    await this.restart();
  }

  /** Kills the app and opens it again at `path`. */
  async restart(path = '/') {
    await this.page.goto(path);
    // The dev panel mounts once the preset's data is stored. Only the test's own timeout limits the wait.
    await this.page.locator('#dev-panel').waitFor({ state: 'attached', timeout: 0 });
  }

  getButton(name: string | RegExp) {
    return this.root.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp) {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.root.getByText(text, { exact: true }).and(exposedElements).filter({ visible: true });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async selectChip(name: string) {
    await this.root.getByRole('radio', { name, exact: true }).click();
  }

  async fillField(label: string, text: string) {
    await this.root.getByLabel(label, { exact: true }).and(this.page.locator('input, textarea')).fill(text);
  }

  /** Scrolls until `text` is at the top of its screen. */
  async scrollToTop(text: string | RegExp) {
    await this.getText(text).evaluate((element) => element.scrollIntoView());
  }

  async openTab(name: 'Routes' | 'Run' | 'Coach' | 'Settings') {
    await this.root.getByRole('tab', { name }).click();
  }

  /** Presses the button that opens the file picker and picks a file with `content`. */
  async pickFile(buttonName: string | RegExp, fileName: string, content: string | Uint8Array) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    const file = { name: fileName, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
    await (await fileChooser).setFiles(file);
  }
}
