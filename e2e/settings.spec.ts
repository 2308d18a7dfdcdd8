import { PASSWORD } from './support/account';
import { button, expect, test } from './support/fixtures';

const storedRowCount = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    let rows = 0;
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const table of database.objectStoreNames)
        rows += await done(database.transaction(table).objectStore(table).count());
      database.close();
    }
    return rows;
  });

test('signing out warns of unsent work, which is sent after the next sign-in', async ({
  account,
  device,
}) => {
  const page = await device();
  await account.failWith('500', '/api/sync');
  await page.goto('/settings');
  await button(page, 'Sign out').tap();
  await button(page, 'Sign out anyway').tap();
  await page.getByLabel('E-mail').fill(account.email);
  await page.getByLabel('Password').fill(PASSWORD);
  await account.failWith(null);
  expect((await account.onServer()).snapshot.tables.page.size).toBe(0);

  await button(page, 'Sign in').tap();
  await expect.poll(async () => (await account.onServer()).snapshot.tables.page.size).toBe(1);
});

test('deleting the account asks for the password, and clears the server and the device', async ({
  account,
  device,
}) => {
  const page = await device();
  await page.goto('/settings');
  await button(page, 'Delete account').tap();
  await page.getByLabel('Password').fill('not it');
  await button(page, 'Delete for good').tap();
  await expect(page.getByText('The password is wrong')).toBeVisible();
  expect(await storedRowCount(page)).toBeGreaterThan(0);

  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Delete for good').tap();
  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  expect(await storedRowCount(page)).toBe(0);
  await expect(account.backend.signIn({ email: account.email, password: PASSWORD })).rejects.toThrow('wrong');
});

test('the chosen appearance outlasts a relaunch, and the credits are there', async ({ device }) => {
  const page = await device();
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(241, 245, 249)');
  await button(page, 'Credits').tap();
  await expect(page.getByText('Noto Emoji', { exact: true })).toBeVisible();
});
