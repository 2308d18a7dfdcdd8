import { livePagesOf } from '@junk-journal/rules';
import { button, expect } from './fixtures';
import { journalOf } from './journals';
import { centreOf } from './touch';

export const showMode = (page, name) => page.getByRole('tab', { name, exact: true }).click();
export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
export const cell = (page, pageId) => page.locator(`#page-${pageId}`);
export const carried = (page) => page.getByTestId('carried-pages');
export const marker = (page) => page.getByTestId('position-marker');

/** Seeds a journal, and opens it on a new device. */
export async function openJournal({ account, device }, drafts, { mode = 'Spreads', ...options } = {}) {
  const journal = journalOf(account.user.id, 'Lisbon', drafts);
  await account.seed(journal.edits);
  const page = await device(options);
  await page.goto(`/journal/${journal.id}`);
  await expect(
    page.getByText(new RegExp(`^${drafts.length.toLocaleString('en-GB')} (of 30 )?pages?$`)),
  ).toBeVisible();
  await showMode(page, mode);
  return { page, ...journal };
}

/** The ids of the pages that the grid has mounted, in order. */
export const gridOrder = (page) =>
  page.getByTestId('grid-page').evaluateAll((cells) => cells.map(({ id }) => id.replace('page-', '')));

export const expectOrder = (page, pageIds) => expect.poll(() => gridOrder(page)).toEqual(pageIds);

export async function pagesOnServer(account, journalId) {
  const { tables } = (await account.onServer()).snapshot;
  return livePagesOf(tables.journal.get(journalId), tables.page);
}

export const expectOnServer = (account, journalId, pageIds) =>
  expect.poll(async () => (await pagesOnServer(account, journalId)).map(({ id }) => id)).toEqual(pageIds);

/** The centre of something that may still be sliding into place. */
export async function restingCentre(locator) {
  await locator.click({ trial: true });
  return centreOf(locator);
}

export async function liftPage(page, fingers, pageId) {
  await expect(carried(page)).toBeHidden();
  await fingers.down(await restingCentre(cell(page, pageId)));
  await expect(carried(page)).toBeVisible();
}

/** Drags one page to where another lies, by touch. */
export async function dragPage(page, fingers, pageId, ontoId) {
  const onto = await restingCentre(cell(page, ontoId));
  await liftPage(page, fingers, pageId);
  await fingers.moveTo([onto]);
  await fingers.up();
  await expect(carried(page)).toBeHidden();
}

export async function selectPages(page, pageIds) {
  await button(page, 'Select').click();
  for (const id of pageIds) await cell(page, id).click();
}

export const undo = (page) => page.getByTestId('toast').getByRole('button', { name: 'Undo' }).click();

export async function expectPaywallAndReturn(page) {
  await expect(page).toHaveURL(/paywall/);
  await page.goBack();
}
