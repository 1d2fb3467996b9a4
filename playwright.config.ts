import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT } from './scripts/web/chromium';
import { API_URL, PORTS } from './test/e2e/support/addresses';

/** Set it to test an app that is already running, which skips both exports. */
const runningAppUrl = process.env.E2E_APP_URL;
const productionUrl = runningAppUrl ?? `http://127.0.0.1:${PORTS.productionApp}`;
const devUrl = runningAppUrl ?? `http://127.0.0.1:${PORTS.devApp}`;

/** Blank values override a developer's .env, so that tests never reach a real upstream. */
const STAND_IN_UPSTREAMS = {
  AI_BASE_URL: '',
  WEATHER_FORECAST_URL: '',
  WEATHER_ARCHIVE_URL: '',
  RATES_URL: '',
  DEV_ASK_FAILURE: '',
};

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT,
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'production', testIgnore: '*.dev.spec.ts', use: { baseURL: productionUrl } },
    { name: 'dev', testMatch: '*.dev.spec.ts', use: { baseURL: devUrl } },
  ],
  webServer: runningAppUrl
    ? []
    : [
        {
          command: 'tsx dev/api/main.ts',
          url: `${API_URL}/health`,
          env: {
            ...STAND_IN_UPSTREAMS,
            PORT: String(PORTS.api),
            ALLOWED_ORIGINS: `${productionUrl},${devUrl}`,
          },
        },
        { command: 'tsx test/e2e/support/serveApps.ts', url: productionUrl, timeout: 900_000 },
      ],
});
