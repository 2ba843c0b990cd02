import { test as base, expect } from '@playwright/test';
import { AppDriver } from './appDriver';
import { DevPanelDriver } from './devPanelDriver';

interface Fixtures {
  app: AppDriver;
  devPanel: DevPanelDriver;
  /** Console warnings and errors that the test provokes on purpose. */
  expectedConsolePattern: RegExp | null;
  forbidExternalRequests: void;
  forbidConsoleProblems: void;
}

export const test = base.extend<Fixtures>({
  app: ({ page }, runTest) => runTest(new AppDriver(page)),
  devPanel: ({ page }, runTest) => runTest(new DevPanelDriver(page)),

  expectedConsolePattern: [null, { option: true }],

  forbidExternalRequests: [
    async ({ context, baseURL }, runTest) => {
      const externalUrls: string[] = [];
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          externalUrls.push(route.request().url());
          return route.abort();
        },
      );
      await runTest();
      expect(externalUrls, 'requests outside the local server').toEqual([]);
    },
    { auto: true },
  ],

  forbidConsoleProblems: [
    async ({ page, expectedConsolePattern }, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        const isProblem = ['warning', 'error'].includes(message.type());
        if (isProblem && !expectedConsolePattern?.test(message.text())) problems.push(message.text());
      });
      await runTest();
      expect(problems, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
