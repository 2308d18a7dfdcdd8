import { randomUUID } from 'node:crypto';
import type { Background, ElementContent, PageElement } from '@junk-journal/records';
import {
  adding,
  addingPage,
  colourCover,
  DEFAULT_PAPER,
  freshElement,
  freshJournal,
  freshPage,
  Z_STEP,
} from '@junk-journal/rules';
import { expect, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';
import type { createAccount } from './account';
import { button } from './fixtures';

interface Fixtures {
  account: Awaited<ReturnType<typeof createAccount>>;
  device: (options?: BrowserContextOptions) => Promise<Page>;
}

interface Setting {
  contents?: (ElementContent & Partial<PageElement>)[];
  background?: Background;
  pageCount?: number;
  profile?: BrowserContextOptions;
}

/** Opens the first page of a new journal in the editor. `saved` reads that page as the server has it. */
export async function openPanels({ account, device }: Fixtures, setting: Setting = {}) {
  const { contents = [], background = DEFAULT_PAPER, pageCount = 1, profile } = setting;
  const journal = freshJournal({
    id: randomUUID(),
    ownerId: account.user.id,
    title: 'Lisbon',
    ...colourCover('#c4673f'),
  });
  const pageId = randomUUID();
  const pageIds = [pageId, ...Array.from({ length: pageCount - 1 }, () => randomUUID())];
  await account.seed([
    adding('journal', journal),
    ...pageIds.map((id) => addingPage(freshPage({ id, journalId: journal.id, background }), 'end')),
    ...contents.map((content, at) =>
      adding('element', freshElement(content, { id: randomUUID(), pageId, z: at * Z_STEP, ...content })),
    ),
  ]);
  const page = await device(profile);
  await page.goto(`/page/${pageId}`);
  await expect(page.getByRole('heading', { name: 'Page 1' })).toBeVisible();
  const saved = {
    elements: async (id: string = pageId) => (await account.onServer()).readElements(id),
    payloads: async () => (await saved.elements()).map(({ payload }) => payload),
    paper: async () => (await account.onServer()).snapshot.tables.page.get(pageId)?.background,
  };
  return { page, pageIds, saved };
}

export const radio = (scope: Page | Locator, name: string) => scope.getByRole('radio', { name, exact: true });
export const slider = (page: Page, name: string) => page.getByRole('slider', { name, exact: true });

export async function tapAll(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await button(page, name).tap();
}

/** Selects an element by its row in Layers, counted from the top. */
export async function selectLayer(page: Page, row = 0): Promise<void> {
  await button(page, 'Layers').tap();
  const layer = page.getByTestId('layer-row').nth(row);
  if (!(await layer.isChecked())) await layer.tap();
  await button(page, 'Close').tap();
}

export interface Upload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Answers the file dialog that the last of these buttons opens. */
export async function choosePhotos(
  page: Page,
  files: Upload[],
  taps = ['Image', 'Choose from gallery'],
): Promise<void> {
  const dialog = page.waitForEvent('filechooser');
  await tapAll(page, ...taps);
  await (await dialog).setFiles(files);
}
