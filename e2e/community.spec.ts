import { postRequest, setVote } from '@junk-journal/backend-client';
import { createAccount } from './support/account';
import { button, expect, test } from './support/fixtures';

test(
  'check 11: a vote makes 7 into 8, and an unvote makes it 7',
  { tag: '@acceptance' },
  async ({ account, device }) => {
    const title = `Envelopes that open ${account.user.id}`;
    const { id } = await postRequest(account.backend.request, { title, body: '' });
    for (let votes = 0; votes < 7; votes++) await setVote((await createAccount()).backend.request, id, true);

    const page = await device();
    await page.goto('/community');
    const request = page.getByTestId('feature-request').filter({ hasText: title });
    await expect(request.getByTestId('vote-count')).toHaveText('7');
    await request.getByRole('switch').tap();
    await expect(request.getByTestId('vote-count')).toHaveText('8');
    await request.getByRole('switch').tap();
    await expect(request.getByTestId('vote-count')).toHaveText('7');
  },
);

test('the Request form checks its title, keeps its words and posts them as text', async ({
  account,
  device,
}) => {
  const page = await device();
  await page.goto('/community');
  await button(page, 'Request').tap();
  await page.getByLabel('Title').fill('Hi');
  await page.getByLabel('Details').fill('<b>Bold</b> ideas');
  await button(page, 'Post request').tap();
  await expect(page.getByText('Use at least 5 characters')).toBeVisible();

  await button(page, 'Close').tap();
  await button(page, 'Request').tap();
  await page.getByLabel('Title').fill(account.user.id);
  await button(page, 'Post request').tap();
  await expect(page.getByTestId('feature-request').filter({ hasText: account.user.id })).toContainText(
    '<b>Bold</b> ideasOpen',
  );
});
