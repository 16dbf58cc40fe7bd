import {defineConfig} from '@playwright/test';
import which from 'which';
import {inboxCommand, PREVIEW_COMMAND} from './dev/commands.js';
import {LOOPBACK} from './dev/ports.js';
import {JOURNEY_PORTS} from './test/e2e/ports.js';

const port = String(JOURNEY_PORTS.preview);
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
  globalSetup: './test/e2e/globalSetup.js',
  webServer: [
    {command: `${PREVIEW_COMMAND} --no-live-reload`, env: {PREVIEW_PORT: port}, url: baseURL, timeout: 300_000},
    {command: inboxCommand(JOURNEY_PORTS), url: `http://${LOOPBACK}:${JOURNEY_PORTS.inbox}/healthz`},
  ],
});
