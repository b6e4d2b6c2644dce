import { locateChromium } from '@kitesurf/kit/web-export';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { launchOptions: locateChromium(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
});
