import { newEmail, PASSWORD } from './support/account';
import { button, expect, test } from './support/fixtures';

async function submit(page, action, email, password = PASSWORD) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await button(page, action).tap();
}

test('a new account opens Library, and a later launch opens Daily', async ({ page }) => {
  await page.goto('/');
  await submit(page, 'Create account', 'not an address');
  await expect(page.getByText('Enter an e-mail address like')).toBeVisible();
  await submit(page, 'Create account', newEmail(), 'short');
  await expect(page.getByText('Use at least 8 characters')).toBeVisible();

  await submit(page, 'Create account', newEmail());
  await expect(page).toHaveURL('/library');
  await page.goto('/');
  await expect(page).toHaveURL('/daily');
});

test('signing in explains a wrong password and forgives case and spaces', async ({ page, account }) => {
  await page.goto('/library');
  await submit(page, 'Sign in', account.email, 'not the password');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await submit(page, 'Sign in', ` ${account.email.toUpperCase()} `);
  await expect(page).toHaveURL('/library');
});

test('the app launches with no network after one sign-in', async ({ device }) => {
  const page = await device({ serviceWorkers: 'allow' });
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, { timeout: 90_000 });
  await page.context().setOffline(true);
  await page.goto('/library');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});
