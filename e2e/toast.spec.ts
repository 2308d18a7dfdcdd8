import { button, expect, test } from './support/fixtures';
import { restingCentre } from './support/journal-view';
import { fingersOn } from './support/touch';

test('a toast goes even when a finger is on it as its time runs out', async ({ device }) => {
  const page = await device();
  await page.clock.install();
  await page.goto('/settings');
  await button(page, 'Restore purchase').tap();
  const toast = page.getByTestId('toast');
  const fingers = await fingersOn(page);
  await fingers.down(await restingCentre(toast));
  await page.clock.fastForward(10_000);
  await fingers.up();
  await expect(toast).toBeHidden();
});
