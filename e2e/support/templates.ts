import { builtInTemplate, templateIdOf } from '@junk-journal/catalogue';
import { savedElements } from './editor';
import { button } from './fixtures';

export const designOf = (slug) => builtInTemplate(templateIdOf(slug));
export const dialog = (page, name) => page.getByRole('dialog', { name, exact: true });
export const tile = (page, name) =>
  page.getByTestId('template-tile').and(button(page, name)).filter({ visible: true });

/** The words on a page, as the server has it. Use it in `expect.poll`. */
export const savedWords = async (account, pageId) =>
  (await savedElements(account, pageId)).flatMap(({ payload }) => payload.text || []);

export async function openPicker(page) {
  await button(page, 'Add page').first().tap();
  await page.getByRole('tab', { name: 'Template' }).tap();
}

/** In the picker: searches for a template and opens it large. */
export async function findTemplate(page, title) {
  await page.getByLabel('Search templates').fill(title);
  await tile(page, title).tap();
}

/** From a large preview to the pages being added. */
export async function addChosen(page, action = 'Add page') {
  await button(page, 'Use this template').tap();
  await button(dialog(page, 'Add pages'), action).tap();
}
