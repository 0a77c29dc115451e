import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'scenes',
  testMatch: '*.scene.ts',
  outputDir: `${process.env.SCREENSHOT_DIRECTORY}/failures`,
  timeout: 600_000,
  use: { deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE) },
});
