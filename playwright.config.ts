import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const PORT = 8790;
/** The address of a running `npm run dev`. Without it, the dev entry is exported and served. */
const externalBaseUrl = process.env.E2E_BASE_URL;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'output/e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: externalBaseUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--autoplay-policy=no-user-gesture-required'],
    },
  },
  webServer: externalBaseUrl
    ? undefined
    : {
        command: `npm run export --workspace dev && npm run serve --workspace dev -- --port ${PORT}`,
        cwd: __dirname,
        port: PORT,
        timeout: 900_000,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
});
