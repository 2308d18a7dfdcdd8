import { PASSWORD } from './support/account';
import { button, expect, test } from './support/fixtures';
import { mailTo } from './support/mailbox';

test('a mailed code sets a new password and signs other devices out', async ({ page, account, device }) => {
  const other = await device();
  await other.goto('/');
  await page.goto('/');
  await page.getByLabel('E-mail').fill(account.email);
  await button(page, 'Forgot your login?').tap();
  await button(page, 'Send code').tap();
  await expect.poll(() => mailTo(account.email)).toMatch(/code is \d{6}/);

  await page.getByLabel('Code', { exact: true }).fill(/code is (\d{6})/.exec(await mailTo(account.email))[1]);
  await page.getByLabel('New password').fill(`not ${PASSWORD}`);
  await button(page, 'Save and sign in').tap();
  await expect(page).toHaveURL('/library');

  await other.reload();
  await expect(other.getByText('Please sign in again. Your work is safe on this device.')).toBeVisible();
});
