import { DEFAULT_PAPER } from '@junk-journal/rules';
import { openEditor, savedElements, seedPage } from './editor';
import { button } from './fixtures';

/** Opens the first page of a new journal in the editor. `saved` reads that page as the server has it. */
export async function openPanels(
  { account, device },
  { contents = [], background = DEFAULT_PAPER, pageCount = 1, profile } = {},
) {
  const { pageId, journalId } = await seedPage(account, contents, { background });
  const pageIds = [pageId];
  while (pageIds.length < pageCount) pageIds.push((await seedPage(account, [], { journalId })).pageId);
  const page = await device(profile);
  await openEditor(page, pageId);
  const saved = {
    elements: (id = pageId) => savedElements(account, id),
    payloads: async () => (await saved.elements()).map(({ payload }) => payload),
    paper: async () => (await account.onServer()).snapshot.tables.page.get(pageId).background,
  };
  return { page, pageIds, saved };
}

export const radio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const slider = (page, name) => page.getByRole('slider', { name, exact: true });

export async function tapAll(page, ...names) {
  for (const name of names) await button(page, name).tap();
}

/** Selects an element by its row in Layers, counted from the top. */
export async function selectLayer(page, row = 0) {
  await button(page, 'Layers').tap();
  const layer = page.getByTestId('layer-row').nth(row);
  if (!(await layer.isChecked())) await layer.tap();
  await button(page, 'Close').tap();
}

/** Answers the file dialog that the last of these buttons opens. */
export async function choosePhotos(page, files, taps = ['Image', 'Choose from gallery']) {
  const dialog = page.waitForEvent('filechooser');
  await tapAll(page, ...taps);
  await (await dialog).setFiles(files);
}
