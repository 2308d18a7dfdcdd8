import AxeBuilder from '@axe-core/playwright';
import { listAssets, listRequests, postRequest } from '@junk-journal/backend-client';
import sharp from 'sharp';
import { PASSWORD } from './support/account';
import { seedPage } from './support/editor';
import { button, expect, test } from './support/fixtures';

test.use({ viewport: { width: 1100, height: 800 }, isMobile: false });

async function signIn(page, { email }) {
  await page.goto('/admin');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
}

test('the admin area turns away an account that is not a curator', async ({ page, account }) => {
  await signIn(page, account);
  await expect(page.getByRole('alert')).toContainText('not a curator');
});

test('a curator uploads, tags, publishes and retires an asset', async ({ page, account }) => {
  await account.makeCurator();
  await signIn(page, account);
  const buffer = await sharp({ create: { width: 60, height: 20, channels: 4, background: 'teal' } })
    .png()
    .toBuffer();
  await page.getByLabel('Pictures').setInputFiles([
    { name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('not a picture') },
    { name: 'zanzibar-strip.png', mimeType: 'image/png', buffer },
  ]);
  await button(page, 'Upload').click();
  await expect(page.getByRole('alert')).toContainText('notes.png: That file is not');
  const listed = async () => (await listAssets(account.backend.request, { q: 'zanzibar' })).items;
  expect(await listed()).toEqual([]);

  const card = page.getByRole('form', { name: 'zanzibar strip' });
  await card.getByLabel('Tags, with commas').fill('Spice, island ');
  await card.getByLabel('Premium').check();
  await button(card, 'Publish').click();
  await expect.poll(listed).toMatchObject([{ tags: ['spice', 'island'], isPremium: true, width: 60 }]);

  const [{ id }] = await listed();
  await page.getByLabel('Search').fill('zanzibar');
  await page.getByLabel('Unpublished and retired').uncheck();
  await button(card, 'Retire').click();
  await expect.poll(listed).toEqual([]);
  expect((await page.request.get(`/api/assets/${id}/file`)).ok()).toBe(true);
});

test('a curator sets the status of a request', async ({ page, account }) => {
  await account.makeCurator();
  const { id, title } = await postRequest(account.backend.request, { title: account.user.id, body: '' });
  await signIn(page, account);
  await button(page, 'Requests').click();
  await page.getByRole('listitem').filter({ hasText: title }).getByLabel('Status').selectOption('planned');
  await expect
    .poll(
      async () =>
        (await listRequests(account.backend.request, {})).items.find((request) => request.id === id).status,
    )
    .toBe('planned');
});

test('no area has an axe finding, or overflows at 320 px with large text', async ({ page, account }) => {
  await account.makeCurator();
  await seedPage(account, []);
  await postRequest(account.backend.request, { title: 'W'.repeat(80), body: '' });
  // Pictures are drawn on first request, which would only slow this down.
  await page.route('**/api/**', (route) =>
    route.request().resourceType() === 'image' ? route.abort() : route.fallback(),
  );
  await page.setViewportSize({ width: 320, height: 640 });
  await signIn(page, account);
  await page.evaluate(() => (document.documentElement.style.fontSize = '150%'));
  for (const [area, colorScheme] of [
    ['Assets', 'light'],
    ['Templates', 'dark'],
    ['Requests', 'light'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await button(page, area).click();
    await expect(page.getByRole('listitem').first()).toBeVisible();
    expect((await new AxeBuilder({ page }).analyze()).violations, area).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth), area).toBe(320);
  }
});
