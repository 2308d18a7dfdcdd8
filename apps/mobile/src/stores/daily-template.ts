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

function templateIdFor(date: string): string | undefined {
  const { tables } = deviceStore().snapshot;
  const id = preferencesIn(tables)?.dailyTemplateIds[weekdayOf(date)];
  return id && !tables.ownTemplate.get(id)?.deletedAt ? id : undefined;
}

/** The paper of the template that the day starts from, as far as it is known without waiting. */
export function dailyPaper(date: string): Background | undefined {
  const id = templateIdFor(date);
  return id ? (builtInTemplate(id)?.content.pages[0]?.background ?? templateEntry(id)?.paper) : undefined;
}

async function dailyElements(date: string): Promise<PageElement[]> {
  const id = templateIdFor(date);
  const pageId = dayPageId(accountId(), date);
  const page = id && (await readTemplate(id)).pages[0];
  return page ? dayElementsFrom(id, page, pageId, datingFor(date)) : [];
}

const repapering = (page: Page, date: string) =>
  changing('page', page, { background: dailyPaper(date) ?? page.background });

/** Gives a page that this device has just made its template. Another device's doing the same adds nothing. */
export async function seedDay(date: string): Promise<void> {
  const store = deviceStore();
  const knewPaper = dailyPaper(date) !== undefined;
  const elements = await dailyElements(date);
  // A new device learns a published template's paper only by fetching it.
  const page = !knewPaper && untouchedDayPage(date);
  await store.commit([
    ...(page ? [repapering(page, date)] : []),
    ...elements.map((element) => ensuring('element', element)),
  ]);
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
      repapering(page, date),
      ...without(present, wanted).map((element) => removing('element', element)),
      ...without(wanted, present).map((element) => adding('element', element)),
    ],
    'Today’s page has started afresh',
  );
}
