import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.ts',
  outputDir: '../../output/screenshot-failures',
  timeout: 300_000,
  projects: (['dark', 'light'] as const).flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport },
    })),
  ),
});
