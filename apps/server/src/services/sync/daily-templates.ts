import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Background, OwnTemplate, Page, PageElement, PendingChange } from '@junk-journal/records';
import { isLiveSlot, rivalStarts, THE_MERGE } from '@junk-journal/rules';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { templates } from '../../db/schema';
import { applyElementChange } from './element-change';
import type { RowSet } from './row-set';

async function paperOf(tx: Db, rows: RowSet, templateId: string): Promise<Background | undefined> {
  const own = await rows.get<OwnTemplate>(templateId);
  if (own) return own.record?.background;
  const [shared] = await tx
    .select({ paper: templates.paper })
    .from(templates)
    .where(eq(templates.id, templateId));
  return shared?.paper;
}

async function settleDay(tx: Db, rows: RowSet, pageId: string, newcomer: string, change: PendingChange) {
  const ids = (await rows.outlines('element', pageId)).map(({ id }) => id);
  await rows.load(ids);
  const slots = (await Promise.all(ids.map((id) => rows.get<PageElement>(id)))).flatMap((row) =>
    row && isLiveSlot(row) ? [row] : [],
  );
  const rivals = rivalStarts(slots, newcomer);
  if (!rivals) return;

  const version = ((await rows.get<Page>(pageId))?.record?.version ?? 0) + 1;
  const removal = { ...change, op: 'delete', body: { type: 'remove' }, device: THE_MERGE, version } as const;
  for (const entityId of rivals.surplusIds) {
    await applyElementChange(rows, { ...removal, id: randomUUID(), entityId, seen: rows.nextSeq });
  }

  // Ink suits its own template's paper. Paper that the user chose stays.
  const page = await rows.get<Page>(pageId);
  const background = await paperOf(tx, rows, rivals.winner);
  for (const loser of rivals.losers) {
    if (
      page?.record &&
      background &&
      isDeepStrictEqual(page.record.background, await paperOf(tx, rows, loser))
    ) {
      rows.save({ ...page, record: { ...page.record, background } });
    }
  }
}

/** Leaves one template on each day that these changes started and that another device started differently. */
export async function settleDailyTemplates(tx: Db, rows: RowSet, changes: readonly PendingChange[]) {
  const started = new Map<string, [string, PendingChange]>();
  for (const change of changes) {
    const { body, pageId } = change;
    const templateId = 'record' in body && 'startedFrom' in body.record && body.record.startedFrom;
    if (pageId && templateId && body.type !== 'write') started.set(pageId, [templateId, change]);
  }
  for (const [pageId, [templateId, change]] of started) await settleDay(tx, rows, pageId, templateId, change);
}
