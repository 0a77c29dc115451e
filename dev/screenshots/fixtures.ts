import path from 'node:path';

import { DEVICE_MODELS, type DeviceModelName } from '@/dev/preview/device/deviceModels';
import { test } from '@/e2e/support/fixtures';

interface CaptureOptions {
  /** Also captures the small phone with the largest text, phone landscape and the tablet. */
  isMainScreen?: boolean;
  /** Runs before each image, to enter a state that ends by itself, such as an undo bar. */
  prepareState?(): Promise<unknown>;
  /** The time that animations get before each image. */
  settleMs?: number;
}

interface Variant {
  modelName: DeviceModelName;
  theme: 'day' | 'night';
}

const DEFAULT_VARIANT: Variant = { modelName: 'phone', theme: 'day' };
const PHONE_VARIANTS: Variant[] = [DEFAULT_VARIANT, { modelName: 'phone', theme: 'night' }];
const MAIN_SCREEN_VARIANTS: Variant[] = [
  ...PHONE_VARIANTS,
  { modelName: 'small', theme: 'day' },
  { modelName: 'landscape', theme: 'day' },
  { modelName: 'tablet', theme: 'day' },
];
const DEFAULT_SETTLE_MS = 600;

/**
 * A scene is a Playwright test with the end-to-end fixtures and `capture`, which writes the current
 * screen as NAME.MODEL.THEME.png in each variant and then returns to the phone by day.
 */
export const scene = test.extend<{
  capture(name: string, options?: CaptureOptions): Promise<void>;
}>({
  async capture({ page, device }, provide) {
    async function applyVariant({ modelName, theme }: Variant): Promise<void> {
      const { width, height } = DEVICE_MODELS[modelName];
      const textSize = modelName === 'small' ? 'largest' : 'standard';
      await page.setViewportSize({ width, height });
      await device.updatePreferences({ themeMode: theme, textSize });
    }

    await provide(async (name, options = {}) => {
      for (const variant of options.isMainScreen ? MAIN_SCREEN_VARIANTS : PHONE_VARIANTS) {
        await applyVariant(variant);
        await options.prepareState?.();
        await page.waitForTimeout(options.settleMs ?? DEFAULT_SETTLE_MS);
        await page.locator('[data-map-loading]').waitFor({ state: 'hidden' });
        const fileName = `${name}.${variant.modelName}.${variant.theme}.png`;
        await page.screenshot({ path: path.join(process.env.SCREENSHOT_DIRECTORY!, fileName) });
      }
      await applyVariant(DEFAULT_VARIANT);
    });
  },
});

export { expect } from '@/e2e/support/fixtures';
