import {defineConfig} from '@playwright/test';
import which from 'which';

// Not the port of `npm run dev`, so that both can run at once.
const port = process.env.PREVIEW_PORT ?? '8090';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: `build/e2e-${port}`,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-background-networking', '--disable-component-update', '--disable-sync'],
    },
  },
  webServer: {
    command: 'webpack serve --config web/webpack.config.js --no-live-reload',
    env: {PREVIEW_PORT: port},
    url: baseURL,
    timeout: 300_000,
  },
});
