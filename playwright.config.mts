import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/chromium';
import {loadEnvironmentFile} from './server/src/core/runProgram';

loadEnvironmentFile();

const DISABLED_CHROMIUM_FEATURES = [
  // Each of these loads a hidden page for every browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The switch replaces Playwright's own, so these repeat its entries that affect pages or the network.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: availableParallelism() > 2 ? 3 : 2,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    // Tests of offline start allow it; elsewhere it would only precache.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
      ],
    },
  },
});
