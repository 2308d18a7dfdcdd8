import { button, expect, test } from './support/fixtures';

const isPremium = async (account) => (await account.backend.pull(0)).user.isPremium;

test(
  'check 12: a declined card fails, and premium items stay locked',
  { tag: '@acceptance' },
  async ({ account, device }) => {
    const page = await device();
    await page.goto('/daily');
    await page.getByTestId('today-page').tap();
    await button(page, 'Draw').tap();
    const chalk = page.getByRole('radio', { name: /Chalk/ });
    await chalk.tap();
    await page.getByRole('radio', { name: 'Declined card' }).tap();
    await button(page, 'Get Premium').tap();
    await expect(page.getByRole('alert')).toContainText('failed');
    expect(await isPremium(account)).toBe(false);

    await button(page, 'Back').tap();
    await chalk.tap();
    await button(page, 'Get Premium').tap();
    await expect(page.getByText('Success! Premium is yours.')).toBeVisible();
    await button(page, 'Carry on').tap();
    await expect(chalk).toBeChecked();
  },
);

test('a receipt that could not be verified is kept and tried again', async ({ account, device }) => {
  const page = await device();
  await account.failWith('500', '/api/subscription/verify');
  await page.goto('/paywall');
  await button(page, 'Get Premium').tap();
  await expect(page.getByRole('alert')).toContainText('receipt is kept');
  expect(await isPremium(account)).toBe(false);

  await account.failWith(null);
  await page.goto('/settings');
  await expect(page.getByText(/^Until /)).toBeVisible();
  await button(page, 'Restore purchase').tap();
  await expect(page.getByText('Premium is active.')).toBeVisible();
});

test('the Paywall and Community say when they are offline, and recover', async ({ device }) => {
  const page = await device();
  await page.goto('/settings');
  for (const [entry, recovered] of [
    ['See Premium', 'Get Premium'],
    [/^Community/, 'Request'],
  ]) {
    await button(page, entry).waitFor();
    await page.context().setOffline(true);
    await button(page, entry).tap();
    await expect(page.getByText('Offline — try again')).toBeVisible();
    await page.context().setOffline(false);
    await expect(page.getByText('Offline — try again')).toBeHidden();
    await expect(button(page, recovered)).toBeVisible();
    await button(page, 'Back').tap();
  }
});
