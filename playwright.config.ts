import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

const port = Number(process.env.E2E_PORT ?? 5183);

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.flow.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  // The development server, so that React's warnings count as console errors.
  webServer: {
    // With an old cache, Vite meets a new import only in the middle of a flow.
    command: `npm run dev -- --mode test --force --port ${port} --strictPort`,
    port,
  },
});
