import { button, expect, test } from './support/fixtures';
import { stopClock } from './support/clock';
import { restingCentre } from './support/journal-view';
import { blankPages, journalOf } from './support/journals';
import { fingersOn } from './support/touch';

test('a toast goes even when a finger is on it as its time runs out', async ({ account, device }) => {
  await account.seed(journalOf(account.user.id, 'Porto', blankPages(1)).edits);
  const page = await device({ toastsExpire: true });
  await page.clock.install();
  await page.goto('/library');
  await button(page, 'Options for Porto').tap();
  // Time stands still, so that the toast cannot go before the finger is on it.
  await stopClock(page);
  await button(page, 'Duplicate').tap();
  await page.clock.runFor(1000);
  const toast = page.getByTestId('toast');
  const fingers = await fingersOn(page);
  await fingers.down(await restingCentre(button(toast, 'Undo')));
  await page.clock.fastForward(10_000);
  await expect(toast).toBeHidden();
});
