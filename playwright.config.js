const { execSync } = require('node:child_process');
const { availableParallelism } = require('node:os');

const { defineConfig } = require('@playwright/test');

const { API_PORT, APP_PORT, APP_URL, DATABASE_URL } = require('./e2e/support/addresses');

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

// All workers share one server process.
const MAX_WORKER_COUNT = 4;
// Ends a step that hangs. The other workers' load can make a step several times slower.
const STEP_TIMEOUT_MS = 60_000;

// Chromium reads only the last --disable-features, so this repeats those of Playwright's own
// that affect a page or contact a server.
const DISABLED_FEATURES = [
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'AimEnabled',
  'ThirdPartyStoragePartitioning',
  // The address bar's popups take a CPU second in each browser context, even a headless one.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

module.exports = defineConfig({
  timeout: 240_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  globalSetup: './e2e/support/globalSetup.mjs',
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  use: {
    baseURL: APP_URL,
    actionTimeout: STEP_TIMEOUT_MS,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    // Otherwise Metro compresses the whole bundle again for each page load.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    launchOptions: {
      executablePath: chromiumPath,
      args: [`--disable-features=${DISABLED_FEATURES.join(',')}`],
    },
  },
  webServer: {
    // Periodic jobs would add notifications at arbitrary points in a test.
    command: 'npm run dev -- --recreate --no-scheduler',
    url: APP_URL,
    env: { API_PORT, APP_PORT, DATABASE_URL },
    timeout: 240_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGINT', timeout: 5000 },
  },
});
