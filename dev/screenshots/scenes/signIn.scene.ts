import type { Page } from '@playwright/test';

import { expect, scene } from '../fixtures';

/** These refusals need other agencies or dozens of failed attempts, so the response is scripted. */
function refuseNextLogin(page: Page, status: number, code: string) {
  const response = { status, json: { code }, headers: { 'Access-Control-Allow-Origin': '*' } };
  return page.route('**/auth/login', (route) => route.fulfill(response), { times: 1 });
}

scene('sign in', async ({ page, driver, device, capture }) => {
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture('sign-in', { isMainScreen: true });

  await page.getByRole('button', { name: 'Sign in' }).click();
  await capture('sign-in-validation');

  await driver.submitCredentials('not the password');
  await expect(page.getByText('Wrong credentials')).toBeVisible();
  await capture('sign-in-wrong-credentials');

  await device.setNetworkMode('slow');
  await driver.submitCredentials('not the password');
  await capture('sign-in-submitting', { settleMs: 200 });

  await device.setNetworkMode('offline');
  await driver.submitCredentials('not the password');
  await expect(page.getByText('Connect to sign in')).toBeVisible();
  await capture('sign-in-offline');
  await device.setNetworkMode('online');

  const refusals = { account_disabled: 403, too_many_attempts: 429, agency_code_required: 409 };
  for (const [code, status] of Object.entries(refusals)) {
    await refuseNextLogin(page, status, code);
    await driver.submitCredentials('any password');
    await capture(`sign-in-${code.replaceAll('_', '-')}`);
  }
});

scene('set password', async ({ page, driver, account, capture }) => {
  await driver.submitCredentials(account.temporaryPassword);
  await page.getByRole('textbox', { name: 'New password' }).fill('harbour road 1204');
  await capture('set-password', { isMainScreen: true });

  await page.getByRole('textbox', { name: 'Repeat password' }).fill('harbour road');
  await page.getByRole('button', { name: 'Save password' }).click();
  await capture('set-password-mismatch');
});
