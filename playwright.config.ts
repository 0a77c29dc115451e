import { defineConfig } from '@playwright/test';
import path from 'node:path';
import which from 'which';

import { DEVICE_MODELS } from './dev/preview/device/deviceModels';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

const { width, height } = DEVICE_MODELS.phone;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: path.join(__dirname, 'e2e/support/globalSetup.ts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width, height },
    // Not the demo agency's zone, so that a time shown in the device's zone fails a test.
    timezoneId: 'Asia/Kolkata',
    // Without a GPU, an animated map takes a whole core for each page.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // The map needs WebGL on machines without a GPU.
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
});
