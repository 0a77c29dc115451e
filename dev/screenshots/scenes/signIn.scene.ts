import { expect, scene } from '../fixtures';

scene('sign in', async ({ page, capture }) => {
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture('sign-in', { isMainScreen: true });
});
