import { button, expect, test } from './support/fixtures';
import { restingCentre } from './support/journal-view';
import { blankPages, journalOf } from './support/journals';
import { fingersOn } from './support/touch';

test('a toast goes even when a finger is on it as its time runs out', async ({ account, device }) => {
  await account.seed(journalOf(account.user.id, 'Porto', blankPages(1)).edits);
  const page = await device();
  await page.clock.install();
  await page.goto('/library');
  await button(page, 'Options for Porto').tap();
  await button(page, 'Duplicate').tap();
  const toast = page.getByTestId('toast');
  const fingers = await fingersOn(page);
  await fingers.down(await restingCentre(button(toast, 'Undo')));
  await page.clock.fastForward(10_000);
  await expect(toast).toBeHidden();
});
