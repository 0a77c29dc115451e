import type { Page } from '@playwright/test';

/** Puts the pointer down on SOS and leaves it there; `page.mouse.up()` releases it. */
export async function pressSos(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'SOS' }).hover();
  await page.mouse.down();
}

export async function sendSosByTap(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'SOS' }).click();
  await page.getByRole('button', { name: 'Send alert' }).click();
}
