import { test as base, expect } from '@playwright/test';
import { AppDriver } from './appDriver';
import { DevPanelDriver } from './devPanelDriver';

interface Fixtures {
  app: AppDriver;
  devPanel: DevPanelDriver;
  forbidExternalRequests: void;
  forbidConsoleProblems: void;
}

export const test = base.extend<Fixtures>({
  app: ({ page }, runTest) => runTest(new AppDriver(page)),
  devPanel: ({ page }, runTest) => runTest(new DevPanelDriver(page)),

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
    async ({ page }, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (['warning', 'error'].includes(message.type())) problems.push(message.text());
      });
      await runTest();
      expect(problems, 'console warnings and errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
