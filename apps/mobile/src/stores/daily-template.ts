import { builtInTemplate } from '@junk-journal/catalogue';
import type { Tables } from '@junk-journal/device-store';
import type { Background, Page, PageElement } from '@junk-journal/records';
import {
  adding,
  changing,
  dayElementsFrom,
  dayPageId,
  ensuring,
  ensuringDailyRecords,
  freshPreferences,
  preferencesId,
  removing,
  weekdayOf,
  type Weekday,
} from '@junk-journal/rules';
import { accountId, deviceStore, useJournals } from './account';
import { datingFor, readTemplate } from './template-content';
import { templateEntry } from './templates';
import { commitWithUndo } from './undoable-action';

const BLANK_WEEK = freshPreferences('').dailyTemplateIds;

const preferencesIn = (tables: Tables) => tables.preferences.get(preferencesId(accountId()));

/** From Sunday. */
export const useDailyTemplateIds = (): readonly (string | null)[] =>
  useJournals(({ tables }) => preferencesIn(tables)?.dailyTemplateIds ?? BLANK_WEEK);

export function setDailyTemplate(weekdays: readonly Weekday[], id: string | null): void {
  const store = deviceStore();
  const preferences = preferencesIn(store.snapshot.tables) ?? freshPreferences(accountId());
  const dailyTemplateIds = preferences.dailyTemplateIds.map((former, weekday) =>
    weekdays.includes(weekday as Weekday) ? id : former,
  );
  void store.commit([
    ...ensuringDailyRecords(accountId()),
    changing('preferences', preferences, { dailyTemplateIds }),
  ]);
}

function templateFor(date: string) {
  const id = preferencesIn(deviceStore().snapshot.tables)?.dailyTemplateIds[weekdayOf(date)];
  return id ? templateEntry(id) : undefined;
}

/** The paper of the template that the day starts from, if it has one. */
export function dailyPaper(date: string): Background | undefined {
  const template = templateFor(date);
  return template && (builtInTemplate(template.id)?.content.pages[0]?.background ?? template.paper);
}

async function dailyElements(date: string): Promise<PageElement[]> {
  const template = templateFor(date);
  const pageId = dayPageId(accountId(), date);
  const page = template && (await readTemplate(template.id)).pages[0];
  return page ? dayElementsFrom(page, pageId, datingFor(date)) : [];
}

/** Gives a page that this device has just made its template. Another device's doing the same adds nothing. */
export async function seedDay(date: string): Promise<void> {
  const store = deviceStore();
  await store.commit((await dailyElements(date)).map((element) => ensuring('element', element)));
}

/** The day's page, if nothing has been put on it or filled in. */
export function untouchedDayPage(date: string): Page | undefined {
  const page = deviceStore().snapshot.tables.page.get(dayPageId(accountId(), date));
  return page && !page.deletedAt && page.contentCount === 0 ? page : undefined;
}

/** Starts an untouched day again from the template that it has now. */
export async function restartDay(date: string): Promise<void> {
  const wanted = await dailyElements(date);
  const present = await deviceStore().readElements(dayPageId(accountId(), date));
  const page = untouchedDayPage(date);
  if (!page) throw new Error('Today’s page has something on it now, so it stays as it is');
  const without = (elements: readonly PageElement[], others: readonly PageElement[]) =>
    elements.filter(({ id }) => !others.some((other) => other.id === id));
  commitWithUndo(
    [
      changing('page', page, { background: dailyPaper(date) ?? page.background }),
      ...without(present, wanted).map((element) => removing('element', element)),
      ...without(wanted, present).map((element) => adding('element', element)),
    ],
    'Today’s page has started afresh',
  );
}
