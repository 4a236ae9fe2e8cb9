import { defineConfig } from '@playwright/test';
import which from 'which';
import { getEmulatorVariables, getPorts, getStackUrls } from './dev/stack/addresses';

Object.assign(process.env, getEmulatorVariables(getPorts()));

const urls = getStackUrls();

export default defineConfig({
  outputDir: 'output/test-results',
  // The tests share one stand-in server, whose faults affect every user.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: 'list',
  projects: [
    { name: 'acceptance', testDir: 'tests/acceptance' },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 400_000 },
    { name: 'timings', testDir: 'tests/timings', timeout: 600_000 },
  ],
  use: {
    baseURL: urls.app,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      // Without either, Playwright uses the browser that `npx playwright install chromium` installs.
      executablePath:
        process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? undefined,
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  webServer: {
    command: 'npm run dev -- --test',
    url: `${urls.standIn}/control/ready`,
    reuseExistingServer: true,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
  },
});
