import type { Anchor, Holder, IndexEntity, Page, PageElement, PendingChange } from '@junk-journal/records';
import {
  anchorByDate,
  applyToElement,
  applyToRecord,
  byStacking,
  placePage,
  summarise,
  touched,
} from '@junk-journal/rules';
import { holderEntityOf, TablesDraft, type View } from './view';

function placeInJournal(draft: TablesDraft, page: Page, anchor: Anchor, formerJournalId?: string): void {
  const former = formerJournalId && draft.tables.journal.get(formerJournalId);
  if (former && former.id !== page.journalId) {
    draft.set('journal', former.id, {
      ...former,
      pageOrder: former.pageOrder.filter((id) => id !== page.id),
    });
  }
  const journal = draft.tables.journal.get(page.journalId);
  if (!journal) return;
  const siblings = () => journal.pageOrder.flatMap((id) => draft.tables.page.get(id) ?? []);
  const resolved = anchor === 'date' && page.date ? anchorByDate(siblings(), page.date) : anchor;
  draft.set('journal', journal.id, {
    ...journal,
    pageOrder: placePage(journal.pageOrder, page.id, resolved),
  });
}

function layRecordChange(draft: TablesDraft, entity: IndexEntity, change: PendingChange): void {
  const before = draft.tables[entity].get(change.entityId);
  const after = applyToRecord(before, change);
  draft.set(entity, change.entityId, after);
  if (entity !== 'page' || !after) return;
  const { body } = change;
  if (body.type === 'move') placeInJournal(draft, after as Page, body.anchor, (before as Page).journalId);
  else if (!before) placeInJournal(draft, after as Page, ('anchor' in body && body.anchor) || 'end');
}

/** `base` as it will be once the server has accepted `changes`. Elements of closed holders are passed over. */
export function layOver(base: View, changes: readonly PendingChange[]): View {
  const draft = new TablesDraft(base.tables);
  const edited = new Map<string, Map<string, PageElement>>();

  for (const change of changes) {
    if (change.entity !== 'element') {
      layRecordChange(draft, change.entity, change);
      continue;
    }
    const holderId = change.pageId ?? '';
    reviseHolder(draft, holderId, (holder) => touched(holder, change));
    const open = base.elements.get(holderId);
    if (!open) continue;
    const elements = edited.get(holderId) ?? new Map(open.map((element) => [element.id, element]));
    edited.set(holderId, elements);
    const after = applyToElement(elements.get(change.entityId), change);
    if (after) elements.set(after.id, after);
    else elements.delete(change.entityId);
  }

  const elements = new Map(base.elements);
  for (const [holderId, byId] of edited) {
    const stacked = [...byId.values()].sort(byStacking);
    elements.set(holderId, stacked);
    reviseHolder(draft, holderId, (holder) => ({ ...holder, ...summarise(stacked) }));
  }
  return { tables: draft.tables, elements };
}

function reviseHolder(draft: TablesDraft, holderId: string, revise: (holder: Holder) => Holder): void {
  const entity = holderEntityOf(draft.tables, holderId);
  const holder = entity && draft.tables[entity].get(holderId);
  if (entity && holder) draft.set(entity, holderId, revise(holder));
}
