import { randomUUID } from 'node:crypto';
import { liveRecords } from '@junk-journal/device-store';
import { dayPageId } from '@junk-journal/rules';
import sharp from 'sharp';
import { createAccount, PASSWORD } from './support/account';
import {
  editorReady,
  expectColour,
  openEditor,
  picture,
  savedElements,
  seedPage,
  shape,
  tapPage,
  uploadPicture,
  words,
} from './support/editor';
import { button, expect, openTab, test } from './support/fixtures';
import { expectPaywallAndReturn, openJournal, pagesOnServer } from './support/journal-view';
import { blankPages } from './support/journals';
import { radio, tapAll } from './support/panels';
import { addChosen, designOf, dialog, findTemplate, openPicker, savedWords, tile } from './support/templates';

const tag = '@templates';
const RED = '#dd3333';
const RED_PHOTO = `<rect width="100" height="100" fill="${RED}"/>`;
const DAILY_LOG = designOf('daily-log').content.pages[0].elements;

const pageCount = async (account, journalId) => (await pagesOnServer(account, journalId)).length;
const shownPicture = (page) =>
  page
    .getByRole('img', { name: /^Preview of/ })
    .getByTestId('template-page')
    .first()
    .locator('img');

async function openedOn(device, moment) {
  const page = await device();
  await page.clock.install({ time: new Date(moment) });
  return page;
}

test(
  'check 9: an imported template is edited as a copy in Library, and its preview stays',
  { tag: [tag, '@acceptance'] },
  async ({ account, device }) => {
    const page = await device();
    await page.goto('/collection');
    await radio(page, 'Journals').tap();
    await tile(page, 'Recipe book, journal').tap();
    const pixels = () =>
      shownPicture(page).evaluate(async ({ src }) =>
        new Uint8Array(await (await fetch(src)).arrayBuffer()).join(),
      );
    const before = await pixels();
    const address = page.url();

    await button(page, 'Import').tap();
    await expect(page).toHaveURL(/journal/);
    const [first] = await pagesOnServer(account, page.url().split('/').at(-1));
    await openEditor(page, first.id);
    await button(page, 'Text').tap();
    await page.getByTestId('text-entry').fill('Plum cake');
    await button(page, 'Done').tap();
    await expect.poll(() => savedWords(account, first.id)).toContain('Plum cake');

    await page.goto(address);
    expect(await pixels()).toBe(before);
    await page.goto('/library');
    await expect(button(page, /^Recipe book/).first()).toBeVisible();
  },
);

test(
  'on the 10th and offline, pages are made for the 7th on, and keep their dates',
  { tag },
  async ({ account, device }) => {
    const clocked = () => openedOn(device, '2026-03-10T12:00:00Z');
    const { page, id } = await openJournal({ account, device: clocked }, blankPages(1));
    await page.route('**/api/**', (route) => route.abort());
    await openPicker(page);
    await page.getByLabel('Search templates').fill('year in pixels');
    await tile(page, /Premium$/)
      .first()
      .tap();
    await button(page, 'Unlock with Premium').tap();
    await expectPaywallAndReturn(page);
    await button(page, 'Close').last().tap();

    await findTemplate(page, 'Daily log');
    await tapAll(
      page,
      'Save',
      /^Tuesday,? 10 March$/,
      /^Saturday,? 7 March 2026$/,
      'Use this template',
      'Change template',
    );
    for (const shelf of ['Saved', 'Recent']) {
      await radio(page, shelf).tap();
      await expect(page.getByTestId('template-tile')).toHaveText(/Daily log/);
      await expect(tile(page, 'Daily log').locator('img')).toBeVisible();
    }
    await button(dialog(page, 'Choose a template'), 'Close').tap();
    await tapAll(page, 'How many: more', 'Add 2 pages');

    await page.clock.setSystemTime(new Date('2026-04-20T12:00:00Z'));
    await page.unroute('**/api/**');
    await page.reload();
    await expect.poll(() => pageCount(account, id)).toBe(3);
    const [, seventh, eighth] = await pagesOnServer(account, id);
    await expect
      .poll(() => savedWords(account, seventh.id))
      .toEqual(expect.arrayContaining(['7', 'Saturday', 'March 2026']));
    await expect.poll(() => savedWords(account, eighth.id)).toEqual(expect.arrayContaining(['8', 'Sunday']));
  },
);

test(
  'a template goes under a page as one step, and its boxes, prompts and slots are filled by tapping',
  { tag },
  async ({ account, device }) => {
    const { pageId, elements } = await seedPage(account, [
      shape({ width: 80, height: 80 }, { x: 900, y: 1300 }),
    ]);
    const saved = () => savedElements(account, pageId);
    const page = await device();
    await openEditor(page, pageId);
    const putUnder = async (title) => {
      await tapAll(page, 'Page menu', 'Put a template under this page');
      await findTemplate(page, title);
      await button(page, 'Use this template').tap();
      await editorReady(page);
    };

    await putUnder('One photo, a few lines');
    const slot = designOf('photo-diary').content.pages[0].elements.find(
      ({ kind, payload }) => kind === 'image' && !payload.assetId,
    );
    const chooser = page.waitForEvent('filechooser');
    await tapPage(page, slot.x, slot.y);
    const buffer = await sharp({ create: { width: 300, height: 100, channels: 3, background: RED } })
      .png()
      .toBuffer();
    await (await chooser).setFiles({ name: 'red.png', mimeType: 'image/png', buffer });
    await expectColour(page, slot.x, slot.y - 200, RED);
    await tapAll(page, 'Undo', 'Undo');
    await expect(button(page, 'Undo')).toBeDisabled();
    await expectColour(page, slot.x, slot.y, '#ffffff');

    await putUnder('Daily log');
    const boxes = DAILY_LOG.find(({ payload }) => payload.grid?.mark);
    const prompt = DAILY_LOG.find(({ payload }) => payload.prompt === 'What happened today?');
    await tapPage(page, boxes.x, boxes.y - boxes.payload.height / 2 + 20);
    await tapPage(page, prompt.x, prompt.y);
    await page.getByTestId('text-entry').fill('Rain all day');
    await button(page, 'Finish').tap();
    await expect.poll(() => savedWords(account, pageId)).toContain('Rain all day');
    expect((await saved()).flatMap(({ ticks }) => ticks)).toEqual(['0']);
    expect((await saved()).map(({ id }) => id).slice(DAILY_LOG.length)).toEqual([elements[0].id]);
  },
);

test(
  'an own template outlives its source and an edited copy, and is managed from another device',
  { tag },
  async ({ account, device }) => {
    const imageKey = await uploadPicture(account, RED_PHOTO);
    const source = await seedPage(account, [
      picture({ imageKey }, { y: 1100 }),
      words('Dear diary', {}, { y: 200 }),
    ]);
    const ownTemplates = async () => liveRecords((await account.onServer()).snapshot.tables.ownTemplate);
    const page = await openedOn(device, '2026-03-10T12:00:00Z');
    await openEditor(page, source.pageId);
    await tapAll(page, 'Text', 'Date');
    await radio(page, '10 March 2026').tap();
    await tapAll(page, 'Page menu', 'Save as template', 'Save template');
    await expect(page.getByText('Give it a title')).toBeVisible();
    await page.getByLabel('Title').fill('Letter');
    await radio(page, 'Keep photos').tap();
    await button(page, 'Save template').tap();
    await expect.poll(ownTemplates).toMatchObject([{ title: 'Letter', elementCount: 3 }]);

    const other = await openedOn(device, '2026-03-10T12:00:00Z');
    await other.goto(`/journal/${source.journalId}`);
    await openPicker(other);
    await findTemplate(other, 'Letter');
    await tapAll(other, 'Template options', 'Rename');
    await other.getByLabel('Title').fill('Post');
    await tapAll(other, 'Rename', 'Template options', 'Duplicate');
    await radio(other, 'Mine').tap();
    await tile(other, 'Post copy').tap();
    await tapAll(other, 'Template options', 'Delete');
    await tile(other, 'Post').tap();
    await tapAll(other, 'Next day', 'Use this template', 'How many: more', 'Add 2 pages');
    await expect.poll(() => pageCount(account, source.journalId)).toBe(3);
    const [original, edited, untouched] = await pagesOnServer(account, source.journalId);

    await openEditor(page, edited.id);
    await tapPage(page, 540, 1100);
    await button(page, 'Delete').tap();
    await expect.poll(() => savedElements(account, edited.id)).toHaveLength(2);
    await account.seed([{ entity: 'page', before: original, after: null }]);
    const [template, ...others] = await ownTemplates();
    expect([template.title, others]).toEqual(['Post', []]);
    expect((await savedElements(account, template.id))[0].payload.imageKey).toBe(imageKey);
    expect(await savedWords(account, untouched.id)).toEqual(['Dear diary', '12 March 2026']);
    await openEditor(page, untouched.id);
    await expectColour(page, 540, 1100, RED);

    await page.goto(`/journal/${source.journalId}`);
    await tapAll(page, 'Options for Page 2', 'Save as template');
    await radio(page, 'Make prompts').tap();
    await radio(page, 'Replace “Post”').tap();
    await button(page, 'Replace template').tap();
    const emptied = async () =>
      (await savedElements(account, template.id)).map(
        ({ payload }) => payload.imageKey ?? payload.prompt ?? payload.dateField?.format ?? 'slot',
      );
    await expect.poll(emptied).toEqual(['slot', 'Dear diary', 'date']);
  },
);

test(
  'two devices that start a day offline from its weekday’s template end with one set, which is no content',
  { tag },
  async ({ account, device }) => {
    const dayId = (date) => dayPageId(account.user.id, date);
    const phone = await openedOn(device, '2026-03-10T12:00:00Z');
    await phone.goto('/daily');
    await button(phone, /^Daily template/).tap();
    await button(phone, 'All days: Blank').tap();
    await findTemplate(phone, 'Rapid log');
    await tapAll(phone, 'Use this template', 'Change today');
    await expect.poll(() => savedWords(account, dayId('2026-03-10'))).toContain('10 Mar');
    await phone.reload();
    await button(phone, /^Daily template/).tap();
    await radio(phone, 'By weekday').tap();
    await button(phone, 'Wednesday: Rapid log').tap();
    await findTemplate(phone, 'Daily log');
    await tapAll(phone, 'Use this template', 'Close');

    const tablet = await openedOn(device, '2026-03-10T12:00:00Z');
    await tablet.goto('/settings');
    await expect(async () => {
      await tablet.reload();
      await expect(tablet.getByText('By weekday')).toBeVisible({ timeout: 10_000 });
    }).toPass();
    for (const page of [phone, tablet]) {
      await page.route('**/api/**', (route) => route.abort());
      await page.clock.setSystemTime(new Date('2026-03-11T09:00:00Z'));
      await page.goto('/daily');
      await expect(button(page, /11 March 2026, today/)).toBeVisible();
    }
    await tablet.getByTestId('today-page').tap();
    await editorReady(tablet);
    const prompt = DAILY_LOG.find(({ payload }) => payload.prompt === 'What happened today?');
    await tapPage(tablet, prompt.x, prompt.y);
    await tablet.getByTestId('text-entry').fill('Market day');
    await button(tablet, 'Done').tap();
    for (const page of [tablet, phone]) {
      await page.unroute('**/api/**');
      await page.reload();
      await expect(button(page, 'Sync: Saved')).toBeVisible();
    }

    expect(await savedElements(account, dayId('2026-03-11'))).toHaveLength(DAILY_LOG.length);
    expect(await savedWords(account, dayId('2026-03-11'))).toEqual(
      expect.arrayContaining(['11', 'Wednesday', 'Market day']),
    );
    const { page: pages } = (await account.onServer()).snapshot.tables;
    expect(['2026-03-10', '2026-03-11'].map((date) => pages.get(dayId(date)).contentCount)).toEqual([0, 1]);
  },
);

test(
  'the Collection likes, saves and imports a page once into a journal that had not synced',
  { tag },
  async ({ account, device }) => {
    const page = await device();
    await page.route('**/api/**', (route) => route.abort());
    await page.goto('/library');
    await button(page, 'New journal').first().tap();
    await page.getByLabel('Title').fill('Garden');
    await button(page.getByRole('dialog'), /^(Save|Create)/).tap();
    await openTab(page, 'Collection');
    await expect(page.getByText('Offline — try again')).toBeVisible();
    await page.unroute('**/api/**');
    await button(page, 'Try again').tap();

    await page.getByLabel('Search the Collection').fill('herbarium');
    await tile(page, designOf('herbarium').title).tap();
    await tapAll(page, 'Like, 0 likes', 'Unlike, 1 like', 'Save');
    await expect(button(page, 'Like, 0 likes')).toBeVisible();
    // The copy is made, and the answer lost.
    await page.route('**/import', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await tapAll(page, 'Import', /^Garden/, 'Import here');
    await expect(page.getByTestId('toast')).toContainText('Offline — try again');
    await button(page, 'Import here').tap();
    await expect(page).toHaveURL(/journal/);
    const pages = await pagesOnServer(account, page.url().split('/').at(-1));
    expect(pages.map(({ elementCount }) => elementCount).filter(Boolean)).toEqual([
      designOf('herbarium').content.pages[0].elements.length,
    ]);

    await button(page, 'Back').tap();
    await expect(page).toHaveURL(/collection/);
    await page.goto('/favourites');
    await expect(tile(page, designOf('herbarium').title)).toBeVisible();
  },
);

test(
  'a curator publishes a page, which works offline with its photo once saved, also after it is retired',
  { tag },
  async ({ account, device, page: desk, baseURL }) => {
    const curator = await createAccount(baseURL);
    await curator.makeCurator();
    await seedPage(curator, [picture({ imageKey: await uploadPicture(curator, RED_PHOTO) })]);
    const title = `Poppy ${randomUUID().slice(0, 8)}`;
    await desk.goto('/admin');
    await desk.getByLabel('E-mail').fill(curator.email);
    await desk.getByLabel('Password').fill(PASSWORD);
    await tapAll(desk, 'Sign in', 'Templates');
    const form = desk.getByRole('form', { name: 'Publish a template' });
    await form.getByRole('combobox', { name: 'Journal' }).selectOption({ label: 'Scraps' });
    await form.getByRole('combobox', { name: 'Page' }).selectOption({ label: 'Page 1' });
    await form.getByLabel('Title').fill(title);
    await button(form, 'Publish').tap();
    const card = desk.getByRole('form', { name: title });
    await expect(card).toBeVisible();

    const { page, id } = await openJournal({ account, device }, blankPages(1));
    await openPicker(page);
    await findTemplate(page, title);
    await button(page, 'Save').tap();
    await expect(shownPicture(page)).toBeVisible();
    await button(card, 'Retire').tap();
    await expect(card).toBeHidden();

    await page.route('**/api/**', (route) => route.abort());
    await page.reload();
    await openPicker(page);
    await radio(page, 'Saved').tap();
    await tile(page, title).tap();
    await addChosen(page);
    await expect(page.getByTestId('toast')).toContainText('Page added');
    await page.unroute('**/api/**');
    await page.reload();
    await expect.poll(() => pageCount(account, id)).toBe(2);
    const other = await device();
    await openEditor(other, (await pagesOnServer(account, id))[1].id);
    await expectColour(other, 540, 720, RED);
  },
);
