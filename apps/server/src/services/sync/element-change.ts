import { HOLDER_ENTITIES, type Holder, type PageElement, type PendingChange } from '@junk-journal/records';
import {
  isLiveSlot,
  isWork,
  mergeElement,
  NO_CONTENT,
  resummarise,
  touched,
  withRemoval,
  withWork,
  type Slot,
} from '@junk-journal/rules';
import { checkRoomForElements } from './allowances';
import { checkStillValid, invalid, missingParent } from './refusals';
import { rescue } from './rescue';
import type { Row, RowSet } from './row-set';

const shownBy = (slot: Slot | undefined) => (slot && isLiveSlot(slot) ? slot.record : undefined);

/** Merges a change to an element and updates its holder. True when it left a new copy beside the element. */
export async function applyElementChange(rows: RowSet, change: PendingChange): Promise<boolean> {
  const { body } = change;
  const found = await rows.get<Holder>(change.pageId ?? '');
  const stored = await rows.get<PageElement>(change.entityId);
  if (!found || (!stored && body.type !== 'add' && body.type !== 'ensure')) throw missingParent();
  if (!HOLDER_ENTITIES.some((entity) => entity === found.entity))
    throw invalid('That record holds no elements');
  if (stored && (stored.entity !== 'element' || stored.parentId !== found.id)) {
    throw invalid('That id belongs to another record');
  }

  const copyIds = ('record' in body && stored?.provenance.copyIds) || [];
  await rows.load(copyIds);
  const copies = (await Promise.all(copyIds.map((id) => rows.get<PageElement>(id)))).flatMap(
    (row) => row ?? [],
  );
  const seq = rows.nextSeq;
  const slots = mergeElement(stored, copies, change, seq);
  if (slots.length === 0) return false;
  if (body.type === 'toggle' && slots[0]?.record) checkStillValid('element', slots[0].record);

  const before = (id: string) => [stored, ...copies].find((slot) => slot?.id === id);
  const { elementCount, contentCount, fingerprint } = found.record ?? NO_CONTENT;
  const summary = slots.reduce((sum, slot) => resummarise(sum, shownBy(before(slot.id)), shownBy(slot)), {
    elementCount,
    contentCount,
    fingerprint,
  });
  if (summary.elementCount > elementCount) checkRoomForElements(summary.elementCount);

  const leavesWork = isWork(change) && slots.some(isLiveSlot);
  const holder = leavesWork ? ((await rescue(rows, found, change)) as Row<Holder>) : found;
  for (const { id, record, provenance } of slots) {
    // Nothing lives in a holder that stays purged.
    const kept = holder.record ? provenance : withRemoval(provenance, change, rows.nextSeq);
    rows.save({ id, entity: 'element', parentId: holder.id, date: null, record, provenance: kept });
  }
  if (!holder.record) return false;

  // Whoever this change marked on an element has worked on its holder too.
  const worker = slots.flatMap(({ provenance }) => provenance.work ?? []).find((mark) => mark.seq === seq);
  rows.save({
    ...holder,
    record: { ...touched(holder.record, change), ...summary },
    provenance: worker ? withWork(holder.provenance, worker.device, rows.nextSeq) : holder.provenance,
  });
  return slots.some(({ id }) => id !== change.entityId && !before(id));
}
