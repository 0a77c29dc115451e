import type { Page } from '@playwright/test';

import { getButton, getField } from './support/controls';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'harbour road 1204';

async function submitNewPassword(page: Page, password: string, repeatedPassword = password) {
  await getField(page, 'New password').fill(password);
  await getField(page, 'Repeat password').fill(repeatedPassword);
  await getButton(page, 'Save password').click();
}

test('acceptance check 1: there is no sign-up, and wrong credentials are refused', async ({
  page,
  driver,
}) => {
  await expect(page.getByText('Accounts are issued by your agency.')).toBeVisible();
  await expect(page.getByText(/sign up|register|create/i)).toHaveCount(0);

  await driver.submitCredentials('not the password');

  await expect(page.getByRole('alert')).toContainText('Wrong credentials');
});

test('a disabled account is told so', async ({ page, driver, account, runAdmin }) => {
  await runAdmin('disable-user', '--employee-id', account.employeeId);

  await driver.submitCredentials(account.temporaryPassword);

  await expect(page.getByRole('alert')).toContainText('Account disabled');
});

test('signing in offline asks for a connection', async ({ page, driver, account, device }) => {
  await device.setNetworkMode('offline');

  await driver.submitCredentials(account.temporaryPassword);

  await expect(page.getByRole('alert')).toContainText('Connect to sign in');
});

test.describe('with a temporary password', () => {
  test.beforeEach(({ driver, account }) => driver.submitCredentials(account.temporaryPassword));

  test('setting a password leads to Start shift', async ({ page }) => {
    await submitNewPassword(page, NEW_PASSWORD);

    await expect(page.getByRole('heading', { name: 'Start shift' })).toBeVisible();
  });

  test('a mistyped repetition is shown beside its field', async ({ page }) => {
    await submitNewPassword(page, NEW_PASSWORD, `${NEW_PASSWORD}x`);

    await expect(page.getByRole('alert')).toHaveText('The passwords don’t match');
  });

  test('the temporary password cannot be kept', async ({ page, account }) => {
    await submitNewPassword(page, account.temporaryPassword);

    await expect(page.getByRole('alert')).toContainText('Choose a different password');
  });
});
